"""What the household paid for a pantry item, from the lines of its bills."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from samaan.catalog.choices import Unit
from samaan.catalog.units import convert_quantity
from samaan.expenses.models import ExpenseLine
from samaan.pantry.models import PantryItem

PRICE_HISTORY_LENGTH = 24
# A price per gram or millilitre would lose most of its precision in whole paise.
PRICE_UNIT_BY_ITEM_UNIT: dict[str, Unit] = {
    Unit.PIECE: Unit.PIECE,
    Unit.GRAM: Unit.KILOGRAM,
    Unit.KILOGRAM: Unit.KILOGRAM,
    Unit.MILLILITRE: Unit.LITRE,
    Unit.LITRE: Unit.LITRE,
}


@dataclass(frozen=True)
class ItemPrice:
    expense_id: UUID
    store: str
    date: date
    unit: Unit
    unit_price_paise: int


def list_item_prices(item: PantryItem) -> list[ItemPrice]:
    """Return the latest prices, newest first, of the lines whose unit converts to the item's."""
    lines = (
        ExpenseLine.objects.filter(item=item, expense__deleted_at=None, price_paise__gt=0)
        .select_related("expense")
        .order_by("-expense__date", "-id")
    )
    unit = PRICE_UNIT_BY_ITEM_UNIT[item.unit]
    return [
        ItemPrice(
            expense_id=line.expense_id,
            store=line.expense.store,
            date=line.expense.date,
            unit=unit,
            unit_price_paise=round(line.price_paise / quantity),
        )
        for line in lines[:PRICE_HISTORY_LENGTH]
        if (quantity := convert_quantity(line.quantity, line.unit, unit, item.pack_size))
    ]
