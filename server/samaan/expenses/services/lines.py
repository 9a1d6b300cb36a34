"""The bill lines of an expense."""

from collections.abc import Sequence
from typing import Any

from samaan.core.errors import InvalidInputError
from samaan.expenses.models import Expense, ExpenseLine
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership
from samaan.pantry.models import PantryItem
from samaan.pantry.services.bills import stock_bill_lines

# A line as its input serializer validated it.
LineInput = dict[str, Any]

LINE_COLUMNS = ("name", "quantity", "unit", "price_paise", "item_id")


def get_line_columns(line: LineInput) -> dict[str, Any]:
    return {column: line.get(column) for column in LINE_COLUMNS}


def validate_line_items(expense: Expense, lines: Sequence[LineInput]) -> None:
    item_ids = [line.get("item_id") for line in lines]
    items = PantryItem.objects.filter(household_id=expense.household_id, id__in=item_ids)
    allowed_ids = {None, *items.values_list("id", flat=True)}
    for index, item_id in enumerate(item_ids):
        if item_id not in allowed_ids:
            raise InvalidInputError(
                "This item is not in your pantry.", field=f"lines.{index}.item_id"
            )


def insert_lines(expense: Expense, lines: Sequence[LineInput]) -> list[ExpenseLine]:
    validate_line_items(expense, lines)
    return ExpenseLine.objects.bulk_create(
        ExpenseLine(expense=expense, sort_index=index, **get_line_columns(line))
        for index, line in enumerate(lines)
    )


def stock_and_insert_lines(
    change: HouseholdChange, actor: Membership, expense: Expense, lines: Sequence[LineInput]
) -> list[ExpenseLine]:
    """Add the ticked lines to the pantry, and link each of them to the item that it stocked."""
    stocked_items = stock_bill_lines(change, actor, lines, expense.date)
    linked_lines = [
        {**line, "item_id": item.id} if item else line
        for line, item in zip(lines, stocked_items, strict=True)
    ]
    return insert_lines(expense, linked_lines)
