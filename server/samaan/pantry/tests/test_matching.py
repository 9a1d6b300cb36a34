import pytest

from samaan.catalog.product_files import get_product_id
from samaan.pantry.selectors.matching import match_bill_lines
from samaan.pantry.tests.factories import (
    add_cart_line,
    build_bill_line,
    create_pantry_item,
    set_line_status,
    stock_lines,
)

pytestmark = pytest.mark.usefixtures("catalog")


def match_name(membership, name):
    return match_bill_lines(membership.household, [name])[0]


def test_name_matches_a_catalog_product(owner):
    match = match_name(owner, "TOOR DAL 1KG")

    assert (match.product_id, match.item_id) == (get_product_id("toor-dal"), None)


def test_unknown_name_stays_unmatched(owner):
    match = match_name(owner, "ZZYZX 200G")

    assert match.product_id is None
    assert match.score < 0.8


@pytest.mark.parametrize(
    ("item_name", "printed_name"),
    [("Nani's podi", "NANI'S PODI 200G"), ("Aloo", "Potato 1 kg"), ("Milk", "Toned Milk 500 ml")],
)
def test_name_matches_the_households_own_item(owner, item_name, printed_name):
    item = create_pantry_item(owner, name=item_name)

    assert match_name(owner, printed_name).item_id == item.id


@pytest.mark.parametrize(
    ("item_name", "printed_name"),
    [
        ("Toor dal", "Moong Dal 1 kg"),
        ("Butter", "Buttermilk 200 ml"),
        ("Butter", "Peanut Butter 340 g"),
        ("Milk", "Milk Biscuits 100 g"),
        ("Milk", "Coconut Milk 200 ml"),
        ("Salt", "Black Salt 100 g"),
        ("Potato", "Sweet Potato 500 g"),
        ("Onion", "Spring Onion 100 g"),
    ],
)
def test_different_product_does_not_match_an_own_item(owner, item_name, printed_name):
    create_pantry_item(owner, name=item_name)

    assert match_name(owner, printed_name).item_id is None


def test_correction_is_remembered_for_another_pack_size(owner):
    (item,) = stock_lines(owner, build_bill_line("Methi khakhra", printed_text="KHKRA MTHI 200G"))

    assert match_name(owner, "KHKRA MTHI 500G").item_id == item.id


def test_correction_overrides_an_item_of_the_printed_name(owner):
    create_pantry_item(owner, name="Potato")
    (item,) = stock_lines(owner, build_bill_line("Onion", printed_text="POTATO"))

    assert match_name(owner, "POTATO").item_id == item.id


def test_correction_is_unknown_to_another_household(owner, other_household_owner):
    stock_lines(owner, build_bill_line("Onion", printed_text="ZZYZX"))

    match = match_name(other_household_owner, "ZZYZX")

    assert (match.item_id, match.product_id) == (None, None)


@pytest.mark.parametrize(("days_ago", "is_offered"), [(2, True), (4, False)])
def test_cart_purchase_is_offered_for_three_days(owner, eggs, days_ago, is_offered):
    set_line_status(owner, add_cart_line(owner, eggs, days_ago=5), "bought", days_ago=days_ago)

    assert (match_name(owner, "Eggs").cart_purchase is not None) is is_offered


def test_cart_purchase_claimed_by_a_bill_is_not_offered_again(owner, eggs):
    set_line_status(owner, add_cart_line(owner, eggs), "bought")
    event_id = match_name(owner, "Eggs").cart_purchase.stock_event_id

    stock_lines(owner, build_bill_line("Eggs", cart_purchase_id=event_id))

    assert match_name(owner, "Eggs").cart_purchase is None
