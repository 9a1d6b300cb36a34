import pytest

from samaan.households.tests.factories import create_member
from tests.api.examples import EXAMPLE_BY_NAME

CREATE_EXPENSE = EXAMPLE_BY_NAME["POST /expenses"]
LINE = {"name": "Milk", "quantity": 1, "unit": "l", "pricePaise": 10}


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
