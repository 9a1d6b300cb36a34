"""Chooses an invoice's total among its printed amounts, by label, repetition and arithmetic."""

from collections import Counter, defaultdict
from dataclasses import dataclass

from samaan.bills.parser.arithmetic import is_derived_from, list_adjustments
from samaan.bills.parser.labels import Label
from samaan.bills.parser.numbers import list_alternative_paise
from samaan.bills.parser.rows import Row
from samaan.bills.parser.summary import Entry

SCORE_BY_LABEL = {Label.GRAND_TOTAL: 5, Label.TOTAL: 4, Label.PAYMENT: 2.6, Label.SUBTOTAL: 2.5}
AMOUNT_IN_WORDS_SCORE = 3.5
REPETITION_SCORE = 1.2
MAX_REPETITION_COUNT = 2
ARITHMETIC_SCORE = 3
MISREADING_PENALTY = 2
INTERMEDIATE_PENALTY = 6
IMPLAUSIBLE_PENALTY = 4
MAX_ENTRY_COUNT = 40


@dataclass(frozen=True)
class Candidate:
    index: int
    label: Label
    paise: int
    is_as_printed: bool


def list_candidates(entries: list[Entry]) -> list[Candidate]:
    candidates = []
    for index, entry in enumerate(entries):
        if entry.label not in SCORE_BY_LABEL:
            continue
        paise = entry.number.paise
        following = entries[index + 1 : index + 2]
        if entry.label == Label.PAYMENT and following and following[0].label == Label.CHANGE:
            paise -= following[0].number.paise
        candidates.append(Candidate(index, entry.label, paise, is_as_printed=True))
        candidates += [
            Candidate(index, entry.label, alternative, is_as_printed=False)
            for alternative in list_alternative_paise(entry.number)
        ]
    return [candidate for candidate in candidates if candidate.paise > 0]


def is_step(earlier: Candidate, later: Candidate, entries: list[Entry]) -> bool:
    """Whether the adjustments between two different amounts lead from one to the other."""
    between = entries[earlier.index + 1 : later.index]
    if earlier.index >= later.index or earlier.paise == later.paise:
        return False
    if (
        not list_adjustments(between)
        and SCORE_BY_LABEL[later.label] < SCORE_BY_LABEL[earlier.label]
    ):
        return False
    return is_derived_from(later.paise, earlier.paise, between)


def is_probable_step(earlier: Candidate, later: Candidate, entries: list[Entry]) -> bool:
    """Whether `later` looks like the adjusted `earlier`, although an adjustment was misread."""
    has_adjustments = bool(list_adjustments(entries[earlier.index + 1 : later.index]))
    rank_change = SCORE_BY_LABEL[later.label] - SCORE_BY_LABEL[earlier.label]
    is_repeated = any(entry.number.paise == earlier.paise for entry in entries[earlier.index + 1 :])
    return (
        earlier.index < later.index
        and later.is_as_printed
        and later.label in {Label.TOTAL, Label.GRAND_TOTAL}
        and (rank_change > 0 or (rank_change == 0 and has_adjustments))
        and 0.6 < later.paise / earlier.paise < 1.45
        and not is_repeated
    )


def score_amounts(entries: list[Entry], line_sum_paise: int) -> dict[int, float]:
    candidates = list_candidates(entries)
    derived = {
        candidate.paise
        for candidate in candidates
        if line_sum_paise
        and is_derived_from(candidate.paise, line_sum_paise, entries[: candidate.index])
    }
    intermediate = set()
    for earlier in candidates:
        for later in candidates:
            if (earlier.is_as_printed or later.is_as_printed) and is_step(earlier, later, entries):
                derived.add(later.paise)
                intermediate.add(earlier.paise)
            elif is_probable_step(earlier, later, entries):
                intermediate.add(earlier.paise)

    scores: dict[int, float] = defaultdict(float)
    for candidate in candidates:
        penalty = 0 if candidate.is_as_printed else MISREADING_PENALTY
        scores[candidate.paise] = max(
            scores[candidate.paise], SCORE_BY_LABEL[candidate.label] - penalty
        )
    for paise, count in Counter(candidate.paise for candidate in candidates).items():
        scores[paise] += REPETITION_SCORE * min(count - 1, MAX_REPETITION_COUNT)
        scores[paise] += ARITHMETIC_SCORE * (paise in derived)
        scores[paise] -= INTERMEDIATE_PENALTY * (paise in intermediate)
        if line_sum_paise in derived and paise not in derived:
            scores[paise] -= IMPLAUSIBLE_PENALTY * (not 0.5 < paise / line_sum_paise < 1.5)
    return scores


def add_adjustments(subtotal_paise: int, entries: list[Entry]) -> int:
    """Compute a total that is cut off or illegible. Tills round a taxed total to the rupee."""
    total_paise = subtotal_paise + sum(list_adjustments(entries))
    is_taxed = any(entry.label == Label.TAX and entry.number.value for entry in entries)
    return round(total_paise, -2) if is_taxed else total_paise


def choose_total(entries: list[Entry], line_sum_paise: int, words_paise: int | None) -> int | None:
    entries = entries[:MAX_ENTRY_COUNT]
    scores = score_amounts(entries, line_sum_paise)
    if words_paise:
        scores[words_paise] += AMOUNT_IN_WORDS_SCORE
    if not scores:
        return None
    total_paise = max(scores, key=lambda paise: scores[paise])
    mentions = [entry for entry in entries if entry.number.paise == total_paise]
    if [entry.label for entry in mentions] == [Label.SUBTOTAL] and total_paise != words_paise:
        return add_adjustments(total_paise, entries[entries.index(mentions[0]) :])
    return total_paise


def find_prominent_amount(rows: list[Row]) -> int | None:
    """Return the amount with a currency sign in the largest type, for a bill with no label."""
    amounts = [number for row in rows for number in row.numbers if number.has_currency]
    amount = max(amounts, key=lambda number: (number.word.height, number.value), default=None)
    return amount.paise if amount else None
