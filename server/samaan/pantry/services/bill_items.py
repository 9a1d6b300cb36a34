"""Finds or creates the pantry item of each ticked bill line."""

from collections.abc import Mapping
from typing import Any

from samaan.catalog.classification import ProductMatch
from samaan.catalog.models import CatalogProduct
from samaan.catalog.pack_size import parse_pack_size
from samaan.catalog.selectors import match_products
from samaan.households.changes import HouseholdChange
from samaan.pantry.models import BillNameCorrection, PantryItem
from samaan.pantry.selectors.items import get_items_by_id, require_product
from samaan.pantry.selectors.matching import ItemIndex, get_name_key

# The validated data of BillLineSerializer.
BillLine = Mapping[str, Any]


def find_line_item(index: ItemIndex, line: BillLine, match: ProductMatch) -> PantryItem | None:
    if line.get("item_id") in index.item_by_id:
        return index.item_by_id[line["item_id"]]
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


def resolve_line_items(
    change: HouseholdChange, line_by_index: Mapping[int, BillLine]
) -> dict[int, PantryItem]:
    """Return the stored item of each line, and remember it for the line's printed text."""
    lines = line_by_index.values()
    item_index = ItemIndex(change.household, [line["name"] for line in lines])
    # Refuses another household's item. An item deleted since the review is created again.
    chosen_item_ids = {line["item_id"] for line in lines if line.get("item_id")}
    get_items_by_id(change.household, chosen_item_ids - item_index.item_by_id.keys())

    item_by_index, item_by_name_key, new_items = {}, {}, []
    for index, match in match_line_products(line_by_index).items():
        line = line_by_index[index]
        item = find_line_item(item_index, line, match)
        if item is None:
            item = build_line_item(change, line, match)
            item_index.add_item(item)
            new_items.append(item)
        item_by_index[index] = item
        if line.get("printed_text"):
            item_by_name_key[get_name_key(line["printed_text"])] = item
    PantryItem.objects.bulk_create(new_items)
    save_corrections(change, item_by_name_key)
    return item_by_index
