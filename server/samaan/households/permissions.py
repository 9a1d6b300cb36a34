from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from samaan.accounts.authentication import get_user
from samaan.core.errors import ForbiddenError
from samaan.households.errors import NoHouseholdError
from samaan.households.models import Household, Membership

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


def get_membership(request: Request) -> Membership:
    """Return the caller's membership; raise a 401 without a token, a 403 without a household."""
    try:
        return get_user(request).membership
    except Membership.DoesNotExist:
        raise NoHouseholdError from None


def require_owner(household: Household, actor: Membership) -> None:
    if household.owner_id != actor.user_id:
        raise ForbiddenError("Only the owner can do this.", code="owner_only")


class IsHouseholdMember(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        get_membership(request)
        return True
