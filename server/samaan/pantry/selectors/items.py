from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from samaan.catalog.models import CatalogProduct, ProductBarcode
from samaan.catalog.units import PackSize
from samaan.core.errors import InvalidInputError, NotFoundError
from samaan.households.models import Household
from samaan.pantry.models import PantryItem


@dataclass(frozen=True)
class BarcodeLookup:
    barcode: str
    item_id: UUID | None
    product_barcode: ProductBarcode | None
    pack_size: PackSize | None


def get_active_items(household: Household) -> QuerySet[PantryItem]:
    return PantryItem.objects.filter(household=household, is_deleted=False)


def get_items_by_id(household: Household, item_ids: Collection[UUID]) -> dict[UUID, PantryItem]:
    """Return the items, deleted ones included, or raise a 404 if any is not the household's."""
    items = PantryItem.objects.filter(household=household, pk__in=item_ids)
    item_by_id = {item.id: item for item in items}
    if item_by_id.keys() != set(item_ids):
        raise NotFoundError("This item isn't in your pantry.", code="item_not_found")
    return item_by_id


def get_item(household: Household, item_id: UUID) -> PantryItem:
    return get_items_by_id(household, [item_id])[item_id]


def require_active_item(item: PantryItem) -> PantryItem:
    if item.is_deleted:
        raise NotFoundError(f"{item.name} was deleted from the pantry.", code="item_deleted")
    return item


def get_active_item(household: Household, item_id: UUID) -> PantryItem:
    return require_active_item(get_item(household, item_id))


def require_product(product: CatalogProduct | None, field: str) -> CatalogProduct:
    if product is None:
        raise InvalidInputError("We don't know this product.", code="unknown_product", field=field)
    return product


def get_product(product_id: UUID) -> CatalogProduct:
    return require_product(CatalogProduct.objects.filter(pk=product_id).first(), "product_id")


def look_up_barcode(household: Household, barcode: str) -> BarcodeLookup:
    """Prefer the item that remembers `barcode` to an item of the same catalog product."""
    product_barcode = ProductBarcode.objects.select_related("product").filter(code=barcode).first()
    items = get_active_items(household).order_by("created_at")
    item = items.filter(barcodes__contains=[barcode]).first()
    pack_size = item.pack_size if item else None
    if product_barcode is not None:
        item = item or items.filter(product_id=product_barcode.product_id).first()
        pack_size = product_barcode.pack_size or pack_size
    return BarcodeLookup(barcode, item.id if item else None, product_barcode, pack_size)
