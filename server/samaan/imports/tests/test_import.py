import pytest

from samaan.expenses.models import Expense
from samaan.expenses.tests.factories import (
    add_trip,
    get_id,
    get_invalid_fields,
    list_balances,
    list_expenses,
)
from samaan.households.models import Household, Participant
from samaan.households.tests.factories import create_member
from samaan.imports.tests.factories import (
    EXPORT_TEXT,
    FOOTER_BALANCES,
    ROWS,
    build_export_text,
    post_file,
)


def test_preview_describes_the_file(owner_client, owner, member):
    response = post_file(owner_client, "/imports/splitwise/preview", EXPORT_TEXT)

    assert response.json() == {
        "participants": [
            {"name": "Ananya R", "balancePaise": 75_475, "suggestedParticipantId": get_id(owner)},
            {"name": "Rohan M", "balancePaise": -45_475, "suggestedParticipantId": get_id(member)},
            {"name": "Kabir", "balancePaise": -30_000, "suggestedParticipantId": None},
        ],
        "expenseCount": 2,
        "settlementCount": 1,
        "skippedRowCount": 0,
        "firstDate": "2026-03-04",
        "lastDate": "2026-04-02",
    }


def test_preview_saves_nothing(owner_client):
    post_file(owner_client, "/imports/splitwise/preview", EXPORT_TEXT)

    assert not Expense.objects.exists()


def test_balances_equal_the_footer(owner_client, import_text):
    import_text(EXPORT_TEXT)

    assert list_balances(owner_client) == FOOTER_BALANCES


def test_balances_equal_the_footer_when_the_household_shares_money(owner_client, import_text):
    Household.objects.update(is_money_shared=True)

    import_text(EXPORT_TEXT)

    assert list_balances(owner_client) == FOOTER_BALANCES


def test_expense_keeps_its_cost_type_and_the_payers_share(owner_client, import_text):
    import_text(build_export_text(ROWS[0]))

    [row] = list_expenses(owner_client)
    assert (row["amountPaise"], row["type"], row["mySharePaise"]) == (150_000, "food_out", 50_000)


def test_import_into_a_trip_adds_its_people_to_the_trip(owner_client, owner, import_text):
    trip = add_trip(owner_client, [owner])

    import_text(EXPORT_TEXT, tripId=trip["id"])

    assert Participant.objects.filter(trips=trip["id"]).count() == 3


def test_import_into_a_trip_moves_only_its_balances(owner_client, owner, import_text):
    trip = add_trip(owner_client, [owner])

    import_text(EXPORT_TEXT, tripId=trip["id"])

    assert list_balances(owner_client, tripId=trip["id"]) == FOOTER_BALANCES
    assert list_balances(owner_client) == [0, 0]


def test_member_who_joins_later_takes_over_the_guests_balance(owner_client, household, import_text):
    import_text(EXPORT_TEXT)
    [guest] = owner_client.get("/guests").json()
    new_member = create_member(household, "Kabir")

    owner_client.post(f"/guests/{guest['id']}/merge", {"participantId": get_id(new_member)})

    balances = owner_client.get("/balances").json()["balances"]
    assert balances[2:] == [{"participantId": get_id(new_member), "amountPaise": -30_000}]


def test_identical_rows_are_separate_expenses(import_text):
    assert import_text(build_export_text(ROWS[1], ROWS[1])).json()["expenseCount"] == 2


def test_row_with_two_payers_becomes_one_expense_for_each(owner_client, import_text):
    import_text(build_export_text("2026-03-04,Cab,Taxi,300,INR,70,30,-100"))

    assert sorted(row["amountPaise"] for row in list_expenses(owner_client)) == [13_000, 17_000]
    assert list_balances(owner_client) == [7000, 3000, -10_000]


@pytest.mark.parametrize(
    ("cells", "expected_balances"),
    [
        ("0.02,INR,0.01,-0.01,0", [1, -1]),
        ("2400000,INR,1200000,-1200000,0", [120_000_000, -120_000_000]),
        ("-80,INR,-40,40,0", [-4000, 4000]),
    ],
    ids=["under one rupee", "over ten lakh", "refund"],
)
def test_row_that_the_form_would_refuse_is_imported(
    owner_client, import_text, cells, expected_balances
):
    import_text(build_export_text(f"2026-03-04,{'Long title ' * 20},General,{cells}"))

    assert list_balances(owner_client) == expected_balances


def test_row_that_changes_no_balance_is_counted_as_skipped(owner_client):
    text = build_export_text(ROWS[0], "2026-03-04,Own lunch,General,90,INR,0,0,0")

    preview = post_file(owner_client, "/imports/splitwise/preview", text).json()

    assert (preview["expenseCount"], preview["skippedRowCount"]) == (1, 1)


def test_invalid_last_row_imports_nothing(import_text):
    response = import_text(build_export_text(*ROWS, "2026-05-01,Tea,General,2,USD,1,-1,0"))

    assert get_invalid_fields(response) == ["file"]
    assert not Expense.objects.exists()


def test_one_person_for_two_names_saves_no_guest(import_text, owner):
    response = import_text(EXPORT_TEXT, participantIds=["guest", get_id(owner), get_id(owner)])

    assert get_invalid_fields(response) == ["participantIds"]
    assert Participant.objects.count() == 2


def test_every_name_needs_a_choice(import_text):
    response = import_text(EXPORT_TEXT, participantIds=["guest"])

    assert get_invalid_fields(response) == ["participantIds"]


def test_name_cannot_map_to_another_households_member(import_text, other_household_owner):
    participant_ids = [get_id(other_household_owner), "guest", "guest"]

    response = import_text(EXPORT_TEXT, participantIds=participant_ids)

    assert get_invalid_fields(response) == ["participantIds"]


def test_another_households_trip_is_not_found(
    import_text, other_household_client, other_household_owner
):
    trip = add_trip(other_household_client, [other_household_owner])

    assert import_text(EXPORT_TEXT, tripId=trip["id"]).status_code == 404
