"""Proposes the expense type from the bill's words, seller and lines."""

from collections import Counter
from collections.abc import Sequence

from samaan.bills.contracts import ExtractedLine
from samaan.bills.parser.arithmetic import TOLERANCE_PAISE
from samaan.bills.parser.knowledge import compile_phrases, load_data
from samaan.bills.parser.stores import Store
from samaan.bills.parser.summary import MAX_ROUNDING_PAISE
from samaan.catalog.choices import Unit
from samaan.catalog.pack_size import parse_pack_size
from samaan.core.choices import ExpenseType

TYPES_WITH_GOODS = (ExpenseType.GROCERIES, ExpenseType.FOOD_OUT, ExpenseType.OTHER)
SCORE_BY_STRENGTH = {"strong": 3, "weak": 1}
KNOWN_STORE_SCORE = 6
# Dishes have no weight or volume.
MEASURED_LINE_SCORE = 2
# A restaurant adds 5% GST, and perhaps a service charge; a shop's prices include their tax.
ADDED_TAX_SCORE = 2
ADDED_TAX_RATIO_RANGE = (1.04, 1.2)
# No restaurant adds GST at 12%, the rate of packaged food.
GOODS_TAX_RATIO = 1.12
MAX_ITEMISED_SCORE = 5
PATTERN_BY_TYPE_AND_STRENGTH = {
    (ExpenseType(name), strength): compile_phrases(phrases)
    for name, phrases_by_strength in load_data("types").items()
    for strength, phrases in phrases_by_strength.items()
}


def is_product_name(name: str) -> bool:
    pattern = PATTERN_BY_TYPE_AND_STRENGTH[ExpenseType.GROCERIES, "weak"]
    return bool(pattern.search(name) or parse_pack_size(name).pack_size)


def score_lines(lines: Sequence[ExtractedLine], total_paise: int) -> Counter[ExpenseType]:
    scores: Counter[ExpenseType] = Counter()
    sum_paise = sum(line.price_paise for line in lines)
    min_ratio, max_ratio = ADDED_TAX_RATIO_RANGE
    if len(lines) > 1 and sum_paise - MAX_ROUNDING_PAISE < total_paise < max_ratio * sum_paise:
        scores.update(dict.fromkeys(TYPES_WITH_GOODS, min(len(lines), MAX_ITEMISED_SCORE)))
    has_goods_tax = abs(total_paise - GOODS_TAX_RATIO * sum_paise) < TOLERANCE_PAISE
    if min_ratio * sum_paise < total_paise < max_ratio * sum_paise and not has_goods_tax:
        scores[ExpenseType.FOOD_OUT] += ADDED_TAX_SCORE
    measured_count = sum(line.unit != Unit.PIECE for line in lines)
    scores[ExpenseType.GROCERIES] += MEASURED_LINE_SCORE * measured_count
    return scores


def classify_bill(
    text: str, store: Store | None, lines: Sequence[ExtractedLine], total_paise: int
) -> ExpenseType:
    scores = score_lines(lines, total_paise)
    for (expense_type, strength), pattern in PATTERN_BY_TYPE_AND_STRENGTH.items():
        matches = {match.group().lower() for match in pattern.finditer(text)}
        scores[expense_type] += SCORE_BY_STRENGTH[strength] * len(matches)
    if store and store.type:
        scores[store.type] += KNOWN_STORE_SCORE
    ((best_type, best_score),) = scores.most_common(1)
    return best_type if best_score else ExpenseType.OTHER
