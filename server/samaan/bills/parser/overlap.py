"""Joins overlapping photos of one long receipt, so that no row is read twice."""

import re
from dataclasses import dataclass
from statistics import median

from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein

from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_words import has_product_text
from samaan.bills.parser.words import Word

MIN_SIMILARITY = 88
MIN_ROW_LENGTH = 8
MAX_ROW_LENGTH = 200
MAX_OVERLAP_ROW_COUNT = 150
# A photo's edge may blur this many rows, and a screenshot's bars may cover them.
EDGE_ROW_COUNT = 5
# Fewer similar rows may be two flavours of one product, so one of them must be equal.
MIN_INEXACT_PAIR_COUNT = 3
MIN_MATCHED_FRACTION = 0.6


@dataclass(frozen=True)
class RowPair:
    upper_index: int
    lower_index: int
    upper_row: Row
    lower_row: Row

    @property
    def offset(self) -> int:
        return self.upper_index - self.lower_index


def get_comparison_key(row: Row) -> str:
    return "".join(filter(str.isalnum, row.text[:MAX_ROW_LENGTH].lower()))


def is_comparable(row: Row) -> bool:
    return len(get_comparison_key(row)) >= MIN_ROW_LENGTH


def is_same_text(first: Row, second: Row) -> bool:
    edit_count = Levenshtein.distance(get_comparison_key(first), get_comparison_key(second))
    return edit_count <= (0 if first.is_exact else 1)


def list_similar_pairs(upper: list[Row], lower: list[Row]) -> list[RowPair]:
    first_index = max(0, len(upper) - MAX_OVERLAP_ROW_COUNT)
    keys = {index: get_comparison_key(upper[index]) for index in range(first_index, len(upper))}
    return [
        RowPair(upper_index, lower_index, upper[upper_index], row)
        for lower_index, row in enumerate(lower[:MAX_OVERLAP_ROW_COUNT])
        if is_comparable(row)
        for _, _, upper_index in process.extract(
            get_comparison_key(row), keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY, limit=3
        )
    ]


def is_overlap(upper: list[Row], lower: list[Row], pairs: list[RowPair]) -> bool:
    """Whether `pairs` span the end of `upper` and the start of `lower`.

    Two invoices from one template share most of their rows, but not those with numbers.
    """
    first, last = pairs[0], pairs[-1]
    if max(first.lower_index, len(upper) - 1 - last.upper_index) > min(EDGE_ROW_COUNT, len(pairs)):
        return False
    equal_rows = {pair.lower_row for pair in pairs if is_same_text(pair.upper_row, pair.lower_row)}
    if len(pairs) < MIN_INEXACT_PAIR_COUNT and not any(map(has_product_text, equal_rows)):
        return False
    rows = list(filter(is_comparable, lower[first.lower_index : last.lower_index + 1]))
    if first.lower_row.is_exact:
        return all(row in equal_rows for row in rows if re.search(r"\d", row.text))
    priced_rows = {row for row in rows if any(number.is_money for number in row.numbers)}
    matched_rows = priced_rows & {pair.lower_row for pair in pairs}
    return len(matched_rows) >= MIN_MATCHED_FRACTION * len(priced_rows)


def find_overlap(upper: list[Row], lower: list[Row]) -> list[RowPair]:
    """Return the most pairs of similar rows that agree on one vertical offset."""
    pairs = list_similar_pairs(upper, lower)
    offsets = sorted({pair.offset for pair in pairs})
    groups = [[pair for pair in pairs if abs(pair.offset - offset) <= 1] for offset in offsets]
    return max((group for group in groups if is_overlap(upper, lower, group)), key=len, default=[])


def measure_scale(pair: RowPair) -> float:
    upper_width, lower_width = (
        max(row.right - row.left, 1) for row in (pair.upper_row, pair.lower_row)
    )
    return upper_width / lower_width


def join_pages(upper: list[Row], lower: list[Row], pairs: list[RowPair]) -> list[Row]:
    """Cut both at the middle of the overlap, and move `lower` into the coordinates of `upper`."""
    equal_pairs = [pair for pair in pairs if is_same_text(pair.upper_row, pair.lower_row)] or pairs
    seam = equal_pairs[len(equal_pairs) // 2]
    scale = median(map(measure_scale, pairs))
    shift_x = seam.upper_row.right - scale * seam.lower_row.right
    shift_y = seam.upper_row.center_y - scale * seam.lower_row.center_y

    def move_word(word: Word) -> Word:
        left, right = (scale * x + shift_x for x in (word.left, word.right))
        top, bottom = (scale * y + shift_y for y in (word.top, word.bottom))
        return Word(word.text, left, top, right, bottom, word.confidence)

    moved_rows = [Row(list(map(move_word, row.words))) for row in lower[seam.lower_index + 1 :]]
    return upper[: seam.upper_index + 1] + moved_rows


def merge_overlapping_pages(pages: list[list[Row]]) -> list[list[Row]]:
    merged_pages: list[list[Row]] = []
    for page in pages:
        if merged_pages and (pairs := find_overlap(merged_pages[-1], page)):
            merged_pages[-1] = join_pages(merged_pages[-1], page, pairs)
        else:
            merged_pages.append(page)
    return merged_pages
