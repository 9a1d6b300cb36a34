"""Stores stock events and keeps their items equal to the fold of the events in time order."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from django.db.models import Max

from samaan.households.changes import HouseholdChange
from samaan.households.models import Household
from samaan.pantry.choices import StockEventKind, StockEventSource
from samaan.pantry.forecast import (
    apply_delta,
    exclude_days_since_last_use,
    get_daily_rate,
    get_usual_use_quantity,
    remember_use_quantity,
)
from samaan.pantry.models import PantryItem, StockEvent
from samaan.pantry.services.purchases import refresh_purchase_estimates
from samaan.pantry.services.rows import upsert_rows
from samaan.pantry.services.suggestions import save_items
from samaan.pantry.stock_state import StockState, decode_state, encode_state


def get_sort_key(event: StockEvent) -> tuple[datetime, int]:
    return event.at, event.sort_index


def apply_event(household: Household, state: StockState, event: StockEvent) -> StockState:
    """Return the state after `event`, and set the derived columns of `event`."""
    is_use = event.kind == StockEventKind.USE
    local_date = household.get_local_date(event.at)
    if event.counted_quantity is not None:
        difference = event.counted_quantity - state.quantity
        event.delta = min(difference, Decimal(0)) if is_use else difference
        is_old_stock_finished = event.source in (StockEventSource.BILL, StockEventSource.CART)
        if is_old_stock_finished and difference < 0:
            state = exclude_days_since_last_use(state, local_date)
    elif is_use:
        state = remember_use_quantity(state, -event.delta)
    state = apply_delta(state, event.delta, local_date, is_use=is_use)
    event.quantity_after = state.quantity
    event.state_after = encode_state(state)
    return state


def advance_item(household: Household, item: PantryItem, events: Sequence[StockEvent]) -> None:
    """Apply `events`, none of which is earlier than item.last_stock_event_at."""
    state = decode_state(item.stock_state)
    for event in sorted(events, key=get_sort_key):
        if event.is_voided:
            continue
        state = apply_event(household, state, event)
        item.last_stock_event_at = event.at
        if event.counted_quantity is not None:
            item.last_counted_at = event.at
    item.stock_state = encode_state(state)
    item.quantity = state.quantity
    item.daily_rate = get_daily_rate(state)
    item.usual_use_quantity = get_usual_use_quantity(state)


def keep_initial_purchase_first(events: Sequence[StockEvent]) -> None:
    """Backdate the initial purchase to a use or count that precedes all of an item's `events`.

    Clock error can date a use before its item existed, where it would consume nothing.
    """
    first_event = min(events, key=get_sort_key)
    if first_event.kind != StockEventKind.PURCHASE:
        for event in events:
            if event.is_initial_purchase:
                event.at = first_event.at


def rewind_item(item: PantryItem, events: Sequence[StockEvent]) -> list[StockEvent]:
    """Reset `item` to the checkpoint before `events`; return them with the stored later events."""
    start_at = min(event.at for event in events)
    stored_events = item.stock_events.filter(is_voided=False)
    earlier_events = stored_events.filter(at__lt=start_at)
    checkpoint = earlier_events.order_by("at", "sort_index").values_list("at", "state_after").last()
    item.last_stock_event_at, item.stock_state = checkpoint or (None, {})
    if item.last_counted_at is not None and item.last_counted_at >= start_at:
        earlier_counts = earlier_events.filter(counted_quantity__isnull=False)
        item.last_counted_at = earlier_counts.aggregate(last_at=Max("at"))["last_at"]

    later_events = stored_events.filter(at__gte=start_at)
    replayed_events = list({event.id: event for event in [*later_events, *events]}.values())
    if checkpoint is None:
        keep_initial_purchase_first(replayed_events)
    return replayed_events


def fold_events(
    household: Household, item: PantryItem, events: list[StockEvent]
) -> list[StockEvent]:
    """Update `item` in memory for its new or edited `events`; return the events to store."""
    last_at = item.last_stock_event_at
    needs_replay = any(event.sort_index or (last_at and event.at < last_at) for event in events)
    for event in events:
        if not event.sort_index:
            item.stock_event_count += 1
            event.sort_index = item.stock_event_count
            if event.kind == StockEventKind.PURCHASE:
                item.suggestion_dismissed_until = None
    if needs_replay:
        events = rewind_item(item, events)
    advance_item(household, item, events)
    return events


def save_events(change: HouseholdChange, events: Sequence[StockEvent]) -> None:
    """Store new, edited or voided `events`, and their items.

    Each `event.item` is already stored, and the events of one item share one instance of it.
    """
    events_by_item: dict[PantryItem, list[StockEvent]] = defaultdict(list)
    for event in events:
        events_by_item[event.item].append(event)
    changed_events = []
    for item, item_events in events_by_item.items():
        changed_events += fold_events(change.household, item, item_events)
    upsert_rows(StockEvent, changed_events)
    purchased_items = {event.item for event in events if event.kind == StockEventKind.PURCHASE}
    refresh_purchase_estimates(change.household, purchased_items)
    save_items(change, events_by_item)
