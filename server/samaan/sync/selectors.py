"""The change feed."""

from typing import Any
from uuid import UUID

from samaan.core.errors import ConflictError
from samaan.core.serialization import serialize_object, serialize_objects
from samaan.expenses.selectors.trips import list_changed_trips
from samaan.expenses.serializers.trips import TripSerializer
from samaan.households.cursor_epochs import is_cursor_valid
from samaan.households.models import Household, Participant
from samaan.households.serializers import HouseholdSerializer, ParticipantSerializer
from samaan.pantry.selectors.replica import list_changed_items, list_changed_lines

COLLECTION_NAMES = ["participants", "pantry_items", "cart_lines", "suggestions", "trips"]


def check_replica(household: Household, since: int, household_id: UUID | None) -> None:
    """Raise a 409 if the caller's replica is another household's, or predates a restore."""
    if household_id not in (None, household.id) or not is_cursor_valid(household, since):
        raise ConflictError("Your pantry needs to be loaded again.", code="resync_required")


def list_changed_rows(household: Household, since: int) -> dict[str, Any]:
    # A row is read before the rows that it references, so a concurrent commit cannot leave a
    # reference dangling.
    cart_lines = list_changed_lines(household, since)
    pantry_items, suggestions = list_changed_items(household, since)
    trips = serialize_objects(TripSerializer, list_changed_trips(household.id, since))
    participants = Participant.objects.filter(household=household, change_sequence__gt=since)
    participants = participants.select_related("user").order_by("created_at")
    return {
        "participants": serialize_objects(ParticipantSerializer, participants),
        "pantry_items": pantry_items,
        "cart_lines": cart_lines,
        "suggestions": suggestions,
        "trips": trips,
    }


def get_changes(household: Household, since: int) -> dict[str, Any]:
    """Return the rows changed after `since`, in the shape of SyncChangesSerializer.

    `household` was read before the rows. A change that commits in between is above the returned
    cursor, so it is sent again rather than skipped.
    """
    if since == household.change_sequence:
        rows: dict[str, Any] = {name: [] for name in COLLECTION_NAMES}
    else:
        rows = list_changed_rows(household, since)
    return {
        "cursor": household.change_sequence,
        "ledger_version": household.ledger_version,
        "household": serialize_object(HouseholdSerializer, household),
        **rows,
    }
