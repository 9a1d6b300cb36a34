"""Finds the fewest payments that clear a ledger.

A positive balance is owed money. The order of a `balances` mapping breaks every tie.
"""

from collections import Counter
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import TypeVar
from uuid import UUID

# The search visits every subset of the non-zero balances.
MAX_SEARCHED_BALANCE_COUNT = 12

Key = TypeVar("Key")


@dataclass(frozen=True)
class Payment:
    from_id: UUID
    to_id: UUID
    amount_paise: int


def match_debtors_to_creditors(balances: Mapping[Key, int]) -> Iterator[tuple[Key, Key, int]]:
    """Yield (debtor, creditor, paise), matching the largest debtor and creditor each time."""
    if sum(balances.values()) != 0:
        raise ValueError(f"balances must sum to 0, got {sum(balances.values())}")
    remaining = dict(balances)
    while any(remaining.values()):
        debtor = min(remaining, key=remaining.__getitem__)
        creditor = max(remaining, key=remaining.__getitem__)
        amount_paise = min(-remaining[debtor], remaining[creditor])
        remaining[debtor] += amount_paise
        remaining[creditor] -= amount_paise
        yield debtor, creditor, amount_paise


def plan_greedy_payments(balances: Mapping[UUID, int]) -> list[Payment]:
    return [Payment(*match) for match in match_debtors_to_creditors(balances)]


def partition_into_zero_sum_groups(balances: Mapping[UUID, int]) -> list[dict[UUID, int]]:
    """Return the largest number of disjoint groups that each sum to zero.

    A subset is a bit mask in which bit `index` stands for the balance at that index.
    """
    subset_sums = [0]
    for amount_paise in balances.values():
        subset_sums += [subset_sum + amount_paise for subset_sum in subset_sums]
    zero_sum_masks = [mask for mask, subset_sum in enumerate(subset_sums) if subset_sum == 0]

    partition_by_mask: dict[int, list[int]] = {0: []}
    for mask in zero_sum_masks[1:]:
        submasks = (submask for submask in partition_by_mask if submask & mask == submask)
        best_submask = max(submasks, key=lambda submask: len(partition_by_mask[submask]))
        partition_by_mask[mask] = [*partition_by_mask[best_submask], mask ^ best_submask]

    return [
        dict(entry for index, entry in enumerate(balances.items()) if group_mask & (1 << index))
        for group_mask in partition_by_mask[zero_sum_masks[-1]]
    ]


def plan_fewest_payments(balances: Mapping[UUID, int]) -> list[Payment]:
    """Return the greedy plan, unless settling each zero-sum group separately is shorter."""
    open_balances = {key: amount for key, amount in balances.items() if amount != 0}
    greedy_payments = plan_greedy_payments(open_balances)
    if len(open_balances) > MAX_SEARCHED_BALANCE_COUNT:
        return greedy_payments
    grouped_payments = [
        payment
        for group in partition_into_zero_sum_groups(open_balances)
        for payment in plan_greedy_payments(group)
    ]
    return grouped_payments if len(grouped_payments) < len(greedy_payments) else greedy_payments


def is_cleared_by(balances: Mapping[UUID, int], payments: Iterable[Payment]) -> bool:
    remaining = Counter(balances)
    for payment in payments:
        remaining[payment.from_id] += payment.amount_paise
        remaining[payment.to_id] -= payment.amount_paise
    return not any(remaining.values())


def deduct_payment(payments: Sequence[Payment], paid: Payment) -> list[Payment]:
    """Return the plan that remains after `paid`, which can be part of a listed payment."""
    remaining_payments = [
        replace(payment, amount_paise=payment.amount_paise - paid.amount_paise)
        if (payment.from_id, payment.to_id) == (paid.from_id, paid.to_id)
        else payment
        for payment in payments
    ]
    return [payment for payment in remaining_payments if payment.amount_paise > 0]
