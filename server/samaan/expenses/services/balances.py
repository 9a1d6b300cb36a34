"""Keeps the running balances equal to their definition.

A balance is what a participant paid, minus their shares, plus the settlements they paid, minus
the settlements they received. Every write passes its effect to `apply_balance_deltas`.
"""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from samaan.expenses.models import Balance, Expense, Settlement
from samaan.expenses.models.base import Ledger
from samaan.expenses.splits import ComputedShare
from samaan.households.changes import HouseholdChange

# A participant's id, and the paise that a record adds to their balance.
BalanceDelta = tuple[UUID, int]


def get_expense_deltas(expense: Expense, shares: Iterable[ComputedShare]) -> list[BalanceDelta]:
    if expense.is_money_shared:
        return []
    share_deltas = [(share.participant_id, -share.amount_paise) for share in shares]
    return [(expense.payer_id, expense.amount_paise), *share_deltas]


def get_settlement_deltas(settlement: Settlement) -> list[BalanceDelta]:
    return [
        (settlement.payer_id, settlement.amount_paise),
        (settlement.payee_id, -settlement.amount_paise),
    ]


def apply_balance_deltas(
    change: HouseholdChange,
    ledger: Ledger,
    *,
    added: Iterable[BalanceDelta] = (),
    removed: Iterable[BalanceDelta] = (),
) -> None:
    net_deltas: Counter[UUID] = Counter()
    for participant_id, amount_paise in added:
        net_deltas[participant_id] += amount_paise
    for participant_id, amount_paise in removed:
        net_deltas[participant_id] -= amount_paise

    # The household's lock makes this read-modify-write safe.
    stored_balances = {row.participant_id: row for row in Balance.objects.filter(ledger.row_filter)}
    changed_balances = []
    for participant_id, amount_paise in net_deltas.items():
        balance = stored_balances.get(participant_id) or Balance(
            household_id=ledger.household_id, trip_id=ledger.trip_id, participant_id=participant_id
        )
        balance.amount_paise += amount_paise
        changed_balances.append(balance)
    Balance.objects.bulk_create(
        changed_balances,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["amount_paise"],
    )
    change.mark_ledger_changed()


def transfer_balances(change: HouseholdChange, *, from_id: UUID, to_id: UUID) -> None:
    """Add each balance of the participant `from_id` to that of `to_id`, and delete it."""
    balances = Balance.objects.filter(participant_id=from_id)
    for balance in balances:
        apply_balance_deltas(change, balance.ledger, added=[(to_id, balance.amount_paise)])
    balances.delete()
