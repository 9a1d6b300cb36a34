from uuid import UUID

from django.db.models import QuerySet

from samaan.households.models import Household
from samaan.pantry.models import StockEvent
from samaan.pantry.selectors.items import get_active_item


def select_item_history(household: Household, item_id: UUID) -> QuerySet[StockEvent]:
    """Select the item's events, newest first."""
    events = get_active_item(household, item_id).stock_events.filter(is_voided=False)
    return events.defer("state_after").order_by("-at", "-sort_index")
