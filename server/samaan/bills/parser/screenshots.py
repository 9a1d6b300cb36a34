"""Handles what is particular to an app's screen, such as its status bar and badges."""

import re
from dataclasses import replace
from statistics import median

from samaan.bills.parser.dates import has_date
from samaan.bills.parser.misread_prices import find_merged_price
from samaan.bills.parser.rows import Row
from samaan.bills.parser.words import join_text

MIN_CURRENCY_AMOUNT_COUNT = 2
MERGED_PRICES_PATTERN = re.compile(r"₹?(\d{6,8})")
STATUS_BAR_PATTERN = re.compile(r"\d\d?:[0-5]\d\b")
BADGE_PATTERN = re.compile(r"(You )?[Ss]aved? ₹?[\d,.]+|(\d\d?%|₹\d+) (?i:off)")
MAX_BADGE_WORD_COUNT = 3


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


def remove_badge(row: Row) -> Row | None:
    """Cut "Saved ₹12" or "20% OFF" from the end of a row, whose other text may be a pack size."""
    for start in range(max(0, len(row.words) - MAX_BADGE_WORD_COUNT), len(row.words)):
        if BADGE_PATTERN.fullmatch(join_text(row.words[start:])):
            return Row(row.words[:start]) if start else None
    return row


def repair_screenshot_rows(rows: list[Row]) -> list[Row]:
    has_status_bar = bool(rows) and STATUS_BAR_PATTERN.match(rows[0].text) and not has_date(rows[0])
    content_rows = rows[1:] if has_status_bar else rows
    return split_merged_prices([row for row in map(remove_badge, content_rows) if row])


def is_payment_confirmation(rows: list[Row]) -> bool:
    """A UPI app's screen has no items, and repeats its amount beside the account."""
    return any(row.text.lower() == "paid to" for row in rows)
