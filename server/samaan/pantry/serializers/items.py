from decimal import Decimal
from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Category, Unit
from samaan.catalog.fields import BarcodeField, QuantityField
from samaan.catalog.serializers import CatalogProductSerializer, PackSizeSerializer
from samaan.catalog.units import PackSize
from samaan.pantry.models.items import MAX_NAME_LENGTH
from samaan.pantry.purchase_interval import MAX_INTERVAL_DAYS


class RowIdSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


class ItemPackSizeSerializer(PackSizeSerializer):
    """The contents of one piece."""

    def validate(self, attrs: dict[str, Any]) -> PackSize:
        return PackSize(**attrs)


class OptionalItemFieldsSerializer(RowIdSerializer):
    product_id = serializers.UUIDField(required=False, allow_null=True)
    barcode = BarcodeField(
        required=False, allow_null=True, help_text="Added to the item's barcodes."
    )
    pack_size = ItemPackSizeSerializer(required=False, allow_null=True)
    best_before_date = serializers.DateField(required=False, allow_null=True)
    usual_duration_days = serializers.IntegerField(
        min_value=1, max_value=MAX_INTERVAL_DAYS, required=False, allow_null=True
    )


class CreateItemSerializer(OptionalItemFieldsSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    category = serializers.ChoiceField(Category.choices)
    unit = serializers.ChoiceField(Unit.choices)
    quantity = QuantityField()
    low_threshold = QuantityField(min_value=Decimal(0), required=False)


class UpdateItemSerializer(OptionalItemFieldsSerializer):
    """`id` and the changed fields. The quantity changes only through stock events."""

    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    category = serializers.ChoiceField(Category.choices, required=False)
    unit = serializers.ChoiceField(Unit.choices, required=False)
    low_threshold = QuantityField(min_value=Decimal(0), required=False)
    low_threshold_unit = serializers.ChoiceField(
        Unit.choices, required=False, help_text="Defaults to `unit`, then to the item's unit."
    )

    def to_internal_value(self, data: Any) -> Any:
        # Ignoring it, as any other unknown field is ignored, would acknowledge a lost write.
        if isinstance(data, dict) and "quantity" in data:
            raise serializers.ValidationError({"quantity": "Change the quantity with a count."})
        return super().to_internal_value(data)


class BarcodeLookupSerializer(serializers.Serializer[Any]):
    """`itemId` and `product` are both null for an unknown barcode."""

    barcode = serializers.CharField(help_text="The normalised code.")
    item_id = serializers.UUIDField(allow_null=True)
    product = CatalogProductSerializer(source="product_barcode.product", allow_null=True)
    pack_size = PackSizeSerializer(allow_null=True)
