"""Finds where a page's item table starts and ends, and reads its lines."""

from dataclasses import dataclass, replace

from samaan.bills.parser.figures import read_figures
from samaan.bills.parser.header import Header, find_header
from samaan.bills.parser.headerless import select_list_rows
from samaan.bills.parser.items import Item, group_items
from samaan.bills.parser.labels import TOTAL_LABELS, Label
from samaan.bills.parser.lines import DraftLine, build_line
from samaan.bills.parser.rows import Row
from samaan.bills.parser.summary import read_entry
from samaan.bills.parser.table_rows import TableRow, split_rows

# After a section's subtotal, the next item follows within this many rows.
SECTION_LOOKAHEAD = 4
UNPRICED_LABELS = {*TOTAL_LABELS, Label.TAX, Label.ROUNDING, Label.COUNT, Label.CHANGE, Label.NOTE}


@dataclass(frozen=True)
class Table:
    rows_before: list[Row]
    lines: list[DraftLine]
    rows_after: list[Row]


def is_verified_item(row: TableRow, header: Header | None) -> bool:
    if row.amount is None or not row.amount.value:
        return False
    figures = read_figures(Item(row, row.amount), header)
    return figures.is_verified and figures.quantity is not None


def is_closing_row(row: TableRow) -> bool:
    if row.label in {Label.SUBTOTAL, Label.GRAND_TOTAL} and "mrp" not in row.name.lower():
        return True
    entry = read_entry(row.row)
    if entry and entry.label in TOTAL_LABELS:
        return row.amount is not None or entry.number.is_money
    return row.label == Label.COUNT and row.has_name and bool(row.row.numbers)


def find_end(rows: list[TableRow], header: Header | None) -> int:
    """Return the index of the first row of the bill's summary."""
    has_item = False
    for index, row in enumerate(rows):
        if has_item and is_closing_row(row):
            following_rows = rows[index + 1 : index + 1 + SECTION_LOOKAHEAD]
            if not any(
                not each.label and is_verified_item(each, header) for each in following_rows
            ):
                return index
        elif row.amount and row.label in {None, Label.FEE, Label.NOTE if header else None}:
            has_item = True
    return len(rows)


def is_unlabelled_subtotal(row: TableRow, earlier_rows: list[TableRow]) -> bool:
    if row.amount is None or row.has_name or not earlier_rows:
        return False
    sum_paise = sum(each.amount.paise for each in earlier_rows if each.amount)
    if all(each.has_name for each in earlier_rows) and not row.prefix:
        return row.amount.paise >= 0.9 * sum_paise and len(row.figures) != len(
            earlier_rows[-1].figures
        )
    is_shorter = len(row.figures) < len(earlier_rows[-1].figures)
    return is_shorter and abs(row.amount.paise - sum_paise) < 100


def remove_summary_amounts(rows: list[TableRow]) -> list[TableRow]:
    """Drop tax rows and the like. An item's figures may share a row with its HSN code."""
    kept_rows = []
    for row in rows:
        if row.label == Label.NOTE and row.amount and len(row.figures) > 2:
            kept_rows.append(replace(row, name_words=[]))
        elif not row.amount or row.label not in UNPRICED_LABELS:
            kept_rows.append(row)
    return kept_rows


def read_table(rows: list[Row]) -> Table:
    header = find_header(rows)
    start = header.end_index if header else 0
    end = start + find_end(split_rows(rows[start:], header), header)
    table_rows = remove_summary_amounts(split_rows(rows[start:end], header))
    if header is None:
        table_rows = select_list_rows(table_rows)

    priced_rows = [row for row in table_rows if row.amount and not row.label]
    if priced_rows and is_unlabelled_subtotal(priced_rows[-1], priced_rows[:-1]):
        table_rows = table_rows[: table_rows.index(priced_rows[-1])]
    items = [item for item in group_items(table_rows) if item.has_name]
    if not items:
        return Table([], [], rows)
    return Table(
        rows_before=rows[: header.start_index if header else rows.index(items[0].rows[0].row)],
        lines=[build_line(item, header) for item in items],
        rows_after=rows[rows.index(items[-1].priced_row.row) + 1 :],
    )
