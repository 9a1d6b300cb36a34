import json
from itertools import pairwise
from pathlib import Path
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from samaan.expenses.limits import MAX_AMOUNT_PAISE
from samaan.expenses.splits import InvalidSplitError, ShareInput, compute_shares

VECTORS = json.loads(Path(__file__).with_name("split_vectors.json").read_text())

amounts = st.integers(min_value=1, max_value=MAX_AMOUNT_PAISE)
basis_point_lists = st.lists(st.integers(0, 10_000), max_size=49).map(
    lambda cuts: [end - start for start, end in pairwise([0, *sorted(cuts), 10_000])]
)


def compute_amounts(amount_paise, split_mode, values):
    shares = [ShareInput(uuid4(), amount_paise=value, basis_points=value) for value in values]
    return [share.amount_paise for share in compute_shares(amount_paise, split_mode, shares)]


@pytest.mark.parametrize("vector", VECTORS["valid"], ids=lambda vector: vector["name"])
def test_valid_vector_gives_its_expected_shares(vector):
    shares = compute_amounts(vector["amountPaise"], vector["splitMode"], vector["values"])

    assert shares == vector["expectedSharesPaise"]


@pytest.mark.parametrize("vector", VECTORS["invalid"], ids=lambda vector: vector["name"])
def test_invalid_vector_is_rejected(vector):
    with pytest.raises(InvalidSplitError):
        compute_amounts(vector["amountPaise"], vector["splitMode"], vector["values"])


def test_exact_split_error_states_the_amount_left():
    with pytest.raises(InvalidSplitError, match=r"₹0\.01 left"):
        compute_amounts(10_000, "exact", [3333, 3333, 3333])


def test_percent_split_error_states_the_required_total():
    with pytest.raises(InvalidSplitError, match="Percents must total 100"):
        compute_amounts(10_000, "percent", [4000, 3000, 2000])


@settings(derandomize=True)
@given(amounts, st.integers(min_value=1, max_value=50))
def test_equal_shares_sum_to_the_amount_and_differ_by_at_most_one_paisa(amount_paise, count):
    shares = compute_amounts(amount_paise, "equal", [None] * count)

    assert sum(shares) == amount_paise
    assert max(shares) - min(shares) <= 1


@settings(derandomize=True)
@given(amounts, basis_point_lists)
def test_percent_shares_sum_to_the_amount(amount_paise, basis_points):
    assert sum(compute_amounts(amount_paise, "percent", basis_points)) == amount_paise


@settings(derandomize=True)
@given(amounts, basis_point_lists)
def test_zero_percent_pays_nothing(amount_paise, basis_points):
    assert compute_amounts(amount_paise, "percent", [0, *basis_points])[0] == 0
