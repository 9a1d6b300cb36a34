"""The "Download my data" document: the rows that name the user, and their current pantry."""

from typing import Any

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from samaan.accounts.models import User
from samaan.expenses.models import (
    Expense,
    ExpenseLine,
    RecurringExpense,
    RecurringShare,
    Settlement,
    Share,
    Trip,
)
from samaan.households.models import Participant
from samaan.nutrition.models import Meal, NutritionGoal
from samaan.pantry.models import CartLine, PantryItem, StockEvent

EXPENSE_FIELDS = ["id", "type", "title", "amount_paise", "is_paid_by_me", "my_share_paise"]


def filter_own_expenses(
    expenses: QuerySet[Any], shares: QuerySet[Any], participants: list[Participant]
) -> QuerySet[Any]:
    """Return the `expenses` that `participants` paid, created or have one of `shares` in."""
    own_shares = shares.filter(participant__in=participants)
    is_payer = Q(payer__in=participants)
    own_expenses: QuerySet[Any] = expenses.filter(
        is_payer | Q(created_by__in=participants) | Exists(own_shares),
        household__in=[participant.household_id for participant in participants],
    ).annotate(is_paid_by_me=is_payer, my_share_paise=Subquery(own_shares.values("amount_paise")))
    return own_expenses


def export_money_data(participants: list[Participant]) -> dict[str, Any]:
    expenses = filter_own_expenses(
        Expense.objects.order_by("date", "created_at"),
        Share.objects.filter(expense=OuterRef("pk")),
        participants,
    )
    recurring_expenses = filter_own_expenses(
        RecurringExpense.objects.order_by("created_at"),
        RecurringShare.objects.filter(recurring_expense=OuterRef("pk")),
        participants,
    )
    lines = ExpenseLine.objects.filter(expense__in=expenses.values("pk")).order_by("id")
    is_payer = Q(payer__in=participants)
    settlements = Settlement.objects.filter(is_payer | Q(payee__in=participants)).order_by("at")
    trips = Trip.objects.filter(participants__in=participants).order_by("start_date")
    return {
        "expenses": expenses.values(*EXPENSE_FIELDS, "date", "store", "trip_id", "deleted_at"),
        "expense_lines": lines.values("expense_id", "name", "quantity", "unit", "price_paise"),
        "recurring_expenses": recurring_expenses.values(*EXPENSE_FIELDS, "frequency", "start_date"),
        "settlements": settlements.values(
            "at", "amount_paise", "trip_id", "is_undone", is_paid_by_me=is_payer
        ),
        "trips": trips.values("id", "name", "start_date", "end_date", "is_deleted"),
    }


def export_pantry_data(user: User, participants: list[Participant]) -> dict[str, Any]:
    items = PantryItem.objects.filter(household__memberships__user=user, is_deleted=False)
    events = StockEvent.objects.filter(participant__in=participants).order_by("at")
    lines = CartLine.objects.filter(Q(added_by__in=participants) | Q(bought_by__in=participants))
    return {
        "pantry_items": items.order_by("name").values("name", "category", "quantity", "unit"),
        "stock_events": events.values(
            "at", "kind", "delta", "is_voided", name=F("item__name"), unit=F("item__unit")
        ),
        "cart_lines": lines.order_by("created_at").values(
            "name", "quantity", "unit", "created_at", "bought_at", "is_deleted"
        ),
    }


def export_nutrition_data(user: User) -> dict[str, Any]:
    return {
        "goal": NutritionGoal.objects.filter(user=user).first(),
        "meals": Meal.objects.filter(user=user),
    }


def build_data_export(user: User) -> dict[str, Any]:
    participant_rows = Participant.objects.filter(user=user).order_by("created_at")
    participants = list(participant_rows)
    return {
        "exported_at": timezone.now(),
        "user": user,
        "devices": user.device_tokens.order_by("created_at").values("created_at", "expires_at"),
        "households": participant_rows.values(
            "status", name=F("household__name"), joined_at=F("created_at")
        ),
        **export_money_data(participants),
        **export_pantry_data(user, participants),
        "nutrition": export_nutrition_data(user),
    }
