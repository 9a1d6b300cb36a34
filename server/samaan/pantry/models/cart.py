from datetime import timedelta

from django.db import models

from samaan.households.models import Participant
from samaan.pantry.choices import CartLineSource, CartLineStatus
from samaan.pantry.models.items import GroceryRow, PantryItem
from samaan.pantry.models.stock import StockEvent

# How long a bought line stays in the cart and can be matched with a bill.
RECENT_PURCHASE_PERIOD = timedelta(days=3)


class CartLine(GroceryRow):
    item = models.ForeignKey(
        PantryItem, null=True, on_delete=models.CASCADE, related_name="cart_lines"
    )
    source = models.CharField(max_length=8, choices=CartLineSource)
    status = models.CharField(max_length=6, choices=CartLineStatus, default=CartLineStatus.OPEN)
    added_by = models.ForeignKey(Participant, on_delete=models.RESTRICT, related_name="+")
    bought_by = models.ForeignKey(
        Participant, null=True, on_delete=models.RESTRICT, related_name="+"
    )
    bought_at = models.DateTimeField(null=True)
    purchase_event = models.ForeignKey(
        StockEvent, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    # Set on the tombstone of a duplicate, so that operations on its id reach the surviving line.
    merged_into = models.ForeignKey("self", null=True, on_delete=models.CASCADE, related_name="+")

    class Meta(GroceryRow.Meta):
        indexes = [
            *GroceryRow.Meta.indexes,
            models.Index(
                fields=["household"], condition=models.Q(is_deleted=False), name="cart_line_active"
            ),
            models.Index(fields=["item", "bought_at"], name="cart_line_bought"),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["item"],
                condition=models.Q(status=CartLineStatus.OPEN, is_deleted=False),
                name="one_open_line_per_item",
            )
        ]

    @property
    def is_open(self) -> bool:
        return self.status == CartLineStatus.OPEN and not self.is_deleted
