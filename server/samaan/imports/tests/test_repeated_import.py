import pytest

from samaan.expenses.models import Expense
from samaan.expenses.tests.factories import get_id, list_balances
from samaan.households.tests.factories import create_member
from samaan.imports.tests.factories import EXPORT_TEXT, FOOTER_BALANCES, ROWS, build_export_text


def rename_people(text, names):
    for name in names:
        text = text.replace(name, f"{name} Rao")
    return text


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


@pytest.mark.parametrize("names", [["Ananya R"], ["Ananya R", "Rohan M", "Kabir"]])
def test_export_with_renamed_people_adds_nothing(import_text, names):
    import_text(EXPORT_TEXT)

    response = import_text(rename_people(EXPORT_TEXT, names))

    assert response.json() == {"expenseCount": 0, "settlementCount": 0, "alreadyImportedCount": 3}


def test_person_renamed_before_each_export_gets_only_the_new_rows(owner_client, import_text):
    import_text(build_export_text(ROWS[0]))
    import_text(build_export_text(*ROWS[:2]).replace("Ananya R", "Anu"))

    import_text(rename_people(EXPORT_TEXT, ["Ananya R"]))

    assert list_balances(owner_client) == FOOTER_BALANCES


def test_renamed_guest_keeps_one_balance(owner_client, import_text):
    import_text(build_export_text(ROWS[0]))

    import_text(rename_people(EXPORT_TEXT, ["Kabir"]))

    assert list_balances(owner_client) == FOOTER_BALANCES


def test_renamed_guests_with_equal_histories_keep_their_columns(owner_client, import_text):
    header = "Date,Description,Category,Cost,Currency,P1,P2,P3,P4,P5,P6"
    equal_row = "2026-03-04,Dinner,General,60,INR,50,-10,-10,-10,-10,-10"
    unequal_row = "2026-03-05,Tea,General,15,INR,15,-1,-2,-3,-4,-5"
    import_text(f"{header}\n{equal_row}", participantIds=["guest"] * 6)

    renamed_header = header.replace(",P", ",Person ")
    import_text(f"{renamed_header}\n{equal_row}\n{unequal_row}", participantIds=["guest"] * 6)

    balances = [guest["balancePaise"] for guest in owner_client.get("/guests").json()]
    assert balances == [6500, -1100, -1200, -1300, -1400, -1500]


def test_merged_guest_can_be_imported_as_a_new_guest(owner_client, household, import_text):
    import_text(build_export_text(ROWS[0]))
    [guest] = owner_client.get("/guests").json()
    new_member = create_member(household, "Kabir")
    owner_client.post(f"/guests/{guest['id']}/merge", {"participantId": get_id(new_member)})

    import_text(EXPORT_TEXT)

    assert [guest["balancePaise"] for guest in owner_client.get("/guests").json()] == [20_000]


def test_row_whose_payer_changed_is_refused(import_text):
    import_text(build_export_text(*ROWS[:2]))
    edited_row = ROWS[1].replace("-45.25,45.25", "45.25,-45.25")

    assert import_text(build_export_text(ROWS[0], edited_row)).status_code == 409


def test_equal_payment_by_another_person_is_imported(import_text):
    import_text(EXPORT_TEXT)

    response = import_text(build_export_text(ROWS[2]).replace("Kabir", "Zoya"))

    assert response.json()["settlementCount"] == 1
