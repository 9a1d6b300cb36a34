from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta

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
    item.last_purchase_date = daily_purchases[-1].local_date if daily_purchases else None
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
    events = StockEvent.objects.filter(kind=StockEventKind.PURCHASE, is_voided=False)
    rows = events.order_by("-at", "-sort_index").values_list("item_id", "at", "bill_date", "delta")
    first_query, *other_queries = (
        rows.filter(item_id=item.id)[:MAX_PURCHASE_EVENT_COUNT] for item in items
    )
    purchases_by_item_id = defaultdict(list)
    for item_id, at, bill_date, quantity in first_query.union(*other_queries, all=True):
        purchase_date = bill_date or household.get_local_date(at)
        purchases_by_item_id[item_id].append(Purchase(purchase_date, quantity))
    for item in items:
        set_purchase_estimate(item, sum_purchases_by_day(purchases_by_item_id[item.id]))
