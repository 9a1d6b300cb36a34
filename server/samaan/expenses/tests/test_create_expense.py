import pytest

from samaan.expenses.models import Expense
from samaan.expenses.tests.factories import (
    add_expense,
    build_expense_body,
    edit_expense,
    get_id,
    get_invalid_fields,
    list_balances,
    remove_member,
)
from samaan.households.models import Household


def test_equal_split_gives_the_remainder_to_the_first_sharer(
    owner_client, owner, member, third_member
):
    expense = add_expense(owner_client, owner, [owner, member, third_member], amountPaise=10_000)

    assert [share["amountPaise"] for share in expense["shares"]] == [3334, 3333, 3333]
    assert list_balances(owner_client) == [6666, -3333, -3333]


def test_repeated_request_has_one_effect(owner_client, owner, member):
    body = build_expense_body(owner, [owner, member], store="DMart")
    first_response = owner_client.post("/expenses", body)

    second_response = owner_client.post("/expenses", body)

    assert second_response.json() == first_response.json()
    assert list_balances(owner_client) == [5000, -5000]


def test_creation_advances_the_ledger_version(household, expense):
    household.refresh_from_db()

    assert household.ledger_version == household.change_sequence


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"amountPaise": 99}, "amountPaise"),
        ({"amountPaise": 100_000_001}, "amountPaise"),
        ({"date": "0001-01-01"}, "date"),
        ({"date": "9999-12-31"}, "date"),
        ({"title": " "}, "title"),
        ({"title": "a\0b"}, "title"),
        ({"shares": []}, "shares"),
        ({"splitMode": "exact"}, "shares"),
        ({"splitMode": "percent"}, "shares"),
    ],
)
def test_invalid_value_is_reported_on_its_field(owner_client, owner, overrides, expected_field):
    response = owner_client.post("/expenses", build_expense_body(owner, [owner], **overrides))

    assert get_invalid_fields(response) == [expected_field]
    assert not Expense.objects.exists()


def test_repeated_participant_is_rejected(owner_client, owner):
    response = owner_client.post("/expenses", build_expense_body(owner, [owner, owner]))

    assert get_invalid_fields(response) == ["shares"]


def test_payer_from_another_household_is_rejected(owner_client, owner, other_household_owner):
    response = owner_client.post("/expenses", build_expense_body(other_household_owner, [owner]))

    assert get_invalid_fields(response) == ["payerId"]


def test_removed_member_cannot_share_a_new_expense(owner_client, owner, member):
    remove_member(owner_client, member)

    response = owner_client.post("/expenses", build_expense_body(owner, [owner, member]))

    assert get_invalid_fields(response) == ["shares"]


def test_id_of_another_households_expense_is_a_conflict(
    expense, other_household_client, other_household_owner
):
    body = build_expense_body(other_household_owner, [other_household_owner], id=expense["id"])

    response = other_household_client.post("/expenses", body)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_percent_split_keeps_its_basis_points(owner_client, owner, member):
    shares = [
        {"participantId": get_id(owner), "basisPoints": 4000},
        {"participantId": get_id(member), "basisPoints": 6000},
    ]

    expense = add_expense(owner_client, owner, [], splitMode="percent", shares=shares)

    assert [share["basisPoints"] for share in expense["shares"]] == [4000, 6000]


class TestDuplicateBill:
    @pytest.fixture(autouse=True)
    def saved_bill(self, owner_client, owner):
        return add_expense(owner_client, owner, [owner], store="D-Mart")

    def test_same_total_date_and_normalized_store_is_a_conflict(self, owner_client, owner):
        response = owner_client.post("/expenses", build_expense_body(owner, [owner], store="DMART"))

        assert (response.status_code, response.json()["code"]) == (409, "duplicate_bill")

    @pytest.mark.parametrize(
        "overrides",
        [
            {"allowDuplicate": True},
            {"store": "Zepto"},
            {"date": "2027-01-16"},
            {"amountPaise": 500},
        ],
    )
    def test_confirmed_or_different_bill_is_saved(self, owner_client, owner, overrides):
        body = build_expense_body(owner, [owner], store="D-Mart") | overrides

        assert owner_client.post("/expenses", body).status_code == 201

    def test_expenses_without_a_store_are_never_duplicates(self, owner_client, owner):
        add_expense(owner_client, owner, [owner], store="")

        response = owner_client.post("/expenses", build_expense_body(owner, [owner], store=None))

        assert response.status_code == 201

    def test_deleted_bill_can_be_saved_again(self, owner_client, owner, saved_bill):
        owner_client.delete(f"/expenses/{saved_bill['id']}")

        response = owner_client.post("/expenses", build_expense_body(owner, [owner], store="DMart"))

        assert response.status_code == 201


class TestSharedMoney:
    def test_new_expense_changes_no_balance_and_earlier_ones_stand(
        self, owner_client, owner, member, expense
    ):
        Household.objects.update(is_money_shared=True)

        add_expense(owner_client, owner, [owner, member])

        assert list_balances(owner_client) == [5000, -5000]

    def test_expense_stays_shared_when_edited_after_the_setting_is_off(
        self, owner_client, owner, member
    ):
        Household.objects.update(is_money_shared=True)
        expense = add_expense(owner_client, owner, [owner, member])
        Household.objects.update(is_money_shared=False)

        edit_expense(owner_client, expense, amountPaise=20_000)

        assert list_balances(owner_client) == [0, 0]

    def test_trip_still_keeps_balances(self, owner_client, owner, member, trip):
        Household.objects.update(is_money_shared=True)

        add_expense(owner_client, owner, [owner, member], tripId=trip["id"])

        assert list_balances(owner_client, tripId=trip["id"]) == [5000, -5000]
