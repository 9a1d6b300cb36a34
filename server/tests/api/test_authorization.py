from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from tests.api.database import dump_rows, find_rows
from tests.api.example_request import NewId, RowId, parametrize_fields
from tests.api.examples import ACCOUNT_EXAMPLES, AUTHENTICATED_EXAMPLES, HOUSEHOLD_EXAMPLES

READ_EXAMPLES = [
    example for example in AUTHENTICATED_EXAMPLES if example.endpoint.startswith("GET")
]


@pytest.fixture
def removed_member_client(own_household):
    own_household.owner_client.delete(f"/households/members/{own_household.member.user_id}")
    return own_household.member_client


def find_disclosed_values(response, household):
    values = {household.text, *map(str, household.ids.values())}
    content = response.getvalue().decode()
    return {value for value in values if value in content}


@pytest.mark.parametrize("example", AUTHENTICATED_EXAMPLES, ids=str)
def test_anonymous_caller_is_refused(own_household, example):
    assert own_household.send_example(example, APIClient()).status_code == 401


@pytest.mark.parametrize("example", HOUSEHOLD_EXAMPLES, ids=str)
def test_removed_member_is_refused(own_household, removed_member_client, example):
    initial_rows = dump_rows()

    response = own_household.send_example(example, removed_member_client)

    assert (response.status_code, response.json()["code"]) == (403, "no_household")
    assert dump_rows() == initial_rows


@pytest.mark.parametrize("example", ACCOUNT_EXAMPLES, ids=str)
def test_account_endpoint_hides_the_pantry_and_invite_from_a_removed_member(
    own_household, removed_member_client, example
):
    invite_code = own_household.owner_client.get("/households/current").json()["inviteCode"]

    response = own_household.send_example(example, removed_member_client)

    assert invite_code not in response.text
    assert str(own_household.ids["item"]) not in response.text


@pytest.mark.parametrize("example", AUTHENTICATED_EXAMPLES, ids=str)
def test_request_with_own_ids_does_not_reach_another_household(
    own_household, other_household, example
):
    initial_rows = find_rows(*other_household.ids.values())

    response = own_household.send_example(example)

    assert find_disclosed_values(response, other_household) == set()
    assert find_rows(*other_household.ids.values()) == initial_rows


@pytest.mark.parametrize("example", AUTHENTICATED_EXAMPLES, ids=str)
def test_request_that_is_valid_in_another_household_does_not_change_it(
    own_household, other_household, example
):
    initial_rows = find_rows(*other_household.ids.values())

    other_household.send_example(example, own_household.owner_client)

    assert find_rows(*other_household.ids.values()) == initial_rows


@parametrize_fields(AUTHENTICATED_EXAMPLES, RowId | NewId)
def test_id_of_another_household_neither_reads_nor_changes_its_rows(
    own_household, other_household, example, key_path
):
    foreign_id = other_household.ids[example.get_field(key_path).name]
    initial_rows = find_rows(other_household.text, *other_household.ids.values())

    response = own_household.send_example(example.replace_field(key_path, foreign_id))

    assert find_disclosed_values(response, other_household) <= {str(foreign_id)}
    assert find_rows(other_household.text, *other_household.ids.values()) == initial_rows


@parametrize_fields(READ_EXAMPLES, RowId)
def test_id_of_another_household_reads_the_same_as_an_unknown_id(
    own_household, other_household, example, key_path
):
    foreign_id = other_household.ids[example.get_field(key_path).name]
    expected_response = own_household.send_example(example.replace_field(key_path, uuid4()))

    response = own_household.send_example(example.replace_field(key_path, foreign_id))

    assert response.getvalue() == expected_response.getvalue()
