"""Creating a household and joining one."""

from django.db import transaction
from django.utils import timezone

from samaan.accounts.models import User
from samaan.accounts.services import lock_user
from samaan.core.errors import ConflictError
from samaan.households.changes import HouseholdChange, begin_change
from samaan.households.errors import InvalidInviteError
from samaan.households.invites import assign_new_invite, normalize_invite_code
from samaan.households.models import Household, Membership, Participant, ParticipantStatus


def add_member(change: HouseholdChange, user: User) -> Membership:
    """Give `user` access. A former member gets their earlier participant back."""
    participant, _ = Participant.objects.update_or_create(
        household=change.household,
        user=user,
        defaults={"status": ParticipantStatus.MEMBER, "change_sequence": change.sequence},
    )
    membership, _ = Membership.objects.get_or_create(
        user=user, defaults={"household": change.household, "participant": participant}
    )
    if membership.household_id != change.household.id:
        raise ConflictError("You are already in a household.", code="already_in_household")
    # Balances and recurring expenses depend on who is a member.
    change.mark_ledger_changed()
    return membership


@transaction.atomic
def create_household(user: User, *, name: str, is_money_shared: bool = False) -> Household:
    lock_user(user)
    household = Household(name=name, owner=user, is_money_shared=is_money_shared)
    assign_new_invite(household)
    household.save()
    with begin_change(household.id) as change:
        add_member(change, user)
    return change.household


@transaction.atomic
def join_household(user: User, *, invite_code: str) -> Household:
    lock_user(user)
    household = Household.objects.filter(
        invite_code=normalize_invite_code(invite_code), invite_expires_at__gt=timezone.now()
    ).first()
    if household is None:
        raise InvalidInviteError
    with begin_change(household.id) as change:
        # The code can be regenerated between the lookup and the lock.
        if change.household.invite_code != household.invite_code:
            raise InvalidInviteError
        add_member(change, user)
    return change.household
