"""Builds the bodies of the recipe endpoints."""

from typing import Any

from samaan.catalog.images import get_product_image_url, get_recipe_image_url
from samaan.catalog.models import CatalogProduct
from samaan.core.serialization import serialize_object
from samaan.nutrition.availability import (
    Coverage,
    LineAvailability,
    Stock,
    check_line,
    compute_coverage,
)
from samaan.nutrition.choices import KitchenMeasure, StockStatus
from samaan.nutrition.plans import plan_deductions, plan_purchase
from samaan.nutrition.recipes import Recipe
from samaan.nutrition.serializers.recipes import RecipeDetailSerializer


def build_recipe_summary(recipe: Recipe, coverage: Coverage) -> dict[str, Any]:
    """Return the shape of RecipeSummarySerializer, which is too slow for 1,200 nested rows."""
    return {
        "id": recipe.id,
        "title": recipe.title,
        "image_url": get_recipe_image_url(recipe.id),
        "diet": recipe.diet.value,
        "minutes": recipe.minutes,
        "servings": recipe.servings,
        "per_serving": recipe.per_serving._asdict(),
        "coverage": {
            "in_stock_count": coverage.in_stock_count,
            "total_count": coverage.total_count,
        },
        "ingredients": [
            {"name": line.ingredient.name, "grams": round(line.grams, 2)} for line in recipe.lines
        ],
    }


def build_ingredient(availability: LineAvailability, product: CatalogProduct) -> dict[str, Any]:
    line = availability.line
    is_in_stock = availability.status == StockStatus.IN_STOCK
    return {
        "name": line.ingredient.name,
        "product_id": product.id,
        "image_url": get_product_image_url(product.image_key),
        "grams": round(line.grams, 2),
        "amount": round(line.amount, 3),
        "measure": line.measure if line.measure in KitchenMeasure.values else None,
        "note": line.note,
        "is_seasoning": line.ingredient.is_seasoning,
        "nutrient_substitute": line.ingredient.substitute or None,
        "status": availability.status,
        "purchase": (
            None if is_in_stock else plan_purchase(availability, product.name, product.default_unit)
        ),
    }


def build_recipe_detail(recipe: Recipe, servings: int, stock: Stock) -> dict[str, Any]:
    availabilities = [check_line(line, stock) for line in recipe.scale_lines(servings)]
    product_ids = [line.ingredient.product_ids[0] for line in recipe.lines]
    product_by_id = CatalogProduct.objects.in_bulk(product_ids)
    detail = {
        **build_recipe_summary(recipe, compute_coverage(availabilities)),
        "servings": servings,
        "region": recipe.region,
        "course": recipe.course,
        "lead_time_hours": recipe.lead_time_hours,
        "ingredients": [
            build_ingredient(availability, product_by_id[product_id])
            for availability, product_id in zip(availabilities, product_ids, strict=True)
        ],
        "steps": recipe.steps,
        "deductions": plan_deductions(availabilities),
    }
    return serialize_object(RecipeDetailSerializer, detail)
