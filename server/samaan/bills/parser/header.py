"""Finds an item table's header and the horizontal positions of its columns."""

import math
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from samaan.bills.parser.knowledge import load_data
from samaan.bills.parser.labels import Label, classify_label
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import correct_spelling, restore_letters, split_letters
from samaan.bills.parser.words import Word


class Column(StrEnum):
    NAME = auto()
    QUANTITY = auto()
    RATE = auto()
    AMOUNT = auto()
    PAISE = auto()
    CODE = auto()
    OTHER = auto()


COLUMN_BY_TOKEN = {
    token: Column(column)
    for column, tokens in load_data("columns").items()
    for token in tokens.split()
}
TITLE_TOKENS = list(COLUMN_BY_TOKEN)
MAIN_COLUMNS = {Column.NAME, Column.QUANTITY, Column.RATE, Column.AMOUNT}
SUMMARY_LABELS = {Label.GRAND_TOTAL, Label.SUBTOTAL, Label.COUNT}
MAX_HEADER_ROW_COUNT = 7
# The share of a row's words that must be titles, in the header's main row and in its others.
MIN_TITLE_FRACTION = 0.5
MIN_WRAPPED_TITLE_FRACTION = 0.6
MIN_TITLE_COUNT_BESIDE_NUMBER = 3
# These three are in text heights.
MAX_HEADER_ROW_PITCH = 2
MAX_AMOUNT_INDENT = 5
MIN_NAME_COLUMN_GAP = 2


@dataclass(frozen=True)
class Header:
    start_index: int
    end_index: int
    titles: list[tuple[Column, Word]]

    def get_titles(self, *columns: Column) -> list[Word]:
        return [word for column, word in self.titles if column in columns]

    def find_column(self, word: Word) -> Column:
        """Return the column whose title is horizontally nearest to `word`."""
        return min(self.titles, key=lambda title: abs(title[1].center_x - word.center_x))[0]

    @cached_property
    def amount_title(self) -> Word:
        titles = self.get_titles(Column.AMOUNT) or self.get_titles(Column.RATE)
        return max(titles, key=lambda word: word.right)

    @cached_property
    def amount_left(self) -> float:
        """An amount ends to the right of this, and the previous column's figures to the left."""
        title = self.amount_title
        rights = (word.right for column, word in self.titles if column != Column.AMOUNT)
        previous_right = max((right for right in rights if right < title.left), default=title.left)
        return max((previous_right + title.left) / 2, title.left - MAX_AMOUNT_INDENT * title.height)

    @cached_property
    def has_columns_after_amount(self) -> bool:
        title = self.amount_title
        return any(word.left > title.right + title.height for _, word in self.titles)

    @cached_property
    def category_right(self) -> float:
        """The right edge of a "Product" title that heads categories, with names under "Title"."""
        titles = sorted(self.get_titles(Column.NAME), key=lambda word: word.left)
        if len(titles) < 2 or titles[1].text.lower() != "title":
            return -math.inf
        is_separate = titles[1].left - titles[0].right > MIN_NAME_COLUMN_GAP * titles[0].height
        return titles[0].right if is_separate else -math.inf

    @cached_property
    def figures_left(self) -> float:
        """The left edge of the first column after the name, if the name has a column of its own."""
        names = self.get_titles(Column.NAME)
        if not names:
            return -math.inf
        name = min(names, key=lambda word: word.right)
        figure_titles = self.get_titles(Column.QUANTITY, Column.RATE)
        if any(word.left < name.center_x < word.right for word in figure_titles):
            return -math.inf
        lefts = (word.left for column, word in self.titles if column != Column.NAME)
        return min((left for left in lefts if left >= name.center_x), default=-math.inf)


def read_titles(row: Row) -> list[tuple[Column, Word]]:
    """Return the row's column titles, or nothing when it is mostly other text or has amounts."""
    if any(number.is_money for number in row.numbers) or len(row.numbers) > 1:
        return []
    tokens = [
        (token, word) for word in row.words for token in split_letters(restore_letters(word.text))
    ]
    titles = [
        (column, word)
        for token, word in tokens
        if (column := COLUMN_BY_TOKEN.get(correct_spelling(token, TITLE_TOKENS)))
    ]
    if row.numbers and len(titles) < MIN_TITLE_COUNT_BESIDE_NUMBER:
        return []
    token_count = sum(len(token) > 1 for token, _ in tokens)
    return titles if len(titles) >= MIN_TITLE_FRACTION * token_count else []


def is_header_continuation(row: Row, neighbour: Row) -> bool:
    is_near = abs(row.center_y - neighbour.center_y) < MAX_HEADER_ROW_PITCH * neighbour.height
    token_count = sum(len(token) > 2 for token in split_letters(row.text))
    is_mostly_titles = len(read_titles(row)) > MIN_WRAPPED_TITLE_FRACTION * token_count
    return is_near and not row.numbers and is_mostly_titles


def read_header(rows: list[Row], index: int) -> Header:
    """Extend the row at `index` over the rows above and below that hold wrapped titles."""
    start, end = index, index + 1
    min_start = max(0, index - MAX_HEADER_ROW_COUNT // 2)
    while start > min_start and is_header_continuation(rows[start - 1], rows[start]):
        start -= 1
    max_end = min(len(rows), start + MAX_HEADER_ROW_COUNT)
    while end < max_end and is_header_continuation(rows[end], rows[end - 1]):
        end += 1
    return Header(start, end, [title for row in rows[start:end] for title in read_titles(row)])


def find_header(rows: list[Row]) -> Header | None:
    for index, row in enumerate(rows):
        row_columns = {column for column, _ in read_titles(row)}
        has_price_titles = {Column.RATE, Column.AMOUNT} <= row_columns and len(row.cells) > 1
        if not row_columns & {Column.NAME, Column.QUANTITY} and not has_price_titles:
            continue
        header = read_header(rows, index)
        columns = {column for column, _ in header.titles}
        # "Item Total" and "Total Qty" consist of title words too.
        is_phrase = len(columns) == 2 and len(row.cells) == 1
        is_label = is_phrase and classify_label(row.text) in SUMMARY_LABELS
        has_price = bool(columns & {Column.AMOUNT, Column.RATE})
        if has_price and len(columns & MAIN_COLUMNS) >= 2 and not is_label:
            return header
    return None
