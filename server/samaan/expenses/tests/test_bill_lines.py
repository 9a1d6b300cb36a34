import pytest

from samaan.expenses.models import Expense
from samaan.expenses.tests.factories import (
    add_expense,
    build_expense_body,
    build_line,
    edit_expense,
    get_invalid_fields,
    list_balances,
)
from samaan.pantry.models import PantryItem


@pytest.fixture
def bill(owner_client, owner):
    """A DMart bill of 15 January that stocked 1 kg of toor dal for ₹168."""
    lines = [build_line(addToPantry=True), build_line(name="Carry bag", unit="pc")]
    return add_expense(owner_client, owner, [owner], store="DMart", lines=lines)


@pytest.fixture
def item_id(bill):
    return bill["lines"][0]["itemId"]


def list_stock():
    return list(PantryItem.objects.values_list("name", "quantity"))


def list_prices(client, item_id):
    prices = client.get(f"/prices/{item_id}").json()
    return [(price["store"], price["unitPricePaise"]) for price in prices]


def test_only_a_ticked_line_is_stocked(bill):
    assert list_stock() == [("Toor dal", 1)]


def test_stocked_line_is_linked_to_its_item(bill):
    assert [line["itemId"] for line in bill["lines"]] == [str(PantryItem.objects.get().id), None]


def test_repeated_save_stocks_once(owner_client, owner):
    body = build_expense_body(owner, [owner], lines=[build_line(addToPantry=True)])
    owner_client.post("/expenses", body)

    owner_client.post("/expenses", body)

    assert list_stock() == [("Toor dal", 1)]


def test_line_that_cannot_be_stocked_rolls_back_the_whole_bill(
    owner_client, owner, member, item_id
):
    lines = [
        build_line(name="Sugar", addToPantry=True),
        build_line(itemId=item_id, unit="l", addToPantry=True),
    ]

    response = owner_client.post("/expenses", build_expense_body(owner, [member], lines=lines))

    assert response.status_code == 422
    assert Expense.objects.count() == 1
    assert list_stock() == [("Toor dal", 1)]
    assert list_balances(owner_client) == [0, 0]


def test_line_cannot_name_another_households_item(
    item_id, other_household_client, other_household_owner
):
    lines = [build_line(itemId=item_id)]
    body = build_expense_body(other_household_owner, [other_household_owner], lines=lines)

    assert get_invalid_fields(other_household_client.post("/expenses", body)) == ["lines.0.itemId"]


def test_editing_lines_changes_no_stock(owner_client, bill):
    response = edit_expense(owner_client, bill, lines=[build_line(quantity=5, addToPantry=True)])

    assert response.json()["history"][0]["changedFields"] == ["lines"]
    assert list_stock() == [("Toor dal", 1)]


def test_edit_without_lines_keeps_them(owner_client, bill):
    expected_lines = bill.pop("lines")

    assert edit_expense(owner_client, bill, title="Monthly").json()["lines"] == expected_lines


def test_deleting_a_bill_changes_no_stock(owner_client, bill):
    owner_client.delete(f"/expenses/{bill['id']}")

    assert list_stock() == [("Toor dal", 1)]


class TestPrices:
    @pytest.fixture(autouse=True)
    def earlier_bill(self, owner_client, owner, item_id):
        lines = [build_line(itemId=item_id, quantity=500, unit="g", pricePaise=9000)]
        add_expense(owner_client, owner, [owner], store="Zepto", date="2027-01-02", lines=lines)

    def test_history_gives_prices_per_kilogram_newest_first(self, owner_client, item_id):
        prices = list_prices(owner_client, item_id)

        assert prices == [("DMart", 16_800), ("Zepto", 18_000)]

    def test_deleted_bill_gives_no_price(self, owner_client, bill, item_id):
        owner_client.delete(f"/expenses/{bill['id']}")

        assert list_prices(owner_client, item_id) == [("Zepto", 18_000)]

    def test_another_household_sees_no_prices(self, other_household_client, item_id):
        assert other_household_client.get(f"/prices/{item_id}").status_code == 404


def test_creation_response_equals_the_stored_bill(owner_client, bill):
    assert owner_client.get(f"/expenses/{bill['id']}").json() == bill
