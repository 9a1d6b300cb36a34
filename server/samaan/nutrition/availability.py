"""Compares a recipe's lines with a household's stock."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from samaan.catalog.choices import Unit
from samaan.catalog.units import PackSize, convert_quantity
from samaan.nutrition.choices import StockStatus
from samaan.nutrition.recipes import RecipeLine

BASE_UNITS = (Unit.GRAM, Unit.MILLILITRE, Unit.PIECE)
STATUS_PREFERENCE = (StockStatus.INSUFFICIENT, StockStatus.MISSING)


@dataclass(frozen=True, slots=True)
class StockItem:
    id: UUID
    name: str
    unit: str
    quantity: Decimal
    pack_size: PackSize | None = None


# Keyed by product id. An item is listed under its product and each generic product above it.
Stock = Mapping[UUID, Sequence[StockItem]]


@dataclass(frozen=True, slots=True)
class LineAvailability:
    line: RecipeLine
    status: StockStatus
    item: StockItem | None = None
    # The line's amount in `item.unit`; None when the units do not convert.
    required_quantity: Decimal | None = None

    @property
    def is_lacking(self) -> bool:
        return self.status in (StockStatus.INSUFFICIENT, StockStatus.MISSING)


@dataclass(frozen=True, slots=True)
class Coverage:
    in_stock_count: int
    total_count: int

    @property
    def ratio(self) -> float:
        return self.in_stock_count / self.total_count


@lru_cache(maxsize=8192)
def convert_line(line: RecipeLine, unit: str, pack_size: PackSize | None = None) -> Decimal | None:
    """Return the line's amount in `unit`, or None if no weight, volume or count converts to it."""
    for base_unit in BASE_UNITS:
        if grams_per_unit := line.ingredient.grams_per_measure.get(base_unit):
            base_quantity = Decimal(line.grams / grams_per_unit)
            quantity = convert_quantity(base_quantity, base_unit, unit, pack_size)
            if quantity is not None:
                return quantity
    return None


def check_item(line: RecipeLine, item: StockItem) -> LineAvailability:
    required_quantity = convert_line(line, item.unit, item.pack_size)
    if item.quantity == 0:
        status = StockStatus.MISSING
    elif required_quantity is not None and item.quantity < required_quantity:
        status = StockStatus.INSUFFICIENT
    else:
        status = StockStatus.IN_STOCK
    return LineAvailability(line, status, item, required_quantity)


def check_line(line: RecipeLine, stock: Stock) -> LineAvailability:
    """Return the line's best item: by status, then by the order of `product_ids`."""
    candidates = []
    for product_id in line.ingredient.product_ids:
        for item in stock.get(product_id, ()):
            candidate = check_item(line, item)
            if candidate.status == StockStatus.IN_STOCK:
                return candidate
            candidates.append(candidate)
    if candidates:
        return min(candidates, key=lambda candidate: STATUS_PREFERENCE.index(candidate.status))
    is_seasoning = line.ingredient.is_seasoning
    return LineAvailability(line, StockStatus.UNTRACKED if is_seasoning else StockStatus.MISSING)


def compute_coverage(availabilities: Iterable[LineAvailability]) -> Coverage:
    """Few households list every spice, so a seasoning counts only once it has run short."""
    counted = [
        availability
        for availability in availabilities
        if availability.is_lacking or not availability.line.ingredient.is_seasoning
    ]
    lacking_count = sum(availability.is_lacking for availability in counted)
    return Coverage(in_stock_count=len(counted) - lacking_count, total_count=len(counted))
