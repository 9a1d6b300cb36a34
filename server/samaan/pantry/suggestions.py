"""Decides whether one item is suggested for the cart. No database access."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from samaan.pantry.choices import SuggestionReason
from samaan.pantry.forecast import get_days_left

SUGGESTION_HORIZON_DAYS = 7


@dataclass(frozen=True)
class SuggestionInput:
    quantity: Decimal
    low_threshold: Decimal
    daily_rate: Decimal | None
    next_purchase_date: date | None
    has_open_line: bool
    is_dismissed: bool


def get_suggestion_reason(item: SuggestionInput, today: date) -> SuggestionReason | None:
    if item.has_open_line or item.is_dismissed:
        return None
    days_left = get_days_left(item.quantity, item.daily_rate)
    if days_left is not None and days_left <= SUGGESTION_HORIZON_DAYS:
        return SuggestionReason.RUNS_OUT
    if item.quantity <= item.low_threshold:
        return SuggestionReason.LOW
    due_date = item.next_purchase_date
    if due_date is not None and (due_date - today).days <= SUGGESTION_HORIZON_DAYS:
        return SuggestionReason.PURCHASE_DUE
    return None
