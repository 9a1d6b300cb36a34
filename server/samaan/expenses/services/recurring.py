from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from typing import NotRequired, Unpack
from uuid import UUID

from samaan.core.errors import InvalidInputError
from samaan.expenses.choices import ExpenseOrigin
from samaan.expenses.models import Expense, RecurringExpense, RecurringShare
from samaan.expenses.models.base import Ledger
from samaan.expenses.recurrence import find_next_occurrence, get_next_period_start
from samaan.expenses.selectors.recurring import get_recurring_expense, select_recurring_expenses
from samaan.expenses.services.checks import (
    require_party_or_owner,
    validate_payer_and_sharers,
)
from samaan.expenses.services.expenses import ExpenseTerms, NewExpense, insert_expenses
from samaan.expenses.splits import ShareInput, compute_shares
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Membership

MAX_BACKDATING = timedelta(days=366)


class RecurringFields(ExpenseTerms):
    frequency: str
    start_date: date
    is_paused: NotRequired[bool]


def build_occurrence(recurring: RecurringExpense) -> NewExpense:
    expense = Expense(
        type=recurring.type,
        title=recurring.title,
        amount_paise=recurring.amount_paise,
        date=recurring.next_date,
        payer_id=recurring.payer_id,
        split_mode=recurring.split_mode,
        created_by_id=recurring.created_by_id,
        origin=ExpenseOrigin.RECURRING,
    )
    return NewExpense(expense, [share.to_computed_share() for share in recurring.shares.all()])


def schedule_next_occurrence(recurring: RecurringExpense, *, on_or_after: date) -> None:
    """Skip the period of the last expense, unless a later `start_date` restarts the schedule."""
    last_date = recurring.last_created_date
    if last_date and recurring.start_date <= last_date:
        on_or_after = max(on_or_after, get_next_period_start(last_date, recurring.frequency))
    recurring.next_date = find_next_occurrence(
        recurring.start_date, recurring.frequency, on_or_after=on_or_after
    )


def create_due_expenses(change: HouseholdChange) -> None:
    """Create an expense for every occurrence up to today, including those missed in downtime."""
    today = change.household.get_local_date(change.occurred_at)
    recurring_expenses = select_recurring_expenses(change.household.id)
    new_expenses = []
    for recurring in recurring_expenses.filter(is_paused=False, next_date__lte=today):
        # Storing the pause keeps a member who rejoins from being billed for their absence.
        recurring.is_paused = recurring.is_effectively_paused
        while not recurring.is_paused and recurring.next_date <= today:
            new_expenses.append(build_occurrence(recurring))
            recurring.last_created_date = recurring.next_date
            schedule_next_occurrence(recurring, on_or_after=recurring.next_date)
        recurring.save(update_fields=["is_paused", "last_created_date", "next_date"])
    insert_expenses(change, Ledger(change.household.id), new_expenses)


def save_recurring_expense(
    change: HouseholdChange,
    recurring: RecurringExpense,
    shares: Sequence[ShareInput],
    already_named_ids: Iterable[UUID] = (),
) -> RecurringExpense:
    computed_shares = compute_shares(recurring.amount_paise, recurring.split_mode, shares)
    ledger = Ledger(change.household.id)
    validate_payer_and_sharers(ledger, recurring.payer_id, shares, already_named_ids)
    recurring.save()
    recurring.shares.all().delete()
    RecurringShare.objects.bulk_create(
        RecurringShare(recurring_expense=recurring, **share._asdict()) for share in computed_shares
    )
    create_due_expenses(change)
    change.mark_ledger_changed()
    return get_recurring_expense(change.household.id, recurring.id)


def create_recurring_expense(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    shares: Sequence[ShareInput],
    **fields: Unpack[RecurringFields],
) -> RecurringExpense:
    """Create it, and an expense for each occurrence so far. A repeated `id` changes nothing."""
    if created_recurring := find_created_row(change, RecurringExpense, id):
        return created_recurring
    if fields["start_date"] < change.household.get_local_date(change.occurred_at) - MAX_BACKDATING:
        raise InvalidInputError("Choose a date no more than a year ago.", field="start_date")
    recurring = RecurringExpense(
        id=id,
        household=change.household,
        created_by_id=actor.participant_id,
        created_at=change.occurred_at,
        next_date=fields["start_date"],
        **fields,
    )
    return save_recurring_expense(change, recurring, shares)


def update_recurring_expense(
    change: HouseholdChange,
    recurring_expense_id: UUID,
    *,
    shares: Sequence[ShareInput],
    **fields: Unpack[RecurringFields],
) -> RecurringExpense:
    """Change future occurrences. Resuming or rescheduling creates none for past dates."""
    # An occurrence that is due but that the hourly task has not reached keeps the old terms.
    create_due_expenses(change)
    recurring = get_recurring_expense(change.household.id, recurring_expense_id)
    former_participant_ids = recurring.former_participant_ids
    was_paused = recurring.is_paused
    old_schedule = (recurring.start_date, recurring.frequency)
    for name, value in fields.items():
        setattr(recurring, name, value)
    if was_paused or old_schedule != (recurring.start_date, recurring.frequency):
        today = change.household.get_local_date(change.occurred_at)
        schedule_next_occurrence(recurring, on_or_after=today)
    already_named_ids = former_participant_ids if recurring.is_paused else []
    return save_recurring_expense(change, recurring, shares, already_named_ids)


def delete_recurring_expense(
    change: HouseholdChange, actor: Membership, recurring_expense_id: UUID
) -> None:
    """Delete it and keep the expenses that it created."""
    recurring = get_recurring_expense(change.household.id, recurring_expense_id)
    message = "Only the person who added this recurring bill, or the owner, can delete it."
    require_party_or_owner(change, actor, [recurring.created_by_id], message)
    recurring.delete()
    change.mark_ledger_changed()
