"""Creating an expense."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from itertools import chain
from typing import NamedTuple, NotRequired, TypedDict, Unpack
from uuid import UUID

from django.db import connection

from samaan.core.errors import ConflictError
from samaan.expenses.choices import ExpenseOrigin
from samaan.expenses.models import Expense, Share
from samaan.expenses.models.base import Ledger
from samaan.expenses.models.expenses import ExpenseDetails
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.services.balances import apply_balance_deltas, get_expense_deltas
from samaan.expenses.services.checks import validate_payer_and_sharers
from samaan.expenses.services.lines import LineInput, stock_and_insert_lines
from samaan.expenses.splits import ComputedShare, ShareInput, compute_shares
from samaan.expenses.text import build_search_text, normalize_store
from samaan.households.changes import HouseholdChange
from samaan.households.idempotency import find_created_row
from samaan.households.models import Household, Membership

INSERT_BATCH_SIZE = 5000


class ExpenseTerms(TypedDict):
    type: str
    title: str
    amount_paise: int
    payer_id: UUID
    split_mode: str


class ExpenseFields(ExpenseTerms):
    date: date
    store: NotRequired[str]


class NewExpense(NamedTuple):
    expense: Expense
    shares: Sequence[ComputedShare]
    line_names: Sequence[str] = ()


def insert_shares(shares_by_expense_id: Mapping[UUID, Iterable[ComputedShare]]) -> None:
    """Uses COPY: building a model instance for each share would double an import's duration."""
    columns = ", ".join(("expense_id", *ComputedShare._fields))
    statement = f"COPY {Share._meta.db_table} ({columns}) FROM STDIN"
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(statement) as copy,
    ):
        for expense_id, shares in shares_by_expense_id.items():
            for share in shares:
                copy.write_row((expense_id, *share))


def is_paid_from_shared_money(household: Household, expense: Expense) -> bool:
    """Exempt trips, whose guests owe their shares, and imports, which must match their file."""
    is_exempt = expense.trip_id is not None or expense.origin == ExpenseOrigin.IMPORTED
    return household.is_money_shared and not is_exempt


def insert_expenses(
    change: HouseholdChange, ledger: Ledger, new_expenses: Sequence[NewExpense]
) -> None:
    """Add validated expenses to `ledger`, with their shares and their effect on its balances."""
    for expense, _, line_names in new_expenses:
        expense.household_id = ledger.household_id
        expense.trip_id = ledger.trip_id
        expense.created_at = change.occurred_at
        expense.is_money_shared = is_paid_from_shared_money(change.household, expense)
        expense.search_text = build_search_text(expense.title, expense.store, *line_names)

    Expense.objects.bulk_create([new.expense for new in new_expenses], INSERT_BATCH_SIZE)
    insert_shares({new.expense.id: new.shares for new in new_expenses})
    deltas = (get_expense_deltas(new.expense, new.shares) for new in new_expenses)
    apply_balance_deltas(change, ledger, added=chain.from_iterable(deltas))


def reject_duplicate_bill(household_id: UUID, expense: Expense) -> None:
    store = normalize_store(expense.store)
    if not store:
        return
    saved_stores = Expense.objects.filter(
        household_id=household_id,
        date=expense.date,
        amount_paise=expense.amount_paise,
        deleted_at=None,
    ).values_list("store", flat=True)
    if store in map(normalize_store, saved_stores):
        raise ConflictError(
            "A bill with the same store, date and total is already saved.", code="duplicate_bill"
        )


def create_expense(
    change: HouseholdChange,
    actor: Membership,
    *,
    id: UUID,
    shares: Sequence[ShareInput],
    trip_id: UUID | None = None,
    lines: Sequence[LineInput] = (),
    is_scanned: bool = False,
    allow_duplicate: bool = False,
    **fields: Unpack[ExpenseFields],
) -> Expense:
    """Create the expense with its shares, lines and stock. A repeated `id` changes nothing."""
    if created_expense := find_created_row(change, Expense, id):
        return created_expense

    ledger = get_ledger(change.household.id, trip_id)
    origin = ExpenseOrigin.SCANNED if is_scanned else ExpenseOrigin.MANUAL
    expense = Expense(id=id, created_by_id=actor.participant_id, origin=origin, **fields)
    computed_shares = compute_shares(expense.amount_paise, expense.split_mode, shares)
    validate_payer_and_sharers(ledger, expense.payer_id, shares)
    if not allow_duplicate:
        reject_duplicate_bill(ledger.household_id, expense)

    line_names = [line["name"] for line in lines]
    insert_expenses(change, ledger, [NewExpense(expense, computed_shares, line_names)])
    saved_lines = stock_and_insert_lines(change, actor, expense, lines) if lines else []
    expense.details = ExpenseDetails(computed_shares, saved_lines, history=[])
    return expense
