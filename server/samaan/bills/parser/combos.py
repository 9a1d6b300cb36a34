"""Removes the unpriced components that a restaurant lists under a combo."""

from itertools import groupby

from samaan.bills.parser.table_rows import MAX_TILL_FIGURE_COUNT, TableRow
from samaan.bills.parser.table_words import is_name_word

# In text heights.
MAX_COMPONENT_INDENT = 3


def starts_with_count(row: TableRow) -> bool:
    words = row.row.words
    return (
        len(words) > 1
        and len(words[0].text) == 1
        and words[0].text.isdigit()
        and is_name_word(words[1])
    )


def remove_counted_components(rows: list[TableRow]) -> list[TableRow]:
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
    """Whether `row` is indented past a count, or although it would have fitted after a name."""
    if starts_with_count(parent) and len(parent.figures) == 1 and not row.figures:
        return row.row.left > parent.row.words[0].right
    if not row.has_name or not parent.has_name:
        return False
    first_word, height = row.name_words[0], row.row.height
    free_width = parent.figures[0].left - parent.name_words[-1].right
    would_fit = free_width > first_word.width + MAX_COMPONENT_INDENT * height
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


def remove_combo_components(rows: list[TableRow]) -> list[TableRow]:
    # A wide invoice may centre its names, which would look like indentation.
    is_till = all(len(row.figures) <= MAX_TILL_FIGURE_COUNT for row in rows)
    return remove_counted_components(remove_indented_lists(rows) if is_till else rows)
