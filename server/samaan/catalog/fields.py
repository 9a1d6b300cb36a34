"""Serializer fields for the values that this app defines."""

from decimal import Decimal
from typing import Any

from rest_framework import serializers

from samaan.catalog.barcodes import InvalidBarcodeError, normalize_barcode
from samaan.catalog.units import MAX_QUANTITY, MIN_QUANTITY


class QuantityField(serializers.DecimalField):
    """A quantity of at most 99,999 with three decimal places, above zero by default."""

    def __init__(self, *, min_value: Decimal | int = MIN_QUANTITY, **kwargs: Any) -> None:
        super().__init__(
            max_digits=8,
            decimal_places=3,
            min_value=Decimal(min_value),
            max_value=MAX_QUANTITY,
            **kwargs,
        )


class BarcodeField(serializers.CharField):
    """A scanned or typed barcode. The validated value is its normalised form."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=32, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_barcode(super().to_internal_value(data))
        except InvalidBarcodeError as error:
            raise serializers.ValidationError(str(error), code="invalid_barcode") from error
