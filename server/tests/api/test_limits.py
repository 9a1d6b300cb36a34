from io import BytesIO
from unittest.mock import Mock

import pytest
from PIL import Image, ImageFile

from samaan.bills.tests.uploads import post_bill
from samaan.households.tests.factories import create_member
from tests.api.examples import EXAMPLE_BY_NAME

CREATE_EXPENSE = EXAMPLE_BY_NAME["POST /expenses"]
LINE = {"name": "Milk", "quantity": 1, "unit": "l", "pricePaise": 10}


def encode_blank_page(width, height):
    buffer = BytesIO()
    Image.new("1", (width, height)).save(buffer, "PNG")
    return buffer.getvalue()


@pytest.mark.parametrize(("line_count", "expected_status"), [(300, 201), (301, 422)])
def test_expense_has_at_most_300_lines(own_household, line_count, expected_status):
    example = CREATE_EXPENSE.replace_field(("json", "lines"), [LINE] * line_count)

    assert own_household.send_example(example).status_code == expected_status


@pytest.mark.parametrize(("participant_count", "expected_status"), [(50, 201), (51, 422)])
def test_expense_has_at_most_50_participants(own_household, participant_count, expected_status):
    members = [create_member(own_household.owner.household) for _ in range(participant_count)]
    shares = [{"participantId": member.participant_id} for member in members]
    example = (
        CREATE_EXPENSE.replace_field(("json", "shares"), shares)
        .replace_field(("json", "splitMode"), "equal")
        .replace_field(("json", "tripId"), None)
    )

    assert own_household.send_example(example).status_code == expected_status


def test_extraction_has_at_most_12_pages(own_household):
    response = post_bill(own_household.owner_client, pages=[encode_blank_page(100, 100)] * 13)

    assert response.json()["fields"] == {"pages": ["A bill can have at most 12 pages."]}


def test_extraction_above_25_megapixels_is_refused_before_decoding(own_household, monkeypatch):
    pages = [encode_blank_page(3000, 3000)] * 3
    decode_image = Mock()
    monkeypatch.setattr(ImageFile.ImageFile, "load", decode_image)

    response = post_bill(own_household.owner_client, pages=pages)

    assert (response.status_code, decode_image.call_count) == (413, 0)


def test_user_has_at_most_60_extractions_an_hour(own_household):
    example = EXAMPLE_BY_NAME["POST /bills/extract"]

    statuses = [own_household.send_example(example).status_code for _ in range(61)]

    assert statuses == [200] * 60 + [429]
    assert own_household.send_example(example, own_household.member_client).status_code == 200
