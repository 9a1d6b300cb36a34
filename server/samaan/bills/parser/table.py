"""Finds where a page's item table starts and ends, and reads its lines."""

from dataclasses import dataclass

from samaan.bills.parser.header import Header
from samaan.bills.parser.headerless import find_list_start, select_prices
from samaan.bills.parser.items import group_items
from samaan.bills.parser.lines import DraftLine, build_line
from samaan.bills.parser.row_filters import remove_annotations, select_item_rows
from samaan.bills.parser.rows import Row, find_left_margin
from samaan.bills.parser.table_end import find_table_end
from samaan.bills.parser.table_rows import split_rows
from samaan.bills.parser.unpriced_items import resolve_unpriced_items


@dataclass(frozen=True)
class Table:
    rows_before: list[Row]
    lines: list[DraftLine]
    rows_after: list[Row]


def read_table(rows: list[Row], header: Header | None) -> Table:
    start = header.end_index if header else find_list_start(split_rows(rows, None))
    end = start + find_table_end(split_rows(rows[start:], header), header)
    table_rows = remove_annotations(split_rows(rows[start:end], header))
    if header:
        table_rows = resolve_unpriced_items(table_rows, header)
    else:
        table_rows = select_prices(table_rows, find_left_margin(rows))
    items = [item for item in group_items(select_item_rows(table_rows)) if item.has_name]
    if not items:
        return Table([], [], rows)
    lines = (build_line(item, header) for item in items)
    return Table(
        rows_before=rows[: header.start_index if header else rows.index(items[0].rows[0].row)],
        # A name may consist only of codes.
        lines=[line for line in lines if line.name],
        rows_after=rows[rows.index(items[-1].priced_row.row) + 1 :],
    )
