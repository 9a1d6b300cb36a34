"""Estimates when an item is next bought, from its purchases alone. No database access."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import pairwise
from math import sqrt
from statistics import harmonic_mean, median, median_high

MAX_INTERVAL_COUNT = 20
RECENCY_DECAY = 0.9
# A top-up on the day after a large purchase would otherwise dominate the harmonic mean.
MIN_FRACTION_OF_MEDIAN = 1 / 3
MAX_INTERVAL_DAYS = 730
USUAL_QUANTITY_SAMPLE_COUNT = 5


@dataclass(frozen=True)
class Purchase:
    local_date: date
    quantity: Decimal


def sum_purchases_by_day(purchases: Iterable[Purchase]) -> list[Purchase]:
    """Return one purchase per day, oldest first."""
    total_by_date: dict[date, Decimal] = {}
    for purchase in purchases:
        total = total_by_date.get(purchase.local_date, Decimal(0))
        total_by_date[purchase.local_date] = total + purchase.quantity
    return [Purchase(*entry) for entry in sorted(total_by_date.items())]


def estimate_interval_days(
    daily_purchases: Sequence[Purchase], usual_duration_days: int | None = None
) -> float | None:
    """Return the expected days from the last of `daily_purchases` to the next purchase.

    Each past gap is scaled to the last quantity by a square root, because a household that buys
    more also uses more. `usual_duration_days` counts as the oldest gap.
    """
    samples = [
        (later.local_date - earlier.local_date).days
        * sqrt(daily_purchases[-1].quantity / earlier.quantity)
        for earlier, later in pairwise(daily_purchases[-MAX_INTERVAL_COUNT - 1 :])
    ]
    if usual_duration_days:
        samples.insert(0, usual_duration_days)
    if not samples:
        return None
    min_sample = median(samples) * MIN_FRACTION_OF_MEDIAN
    weights = [RECENCY_DECAY**age for age in reversed(range(len(samples)))]
    estimate = harmonic_mean([max(sample, min_sample) for sample in samples], weights)
    return min(max(estimate, 1), MAX_INTERVAL_DAYS)


def get_usual_purchase_quantity(daily_purchases: Sequence[Purchase]) -> Decimal | None:
    quantities = [purchase.quantity for purchase in daily_purchases[-USUAL_QUANTITY_SAMPLE_COUNT:]]
    return median_high(quantities) if quantities else None
