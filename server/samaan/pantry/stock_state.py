"""The accumulator of the fold in forecast.py, and its JSON form."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

import orjson


@dataclass(frozen=True)
class StockState:
    """Everything that the next event needs to know about the events before it."""

    quantity: Decimal = Decimal(0)
    first_use_date: date | None = None
    last_use_date: date | None = None
    # The average without the sample of last_use_date, which a later use that day can increase.
    previous_rate: Decimal | None = None
    sample_quantity: Decimal = Decimal(0)
    # None on the first use day, which has no previous use day to measure from.
    sample_day_count: int | None = None
    empty_since_date: date | None = None
    # Whole days since last_use_date without stock, or with consumption that was not recorded.
    excluded_day_count: int = 0
    recent_use_quantities: tuple[Decimal, ...] = ()


PARSER_BY_FIELD: dict[str, Callable[[Any], Any]] = {
    "quantity": Decimal,
    "first_use_date": date.fromisoformat,
    "last_use_date": date.fromisoformat,
    "previous_rate": Decimal,
    "sample_quantity": Decimal,
    "sample_day_count": int,
    "empty_since_date": date.fromisoformat,
    "excluded_day_count": int,
    "recent_use_quantities": lambda values: tuple(map(Decimal, values)),
}


def encode_state(state: StockState) -> dict[str, Any]:
    data = orjson.loads(orjson.dumps(state, default=str))
    return {name: value for name, value in data.items() if value is not None}


def decode_state(data: dict[str, Any]) -> StockState:
    return StockState(**{name: PARSER_BY_FIELD[name](value) for name, value in data.items()})
