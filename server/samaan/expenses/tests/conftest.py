import pytest

from samaan.accounts.tests.factories import create_api_client
from samaan.expenses.tests.factories import add_expense, add_trip
from samaan.households.tests.factories import create_member


@pytest.fixture
def third_member(household, member):
    return create_member(household, "Meera")


@pytest.fixture
def third_member_client(third_member):
    return create_api_client(third_member.user)


@pytest.fixture
def expense(owner_client, owner, member):
    """₹100 that the owner added and paid, split equally with the member."""
    return add_expense(owner_client, owner, [owner, member])


@pytest.fixture
def trip(owner_client, owner, member):
    return add_trip(owner_client, [owner, member])
