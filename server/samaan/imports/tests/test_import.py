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
from samaan.imports.tests.factories import (
    EXPORT_TEXT,
    FOOTER_BALANCES,
    ROWS,
    build_export_text,
    post_file,
)


@pytest.fixture
def import_text(owner_client, owner, member):
    """Imports a file, with its names mapped to the owner, the member and a guest."""

    def post_import(text, **overrides):
        fields = {"participantIds": [get_id(owner), get_id(member), "guest"]} | overrides
        return post_file(owner_client, "/imports/splitwise", text, **fields)

    return post_import


def test_preview_describes_the_file_and_saves_nothing(owner_client, owner, member):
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
    assert list_balances(owner_client, tripId=trip["id"]) == FOOTER_BALANCES
    assert list_balances(owner_client) == [0, 0]


def test_second_import_adds_nothing_even_when_saved_another_way(owner_client, import_text):
    import_text(EXPORT_TEXT)

    response = import_text(EXPORT_TEXT.replace(",", ";"), participantIds=["guest"] * 3)

    assert response.json() == {"expenseCount": 0, "settlementCount": 0, "alreadyImportedCount": 3}
    assert list_balances(owner_client) == FOOTER_BALANCES


def test_later_export_adds_only_its_new_rows_to_the_same_guest(owner_client, import_text):
    import_text(build_export_text(ROWS[0]))

    import_text(EXPORT_TEXT)

    assert list_balances(owner_client) == FOOTER_BALANCES


@pytest.mark.parametrize(
    ("index", "expected_description"),
    [(1, "“Auto” of 14 Mar 2026"), (2, "The ₹200.00 payment of 02 Apr 2026")],
)
def test_row_edited_since_the_last_import_is_refused_by_name(
    import_text, index, expected_description
):
    import_text(build_export_text(ROWS[0], ROWS[index]))

    response = import_text(build_export_text(ROWS[0], ROWS[index].replace("2026", "2025")))

    assert response.status_code == 409
    assert response.json()["message"].startswith(expected_description)


def test_edited_row_is_imported_once_its_earlier_version_is_deleted(owner_client, import_text):
    import_text(EXPORT_TEXT)
    owner_client.delete(f"/expenses/{Expense.objects.get(title='Auto').id}")

    import_text(EXPORT_TEXT.replace("Auto", "Rickshaw"))

    assert list_balances(owner_client) == FOOTER_BALANCES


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
