from datetime import date, timedelta
from decimal import Decimal

import pytest

from samaan.pantry.forecast import apply_delta, get_daily_rate, get_days_left, get_run_out_date
from samaan.pantry.stock_state import StockState, decode_state, encode_state

START_DATE = date(2027, 1, 1)


def fold_deltas(*entries):
    """Apply (day offset, delta) pairs. A negative delta is a use."""
    state = StockState()
    for day_offset, delta in entries:
        local_date = START_DATE + timedelta(days=day_offset)
        state = apply_delta(state, Decimal(delta), local_date, is_use=delta < 0)
    return state


@pytest.mark.parametrize("use_days", [[], [0], [0, 0], [0, 1]])
def test_item_is_learning_until_its_uses_span_three_days(use_days):
    state = fold_deltas((0, 10), *((day, -1) for day in use_days))

    assert get_daily_rate(state) is None


def test_first_sample_starts_the_average():
    assert get_daily_rate(fold_deltas((0, 10), (0, -1), (2, -3))) == Decimal("1.5")


def test_later_sample_has_a_weight_of_three_tenths():
    state = fold_deltas((0, 20), (0, -1), (2, -2), (3, -5))

    assert get_daily_rate(state) == Decimal("2.2")


def test_uses_of_one_day_are_one_sample():
    assert get_daily_rate(fold_deltas((0, 10), (0, -1), (2, -1), (2, -1))) == 1


def test_whole_days_out_of_stock_are_not_counted():
    state = fold_deltas((0, 2), (0, -2), (10, 6), (11, -4))

    assert get_daily_rate(state) == 2


def test_use_consumes_at_most_the_stock():
    state = fold_deltas((0, 5), (0, -1), (2, -900))

    assert (state.quantity, get_daily_rate(state)) == (0, 2)


def test_days_left_is_rounded_down():
    assert get_days_left(Decimal(5), Decimal(2)) == 2


def test_recurring_decimal_rate_loses_no_day():
    state = fold_deltas((0, 5), (0, -1), (3, -2))

    assert get_days_left(state.quantity, get_daily_rate(state)) == 3


def test_tiny_rate_gives_a_valid_run_out_date():
    assert get_run_out_date(Decimal(99_999), Decimal("0.000001"), START_DATE).year == 2126


def test_state_survives_its_json_form():
    state = fold_deltas((0, 6), (0, -1), (3, -2), (4, -3))

    assert decode_state(encode_state(state)) == state
