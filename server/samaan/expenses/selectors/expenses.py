from datetime import date
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce

from samaan.core.errors import NotFoundError
from samaan.core.queries import get_or_none
from samaan.expenses.models import Expense, Share
from samaan.expenses.models.base import Ledger

EXPENSE_ROW_COLUMNS = (
    "id",
    "trip_id",
    "type",
    "title",
    "store",
    "amount_paise",
    "date",
    "payer_id",
    "split_mode",
    "is_money_shared",
    "created_by_id",
    "deleted_at",
)


def get_expense(household_id: UUID, expense_id: UUID, *, include_deleted: bool = False) -> Expense:
    expense = get_or_none(Expense.objects.filter(household_id=household_id, id=expense_id))
    if expense is None or (expense.deleted_at and not include_deleted):
        raise NotFoundError("This expense no longer exists.")
    return expense


def select_expenses(
    scope: Q, *, month: date | None = None, search_query: str = ""
) -> QuerySet[Expense]:
    """Select the expenses in `scope`, newest first. `month` is the first day of the month."""
    expenses = Expense.objects.filter(scope, deleted_at=None)
    if month:
        expenses = expenses.filter(date__gte=month, date__lt=month + relativedelta(months=1))
    for word in search_query.casefold().split():
        expenses = expenses.filter(search_text__contains=word)
    return expenses.order_by("-date", "-created_at", "-id")


def select_deleted_expenses(ledger: Ledger) -> QuerySet[Expense]:
    expenses = Expense.objects.filter(ledger.row_filter, deleted_at__isnull=False)
    return expenses.order_by("-deleted_at", "-id")


def select_expense_rows(expenses: QuerySet[Expense], viewer_id: UUID) -> QuerySet[Expense, Any]:
    """Select the list's columns as dictionaries, with the share of the participant `viewer_id`."""
    viewer_share = Share.objects.filter(expense=OuterRef("id"), participant_id=viewer_id)
    my_share_paise = Coalesce(Subquery(viewer_share.order_by().values("amount_paise")), 0)
    rows: QuerySet[Expense, Any] = expenses.values(
        *EXPENSE_ROW_COLUMNS, my_share_paise=my_share_paise
    )
    return rows


def get_expense_totals(expenses: QuerySet[Expense]) -> dict[str, int]:
    return expenses.aggregate(count=Count("*"), total_paise=Sum("amount_paise", default=0))
