from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType
from samaan.expenses.choices import InsightsScope
from samaan.expenses.serializers.fields import MonthField


class InsightsQuerySerializer(serializers.Serializer[Any]):
    month = MonthField(required=False, help_text="Defaults to the household's current month.")
    scope = serializers.ChoiceField(InsightsScope.choices, default=InsightsScope.HOUSEHOLD.value)


class CategoryTotalSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(ExpenseType.choices)
    total_paise = serializers.IntegerField()
    previous_total_paise = serializers.IntegerField()


class MonthTotalSerializer(serializers.Serializer[Any]):
    month = MonthField()
    total_paise = serializers.IntegerField()


class InsightsSerializer(MonthTotalSerializer):
    previous_total_paise = serializers.IntegerField()
    trips_total_paise = serializers.IntegerField(help_text="Not part of any other total.")
    categories = CategoryTotalSerializer(
        many=True, help_text="Types with spending in this month or the previous, largest first."
    )
    trend = MonthTotalSerializer(many=True, help_text="Six months, ending with this one.")


class ItemPriceSerializer(serializers.Serializer[Any]):
    expense_id = serializers.UUIDField()
    store = serializers.CharField()
    date = serializers.DateField()
    unit = serializers.ChoiceField(Unit.choices, help_text="kg, l or pc, after the item's unit.")
    unit_price_paise = serializers.IntegerField()
