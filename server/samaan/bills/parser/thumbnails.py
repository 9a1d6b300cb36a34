"""Removes the text left of the names in an app's order list: thumbnails and section headings."""

from bisect import bisect_left, bisect_right
from dataclasses import replace
from statistics import median

from samaan.bills.parser.table_rows import TableRow
from samaan.bills.parser.words import Word

# These three are in text heights.
ALIGNMENT_TOLERANCE = 0.6
MIN_THUMBNAIL_WIDTH = 3
MAX_BASELINE_OFFSET = 0.2
MIN_ALIGNED_ROW_COUNT = 2
MAX_HEADINGS_PER_ITEM = 0.5


def find_name_left(rows: list[TableRow], tolerance: float) -> float | None:
    """Return the left edge at which the most text starts."""
    cells = sorted((cell for row in rows for cell in row.row.cells), key=lambda cell: cell.left)
    lefts = [cell.left for cell in cells]
    letter_counts = [sum(map(str.isalpha, cell.text)) for cell in cells]
    letter_count_by_left = {}
    for left in lefts:
        start, end = bisect_left(lefts, left - tolerance), bisect_right(lefts, left + tolerance)
        if end - start >= MIN_ALIGNED_ROW_COUNT:
            letter_count_by_left[median(lefts[start:end])] = sum(letter_counts[start:end])
    return max(letter_count_by_left, key=lambda left: letter_count_by_left[left], default=None)


def is_count_before(word: Word, name_word: Word) -> bool:
    """Whether `word` is the "2 x" of a name, and not a number printed on a pack."""
    is_level = abs(word.center_y - name_word.center_y) < MAX_BASELINE_OFFSET * name_word.height
    return is_level and (word.text[0].isdigit() or word.text.lower() == "x")


def remove_thumbnail_words(row: TableRow, name_left: float) -> TableRow:
    name_words = [word for word in row.name_words if word.right > name_left]
    if name_words and is_count_before(row.name_words[0], name_words[0]):
        return row
    return replace(row, name_words=name_words)


def is_heading(row: TableRow, page_left: float, name_left: float, tolerance: float) -> bool:
    """A heading starts at the page's margin, where a thumbnail has padding."""
    if not row.has_name or row.row.left > page_left + tolerance:
        return False
    if row.amount:
        return any(word.left < name_left - tolerance < word.right for word in row.name_words)
    return not any(abs(cell.left - name_left) <= tolerance for cell in row.row.cells)


def remove_side_text(rows: list[TableRow], page_left: float) -> list[TableRow]:
    if not rows or rows[0].row.is_exact:
        return rows
    text_height = median(row.row.height for row in rows)
    tolerance = ALIGNMENT_TOLERANCE * text_height
    name_left = find_name_left(rows, tolerance)
    if name_left is None or name_left - page_left < MIN_THUMBNAIL_WIDTH * text_height:
        return rows
    item_rows = [row for row in rows if not row.label]
    headings = {row for row in item_rows if is_heading(row, page_left, name_left, tolerance)}
    # If most items have a row at the margin, those rows are their names.
    if len(headings) > MAX_HEADINGS_PER_ITEM * sum(bool(row.amount) for row in item_rows):
        return rows
    return [
        row if row.label or row in headings else remove_thumbnail_words(row, name_left)
        for row in rows
        if row.amount or row not in headings
    ]
