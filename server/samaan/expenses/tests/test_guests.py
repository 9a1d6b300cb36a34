from types import SimpleNamespace

import pytest

from samaan.expenses.tests.factories import (
    add_expense,
    add_settlement,
    add_trip,
    edit_expense,
    get_id,
    get_invalid_fields,
    list_balances,
    remove_member,
)


@pytest.fixture
def trip(owner_client, owner, member):
    return add_trip(owner_client, [owner], guestNames=["Rohan M"])


@pytest.fixture
def guest(trip):
    """The trip's guest, in the shape that the factories take for a person."""
    return SimpleNamespace(participant_id=trip["participantIds"][-1])


def merge_guest(client, guest, member):
    return client.post(f"/guests/{get_id(guest)}/merge", {"participantId": get_id(member)})


def test_guest_is_listed_with_their_balance_over_every_ledger(owner_client, owner, trip, guest):
    other_trip = add_trip(owner_client, [owner, guest])
    add_expense(owner_client, owner, [guest], tripId=trip["id"], amountPaise=3000)
    add_expense(owner_client, guest, [owner], tripId=other_trip["id"], amountPaise=1000)

    guests = owner_client.get("/guests").json()

    assert guests == [{"id": get_id(guest), "name": "Rohan M", "balancePaise": -2000}]


def test_merged_guest_is_not_listed(owner_client, owner, member, trip, guest):
    add_expense(owner_client, owner, [guest], tripId=trip["id"])

    merge_guest(owner_client, guest, member)

    assert owner_client.get("/guests").json() == []


def test_member_becomes_the_payer_and_sharer(owner_client, owner, member, trip, guest):
    expense = add_expense(owner_client, guest, [guest, owner], tripId=trip["id"])

    merge_guest(owner_client, guest, member)

    merged = owner_client.get(f"/expenses/{expense['id']}").json()
    assert merged["payerId"] == get_id(member)
    assert [share["participantId"] for share in merged["shares"]] == [get_id(member), get_id(owner)]


def test_edit_history_names_the_member(owner_client, member, trip, guest):
    expense = add_expense(owner_client, guest, [guest], tripId=trip["id"])
    edit_expense(owner_client, expense, title="Lunch")

    merge_guest(owner_client, guest, member)

    [edit] = owner_client.get(f"/expenses/{expense['id']}").json()["history"]
    assert (
        edit["before"]["payerId"] == edit["after"]["shares"][0]["participantId"] == get_id(member)
    )


def test_change_feed_erases_the_guests_name(owner_client, member, guest):
    cursor = owner_client.get("/sync").json()["cursor"]

    merge_guest(owner_client, guest, member)

    [participant] = owner_client.get("/sync", {"since": cursor}).json()["participants"]
    assert participant["name"] == "Former member"


def test_member_becomes_the_party_of_each_settlement(owner_client, owner, member, trip, guest):
    add_settlement(owner_client, guest, owner, 100, tripId=trip["id"])
    add_settlement(owner_client, owner, guest, 200, tripId=trip["id"])

    merge_guest(owner_client, guest, member)

    rows = owner_client.get("/settlements", {"tripId": trip["id"]}).json()["results"]
    assert [(row["fromId"], row["toId"]) for row in rows] == [
        (get_id(owner), get_id(member)),
        (get_id(member), get_id(owner)),
    ]


@pytest.mark.parametrize("request_count", [1, 2])
def test_guests_balance_is_added_to_the_members_once(
    owner_client, owner, member, guest, request_count
):
    trip = add_trip(owner_client, [owner, member, guest])
    add_expense(owner_client, owner, [guest], tripId=trip["id"], amountPaise=3000)
    add_expense(owner_client, owner, [member], tripId=trip["id"], amountPaise=500)

    for _ in range(request_count):
        merge_guest(owner_client, guest, member)

    assert list_balances(owner_client, tripId=trip["id"]) == [3500, -3500]


def test_change_feed_replaces_the_guest_on_the_trip(owner_client, owner, member, guest):
    cursor = owner_client.get("/sync").json()["cursor"]

    merge_guest(owner_client, guest, member)

    [trip] = owner_client.get("/sync", {"since": cursor}).json()["trips"]
    assert trip["participantIds"] == [get_id(owner), get_id(member)]


def test_expense_that_names_both_is_refused_by_name(owner_client, owner, member, guest):
    trip = add_trip(owner_client, [owner, member, guest])
    add_expense(owner_client, member, [guest], tripId=trip["id"], title="Taxi")

    response = merge_guest(owner_client, guest, member)

    assert response.status_code == 409
    assert response.json()["message"].startswith("“Taxi” of 15 Jan 2027")


def test_settlement_between_them_is_refused(owner_client, owner, member, guest):
    trip = add_trip(owner_client, [owner, member, guest])
    add_settlement(owner_client, guest, member, 100, tripId=trip["id"])

    assert merge_guest(owner_client, guest, member).json()["code"] == "guest_shares_record"


def test_removed_records_that_name_both_do_not_block_it(owner_client, owner, member, guest):
    trip = add_trip(owner_client, [owner, member, guest])
    expense = add_expense(owner_client, owner, [member, guest], tripId=trip["id"])
    settlement = add_settlement(owner_client, guest, member, 100, tripId=trip["id"])
    owner_client.delete(f"/expenses/{expense['id']}")
    owner_client.delete(f"/settlements/{settlement['id']}")

    assert merge_guest(owner_client, guest, member).status_code == 204


def test_member_can_merge_a_guest_into_themself(member_client, member, guest):
    assert merge_guest(member_client, guest, member).status_code == 204


def test_member_cannot_merge_a_guest_into_someone_else(member_client, owner, guest):
    assert merge_guest(member_client, guest, owner).status_code == 403


def test_guest_cannot_become_a_former_member(owner_client, member, guest):
    remove_member(owner_client, member)

    assert get_invalid_fields(merge_guest(owner_client, guest, member)) == ["participantId"]


def test_member_cannot_be_merged_as_a_guest(owner_client, owner, member):
    assert merge_guest(owner_client, member, owner).status_code == 404
