import uuid
from decimal import Decimal

from django.db import models

from samaan.households.models import Participant
from samaan.pantry.choices import StockEventKind, StockEventSource
from samaan.pantry.models.items import PantryItem


class StockEvent(models.Model):
    """A change to an item's stock, in the item's unit. Events apply in (at, sort_index) order."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    item = models.ForeignKey(
        PantryItem, on_delete=models.CASCADE, related_name="stock_events", db_index=False
    )
    participant = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    kind = models.CharField(max_length=10, choices=StockEventKind)
    source = models.CharField(
        max_length=6, choices=StockEventSource, default=StockEventSource.MANUAL
    )
    # Derived on each replay when counted_quantity is set.
    delta = models.DecimalField(max_digits=18, decimal_places=3, default=Decimal(0))
    counted_quantity = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    at = models.DateTimeField()
    # A bill adds its stock at `at`, when it is saved. The purchase interval reads this date.
    bill_date = models.DateField(null=True)
    # The order of arrival within the item, from 1. It is 0 until the event is saved.
    sort_index = models.PositiveIntegerField(default=0)
    is_voided = models.BooleanField(default=False)
    quantity_after = models.DecimalField(max_digits=18, decimal_places=3)
    # A checkpoint: a replay starts here instead of at the item's first event.
    state_after = models.JSONField()

    class Meta:
        indexes = [
            models.Index(fields=["item", "at", "sort_index"], name="stock_event_order"),
            models.Index(
                fields=["item", "at"],
                condition=models.Q(kind=StockEventKind.PURCHASE, is_voided=False),
                name="stock_event_purchases",
            ),
            models.Index(
                fields=["item", "at"],
                condition=models.Q(counted_quantity__isnull=False, is_voided=False),
                name="stock_event_counts",
            ),
        ]

    @property
    def is_initial_purchase(self) -> bool:
        return self.sort_index == 1
