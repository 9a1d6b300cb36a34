"""Classifies the text beside an amount: a total, a tax, a fee and so on."""

import re
from enum import StrEnum, auto

from samaan.bills.parser.knowledge import compile_phrases, load_data
from samaan.bills.parser.spelling import correct_spelling, restore_letters, split_letters


class Label(StrEnum):
    GRAND_TOTAL = auto()
    TOTAL = auto()
    SUBTOTAL = auto()
    COUNT = auto()
    PAYMENT = auto()
    CHANGE = auto()
    TAX = auto()
    FEE = auto()
    DISCOUNT = auto()
    ROUNDING = auto()
    # A figure that is no part of the sum, such as a phone number or the savings.
    NOTE = auto()
    # An amount whose label is missing or misread. Only arithmetic can give it a meaning.
    UNKNOWN = auto()


TOTAL_LABELS = {Label.GRAND_TOTAL, Label.TOTAL, Label.SUBTOTAL, Label.PAYMENT}
ADJUSTMENT_LABELS = {Label.TAX, Label.FEE, Label.DISCOUNT, Label.ROUNDING}
# Longer text is a sentence.
MAX_LABEL_WORD_COUNT = 9
# A short word with half of a GST rate, however that word was read.
MISREAD_TAX_PATTERN = re.compile(r"(\w+ )?\w{2,4}[\s(@:]+(2[.,]50?|9(\.00)? ?%)[\s%):]*")

LABEL_DATA = load_data("labels")
PHRASE_BY_SPELLING: dict[str, str] = {
    phrase.replace(" ", ""): phrase
    for phrase in [*LABEL_DATA["vocabulary"].split(), *LABEL_DATA["compounds"]]
}
KNOWN_SPELLINGS = [*PHRASE_BY_SPELLING, *LABEL_DATA["product_words"].split()]
UNAMBIGUOUS_PATTERN = compile_phrases(LABEL_DATA["unambiguous"])
RULES = [(Label(rule["label"]), compile_phrases(rule["phrases"])) for rule in LABEL_DATA["rules"]]


def classify_label(text: str) -> Label | None:
    """Return None for a product's name and any other unknown text."""
    tokens = split_letters(restore_letters(text))
    if len(tokens) > MAX_LABEL_WORD_COUNT:
        return None
    is_unambiguous = UNAMBIGUOUS_PATTERN.search(" ".join(tokens))
    tokens = [correct_spelling(token, KNOWN_SPELLINGS) for token in tokens]
    phrase = " ".join(PHRASE_BY_SPELLING.get(token, token) for token in tokens)
    known_count = sum(token in PHRASE_BY_SPELLING for token in tokens)
    unknown_count = sum(token not in PHRASE_BY_SPELLING and len(token) > 2 for token in tokens)
    if known_count <= unknown_count and not is_unambiguous:
        return Label.TAX if MISREAD_TAX_PATTERN.fullmatch(text) else None
    return next((label for label, pattern in RULES if pattern.search(phrase)), None)
