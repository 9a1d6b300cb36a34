"""Tells the words of a product's name from the units and codes around it."""

import re

from samaan.bills.parser.knowledge import load_data
from samaan.bills.parser.labels import classify_label
from samaan.bills.parser.numbers import parse_number
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import split_letters
from samaan.bills.parser.words import Word
from samaan.catalog.pack_size import UNIT_SIZE_BY_SPELLING

UNIT_DATA = load_data("units")
FIGURE_TOKENS = {*UNIT_SIZE_BY_SPELLING, *UNIT_DATA["among_figures"].split()}.difference(
    UNIT_DATA["also_nouns"].split()
)
CODE_PATTERN = re.compile(r"[\W\d]*\d{4}[\W\d]*|[A-Z]{0,3}\d{6,}\w?|(?=.*\d{3})[\dOBSD]{6,}")
# Money has two decimal places, and a weight in kilograms three.
WEIGHT_PATTERN = re.compile(r"\d\d?\.\d{3}")


def is_name_word(word: Word) -> bool:
    return not parse_number(word) and any(
        (len(token) > 2 or not token.isascii()) and token not in FIGURE_TOKENS
        for token in split_letters(word.text)
    )


def is_unit(word: Word) -> bool:
    return word.text.lower().strip(".,)]") in UNIT_SIZE_BY_SPELLING


def is_code(word: Word) -> bool:
    return bool(CODE_PATTERN.fullmatch(word.text))


def is_weight(word: Word) -> bool:
    return bool(WEIGHT_PATTERN.fullmatch(word.text))


def has_product_text(cell: Row) -> bool:
    return any(is_name_word(word) for word in cell.words) and not classify_label(cell.text)
