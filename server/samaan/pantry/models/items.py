from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models

from samaan.catalog.choices import Category, Unit
from samaan.catalog.models import CatalogProduct
from samaan.catalog.units import PackSize, convert_quantity
from samaan.households.models import Household, SyncedModel
from samaan.pantry.choices import SuggestionReason

MAX_NAME_LENGTH = 200


class GroceryRow(SyncedModel):
    """The columns that a pantry item and a cart line share."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    category = models.CharField(max_length=16, choices=Category)
    image_key = models.CharField(max_length=80)
    quantity = models.DecimalField(max_digits=18, decimal_places=3, default=Decimal(0))
    unit = models.CharField(max_length=2, choices=Unit)
    # Maps a field name to the POSIX time of its last write. See services/rows.py.
    field_timestamps = models.JSONField(default=dict)
    is_deleted = models.BooleanField(default=False)
    created_at = models.DateTimeField()

    class Meta(SyncedModel.Meta):
        abstract = True


class PantryItem(GroceryRow):
    product = models.ForeignKey(CatalogProduct, null=True, on_delete=models.SET_NULL)
    barcodes = ArrayField(models.CharField(max_length=14), default=list)
    low_threshold = models.DecimalField(max_digits=18, decimal_places=3, default=Decimal(0))
    pack_quantity = models.DecimalField(max_digits=8, decimal_places=3, null=True)
    pack_unit = models.CharField(max_length=2, choices=Unit, blank=True)
    best_before_date = models.DateField(null=True)
    usual_duration_days = models.PositiveSmallIntegerField(null=True)
    last_price_paise = models.BigIntegerField(null=True)
    last_price_quantity = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    last_price_date = models.DateField(null=True)
    updated_at = models.DateTimeField(auto_now=True)

    # Derived from the stock events, as quantity is. See services/event_log.py.
    stock_state = models.JSONField(default=dict)
    stock_event_count = models.PositiveIntegerField(default=0)
    last_stock_event_at = models.DateTimeField(null=True)
    last_counted_at = models.DateTimeField(null=True)
    daily_rate = models.DecimalField(max_digits=24, decimal_places=9, null=True)
    usual_use_quantity = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    usual_purchase_quantity = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    purchase_interval_days = models.PositiveSmallIntegerField(null=True)
    last_purchase_date = models.DateField(null=True)
    next_purchase_date = models.DateField(null=True)

    has_open_line = models.BooleanField(default=False)
    is_suggested = models.BooleanField(default=False)
    # Kept after the suggestion ends, so that the change feed can send its tombstone.
    suggestion_reason = models.CharField(max_length=16, choices=SuggestionReason, blank=True)
    suggestion_dismissed_until = models.DateTimeField(null=True)
    stock_check_requested_at = models.DateTimeField(null=True)

    class Meta(GroceryRow.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(quantity__gte=0), name="item_quantity_not_negative"
            )
        ]

    @property
    def pack_size(self) -> PackSize | None:
        return PackSize(self.pack_quantity, self.pack_unit) if self.pack_quantity else None

    @pack_size.setter
    def pack_size(self, pack_size: PackSize | None) -> None:
        self.pack_quantity = pack_size.quantity if pack_size else None
        self.pack_unit = pack_size.unit if pack_size else ""

    def convert_to_own_unit(self, quantity: Decimal, unit: str) -> Decimal | None:
        return convert_quantity(quantity, unit, self.unit, self.pack_size)


class BillNameCorrection(models.Model):
    """The item that a household last chose for a name printed on a bill."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    normalized_name = models.CharField(max_length=MAX_NAME_LENGTH)
    item = models.ForeignKey(PantryItem, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["household", "normalized_name"], name="one_correction_per_name"
            )
        ]


class WeeklyRefresh(models.Model):
    """When a household's Monday job is next due. A household without a row is due now."""

    household = models.OneToOneField(
        Household, primary_key=True, on_delete=models.CASCADE, related_name="weekly_refresh"
    )
    due_at = models.DateTimeField()
