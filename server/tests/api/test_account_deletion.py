"""Account deletion, checked against every table of the database."""

import pytest

from samaan.accounts.models import User
from tests.api.database import dump_rows, find_rows

PERSONAL_FIELDS = {
    "auth_subject": "108234567890123456789",
    "email": "ananya.rao@example.com",
    "avatar_url": "https://example.com/ananya.jpg",
    "upi_id": "ananya.rao@okbank",
}


def delete_owner(household):
    response = household.owner_client.delete(f"/me?successorId={household.member.user_id}")
    assert response.status_code == 204


def fetch_balances(household):
    queries = [{}, {"tripId": household.ids["trip"]}]
    return [household.member_client.get("/balances", query).json() for query in queries]


def fetch_changed_participant(client, cursor, membership):
    participants = client.get("/sync", {"since": cursor}).json()["participants"]
    return next(row for row in participants if row["id"] == str(membership.participant_id))


def test_deletion_removes_personal_data_from_every_table(own_household):
    user = own_household.owner.user
    User.objects.filter(pk=user.pk).update(**PERSONAL_FIELDS)
    personal_values = [user.id, user.name, *PERSONAL_FIELDS.values()]
    initial_tables = {table for table, _ in find_rows(*personal_values)}

    delete_owner(own_household)

    assert {"accounts_devicetoken", "nutrition_nutritiongoal", "nutrition_meal"} <= initial_tables
    assert find_rows(*personal_values, own_household.ids["meal"], excluded_tables=[]) == set()


def test_deletion_moves_no_balance(own_household):
    initial_balances = fetch_balances(own_household)

    delete_owner(own_household)

    assert all(ledger["payments"] for ledger in initial_balances)
    assert fetch_balances(own_household) == initial_balances


@pytest.mark.parametrize("has_left", [False, True])
def test_other_members_sync_the_user_as_a_former_member(own_household, has_left):
    if has_left:
        own_household.member_client.post("/households/leave")
    cursor = own_household.owner_client.get("/sync").json()["cursor"]

    own_household.member_client.delete("/me")

    row = fetch_changed_participant(own_household.owner_client, cursor, own_household.member)
    assert (row["name"], row["userId"], row["upiId"]) == ("Former member", None, None)


def test_other_members_sync_a_new_name_and_upi_id(own_household):
    cursor = own_household.owner_client.get("/sync").json()["cursor"]

    own_household.member_client.patch("/me", {"name": "Rohan", "upiId": "rohan@bank"})

    row = fetch_changed_participant(own_household.owner_client, cursor, own_household.member)
    assert (row["name"], row["upiId"]) == ("Rohan", "rohan@bank")


def test_deleting_every_account_empties_every_table(own_household, other_household):
    for household in [own_household, other_household]:
        household.member_client.delete("/me")
        household.owner_client.delete("/me")

    assert {table for table, _ in dump_rows()} == {"django_migrations"}
