from collections.abc import Sequence
from datetime import date
from typing import NotRequired, TypedDict, Unpack
from uuid import UUID, uuid4

from samaan.core.errors import ConflictError, InvalidInputError
from samaan.expenses.limits import MAX_PARTICIPANT_COUNT
from samaan.expenses.models import Trip
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.trips import get_trip, list_recorded_participant_ids
from samaan.expenses.services.checks import require_in_ledger
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Participant, ParticipantStatus


class TripFields(TypedDict):
    name: str
    start_date: date
    end_date: date
    cover: NotRequired[str]


def create_guest(
    change: HouseholdChange, guest_name: str, guest_id: UUID | None = None
) -> Participant:
    return Participant.objects.create(
        id=guest_id or uuid4(),
        household=change.household,
        guest_name=guest_name,
        status=ParticipantStatus.GUEST,
        change_sequence=change.sequence,
    )


def validate_participant_ids(trip: Trip, participant_ids: Sequence[UUID]) -> None:
    if len(set(participant_ids)) < len(participant_ids):
        raise InvalidInputError(
            "Each person can be added only once.",
            code="repeated_participant",
            field="participant_ids",
        )
    members_and_guests = Participant.objects.filter(household_id=trip.household_id).exclude(
        status=ParticipantStatus.FORMER
    )
    allowed_ids = {person.id for person in [*members_and_guests, *trip.participants.all()]}
    household_ledger = Ledger(trip.household_id)
    for participant_id in participant_ids:
        require_in_ledger(household_ledger, allowed_ids, participant_id, field="participant_ids")

    dropped_ids = list_recorded_participant_ids(trip) - set(participant_ids)
    if dropped_participant := trip.participants.filter(id__in=dropped_ids).first():
        raise InvalidInputError(
            f"{dropped_participant.name} has expenses or payments on this trip and must stay.",
            code="participant_has_expenses",
            field="participant_ids",
        )


def validate_guest_names(participant_ids: Sequence[UUID], guest_names: Sequence[str]) -> None:
    kept_guests = Participant.objects.filter(id__in=participant_ids, status=ParticipantStatus.GUEST)
    used_names = {guest.guest_name.casefold() for guest in kept_guests}
    for guest_name in guest_names:
        if guest_name.casefold() in used_names:
            raise InvalidInputError(
                f"{guest_name} is already on this trip. Add an initial to tell them apart.",
                code="repeated_participant",
                field="guest_names",
            )
        used_names.add(guest_name.casefold())


def save_trip(
    change: HouseholdChange,
    trip: Trip,
    participant_ids: Sequence[UUID],
    guest_names: Sequence[str] = (),
) -> Trip:
    """Save `trip` with exactly `participant_ids` and one new guest for each of `guest_names`."""
    if trip.end_date < trip.start_date:
        raise InvalidInputError("The trip can't end before it starts.", field="end_date")
    if not 1 <= len(participant_ids) + len(guest_names) <= MAX_PARTICIPANT_COUNT:
        raise InvalidInputError(
            f"A trip has 1 to {MAX_PARTICIPANT_COUNT} people.", field="participant_ids"
        )
    trip.change_sequence = change.sequence
    trip.save()
    validate_participant_ids(trip, participant_ids)
    validate_guest_names(participant_ids, guest_names)
    guests = [create_guest(change, guest_name) for guest_name in guest_names]
    trip.participants.set([*Participant.objects.filter(id__in=participant_ids), *guests])
    change.mark_ledger_changed()
    return trip


def create_trip(
    change: HouseholdChange,
    *,
    id: UUID,
    participant_ids: Sequence[UUID],
    guest_names: Sequence[str] = (),
    **fields: Unpack[TripFields],
) -> Trip:
    """Create the trip and its guests. A repeated `id` changes nothing."""
    if created_trip := find_created_row(change, Trip, id):
        return created_trip
    trip = Trip(id=id, household=change.household, **fields)
    return save_trip(change, trip, participant_ids, guest_names)


def update_trip(
    change: HouseholdChange,
    trip_id: UUID,
    *,
    participant_ids: Sequence[UUID],
    guest_names: Sequence[str] = (),
    **fields: Unpack[TripFields],
) -> Trip:
    trip = get_trip(change.household.id, trip_id)
    for name, value in fields.items():
        setattr(trip, name, value)
    return save_trip(change, trip, participant_ids, guest_names)


def delete_trip(change: HouseholdChange, trip_id: UUID) -> None:
    trip = get_trip(change.household.id, trip_id)
    if list_recorded_participant_ids(trip):
        raise ConflictError(
            "A trip with expenses or payments can't be deleted.", code="trip_has_expenses"
        )
    trip.is_deleted = True
    trip.change_sequence = change.sequence
    trip.save(update_fields=["is_deleted", "change_sequence"])
    change.mark_ledger_changed()
