from datetime import date, timedelta
from decimal import Decimal

import pytest

from samaan.pantry.purchase_interval import (
    Purchase,
    estimate_interval_days,
    get_usual_purchase_quantity,
    sum_purchases_by_day,
)


def build_purchases(*entries):
    """Return daily purchases from (day offset, quantity) pairs."""
    return sum_purchases_by_day(
        Purchase(date(2027, 1, 1) + timedelta(days=day_offset), Decimal(quantity))
        for day_offset, quantity in entries
    )


def test_purchases_on_one_day_give_no_estimate():
    assert estimate_interval_days(build_purchases((0, 1), (0, 1))) is None


def test_regular_purchases_give_their_gap():
    assert estimate_interval_days(build_purchases((0, 1), (12, 1), (24, 1))) == pytest.approx(12)


def test_larger_last_purchase_lasts_longer():
    assert estimate_interval_days(build_purchases((0, 1), (10, 4))) == pytest.approx(20)


def test_one_long_absence_barely_moves_the_estimate():
    purchases = build_purchases((0, 1), (7, 1), (67, 1), (74, 1), (81, 1))

    assert estimate_interval_days(purchases) < 9


def test_one_next_day_top_up_does_not_collapse_the_estimate():
    purchases = build_purchases((0, 1), (30, 1), (31, 1), (61, 1), (91, 1))

    assert estimate_interval_days(purchases) > 20


def test_usual_duration_gives_an_estimate_after_one_purchase():
    assert estimate_interval_days(build_purchases((0, 1)), 14) == pytest.approx(14)


def test_usual_quantity_ignores_one_unusual_purchase():
    assert get_usual_purchase_quantity(build_purchases((0, 5), (20, 5), (40, 1))) == 5
