from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet, Sum

from samaan.core.errors import NotFoundError
from samaan.expenses.models import Balance, Trip
from samaan.households.models import Participant, ParticipantStatus


def select_guests(household_id: UUID) -> QuerySet[Participant]:
    return Participant.objects.filter(household_id=household_id, status=ParticipantStatus.GUEST)


def get_guest(household_id: UUID, guest_id: UUID) -> Participant:
    try:
        return select_guests(household_id).get(id=guest_id)
    except Participant.DoesNotExist:
        raise NotFoundError("This guest no longer exists.") from None


def select_mergeable_guests(household_id: UUID) -> QuerySet[Participant]:
    """Select the guests of any ledger, with `balance_paise` summed over the ledgers."""
    has_balance = Exists(Balance.objects.filter(participant=OuterRef("id")))
    has_trip = Exists(Trip.objects.filter(participants=OuterRef("id"), is_deleted=False))
    return (
        select_guests(household_id)
        .filter(has_balance | has_trip)
        .annotate(balance_paise=Sum("balance__amount_paise", default=0))
        .order_by("created_at", "id")
    )
