"""Decides whether one item is suggested for the cart. No database access."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from samaan.pantry.choices import SuggestionReason
from samaan.pantry.forecast import get_days_left

SUGGESTION_HORIZON_DAYS = 7
MIN_OVERDUE_LIMIT_DAYS = 14


@dataclass(frozen=True)
class SuggestionInput:
    quantity: Decimal
    low_threshold: Decimal
    daily_rate: Decimal | None
    next_purchase_date: date | None
    purchase_interval_days: int | None
    has_open_line: bool
    is_dismissed: bool


def is_purchase_due(item: SuggestionInput, today: date) -> bool:
    """An item that is overdue by more than its interval is one that is no longer bought."""
    if item.next_purchase_date is None or item.purchase_interval_days is None:
        return False
    overdue_limit_days = max(item.purchase_interval_days, MIN_OVERDUE_LIMIT_DAYS)
    return -overdue_limit_days <= (item.next_purchase_date - today).days <= SUGGESTION_HORIZON_DAYS


def get_suggestion_reason(item: SuggestionInput, today: date) -> SuggestionReason | None:
    if item.has_open_line or item.is_dismissed:
        return None
    days_left = get_days_left(item.quantity, item.daily_rate)
    if days_left is not None and days_left <= SUGGESTION_HORIZON_DAYS:
        return SuggestionReason.RUNS_OUT
    if item.quantity <= item.low_threshold:
        return SuggestionReason.LOW
    if is_purchase_due(item, today):
        return SuggestionReason.PURCHASE_DUE
    return None
