"""The Monday 09:00 job: suggestions, the stock check and old bought lines."""

from samaan.households.changes import HouseholdChange
from samaan.households.models import Household
from samaan.pantry.models import CartLine, PantryItem, WeeklyRefresh
from samaan.pantry.models.cart import RECENT_PURCHASE_PERIOD
from samaan.pantry.schedule import get_next_weekly_refresh
from samaan.pantry.selectors.items import get_active_items
from samaan.pantry.services.suggestions import evaluate_suggestion, save_items
from samaan.pantry.stock_check import StockCheckCandidate, select_least_certain_ids
from samaan.pantry.stock_state import decode_state


def build_stock_check_candidate(household: Household, item: PantryItem) -> StockCheckCandidate:
    counted_date = household.get_local_date(item.last_counted_at or item.created_at)
    observed_date = max(counted_date, decode_state(item.stock_state).last_use_date or counted_date)
    return StockCheckCandidate(
        item_id=item.id,
        category=item.category,
        quantity=item.quantity,
        daily_rate=item.daily_rate,
        purchase_interval_days=item.purchase_interval_days,
        unobserved_day_count=(household.get_local_date() - observed_date).days,
    )


def refresh_items(change: HouseholdChange) -> None:
    """Store only the items whose suggestion or stock check changes, to keep the sync small."""
    household = change.household
    items = list(get_active_items(household).order_by("name"))
    checked_ids = select_least_certain_ids(
        build_stock_check_candidate(household, item) for item in items
    )
    changed_items = []
    for item in items:
        requested_at = change.occurred_at if item.id in checked_ids else None
        is_suggested = evaluate_suggestion(household, item) is not None
        if (requested_at, is_suggested) != (item.stock_check_requested_at, item.is_suggested):
            item.stock_check_requested_at = requested_at
            changed_items.append(item)
    save_items(change, changed_items)


def run_weekly_refresh(change: HouseholdChange) -> None:
    """Run the job unless it has already run since the last Monday 09:00."""
    household, now = change.household, change.occurred_at
    if WeeklyRefresh.objects.filter(household=household, due_at__gt=now).exists():
        return
    refresh_items(change)
    CartLine.objects.filter(
        household=household, is_deleted=False, bought_at__lt=now - RECENT_PURCHASE_PERIOD
    ).update(is_deleted=True, change_sequence=change.sequence)
    WeeklyRefresh.objects.update_or_create(
        household=household, defaults={"due_at": get_next_weekly_refresh(now, household.time_zone)}
    )
