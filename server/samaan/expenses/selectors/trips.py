from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q, QuerySet, Sum

from samaan.core.errors import NotFoundError
from samaan.expenses.models import Balance, Expense, Settlement, Share, Trip
from samaan.households.models import Membership


@dataclass(frozen=True)
class TripSummary:
    trip_id: UUID
    total_paise: int
    expense_count: int
    my_balance_paise: int
    is_settled: bool


def get_trip(household_id: UUID, trip_id: UUID) -> Trip:
    try:
        return Trip.objects.get(household_id=household_id, id=trip_id, is_deleted=False)
    except Trip.DoesNotExist:
        raise NotFoundError("This trip no longer exists.", field="trip_id") from None


def list_changed_trips(household_id: UUID, since: int) -> QuerySet[Trip]:
    """Return the trips changed after the cursor `since`. A first sync gets no tombstones."""
    trips = Trip.objects.filter(household_id=household_id, change_sequence__gt=since)
    if since == 0:
        trips = trips.filter(is_deleted=False)
    return trips.prefetch_related("participants")


def list_recorded_participant_ids(trip: Trip) -> set[UUID]:
    """Return everyone whom the trip's expenses and settlements name."""
    expenses = Expense.objects.filter(trip=trip, deleted_at=None)
    settlements = Settlement.objects.filter(trip=trip, is_undone=False)
    shares = Share.objects.filter(expense__in=expenses).order_by()
    return {
        *expenses.values_list("payer_id", flat=True).distinct(),
        *shares.values_list("participant_id", flat=True).distinct(),
        *settlements.values_list("payer_id", flat=True).distinct(),
        *settlements.values_list("payee_id", flat=True).distinct(),
    }


def list_trip_summaries(viewer: Membership) -> list[TripSummary]:
    open_balances = Balance.objects.filter(household_id=viewer.household_id).exclude(amount_paise=0)
    unsettled_trip_ids = {balance.trip_id for balance in open_balances}
    my_balance_by_trip_id = {
        balance.trip_id: balance.amount_paise
        for balance in open_balances
        if balance.participant_id == viewer.participant_id
    }
    is_counted = Q(expense__deleted_at=None)
    trips = (
        Trip.objects.filter(household_id=viewer.household_id, is_deleted=False)
        .annotate(
            total_paise=Sum("expense__amount_paise", filter=is_counted, default=0),
            expense_count=Count("expense", filter=is_counted),
        )
        .order_by("-start_date", "id")
    )
    return [
        TripSummary(
            trip_id=trip.id,
            total_paise=trip.total_paise,
            expense_count=trip.expense_count,
            my_balance_paise=my_balance_by_trip_id.get(trip.id, 0),
            is_settled=trip.id not in unsettled_trip_ids,
        )
        for trip in trips
    ]
