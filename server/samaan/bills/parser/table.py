"""Finds where a page's item table starts and ends, and reads its lines."""

from dataclasses import dataclass

from rapidfuzz import fuzz

from samaan.bills.parser.figures import read_figures
from samaan.bills.parser.header import Header, find_header
from samaan.bills.parser.headerless import find_list_start, select_prices
from samaan.bills.parser.items import Item, group_items
from samaan.bills.parser.labels import TOTAL_LABELS, Label
from samaan.bills.parser.lines import DraftLine, build_line
from samaan.bills.parser.row_filters import remove_annotations, select_item_rows
from samaan.bills.parser.rows import Row
from samaan.bills.parser.summary import read_entry
from samaan.bills.parser.table_rows import TableRow, split_rows

# After a section's subtotal, the next item follows within this many rows.
SECTION_LOOKAHEAD = 4
MIN_TOTAL_SIMILARITY = 65


@dataclass(frozen=True)
class Table:
    rows_before: list[Row]
    lines: list[DraftLine]
    rows_after: list[Row]


def is_verified_item(row: TableRow, header: Header | None) -> bool:
    if row.amount is None or not row.amount.value or row.label:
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


def is_misread_subtotal(row: TableRow, last_item_row: TableRow, sum_paise: int) -> bool:
    """Whether `row` states the sum of the items above it under a label that OCR garbled."""
    if row.amount is None or row.amount.paise != sum_paise or not row.has_name or row.label:
        return False
    is_like_total = fuzz.partial_ratio("total", row.name.lower()) >= MIN_TOTAL_SIMILARITY
    is_short = len(row.figures) == 1 and len(last_item_row.figures) > 2
    return not row.amount.word.is_exact and (is_short or (is_like_total and len(row.figures) < 3))


def find_end(rows: list[TableRow], header: Header | None) -> int:
    """Return the index of the first row of the bill's summary."""
    last_item_row = None
    sum_paise = 0
    for index, row in enumerate(rows):
        if last_item_row and (
            is_closing_row(row) or is_misread_subtotal(row, last_item_row, sum_paise)
        ):
            next_rows = rows[index + 1 : index + 1 + SECTION_LOOKAHEAD]
            if not any(is_verified_item(each, header) for each in next_rows):
                return index
        elif row.amount and (row.label in {None, Label.FEE} or len(row.figures) > 2):
            last_item_row = row
            sum_paise += row.amount.paise
    return len(rows)


def read_table(rows: list[Row]) -> Table:
    header = find_header(rows)
    start = header.end_index if header else find_list_start(split_rows(rows, None))
    end = start + find_end(split_rows(rows[start:], header), header)
    table_rows = remove_annotations(split_rows(rows[start:end], header))
    if header is None:
        table_rows = select_prices(table_rows)
    items = [item for item in group_items(select_item_rows(table_rows)) if item.has_name]
    if not items:
        return Table([], [], rows)
    return Table(
        rows_before=rows[: header.start_index if header else rows.index(items[0].rows[0].row)],
        lines=[build_line(item, header) for item in items],
        rows_after=rows[rows.index(items[-1].priced_row.row) + 1 :],
    )
