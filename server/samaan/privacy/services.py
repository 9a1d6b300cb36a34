"""Editing and deleting an account, in every household that displays it."""

from uuid import UUID

from django.db import transaction

from samaan.accounts.models import User
from samaan.accounts.services import lock_user
from samaan.households.changes import HouseholdChange, begin_change
from samaan.households.models import Participant
from samaan.households.services.members import leave_household
from samaan.privacy.tasks import enqueue_deletion_confirmation


def list_household_ids(user: User) -> list[UUID]:
    """Return the user's current and former households, in the order in which to lock them."""
    participants = Participant.objects.filter(user=user).order_by("household_id")
    return list(participants.values_list("household_id", flat=True))


def mark_participant_changed(change: HouseholdChange, user: User) -> None:
    """Make the household's replicas refetch the name and UPI ID of `user`."""
    Participant.objects.filter(household=change.household, user=user).update(
        change_sequence=change.sequence
    )


@transaction.atomic
def update_user(user: User, **changed_fields: str) -> User:
    lock_user(user)
    User.objects.filter(pk=user.pk).update(**changed_fields)
    for household_id in list_household_ids(user):
        with begin_change(household_id) as change:
            mark_participant_changed(change, user)
    return User.objects.get(pk=user.pk)


@transaction.atomic
def delete_user(user: User, *, successor_id: UUID | None = None) -> None:
    """Delete the user's personal data. Each of their participants becomes "Former member"."""
    lock_user(user)
    for household_id in list_household_ids(user):
        with begin_change(household_id) as change:
            mark_participant_changed(change, user)
            if membership := change.household.memberships.filter(user=user).first():
                leave_household(change, membership, successor_id=successor_id)
    User.objects.filter(pk=user.pk).delete()
    if user.email:
        transaction.on_commit(lambda: enqueue_deletion_confirmation(user.email), robust=True)
