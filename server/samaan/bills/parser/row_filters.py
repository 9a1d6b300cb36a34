"""Removes the rows of an item table that belong to no item."""

import math
import re
from dataclasses import replace
from itertools import groupby

from samaan.bills.parser.labels import Label
from samaan.bills.parser.table_rows import MAX_TILL_FIGURE_COUNT, TableRow
from samaan.bills.parser.table_words import is_name_word

PRICED_LABELS = {None, Label.FEE, Label.DISCOUNT}
ANNOTATION_LABELS = {Label.NOTE, Label.TAX, Label.DISCOUNT, Label.SUBTOTAL}
# An item's figures may share a row with its HSN code or tax rate.
MIN_ITEM_FIGURE_COUNT_BY_LABEL: dict[Label | None, int] = {Label.NOTE: 3, Label.TAX: 5}
SECTION_TITLE_PATTERN = re.compile(
    r"[=*<-]{2}.*|\W*((non.?)?foods?( items)?|beverages?|liquor|dine.?in|take.?away)\W*"
    r"|(bill|order|payment|price) (details|summary)",
    re.IGNORECASE,
)
# In text heights.
MAX_COMPONENT_INDENT = 3


def is_annotation(row: TableRow) -> bool:
    is_tax_rate = "%" in row.name and not row.has_name
    is_empty = not row.name_words and not row.figures
    is_title = bool(SECTION_TITLE_PATTERN.fullmatch(row.row.text))
    return row.label in ANNOTATION_LABELS or is_tax_rate or is_empty or is_title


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
    priced_rows = [(row, row.amount.paise) for row in rows if row.amount and not row.label]
    if len(priced_rows) < 2:
        return rows
    *earlier, (last_row, last_paise) = priced_rows
    if last_row.has_name or len(last_row.figures) == len(earlier[-1][0].figures) > 1:
        return rows
    sum_paise = sum(paise for _, paise in earlier)
    is_sum = abs(last_paise - sum_paise) < 100 and (len(earlier) > 1 or earlier[0][0].has_name)
    is_only_nameless = all(row.has_name for row, _ in earlier) and not last_row.name_words
    if is_sum or (is_only_nameless and len(earlier) > 1 and last_paise >= 0.9 * sum_paise):
        return rows[: rows.index(last_row)]
    return rows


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


def starts_with_count(row: TableRow) -> bool:
    words = row.row.words
    return (
        len(words) > 1
        and len(words[0].text) == 1
        and words[0].text.isdigit()
        and is_name_word(words[1])
    )


def remove_combo_components(rows: list[TableRow]) -> list[TableRow]:
    """Drop "1 Medium Fries" under "1 Burger Meal 229.00": it has a count but no price."""
    components: set[TableRow] = set()
    pending: set[TableRow] = set()
    parent = None
    for row in rows:
        if row.amount:
            # Without a count of its own, this row ends a name that began on a pending row.
            parent = row if starts_with_count(row) else None
            components |= pending if parent else set()
            pending = set()
        elif parent and starts_with_count(row):
            indent = abs(row.row.left - parent.row.left)
            if indent < MAX_COMPONENT_INDENT * row.row.height:
                pending.add(row)
    return [row for row in rows if row not in components and row not in pending]


def is_indented_under(row: TableRow, parent: TableRow) -> bool:
    """Whether `row` is indented although it would have fitted after the name of `parent`."""
    if not row.has_name or not parent.has_name:
        return False
    first_word, height = row.name_words[0], row.row.height
    free_width = parent.figures[0].left - parent.name_words[-1].right
    would_fit = free_width > first_word.right - first_word.left + MAX_COMPONENT_INDENT * height
    return would_fit and first_word.left > parent.name_words[0].left + height


def remove_indented_lists(rows: list[TableRow]) -> list[TableRow]:
    """Drop two or more indented rows under an item: they list a combo's components."""
    kept_rows: list[TableRow] = []
    for is_priced, group in groupby(rows, key=lambda row: row.amount is not None):
        run = list(group)
        is_list = not is_priced and len(run) > 1 and bool(kept_rows)
        if not (is_list and all(is_indented_under(row, kept_rows[-1]) for row in run)):
            kept_rows += run
    return kept_rows


def select_item_rows(rows: list[TableRow]) -> list[TableRow]:
    rows = remove_combo_components(remove_category_titles(remove_unlabelled_subtotal(rows)))
    # A wide invoice may centre its names, which would look like indentation.
    is_till = all(len(row.figures) <= MAX_TILL_FIGURE_COUNT for row in rows)
    return remove_indented_lists(rows) if is_till else rows
