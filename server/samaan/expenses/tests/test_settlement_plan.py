from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from samaan.expenses.settlement_plan import plan_fewest_payments, plan_greedy_payments


def build_balances(amounts):
    return {UUID(int=index): amount for index, amount in enumerate(amounts)}


def generate_zero_sum_amounts(max_count):
    # A narrow range makes zero-sum subgroups common.
    return st.lists(st.integers(-9, 9), max_size=max_count - 1).map(
        lambda amounts: [*amounts, -sum(amounts)]
    )


def search_fewest_payment_count(amounts):
    """Try moving the first open balance onto every other one."""
    open_amounts = [amount for amount in amounts if amount]
    if not open_amounts:
        return 0
    first, *others = open_amounts
    return 1 + min(
        search_fewest_payment_count([*others[:index], other + first, *others[index + 1 :]])
        for index, other in enumerate(others)
    )


def list_transfers(payments):
    return [(payment.from_id.int, payment.to_id.int, payment.amount_paise) for payment in payments]


def test_two_debtors_pay_one_creditor_largest_first():
    payments = plan_fewest_payments(build_balances([300, -200, -100]))

    assert list_transfers(payments) == [(1, 0, 200), (2, 0, 100)]


def test_zero_sum_groups_save_a_payment_over_the_greedy_rule():
    balances = build_balances([400, 300, -300, -200, -200])

    assert len(plan_greedy_payments(balances)) == 4
    assert len(plan_fewest_payments(balances)) == 3


def test_ties_follow_participant_order():
    payments = plan_fewest_payments(build_balances([100, 100, -100, -100]))

    assert list_transfers(payments) == [(2, 0, 100), (3, 1, 100)]


def test_more_than_twelve_open_balances_use_the_greedy_rule():
    balances = build_balances([400, 300, -300, -200, -200] + [1000, -1000] * 4)

    assert plan_fewest_payments(balances) == plan_greedy_payments(balances)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(generate_zero_sum_amounts(max_count=20))
def test_plan_clears_every_balance(amounts):
    remaining = list(amounts)

    for payer, payee, amount in list_transfers(plan_fewest_payments(build_balances(amounts))):
        remaining[payer] += amount
        remaining[payee] -= amount

    assert not any(remaining)


@settings(derandomize=True, deadline=None, max_examples=500)
@given(generate_zero_sum_amounts(max_count=8))
def test_plan_is_as_short_as_exhaustive_search_finds(amounts):
    payments = plan_fewest_payments(build_balances(amounts))

    assert len(payments) == search_fewest_payment_count(amounts)
