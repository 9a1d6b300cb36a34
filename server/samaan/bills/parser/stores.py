"""Names the seller: a known store, or else the bill's letterhead."""

import re
from dataclasses import dataclass
from itertools import pairwise, takewhile

from samaan.bills.limits import MAX_STORE_LENGTH
from samaan.bills.parser.knowledge import compile_phrases, load_data
from samaan.bills.parser.labels import classify_label
from samaan.bills.parser.rows import Row
from samaan.bills.parser.spelling import split_letters
from samaan.core.choices import ExpenseType


@dataclass(frozen=True)
class Store:
    name: str
    type: ExpenseType | None = None


KNOWN_STORES = [
    (
        compile_phrases(store["phrases"]),
        Store(store["name"], ExpenseType(store["type"]) if "type" in store else None),
    )
    for store in load_data("stores")["stores"]
]
LETTERHEAD_ROW_COUNT = 7
MIN_CONFIDENCE = 0.5
MIN_LETTER_COUNT = 5
# The row in the largest type scores 1.
TRADE_WORD_SCORE = 0.25
ROW_INDEX_PENALTY = 0.12
INTRODUCTION_PATTERN = re.compile(
    r"^(?:welcome to|m/s\.?|(?:seller|store|restaurant) name ?:|sold by ?:|paid to)\s*",
    re.IGNORECASE,
)
LEGAL_SUFFIX_PATTERN = re.compile(r"[ ,]+(?:pvt|private|ltd|limited|llp)\b.*", re.IGNORECASE)
NOT_A_NAME_PATTERN = compile_phrases(
    r"""invoice, receipt, bill, memo, estimate, copy, original, duplicate, order, welcome, thanks?,
    refund, gstin, road, street, floor, date, delivered, items?, address, hi, hello, namaste, sir,
    madam, ji, arrived, take.?away, dine.?in, state, www, com, checkout, successful,
    \d{4,}"""
)
TRADE_PATTERN = compile_phrases(
    """stores?, mart, super ?market, bazaa?r, kirana, traders, provisions?, hotel, restaurant,
    cafe, dhaba, bakery, bakers, sweets, foods, fruits, dairy"""
)


def score_letterhead_row(row: Row, index: int, max_height: float) -> float:
    trade_score = TRADE_WORD_SCORE if TRADE_PATTERN.search(row.text) else 0
    return row.height / max_height + trade_score - ROW_INDEX_PENALTY * index


def capitalize_name(name: str) -> str:
    """A word without vowels, such as "HP", is an abbreviation."""
    return re.sub(r"[A-Z']*[AEIOUY][A-Z']*", lambda match: match.group().capitalize(), name)


def read_name(row: Row) -> str | None:
    # The invoice's number or date may share the row.
    cells = takewhile(lambda cell: not re.search(r"\d", cell.text), row.cells[1:])
    text = " ".join(cell.text for cell in (row.cells[0], *cells))
    name = LEGAL_SUFFIX_PATTERN.sub("", INTRODUCTION_PATTERN.sub("", text)).strip(" .,:-|!")
    letter_count = sum(len(token) for token in split_letters(name) if len(token) > 2)
    is_legible = max(word.confidence for word in row.words) >= MIN_CONFIDENCE
    is_mostly_letters = letter_count >= MIN_LETTER_COUNT and letter_count > len(name) / 2
    if not is_legible or not is_mostly_letters or len(name) > MAX_STORE_LENGTH:
        return None
    if NOT_A_NAME_PATTERN.search(name) or classify_label(name):
        return None
    return capitalize_name(name) if name.isupper() else name


def find_introduced_name(rows: list[Row]) -> str | None:
    """Return the name in the cell after "Seller Name:" or, if that ends its row, under it."""
    for row, next_row in pairwise(rows):
        for index, cell in enumerate(row.cells):
            if INTRODUCTION_PATTERN.fullmatch(cell.text):
                cells_below = [each for each in next_row.cells if each.overlaps_horizontally(cell)]
                name_cells = row.cells[index + 1 :] or cells_below
                return read_name(name_cells[0]) if name_cells else None
    return None


def find_store(letterhead_rows: list[Row], other_rows: list[Row]) -> Store | None:
    for pattern, store in KNOWN_STORES:
        if any(pattern.search(row.text) for row in letterhead_rows + other_rows):
            return store
    if introduced_name := find_introduced_name(letterhead_rows):
        return Store(introduced_name)
    named_rows = [
        (row, name) for row in letterhead_rows[:LETTERHEAD_ROW_COUNT] if (name := read_name(row))
    ]
    if not named_rows:
        return None
    max_height = max(row.height for row, _ in named_rows)
    scores = [
        score_letterhead_row(row, index, max_height) for index, (row, _) in enumerate(named_rows)
    ]
    return Store(named_rows[scores.index(max(scores))][1])
