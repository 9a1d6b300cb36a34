from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Category, Unit
from samaan.catalog.fields import QuantityField
from samaan.pantry.models.items import MAX_NAME_LENGTH
from samaan.pantry.serializers.items import ItemPackSizeSerializer

MAX_LINE_PRICE_PAISE = 100_000_000
MAX_PRINTED_TEXT_LENGTH = 500


class BillLineSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)
    price_paise = serializers.IntegerField(min_value=0, max_value=MAX_LINE_PRICE_PAISE)
    add_to_pantry = serializers.BooleanField(default=False)
    product_id = serializers.UUIDField(required=False, allow_null=True)
    item_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Takes precedence over `productId`."
    )
    printed_text = serializers.CharField(
        max_length=MAX_PRINTED_TEXT_LENGTH,
        required=False,
        allow_blank=True,
        help_text="The line's name as extracted. The next bill matches it with this line's item.",
    )
    is_old_stock_finished = serializers.BooleanField(default=False)
    cart_purchase_id = serializers.UUIDField(
        required=False,
        allow_null=True,
        help_text='"Already added": the `stockEventId` of the cart purchase to update.',
    )
    pack_size = ItemPackSizeSerializer(required=False, allow_null=True)


class CartPurchaseSerializer(serializers.Serializer[Any]):
    stock_event_id = serializers.UUIDField()
    quantity = serializers.FloatField()
    unit = serializers.ChoiceField(Unit.choices)
    date = serializers.DateField()


class BillLineMatchSerializer(serializers.Serializer[Any]):
    score = serializers.FloatField()
    product_id = serializers.UUIDField(allow_null=True)
    product_name = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    image_key = serializers.CharField()
    image_url = serializers.CharField()
    item_id = serializers.UUIDField(allow_null=True)
    item_name = serializers.CharField(allow_null=True)
    cart_purchase = CartPurchaseSerializer(allow_null=True)
