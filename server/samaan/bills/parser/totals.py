"""Chooses an invoice's total, and completes one whose last rows are illegible or cut off."""

from samaan.bills.parser.arithmetic import list_adjustments
from samaan.bills.parser.labels import Label
from samaan.bills.parser.numbers import PAISE_PER_RUPEE
from samaan.bills.parser.summary import Entry
from samaan.bills.parser.total_scores import MAX_ENTRY_COUNT, is_plausible, score_amounts

AMOUNT_IN_WORDS_SCORE = 3.5


def round_to_rupee(paise: int) -> int:
    return (paise + PAISE_PER_RUPEE // 2) // PAISE_PER_RUPEE * PAISE_PER_RUPEE


def add_adjustments(subtotal_paise: int, entries: list[Entry]) -> int:
    """Compute a total that is cut off or illegible. Tills round a taxed total to the rupee."""
    adjustments = [paise for paise in list_adjustments(entries) if abs(paise) < subtotal_paise]
    total_paise = subtotal_paise + sum(adjustments)
    is_taxed = any(
        entry.label == Label.TAX and entry.number.paise in adjustments for entry in entries
    )
    return round_to_rupee(total_paise) if is_taxed else total_paise


def complete_subtotal(subtotal_paise: int, later_entries: list[Entry]) -> int:
    """Prefer a later amount in whole rupees, whose label was misread, to a computed total."""
    computed_paise = add_adjustments(subtotal_paise, later_entries)
    for entry in later_entries:
        paise = entry.number.paise
        # A smaller amount may be the taxable value.
        is_large_enough = paise > computed_paise - PAISE_PER_RUPEE
        is_candidate = entry.label == Label.UNKNOWN and paise % PAISE_PER_RUPEE == 0
        if is_candidate and is_large_enough and is_plausible(paise, computed_paise):
            return paise
    return computed_paise


def apply_rounding(total_paise: int, later_entries: list[Entry]) -> int:
    roundings = list_adjustments([each for each in later_entries if each.label == Label.ROUNDING])
    rounded_paise = total_paise + sum(roundings)
    return total_paise if rounded_paise % PAISE_PER_RUPEE else rounded_paise


def choose_total(entries: list[Entry], line_sum_paise: int, words_paise: int | None) -> int | None:
    entries = entries[:MAX_ENTRY_COUNT]
    scores = score_amounts(entries, line_sum_paise)
    if words_paise:
        scores[words_paise] = scores.get(words_paise, 0) + AMOUNT_IN_WORDS_SCORE
    if not scores:
        return None
    total_paise = max(scores, key=lambda paise: (scores[paise], paise))
    mentions = [entry for entry in entries if entry.number.paise == total_paise]
    if len(mentions) != 1 or total_paise == words_paise:
        return total_paise
    later_entries = entries[entries.index(mentions[0]) + 1 :]
    if mentions[0].label in {Label.SUBTOTAL, Label.UNKNOWN}:
        return complete_subtotal(total_paise, later_entries)
    return apply_rounding(total_paise, later_entries)
