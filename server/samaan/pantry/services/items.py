from decimal import Decimal
from typing import Any
from uuid import UUID

from samaan.catalog.index import get_catalog_index
from samaan.catalog.models import CatalogProduct
from samaan.catalog.selectors import classify_name, match_products
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Membership
from samaan.pantry.choices import StockEventSource
from samaan.pantry.models import PantryItem
from samaan.pantry.selectors.items import get_active_item, get_active_items, get_item, get_product
from samaan.pantry.selectors.matching import list_generic_product_ids
from samaan.pantry.services.event_log import save_events
from samaan.pantry.services.purchases import refresh_purchase_estimates
from samaan.pantry.services.rows import resolve_field_writes
from samaan.pantry.services.stock import build_purchase_event
from samaan.pantry.services.suggestions import save_items
from samaan.pantry.services.units import change_item_unit, convert_for_item

MAX_BARCODES_PER_ITEM = 20
PLAIN_FIELD_NAMES = {"name", "category", "pack_size", "best_before_date", "usual_duration_days"}


def assign_product(item: PantryItem, product: CatalogProduct | None) -> None:
    item.product = product
    item.image_key = (product or classify_name(item.name, item.category)).image_key


def infer_product(item: PantryItem) -> CatalogProduct | None:
    """Return the product that item.name matches, unless the item has a more specific one."""
    product = match_products([item.name])[0].product
    if item.product is None or product is None:
        return item.product or product
    is_generic = product.id in list_generic_product_ids(item.product, get_catalog_index())
    return item.product if is_generic else product


def assign_barcode(change: HouseholdChange, item: PantryItem, barcode: str) -> None:
    """Make `item` the household's only item with `barcode`."""
    if barcode in item.barcodes:
        return
    other_items = list(get_active_items(change.household).filter(barcodes__contains=[barcode]))
    for other_item in other_items:
        other_item.barcodes.remove(barcode)
    save_items(change, other_items)
    item.barcodes = [*item.barcodes, barcode][-MAX_BARCODES_PER_ITEM:]


def create_empty_item(
    change: HouseholdChange,
    *,
    product_id: UUID | None = None,
    barcode: str | None = None,
    **values: Any,
) -> PantryItem:
    item = PantryItem(household=change.household, created_at=change.occurred_at, **values)
    assign_product(item, get_product(product_id) if product_id else infer_product(item))
    if barcode:
        assign_barcode(change, item, barcode)
    item.change_sequence = change.sequence
    item.save()
    return item


def create_item(
    change: HouseholdChange, actor: Membership, *, id: UUID, quantity: Decimal, **values: Any
) -> PantryItem:
    """Create an item from the fields of CreateItemSerializer; `quantity` is its first purchase."""
    if existing_item := find_created_row(change, PantryItem, id):
        return existing_item
    item = create_empty_item(change, id=id, **values)
    event = build_purchase_event(change, actor, item, quantity, StockEventSource.MANUAL)
    save_events(change, [event])
    return item


def update_appearance(change: HouseholdChange, item: PantryItem, values: dict[str, Any]) -> None:
    """Choose the item's product and image after an edit, and copy the result to its lines."""
    if "product_id" in values:
        assign_product(item, get_product(values["product_id"]) if values["product_id"] else None)
    else:
        assign_product(item, infer_product(item) if "name" in values else item.product)
    item.cart_lines.filter(is_deleted=False).update(
        name=item.name,
        category=item.category,
        image_key=item.image_key,
        change_sequence=change.sequence,
    )


def update_item(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    barcode: str | None = None,
    low_threshold_unit: str | None = None,
    **values: Any,
) -> PantryItem:
    """Apply the fields of UpdateItemSerializer that no later write has superseded."""
    item = get_active_item(change.household, id)
    low_threshold_unit = low_threshold_unit or values.get("unit")
    values = resolve_field_writes(item, values, change.occurred_at)
    for name in PLAIN_FIELD_NAMES & values.keys():
        setattr(item, name, values[name])
    if values.get("unit", item.unit) != item.unit:
        save_events(change, change_item_unit(item, values["unit"]))
    if "low_threshold" in values:
        item.low_threshold = convert_for_item(item, values["low_threshold"], low_threshold_unit)
    if values.keys() & {"name", "category", "product_id"}:
        update_appearance(change, item, values)
    if "usual_duration_days" in values:
        refresh_purchase_estimates(change.household, [item])
    if barcode:
        assign_barcode(change, item, barcode)
    save_items(change, [item])
    return item


def delete_item(change: HouseholdChange, actor: Membership, *, id: UUID) -> None:
    """Leave a tombstone. The item's cart lines stay in the cart without an item."""
    item = get_item(change.household, id)
    item.cart_lines.filter(is_deleted=False).update(
        item=None, purchase_event=None, change_sequence=change.sequence
    )
    item.is_deleted = True
    item.has_open_line = False
    save_items(change, [item])
