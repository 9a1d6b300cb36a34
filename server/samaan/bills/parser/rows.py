"""Groups a page's words into rows, and a row's words into cells."""

from dataclasses import dataclass
from functools import cached_property
from statistics import fmean, median

from samaan.bills.parser.numbers import Number, parse_number
from samaan.bills.parser.tokens import clean_words
from samaan.bills.parser.words import Page, Word, join_text

# These three are in text heights.
MIN_STACKED_OFFSET = 0.6
MAX_CENTER_OFFSET = 0.55
MIN_CELL_GAP = 1.0
MIN_CELL_GAP_IN_CHARACTERS = 1.9
MAX_STACKING_CHECK_COUNT = 12
MARGIN_ROW_COUNT = 7


@dataclass(frozen=True, eq=False)
class Row:
    """At least one word, from left to right."""

    words: list[Word]

    @cached_property
    def text(self) -> str:
        return join_text(self.words)

    @cached_property
    def center_y(self) -> float:
        return fmean(word.center_y for word in self.words)

    @cached_property
    def height(self) -> float:
        return median(word.height for word in self.words)

    @property
    def left(self) -> float:
        return self.words[0].left

    @property
    def right(self) -> float:
        return self.words[-1].right

    @property
    def is_exact(self) -> bool:
        return self.words[0].is_exact

    @cached_property
    def numbers(self) -> list[Number]:
        return [number for word in self.words if (number := parse_number(word))]

    @cached_property
    def cells(self) -> list["Row"]:
        width = sum(word.width for word in self.words)
        character_width = width / sum(len(word.text) for word in self.words)
        min_gap = max(MIN_CELL_GAP * self.height, MIN_CELL_GAP_IN_CHARACTERS * character_width)
        groups = [[self.words[0]]]
        for word in self.words[1:]:
            if word.left - groups[-1][-1].right < min_gap:
                groups[-1].append(word)
            else:
                groups.append([word])
        return [Row(group) for group in groups]

    def overlaps_horizontally(self, other: "Row") -> bool:
        return self.left < other.right and other.left < self.right


def is_under(word: Word, upper: Word) -> bool:
    overlap = min(word.right, upper.right) - max(word.left, upper.left)
    is_lower = word.center_y - upper.center_y > MIN_STACKED_OFFSET * word.height
    return is_lower and overlap > min(word.height, word.width, upper.width) / 2


def is_same_row(group: list[Word], word: Word) -> bool:
    """`group` is ordered from top to bottom, and `word` is no higher than its last word."""
    middle_word = group[(len(group) - 1) // 2]
    mean_height = (word.height + middle_word.height) / 2
    if word.center_y - middle_word.center_y >= MAX_CENTER_OFFSET * mean_height:
        return False
    return not any(is_under(word, upper) for upper in group[:MAX_STACKING_CHECK_COUNT])


def split_at_widest_gap(words: list[Word]) -> list[list[Word]]:
    """Split below the middle word, so that figures centred between two rows stay together."""
    indexes = range(len(words) // 2, len(words))
    index = max(indexes, key=lambda index: words[index].center_y - words[index - 1].center_y)
    return [words[:index], words[index:]]


def group_rows(page: Page) -> list[Row]:
    groups: list[list[Word]] = []
    for word in sorted((word for word in page if word.height > 0), key=lambda word: word.center_y):
        if groups and is_same_row(groups[-1], word):
            groups[-1].append(word)
        elif groups:
            groups[-1:] = split_at_widest_gap([*groups[-1], word])
        else:
            groups.append([word])
    cleaned_groups = (clean_words(sorted(group, key=lambda word: word.left)) for group in groups)
    return [Row(words) for words in cleaned_groups if words]


def find_left_margin(rows: list[Row]) -> float:
    """Return where the leftmost rows start, ignoring a few strays further left."""
    lefts = sorted(row.left for row in rows)
    return median(lefts[:MARGIN_ROW_COUNT]) if lefts else 0
