import hashlib
from collections.abc import Iterable, Sequence
from dataclasses import asdict

from django.db import transaction

from samaan.catalog.matching.tokens import normalize_name
from samaan.catalog.models import CatalogProduct, CatalogRevision, ProductBarcode
from samaan.catalog.product_files import BarcodeRecord, ProductRecord, get_product_id

BATCH_SIZE = 2000


def compute_digest(*records: object) -> str:
    return hashlib.sha256(repr(records).encode()).hexdigest()


def upsert_products(records: Iterable[ProductRecord], *, is_curated: bool) -> None:
    CatalogProduct.objects.bulk_create(
        (
            CatalogProduct(
                id=get_product_id(record.slug),
                is_curated=is_curated,
                search_text="" if is_curated else normalize_name(f"{record.brand} {record.name}"),
                **asdict(record),
            )
            for record in records
        ),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in CatalogProduct._meta.fields if not field.unique],
    )


def upsert_barcodes(records: Iterable[BarcodeRecord]) -> None:
    ProductBarcode.objects.bulk_create(
        (
            ProductBarcode(
                code=record.code,
                product_id=get_product_id(record.slug),
                pack_quantity=record.pack_size.quantity if record.pack_size else None,
                pack_unit=record.pack_size.unit if record.pack_size else "",
            )
            for record in records
        ),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["code"],
        update_fields=["product", "pack_quantity", "pack_unit"],
    )


@transaction.atomic
def load_catalog(products: Sequence[ProductRecord], barcodes: Sequence[BarcodeRecord]) -> None:
    """Make `products` and `barcodes` the curated catalog. Unchanged input writes nothing."""
    digest = compute_digest(products, barcodes)
    if CatalogRevision.objects.filter(digest=digest).exists():
        return
    ProductBarcode.objects.filter(product__is_curated=True).delete()
    # A product that left the files keeps its row, because pantry items may reference it.
    CatalogProduct.objects.filter(is_curated=True).update(is_curated=False)
    upsert_products(products, is_curated=True)
    upsert_barcodes(barcodes)
    CatalogRevision.objects.all().delete()
    CatalogRevision.objects.create(digest=digest)
