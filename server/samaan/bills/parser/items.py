"""Attaches the rows of wrapped names to the priced row that they belong to."""

from dataclasses import dataclass, field
from itertools import pairwise

from samaan.bills.parser.numbers import Number
from samaan.bills.parser.table_rows import TableRow

# Evidence for where one item ends and the next starts, in text heights of vertical gap.
ALIGNMENT_WEIGHT = 0.45
PREFIX_WEIGHT = 1.5
FEE_PENALTY = 1
NAMELESS_PENALTY = 3
# Text farther than this many text heights from an item's nearest row is not part of it.
MAX_ROW_PITCH = 3.2
MAX_WRAPPED_ROW_COUNT = 12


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
        return any(row.has_name for row in self.rows)


def take_adjacent_rows(priced_row: TableRow, rows: list[TableRow]) -> list[TableRow]:
    """Return the leading `rows`, which are ordered away from `priced_row`, up to a wide gap."""
    for index, (previous, row) in enumerate(pairwise([priced_row, *rows])):
        is_far = abs(row.center_y - previous.center_y) > MAX_ROW_PITCH * priced_row.row.height
        if is_far or index == MAX_WRAPPED_ROW_COUNT:
            return rows[:index]
    return rows


def choose_boundary(upper: Item, rows: list[TableRow], lower: Item, expected_index: int) -> int:
    """Return how many of the unpriced `rows` between two items belong to the upper one."""
    sequence = [upper.priced_row, *rows, lower.priced_row]
    named_indexes = [index for index, row in enumerate(rows) if row.has_name]

    def score_boundary(index: int) -> float:
        gap = sequence[index + 1].center_y - sequence[index].center_y
        score = min(gap / upper.priced_row.row.height, MAX_ROW_PITCH + 1)
        score += ALIGNMENT_WEIGHT * (index == expected_index)
        if index < len(rows) and rows[index].has_name and not lower.priced_row.prefix:
            score += PREFIX_WEIGHT * bool(rows[index].prefix)
        if upper.priced_row.label:
            # The name of a fee does not continue with that of a product.
            score -= FEE_PENALTY * sum(row.has_name and not row.label for row in rows[:index])
        if named_indexes:
            score -= NAMELESS_PENALTY * (not upper.has_name and index <= named_indexes[0])
            score -= NAMELESS_PENALTY * (not lower.has_name and index > named_indexes[-1])
        return score

    return max(range(len(rows) + 1), key=score_boundary)


def group_items(rows: list[TableRow]) -> list[Item]:
    items: list[Item] = []
    # gaps[index] holds the unpriced rows before items[index]; the last, those after all items.
    gaps: list[list[TableRow]] = [[]]
    for row in rows:
        if row.amount:
            items.append(Item(row, row.amount))
            gaps.append([])
        else:
            gaps[-1].append(row)
    if not items:
        return []

    first, last = items[0], items[-1]
    first.rows_above = take_adjacent_rows(first.priced_row, gaps[0][::-1])[::-1]
    last.rows_below = take_adjacent_rows(last.priced_row, gaps[-1])
    for (upper, lower), gap in zip(pairwise(items), gaps[1:], strict=False):
        # The table's ends show whether figures align with a name's top, middle or bottom.
        if not first.rows_above and (last.rows_below or lower.priced_row.has_name):
            expected_index = len(gap)
        else:
            expected_index = min(len(upper.rows_above), len(gap)) if last.rows_below else 0
        is_too_long = len(gap) > 2 * MAX_WRAPPED_ROW_COUNT
        index = len(gap) // 2 if is_too_long else choose_boundary(upper, gap, lower, expected_index)
        upper.rows_below = take_adjacent_rows(upper.priced_row, gap[:index])
        lower.rows_above = take_adjacent_rows(lower.priced_row, gap[index:][::-1])[::-1]
    return items
