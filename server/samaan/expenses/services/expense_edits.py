"""Editing, deleting and restoring an expense. None of these changes stock."""

from collections.abc import Sequence
from typing import Unpack
from uuid import UUID

from samaan.core.errors import ConflictError
from samaan.expenses.choices import ExpenseAction, ExpenseField
from samaan.expenses.history import ExpenseSnapshot, list_changed_fields
from samaan.expenses.models import Expense
from samaan.expenses.selectors.expenses import get_expense
from samaan.expenses.selectors.trips import get_trip
from samaan.expenses.services.balances import apply_balance_deltas, get_expense_deltas
from samaan.expenses.services.checks import require_party_or_owner, validate_payer_and_sharers
from samaan.expenses.services.expenses import ExpenseFields, insert_shares
from samaan.expenses.services.lines import LINE_COLUMNS, LineInput, get_line_columns, insert_lines
from samaan.expenses.splits import ComputedShare, ShareInput, compute_shares
from samaan.expenses.text import build_search_text
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership


def load_shares(expense: Expense) -> list[ComputedShare]:
    return [share.to_computed_share() for share in expense.shares.all()]


def get_named_participant_ids(expense: Expense, shares: Sequence[ComputedShare]) -> set[UUID]:
    return {expense.payer_id, *(share.participant_id for share in shares)}


def build_snapshot(expense: Expense, shares: list[ComputedShare]) -> ExpenseSnapshot:
    return ExpenseSnapshot(
        type=expense.type,
        title=expense.title,
        store=expense.store,
        amount_paise=expense.amount_paise,
        date=expense.date,
        payer_id=expense.payer_id,
        split_mode=expense.split_mode,
        shares=shares,
    )


def save_new_version(
    expense: Expense, shares: Sequence[ComputedShare], lines: Sequence[LineInput]
) -> None:
    line_names = (line["name"] for line in lines)
    expense.search_text = build_search_text(expense.title, expense.store, *line_names)
    expense.version += 1
    expense.save()
    expense.shares.all().delete()
    insert_shares({expense.id: shares})
    expense.lines.all().delete()
    insert_lines(expense, lines)


def update_expense(
    change: HouseholdChange,
    actor: Membership,
    expense_id: UUID,
    *,
    shares: Sequence[ShareInput],
    lines: Sequence[LineInput] | None = None,
    version: int | None = None,
    **fields: Unpack[ExpenseFields],
) -> Expense:
    """Replace the expense that the client read at `version`. `lines=None` keeps its lines."""
    expense = get_expense(change.household.id, expense_id)
    old_shares = load_shares(expense)
    old_lines = [dict(line) for line in expense.lines.values(*LINE_COLUMNS)]
    new_shares = compute_shares(fields["amount_paise"], fields["split_mode"], shares)
    new_lines = old_lines if lines is None else [get_line_columns(line) for line in lines]
    already_named_ids = get_named_participant_ids(expense, old_shares)
    validate_payer_and_sharers(expense.ledger, fields["payer_id"], shares, already_named_ids)

    before = build_snapshot(expense, old_shares)
    old_deltas = get_expense_deltas(expense, old_shares)
    for name, value in fields.items():
        setattr(expense, name, value)
    after = build_snapshot(expense, new_shares)

    changed_fields = list_changed_fields(before, after)
    if new_lines != old_lines:
        changed_fields.append(ExpenseField.LINES)
    # Checked before the version, so that repeating a save after a lost response succeeds.
    if not changed_fields:
        return expense
    if version is not None and version != expense.version:
        raise ConflictError(
            "Someone changed this expense while you were editing it.", code="edit_conflict"
        )

    save_new_version(expense, new_shares, new_lines)
    new_deltas = get_expense_deltas(expense, new_shares)
    apply_balance_deltas(change, expense.ledger, added=new_deltas, removed=old_deltas)
    expense.history.create(
        action=ExpenseAction.EDITED,
        actor_id=actor.participant_id,
        at=change.occurred_at,
        changed_fields=changed_fields,
        before=before.to_json(),
        after=after.to_json(),
    )
    return expense


def get_deletable_expense(change: HouseholdChange, actor: Membership, expense_id: UUID) -> Expense:
    expense = get_expense(change.household.id, expense_id, include_deleted=True)
    message = "Only the person who added this expense, or the owner, can delete or restore it."
    require_party_or_owner(change, actor, [expense.created_by_id], message)
    return expense


def delete_expense(change: HouseholdChange, actor: Membership, expense_id: UUID) -> None:
    expense = get_deletable_expense(change, actor, expense_id)
    if expense.deleted_at:
        return
    expense.deleted_at = change.occurred_at
    expense.save(update_fields=["deleted_at"])
    deltas = get_expense_deltas(expense, load_shares(expense))
    apply_balance_deltas(change, expense.ledger, removed=deltas)
    expense.history.create(
        action=ExpenseAction.DELETED, actor_id=actor.participant_id, at=change.occurred_at
    )


def restore_expense(change: HouseholdChange, actor: Membership, expense_id: UUID) -> Expense:
    expense = get_deletable_expense(change, actor, expense_id)
    if not expense.deleted_at:
        return expense
    shares = load_shares(expense)
    if expense.trip_id:
        trip = get_trip(expense.household_id, expense.trip_id)
        trip_participant_ids = trip.participants.values_list("id", flat=True)
        if not get_named_participant_ids(expense, shares).issubset(trip_participant_ids):
            raise ConflictError(
                "Someone on this expense is no longer on the trip. Add them back first.",
                code="participant_left_trip",
            )

    expense.deleted_at = None
    expense.save(update_fields=["deleted_at"])
    apply_balance_deltas(change, expense.ledger, added=get_expense_deltas(expense, shares))
    expense.history.create(
        action=ExpenseAction.RESTORED, actor_id=actor.participant_id, at=change.occurred_at
    )
    return expense
