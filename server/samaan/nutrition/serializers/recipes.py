from decimal import Decimal
from typing import Any

from rest_framework import serializers

from samaan.catalog.choices import Unit
from samaan.catalog.fields import QuantityField
from samaan.nutrition.choices import Aim, Course, Diet, KitchenMeasure, Nutrient, StockStatus

MAX_RECIPE_SERVINGS = 20


def create_bound_field(source: str) -> serializers.DecimalField:
    return serializers.DecimalField(
        source=source, max_digits=None, decimal_places=None, min_value=Decimal(0), required=False
    )


class RecipeSearchQuerySerializer(serializers.Serializer[Any]):
    q = serializers.CharField(source="name", max_length=80, required=False, allow_blank=True)
    aim = serializers.ChoiceField(Aim.choices, required=False)
    diet = serializers.ChoiceField(Diet.choices, required=False)
    nutrient = serializers.ChoiceField(
        Nutrient.choices,
        required=False,
        error_messages={"invalid_choice": f"Choose one of {', '.join(Nutrient.values)}."},
    )
    min = create_bound_field("minimum")
    max = create_bound_field("maximum")
    from_pantry = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        bounds = [attrs[key] for key in ("minimum", "maximum") if key in attrs]
        if bounds != sorted(bounds):
            raise serializers.ValidationError({"min": "The minimum can't be above the maximum."})
        if bounds and "nutrient" not in attrs:
            raise serializers.ValidationError({"nutrient": "Choose a nutrient for this range."})
        return attrs


class RecipeQuerySerializer(serializers.Serializer[Any]):
    servings = serializers.IntegerField(min_value=1, max_value=MAX_RECIPE_SERVINGS, required=False)


class NutrientsSerializer(serializers.Serializer[Any]):
    calories = serializers.IntegerField()
    protein_g = serializers.IntegerField()
    carbs_g = serializers.IntegerField()
    fat_g = serializers.IntegerField()
    fibre_g = serializers.IntegerField()


class PantryCoverageSerializer(serializers.Serializer[Any]):
    in_stock_count = serializers.IntegerField()
    total_count = serializers.IntegerField()


class IngredientPurchaseSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    item_id = serializers.UUIDField(allow_null=True)
    quantity = QuantityField()
    unit = serializers.ChoiceField(Unit.choices)


class IngredientSummarySerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    grams = serializers.FloatField()


class RecipeIngredientSerializer(IngredientSummarySerializer):
    product_id = serializers.UUIDField()
    image_url = serializers.CharField()
    amount = serializers.FloatField(help_text="In `measure`, or in grams when that is null.")
    measure = serializers.ChoiceField(KitchenMeasure.choices, allow_null=True)
    note = serializers.CharField()
    is_seasoning = serializers.BooleanField()
    nutrient_substitute = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(StockStatus.choices)
    purchase = IngredientPurchaseSerializer(allow_null=True, help_text="Null when in stock.")


class RecipeDeductionSerializer(serializers.Serializer[Any]):
    item_id = serializers.UUIDField(source="item.id")
    name = serializers.CharField(source="item.name")
    unit = serializers.ChoiceField(Unit.choices, source="item.unit")
    available_quantity = serializers.FloatField(source="item.quantity")
    quantity = QuantityField(allow_null=True, help_text="Null when the units do not convert.")


class BaseRecipeSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    title = serializers.CharField()
    image_url = serializers.CharField()
    diet = serializers.ChoiceField(Diet.choices)
    minutes = serializers.IntegerField()
    servings = serializers.IntegerField(min_value=1, max_value=MAX_RECIPE_SERVINGS)
    per_serving = NutrientsSerializer()
    coverage = PantryCoverageSerializer()


class RecipeSummarySerializer(BaseRecipeSerializer):
    ingredients = IngredientSummarySerializer(many=True)


class RecipeDetailSerializer(BaseRecipeSerializer):
    region = serializers.CharField()
    course = serializers.ChoiceField(Course.choices)
    lead_time_hours = serializers.IntegerField()
    ingredients = RecipeIngredientSerializer(many=True)
    steps = serializers.ListField(child=serializers.CharField())
    deductions = RecipeDeductionSerializer(many=True)
