"""Checks that one amount follows from another: subtotal + taxes + fees − discounts = total."""

from samaan.bills.parser.labels import ADJUSTMENT_LABELS, Label
from samaan.bills.parser.numbers import PAISE_PER_RUPEE
from samaan.bills.parser.summary import MAX_ROUNDING_PAISE, Entry

MAX_ADJUSTMENT_COUNT = 8
MAX_UNKNOWN_COUNT = 3
# Each printed figure is rounded separately.
TOLERANCE_PAISE = 5


def get_signed_paise(entry: Entry) -> int:
    is_deduction = entry.label == Label.DISCOUNT or entry.number.is_negative
    return -entry.number.paise if is_deduction else entry.number.paise


def list_adjustments(entries: list[Entry]) -> list[int]:
    return [
        get_signed_paise(entry)
        for entry in entries
        if entry.label in ADJUSTMENT_LABELS and entry.number.value
    ]


def list_adjustment_sums(entries: list[Entry]) -> set[int]:
    """Return the sum of each subset: a printed tax or discount may already be in the prices."""
    sums = {0}
    unknown_amounts = [entry.number.paise for entry in entries if entry.label == Label.UNKNOWN]
    adjustments = list_adjustments(entries) + unknown_amounts[:MAX_UNKNOWN_COUNT]
    for paise in adjustments[:MAX_ADJUSTMENT_COUNT]:
        sums |= {partial_sum + paise for partial_sum in sums}
    return sums


def is_rounded_from(total_paise: int, exact_paise: int) -> bool:
    difference = abs(total_paise - exact_paise)
    is_whole_rupees = total_paise % PAISE_PER_RUPEE == 0
    return difference <= TOLERANCE_PAISE or (is_whole_rupees and difference < MAX_ROUNDING_PAISE)


def is_derived_from(total_paise: int, base_paise: int, entries_between: list[Entry]) -> bool:
    return any(
        is_rounded_from(total_paise, base_paise + adjustment)
        for adjustment in list_adjustment_sums(entries_between)
    )
