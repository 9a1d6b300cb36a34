from collections.abc import Iterable
from dataclasses import dataclass

from samaan.catalog.choices import Category
from samaan.catalog.images import get_category_image_key
from samaan.catalog.index import CatalogIndex, get_catalog_index
from samaan.catalog.matching.matcher import MATCH_THRESHOLD
from samaan.catalog.models import CatalogProduct, ProductBarcode
from samaan.catalog.photo_store import Photo, get_photos
from samaan.core.errors import NotFoundError

# The nearest product predicts the category at a lower score than it predicts the appearance.
MIN_CATEGORY_SCORE = 0.1
MIN_IMAGE_SCORE = 0.5


@dataclass(frozen=True, slots=True)
class Classification:
    category: str
    image_key: str


@dataclass(frozen=True, slots=True)
class ProductMatch:
    """`product` is None below MATCH_THRESHOLD; `category` and `image_key` are always set."""

    product: CatalogProduct | None
    score: float
    category: str
    image_key: str


def match_product(index: CatalogIndex, name: str) -> ProductMatch:
    match = index.matcher.find_best_match(name)
    if match is None or match.score < MIN_CATEGORY_SCORE:
        return ProductMatch(None, 0.0, Category.OTHER, get_category_image_key(Category.OTHER))
    product = index.product_by_id[match.key]
    if match.score >= MATCH_THRESHOLD:
        return ProductMatch(product, match.score, product.category, product.image_key)
    if product.brand and product.generic_product_id:
        product = index.product_by_id[product.generic_product_id]
    is_similar = match.score >= MIN_IMAGE_SCORE
    image_key = product.image_key if is_similar else get_category_image_key(product.category)
    return ProductMatch(None, match.score, product.category, image_key)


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
