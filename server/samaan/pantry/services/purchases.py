from collections.abc import Collection
from datetime import timedelta

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from samaan.households.models import Household
from samaan.pantry.choices import StockEventKind
from samaan.pantry.models import PantryItem, StockEvent
from samaan.pantry.purchase_interval import (
    MAX_INTERVAL_COUNT,
    Purchase,
    estimate_interval_days,
    get_usual_purchase_quantity,
    sum_purchases_by_day,
)

# Leaves room for several purchase events on one day.
MAX_PURCHASE_EVENT_COUNT = 3 * MAX_INTERVAL_COUNT


def set_purchase_estimate(item: PantryItem, daily_purchases: list[Purchase]) -> None:
    item.usual_purchase_quantity = get_usual_purchase_quantity(daily_purchases)
    interval_days = estimate_interval_days(daily_purchases, item.usual_duration_days)
    if interval_days is None or not daily_purchases:
        item.purchase_interval_days = item.next_purchase_date = None
        return
    item.purchase_interval_days = round(interval_days)
    item.next_purchase_date = daily_purchases[-1].local_date + timedelta(days=round(interval_days))


def refresh_purchase_estimates(household: Household, items: Collection[PantryItem]) -> None:
    """Recompute the purchase figures of the stored `items` in memory, with one query."""
    if not items:
        return
    recent_events = StockEvent.objects.filter(
        item=OuterRef("pk"), kind=StockEventKind.PURCHASE, is_voided=False
    ).order_by("-at", "-sort_index")[:MAX_PURCHASE_EVENT_COUNT]
    item_by_id = {item.id: item for item in items}
    rows = PantryItem.objects.filter(pk__in=item_by_id).values_list(
        "id",
        ArraySubquery(recent_events.values("at")),
        ArraySubquery(recent_events.values("delta")),
    )
    for item_id, instants, quantities in rows:
        purchases = map(Purchase, map(household.get_local_date, instants), quantities)
        set_purchase_estimate(item_by_id[item_id], sum_purchases_by_day(purchases))
