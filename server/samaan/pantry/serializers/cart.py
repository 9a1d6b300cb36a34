from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Unit
from samaan.catalog.fields import QuantityField
from samaan.pantry.choices import CartLineSource, CartLineStatus
from samaan.pantry.models.items import MAX_NAME_LENGTH
from samaan.pantry.serializers.items import RowIdSerializer


class CreateCartLineSerializer(RowIdSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    item_id = serializers.UUIDField(required=False, allow_null=True)
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)
    source = serializers.ChoiceField(CartLineSource.choices)  # type: ignore[assignment]


class UpdateCartLineSerializer(RowIdSerializer):
    """`id` and the changed fields. Send `quantity` and `unit` together."""

    name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False)
    quantity = QuantityField(required=False)
    unit = serializers.ChoiceField(Unit.choices, required=False)
    status = serializers.ChoiceField(CartLineStatus.choices, required=False)


class StockCartLineSerializer(RowIdSerializer):
    item_id = serializers.UUIDField(
        help_text="An existing item, or the id of the item to create from the line."
    )


class FinishOldStockSerializer(RowIdSerializer):
    """`id` is that of a bought cart line."""

    event_id = serializers.UUIDField(help_text="The id of the new stock event, for undoing it.")


class DismissSuggestionSerializer(serializers.Serializer[Any]):
    item_id = serializers.UUIDField()
