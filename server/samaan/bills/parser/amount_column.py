"""Locates a table row's amount, and the run of figures that leads up to it."""

import math
import re

from samaan.bills.parser.header import Column, Header
from samaan.bills.parser.numbers import Number, parse_number
from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_words import is_code, is_name_word, is_unit, is_weight
from samaan.bills.parser.words import Word, join_text

# A tax code or rate may follow the amount.
TRAILING_TEXT_PATTERN = re.compile(r".{0,3}|[\d.]+ ?%|free", re.IGNORECASE)
# "2PL", or "IPL" when OCR reads 1 as a letter.
QUANTITY_START_PATTERN = re.compile(r"[\d.]|[lI][A-Zk]")
# "l", "1l", "2l" and "5l".
MISREAD_LITRES = {"1", "11", "21", "51"}
# How far left of its column's title a figure may end, in text heights.
MAX_FIGURE_OVERHANG = 2


def is_count_in_name(words: list[Word], index: int) -> bool:
    """Whether words[index] is the 2 of "500 g x 2" or "Qty: 2", and not the rate in "2 x 40"."""
    marker = words[index - 1].text.lower() if index else ""
    if marker.startswith("qty"):
        return True
    if marker != "x" or index < 2 or len(words[index].text) > 1:
        return False
    return words[index - 2].text in MISREAD_LITRES or not parse_number(words[index - 2])


def is_amount(number: Number, row: Row) -> bool:
    """Whether a number near the row's end is a price, and not a size or count in a name."""
    index = row.words.index(number.word)
    following_words = row.words[index + 1 :]
    if not TRAILING_TEXT_PATTERN.fullmatch(join_text(following_words)):
        return False
    has_two_places = number.has_decimals and number.value.as_tuple().exponent == -2
    if following_words and is_unit(following_words[0]):
        return number.has_currency or (has_two_places and len(following_words[0].text) == 1)
    if is_count_in_name(row.words, index):
        return False
    starts_cell = any(cell.words[0] is number.word for cell in row.cells)
    follows_number = index > 0 and parse_number(row.words[index - 1]) is not None
    return number.is_money or starts_cell or follows_number


def find_amount(row: Row, header: Header | None) -> Number | None:
    """Return the number in the row's amount column, which by default is the last."""
    numbers = row.numbers
    if header:
        title = header.amount_title
        numbers = [number for number in numbers if number.word.right > header.amount_left]
        if numbers and header.has_columns_after_amount:
            is_title_unread = not header.get_titles(Column.AMOUNT) and len(numbers) > 2
            if not is_title_unread:
                return min(numbers, key=lambda number: abs(number.word.center_x - title.center_x))
    if len(numbers) > 1 and numbers[-2].is_money and len(numbers[-1].word.text) == 1:
        numbers = numbers[:-1]
    return numbers[-1] if numbers and is_amount(numbers[-1], row) else None


def find_figures_start(words: list[Word], amount: Number, header: Header | None) -> int:
    """Return the index of the first figure: the name ends there."""
    figures_left = header.figures_left if header else -math.inf
    start = words.index(amount.word)
    for index in range(start - 1, -1, -1):
        word = words[index]
        is_number = parse_number(word) is not None
        is_after_gap = index == 0 or word.left - words[index - 1].right > word.height
        overhang = MAX_FIGURE_OVERHANG * word.height if is_number and is_after_gap else 0
        if word.right < figures_left - overhang and not is_weight(word):
            break
        is_past_name_column = index > 0 and -math.inf < figures_left < word.center_x
        is_in_column = is_past_name_column and (is_after_gap or parse_number(words[index - 1]))
        if is_name_word(word) and not is_in_column:
            break
        if not header and is_count_in_name(words, index):
            break
        # In "Toor Dal 500 g" the number is part of the name.
        is_figure = (is_number or is_code(word)) and not is_unit(words[index + 1])
        is_cell = (
            header and is_after_gap and (is_in_column or QUANTITY_START_PATTERN.match(word.text))
        )
        if is_figure or is_cell or (header and is_weight(word)):
            start = index
    return start
