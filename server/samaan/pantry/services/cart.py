from decimal import Decimal
from typing import Any
from uuid import UUID

from samaan.catalog.selectors import classify_name
from samaan.core.errors import ConflictError, NotFoundError
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import DuplicateIdError, find_created_row
from samaan.households.models import Membership
from samaan.pantry.choices import CartLineStatus, StockEventSource
from samaan.pantry.models import CartLine, PantryItem, StockEvent
from samaan.pantry.models.cart import RECENT_PURCHASE_PERIOD
from samaan.pantry.selectors.cart import (
    find_duplicate_line,
    follow_merges,
    get_open_lines,
    get_surviving_line,
)
from samaan.pantry.selectors.items import get_item, require_active_item
from samaan.pantry.services.event_log import save_events
from samaan.pantry.services.items import create_empty_item
from samaan.pantry.services.rows import resolve_field_writes
from samaan.pantry.services.stock import build_old_stock_event, build_purchase_event
from samaan.pantry.services.suggestions import save_items
from samaan.pantry.services.units import convert_for_item


def assign_appearance(line: CartLine) -> None:
    appearance = line.item or classify_name(line.name)
    line.category = appearance.category
    line.image_key = appearance.image_key


def write_line_fields(
    change: HouseholdChange, actor: Membership, line: CartLine, values: dict[str, Any]
) -> None:
    """Set, in memory, the `values` that no later write has superseded."""
    for name, value in resolve_field_writes(line, values, change.occurred_at).items():
        setattr(line, name, value)
    if line.status == CartLineStatus.OPEN:
        line.bought_by_id = line.bought_at = None
    elif line.bought_at is None:
        line.bought_by_id = actor.participant_id
        line.bought_at = change.occurred_at


def save_line(
    change: HouseholdChange,
    line: CartLine,
    event: StockEvent | None = None,
    *,
    was_open: bool = False,
) -> None:
    """Store `line`, its changed purchase `event`, and their effect on the line's item."""
    line.change_sequence = change.sequence
    line.save()
    if line.item is None:
        return
    # An item has at most one open line.
    if was_open or line.is_open:
        line.item.has_open_line = line.is_open
    if event is None:
        save_items(change, [line.item])
    else:
        event.item = line.item
        save_events(change, [event])


def reconcile_purchase(
    change: HouseholdChange, actor: Membership, line: CartLine
) -> StockEvent | None:
    """Make the line's purchase event agree with the line; return the event if it changed."""
    if line.item is None:
        return None
    event = line.purchase_event
    if event is not None and event.source == StockEventSource.BILL:
        # The bill's event stays as it is. A tick long after it is another purchase.
        if line.bought_at is None or line.bought_at - event.at <= RECENT_PURCHASE_PERIOD:
            return None
        event = None
    if line.status == CartLineStatus.OPEN:
        line.purchase_event = None
        if event is not None:
            event.is_voided = True
        return event
    quantity = convert_for_item(line.item, line.quantity, line.unit)
    event = event or build_purchase_event(change, actor, line.item, quantity, StockEventSource.CART)
    event.delta = quantity
    line.purchase_event = event
    return event


def create_cart_line(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    name: str,
    quantity: Decimal,
    unit: str,
    source: str,
    item_id: UUID | None = None,
) -> CartLine:
    """Return the new line, or the item's existing line after merging the new one into it."""
    if existing_line := find_created_row(change, CartLine, id):
        return follow_merges(existing_line)
    item = get_item(change.household, item_id) if item_id else None
    line = CartLine(
        id=id,
        household=change.household,
        item=item if item and not item.is_deleted else None,
        name=name,
        source=source,
        added_by_id=actor.participant_id,
        created_at=change.occurred_at,
    )
    amount = {"quantity": quantity, "unit": unit}
    write_line_fields(change, actor, line, amount)
    assign_appearance(line)
    if line.item and (surviving_line := find_duplicate_line(line.item, change.occurred_at)):
        line.merged_into = surviving_line
        line.is_deleted = True
        if surviving_line.status == CartLineStatus.OPEN:
            write_line_fields(change, actor, surviving_line, amount)
            surviving_line.change_sequence = change.sequence
            surviving_line.save()
    save_line(change, line)
    return follow_merges(line)


def merge_reopened_line(change: HouseholdChange, line: CartLine) -> None:
    """Merge an unticked `line` into the open line that its item has gained since the tick."""
    surviving_line = get_open_lines(line.item).first() if line.item else None
    if surviving_line is None:
        return
    line.merged_into = surviving_line
    line.is_deleted = True
    # A delayed tick that is older than this untick must not tick the surviving line.
    resolve_field_writes(surviving_line, {"status": CartLineStatus.OPEN}, change.occurred_at)
    surviving_line.save(update_fields=["field_timestamps"])


def update_cart_line(
    change: HouseholdChange, actor: Membership, *, id: UUID, **values: Any
) -> None:
    """Apply the fields of UpdateCartLineSerializer. A tick stocks the line's item."""
    line = get_surviving_line(change.household, id)
    if line.is_deleted:
        if all(getattr(line, name) == value for name, value in values.items()):
            return
        raise NotFoundError(f"{line.name} was removed from the cart.", code="line_deleted")
    was_open = line.is_open
    write_line_fields(change, actor, line, values)
    if "name" in values:
        assign_appearance(line)
    if line.is_open and not was_open:
        merge_reopened_line(change, line)
    save_line(change, line, reconcile_purchase(change, actor, line), was_open=was_open)


def delete_cart_line(change: HouseholdChange, actor: Membership, *, id: UUID) -> None:
    """Leave a tombstone. Clearing a bought line keeps its purchase."""
    line = get_surviving_line(change.household, id)
    was_open = line.is_open
    line.is_deleted = True
    save_line(change, line, was_open=was_open)


def get_bought_line(change: HouseholdChange, line_id: UUID) -> CartLine:
    line = get_surviving_line(change.household, line_id)
    if line.status != CartLineStatus.BOUGHT:
        raise ConflictError(f"{line.name} isn't ticked as bought.", code="line_not_bought")
    return line


def finish_old_stock(
    change: HouseholdChange, actor: Membership, *, id: UUID, event_id: UUID
) -> None:
    """Record that the item of a bought line had run out before that purchase."""
    line = get_bought_line(change, id)
    if StockEvent.objects.filter(pk=event_id).exists():
        raise DuplicateIdError
    if line.purchase_event is None or line.purchase_event.is_initial_purchase:
        return
    event = build_old_stock_event(actor, line.purchase_event)
    event.id = event_id
    save_line(change, line, event)


def stock_cart_line(change: HouseholdChange, actor: Membership, *, id: UUID, item_id: UUID) -> None:
    """Stock a bought line that has no item into `item_id`, which is created if it is new."""
    line = get_bought_line(change, id)
    if line.item_id is not None:
        return
    item = find_created_row(change, PantryItem, item_id) or create_empty_item(
        change, id=item_id, name=line.name, category=line.category, unit=line.unit
    )
    line.item = require_active_item(item)
    assign_appearance(line)
    save_line(change, line, reconcile_purchase(change, actor, line))
