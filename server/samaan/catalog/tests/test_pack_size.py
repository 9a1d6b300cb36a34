from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from samaan.catalog.pack_size import ParsedName, parse_pack_size
from samaan.catalog.units import MAX_QUANTITY, MIN_QUANTITY, PackSize

FRAGMENTS = [*"0129.,/x+-() ", "99999", "g", "kg", "mg", "l", "pc", "dozen", "pack of ", "\u212a"]


@pytest.mark.parametrize(
    ("text", "quantity", "unit"),
    [
        ("2 x 500 g", "1000", "g"),
        ("1Ltr", "1", "l"),
        ("500GM", "500", "g"),
        ("Pack of 6", "6", "pc"),
        ("1 dozen", "12", "pc"),
        ("450-550 g", "500", "g"),
        ("800 g - 1.2 kg", "1", "kg"),
        ("half dozen", "6", "pc"),
        ("1/2 kg", "0.5", "kg"),
        ("1,000 ml", "1000", "ml"),
        ("SUGAR1KG", "1", "kg"),
        ("चीनी 2 किलो", "2", "kg"),
        ("Lassi 200 ml X 6", "1200", "ml"),
        ("Soap 100 g (Pack of 3)", "300", "g"),
        ("Soap Pack of 3, 300 g", "300", "g"),
        ("Soap 3N x 150 g", "450", "g"),
        ("Paneer 1 pack (200 g)", "200", "g"),
        ("Tea 50 g (25 bags x 2 g each)", "50", "g"),
        ("Detergent 2 L + 500 ml", "2.5", "l"),
        ("Chicken 65 - 500 g", "500", "g"),
        ("Snack bar 50 g with 10 g protein", "50", "g"),
        ("Rice 1 kg + Ghee 200 ml Combo 2 Items", "2", "pc"),
    ],
)
def test_pack_size_is_the_total_contents(text, quantity, unit):
    assert parse_pack_size(text).pack_size == PackSize(Decimal(quantity), unit)


@pytest.mark.parametrize(
    "text", ["Toor Dal 1 kg", "Toor Dal (1kg)", "Toor Dal - 2 x 500 g", "1 kg Toor Dal"]
)
def test_name_excludes_the_pack_size(text):
    assert parse_pack_size(text).name == "Toor Dal"


@pytest.mark.parametrize("text", ["7UP", "5 Star", "Parle-G", "2 Minute Noodles", "7 Grain Atta"])
def test_number_in_a_name_is_not_a_pack_size(text):
    assert parse_pack_size(text) == ParsedName(text, None)


@settings(derandomize=True, deadline=None, max_examples=500)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=12).map("".join))
def test_any_pack_size_is_a_valid_quantity(text):
    pack_size = parse_pack_size(text).pack_size

    assert pack_size is None or MIN_QUANTITY <= pack_size.quantity <= MAX_QUANTITY
