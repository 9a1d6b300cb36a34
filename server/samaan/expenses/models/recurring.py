import uuid

from django.db import models

from samaan.expenses.choices import Frequency
from samaan.expenses.models.base import AbstractExpense, AbstractShare
from samaan.households.models import Household, ParticipantStatus


class RecurringExpense(AbstractExpense):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    household = models.ForeignKey(Household, on_delete=models.CASCADE)
    frequency = models.CharField(max_length=16, choices=Frequency)
    start_date = models.DateField()
    # The earliest occurrence that has no expense yet.
    next_date = models.DateField()
    last_created_date = models.DateField(null=True)
    is_paused = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_date"], condition=models.Q(is_paused=False), name="recurring_due"
            )
        ]

    @property
    def former_participant_ids(self) -> list[uuid.UUID]:
        """The payer and sharers who have left the household."""
        participants = {self.payer, *(share.participant for share in self.shares.all())}
        return sorted(
            participant.id
            for participant in participants
            if participant.status == ParticipantStatus.FORMER
        )

    @property
    def is_effectively_paused(self) -> bool:
        return self.is_paused or bool(self.former_participant_ids)


class RecurringShare(AbstractShare):
    recurring_expense = models.ForeignKey(
        RecurringExpense, on_delete=models.CASCADE, related_name="shares", db_index=False
    )

    class Meta(AbstractShare.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["recurring_expense", "participant"],
                name="one_recurring_share_per_participant",
            )
        ]
