"""The goal and the meal log."""

from typing import Any

from rest_framework import serializers

from samaan.catalog.images import get_recipe_image_url
from samaan.nutrition.choices import Aim
from samaan.nutrition.models import Meal
from samaan.nutrition.serializers.recipes import NutrientsSerializer
from samaan.pantry.serializers.stock import StockUseSerializer

MAX_MEAL_SERVINGS = 10
MAX_USES_PER_MEAL = 30


def create_target_field(min_value: int, max_value: int, unit: str) -> serializers.IntegerField:
    message = f"Enter {min_value:,} to {max_value:,} {unit} a day."
    return serializers.IntegerField(
        min_value=min_value,
        max_value=max_value,
        error_messages={"min_value": message, "max_value": message},
    )


class NutritionGoalSerializer(serializers.Serializer[Any]):
    aim = serializers.ChoiceField(Aim.choices)
    calories = create_target_field(1000, 6000, "kcal")
    protein_g = create_target_field(20, 350, "g")
    carbs_g = create_target_field(20, 900, "g")
    fat_g = create_target_field(15, 300, "g")


class LogMealSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    recipe_id = serializers.CharField(max_length=80)
    servings = serializers.IntegerField(min_value=1, max_value=MAX_MEAL_SERVINGS, default=1)
    uses = serializers.ListField(
        child=StockUseSerializer(), max_length=MAX_USES_PER_MEAL, required=False
    )


class MealSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    recipe_id = serializers.CharField()
    title = serializers.CharField()
    image_url = serializers.SerializerMethodField()
    servings = serializers.IntegerField()
    nutrients = NutrientsSerializer()
    logged_at = serializers.DateTimeField()

    def get_image_url(self, meal: Meal) -> str:
        return get_recipe_image_url(meal.recipe_id)


class NutritionDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    goal = NutritionGoalSerializer(allow_null=True)
    consumed = NutrientsSerializer()
    meals = MealSerializer(many=True)
