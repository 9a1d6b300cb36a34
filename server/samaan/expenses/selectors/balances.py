from uuid import UUID

from django.db.models import QuerySet

from samaan.expenses.models import Balance, Settlement
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.ledgers import select_current_participants
from samaan.expenses.settlement_plan import Payment, is_cleared_by, plan_fewest_payments


def get_balances(ledger: Ledger) -> dict[UUID, int]:
    """Return the balances of current participants and every non-zero one, in participant order."""
    participant_rows = select_current_participants(ledger).values_list("created_at", "id")
    balance_rows = Balance.objects.filter(ledger.row_filter).values_list(
        "participant__created_at", "participant_id", "amount_paise"
    )
    amount_by_sort_key = dict.fromkeys(participant_rows, 0) | {
        (created_at, participant_id): amount_paise
        for created_at, participant_id, amount_paise in balance_rows
        if amount_paise != 0
    }
    return {
        participant_id: amount_paise
        for (_, participant_id), amount_paise in sorted(amount_by_sort_key.items())
    }


def select_settlements(ledger: Ledger) -> QuerySet[Settlement]:
    return Settlement.objects.filter(ledger.row_filter, is_undone=False).order_by("-at", "-id")


def get_payment_plan(ledger: Ledger, balances: dict[UUID, int]) -> list[Payment]:
    """Return the plan that the last settlement left while it clears `balances`, else a new one."""
    stored_rows = select_settlements(ledger).values_list("remaining_payments", flat=True).first()
    stored_payments = [
        Payment(UUID(row["from_id"]), UUID(row["to_id"]), row["amount_paise"])
        for row in stored_rows or []
    ]
    if is_cleared_by(balances, stored_payments):
        return stored_payments
    return plan_fewest_payments(balances)
