from decimal import Decimal

import pytest

from samaan.catalog.units import PackSize
from samaan.nutrition.availability import Coverage, compute_coverage, convert_line
from samaan.nutrition.recipe_files import parse_recipe_line
from samaan.nutrition.tests.factories import build_item, check_line_text


@pytest.mark.parametrize(
    ("text", "unit", "pack_size", "expected"),
    [
        ("2 cup atta", "kg", None, Decimal("0.24")),
        ("1 cup milk", "ml", None, 240),
        ("2 tbsp oil", "l", None, Decimal("0.03")),
        ("4 piece egg", "pc", None, 4),
        ("100 g paneer", "pc", PackSize(Decimal(200), "g"), Decimal("0.5")),
        ("100 g paneer", "pc", None, None),
        ("2 cup atta", "l", None, None),
    ],
)
def test_convert_line(text, unit, pack_size, expected):
    assert convert_line(parse_recipe_line(text), unit, pack_size) == expected


@pytest.mark.parametrize(
    ("quantity", "expected"), [(200, "in_stock"), (199, "insufficient"), (0, "missing")]
)
def test_status_follows_the_item_quantity(quantity, expected):
    assert check_line_text("200 g paneer", {"paneer": build_item(quantity, "g")}).status == expected


def test_item_in_an_unconvertible_unit_is_in_stock():
    assert check_line_text("200 g paneer", {"paneer": build_item(1, "pc")}).status == "in_stock"


def test_ingredient_without_an_item_is_missing():
    assert check_line_text("200 g paneer", {}).status == "missing"


def test_seasoning_without_an_item_is_untracked():
    assert check_line_text("1 tsp salt", {}).status == "untracked"


def test_first_listed_product_is_preferred():
    stock = {"frozen-peas": build_item(500, "g"), "green-peas": build_item(500, "g")}

    assert check_line_text("1 cup peas", stock).item == stock["green-peas"]


def test_replacement_product_is_used_when_the_first_has_run_out():
    stock = {"frozen-peas": build_item(500, "g"), "green-peas": build_item(0, "g")}

    assert check_line_text("1 cup peas", stock).item == stock["frozen-peas"]


@pytest.mark.parametrize(("salt_quantity", "total_count"), [(500, 1), (0, 2)])
def test_coverage_counts_a_seasoning_only_when_it_has_run_out(salt_quantity, total_count):
    stock = {"atta": build_item(1, "kg"), "salt": build_item(salt_quantity, "g")}
    lines = [check_line_text(text, stock) for text in ("1 cup atta", "1 tsp salt", "1 tsp cumin")]

    assert compute_coverage(lines) == Coverage(in_stock_count=1, total_count=total_count)
