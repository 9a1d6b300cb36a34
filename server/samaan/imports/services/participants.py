"""Resolves each name in a file to a participant of the ledger."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from samaan.core.errors import InvalidInputError
from samaan.expenses.models import Balance
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.guests import select_guests
from samaan.expenses.selectors.trips import get_trip
from samaan.expenses.services.checks import require_in_ledger
from samaan.expenses.services.trips import create_guest, save_trip
from samaan.households.changes import HouseholdChange
from samaan.households.models import MAX_GUEST_NAME_LENGTH, Participant, ParticipantStatus
from samaan.imports.services.imported_files import get_id_namespace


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


def find_guest_by_name(ledger: Ledger, guest_name: str) -> Participant | None:
    guests = select_guests(ledger.household_id).filter(guest_name__iexact=guest_name)
    if ledger.trip_id:
        return guests.filter(trips=ledger.trip_id).first()
    return guests.filter(balance__in=Balance.objects.filter(ledger.row_filter)).first()


def get_or_create_guest(
    change: HouseholdChange, ledger: Ledger, name: str, person_key: str
) -> Participant:
    """Reuse the guest with this key or name, so that a later export extends their balance."""
    guest_name = name[:MAX_GUEST_NAME_LENGTH]
    guest_id = uuid5(get_id_namespace(ledger), person_key)
    earlier_guest = Participant.objects.filter(household=change.household, id=guest_id).first()
    if earlier_guest and earlier_guest.status == ParticipantStatus.GUEST:
        return earlier_guest
    # A guest who was merged into a member keeps the derived id.
    unused_id = None if earlier_guest else guest_id
    return find_guest_by_name(ledger, guest_name) or create_guest(change, guest_name, unused_id)


def resolve_participants(
    change: HouseholdChange,
    ledger: Ledger,
    names: Sequence[str],
    person_keys: Sequence[str],
    chosen_ids: Sequence[UUID | None],
) -> list[UUID]:
    """Return `chosen_ids` with a guest for each None, and add them to the ledger's trip."""
    resolved_ids = [
        chosen_id or get_or_create_guest(change, ledger, name, person_key).id
        for name, person_key, chosen_id in zip(names, person_keys, chosen_ids, strict=True)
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
