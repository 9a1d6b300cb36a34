from decimal import Decimal

import pytest

from samaan.catalog.units import PackSize, convert_quantity

HALF_KILOGRAM_PACK = PackSize(Decimal(500), "g")


@pytest.mark.parametrize(
    ("quantity", "from_unit", "to_unit", "expected"),
    [("250", "g", "kg", "0.25"), ("1.5", "l", "ml", "1500"), ("3", "pc", "pc", "3")],
)
def test_units_of_one_dimension_convert(quantity, from_unit, to_unit, expected):
    assert convert_quantity(Decimal(quantity), from_unit, to_unit) == Decimal(expected)


def test_pieces_convert_to_mass_through_the_pack_size():
    assert convert_quantity(Decimal(2), "pc", "kg", HALF_KILOGRAM_PACK) == 1


def test_mass_converts_to_pieces_through_the_pack_size():
    assert convert_quantity(Decimal("1.5"), "kg", "pc", HALF_KILOGRAM_PACK) == 3


def test_pieces_do_not_convert_without_a_pack_size():
    assert convert_quantity(Decimal(2), "pc", "kg") is None


def test_mass_does_not_convert_to_volume():
    assert convert_quantity(Decimal(1), "kg", "l", HALF_KILOGRAM_PACK) is None


def test_result_is_rounded_to_three_places():
    assert convert_quantity(Decimal("41.75"), "g", "kg") == Decimal("0.042")
