"""Divides each row of an item table into leading codes, name and figures."""

import math
import re
from dataclasses import dataclass
from functools import cached_property
from statistics import fmean

from samaan.bills.parser.header import Column, Header
from samaan.bills.parser.labels import Label, classify_label
from samaan.bills.parser.numbers import Number, parse_number
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import split_letters
from samaan.bills.parser.words import Word, join_text
from samaan.catalog.pack_size import UNIT_SIZE_BY_SPELLING

# Text that may stand among a row's figures.
FIGURE_TOKENS = {*UNIT_SIZE_BY_SPELLING, "each", "plt", "plate", "btl", "qty", "mrp", "igst"}
# Of the catalog's units, these also end a product's name: "Spring Roll", "Carry Bag".
NOUN_UNIT_PATTERN = re.compile(r"(bag|roll|egg|stick|slice|cube|pad|wipe|tablet|sheet|item)s?")
CODE_PATTERN = re.compile(r"[\W\d]*\d{4}[\W\d]*|[A-Z]{0,3}\d{6,}\w?")
SERIAL_PATTERN = re.compile(r"\(?\d{1,3}[.)]|[-#>*]")
# "0.850 kg @ 60.00/kg", beside the row that has the name and amount.
RATE_ROW_PATTERN = re.compile(
    r"[\d.]+ ?[a-z]{0,4} [x@*] (₹[\d,.]+|[\d,]+\.\d\d)(/\S+| each)?", re.I
)
LEADING_FIGURE_PATTERN = re.compile(r"[\W\d]+|[\dlI.]+[a-zA-Z]{1,3}")


@dataclass(frozen=True, eq=False)
class TableRow:
    row: Row
    # A serial number, code or quantity before the name.
    prefix: list[Word]
    name_words: list[Word]
    figures: list[Word]
    amount: Number | None

    @cached_property
    def name(self) -> str:
        return join_text(self.name_words)

    @cached_property
    def has_name(self) -> bool:
        return any(is_name_word(word) for word in self.name_words)

    @cached_property
    def label(self) -> Label | None:
        return classify_label(self.name)

    @cached_property
    def center_y(self) -> float:
        return fmean(word.center_y for word in self.name_words or self.row.words)


def is_name_word(word: Word) -> bool:
    return not parse_number(word) and any(
        (len(token) > 2 or not token.isascii())
        and (token not in FIGURE_TOKENS or NOUN_UNIT_PATTERN.fullmatch(token))
        for token in split_letters(word.text)
    )


def is_unit(word: Word) -> bool:
    return word.text.lower().strip(".,)]") in UNIT_SIZE_BY_SPELLING


def is_count_in_name(words: list[Word], index: int) -> bool:
    """Whether words[index] is the 2 of "500 g x 2" or "Qty: 2", and not the rate in "2 x 40"."""
    marker = words[index - 1].text.lower() if index else ""
    if marker.startswith("qty"):
        return True
    is_after_name = index > 1 and not parse_number(words[index - 2])
    return marker == "x" and is_after_name and len(words[index].text) == 1


def find_amount(row: Row, header: Header | None) -> Number | None:
    """Return the number in the row's amount column, which by default is the last."""
    numbers = row.numbers
    if header:
        title = header.amount_title
        numbers = [number for number in numbers if number.word.right > title.left - title.height]
        if numbers and any(word.left > title.right + title.height for _, word in header.titles):
            return min(numbers, key=lambda number: abs(number.word.center_x - title.center_x))
    if not numbers:
        return None
    amount = next((number for number in numbers[:-3:-1] if number.is_money), numbers[-1])
    if amount is not numbers[-1] and numbers[-1].value >= 10:
        amount = numbers[-1]
    index = row.words.index(amount.word)
    following_text = join_text(row.words[index + 1 :]).lower().strip(".)]")
    if len(following_text) > 3 and not re.fullmatch(r"[\d.]+ ?%|free", following_text):
        return None
    if (following_text in UNIT_SIZE_BY_SPELLING and not amount.has_currency) or is_count_in_name(
        row.words, index
    ):
        return None
    starts_cell = any(cell.words[0] is amount.word for cell in row.cells)
    follows_number = index > 0 and parse_number(row.words[index - 1]) is not None
    return amount if amount.is_money or starts_cell or follows_number else None


def find_figures_start(words: list[Word], amount: Number, header: Header | None) -> int:
    """Return the index of the first figure: the name ends there."""
    figures_left = header.figures_left if header else -math.inf
    start = words.index(amount.word)
    for index in range(start - 1, -1, -1):
        word = words[index]
        is_number = parse_number(word) is not None
        is_after_gap = index == 0 or word.left - words[index - 1].right > word.height
        if word.right < figures_left - (2 * word.height if is_number and is_after_gap else 0):
            break
        is_in_column = is_after_gap and -math.inf < figures_left < word.center_x
        if is_name_word(word) and not (is_in_column and index > 0):
            break
        if not header and is_count_in_name(words, index):
            break
        # In "Toor Dal 500 g" the number is part of the name.
        is_pack_size = is_unit(words[index + 1])
        is_quantity = header and is_after_gap and re.match(r"[\d.]|[lI][A-Zk]", word.text)
        is_code = CODE_PATTERN.fullmatch(word.text) and not is_pack_size
        if (is_number and not is_pack_size) or is_quantity or is_code or is_in_column:
            start = index
    return start


def is_prefix_word(word: Word, header: Header | None, text_left: float) -> bool:
    if CODE_PATTERN.fullmatch(word.text) or SERIAL_PATTERN.fullmatch(word.text):
        return True
    if header is None or not LEADING_FIGURE_PATTERN.fullmatch(word.text):
        return False
    return word.right <= text_left or any(
        word.left < title.right < header.figures_left and word.text.isdigit()
        for title in header.get_titles(Column.CODE, Column.QUANTITY)
    )


def split_row(row: Row, header: Header | None, text_left: float) -> TableRow:
    if RATE_ROW_PATTERN.fullmatch(row.text):
        return TableRow(row, [], [], row.words, None)
    amount = find_amount(row, header)
    end = find_figures_start(row.words, amount, header) if amount else len(row.words)
    words = [word for word in row.words[:end] if not header or word.left >= header.name_left]
    if header and not amount:
        # Wrapped cells of other columns are not part of the name.
        figure_cells = (cell for cell in row.cells if cell.left > header.figures_left - row.height)
        name_right = next((cell.left for cell in figure_cells if not has_text(cell)), math.inf)
        words = [word for word in words if word.left < name_right]
    start = 0
    while start < len(words) and is_prefix_word(words[start], header, text_left):
        start += 1
    is_quantity = header and start and header.find_column(words[start - 1]) == Column.QUANTITY
    if is_quantity and start < len(words) and not is_name_word(words[start]):
        start += is_unit(words[start])
    return TableRow(row, words[:start], words[start:], row.words[end:], amount)


def has_text(cell: Row) -> bool:
    return any(is_name_word(word) for word in cell.words) and not classify_label(cell.text)


def split_rows(rows: list[Row], header: Header | None) -> list[TableRow]:
    text_cells = (cell for row in rows for cell in row.cells if has_text(cell))
    lefts = (word.left for cell in text_cells for word in cell.words if is_name_word(word))
    text_left = min(lefts, default=-math.inf)
    return [split_row(row, header, text_left) for row in rows]
