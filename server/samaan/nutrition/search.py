"""Filters and orders recipes in memory."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from functools import cache

from rapidfuzz import fuzz
from rapidfuzz.utils import default_process

from samaan.nutrition.aims import suits_aim
from samaan.nutrition.availability import Coverage, Stock, check_line, compute_coverage
from samaan.nutrition.recipes import Recipe

# Accepts "daal", "panner" and "biriyani".
MIN_WORD_SIMILARITY = 82
MIN_PANTRY_COVERAGE = 0.5


@dataclass(frozen=True, slots=True)
class RecipeFilters:
    name: str = ""
    aim: str | None = None
    diet: str | None = None
    nutrient: str | None = None
    minimum: Decimal = Decimal(0)
    maximum: Decimal = Decimal("Infinity")
    from_pantry: bool = False


@dataclass(frozen=True, slots=True)
class RecipeResult:
    recipe: Recipe
    coverage: Coverage


@cache
def split_recipe_text(text: str) -> list[str]:
    return default_process(text).split()


def contains_words(text: str, query_words: Iterable[str]) -> bool:
    return all(
        any(
            word.startswith(query_word) or fuzz.ratio(word, query_word) >= MIN_WORD_SIMILARITY
            for word in split_recipe_text(text)
        )
        for query_word in query_words
    )


def get_search_text(recipe: Recipe) -> str:
    names = (line.ingredient.name for line in recipe.lines if not line.ingredient.is_seasoning)
    return " ".join((recipe.title, recipe.region, *names))


def matches_filters(recipe: Recipe, filters: RecipeFilters) -> bool:
    if filters.aim and not suits_aim(recipe, filters.aim):
        return False
    if filters.diet and recipe.diet != filters.diet:
        return False
    if filters.nutrient:
        return filters.minimum <= recipe.per_serving.get_amount(filters.nutrient) <= filters.maximum
    return True


def search_recipes(
    recipes: Iterable[Recipe], filters: RecipeFilters, stock: Stock
) -> list[RecipeResult]:
    """Order by title match, then the chosen nutrient (highest first), then pantry coverage."""
    query_words = set(default_process(filters.name).split())
    results = [
        RecipeResult(recipe, compute_coverage(check_line(line, stock) for line in recipe.lines))
        for recipe in recipes
        if matches_filters(recipe, filters) and contains_words(get_search_text(recipe), query_words)
    ]
    if filters.from_pantry:
        results = [result for result in results if result.coverage.ratio >= MIN_PANTRY_COVERAGE]

    def get_rank(result: RecipeResult) -> tuple[bool, float, float, int]:
        return (
            contains_words(result.recipe.title, query_words),
            result.recipe.per_serving.get_amount(filters.nutrient) if filters.nutrient else 0,
            result.coverage.ratio,
            result.coverage.in_stock_count,
        )

    return sorted(results, key=get_rank, reverse=True)
