"""Converts a quantity to an item's unit, and an item to another unit."""

from decimal import Decimal

from samaan.catalog.units import MAX_QUANTITY
from samaan.core.errors import InvalidInputError
from samaan.pantry.errors import UnitConversionError
from samaan.pantry.models import PantryItem, StockEvent

# The largest entered quantity, converted from kg to g.
MAX_CONVERTED_QUANTITY = MAX_QUANTITY * 1000


def convert_for_item(
    item: PantryItem, quantity: Decimal, unit: str | None, field_prefix: str = ""
) -> Decimal:
    """Return `quantity` in the item's unit, or raise a 422. A `unit` of None is the item's."""
    unit = unit or item.unit
    converted = item.convert_to_own_unit(quantity, unit)
    if converted is None:
        raise UnitConversionError(item.name, item.unit, unit, field_prefix)
    if abs(converted) > MAX_CONVERTED_QUANTITY or (quantity and not converted):
        size = "large" if converted else "small"
        raise InvalidInputError(
            f"{abs(quantity).normalize():f} {unit} is too {size} to keep in {item.unit}.",
            code="quantity_out_of_range",
            field=f"{field_prefix}unit",
        )
    return converted


def change_item_unit(item: PantryItem, unit: str) -> list[StockEvent]:
    """Convert `item` and its history to `unit` in memory; return the events to store."""
    old_unit = item.unit
    if item.convert_to_own_unit(Decimal(1), unit) is None:
        raise UnitConversionError(item.name, old_unit, unit)
    item.unit = unit
    item.low_threshold = convert_for_item(item, item.low_threshold, old_unit)
    if item.last_price_quantity is not None:
        item.last_price_quantity = convert_for_item(item, item.last_price_quantity, old_unit)
    events = list(item.stock_events.filter(is_voided=False))
    for event in events:
        if event.counted_quantity is None:
            event.delta = convert_for_item(item, event.delta, old_unit)
        else:
            event.counted_quantity = convert_for_item(item, event.counted_quantity, old_unit)
    return events
