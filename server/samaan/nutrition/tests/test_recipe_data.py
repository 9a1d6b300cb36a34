import re

import pytest

from samaan.catalog.images import ILLUSTRATION_DIRECTORY
from samaan.catalog.product_files import get_product_id, read_curated_products
from samaan.nutrition.choices import KitchenMeasure
from samaan.nutrition.recipe_files import read_ingredients_by_slug, read_recipes_by_id

RECIPES = read_recipes_by_id().values()
INGREDIENTS = read_ingredients_by_slug().values()


def test_there_are_at_least_110_recipes():
    assert len(RECIPES) >= 110


def test_recipes_and_illustrations_correspond():
    image_keys = {path.stem for path in (ILLUSTRATION_DIRECTORY / "recipes").glob("*.webp")}

    assert {recipe.id for recipe in RECIPES} == image_keys


def test_every_ingredient_resolves_to_unbranded_catalog_products():
    product_ids = {
        get_product_id(product.slug) for product in read_curated_products() if not product.brand
    }

    unresolved_slugs = [
        ingredient.slug
        for ingredient in INGREDIENTS
        if not product_ids.issuperset(ingredient.product_ids)
    ]

    assert unresolved_slugs == []


def test_every_ingredient_has_a_nutrient_source_id():
    unsourced_slugs = [
        ingredient.slug
        for ingredient in INGREDIENTS
        if not re.fullmatch(r"usda:\d{5}|cofid:\d{2}-\d{3}", ingredient.source_id)
    ]

    assert unsourced_slugs == []


@pytest.mark.parametrize("slug", ["poha", "jaggery", "ragi-flour"])
def test_food_missing_from_the_sources_names_its_substitute(slug):
    assert read_ingredients_by_slug()[slug].substitute


def test_every_ingredient_is_used():
    used_slugs = {line.ingredient.slug for recipe in RECIPES for line in recipe.lines}

    assert used_slugs == set(read_ingredients_by_slug())


def test_calories_agree_with_macros_within_15_percent():
    macro_calories = {
        recipe.id: 4 * (recipe.per_serving.protein_g + recipe.per_serving.carbs_g)
        + 9 * recipe.per_serving.fat_g
        for recipe in RECIPES
    }

    expected = {recipe.id: recipe.per_serving.calories for recipe in RECIPES}
    assert macro_calories == pytest.approx(expected, rel=0.15)


def test_every_line_is_in_grams_or_a_kitchen_measure():
    measures = {line.measure for recipe in RECIPES for line in recipe.lines}

    assert measures == {"g", *KitchenMeasure.values}


def test_no_recipe_lists_a_product_twice():
    recipe_ids = [
        recipe.id
        for recipe in RECIPES
        if len({line.ingredient.product_ids[0] for line in recipe.lines}) < len(recipe.lines)
    ]

    assert recipe_ids == []


def test_no_recipe_consists_only_of_seasonings():
    recipe_ids = [
        recipe.id
        for recipe in RECIPES
        if all(line.ingredient.is_seasoning for line in recipe.lines)
    ]

    assert recipe_ids == []


def test_every_recipe_has_at_least_three_steps():
    assert [recipe.id for recipe in RECIPES if len(recipe.steps) < 3] == []


def test_is_deep_fried_agrees_with_the_steps():
    expected = {recipe.id for recipe in RECIPES if "deep-fry" in str(recipe.steps).lower()}

    assert {recipe.id for recipe in RECIPES if recipe.is_deep_fried} == expected


def test_deep_fried_recipes_count_only_absorbed_oil():
    deep_fried_ids = {recipe.id for recipe in RECIPES if recipe.is_deep_fried}

    assert deep_fried_ids == {
        recipe.id for recipe in RECIPES if any("absorbed" in line.note for line in recipe.lines)
    }
