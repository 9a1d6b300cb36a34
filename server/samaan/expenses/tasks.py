from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from samaan.expenses.models import RecurringExpense
from samaan.expenses.services.recurring import create_due_expenses
from samaan.households.changes import begin_change
from samaan.households.errors import NoHouseholdError


@shared_task
def create_household_due_expenses(household_id: str) -> None:
    # The household can be deleted while the task is queued.
    with suppress(NoHouseholdError), begin_change(UUID(household_id)) as change:
        create_due_expenses(change)


@shared_task
def enqueue_due_recurring_expenses() -> None:
    """Enqueue one task for each household that has a recurring expense due in its time zone."""
    # No time zone is more than a day ahead of UTC.
    latest_local_date = timezone.now().date() + timedelta(days=1)
    candidates = RecurringExpense.objects.filter(is_paused=False, next_date__lte=latest_local_date)
    due_household_ids = {
        recurring.household_id
        for recurring in candidates.select_related("household").iterator()
        if recurring.next_date <= recurring.household.get_local_date()
    }
    for household_id in due_household_ids:
        create_household_due_expenses.delay(str(household_id))
