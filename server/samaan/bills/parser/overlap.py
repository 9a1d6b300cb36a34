"""Joins overlapping photos of one long receipt, so that no row is read twice."""

import re
from dataclasses import replace
from statistics import median, median_low

from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein

from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_words import has_product_text

MIN_SIMILARITY = 88
MIN_ROW_LENGTH = 8
MAX_OVERLAP_ROW_COUNT = 150
# A photo's edge may cut or blur this many rows.
EDGE_ROW_COUNT = 3
# Fewer similar rows may be two flavours of one product, so one of them must be equal.
MIN_INEXACT_PAIR_COUNT = 3
MIN_MATCHED_FRACTION = 0.6


def get_comparison_key(row: Row) -> str:
    return "".join(character for character in row.text.lower() if character.isalnum())[:200]


def is_comparable(row: Row) -> bool:
    return len(get_comparison_key(row)) >= MIN_ROW_LENGTH


def is_same_text(first: Row, second: Row) -> bool:
    max_edit_count = 0 if first.words[0].is_exact else 1
    return (
        Levenshtein.distance(get_comparison_key(first), get_comparison_key(second))
        <= max_edit_count
    )


def match_rows(upper: list[Row], lower: list[Row]) -> list[tuple[int, int]]:
    """Return the index pairs of similar rows that agree on one vertical offset."""
    first_index = max(0, len(upper) - MAX_OVERLAP_ROW_COUNT)
    keys = {index: get_comparison_key(upper[index]) for index in range(first_index, len(upper))}
    pairs = [
        (upper_index, lower_index)
        for lower_index, row in enumerate(lower[:MAX_OVERLAP_ROW_COUNT])
        if is_comparable(row)
        for _, _, upper_index in process.extract(
            get_comparison_key(row), keys, scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY, limit=3
        )
    ]
    offsets = sorted({upper_index - lower_index for upper_index, lower_index in pairs})
    groups = [[pair for pair in pairs if abs(pair[0] - pair[1] - each) <= 1] for each in offsets]
    return max((group for group in groups if is_overlap(upper, lower, group)), key=len, default=[])


def is_overlap(upper: list[Row], lower: list[Row], pairs: list[tuple[int, int]]) -> bool:
    """Whether `pairs` span the end of `upper` and the start of `lower`.

    Two invoices from one template share most of their rows, but not those with amounts.
    """
    (_, first_lower_index), (last_upper_index, last_lower_index) = pairs[0], pairs[-1]
    edge_row_count = min(EDGE_ROW_COUNT, len(pairs))
    if max(first_lower_index, len(upper) - 1 - last_upper_index) > edge_row_count:
        return False
    equal_indexes = {j for i, j in pairs if is_same_text(upper[i], lower[j])}
    if len(pairs) < MIN_INEXACT_PAIR_COUNT and not any(
        has_product_text(lower[j]) for j in equal_indexes
    ):
        return False
    indexes = range(first_lower_index, last_lower_index + 1)
    if lower[0].words[0].is_exact:
        return {
            j for j in indexes if re.search(r"\d", lower[j].text) and is_comparable(lower[j])
        } <= equal_indexes
    priced_indexes = {j for j in indexes if any(number.is_money for number in lower[j].numbers)}
    matched_indexes = priced_indexes & {j for _, j in pairs}
    return len(matched_indexes) >= MIN_MATCHED_FRACTION * len(priced_indexes)


def join_pages(upper: list[Row], lower: list[Row], pairs: list[tuple[int, int]]) -> list[Row]:
    """Cut both at the middle of the overlap, and move `lower` into the coordinates of `upper`."""
    scale = median(
        max(upper[i].right - upper[i].left, 1) / max(lower[j].right - lower[j].left, 1)
        for i, j in pairs
    )
    upper_index, lower_index = median_low(pairs)
    shift_x = upper[upper_index].right - scale * lower[lower_index].right
    shift_y = upper[upper_index].center_y - scale * lower[lower_index].center_y
    moved_rows = [
        Row(
            [
                replace(
                    word,
                    left=scale * word.left + shift_x,
                    right=scale * word.right + shift_x,
                    top=scale * word.top + shift_y,
                    bottom=scale * word.bottom + shift_y,
                )
                for word in row.words
            ]
        )
        for row in lower[lower_index + 1 :]
    ]
    return upper[: upper_index + 1] + moved_rows


def merge_overlapping_pages(pages: list[list[Row]]) -> list[list[Row]]:
    merged_pages: list[list[Row]] = []
    for page in pages:
        if merged_pages and (pairs := match_rows(merged_pages[-1], page)):
            merged_pages[-1] = join_pages(merged_pages[-1], page, pairs)
        else:
            merged_pages.append(page)
    return merged_pages
