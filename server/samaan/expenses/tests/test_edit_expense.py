import pytest

from samaan.expenses.tests.factories import (
    add_expense,
    add_settlement,
    edit_expense,
    get_id,
    get_invalid_fields,
    list_balances,
    list_expenses,
    remove_member,
)


def test_edit_moves_the_balances(member_client, member, expense):
    edit_expense(member_client, expense, amountPaise=30_000, payerId=get_id(member))

    assert list_balances(member_client) == [-15_000, 15_000]


def test_edit_records_who_changed_what(member_client, member, expense):
    response = edit_expense(member_client, expense, amountPaise=30_000)

    [entry] = response.json()["history"]
    assert (entry["action"], entry["actorId"]) == ("edited", get_id(member))
    assert entry["changedFields"] == ["amount"]
    assert (entry["before"]["amountPaise"], entry["after"]["amountPaise"]) == (10_000, 30_000)


def test_dropping_a_sharer_is_recorded_as_a_split_change(owner_client, expense):
    response = edit_expense(owner_client, expense, shares=expense["shares"][:1])

    assert response.json()["history"][0]["changedFields"] == ["split"]


def test_saving_an_expense_among_two_of_three_members_changes_nothing(
    owner_client, third_member, expense
):
    assert edit_expense(owner_client, expense).json() == expense


def test_saving_over_a_newer_edit_is_a_conflict(owner_client, member_client, expense):
    edit_expense(member_client, expense, title="Vegetables")

    response = edit_expense(owner_client, expense, amountPaise=30_000)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert list_balances(owner_client) == [5000, -5000]


def test_repeated_edit_has_one_effect(owner_client, expense):
    first_response = edit_expense(owner_client, expense, title="Vegetables")

    second_response = edit_expense(owner_client, expense, title="Vegetables")

    assert second_response.json() == first_response.json()


def test_invalid_edit_saves_nothing(owner_client, expense):
    response = edit_expense(owner_client, expense, amountPaise=30_000, splitMode="exact")

    assert get_invalid_fields(response) == ["shares"]
    assert owner_client.get(f"/expenses/{expense['id']}").json() == expense


def test_title_edit_keeps_a_removed_payer_and_the_balances(owner_client, owner, member):
    expense = add_expense(owner_client, member, [owner, member])
    add_settlement(owner_client, owner, member, 5000)
    remove_member(owner_client, member)

    edited = edit_expense(owner_client, expense, title="Vegetables").json()

    assert (edited["payerId"], edited["shares"]) == (expense["payerId"], expense["shares"])
    assert list_balances(owner_client) == [0]


def test_deleting_twice_has_one_effect(owner_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")

    response = owner_client.delete(f"/expenses/{expense['id']}")

    assert response.status_code == 204
    assert list_balances(owner_client) == [0, 0]


def test_deleted_expense_moves_to_the_deleted_list(owner_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")

    deleted_rows = owner_client.get("/expenses/deleted").json()["results"]

    assert [row["id"] for row in deleted_rows] == [expense["id"]]
    assert list_expenses(owner_client) == []


def test_member_cannot_delete_another_members_expense(member_client, expense):
    assert member_client.delete(f"/expenses/{expense['id']}").status_code == 403


@pytest.mark.parametrize("client_fixture", ["member_client", "owner_client"])
def test_creator_and_owner_can_delete(request, member_client, member, client_fixture):
    expense = add_expense(member_client, member, [member])

    response = request.getfixturevalue(client_fixture).delete(f"/expenses/{expense['id']}")

    assert response.status_code == 204


def test_restoring_twice_brings_the_balances_back_once(owner_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")
    owner_client.post(f"/expenses/{expense['id']}/restore")

    response = owner_client.post(f"/expenses/{expense['id']}/restore")

    assert [entry["action"] for entry in response.json()["history"]] == ["restored", "deleted"]
    assert list_balances(owner_client) == [5000, -5000]


def test_restoring_needs_the_right_to_delete(owner_client, member_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")

    assert member_client.post(f"/expenses/{expense['id']}/restore").status_code == 403


@pytest.mark.parametrize(
    ("method", "path_suffix"), [("get", ""), ("delete", ""), ("post", "/restore")]
)
def test_another_households_expense_is_not_found(
    other_household_client, expense, method, path_suffix
):
    response = getattr(other_household_client, method)(f"/expenses/{expense['id']}{path_suffix}")

    assert response.status_code == 404


def test_another_households_expense_cannot_be_edited(other_household_client, expense):
    assert edit_expense(other_household_client, expense, title="Mine").status_code == 404
