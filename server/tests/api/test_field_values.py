"""Replaces one field of a valid request at a time, so that the value reaches the service."""

from django.core.cache import cache

from tests.api.database import find_rows, roll_back_on_exit
from tests.api.example_request import StoredText, parametrize_fields
from tests.api.examples import AUTHENTICATED_EXAMPLES, MONTH, NOW, TODAY
from tests.api.populated_household import get_error_code

UNICODE_TEXT = "तूर दाल 👨‍👩‍👧 🥛"


def list_extreme_values(valid_value):
    if isinstance(valid_value, int):
        return [0, -1, 2**63, 1e308, "NaN"]
    if valid_value == TODAY:
        return ["0001-01-01", "9999-12-31"]
    if valid_value == MONTH:
        return ["0001-01", "9999-12"]
    if valid_value == NOW:
        return ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"]
    if isinstance(valid_value, str | StoredText):
        return ["", "a\x00b", UNICODE_TEXT, "x" * 5000]
    return ["a\x00b"]


def send_as_eligible_user(household, example):
    if example.endpoint != "POST /households":
        return household.send_example(example)
    household.member_client.post("/households/leave")
    return household.send_example(example, household.member_client)


@parametrize_fields(AUTHENTICATED_EXAMPLES, StoredText)
def test_devanagari_and_emoji_are_stored_unchanged(own_household, example, key_path):
    response = send_as_eligible_user(own_household, example.replace_field(key_path, UNICODE_TEXT))

    assert get_error_code(response) is None
    assert find_rows(f'"{UNICODE_TEXT}"')


@parametrize_fields(AUTHENTICATED_EXAMPLES, StoredText)
def test_nul_character_is_refused(own_household, example, key_path):
    response = own_household.send_example(example.replace_field(key_path, "a\x00b"))

    assert get_error_code(response) == "invalid"


@parametrize_fields(AUTHENTICATED_EXAMPLES)
def test_extreme_value_causes_no_server_error(own_household, example, key_path):
    wrong_types = [None, {}] if key_path[0] == "json" else []
    for value in list_extreme_values(example.get_field(key_path)) + wrong_types:
        with roll_back_on_exit():
            response = own_household.send_example(example.replace_field(key_path, value))
        cache.clear()

        assert response.status_code < 500, value
