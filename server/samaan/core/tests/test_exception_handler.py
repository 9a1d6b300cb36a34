import pytest
from rest_framework.exceptions import ValidationError

from samaan.core.errors import InvalidInputError
from samaan.core.exception_handler import build_error_body


def test_nested_validation_errors_use_dotted_paths():
    error = ValidationError({"lines": [{}, {"quantity": ["Too large."]}]})

    assert build_error_body(error)["fields"] == {"lines.1.quantity": ["Too large."]}


def test_non_field_error_of_a_nested_serializer_is_reported_on_its_field():
    error = ValidationError({"shares": {"non_field_errors": ["Too many."]}})

    assert build_error_body(error)["fields"] == {"shares": ["Too many."]}


def test_service_error_keeps_its_code_and_field():
    error = InvalidInputError("Invite not valid", code="invalid_invite", field="invite_code")

    assert build_error_body(error) == {
        "code": "invalid_invite",
        "message": "Invite not valid",
        "fields": {"invite_code": ["Invite not valid"]},
    }


def test_unknown_path_returns_the_error_body(client):
    assert client.get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"idToken": NaN}', rb'{"idToken": "\ud83d"}', b"[" * 1000 + b"]" * 1000],
    ids=["truncated", "not UTF-8", "NaN", "unpaired surrogate", "deeply nested"],
)
def test_malformed_json_returns_422(client, body):
    response = client.post("/auth/google", body, content_type="application/json")

    assert response.status_code == 422
