from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.db.models import Sum
from django.db.models.functions import TruncMonth

from samaan.core.choices import ExpenseType
from samaan.expenses.models import Expense

TREND_MONTH_COUNT = 6


@dataclass(frozen=True)
class CategoryTotal:
    type: str
    total_paise: int
    previous_total_paise: int


@dataclass(frozen=True)
class MonthTotal:
    month: date
    total_paise: int


@dataclass(frozen=True)
class Insights:
    month: date
    total_paise: int
    previous_total_paise: int
    trips_total_paise: int
    categories: list[CategoryTotal]
    trend: list[MonthTotal]


def list_spending(
    household_id: UUID, months: list[date], participant_id: UUID | None
) -> list[tuple[date, str, UUID | None, int]]:
    """Return (month, type, trip_id, total_paise) for each group of expenses in `months`."""
    expenses = Expense.objects.filter(
        household_id=household_id,
        deleted_at=None,
        date__gte=months[0],
        date__lt=months[-1] + relativedelta(months=1),
    )
    amount_column = "amount_paise"
    if participant_id:
        expenses = expenses.filter(shares__participant_id=participant_id)
        amount_column = "shares__amount_paise"
    groups = expenses.values("type", "trip_id", month=TruncMonth("date"))
    totals = groups.annotate(total_paise=Sum(amount_column))
    return list(totals.values_list("month", "type", "trip_id", "total_paise"))


def compare_categories(totals: Counter[str], previous_totals: Counter[str]) -> list[CategoryTotal]:
    categories = [
        CategoryTotal(expense_type, totals[expense_type], previous_totals[expense_type])
        for expense_type in ExpenseType.values
        if totals[expense_type] or previous_totals[expense_type]
    ]
    return sorted(categories, key=lambda category: -category.total_paise)


def get_insights(household_id: UUID, month: date, participant_id: UUID | None = None) -> Insights:
    """Total the household's spending, or only the shares of `participant_id` when given."""
    months = [month - relativedelta(months=age) for age in reversed(range(TREND_MONTH_COUNT))]
    totals_by_month: defaultdict[date, Counter[str]] = defaultdict(Counter)
    trips_total_paise = 0
    for row_month, expense_type, trip_id, total_paise in list_spending(
        household_id, months, participant_id
    ):
        if trip_id is None:
            totals_by_month[row_month][expense_type] = total_paise
        elif row_month == month:
            trips_total_paise += total_paise

    totals, previous_totals = totals_by_month[month], totals_by_month[months[-2]]
    return Insights(
        month=month,
        total_paise=totals.total(),
        previous_total_paise=previous_totals.total(),
        trips_total_paise=trips_total_paise,
        categories=compare_categories(totals, previous_totals),
        trend=[MonthTotal(start, totals_by_month[start].total()) for start in months],
    )
