import pytest

from samaan.expenses.selectors.trips import list_changed_trips
from samaan.expenses.tests.factories import (
    add_expense,
    add_settlement,
    add_trip,
    build_expense_body,
    build_trip_body,
    get_id,
    get_invalid_fields,
    list_balances,
    list_expenses,
    remove_member,
)
from samaan.households.models import Participant


def edit_trip(client, trip, **changes):
    return client.put(f"/trips/{trip['id']}", trip | changes)


@pytest.fixture
def trip_expense(owner_client, owner, member, trip):
    return add_expense(owner_client, owner, [owner, member], tripId=trip["id"])


def test_guests_become_participants_after_the_members(owner_client, owner):
    trip = add_trip(owner_client, [owner], guestNames=["Kabir", "Zoya"])

    names = [Participant.objects.get(id=row_id).name for row_id in trip["participantIds"]]
    assert names == ["Ananya", "Kabir", "Zoya"]


def test_repeated_request_creates_guests_once(owner_client, owner):
    trip = add_trip(owner_client, [owner], guestNames=["Kabir"])

    assert add_trip(owner_client, [owner], guestNames=["Kabir"], id=trip["id"]) == trip


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"endDate": "2027-01-09"}, "endDate"),
        ({"participantIds": []}, "participantIds"),
        ({"guestNames": ["Kabir", "kabir"]}, "guestNames"),
        ({"guestNames": [f"Guest {index}" for index in range(50)]}, "participantIds"),
    ],
)
def test_invalid_trip_saves_nothing(owner_client, owner, overrides, expected_field):
    response = owner_client.post("/trips", build_trip_body([owner], **overrides))

    assert get_invalid_fields(response) == [expected_field]
    assert not list_changed_trips(owner.household_id, since=0)


def test_participant_of_another_household_is_rejected(owner_client, other_household_owner):
    response = owner_client.post("/trips", build_trip_body([other_household_owner]))

    assert get_invalid_fields(response) == ["participantIds"]


def test_repeated_participant_is_rejected(owner_client, owner):
    response = owner_client.post("/trips", build_trip_body([owner, owner]))

    assert get_invalid_fields(response) == ["participantIds"]


def test_trip_expense_stays_out_of_the_household_ledger(owner_client, trip, trip_expense):
    assert list_balances(owner_client, tripId=trip["id"]) == [5000, -5000]
    assert list_balances(owner_client) == [0, 0]
    assert list_expenses(owner_client, month="2027-01") == []


def test_member_outside_the_trip_cannot_share_its_expense(owner_client, owner, third_member, trip):
    body = build_expense_body(owner, [third_member], tripId=trip["id"])

    assert get_invalid_fields(owner_client.post("/expenses", body)) == ["shares"]


def test_guest_cannot_pay_a_household_expense(owner_client, owner):
    guest_id = add_trip(owner_client, [owner], guestNames=["Kabir"])["participantIds"][1]

    response = owner_client.post("/expenses", build_expense_body(owner, [owner], payerId=guest_id))

    assert get_invalid_fields(response) == ["payerId"]


def test_participant_without_expenses_can_be_dropped(owner_client, owner, trip):
    response = edit_trip(owner_client, trip, participantIds=[get_id(owner)])

    assert response.json()["participantIds"] == [get_id(owner)]


def test_participant_with_expenses_cannot_be_dropped(owner_client, owner, trip, trip_expense):
    response = edit_trip(owner_client, trip, participantIds=[get_id(owner)])

    assert get_invalid_fields(response) == ["participantIds"]


def test_trip_with_a_removed_member_can_be_renamed(owner_client, member, trip):
    remove_member(owner_client, member)

    assert edit_trip(owner_client, trip, name="Gokarna").json() == trip | {"name": "Gokarna"}


def test_expense_of_a_dropped_participant_cannot_be_restored(
    owner_client, owner, trip, trip_expense
):
    owner_client.delete(f"/expenses/{trip_expense['id']}")
    edit_trip(owner_client, trip, participantIds=[get_id(owner)])

    assert owner_client.post(f"/expenses/{trip_expense['id']}/restore").status_code == 409


def test_trip_with_an_expense_cannot_be_deleted(owner_client, trip, trip_expense):
    assert owner_client.delete(f"/trips/{trip['id']}").status_code == 409


def test_trip_with_a_settlement_cannot_be_deleted(owner_client, owner, member, trip):
    add_settlement(owner_client, member, owner, 100, tripId=trip["id"])

    assert owner_client.delete(f"/trips/{trip['id']}").status_code == 409


def test_deleted_trip_is_a_tombstone_except_in_a_first_sync(owner_client, household, trip):
    owner_client.delete(f"/trips/{trip['id']}")

    assert list_changed_trips(household.id, since=1).get().is_deleted
    assert not list_changed_trips(household.id, since=0)


def test_summary_has_the_total_and_the_callers_balance(member_client, trip, trip_expense, expense):
    assert member_client.get("/trips/summaries").json() == [
        {
            "tripId": trip["id"],
            "totalPaise": 10_000,
            "expenseCount": 1,
            "myBalancePaise": -5000,
            "isSettled": False,
        }
    ]


@pytest.mark.parametrize("path", ["/balances", "/expenses", "/expenses/export", "/settlements"])
def test_another_households_trip_cannot_be_read(other_household_client, trip, path):
    assert other_household_client.get(path, {"tripId": trip["id"]}).status_code == 404


def test_another_households_trip_cannot_be_changed(other_household_client, trip):
    assert edit_trip(other_household_client, trip).status_code == 404
    assert other_household_client.delete(f"/trips/{trip['id']}").status_code == 404
