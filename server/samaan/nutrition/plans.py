"""What to buy for a recipe, and what cooking it takes from the pantry."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from math import ceil
from uuid import UUID

from samaan.catalog.choices import Unit
from samaan.nutrition.availability import LineAvailability, StockItem, convert_line

# Shops do not sell 30 g of cream, so a purchase is rounded up to a multiple of these.
PURCHASE_STEP_BY_UNIT: dict[str, Decimal] = {
    Unit.PIECE: Decimal(1),
    Unit.GRAM: Decimal(100),
    Unit.KILOGRAM: Decimal("0.25"),
    Unit.MILLILITRE: Decimal(200),
    Unit.LITRE: Decimal("0.5"),
}


@dataclass(frozen=True, slots=True)
class Purchase:
    name: str
    item_id: UUID | None
    quantity: Decimal
    unit: str


@dataclass(frozen=True, slots=True)
class Deduction:
    item: StockItem
    # None when the recipe's amount does not convert to `item.unit`.
    quantity: Decimal | None


def round_up_purchase(shortfall: Decimal | None, unit: str) -> Decimal:
    step = PURCHASE_STEP_BY_UNIT[unit]
    return step * ceil(shortfall / step) if shortfall else step


def plan_purchase(availability: LineAvailability, product_name: str, product_unit: str) -> Purchase:
    """Return the cart line that covers the shortfall, linked to the pantry item if one exists."""
    item, required_quantity = availability.item, availability.required_quantity
    if item is None:
        shortfall = convert_line(availability.line, product_unit)
        return Purchase(
            product_name, None, round_up_purchase(shortfall, product_unit), product_unit
        )
    shortfall = None if required_quantity is None else required_quantity - item.quantity
    return Purchase(item.name, item.id, round_up_purchase(shortfall, item.unit), item.unit)


def plan_deductions(availabilities: Iterable[LineAvailability]) -> list[Deduction]:
    """Return one deduction per item in stock, capped at the item's quantity."""
    quantities_by_item: dict[StockItem, list[Decimal]] = {}
    for availability in availabilities:
        if availability.item and availability.item.quantity > 0:
            quantities = quantities_by_item.setdefault(availability.item, [])
            if availability.required_quantity is not None:
                quantities.append(availability.required_quantity)
    deductions = (
        Deduction(item, min(sum(quantities, Decimal(0)), item.quantity) if quantities else None)
        for item, quantities in quantities_by_item.items()
    )
    # A pinch of an item that is kept in kilograms rounds to zero.
    return [deduction for deduction in deductions if deduction.quantity != 0]
