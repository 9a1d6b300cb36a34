"""Finds a ledger and the participants that its records may name."""

from uuid import UUID

from django.db.models import Q, QuerySet

from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.trips import get_trip
from samaan.households.models import Participant, ParticipantStatus


def get_ledger(household_id: UUID, trip_id: UUID | None = None) -> Ledger:
    """Return the ledger; raise a 404 unless `trip_id` is None or a trip of the household."""
    if trip_id is not None:
        get_trip(household_id, trip_id)
    return Ledger(household_id, trip_id)


def select_current_participants(ledger: Ledger) -> QuerySet[Participant]:
    """Select the participants that a new expense may name."""
    if ledger.trip_id is None:
        condition = Q(status=ParticipantStatus.MEMBER)
    else:
        condition = Q(trips=ledger.trip_id) & ~Q(status=ParticipantStatus.FORMER)
    return Participant.objects.filter(condition, household_id=ledger.household_id)
