"""Fields and query parameters that several money endpoints share."""

from datetime import date
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from samaan.core.pagination import PageQuerySerializer
from samaan.expenses.limits import MAX_DATE, MIN_DATE

DATE_RANGE_MESSAGE = f"Choose a date from {MIN_DATE.year} to {MAX_DATE.year}."


class BoundedDateField(serializers.DateField):
    def to_internal_value(self, data: Any) -> date:
        value = super().to_internal_value(data)
        if not MIN_DATE <= value <= MAX_DATE:
            raise serializers.ValidationError(DATE_RANGE_MESSAGE)
        return value


@extend_schema_field({"type": "string", "pattern": "^[0-9]{4}-(0[1-9]|1[0-2])$"})
class MonthField(BoundedDateField):
    """`2027-01` on the wire; the month's first day in Python."""

    format = "%Y-%m"
    input_formats = ["%Y-%m"]


class LedgerQuerySerializer(serializers.Serializer[Any]):
    trip_id = serializers.UUIDField(required=False, help_text="Omit for the household's ledger.")


class LedgerPageQuerySerializer(LedgerQuerySerializer, PageQuerySerializer):
    pass
