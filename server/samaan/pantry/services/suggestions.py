from collections.abc import Collection
from uuid import UUID

from django.utils import timezone

from samaan.households.changes import HouseholdChange
from samaan.households.models import Household, Membership
from samaan.pantry.choices import SuggestionReason
from samaan.pantry.models import PantryItem
from samaan.pantry.schedule import get_next_weekly_refresh
from samaan.pantry.selectors.items import get_item
from samaan.pantry.services.rows import upsert_rows
from samaan.pantry.suggestions import SuggestionInput, get_suggestion_reason


def evaluate_suggestion(household: Household, item: PantryItem) -> SuggestionReason | None:
    if item.is_deleted:
        return None
    dismissed_until = item.suggestion_dismissed_until
    suggestion_input = SuggestionInput(
        quantity=item.quantity,
        low_threshold=item.low_threshold,
        daily_rate=item.daily_rate,
        next_purchase_date=item.next_purchase_date,
        purchase_interval_days=item.purchase_interval_days,
        has_open_line=item.has_open_line,
        is_dismissed=dismissed_until is not None and dismissed_until > timezone.now(),
    )
    return get_suggestion_reason(suggestion_input, household.get_local_date())


def save_items(change: HouseholdChange, items: Collection[PantryItem]) -> None:
    """Store `items`, each with its suggestion re-evaluated. Every item write ends here."""
    for item in items:
        reason = evaluate_suggestion(change.household, item)
        item.is_suggested = reason is not None
        item.suggestion_reason = reason or item.suggestion_reason
        item.change_sequence = change.sequence
    upsert_rows(PantryItem, items)


def dismiss_suggestion(change: HouseholdChange, actor: Membership, *, item_id: UUID) -> None:
    """Hide the item's suggestion until its next purchase or the next Monday job."""
    item = get_item(change.household, item_id)
    dismissed_until = get_next_weekly_refresh(change.occurred_at, change.household.time_zone)
    item.suggestion_dismissed_until = max(
        dismissed_until, item.suggestion_dismissed_until or dismissed_until
    )
    save_items(change, [item])
