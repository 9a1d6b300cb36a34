"""Repairs the rows of an app's order list, where pictures and struck-out prices confuse OCR."""

import re
from bisect import bisect_left, bisect_right
from dataclasses import replace
from statistics import median

from samaan.bills.parser.numbers import find_merged_price
from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_rows import TableRow
from samaan.bills.parser.words import join_text

MIN_CURRENCY_AMOUNT_COUNT = 2
MERGED_PRICES_PATTERN = re.compile(r"₹?(\d{6,8})")
# In text heights.
ALIGNMENT_TOLERANCE = 0.5


def split_merged_prices(rows: list[Row]) -> list[Row]:
    """Replace "190170" in the price column, which is too long to be one amount, with "₹170"."""
    amounts = [number for row in rows for number in row.numbers if number.has_currency]
    if len(amounts) < MIN_CURRENCY_AMOUNT_COUNT or all(each.has_decimals for each in amounts):
        return rows
    column_right = median(amount.word.right for amount in amounts)

    def split_row(row: Row) -> Row:
        word = row.words[-1]
        match = MERGED_PRICES_PATTERN.fullmatch(word.text)
        if not match or word.is_exact or abs(word.right - column_right) > word.height:
            return row
        price = find_merged_price(match[1])
        return Row([*row.words[:-1], replace(word, text=f"₹{price}")]) if price else row

    return [split_row(row) for row in rows]


def remove_side_text(rows: list[TableRow]) -> list[TableRow]:
    """Drop the text of thumbnails and menus, which lies left of where most names start."""
    named_rows = [row for row in rows if row.name_words]
    if len(named_rows) < 3 or named_rows[0].name_words[0].is_exact:
        return rows
    tolerance = ALIGNMENT_TOLERANCE * median(row.row.height for row in named_rows)
    lefts = sorted(word.left for row in named_rows for word in row.name_words)

    def count_aligned(left: float) -> int:
        return bisect_right(lefts, left + tolerance) - bisect_left(lefts, left - tolerance)

    name_left = max((row.name_words[0].left for row in named_rows), key=count_aligned)
    side_texts = [
        join_text(word for word in row.name_words if word.right < name_left) for row in rows
    ]
    side_count = sum(map(bool, side_texts))
    if count_aligned(name_left) < 0.75 * len(named_rows) or 2 * side_count > len(named_rows):
        return rows
    return [
        replace(row, name_words=[word for word in row.name_words if word.right >= name_left])
        if text and not text[0].isdigit() and not row.label
        else row
        for row, text in zip(rows, side_texts, strict=True)
    ]
