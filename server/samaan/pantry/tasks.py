from contextlib import suppress
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from samaan.households.changes import begin_change
from samaan.households.errors import NoHouseholdError
from samaan.households.models import Household
from samaan.pantry.services.weekly import run_weekly_refresh


@shared_task
def refresh_household(household_id: str) -> None:
    # The household can be deleted while the task is queued.
    with suppress(NoHouseholdError), begin_change(UUID(household_id)) as change:
        run_weekly_refresh(change)


@shared_task
def enqueue_weekly_refreshes() -> None:
    """Enqueue the Monday job of each household that is due, however long it has been due."""
    households = Household.objects.exclude(weekly_refresh__due_at__gt=timezone.now())
    for household_id in households.values_list("id", flat=True).iterator():
        refresh_household.delay(str(household_id))
