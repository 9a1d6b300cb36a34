"""Selects the items whose recorded quantity is least certain. No database access."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from heapq import nlargest
from uuid import UUID

from samaan.catalog.choices import Category

STOCK_CHECK_ITEM_COUNT = 5
DEFAULT_DURATION_DAYS = 30
DURATION_DAYS_BY_CATEGORY: dict[str, int] = {
    Category.DAIRY: 7,
    Category.PRODUCE: 7,
    Category.SNACKS: 14,
    Category.SPICES: 90,
}


@dataclass(frozen=True)
class StockCheckCandidate:
    item_id: UUID
    category: str
    quantity: Decimal
    daily_rate: Decimal | None
    purchase_interval_days: int | None
    # Days since a use or a count. A purchase says nothing about what was left.
    unobserved_day_count: int


def get_uncertainty(candidate: StockCheckCandidate) -> float:
    """Return the fraction of the recorded quantity that has probably been used unrecorded."""
    if candidate.daily_rate:
        duration_days = float(candidate.quantity / candidate.daily_rate)
    else:
        category_days = DURATION_DAYS_BY_CATEGORY.get(candidate.category, DEFAULT_DURATION_DAYS)
        duration_days = candidate.purchase_interval_days or category_days
    return candidate.unobserved_day_count / duration_days


def select_least_certain_ids(candidates: Iterable[StockCheckCandidate]) -> set[UUID]:
    uncertain_candidates = (
        candidate
        for candidate in candidates
        if candidate.quantity > 0 and candidate.unobserved_day_count > 0
    )
    selection = nlargest(STOCK_CHECK_ITEM_COUNT, uncertain_candidates, key=get_uncertainty)
    return {candidate.item_id for candidate in selection}
