"""Quantity and consumption rate as a fold over an item's stock events. No database access."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import ROUND_DOWN, Decimal
from statistics import median_low

from samaan.pantry.stock_state import StockState

SMOOTHING_FACTOR = Decimal("0.3")
MIN_USE_SPAN_DAYS = 3
RECENT_USE_COUNT = 5
RATE_PRECISION = Decimal("0.000000001")
# Keeps a run-out date within the range of `date` when the rate is tiny.
MAX_DAYS_LEFT = 36_500


def get_average_rate(state: StockState) -> Decimal | None:
    if state.sample_day_count is None:
        return None
    rate = state.sample_quantity / state.sample_day_count
    if state.previous_rate is not None:
        rate = SMOOTHING_FACTOR * rate + (1 - SMOOTHING_FACTOR) * state.previous_rate
    # Rounding up would make floor(quantity / rate) one day short for a rate such as 2/3.
    return rate.quantize(RATE_PRECISION, ROUND_DOWN)


def get_daily_rate(state: StockState) -> Decimal | None:
    """Return the consumption per day, or None while the item is "learning"."""
    if state.first_use_date is None or state.last_use_date is None:
        return None
    span_days = (state.last_use_date - state.first_use_date).days + 1
    return get_average_rate(state) if span_days >= MIN_USE_SPAN_DAYS else None


def add_consumption(state: StockState, quantity: Decimal, local_date: date) -> StockState:
    if state.last_use_date is None:
        state = replace(state, first_use_date=local_date)
    elif local_date <= state.last_use_date:
        return replace(state, sample_quantity=state.sample_quantity + quantity)
    else:
        day_count = (local_date - state.last_use_date).days - state.excluded_day_count
        state = replace(state, previous_rate=get_average_rate(state), sample_day_count=day_count)
    return replace(state, last_use_date=local_date, sample_quantity=quantity, excluded_day_count=0)


def set_quantity(state: StockState, quantity: Decimal, local_date: date) -> StockState:
    if quantity == 0:
        state = replace(state, empty_since_date=state.empty_since_date or local_date)
    elif state.empty_since_date is not None:
        whole_day_count = max(0, (local_date - state.empty_since_date).days - 1)
        state = replace(
            state,
            empty_since_date=None,
            excluded_day_count=state.excluded_day_count + whole_day_count,
        )
    return replace(state, quantity=quantity)


def apply_delta(state: StockState, delta: Decimal, local_date: date, *, is_use: bool) -> StockState:
    """Return the state after one event. A use consumes at most the quantity in stock."""
    quantity = max(Decimal(0), state.quantity + delta)
    if is_use and quantity < state.quantity:
        state = add_consumption(state, state.quantity - quantity, local_date)
    return set_quantity(state, quantity, local_date)


def exclude_days_since_last_use(state: StockState, local_date: date) -> StockState:
    """Keep days whose consumption was not recorded from lowering the next sample."""
    if state.last_use_date is None:
        return state
    return replace(state, excluded_day_count=max(0, (local_date - state.last_use_date).days - 1))


def remember_use_quantity(state: StockState, quantity: Decimal) -> StockState:
    quantities = (*state.recent_use_quantities, quantity)
    return replace(state, recent_use_quantities=quantities[-RECENT_USE_COUNT:])


def get_usual_use_quantity(state: StockState) -> Decimal | None:
    return median_low(state.recent_use_quantities) if state.recent_use_quantities else None


def get_days_left(quantity: Decimal, daily_rate: Decimal | None) -> int | None:
    return min(int(quantity / daily_rate), MAX_DAYS_LEFT) if daily_rate else None


def get_run_out_date(quantity: Decimal, daily_rate: Decimal | None, today: date) -> date | None:
    days_left = get_days_left(quantity, daily_rate)
    return None if days_left is None else today + timedelta(days=days_left)
