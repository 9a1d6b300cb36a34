"""Stocks the ticked lines of a saved bill."""

from collections.abc import Collection, Iterable, Sequence
from datetime import date
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from samaan.households.changes import HouseholdChange
from samaan.households.models import Household, Membership
from samaan.pantry.choices import CartLineStatus, StockEventKind, StockEventSource
from samaan.pantry.models import CartLine, PantryItem, StockEvent
from samaan.pantry.selectors.cart import get_open_lines
from samaan.pantry.services.bill_items import BillLine, resolve_line_items
from samaan.pantry.services.cart import write_line_fields
from samaan.pantry.services.event_log import save_events
from samaan.pantry.services.rows import upsert_rows
from samaan.pantry.services.stock import build_old_stock_event, build_purchase_event
from samaan.pantry.services.units import convert_for_item


def get_claimed_cart_events(
    household: Household, lines: Iterable[BillLine]
) -> dict[tuple[UUID | None, UUID], StockEvent]:
    """Return the cart purchases marked "Already added", by (event id, item id)."""
    events = StockEvent.objects.filter(
        pk__in=[line["cart_purchase_id"] for line in lines if line.get("cart_purchase_id")],
        item__household=household,
        kind=StockEventKind.PURCHASE,
        source=StockEventSource.CART,
        is_voided=False,
    )
    return {(event.id, event.item_id): event for event in events}


def build_finished_events(
    actor: Membership, finished_items: Collection[PantryItem], purchases: Sequence[StockEvent]
) -> list[StockEvent]:
    """Return a count of zero just before the first of `purchases` of each of `finished_items`."""
    events = []
    for item in finished_items:
        purchase = min((event for event in purchases if event.item is item), key=attrgetter("at"))
        if item.stock_event_count > 0 and not purchase.is_initial_purchase:
            events.append(build_old_stock_event(actor, purchase))
    return events


def mark_open_lines_bought(
    change: HouseholdChange, actor: Membership, purchases: Iterable[StockEvent]
) -> None:
    purchase_by_item_id: dict[UUID | None, StockEvent] = {
        purchase.item_id: purchase for purchase in purchases
    }
    cart_lines = list(get_open_lines(*(event.item for event in purchase_by_item_id.values())))
    for cart_line in cart_lines:
        # A line added after a queued bill was saved is for the next purchase.
        if cart_line.created_at <= change.occurred_at:
            write_line_fields(change, actor, cart_line, {"status": CartLineStatus.BOUGHT})
        if cart_line.status == CartLineStatus.BOUGHT:
            cart_line.purchase_event = purchase_by_item_id[cart_line.item_id]
            cart_line.purchase_event.item.has_open_line = False
            cart_line.change_sequence = change.sequence
    upsert_rows(CartLine, cart_lines)


def copy_quantities_to_cart_lines(change: HouseholdChange, purchases: Sequence[StockEvent]) -> None:
    """Make each line that `purchases` bought show the quantity on the bill."""
    purchase_by_id: dict[UUID | None, StockEvent] = {event.id: event for event in purchases}
    cart_lines = list(CartLine.objects.filter(purchase_event__in=purchases, is_deleted=False))
    for cart_line in cart_lines:
        purchase = purchase_by_id[cart_line.purchase_event_id]
        cart_line.quantity, cart_line.unit = purchase.delta, purchase.item.unit
        cart_line.change_sequence = change.sequence
    upsert_rows(CartLine, cart_lines)


def remember_price(item: PantryItem, price_paise: int, quantity: Decimal, bill_date: date) -> None:
    """Set the item's last price, unless the line was free or a newer bill has set it."""
    if price_paise > 0 and bill_date >= (item.last_price_date or bill_date):
        item.last_price_paise = price_paise
        item.last_price_quantity = quantity
        item.last_price_date = bill_date


def stock_bill_lines(
    change: HouseholdChange, actor: Membership, lines: Sequence[BillLine], bill_date: date
) -> list[PantryItem | None]:
    """Return the item of each of `lines`, or None where `add_to_pantry` is not set."""
    line_by_index = {index: line for index, line in enumerate(lines) if line.get("add_to_pantry")}
    if not line_by_index:
        return [None] * len(lines)
    bill_date = min(bill_date, change.household.get_local_date(change.occurred_at))
    item_by_index = resolve_line_items(change, line_by_index)
    cart_events = get_claimed_cart_events(change.household, line_by_index.values())

    purchases, finished_items = [], set()
    for index, line in line_by_index.items():
        item = item_by_index[index]
        item.pack_size = line.get("pack_size") or item.pack_size
        quantity = convert_for_item(item, line["quantity"], line["unit"], f"lines.{index}.")
        remember_price(item, line["price_paise"], quantity, bill_date)
        if line.get("is_old_stock_finished"):
            finished_items.add(item)
        if event := cart_events.pop((line.get("cart_purchase_id"), item.id), None):
            event.item, event.delta, event.source = item, quantity, StockEventSource.BILL
        else:
            event = build_purchase_event(change, actor, item, quantity, StockEventSource.BILL)
        event.bill_date = bill_date
        purchases.append(event)

    mark_open_lines_bought(change, actor, [event for event in purchases if not event.sort_index])
    save_events(change, [*build_finished_events(actor, finished_items, purchases), *purchases])
    copy_quantities_to_cart_lines(change, purchases)
    return [item_by_index.get(index) for index in range(len(lines))]
