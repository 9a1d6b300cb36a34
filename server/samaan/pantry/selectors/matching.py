"""Matches the names on a bill with the household's items and the catalog."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from samaan.catalog.classification import ProductMatch
from samaan.catalog.images import get_product_image_url
from samaan.catalog.index import CatalogIndex, get_catalog_index
from samaan.catalog.matching.matcher import MATCH_THRESHOLD, Candidate, Matcher
from samaan.catalog.matching.tokens import normalize_name
from samaan.catalog.models import CatalogProduct
from samaan.catalog.selectors import match_products
from samaan.households.models import Household
from samaan.pantry.choices import StockEventKind, StockEventSource
from samaan.pantry.models import BillNameCorrection, PantryItem, StockEvent
from samaan.pantry.models.cart import RECENT_PURCHASE_PERIOD
from samaan.pantry.models.items import MAX_NAME_LENGTH
from samaan.pantry.selectors.items import get_active_items


class IndexedItem(NamedTuple):
    """The columns that matching reads. A whole PantryItem takes ten times as long to load."""

    id: UUID
    name: str
    product_id: UUID | None
    generic_product_id: UUID | None


@dataclass(frozen=True)
class ItemMatch:
    item: IndexedItem
    score: float


@dataclass(frozen=True)
class CartPurchase:
    stock_event_id: UUID
    quantity: Decimal
    unit: str
    date: date


@dataclass(frozen=True)
class BillLineMatch:
    score: float
    product_id: UUID | None
    product_name: str | None
    category: str
    image_key: str
    image_url: str
    item_id: UUID | None
    item_name: str | None
    cart_purchase: CartPurchase | None


def get_name_key(name: str) -> str:
    """Return the key under which spellings and pack sizes of one name compare equal."""
    return (normalize_name(name) or name.casefold())[:MAX_NAME_LENGTH]


def list_generic_product_ids(
    product: CatalogProduct | IndexedItem | None, index: CatalogIndex
) -> list[UUID]:
    """Return the ids of the products that `product` is a kind of, most specific first."""
    generic_ids = []
    while product is not None and product.generic_product_id is not None:
        generic_ids.append(product.generic_product_id)
        product = index.product_by_id.get(product.generic_product_id)
    return generic_ids


class ItemIndex:
    """A household's items by id, product and name, with its corrections of `printed_names`."""

    def __init__(self, household: Household, printed_names: Iterable[str]) -> None:
        self.item_by_id: dict[UUID, IndexedItem] = {}
        self.item_by_product_id: dict[UUID, IndexedItem] = {}
        self.item_by_name_key: dict[str, IndexedItem] = {}
        items = get_active_items(household).order_by("created_at")
        for row in items.values_list("id", "name", "product", "product__generic_product"):
            self.add_item(IndexedItem(*row))
        corrections = BillNameCorrection.objects.filter(
            household=household, normalized_name__in=[get_name_key(name) for name in printed_names]
        )
        for name_key, item_id in corrections.values_list("normalized_name", "item_id"):
            if item_id in self.item_by_id:
                self.item_by_name_key[name_key] = self.item_by_id[item_id]

    @cached_property
    def matcher(self) -> Matcher[UUID]:
        return Matcher(Candidate(item.id, [item.name]) for item in self.item_by_id.values())

    @cached_property
    def catalog_index(self) -> CatalogIndex:
        return get_catalog_index()

    def add_item(self, item: IndexedItem) -> None:
        self.item_by_id[item.id] = item
        self.item_by_name_key.setdefault(get_name_key(item.name), item)
        if item.product_id is not None:
            self.item_by_product_id.setdefault(item.product_id, item)

    def are_unrelated(self, product: CatalogProduct | None, item: IndexedItem) -> bool:
        """Return whether the catalog knows both products, and neither is a kind of the other."""
        return (
            product is not None
            and item.product_id is not None
            and product.id not in list_generic_product_ids(item, self.catalog_index)
            and item.product_id not in list_generic_product_ids(product, self.catalog_index)
        )

    def match_item(self, name: str, product_match: ProductMatch) -> ItemMatch | None:
        """Try a correction or equal name, the same product, a similar name, a generic product."""
        product = product_match.product
        if item := self.item_by_name_key.get(get_name_key(name)):
            return ItemMatch(item, 1.0)
        if product and (item := self.item_by_product_id.get(product.id)):
            return ItemMatch(item, product_match.score)
        name_match = self.matcher.find_best_match(name)
        if name_match and name_match.score >= MATCH_THRESHOLD:
            item = self.item_by_id[name_match.key]
            if not self.are_unrelated(product, item):
                return ItemMatch(item, name_match.score)
        for generic_id in list_generic_product_ids(product, self.catalog_index):
            if item := self.item_by_product_id.get(generic_id):
                return ItemMatch(item, product_match.score)
        return None


def get_cart_purchase_by_item_id(
    household: Household, items: Sequence[PantryItem]
) -> dict[UUID, CartPurchase]:
    """Return each item's latest recent cart purchase that no bill has claimed."""
    events = StockEvent.objects.filter(
        item__in=items,
        kind=StockEventKind.PURCHASE,
        source=StockEventSource.CART,
        is_voided=False,
        at__gte=timezone.now() - RECENT_PURCHASE_PERIOD,
    ).order_by("at")
    rows = events.values_list("item_id", "id", "delta", "item__unit", "at")
    return {
        item_id: CartPurchase(event_id, quantity, unit, household.get_local_date(at))
        for item_id, event_id, quantity, unit, at in rows
    }


def build_line_match(
    product_match: ProductMatch,
    item_match: ItemMatch | None,
    item_by_id: dict[UUID, PantryItem],
    cart_purchase_by_item_id: dict[UUID, CartPurchase],
) -> BillLineMatch:
    item = item_by_id[item_match.item.id] if item_match else None
    source = item or product_match
    return BillLineMatch(
        score=(item_match or product_match).score,
        product_id=source.product.id if source.product else None,
        product_name=source.product.name if source.product else None,
        category=source.category,
        image_key=source.image_key,
        image_url=get_product_image_url(source.image_key),
        item_id=item.id if item else None,
        item_name=item.name if item else None,
        cart_purchase=cart_purchase_by_item_id.get(item.id) if item else None,
    )


def match_bill_lines(household: Household, names: Sequence[str]) -> list[BillLineMatch]:
    """Return one match for each of `names`, in a constant number of queries."""
    index = ItemIndex(household, names)
    product_matches = match_products(names)
    item_matches = list(map(index.match_item, names, product_matches))
    item_ids = [match.item.id for match in item_matches if match]
    item_by_id = PantryItem.objects.select_related("product").in_bulk(item_ids)
    cart_purchase_by_item_id = get_cart_purchase_by_item_id(household, list(item_by_id.values()))
    return [
        build_line_match(product_match, item_match, item_by_id, cart_purchase_by_item_id)
        for product_match, item_match in zip(product_matches, item_matches, strict=True)
    ]
