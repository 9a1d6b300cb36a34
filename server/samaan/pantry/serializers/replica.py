"""The OpenAPI description of the rows that selectors/replica.py builds."""

from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Category, Unit
from samaan.catalog.serializers import PackSizeSerializer
from samaan.pantry.choices import CartLineSource, CartLineStatus, SuggestionReason


class GroceryRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    category = serializers.ChoiceField(Category.choices)
    image_key = serializers.CharField()
    image_url = serializers.CharField()
    quantity = serializers.FloatField()
    unit = serializers.ChoiceField(Unit.choices)
    is_deleted = serializers.BooleanField()


class PantryItemSerializer(GroceryRowSerializer):
    product_id = serializers.UUIDField(allow_null=True)
    brand = serializers.CharField(allow_null=True)
    aliases = serializers.ListField(child=serializers.CharField())
    barcodes = serializers.ListField(child=serializers.CharField())
    low_threshold = serializers.FloatField()
    pack_size = PackSizeSerializer(allow_null=True)
    best_before_date = serializers.DateField(allow_null=True)
    usual_duration_days = serializers.IntegerField(allow_null=True)
    daily_rate = serializers.FloatField(allow_null=True, help_text='Null while "learning".')
    run_out_date = serializers.DateField(
        allow_null=True, help_text="The day of the response plus floor(quantity / dailyRate)."
    )
    usual_use_quantity = serializers.FloatField(allow_null=True)
    usual_purchase_quantity = serializers.FloatField(allow_null=True)
    purchase_interval_days = serializers.IntegerField(allow_null=True)
    last_purchase_date = serializers.DateField(allow_null=True)
    next_purchase_date = serializers.DateField(allow_null=True)
    last_price_paise = serializers.IntegerField(
        allow_null=True, help_text="The price of `lastPriceQuantity` on the latest bill."
    )
    last_price_quantity = serializers.FloatField(allow_null=True)
    last_stock_event_at = serializers.DateTimeField(allow_null=True)
    last_counted_at = serializers.DateTimeField(allow_null=True)
    stock_check_requested_at = serializers.DateTimeField(
        allow_null=True,
        help_text="Set on this week's stock check items. A later `lastCountedAt` answers it.",
    )
    updated_at = serializers.DateTimeField()


class CartLineSerializer(GroceryRowSerializer):
    item_id = serializers.UUIDField(allow_null=True)
    source = serializers.ChoiceField(CartLineSource.choices)  # type: ignore[assignment]
    status = serializers.ChoiceField(CartLineStatus.choices)
    added_by = serializers.UUIDField(help_text="A participant id.")
    created_at = serializers.DateTimeField()
    bought_by = serializers.UUIDField(allow_null=True, help_text="A participant id.")
    bought_at = serializers.DateTimeField(allow_null=True)


class SuggestionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="Equal to `itemId`.")
    item_id = serializers.UUIDField()
    reason = serializers.ChoiceField(SuggestionReason.choices)
    days_left = serializers.IntegerField(allow_null=True)
    purchase_interval_days = serializers.IntegerField(allow_null=True)
    quantity = serializers.FloatField(help_text="The usual quantity to buy.")
    unit = serializers.ChoiceField(Unit.choices)
    is_deleted = serializers.BooleanField()
