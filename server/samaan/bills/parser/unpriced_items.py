"""Handles rows that have a quantity or rate but no amount."""

from dataclasses import replace

from samaan.bills.parser.amount_column import find_figures_start
from samaan.bills.parser.header import Column, Header
from samaan.bills.parser.table_rows import MAX_TILL_FIGURE_COUNT, TableRow
from samaan.bills.parser.table_words import is_unit

# In text heights.
MAX_LEVEL_OFFSET = 0.8


def is_wide(row: TableRow) -> bool:
    return len(row.row.numbers) > MAX_TILL_FIGURE_COUNT


def resolve_row(row: TableRow, header: Header) -> TableRow | None:
    """Price the row by its rate, as a stamp or fold hides its amount.

    A row with only a quantity is a combo's component, and gives None.
    """
    number, words = row.row.numbers[-1], row.row.words
    index = words.index(number.word)
    is_in_name = any(word is number.word for word in row.row.cells[0].words) and row.has_name
    if is_in_name or any(map(is_unit, words[index + 1 :])):
        return row
    column = header.find_column(number.word)
    if column == Column.QUANTITY and index == len(words) - 1 and row.has_name:
        return None
    is_rate = number.has_decimals and (column == Column.RATE or is_wide(row))
    if not is_rate or number.word.is_exact:
        return row
    figures = words[find_figures_start(words, number, header) : index + 1]
    name_words = [word for word in row.name_words if word.left < figures[0].left]
    return replace(
        row, name_words=name_words, figures=figures, amount=number, is_amount_a_rate=True
    )


def is_priced_by(row: TableRow, neighbour: TableRow) -> bool:
    """Whether `neighbour` holds the amount that `row` lacks."""
    is_level = abs(row.row.center_y - neighbour.row.center_y) < MAX_LEVEL_OFFSET * row.row.height
    is_other_half = row.has_name != neighbour.has_name and not is_wide(neighbour)
    return neighbour.amount is not None and (is_level or is_other_half)


def resolve_unpriced_items(rows: list[TableRow], header: Header) -> list[TableRow]:
    # A wide invoice has no combos, and centres its quantity beside any row of a wrapped name.
    is_invoice = any(is_wide(row) for row in rows)
    resolved_rows = []
    for index, row in enumerate(rows):
        neighbours = rows[max(0, index - 1) : index + 2]
        has_figures = is_wide(row) if is_invoice else bool(row.row.numbers)
        if row.amount or not has_figures or any(is_priced_by(row, each) for each in neighbours):
            resolved_rows.append(row)
        elif resolved_row := resolve_row(row, header):
            resolved_rows.append(resolved_row)
    return resolved_rows
