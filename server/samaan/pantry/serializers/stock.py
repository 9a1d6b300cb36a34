from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from samaan.catalog.choices import Unit
from samaan.catalog.fields import QuantityField
from samaan.catalog.units import MAX_QUANTITY
from samaan.core.pagination import PageQuerySerializer, PageSerializer
from samaan.pantry.choices import StockEventKind, StockEventSource
from samaan.pantry.models import StockEvent
from samaan.pantry.serializers.items import RowIdSerializer

MAX_EVENT_AGE = timedelta(days=20 * 365)


class StockEntrySerializer(RowIdSerializer):
    item_id = serializers.UUIDField()
    unit = serializers.ChoiceField(
        Unit.choices,
        required=False,
        help_text="Defaults to the item's unit, which can change while an operation is queued.",
    )


class StockUseSerializer(StockEntrySerializer):
    quantity = QuantityField()


class CreateStockEventSerializer(StockEntrySerializer):
    """Takes exactly one of `delta` and `countedQuantity`."""

    kind = serializers.ChoiceField(StockEventKind.choices)
    delta = QuantityField(
        min_value=-MAX_QUANTITY,
        required=False,
        help_text="Positive for a purchase, negative for a use.",
    )
    counted_quantity = QuantityField(min_value=0, required=False)
    at = serializers.DateTimeField(
        required=False, help_text="Defaults to, and is capped at, the time of the write."
    )

    def validate_at(self, at: datetime) -> datetime:
        if at < timezone.now() - MAX_EVENT_AGE:
            raise serializers.ValidationError("This date is too long ago.")
        return at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kind, delta = attrs["kind"], attrs.get("delta")
        if ("delta" in attrs) == ("counted_quantity" in attrs):
            raise serializers.ValidationError({"delta": "Enter either a change or what is left."})
        if delta == 0 or (kind == StockEventKind.PURCHASE and (delta is None or delta < 0)):
            raise serializers.ValidationError({"delta": "Enter a quantity above 0."})
        if kind == StockEventKind.USE and delta is not None and delta > 0:
            raise serializers.ValidationError({"delta": "Using an item can't add to its stock."})
        return attrs


class StockEventSerializer(serializers.Serializer[StockEvent]):
    """Quantities are in the item's current unit."""

    id = serializers.UUIDField()
    item_id = serializers.UUIDField()
    participant_id = serializers.UUIDField()
    kind = serializers.ChoiceField(StockEventKind.choices)
    source = serializers.ChoiceField(StockEventSource.choices)  # type: ignore[assignment]
    delta = serializers.FloatField()
    counted_quantity = serializers.FloatField(allow_null=True)
    quantity_after = serializers.FloatField()
    at = serializers.DateTimeField()


class ItemHistoryQuerySerializer(PageQuerySerializer):
    item_id = serializers.UUIDField()


class ItemHistoryPageSerializer(PageSerializer):
    results = StockEventSerializer(many=True)
