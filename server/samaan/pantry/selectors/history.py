from dataclasses import dataclass
from uuid import UUID

from rest_framework.generics import get_object_or_404

from samaan.households.models import Household
from samaan.pantry.models import StockEvent
from samaan.pantry.selectors.items import get_active_item

HISTORY_PAGE_SIZE = 100


@dataclass(frozen=True)
class HistoryPage:
    results: list[StockEvent]
    next: UUID | None


def get_history_page(
    household: Household, *, item_id: UUID, cursor: UUID | None = None
) -> HistoryPage:
    """Return the item's events, newest first, starting at the event whose id is `cursor`."""
    item = get_active_item(household, item_id)
    events = item.stock_events.filter(is_voided=False).defer("state_after")
    if cursor is not None:
        first_event = get_object_or_404(item.stock_events.all(), pk=cursor)
        events = events.filter(at__lte=first_event.at).exclude(
            at=first_event.at, sort_index__gt=first_event.sort_index
        )
    results = list(events.order_by("-at", "-sort_index")[: HISTORY_PAGE_SIZE + 1])
    next_cursor = results.pop().id if len(results) > HISTORY_PAGE_SIZE else None
    return HistoryPage(results, next_cursor)
