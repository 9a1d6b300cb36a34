"""Transferring ownership and ending a membership."""

from uuid import UUID

from django.db import transaction

from samaan.core.errors import ConflictError, NotFoundError
from samaan.households.changes import HouseholdChange
from samaan.households.models import Household, Membership, Participant, ParticipantStatus
from samaan.households.permissions import require_owner
from samaan.households.publication import publish_membership_end
from samaan.households.services.settings import regenerate_invite


def require_member(household: Household, user_id: UUID) -> None:
    if not household.memberships.filter(user_id=user_id).exists():
        raise NotFoundError("This person is not in your household.")


def end_membership(change: HouseholdChange, user_id: UUID) -> None:
    """Revoke the user's access. Their participant, and so their history, stays."""
    household = change.household
    household.memberships.filter(user_id=user_id).delete()
    Participant.objects.filter(household=household, user_id=user_id).update(
        status=ParticipantStatus.FORMER, change_sequence=change.sequence
    )
    # Balances and recurring expenses depend on who is a member.
    change.mark_ledger_changed()
    transaction.on_commit(lambda: publish_membership_end(household.id, user_id), robust=True)


def transfer_ownership(change: HouseholdChange, actor: Membership, *, user_id: UUID) -> None:
    require_owner(change.household, actor)
    require_member(change.household, user_id)
    change.household.owner_id = user_id
    change.household.save(update_fields=["owner"])


def remove_member(change: HouseholdChange, actor: Membership, *, user_id: UUID) -> None:
    require_owner(change.household, actor)
    if user_id == actor.user_id:
        raise ConflictError("The owner can't be removed.", code="cannot_remove_owner")
    require_member(change.household, user_id)
    end_membership(change, user_id)
    # The removed member knows the current code.
    regenerate_invite(change, actor)


def leave_household(
    change: HouseholdChange, actor: Membership, *, successor_id: UUID | None = None
) -> None:
    """End the actor's membership, and delete the household if they were its only member."""
    household = change.household
    if successor_id is not None:
        transfer_ownership(change, actor, user_id=successor_id)
    has_other_members = household.memberships.exclude(user_id=actor.user_id).exists()
    if has_other_members and household.owner_id == actor.user_id:
        raise ConflictError("Choose a new owner first.", code="successor_required")
    end_membership(change, actor.user_id)
    if not has_other_members:
        Household.objects.filter(pk=household.pk).delete()
