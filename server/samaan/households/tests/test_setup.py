from datetime import timedelta

import pytest
from django.utils import timezone

from samaan.accounts.tests.factories import UserFactory, create_api_client
from samaan.households.models import Household


@pytest.fixture
def new_user_client(db):
    return create_api_client(UserFactory())


def post_invite_code(client, invite_code):
    return client.post("/households/join", {"inviteCode": invite_code})


def test_created_household_has_an_eight_character_invite_code(new_user_client):
    response = new_user_client.post("/households", {"name": "Home"})

    assert len(response.json()["inviteCode"]) == 8


@pytest.mark.parametrize("name", ["", "   ", "x" * 41])
def test_invalid_household_name_gets_a_field_error(new_user_client, name):
    response = new_user_client.post("/households", {"name": name})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["name"])


def test_member_cannot_create_a_second_household(owner_client):
    response = owner_client.post("/households", {"name": "Second"})

    assert (response.status_code, Household.objects.count()) == (409, 1)


def test_current_household_is_404_for_a_new_user(new_user_client):
    assert new_user_client.get("/households/current").status_code == 404


def test_join_ignores_case_and_spaces(new_user_client, household):
    code = household.invite_code.lower()

    response = post_invite_code(new_user_client, f" {code[:4]} {code[4:]} ")

    assert response.json()["id"] == str(household.id)


def test_repeated_join_creates_one_membership(new_user_client, household):
    post_invite_code(new_user_client, household.invite_code)

    response = post_invite_code(new_user_client, household.invite_code)

    assert (response.status_code, household.memberships.count()) == (200, 2)


def test_wrong_invite_code_is_invalid(new_user_client):
    response = post_invite_code(new_user_client, "WRONG234")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_invite")


def test_invite_code_expires_after_seven_days(new_user_client, household, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7, minutes=1))

    response = post_invite_code(new_user_client, household.invite_code)

    assert response.json()["code"] == "invalid_invite"


def test_join_is_throttled_after_ten_failures(new_user_client, household):
    for _ in range(10):
        post_invite_code(new_user_client, "WRONG234")

    assert post_invite_code(new_user_client, household.invite_code).status_code == 429
