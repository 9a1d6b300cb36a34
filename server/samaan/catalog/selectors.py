from collections.abc import Iterable
from dataclasses import dataclass

from samaan.catalog.classification import ProductMatch, match_product
from samaan.catalog.images import get_category_image_key
from samaan.catalog.index import get_catalog_index
from samaan.catalog.models import ProductBarcode
from samaan.catalog.photo_store import Photo, get_photos
from samaan.core.errors import NotFoundError


@dataclass(frozen=True, slots=True)
class Classification:
    category: str
    image_key: str


def match_products(names: Iterable[str]) -> list[ProductMatch]:
    """Return the best curated product for each of `names`, in one query."""
    index = get_catalog_index()
    return [match_product(index, name) for name in names]


def classify_name(name: str, category: str | None = None) -> Classification:
    """Return a category and image for any `name`. A given `category` overrides the inferred one."""
    match = match_product(get_catalog_index(), name)
    if category and category != match.category and match.product is None:
        return Classification(category, get_category_image_key(category))
    return Classification(category or match.category, match.image_key)


def get_product_barcode(code: str) -> ProductBarcode:
    barcode = ProductBarcode.objects.select_related("product").filter(code=code).first()
    if barcode is None:
        raise NotFoundError("We don't know this barcode yet.")
    return barcode


def list_photos(image_key: str | None = None, image_url: str | None = None) -> list[Photo]:
    photos = (
        photo
        for photo in get_photos().values()
        if image_key in (None, photo.image_key) and image_url in (None, photo.image_url)
    )
    return sorted(photos, key=lambda photo: (photo.collection, photo.subject.casefold()))
