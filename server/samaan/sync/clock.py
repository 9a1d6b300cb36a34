"""Translates the times of a phone's operations to the server's clock. No database access."""

from dataclasses import dataclass
from datetime import datetime, timedelta

MAX_OPERATION_AGE = timedelta(days=10 * 365)
MAX_REQUEST_LATENCY = timedelta(seconds=60)


@dataclass(frozen=True)
class OperationTime:
    client_time: datetime
    server_time: datetime


def translate_time(
    occurred_at: datetime,
    *,
    sent_at: datetime,
    received_at: datetime,
    previous: OperationTime | None,
) -> OperationTime:
    """Shift `occurred_at` by (received_at - sent_at), and cap it at `received_at`.

    The shift includes the request's latency, so a slow request dates its operations late. An
    operation made just after the member's `previous` one is therefore never dated before it.
    """
    age = min(max(sent_at - occurred_at, timedelta()), MAX_OPERATION_AGE)
    server_time = received_at - age
    if previous and timedelta() <= occurred_at - previous.client_time <= MAX_REQUEST_LATENCY:
        server_time = max(server_time, min(previous.server_time, received_at))
    return OperationTime(occurred_at, server_time)
