"""Finds the item list of a bill without column titles: a screenshot, slip or message."""

import re
from dataclasses import replace
from itertools import pairwise
from statistics import median

from samaan.bills.parser.dates import has_date
from samaan.bills.parser.header import read_titles
from samaan.bills.parser.knowledge import compile_phrases
from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_rows import TableRow
from samaan.bills.parser.thumbnails import remove_side_text
from samaan.bills.parser.words import join_text

# Both distances are in text heights.
MAX_PRICE_INDENT = 3
MAX_STACKED_PRICE_PITCH = 2.2
CART_COUNT_PATTERN = re.compile(r"\d( \+)?")
LIST_TITLE_PATTERN = compile_phrases(
    r"items? in (this |your )?(order|cart), ^items? (details|ordered)$, ^your (order|items)$"
)
PREAMBLE_PATTERN = compile_phrases(
    r"""invoice, receipt, bill, order, memo, estimate, gstin, fssai, cashier, phone, tel, table,
    token, delivered, arrived, namaste, \d+ items?, server, waiter, steward, captain, counter,
    guests?, covers?, pax, customer, carry.?out, for here"""
)


def remove_amount(row: TableRow) -> TableRow:
    if CART_COUNT_PATTERN.fullmatch(join_text(row.figures)):
        return replace(row, amount=None)
    return replace(row, name_words=row.name_words + row.figures, figures=[], amount=None)


def keep_aligned_prices(rows: list[TableRow]) -> list[TableRow]:
    """Drop the amounts that lie left of the price column; their words stay as text."""
    priced_rows = [row for row in rows if row.amount]
    money_rows = [row for row in priced_rows if any(each.is_money for each in row.row.numbers)]
    column_rows = money_rows or priced_rows
    if not column_rows:
        return rows
    column_left = median(row.figures[0].left for row in column_rows)
    column_right = median(row.figures[-1].right for row in column_rows)
    aligned_rows = {
        row
        for row in priced_rows
        if column_right - row.figures[-1].right < MAX_PRICE_INDENT * row.row.height
    } | {row for row in money_rows if abs(row.figures[0].left - column_left) < row.row.height}
    return [remove_amount(row) if row.amount and row not in aligned_rows else row for row in rows]


def is_stacked_pair(upper: TableRow, lower: TableRow) -> bool:
    if len(upper.figures) != 1 or len(lower.figures) != 1:
        return False
    pitch = lower.figures[0].center_y - upper.figures[0].center_y
    return pitch < MAX_STACKED_PRICE_PITCH * upper.row.height and not (
        upper.has_name and lower.has_name
    )


def merge_stacked_prices(rows: list[TableRow]) -> list[TableRow]:
    """An app may show the struck-out MRP above or below the price. The smaller was paid."""
    merged_rows = list(rows)
    for upper_index, lower_index in pairwise(i for i, row in enumerate(rows) if row.amount):
        upper, lower = merged_rows[upper_index], merged_rows[lower_index]
        if upper.amount and lower.amount and is_stacked_pair(upper, lower):
            price, mrp = sorted([upper.amount, lower.amount], key=lambda amount: amount.value)
            merged_rows[upper_index] = replace(upper, figures=[mrp.word, price.word], amount=price)
            merged_rows[lower_index] = replace(lower, figures=[], amount=None)
    return [row for row in merged_rows if row.name_words or row.figures]


def select_prices(rows: list[TableRow], page_left: float) -> list[TableRow]:
    rows = keep_aligned_prices([row for row in rows if not has_date(row.row)])
    return merge_stacked_prices(remove_side_text(rows, page_left))


def is_preamble(row: Row) -> bool:
    return has_date(row) or bool(PREAMBLE_PATTERN.search(row.text)) or len(read_titles(row)) > 1


def is_misread_header(row: Row, first_item_row: TableRow) -> bool:
    """A wrapped name ends before a till's figures, but its column titles extend over them."""
    figures = first_item_row.figures
    return first_item_row.has_name and len(figures) > 1 and row.right > figures[-1].center_x


def find_first_priced_index(rows: list[TableRow]) -> int:
    """Where most amounts have decimals or a currency sign, bare integers are not prices."""
    amounts = {index: row.amount for index, row in enumerate(rows) if row.amount and not row.label}
    money_indexes = [index for index, amount in amounts.items() if amount.is_money]
    priced_indexes = money_indexes if len(money_indexes) >= len(amounts) / 2 else list(amounts)
    return next((index for index in priced_indexes if not has_date(rows[index].row)), 0)


def find_list_start(rows: list[TableRow]) -> int:
    """Return the index after the list's title, or else after the bill's date and numbers."""
    for index, row in enumerate(rows):
        if LIST_TITLE_PATTERN.search(row.row.text):
            return index + 1
    first_index = find_first_priced_index(rows)
    for index in reversed(range(first_index)):
        if is_preamble(rows[index].row) or is_misread_header(rows[index].row, rows[first_index]):
            return index + 1
    return 0
