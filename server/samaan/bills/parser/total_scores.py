"""Scores each printed amount as the invoice's total, by label, repetition and arithmetic."""

from collections import defaultdict
from dataclasses import dataclass
from itertools import combinations

from samaan.bills.parser.arithmetic import TOLERANCE_PAISE, is_derived_from, list_adjustments
from samaan.bills.parser.labels import Label
from samaan.bills.parser.misread_prices import list_alternative_paise
from samaan.bills.parser.summary import Entry

SCORE_BY_LABEL = {
    Label.GRAND_TOTAL: 5,
    Label.TOTAL: 4,
    Label.PAYMENT: 2.6,
    Label.SUBTOTAL: 2.5,
    Label.UNKNOWN: 0,
}
REPETITION_SCORE = 1.2
MAX_REPETITION_COUNT = 2
ARITHMETIC_SCORE = 3
MISREADING_PENALTY = 2
INTERMEDIATE_PENALTY = 6
# Doubled when a printed amount confirms the sum of the lines.
IMPLAUSIBLE_PENALTY = 1.8
# Taxes, fees and discounts rarely change an amount by more than this.
PLAUSIBLE_RATIO_RANGE = (0.55, 1.45)
MAX_ENTRY_COUNT = 30


@dataclass(frozen=True)
class Candidate:
    # Of its entry.
    index: int
    label: Label
    paise: int
    is_as_printed: bool

    @property
    def score(self) -> float:
        return SCORE_BY_LABEL[self.label] - (0 if self.is_as_printed else MISREADING_PENALTY)


def find_change_paise(entries_after_payment: list[Entry]) -> int:
    """Return the change that follows a payment, and perhaps a restatement or rounding of it."""
    for entry in entries_after_payment:
        if entry.label == Label.CHANGE:
            return entry.number.paise
        if entry.label not in {Label.PAYMENT, Label.ROUNDING}:
            break
    return 0


def list_candidates(entries: list[Entry]) -> list[Candidate]:
    candidates = []
    for index, entry in enumerate(entries[:MAX_ENTRY_COUNT]):
        is_refund = entry.number.is_negative and entry.label == Label.TOTAL
        if entry.label not in SCORE_BY_LABEL or is_refund:
            continue
        paise = entry.number.paise
        if entry.label == Label.PAYMENT:
            paise -= find_change_paise(entries[index + 1 : index + 3])
        candidates.append(Candidate(index, entry.label, paise, is_as_printed=True))
        if entry.label != Label.UNKNOWN:
            candidates += [
                Candidate(index, entry.label, alternative, is_as_printed=False)
                for alternative in list_alternative_paise(entry.number)
            ]
    return [candidate for candidate in candidates if candidate.paise > 0]


def is_plausible(total_paise: int, base_paise: int) -> bool:
    min_ratio, max_ratio = PLAUSIBLE_RATIO_RANGE
    return min_ratio * base_paise < total_paise < max_ratio * base_paise


def is_step(earlier: Candidate, later: Candidate, entries: list[Entry]) -> bool:
    """Whether the entries between two different amounts lead from one to the other."""
    between = entries[earlier.index + 1 : later.index]
    if not (earlier.is_as_printed or later.is_as_printed):
        return False
    if later.label == Label.UNKNOWN and earlier.label in {Label.GRAND_TOTAL, Label.PAYMENT}:
        return False
    has_unknown_label = Label.UNKNOWN in (earlier.label, later.label)
    if has_unknown_label and not is_plausible(later.paise, earlier.paise):
        return False
    # So small a difference is a misreading, unless it rounds the amount.
    if abs(later.paise - earlier.paise) <= TOLERANCE_PAISE and later.paise % TOLERANCE_PAISE:
        return False
    rank_change = SCORE_BY_LABEL[later.label] - SCORE_BY_LABEL[earlier.label]
    is_more_final = rank_change >= 0 and later.label != Label.UNKNOWN
    if not is_more_final and not list_adjustments(between):
        return False
    return is_derived_from(later.paise, earlier.paise, between)


def is_probable_step(earlier: Candidate, later: Candidate, entries: list[Entry]) -> bool:
    """Whether `later` looks like the adjusted `earlier`, although an adjustment was misread."""
    has_adjustments = bool(list_adjustments(entries[earlier.index + 1 : later.index]))
    rank_change = SCORE_BY_LABEL[later.label] - SCORE_BY_LABEL[earlier.label]
    is_repeated = any(entry.number.paise == earlier.paise for entry in entries[later.index :])
    return (
        later.is_as_printed
        and later.label in {Label.TOTAL, Label.GRAND_TOTAL}
        and (rank_change > 0 or (rank_change == 0 and has_adjustments))
        and is_plausible(later.paise, earlier.paise)
        and not is_repeated
    )


def trace_arithmetic(
    candidates: list[Candidate], entries: list[Entry], line_sum_paise: int
) -> tuple[set[int], set[int]]:
    """Return the amounts that follow from earlier ones, and those that lead to later ones."""
    derived = {
        each.paise
        for each in candidates
        if line_sum_paise
        and (each.label != Label.UNKNOWN or is_plausible(each.paise, line_sum_paise))
        and is_derived_from(each.paise, line_sum_paise, entries[: each.index])
    }
    intermediate = set()
    for earlier, later in combinations(candidates, 2):
        if earlier.index == later.index or earlier.paise == later.paise:
            continue
        if is_step(earlier, later, entries):
            derived.add(later.paise)
            intermediate.add(earlier.paise)
        elif is_probable_step(earlier, later, entries):
            intermediate.add(earlier.paise)
    return derived, intermediate


def score_amounts(entries: list[Entry], line_sum_paise: int) -> dict[int, float]:
    candidates = list_candidates(entries)
    derived, intermediate = trace_arithmetic(candidates, entries, line_sum_paise)
    mentions_by_paise = defaultdict(list)
    for candidate in candidates:
        mentions_by_paise[candidate.paise].append(candidate)

    scores = {}
    for paise, mentions in mentions_by_paise.items():
        score = max(mention.score for mention in mentions)
        if paise in derived:
            score += ARITHMETIC_SCORE
        elif score <= 0:
            continue
        elif line_sum_paise and not is_plausible(paise, line_sum_paise):
            score -= IMPLAUSIBLE_PENALTY * (2 if line_sum_paise in derived else 1)
        score += REPETITION_SCORE * min(len(mentions) - 1, MAX_REPETITION_COUNT)
        scores[paise] = score - INTERMEDIATE_PENALTY * (paise in intermediate)
    return scores
