import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from samaan.catalog.matching.matcher import MATCH_THRESHOLD, Candidate, Matcher
from samaan.catalog.matching.tokens import normalize_name

WORDS = ["milk", "ice", "cream", "and", "with", "(", ")", "-", "1 kg", "amul", "mlk", "दही", "fw"]
NAME_STRATEGY = st.text(max_size=30) | st.lists(st.sampled_from(WORDS), max_size=6).map(" ".join)


def match_item(name, item_names):
    matcher = Matcher(Candidate(item_name, [item_name]) for item_name in item_names)
    match = matcher.find_best_match(name)
    return match.key if match and match.score >= MATCH_THRESHOLD else None


@pytest.mark.parametrize(
    ("name", "item_name"),
    [
        ("Toor Dal", "Moong Dal"),
        ("Butter", "Buttermilk"),
        ("Butter Milk", "Butter"),
        ("Butter", "Batter"),
        ("Milk Biscuit", "Milk"),
        ("Peanut Butter", "Butter"),
        ("Condensed Milk", "Milk"),
        ("Rice Flour", "Rice"),
        ("Sweet Potato", "Potato"),
        ("Onion Slicer", "Onion"),
        ("Vitamin C", "Vitamin D"),
        ("Nandini Butter", "Amul Butter"),
    ],
)
def test_different_product_with_a_shared_word_does_not_match(name, item_name):
    assert match_item(name, [item_name]) is None


@pytest.mark.parametrize("name", ["Fresh Paneer", "PANEER 200GM", "Amul Paneer (Pouch)", "Panir"])
def test_size_brand_and_spelling_do_not_prevent_a_match(name):
    assert match_item(name, ["Butter", "Paneer"]) == "Paneer"


def test_truncated_word_matches_an_item_outside_the_catalog():
    assert match_item("WORCESTERSH SAUCE", ["Worcestershire Sauce"]) == "Worcestershire Sauce"


def test_more_specific_candidate_wins():
    assert match_item("Premium Basmati Rice", ["Rice", "Basmati Rice"]) == "Basmati Rice"


def test_matcher_without_candidates_finds_nothing():
    assert Matcher([]).find_best_match("Milk") is None


def test_normalised_name_ignores_case_plurals_and_pack_size():
    assert normalize_name("GREEN CHILLIES - 100GM") == normalize_name("Green chili")


@settings(derandomize=True, deadline=None, max_examples=400)
@given(NAME_STRATEGY, NAME_STRATEGY)
def test_any_score_is_between_zero_and_one(name, item_name):
    matcher = Matcher([Candidate("item", [item_name])])

    matches = [matcher.find_best_match(name), *matcher.search(name, limit=1)]

    assert all(0 <= match.score <= 1 for match in matches if match)
