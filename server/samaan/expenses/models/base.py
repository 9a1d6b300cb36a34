import uuid
from dataclasses import dataclass
from uuid import UUID

from django.db import models

from samaan.core.choices import ExpenseType
from samaan.expenses.choices import SplitMode
from samaan.expenses.limits import MAX_TITLE_LENGTH
from samaan.expenses.models.trips import Trip
from samaan.expenses.splits import ComputedShare
from samaan.households.models import Household, Participant


@dataclass(frozen=True)
class Ledger:
    """One set of balances: a trip's, or the household's when `trip_id` is None."""

    household_id: UUID
    trip_id: UUID | None = None

    @property
    def row_filter(self) -> models.Q:
        return models.Q(household_id=self.household_id, trip_id=self.trip_id)


class LedgerRow(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    household = models.ForeignKey(Household, on_delete=models.CASCADE)
    trip = models.ForeignKey(Trip, null=True, on_delete=models.RESTRICT)

    class Meta:
        abstract = True

    @property
    def ledger(self) -> Ledger:
        return Ledger(self.household_id, self.trip_id)


class AbstractExpense(models.Model):
    """The columns that a recurring expense copies to each expense it creates."""

    type = models.CharField(max_length=16, choices=ExpenseType)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    amount_paise = models.PositiveBigIntegerField()
    payer = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    split_mode = models.CharField(max_length=8, choices=SplitMode)
    created_by = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    created_at = models.DateTimeField()

    class Meta:
        abstract = True


class AbstractShare(models.Model):
    participant = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    amount_paise = models.PositiveBigIntegerField()
    # Null unless the split mode is percent.
    basis_points = models.PositiveSmallIntegerField(null=True)
    sort_index = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
        ordering = ["sort_index"]

    def to_computed_share(self) -> ComputedShare:
        return ComputedShare(
            self.participant_id, self.amount_paise, self.basis_points, self.sort_index
        )
