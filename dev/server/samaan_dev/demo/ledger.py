"""Writes the demo household's money records as if on an earlier day."""

from collections.abc import Sequence
from dataclasses import asdict, replace
from datetime import date, datetime, time
from typing import Any, NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from samaan.core.choices import ExpenseType
from samaan.expenses.choices import SplitMode
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.balances import get_balances, get_payment_plan
from samaan.expenses.services.settlements import create_settlement
from samaan.expenses.splits import ShareInput
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership


class Bill(NamedTuple):
    title: str
    type: ExpenseType
    amount_paise: int
    # An index into the participants who share the bill.
    payer_index: int


def backdate_to_day(change: HouseholdChange, day: date) -> HouseholdChange:
    morning = datetime.combine(day, time(hour=10), ZoneInfo(change.household.time_zone))
    return replace(change, occurred_at=min(morning, change.occurred_at))


def build_equal_terms(bill: Bill, participant_ids: Sequence[UUID]) -> dict[str, Any]:
    return {
        "title": bill.title,
        "type": bill.type,
        "amount_paise": bill.amount_paise,
        "payer_id": participant_ids[bill.payer_index],
        "split_mode": SplitMode.EQUAL,
        "shares": [ShareInput(participant_id) for participant_id in participant_ids],
    }


def settle_ledger(change: HouseholdChange, actor: Membership, trip_id: UUID | None = None) -> None:
    ledger = Ledger(change.household.id, trip_id)
    for payment in get_payment_plan(ledger, get_balances(ledger)):
        create_settlement(change, actor, id=uuid4(), trip_id=trip_id, **asdict(payment))
