"""Finds the item list of a bill without column titles: a screenshot, slip or message."""

from dataclasses import replace
from statistics import median

from samaan.bills.parser.dates import DATE_PATTERNS
from samaan.bills.parser.table_rows import TableRow

# Both distances are in text heights.
MAX_PRICE_INDENT = 4
MAX_STACKED_PRICE_PITCH = 2.6


def keep_aligned_prices(rows: list[TableRow]) -> list[TableRow]:
    """Drop the amounts that lie left of the price column; their words stay as text."""
    amounts = [row.amount for row in rows if row.amount]
    money_amounts = [amount for amount in amounts if amount.is_money] or amounts
    if not money_amounts:
        return rows
    column_right = median(amount.word.right for amount in money_amounts)
    return [
        replace(row, name_words=row.name_words + row.figures, figures=[], amount=None)
        if row.amount and column_right - row.amount.word.right > MAX_PRICE_INDENT * row.row.height
        else row
        for row in rows
    ]


def merge_stacked_prices(rows: list[TableRow]) -> list[TableRow]:
    """An app may show the struck-out MRP above or below the price; the lower one was paid."""
    merged_rows: list[TableRow] = []
    upper_index = None
    for row in rows:
        upper = None if upper_index is None else merged_rows[upper_index]
        if (
            upper
            and upper.amount
            and row.amount
            and len(row.figures) == len(upper.figures) == 1
            and not (upper.has_name and row.has_name)
            and row.amount.word.center_y - upper.amount.word.center_y
            < MAX_STACKED_PRICE_PITCH * upper.row.height
            and upper_index == len(merged_rows) - 1
        ):
            price, mrp = sorted([upper.amount, row.amount], key=lambda amount: amount.value)
            merged_rows[-1] = replace(upper, figures=[mrp.word, price.word], amount=price)
            merged_rows.append(replace(row, figures=[], amount=None))
        else:
            upper_index = len(merged_rows) if row.amount else upper_index
            merged_rows.append(row)
    return merged_rows


def select_list_rows(rows: list[TableRow]) -> list[TableRow]:
    undated_rows = [
        row for row in rows if not any(pattern.search(row.row.text) for pattern in DATE_PATTERNS)
    ]
    return merge_stacked_prices(keep_aligned_prices(undated_rows))
