"""Removes the rows of an item table that belong to no item."""

import math
import re
from dataclasses import replace

from samaan.bills.parser.combos import remove_combo_components
from samaan.bills.parser.labels import Label
from samaan.bills.parser.summary import MAX_ROUNDING_PAISE
from samaan.bills.parser.table_rows import TableRow

PRICED_LABELS = {None, Label.FEE, Label.DISCOUNT}
ANNOTATION_LABELS = {Label.NOTE, Label.TAX, Label.DISCOUNT, Label.SUBTOTAL}
# An item's figures may share a row with its HSN code or tax rate.
MIN_ITEM_FIGURE_COUNT_BY_LABEL: dict[Label | None, int] = {Label.NOTE: 3, Label.TAX: 5}
SECTION_TITLE_PATTERN = re.compile(
    r"[=*<-]{2}.*|\W*((non.?)?foods?( items)?|beverages?|liquor|dine.?in|take.?away)\W*"
    r"|(bill|order|payment|price) (details|summary)",
    re.IGNORECASE,
)
# A free choice or instruction under a dish.
MODIFIER_PATTERN = re.compile(r"\W*(add.?ons?\b|choice of|(note|remarks?) ?:)", re.IGNORECASE)
# A misread price may make the sum of the items larger than their subtotal.
MIN_SUBTOTAL_RATIO = 0.9


def is_annotation(row: TableRow) -> bool:
    is_tax_rate = "%" in row.name and not row.has_name
    is_empty = not row.name_words and not row.figures
    is_title = bool(SECTION_TITLE_PATTERN.fullmatch(row.row.text))
    is_modifier = bool(MODIFIER_PATTERN.match(row.row.text))
    return row.label in ANNOTATION_LABELS or is_tax_rate or is_empty or is_title or is_modifier


def remove_annotations(rows: list[TableRow]) -> list[TableRow]:
    """Drop tax rows, codes and the like."""
    kept_rows = []
    for row in rows:
        if row.amount is None:
            if not is_annotation(row):
                kept_rows.append(row)
        elif row.label in PRICED_LABELS or not row.has_name:
            kept_rows.append(row)
        elif len(row.figures) >= MIN_ITEM_FIGURE_COUNT_BY_LABEL.get(row.label, math.inf):
            kept_rows.append(replace(row, name_words=[]))
    return kept_rows


def remove_unlabelled_subtotal(rows: list[TableRow]) -> list[TableRow]:
    """Cut the table at a last priced row that has no name and sums the rows above it."""
    paise_by_row = {row: row.amount.paise for row in rows if row.amount and not row.label}
    if len(paise_by_row) < 2:
        return rows
    *item_rows, last_row = paise_by_row
    has_item_figures = len(last_row.figures) == len(item_rows[-1].figures) > 1
    if last_row.has_name or has_item_figures:
        return rows
    last_paise, sum_paise = paise_by_row[last_row], sum(paise_by_row[row] for row in item_rows)
    are_items_named = all(row.has_name for row in item_rows)
    is_equal = abs(last_paise - sum_paise) < MAX_ROUNDING_PAISE
    if len(item_rows) == 1:
        is_subtotal = is_equal and are_items_named
    else:
        is_only_nameless = are_items_named and not last_row.name_words
        is_subtotal = is_equal or (
            is_only_nameless and last_paise >= MIN_SUBTOTAL_RATIO * sum_paise
        )
    return rows[: rows.index(last_row)] if is_subtotal else rows


def remove_category_titles(rows: list[TableRow]) -> list[TableRow]:
    """Drop text that starts in the column of the serial numbers."""
    priced_rows = [row for row in rows if row.amount]
    if not priced_rows or not all(row.prefix and row.has_name for row in priced_rows):
        return rows
    if not all(len(row.row.cells[0].words) == 1 for row in priced_rows):
        return rows
    serial_right = max(row.prefix[0].right for row in priced_rows)
    return [
        row
        for row in rows
        if re.search(r"\d", row.row.text)
        or not row.has_name
        or row.name_words[0].left > serial_right
    ]


def select_item_rows(rows: list[TableRow]) -> list[TableRow]:
    return remove_combo_components(remove_category_titles(remove_unlabelled_subtotal(rows)))
