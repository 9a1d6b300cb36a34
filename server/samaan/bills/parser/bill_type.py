"""Proposes the expense type from the bill's words, seller and lines."""

import re
from collections import Counter
from collections.abc import Sequence

from samaan.bills.contracts import ExtractedLine
from samaan.bills.parser.knowledge import compile_phrases, load_data
from samaan.bills.parser.stores import Store
from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType

SCORE_BY_STRENGTH = {"strong": 3, "weak": 1}
KNOWN_STORE_SCORE = 6
# Dishes have no weight or volume.
MEASURED_LINE_SCORE = 2
EVIDENCE = [
    (ExpenseType(name), score, compile_phrases(re.split(r",\s+", phrases[strength].strip())))
    for name, phrases in load_data("types").items()
    for strength, score in SCORE_BY_STRENGTH.items()
]


def classify_bill(text: str, store: Store | None, lines: Sequence[ExtractedLine]) -> ExpenseType:
    scores: Counter[ExpenseType] = Counter()
    for expense_type, score, pattern in EVIDENCE:
        matches = {match.group().lower() for match in pattern.finditer(text)}
        scores[expense_type] += score * len(matches)
    if store and store.type:
        scores[store.type] += KNOWN_STORE_SCORE
    measured_count = sum(line.unit != Unit.PIECE for line in lines)
    scores[ExpenseType.GROCERIES] += MEASURED_LINE_SCORE * measured_count

    ((best_type, best_score),) = scores.most_common(1)
    if best_score == 0:
        return ExpenseType.GROCERIES if lines else ExpenseType.OTHER
    return best_type
