"""Resolves each name in a file to a participant of the ledger."""

from collections.abc import Sequence
from uuid import UUID

from samaan.core.errors import InvalidInputError
from samaan.expenses.models import Balance
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.trips import get_trip
from samaan.expenses.services.checks import require_in_ledger
from samaan.expenses.services.trips import create_guest, save_trip
from samaan.households.changes import HouseholdChange
from samaan.households.models import MAX_GUEST_NAME_LENGTH, Participant, ParticipantStatus


def validate_chosen_ids(
    household_id: UUID, names: Sequence[str], chosen_ids: Sequence[UUID | None]
) -> None:
    if len(chosen_ids) != len(names):
        raise InvalidInputError(
            f"Choose who each of the {len(names)} people in the file is.", field="participant_ids"
        )
    participants = Participant.objects.filter(household_id=household_id)
    known_ids = set(participants.values_list("id", flat=True))
    for chosen_id in filter(None, chosen_ids):
        require_in_ledger(Ledger(household_id), known_ids, chosen_id, field="participant_ids")


def get_or_create_guest(change: HouseholdChange, ledger: Ledger, name: str) -> Participant:
    """Reuse the ledger's guest of this name, so that a later export extends their balance."""
    guest_name = name[:MAX_GUEST_NAME_LENGTH]
    guests = Participant.objects.filter(
        household_id=ledger.household_id,
        status=ParticipantStatus.GUEST,
        guest_name__iexact=guest_name,
    )
    if ledger.trip_id:
        guests = guests.filter(trips=ledger.trip_id)
    else:
        guests = guests.filter(balance__in=Balance.objects.filter(ledger.row_filter))
    return guests.first() or create_guest(change, guest_name)


def resolve_participants(
    change: HouseholdChange, ledger: Ledger, names: Sequence[str], chosen_ids: Sequence[UUID | None]
) -> list[UUID]:
    """Return `chosen_ids` with a guest for each None, and add them to the ledger's trip."""
    resolved_ids = [
        chosen_id or get_or_create_guest(change, ledger, name).id
        for name, chosen_id in zip(names, chosen_ids, strict=True)
    ]
    participant_ids = set(resolved_ids)
    if len(participant_ids) < len(names):
        raise InvalidInputError(
            "Choose a different person for each name.",
            code="repeated_participant",
            field="participant_ids",
        )
    if ledger.trip_id:
        trip = get_trip(ledger.household_id, ledger.trip_id)
        participant_ids.update(trip.participants.values_list("id", flat=True))
        save_trip(change, trip, list(participant_ids))
    return resolved_ids
