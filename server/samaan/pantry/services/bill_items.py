"""Finds or creates the pantry item of each ticked bill line."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from samaan.catalog.classification import ProductMatch
from samaan.catalog.models import CatalogProduct
from samaan.catalog.pack_size import parse_pack_size
from samaan.catalog.selectors import match_products
from samaan.households.changes import HouseholdChange
from samaan.pantry.models import BillNameCorrection, PantryItem
from samaan.pantry.selectors.items import get_items_by_id, require_product
from samaan.pantry.selectors.matching import IndexedItem, ItemIndex, get_name_key

# The validated data of BillLineSerializer.
BillLine = Mapping[str, Any]


def find_line_item(index: ItemIndex, line: BillLine, match: ProductMatch) -> IndexedItem | None:
    if line.get("product_id") is None:
        item_match = index.match_item(line["name"], match)
        return item_match.item if item_match else None
    if item := index.item_by_product_id.get(line["product_id"]):
        return item
    # The user chose this product, so an equal name must not select another product's item.
    item = index.item_by_name_key.get(get_name_key(line["name"]))
    return item if item and item.product_id is None else None


def build_line_item(change: HouseholdChange, line: BillLine, match: ProductMatch) -> PantryItem:
    return PantryItem(
        household=change.household,
        change_sequence=change.sequence,
        created_at=change.occurred_at,
        name=parse_pack_size(line["name"]).name,
        unit=line["unit"],
        product=match.product,
        category=match.category,
        image_key=match.image_key,
    )


def match_line_products(line_by_index: Mapping[int, BillLine]) -> dict[int, ProductMatch]:
    """Return each line's chosen product, or else the product that its name matches."""
    lines = line_by_index.values()
    matches = match_products(line["name"] for line in lines)
    match_by_index = dict(zip(line_by_index, matches, strict=True))
    product_by_id = CatalogProduct.objects.in_bulk(
        [line["product_id"] for line in lines if line.get("product_id")]
    )
    for index, line in line_by_index.items():
        if product_id := line.get("product_id"):
            product = require_product(product_by_id.get(product_id), f"lines.{index}.product_id")
            match_by_index[index] = ProductMatch(product, 1.0, product.category, product.image_key)
    return match_by_index


def save_corrections(change: HouseholdChange, item_by_name_key: dict[str, PantryItem]) -> None:
    BillNameCorrection.objects.bulk_create(
        [
            BillNameCorrection(household=change.household, normalized_name=name_key, item=item)
            for name_key, item in item_by_name_key.items()
        ],
        update_conflicts=True,
        unique_fields=["household", "normalized_name"],
        update_fields=["item"],
    )


def match_or_create_items(
    change: HouseholdChange, line_by_index: Mapping[int, BillLine]
) -> dict[int, UUID]:
    """Return the id of the item that each line matches, or of the item created for it."""
    item_index = ItemIndex(change.household, [line["name"] for line in line_by_index.values()])
    item_id_by_index, new_items = {}, []
    for index, match in match_line_products(line_by_index).items():
        line = line_by_index[index]
        item = find_line_item(item_index, line, match)
        if item is None:
            new_item = build_line_item(change, line, match)
            new_items.append(new_item)
            generic_product_id = match.product.generic_product_id if match.product else None
            item = IndexedItem(new_item.id, new_item.name, new_item.product_id, generic_product_id)
            item_index.add_item(item)
        item_id_by_index[index] = item.id
    PantryItem.objects.bulk_create(new_items)
    return item_id_by_index


def resolve_line_items(
    change: HouseholdChange, line_by_index: Mapping[int, BillLine]
) -> dict[int, PantryItem]:
    """Return the stored item of each line, and remember it for the line's printed text."""
    indexed_lines = line_by_index.items()
    id_by_index = {index: line["item_id"] for index, line in indexed_lines if line.get("item_id")}
    # Refuses another household's item. An item deleted since the review is created again.
    item_by_id = get_items_by_id(change.household, id_by_index.values())
    active_ids = {item.id for item in item_by_id.values() if not item.is_deleted}
    unmatched_line_by_index = {
        index: line for index, line in indexed_lines if line.get("item_id") not in active_ids
    }
    if unmatched_line_by_index:
        id_by_index |= match_or_create_items(change, unmatched_line_by_index)
        item_by_id |= get_items_by_id(change.household, set(id_by_index.values()) - active_ids)

    item_by_index = {index: item_by_id[item_id] for index, item_id in id_by_index.items()}
    item_by_name_key = {
        get_name_key(line["printed_text"]): item_by_index[index]
        for index, line in indexed_lines
        if line.get("printed_text")
    }
    save_corrections(change, item_by_name_key)
    return item_by_index
