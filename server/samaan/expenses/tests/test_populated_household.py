import pytest

from samaan.expenses.models import Expense
from samaan.expenses.tests.factories import (
    add_expense,
    add_settlement,
    add_trip,
    build_expense_body,
    build_line,
    count_queries,
    post_created,
)


def add_one_of_each_record(client, owner, member, name):
    trip = add_trip(client, [owner, member], guestNames=[name])
    add_expense(client, owner, [owner, member], tripId=trip["id"])
    add_expense(client, owner, [owner, member], lines=[build_line(name=name, addToPantry=True)])
    client.delete(f"/expenses/{add_expense(client, owner, [owner])['id']}")
    add_settlement(client, member, owner, 100, allowDuplicate=True)
    schedule = {"frequency": "monthly", "startDate": "2099-01-01"}
    post_created(client, "/recurring-expenses", build_expense_body(owner, [member], **schedule))


@pytest.mark.parametrize(
    "path",
    [
        "/balances",
        "/expenses?month=2027-01",
        "/expenses/deleted",
        "/expenses/export",
        "/insights?month=2027-01",
        "/recurring-expenses",
        "/settlements",
        "/trips/summaries",
    ],
)
def test_query_count_does_not_grow_with_rows(owner_client, owner, member, path):
    add_one_of_each_record(owner_client, owner, member, "Basil")
    expected_count = count_queries(owner_client, path)

    for name in ["Ginger", "Olive"]:
        add_one_of_each_record(owner_client, owner, member, name)

    assert count_queries(owner_client, path) == expected_count


def test_deleting_the_household_cascades_through_every_record(
    owner_client, household, owner, member
):
    add_one_of_each_record(owner_client, owner, member, "Basil")

    household.delete()

    assert not Expense.objects.exists()
