from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from samaan.core.errors import NotFoundError
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import DuplicateIdError
from samaan.households.models import Membership
from samaan.pantry.choices import StockEventKind, StockEventSource
from samaan.pantry.models import PantryItem, StockEvent
from samaan.pantry.selectors.items import get_items_by_id, require_active_item
from samaan.pantry.services.event_log import save_events
from samaan.pantry.services.units import convert_for_item


def build_purchase_event(
    change: HouseholdChange, actor: Membership, item: PantryItem, quantity: Decimal, source: str
) -> StockEvent:
    return StockEvent(
        item=item,
        participant_id=actor.participant_id,
        kind=StockEventKind.PURCHASE,
        source=source,
        delta=quantity,
        at=change.occurred_at,
    )


def build_old_stock_event(actor: Membership, purchase: StockEvent) -> StockEvent:
    """Return a count of zero that sorts just before `purchase`."""
    # At an equal time, a stored purchase would sort before the new count.
    offset = timedelta.resolution if purchase.sort_index else timedelta()
    return StockEvent(
        item=purchase.item,
        participant_id=actor.participant_id,
        kind=StockEventKind.CORRECTION,
        source=purchase.source,
        counted_quantity=Decimal(0),
        at=purchase.at - offset,
    )


def build_entered_event(
    change: HouseholdChange, actor: Membership, item: PantryItem, entry: Mapping[str, Any]
) -> StockEvent:
    at: datetime = entry.get("at", change.occurred_at)
    event = StockEvent(
        id=entry["id"],
        item=require_active_item(item),
        participant_id=actor.participant_id,
        kind=entry["kind"],
        source=entry.get("source", StockEventSource.MANUAL),
        at=min(at, change.occurred_at),
    )
    unit = entry.get("unit")
    if "counted_quantity" in entry:
        event.counted_quantity = convert_for_item(item, entry["counted_quantity"], unit)
    else:
        event.delta = convert_for_item(item, entry["delta"], unit)
    return event


def create_stock_events(
    change: HouseholdChange, actor: Membership, entries: Sequence[Mapping[str, Any]]
) -> list[StockEvent]:
    """Record `entries` of CreateStockEventSerializer. A repeated id returns its stored event."""
    item_by_id = get_items_by_id(change.household, [entry["item_id"] for entry in entries])
    event_by_id = StockEvent.objects.in_bulk([entry["id"] for entry in entries])
    new_events = []
    for entry in entries:
        if entry["id"] not in event_by_id:
            event = build_entered_event(change, actor, item_by_id[entry["item_id"]], entry)
            event_by_id[event.id] = event
            new_events.append(event)
        elif event_by_id[entry["id"]].item_id != entry["item_id"]:
            raise DuplicateIdError
    save_events(change, new_events)
    return [event_by_id[entry["id"]] for entry in entries]


def create_stock_event(change: HouseholdChange, actor: Membership, **entry: Any) -> StockEvent:
    return create_stock_events(change, actor, [entry])[0]


def record_uses(
    change: HouseholdChange, actor: Membership, uses: Sequence[Mapping[str, Any]]
) -> list[StockEvent]:
    """Record the ingredients of a cooked recipe, as validated by StockUseSerializer."""
    shared_values = {"kind": StockEventKind.USE, "source": StockEventSource.RECIPE}
    entries = [{**use, **shared_values, "delta": -use["quantity"]} for use in uses]
    return create_stock_events(change, actor, entries)


def void_stock_event(change: HouseholdChange, actor: Membership, *, id: UUID) -> None:
    event = StockEvent.objects.filter(item__household=change.household, pk=id).first()
    if event is None:
        raise NotFoundError("There is nothing to undo.", code="stock_event_not_found")
    if not event.is_voided:
        event.is_voided = True
        save_events(change, [event])
