from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from samaan.core.errors import NotFoundError
from samaan.expenses.models import RecurringExpense
from samaan.expenses.recurrence import compute_monthly_amount
from samaan.households.models import Membership


@dataclass(frozen=True)
class RecurringOverview:
    results: list[RecurringExpense]
    monthly_total_paise: int
    my_monthly_share_paise: int


def select_recurring_expenses(household_id: UUID) -> QuerySet[RecurringExpense]:
    return (
        RecurringExpense.objects.filter(household_id=household_id)
        .select_related("payer")
        .prefetch_related("shares__participant")
        .order_by("next_date", "-amount_paise", "id")
    )


def get_recurring_expense(household_id: UUID, recurring_expense_id: UUID) -> RecurringExpense:
    try:
        return select_recurring_expenses(household_id).get(id=recurring_expense_id)
    except RecurringExpense.DoesNotExist:
        raise NotFoundError("This recurring bill no longer exists.") from None


def get_recurring_overview(viewer: Membership) -> RecurringOverview:
    recurring_expenses = list(select_recurring_expenses(viewer.household_id))
    active_expenses = [
        recurring for recurring in recurring_expenses if not recurring.is_effectively_paused
    ]
    return RecurringOverview(
        results=recurring_expenses,
        monthly_total_paise=sum(
            compute_monthly_amount(recurring.amount_paise, recurring.frequency)
            for recurring in active_expenses
        ),
        my_monthly_share_paise=sum(
            compute_monthly_amount(share.amount_paise, recurring.frequency)
            for recurring in active_expenses
            for share in recurring.shares.all()
            if share.participant_id == viewer.participant_id
        ),
    )
