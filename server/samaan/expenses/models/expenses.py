from collections.abc import Iterable
from functools import cached_property
from typing import NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from samaan.catalog.choices import Unit
from samaan.expenses.choices import ExpenseAction, ExpenseField, ExpenseOrigin
from samaan.expenses.limits import MAX_STORE_LENGTH
from samaan.expenses.models.base import AbstractExpense, AbstractShare, LedgerRow
from samaan.expenses.splits import ComputedShare
from samaan.households.models import Household, Participant
from samaan.pantry.models import PantryItem


class Expense(LedgerRow, AbstractExpense):
    # The planner would prefer an index of its own to expense_by_date, and read the whole history.
    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    store = models.CharField(max_length=MAX_STORE_LENGTH, blank=True)
    date = models.DateField()
    origin = models.CharField(max_length=16, choices=ExpenseOrigin)
    # Paid from the household's shared money: it counts as spending and changes no balance.
    is_money_shared = models.BooleanField(default=False)
    # The case-folded title, store and line names, so that search reads one table.
    search_text = models.TextField()
    # Incremented by each edit, to detect a save over a newer edit.
    version = models.PositiveIntegerField(default=1)
    deleted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount_paise__gt=0), name="expense_amount_positive"
            )
        ]
        indexes = [
            models.Index(fields=["household", "date", "created_at"], name="expense_by_date"),
            models.Index(
                fields=["household", "deleted_at"],
                condition=models.Q(deleted_at__isnull=False),
                name="expense_deleted",
            ),
        ]

    @cached_property
    def details(self) -> "ExpenseDetails":
        """The related rows of a response. `create_expense` sets them, to save three queries."""
        return ExpenseDetails(self.shares.all(), self.lines.all(), self.history.all())


class Share(AbstractShare):
    expense = models.ForeignKey(
        Expense, on_delete=models.CASCADE, related_name="shares", db_index=False
    )

    class Meta(AbstractShare.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["expense", "participant"], name="one_share_per_participant"
            )
        ]


class ExpenseLine(models.Model):
    expense = models.ForeignKey(Expense, on_delete=models.CASCADE, related_name="lines")
    item = models.ForeignKey(PantryItem, null=True, on_delete=models.SET_NULL, related_name="+")
    name = models.TextField()
    quantity = models.DecimalField(max_digits=8, decimal_places=3)
    unit = models.CharField(max_length=2, choices=Unit)
    # The line's total, not its unit price.
    price_paise = models.PositiveBigIntegerField()
    sort_index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["sort_index"]


class ExpenseHistoryEntry(models.Model):
    """A change after creation. The expense itself records who created it, when and how."""

    expense = models.ForeignKey(Expense, on_delete=models.CASCADE, related_name="history")
    action = models.CharField(max_length=8, choices=ExpenseAction)
    actor = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    at = models.DateTimeField()
    changed_fields = ArrayField(models.CharField(max_length=8, choices=ExpenseField), default=list)
    # Snapshots of the expense around an edit; null for the other actions.
    before = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    after = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        ordering = ["-id"]


class ExpenseDetails(NamedTuple):
    shares: Iterable[Share | ComputedShare]
    lines: Iterable[ExpenseLine]
    history: Iterable[ExpenseHistoryEntry]
