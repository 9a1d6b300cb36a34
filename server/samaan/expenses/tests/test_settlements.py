from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from samaan.expenses.tests.factories import (
    add_expense,
    add_settlement,
    build_settlement_body,
    get_id,
    get_invalid_fields,
    list_balances,
    post_created,
    remove_member,
)
from samaan.households.tests.factories import create_member


def list_payments(client):
    return client.get("/balances").json()["payments"]


def record_payment(client, payment):
    return post_created(client, "/settlements", {"id": str(uuid4()), **payment})


def test_two_debtors_pay_the_one_creditor(owner_client, owner, member, third_member):
    add_expense(owner_client, owner, [member], amountPaise=20_000)
    add_expense(owner_client, owner, [third_member], amountPaise=10_000)

    assert list_payments(owner_client) == [
        {"fromId": get_id(member), "toId": get_id(owner), "amountPaise": 20_000},
        {"fromId": get_id(third_member), "toId": get_id(owner), "amountPaise": 10_000},
    ]


def test_partial_settlement_under_one_rupee_reduces_the_debt(owner_client, owner, member, expense):
    add_settlement(owner_client, member, owner, 33)

    assert list_balances(owner_client) == [4967, -4967]


def test_repeated_request_has_one_effect(owner_client, owner, member, expense):
    settlement = add_settlement(owner_client, member, owner, 5000)

    add_settlement(owner_client, member, owner, 5000, id=settlement["id"])

    assert list_balances(owner_client) == [0, 0]


def test_same_payment_within_ten_minutes_is_a_conflict(owner_client, member_client, owner, member):
    add_settlement(owner_client, member, owner, 5000)

    response = member_client.post("/settlements", build_settlement_body(member, owner, 5000))

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_settlement")


def test_same_payment_after_ten_minutes_is_recorded(owner_client, owner, member):
    add_settlement(owner_client, member, owner, 5000)

    with time_machine.travel(timezone.now() + timedelta(minutes=11)):
        response = owner_client.post("/settlements", build_settlement_body(member, owner, 5000))

    assert response.status_code == 201


def test_zero_amount_is_rejected(owner_client, owner, member):
    response = owner_client.post("/settlements", build_settlement_body(member, owner, 0))

    assert get_invalid_fields(response) == ["amountPaise"]


def test_payment_to_oneself_is_rejected(owner_client, owner):
    response = owner_client.post("/settlements", build_settlement_body(owner, owner, 100))

    assert get_invalid_fields(response) == ["toId"]


def test_payer_from_another_household_is_rejected(owner_client, owner, other_household_owner):
    body = build_settlement_body(other_household_owner, owner, 100)

    assert get_invalid_fields(owner_client.post("/settlements", body)) == ["fromId"]


def test_removed_member_stays_listed_while_they_owe(owner_client, member, expense):
    remove_member(owner_client, member)

    assert list_balances(owner_client) == [5000, -5000]


def test_removed_member_is_unlisted_once_settled(owner_client, owner, member, expense):
    remove_member(owner_client, member)

    add_settlement(owner_client, member, owner, 5000)

    assert list_balances(owner_client) == [0]


def test_history_lists_settlements_newest_first_without_undone_ones(owner_client, owner, member):
    first, second, third = (add_settlement(owner_client, member, owner, n) for n in (1, 2, 3))

    owner_client.delete(f"/settlements/{second['id']}")

    assert owner_client.get("/settlements").json() == {"results": [third, first], "next": None}


def test_undoing_twice_has_one_effect(owner_client, member_client, owner, member, expense):
    settlement = add_settlement(owner_client, member, owner, 5000)
    member_client.delete(f"/settlements/{settlement['id']}")

    member_client.delete(f"/settlements/{settlement['id']}")

    assert list_balances(owner_client) == [5000, -5000]


def test_uninvolved_member_cannot_undo(owner_client, third_member_client, owner, member):
    settlement = add_settlement(owner_client, member, owner, 5000)

    assert third_member_client.delete(f"/settlements/{settlement['id']}").status_code == 403


def test_recorder_can_undo(third_member_client, owner, member):
    settlement = add_settlement(third_member_client, member, owner, 5000)

    assert third_member_client.delete(f"/settlements/{settlement['id']}").status_code == 204


def test_owner_can_undo(owner_client, member_client, member, third_member):
    settlement = add_settlement(member_client, member, third_member, 5000)

    assert owner_client.delete(f"/settlements/{settlement['id']}").status_code == 204


def test_another_household_cannot_undo(owner_client, other_household_client, owner, member):
    settlement = add_settlement(owner_client, member, owner, 5000)

    assert other_household_client.delete(f"/settlements/{settlement['id']}").status_code == 404


class TestStablePlan:
    @pytest.fixture
    def payments(self, owner_client, household, owner, member, third_member):
        """The plan for the balances +900, +900, -200, -800 and -800."""
        fourth, fifth = create_member(household, "Kabir"), create_member(household, "Zoya")
        for creditor, debtor in [(owner, fourth), (member, fifth)]:
            add_expense(owner_client, creditor, [debtor], amountPaise=80_000)
            add_expense(owner_client, creditor, [third_member], amountPaise=10_000)
        return list_payments(owner_client)

    @pytest.mark.parametrize("index", range(4))
    def test_recording_a_listed_payment_keeps_the_others(self, owner_client, payments, index):
        record_payment(owner_client, payments.pop(index))

        assert list_payments(owner_client) == payments

    def test_partial_payment_reduces_only_its_own_row(self, owner_client, payments):
        record_payment(owner_client, payments[0] | {"amountPaise": 30_000})

        assert list_payments(owner_client) == [payments[0] | {"amountPaise": 50_000}, *payments[1:]]

    def test_undo_brings_back_the_previous_plan(self, owner_client, payments):
        record_payment(owner_client, payments.pop(2))
        settlement = record_payment(owner_client, payments[0])

        owner_client.delete(f"/settlements/{settlement['id']}")

        assert list_payments(owner_client) == payments

    def test_new_expense_replaces_the_stored_plan(self, owner_client, payments, owner, member):
        for payment in payments[:3]:
            record_payment(owner_client, payment)

        add_expense(owner_client, owner, [member], amountPaise=10_000)

        assert list_payments(owner_client) == [payments[3] | {"toId": get_id(owner)}]
