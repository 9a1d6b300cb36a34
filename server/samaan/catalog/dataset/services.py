from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from samaan.catalog.choices import ImageCollection
from samaan.catalog.dataset.conversion import convert_product
from samaan.catalog.dataset.files import Dataset, DatasetProduct
from samaan.catalog.index import get_catalog_index
from samaan.catalog.models import CatalogRevision, ProductBarcode
from samaan.catalog.photo_store import get_photos, publish_photos
from samaan.catalog.services import compute_digest, upsert_barcodes, upsert_products


def import_products(sources: list[DatasetProduct]) -> None:
    index = get_catalog_index()
    curated_barcodes = ProductBarcode.objects.filter(product__is_curated=True)
    curated_codes = set(curated_barcodes.values_list("code", flat=True))
    records = [
        convert_product(index, source) for source in sources if source.code not in curated_codes
    ]
    upsert_products((product for product, _ in records), is_curated=False)
    upsert_barcodes(barcode for _, barcode in records)


def import_dataset(dataset: Dataset) -> None:
    """Add `dataset` to the loaded catalog. Importing an unchanged dataset writes nothing."""
    photos = list(dataset.content_by_photo)
    digest = compute_digest(dataset.products, photos)
    are_photos_published = set(photos) <= set(get_photos().values())
    if are_photos_published and CatalogRevision.objects.filter(dataset_digest=digest).exists():
        return
    with transaction.atomic():
        import_products(dataset.products)
        publish_photos(dataset.content_by_photo)
    handle_image_change = import_string(settings.PRODUCT_IMAGE_CHANGE_HANDLER)
    handle_image_change(
        [photo.image_key for photo in photos if photo.collection == ImageCollection.PRODUCTS]
    )
    CatalogRevision.objects.update(dataset_digest=digest)
