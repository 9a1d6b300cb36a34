from decimal import Decimal

from samaan.nutrition.plans import Deduction, Purchase, plan_deductions, plan_purchase
from samaan.nutrition.tests.factories import build_item, check_line_text


def test_purchase_of_a_new_product_is_rounded_up():
    availability = check_line_text("250 g paneer", {})

    assert plan_purchase(availability, "Paneer", "g") == Purchase("Paneer", None, 300, "g")


def test_purchase_of_an_existing_item_covers_the_shortfall():
    item = build_item(2, "pc")
    availability = check_line_text("6 piece egg", {"egg": item})

    assert plan_purchase(availability, "Egg", "pc") == Purchase(item.name, item.id, 4, "pc")


def test_purchase_in_an_unconvertible_unit_is_one_piece():
    assert plan_purchase(check_line_text("8 slice bread", {}), "Bread", "pc").quantity == 1


def test_deduction_is_capped_at_the_item_quantity():
    item = build_item(150, "g")

    deductions = plan_deductions([check_line_text("200 g paneer", {"paneer": item})])

    assert deductions == [Deduction(item, 150)]


def test_lines_that_share_an_item_are_one_deduction():
    stock = {"onion": build_item(1, "kg")}
    lines = [check_line_text(text, stock) for text in ("1 medium onion", "10 piece shallots")]

    assert plan_deductions(lines) == [Deduction(stock["onion"], Decimal("0.18"))]


def test_unconvertible_item_is_listed_without_a_quantity():
    item = build_item(1, "pc")

    deductions = plan_deductions([check_line_text("200 g paneer", {"paneer": item})])

    assert deductions == [Deduction(item, None)]


def test_empty_item_is_not_deducted():
    assert plan_deductions([check_line_text("200 g paneer", {"paneer": build_item(0, "g")})]) == []


def test_amount_that_rounds_to_zero_is_not_deducted():
    assert plan_deductions([check_line_text("1 pinch hing", {"hing": build_item(1, "kg")})]) == []
