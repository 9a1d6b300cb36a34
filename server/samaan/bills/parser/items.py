"""Attaches the rows of wrapped names to the priced row that they belong to."""

import math
from dataclasses import dataclass, field, replace
from enum import Enum, auto
from itertools import pairwise

from samaan.bills.parser.numbers import Number
from samaan.bills.parser.table_rows import TableRow

# Evidence for where one item ends and the next starts, in text heights of vertical gap.
MAX_GAP_SCORE = 4.2
ALIGNMENT_WEIGHT = 0.45
PREFIX_WEIGHT = 1.5
RATE_ROW_WEIGHT = 2
FEE_PENALTY = 1
NAMELESS_PENALTY = 3
# Evidence for a whole table's alignment, in the same unit.
TOP_ALIGNMENT_PRIOR = 0.55
MISALIGNMENT_PENALTY = 1
# Text farther than this many text heights from an item's nearest row is not part of it.
MAX_ROW_PITCH = 3.2
MAX_WRAPPED_ROW_COUNT = 12


class Alignment(Enum):
    """Where an item's figures stand beside its name."""

    TOP = auto()
    MIDDLE = auto()
    BOTTOM = auto()

    def predict_count_below(self, count_above: int, available_count: int) -> int:
        if self is Alignment.MIDDLE:
            return min(count_above, available_count)
        return available_count if self is Alignment.TOP else 0

    def measure_deviation(self, count_above: int, count_below: int) -> float:
        """Return 0 for a name whose rows lie as expected around its figures, and at most 1."""
        if self is Alignment.MIDDLE:
            return abs(count_above - count_below) / max(count_above, count_below, 1)
        return min(count_above if self is Alignment.TOP else count_below, 1)


@dataclass
class Item:
    priced_row: TableRow
    amount: Number
    rows_above: list[TableRow] = field(default_factory=list)
    rows_below: list[TableRow] = field(default_factory=list)

    @property
    def rows(self) -> list[TableRow]:
        return [*self.rows_above, self.priced_row, *self.rows_below]

    @property
    def has_name(self) -> bool:
        return has_name(self.rows)


def take_adjacent_rows(priced_row: TableRow, rows: list[TableRow]) -> list[TableRow]:
    """Return the leading `rows`, which are ordered away from `priced_row`, up to a wide gap."""
    for index, (previous, row) in enumerate(pairwise([priced_row, *rows])):
        is_far = abs(row.center_y - previous.center_y) > MAX_ROW_PITCH * priced_row.row.height
        if is_far or index == MAX_WRAPPED_ROW_COUNT:
            return rows[:index]
    return rows


def has_name(rows: list[TableRow]) -> bool:
    return any(row.has_name for row in rows)


def score_boundary(upper: Item, lower: Item, *, can_lower_be_named_below: bool) -> float:
    """Score how the rows between two items are divided: upper.rows_below and lower.rows_above."""
    last_row, first_row = upper.rows[-1], lower.rows[0]
    gap = (first_row.center_y - last_row.center_y) / upper.priced_row.row.height
    score = min(gap, MAX_GAP_SCORE)
    if first_row.prefix and first_row.has_name and not lower.priced_row.prefix:
        score += PREFIX_WEIGHT
    if upper.priced_row.label:
        # The name of a fee does not continue with that of a product.
        score -= FEE_PENALTY * sum(row.has_name and not row.label for row in upper.rows_below)
    if not upper.has_name:
        score -= NAMELESS_PENALTY
    if not lower.has_name and not can_lower_be_named_below:
        score -= NAMELESS_PENALTY
    for item, rows in ((upper, upper.rows_below), (lower, lower.rows_above)):
        if any(row.product_paise == item.amount.paise for row in rows):
            score += RATE_ROW_WEIGHT
    return score


def split_at_priced_rows(rows: list[TableRow]) -> tuple[list[Item], list[list[TableRow]]]:
    """Return the items, and the unpriced rows before each item and after the last."""
    items: list[Item] = []
    gaps: list[list[TableRow]] = [[]]
    for row in rows:
        if row.amount:
            items.append(Item(row, row.amount))
            gaps.append([])
        else:
            gaps[-1].append(row)
    for gap in gaps:
        del gap[MAX_WRAPPED_ROW_COUNT:-MAX_WRAPPED_ROW_COUNT]
    return items, gaps


def assign_rows(rows: list[TableRow], alignment: Alignment) -> tuple[float, list[Item]]:
    """Return how well the table fits `alignment`, and its items under that assumption."""
    items, gaps = split_at_priced_rows(rows)
    first, last = items[0], items[-1]
    first.rows_above = take_adjacent_rows(first.priced_row, gaps[0][::-1])[::-1]

    fit = TOP_ALIGNMENT_PRIOR if alignment is Alignment.TOP else 0
    for (upper, lower), (gap, next_gap) in zip(pairwise(items), pairwise(gaps[1:]), strict=True):
        expected_index = alignment.predict_count_below(len(upper.rows_above), len(gap))
        can_be_named_below = (alignment is Alignment.TOP or lower is last) and has_name(next_gap)
        scores = [
            score_boundary(
                replace(upper, rows_below=gap[:index]),
                replace(lower, rows_above=gap[index:]),
                can_lower_be_named_below=can_be_named_below,
            )
            - ALIGNMENT_WEIGHT * math.sqrt(abs(index - expected_index))
            for index in range(len(gap) + 1)
        ]
        index = scores.index(max(scores))
        fit += scores[index]
        upper.rows_below = take_adjacent_rows(upper.priced_row, gap[:index])
        lower.rows_above = take_adjacent_rows(lower.priced_row, gap[index:][::-1])[::-1]
    last.rows_below = take_adjacent_rows(last.priced_row, gaps[-1])
    deviation = sum(
        alignment.measure_deviation(len(item.rows_above), len(item.rows_below)) for item in items
    )
    return fit - MISALIGNMENT_PENALTY * deviation, items


def group_items(rows: list[TableRow]) -> list[Item]:
    if not any(row.amount for row in rows):
        return []
    assignments = (assign_rows(rows, alignment) for alignment in Alignment)
    return max(assignments, key=lambda assignment: assignment[0])[1]
