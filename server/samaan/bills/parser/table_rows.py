"""Divides each row of an item table into leading codes, name and figures."""

import math
import re
from dataclasses import dataclass
from functools import cached_property
from itertools import takewhile
from statistics import fmean

from samaan.bills.parser.amount_column import find_amount, find_figures_start
from samaan.bills.parser.header import Column, Header
from samaan.bills.parser.labels import Label, classify_label
from samaan.bills.parser.numbers import Number, convert_to_paise
from samaan.bills.parser.rows import Row
from samaan.bills.parser.table_words import has_product_text, is_code, is_name_word, is_unit
from samaan.bills.parser.words import Word, join_text

# A row with more figures belongs to a wide invoice.
MAX_TILL_FIGURE_COUNT = 4
CODE_CELL_PATTERN = re.compile(r"(hsn|sac|fsn|[ics]gst)\S*: ", re.IGNORECASE)
SERIAL_PATTERN = re.compile(r"\(?\d{1,3}[.)]|[-#>*]")
# "0.850 kg @ 60.00/kg", beside the row that has the name and amount.
RATE_ROW_PATTERN = re.compile(
    r"[\d.]+ ?[a-z]{0,4} [x@*] (₹[\d,.]+|[\d,]+\.\d\d)(/\S+| each)?", re.IGNORECASE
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
    is_amount_a_rate: bool = False

    @cached_property
    def name(self) -> str:
        return join_text(self.name_words)

    @cached_property
    def has_name(self) -> bool:
        return any(is_name_word(word) for word in self.name_words)

    @cached_property
    def is_numbered_item(self) -> bool:
        has_serial = bool(self.prefix) and self.prefix[0].text.rstrip(".)").isdigit()
        return has_serial and len(self.figures) > MAX_TILL_FIGURE_COUNT

    @cached_property
    def label(self) -> Label | None:
        """One row of a numbered item's wrapped name may be a label's word, such as "Total"."""
        label = classify_label(self.name)
        return None if self.is_numbered_item and label != Label.FEE else label

    @cached_property
    def product_paise(self) -> int | None:
        """Quantity × rate, for a row such as "2 x 20.00"."""
        if len(self.row.numbers) != 2 or not RATE_ROW_PATTERN.fullmatch(self.row.text):
            return None
        quantity, rate = self.row.numbers
        return convert_to_paise(quantity.value * rate.value)

    @cached_property
    def center_y(self) -> float:
        return fmean(word.center_y for word in self.name_words or self.row.words)


def is_prefix_word(word: Word, header: Header | None, text_left: float) -> bool:
    if is_code(word) or SERIAL_PATTERN.fullmatch(word.text):
        return True
    if header is None or not LEADING_FIGURE_PATTERN.fullmatch(word.text):
        return False
    return word.right <= text_left or any(
        word.left < title.right < header.figures_left and word.text.isdigit()
        for title in header.get_titles(Column.CODE, Column.QUANTITY)
    )


def count_prefix_words(words: list[Word], header: Header | None, text_left: float) -> int:
    count = len(list(takewhile(lambda word: is_prefix_word(word, header, text_left), words)))
    if count in (0, len(words)):
        return count
    # "2 x" stays with the name, where it is read as a count.
    if words[count].text.lower() == "x":
        return count - 1
    is_quantity = header and header.find_column(words[count - 1]) == Column.QUANTITY
    has_unit = is_quantity and is_unit(words[count]) and not is_name_word(words[count])
    return count + 1 if has_unit else count


def select_name_cells(words: list[Word], header: Header | None, text_left: float) -> list[Word]:
    """Drop the wrapped cells of other columns."""
    if header and header.category_right > -math.inf:
        words = [word for word in words if word.right > text_left]
    cells = Row(words).cells if words else []
    if header and header.figures_left > -math.inf:
        cells = [
            cell
            for cell in cells
            if cell.left < header.figures_left - cell.height or has_product_text(cell)
        ]
    name_cells = [cell for cell in cells if not CODE_CELL_PATTERN.match(cell.text)]
    return [word for cell in name_cells or cells for word in cell.words]


def split_row(row: Row, header: Header | None, text_left: float) -> TableRow:
    if RATE_ROW_PATTERN.fullmatch(row.text):
        return TableRow(row, [], [], row.words, None)
    amount = find_amount(row, header)
    if amount and RATE_ROW_PATTERN.fullmatch(join_text(row.words[:-1])):
        return TableRow(row, [], [], row.words, amount)
    end = find_figures_start(row.words, amount, header) if amount else len(row.words)
    words = select_name_cells(row.words[:end], header, text_left)
    start = count_prefix_words(words, header, text_left)
    return TableRow(row, words[:start], words[start:], row.words[end:], amount)


def split_rows(rows: list[Row], header: Header | None) -> list[TableRow]:
    min_left = header.category_right if header else -math.inf
    cells = (cell for row in rows for cell in row.cells)
    text_cells = (cell for cell in cells if cell.left > min_left and has_product_text(cell))
    lefts = (word.left for cell in text_cells for word in cell.words if is_name_word(word))
    text_left = min(lefts, default=-math.inf)
    return [split_row(row, header, text_left) for row in rows]
