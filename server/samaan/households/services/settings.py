"""A household's name, shared-money setting and invite code."""

from samaan.households.changes import HouseholdChange
from samaan.households.invites import assign_new_invite
from samaan.households.models import Membership
from samaan.households.permissions import require_owner


def update_household(
    change: HouseholdChange,
    actor: Membership,
    *,
    name: str | None = None,
    is_money_shared: bool | None = None,
) -> None:
    household = change.household
    if is_money_shared is not None:
        require_owner(household, actor)
        household.is_money_shared = is_money_shared
    if name is not None:
        household.name = name
    household.save(update_fields=["name", "is_money_shared"])


def regenerate_invite(change: HouseholdChange, actor: Membership) -> None:
    require_owner(change.household, actor)
    assign_new_invite(change.household)
    change.household.save(update_fields=["invite_code", "invite_expires_at"])
