from samaan.expenses.models import Expense
from samaan.pantry.models import PantryItem
from samaan.pantry.tests.factories import create_pantry_item
from samaan.sync.tests.client import build_operation, generate_id, post_operations

PANEER_LINE = {"name": "Paneer", "quantity": 2, "unit": "pc", "pricePaise": 18_000}


def build_create_expense(payer):
    return build_operation(
        "create_expense",
        id=generate_id(),
        type="groceries",
        title="DMart",
        store="DMart",
        amountPaise=18_000,
        date="2027-01-05",
        payerId=payer.participant_id,
        splitMode="equal",
        shares=[{"participantId": payer.participant_id}],
        lines=[PANEER_LINE | {"addToPantry": True}],
    )


def test_queued_bill_stocks_the_pantry_and_changes_the_ledger_version(owner, owner_client):
    changes = post_operations(owner_client, build_create_expense(owner)).json()["changes"]

    assert [item["name"] for item in changes["pantryItems"]] == ["Paneer"]
    assert changes["ledgerVersion"] == changes["cursor"]


def test_bill_queued_after_a_lost_response_is_stocked_once(owner, owner_client):
    operation = build_create_expense(owner)
    owner_client.post("/expenses", operation["payload"])

    (result,) = post_operations(owner_client, operation).json()["results"]

    assert (result["status"], PantryItem.objects.get().quantity) == ("applied", 2)


def test_duplicate_bill_is_rejected_without_stocking(owner, owner_client):
    response = post_operations(
        owner_client, build_create_expense(owner), build_create_expense(owner)
    )

    assert response.json()["results"][1]["error"]["code"] == "duplicate_bill"
    assert PantryItem.objects.get().quantity == 2


def test_missing_pack_size_is_reported_on_its_line(owner, owner_client):
    create_pantry_item(owner, name="Paneer", unit="g")

    (result,) = post_operations(owner_client, build_create_expense(owner)).json()["results"]

    assert result["error"]["code"] == "pack_size_required"
    assert list(result["error"]["fields"]) == ["lines.0.packSize"]


def test_editing_and_deleting_an_expense_leave_the_stock_alone(owner, owner_client):
    payload = build_create_expense(owner)["payload"]
    owner_client.post("/expenses", payload)
    edited_lines = [PANEER_LINE | {"quantity": 9, "addToPantry": True}]

    edit = owner_client.put(f"/expenses/{payload['id']}", payload | {"lines": edited_lines})
    deletion = owner_client.delete(f"/expenses/{payload['id']}")

    assert (edit.status_code, deletion.status_code) == (200, 204)
    assert PantryItem.objects.get().quantity == 2


def post_correction(client, payload):
    correction = payload | {"amountPaise": 19_000, "isCorrection": True}
    response = post_operations(client, build_operation("create_expense", **correction))
    return response.json()["results"][0]


def test_correction_creates_an_expense_that_was_never_saved(owner, owner_client):
    post_correction(owner_client, build_create_expense(owner)["payload"])

    assert Expense.objects.get().amount_paise == 19_000


def test_correction_edits_a_saved_expense_without_stocking_again(owner, owner_client):
    payload = build_create_expense(owner)["payload"]
    owner_client.post("/expenses", payload)

    post_correction(owner_client, payload)

    assert (Expense.objects.get().amount_paise, PantryItem.objects.get().quantity) == (19_000, 2)


def test_correction_does_not_overwrite_another_members_edit(owner, owner_client, member_client):
    payload = build_create_expense(owner)["payload"]
    owner_client.post("/expenses", payload)
    member_client.put(f"/expenses/{payload['id']}", payload | {"title": "Paneer"})

    result = post_correction(owner_client, payload)

    assert result["error"]["code"] == "edit_conflict"


def test_discarding_deletes_a_saved_expense(owner, owner_client):
    payload = build_create_expense(owner)["payload"]
    owner_client.post("/expenses", payload)

    post_operations(owner_client, build_operation("discard_expense", id=payload["id"]))

    assert owner_client.get("/expenses").json()["count"] == 0


def test_discarding_an_expense_that_was_never_saved_is_applied(owner_client):
    response = post_operations(owner_client, build_operation("discard_expense", id=generate_id()))

    assert response.json()["results"][0]["status"] == "applied"
