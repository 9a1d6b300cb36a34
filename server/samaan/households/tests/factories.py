from samaan.accounts.tests.factories import UserFactory
from samaan.households.changes import begin_change
from samaan.households.models import Membership
from samaan.households.services.setup import add_member, create_household


def create_owner(name="Ananya"):
    """Return the owner's membership of a new household."""
    user = UserFactory(name=name)
    create_household(user, name="Home")
    return Membership.objects.get(user=user)


def create_member(household, name="Rohan"):
    """Return the membership of a new user in `household`."""
    with begin_change(household.id) as change:
        return add_member(change, UserFactory(name=name))
