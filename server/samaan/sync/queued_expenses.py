"""A phone can correct or discard a queued expense, which a lost response may hide was saved."""

from typing import Any
from uuid import UUID

from rest_framework import serializers

from samaan.core.errors import ConflictError
from samaan.expenses.models import Expense
from samaan.expenses.serializers.expenses import CreateExpenseSerializer
from samaan.expenses.services.expense_edits import delete_expense, update_expense
from samaan.expenses.services.expenses import create_expense
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Membership

CREATE_ONLY_FIELDS = {"id", "trip_id", "lines", "is_scanned", "allow_duplicate"}


class QueuedExpenseSerializer(CreateExpenseSerializer):
    is_correction = serializers.BooleanField(
        default=False, help_text="If the expense `id` exists, edit it instead of ignoring this."
    )


def save_queued_expense(
    change: HouseholdChange, actor: Membership, *, is_correction: bool, **payload: Any
) -> Expense:
    expense = find_created_row(change, Expense, payload["id"]) if is_correction else None
    if expense is None:
        return create_expense(change, actor, **payload)
    if expense.history.exclude(actor_id=actor.participant_id).exists():
        raise ConflictError(
            "Someone has already changed this expense. Discard this, and edit it in the list.",
            code="edit_conflict",
        )
    fields = {name: value for name, value in payload.items() if name not in CREATE_ONLY_FIELDS}
    return update_expense(change, actor, expense.id, **fields)


def discard_expense(change: HouseholdChange, actor: Membership, *, id: UUID) -> None:
    if find_created_row(change, Expense, id):
        delete_expense(change, actor, id)
