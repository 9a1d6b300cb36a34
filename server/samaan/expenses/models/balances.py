from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from samaan.expenses.models.base import LedgerRow
from samaan.households.models import Participant


class Balance(LedgerRow):
    """A participant's running balance in a ledger. Only services/balances.py writes it."""

    participant = models.ForeignKey(Participant, on_delete=models.RESTRICT, db_index=False)
    amount_paise = models.BigIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["participant", "trip"], name="one_trip_balance"),
            models.UniqueConstraint(
                fields=["participant"], condition=models.Q(trip=None), name="one_household_balance"
            ),
        ]


class Settlement(LedgerRow):
    payer = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    payee = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    amount_paise = models.BigIntegerField()
    at = models.DateTimeField()
    recorded_by = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    # The plan that this settlement left. Undoing it makes the previous settlement's plan current.
    remaining_payments = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    # An undone settlement keeps its row, so that a repeated request cannot record it again.
    is_undone = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(amount_paise__gt=0), name="settlement_amount_positive"
            ),
            models.CheckConstraint(
                condition=~models.Q(payer=models.F("payee")), name="settlement_parties_differ"
            ),
        ]
        indexes = [models.Index(fields=["household", "at", "id"], name="settlement_by_time")]
