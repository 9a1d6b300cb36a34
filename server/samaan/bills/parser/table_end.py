"""Finds the row at which an item table gives way to the bill's summary."""

import re

from rapidfuzz import fuzz

from samaan.bills.parser.bill_type import is_product_name
from samaan.bills.parser.figures import read_figures
from samaan.bills.parser.header import Header
from samaan.bills.parser.items import Item
from samaan.bills.parser.labels import TOTAL_LABELS, Label, classify_label
from samaan.bills.parser.summary import read_entry
from samaan.bills.parser.table_rows import TableRow
from samaan.bills.parser.table_words import is_name_word

# After a section's subtotal, the next item follows within this many rows.
SECTION_LOOKAHEAD = 4
MIN_TOTAL_SIMILARITY = 70
# How a subtotal may compare with the sum of its items, if one of those was misread.
SUBTOTAL_RATIO_RANGE = (0.9, 1.6)
TAX_SUMMARY_PATTERN = re.compile(r"(st|tax|vat) (break ?-?up|summary|details)", re.IGNORECASE)


def is_verified_item(row: TableRow, header: Header | None) -> bool:
    if row.amount is None or not row.amount.value or row.label:
        return False
    figures = read_figures(Item(row, row.amount), header)
    return figures.is_verified and figures.quantity is not None


def is_closing_row(row: TableRow) -> bool:
    if row.is_numbered_item:
        return False
    if row.label in {Label.SUBTOTAL, Label.GRAND_TOTAL}:
        # "MRP 30.00" outside the amount column describes the item above it.
        return row.amount is not None or "mrp" not in row.name.lower()
    if TAX_SUMMARY_PATTERN.search(row.row.text):
        return True
    entry = read_entry(row.row)
    if entry and entry.label in TOTAL_LABELS:
        return row.amount is not None or entry.number.is_money
    # "Items: 4" is a summary, but "Beverages 2 items" heads a section.
    starts_with_label = row.row.text[0].isalpha() and not row.row.text.lower().endswith("items")
    is_count = (row.label if row.has_name else classify_label(row.row.text)) == Label.COUNT
    has_label_word = any(map(is_name_word, row.row.words))
    return is_count and starts_with_label and has_label_word and bool(row.row.numbers)


def is_misread_subtotal(row: TableRow, item_rows: list[TableRow], sum_paise: int) -> bool:
    """Whether `row` states the sum of the items above it under a label that OCR garbled."""
    if row.amount is None or row.amount.word.is_exact or not row.has_name or row.label:
        return False
    min_ratio, max_ratio = SUBTOTAL_RATIO_RANGE if len(item_rows) > 2 else (1, 1)
    if not min_ratio * sum_paise <= row.amount.paise <= max_ratio * sum_paise:
        return False
    if fuzz.partial_ratio("total", row.name.lower()) >= MIN_TOTAL_SIMILARITY:
        return not is_verified_item(row, None)
    has_rate = sum(number.is_money for number in row.row.numbers) > 1 or len(row.row.numbers) > 2
    if has_rate or read_figures(Item(row, row.amount), None).is_verified:
        return False
    return all(is_verified_item(each, None) for each in item_rows[-2:])


def is_total_in_other_words(
    row: TableRow, item_count: int, sum_paise: int, later_rows: list[TableRow]
) -> bool:
    """Whether `row` states the exact sum of the items under an unknown label: "sab milake 360"."""
    if row.amount is None or row.amount.paise != sum_paise or item_count < 2:
        return False
    if len(row.figures) > 1 or not row.has_name or row.label or is_product_name(row.name):
        return False
    # If the row were an item, the bill's total would be about twice the sum or more.
    min_paise = SUBTOTAL_RATIO_RANGE[1] * sum_paise
    return not any(
        later.amount and later.amount.paise > min_paise and later.label != Label.PAYMENT
        for later in later_rows
    )


def find_table_end(rows: list[TableRow], header: Header | None) -> int:
    """Return the index of the summary's first row."""
    item_rows: list[TableRow] = []
    sum_paise = 0
    for index, row in enumerate(rows):
        if header and row.amount and row.label == Label.GRAND_TOTAL:
            return index
        if is_total_in_other_words(row, len(item_rows), sum_paise, rows[index + 1 :]):
            return index
        if item_rows and (is_closing_row(row) or is_misread_subtotal(row, item_rows, sum_paise)):
            next_rows = rows[index + 1 : index + 1 + SECTION_LOOKAHEAD]
            if not any(is_verified_item(each, header) for each in next_rows):
                return index
        elif row.amount and (row.label in {None, Label.FEE} or len(row.figures) > 2):
            item_rows.append(row)
            sum_paise += row.amount.paise
    return len(rows)
