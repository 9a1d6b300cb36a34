"""Invalidates every sync cursor after the database is restored from a backup.

A restore rewinds each change sequence. New writes would reuse numbers that phones have already
seen, so those phones would skip them and keep rows that no longer exist.
"""

import time

from samaan.households.models import Household

# Small enough that a cursor stays below 2**53, the largest exact integer in JavaScript.
CURSORS_PER_EPOCH = 10**8


def is_cursor_valid(household: Household, cursor: int) -> bool:
    """Return whether `cursor` is 0 or was issued in the household's current epoch."""
    epoch_start = household.change_sequence // CURSORS_PER_EPOCH * CURSORS_PER_EPOCH
    return cursor == 0 or epoch_start <= cursor <= household.change_sequence


def start_cursor_epoch() -> None:
    # The epoch is the current minute, because a restore would also rewind a stored counter.
    epoch_start = int(time.time() // 60) * CURSORS_PER_EPOCH
    Household.objects.filter(change_sequence__lt=epoch_start).update(
        change_sequence=epoch_start, ledger_version=epoch_start
    )
