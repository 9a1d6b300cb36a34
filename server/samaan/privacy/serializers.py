from typing import Any

from rest_framework import serializers

from samaan.accounts.serializers import UserSerializer
from samaan.nutrition.serializers.tracking import MealSerializer, NutritionGoalSerializer


class RecordListField(serializers.ListField):
    """Rows that the app saves to a file without reading their fields."""

    child = serializers.DictField()

    def to_representation(self, data: Any) -> list[Any]:
        return list(data)


class NutritionExportSerializer(serializers.Serializer[Any]):
    goal = NutritionGoalSerializer(allow_null=True)
    meals = MealSerializer(many=True)


class DataExportSerializer(serializers.Serializer[Any]):
    exported_at = serializers.DateTimeField()
    user = UserSerializer()
    devices = RecordListField()
    households = RecordListField()
    expenses = RecordListField()
    expense_lines = RecordListField()
    recurring_expenses = RecordListField()
    settlements = RecordListField()
    trips = RecordListField()
    pantry_items = RecordListField()
    stock_events = RecordListField()
    cart_lines = RecordListField()
    nutrition = NutritionExportSerializer()
