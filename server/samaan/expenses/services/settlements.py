from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from itertools import chain
from uuid import UUID

from samaan.core.errors import ConflictError, InvalidInputError, NotFoundError
from samaan.expenses.models import Settlement
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.balances import get_balances, get_payment_plan, select_settlements
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.services.balances import apply_balance_deltas, get_settlement_deltas
from samaan.expenses.services.checks import (
    require_in_ledger,
    require_party_or_owner,
)
from samaan.expenses.settlement_plan import Payment, deduct_payment
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Membership

DUPLICATE_SETTLEMENT_WINDOW = timedelta(minutes=10)


def insert_settlements(
    change: HouseholdChange, ledger: Ledger, settlements: Sequence[Settlement]
) -> None:
    """Add validated settlements to `ledger`, with their effect on its balances."""
    for settlement in settlements:
        settlement.household_id = ledger.household_id
        settlement.trip_id = ledger.trip_id
    Settlement.objects.bulk_create(settlements)
    deltas = chain.from_iterable(map(get_settlement_deltas, settlements))
    apply_balance_deltas(change, ledger, added=deltas)


def reject_duplicate_settlement(change: HouseholdChange, ledger: Ledger, payment: Payment) -> None:
    duplicates = select_settlements(ledger).filter(
        payer_id=payment.from_id,
        payee_id=payment.to_id,
        amount_paise=payment.amount_paise,
        at__gte=change.occurred_at - DUPLICATE_SETTLEMENT_WINDOW,
    )
    if duplicates.exists():
        raise ConflictError(
            "The same payment was recorded in the last 10 minutes.", code="duplicate_settlement"
        )


def create_settlement(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    from_id: UUID,
    to_id: UUID,
    amount_paise: int,
    trip_id: UUID | None = None,
    allow_duplicate: bool = False,
) -> Settlement:
    """Record a payment. A repeated `id` changes nothing."""
    if created_settlement := find_created_row(change, Settlement, id):
        return created_settlement

    ledger = get_ledger(change.household.id, trip_id)
    payment = Payment(from_id, to_id, amount_paise)
    if from_id == to_id:
        raise InvalidInputError("Choose two different people.", field="to_id")
    if not allow_duplicate:
        reject_duplicate_settlement(change, ledger, payment)
    balances = get_balances(ledger)
    require_in_ledger(ledger, balances, from_id, field="from_id")
    require_in_ledger(ledger, balances, to_id, field="to_id")

    remaining_payments = deduct_payment(get_payment_plan(ledger, balances), payment)
    settlement = Settlement(
        id=id,
        payer_id=from_id,
        payee_id=to_id,
        amount_paise=amount_paise,
        at=change.occurred_at,
        recorded_by_id=actor.participant_id,
        remaining_payments=[asdict(remaining) for remaining in remaining_payments],
    )
    insert_settlements(change, ledger, [settlement])
    return settlement


def undo_settlement(change: HouseholdChange, actor: Membership, settlement_id: UUID) -> None:
    settlement = Settlement.objects.filter(household=change.household, id=settlement_id).first()
    if settlement is None:
        raise NotFoundError("This payment no longer exists.")
    party_ids = [settlement.payer_id, settlement.payee_id, settlement.recorded_by_id]
    message = "Only the people in this payment, whoever recorded it, or the owner can undo it."
    require_party_or_owner(change, actor, party_ids, message)
    if settlement.is_undone:
        return
    settlement.is_undone = True
    settlement.save(update_fields=["is_undone"])
    apply_balance_deltas(change, settlement.ledger, removed=get_settlement_deltas(settlement))
