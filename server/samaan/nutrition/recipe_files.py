"""Reads data/ingredients.csv and data/recipes/<id>.toml, once per process."""

import tomllib
from functools import cache
from pathlib import Path

from samaan.catalog.csv_files import Row, get_required_value, read_records
from samaan.catalog.product_files import get_product_id
from samaan.nutrition.choices import Course, Diet
from samaan.nutrition.nutrients import Nutrients
from samaan.nutrition.recipes import Ingredient, Recipe, RecipeLine

DATA_DIRECTORY = Path(__file__).parent / "data"
INGREDIENT_COLUMNS = (
    "slug",
    "name",
    "products",
    "diet",
    "is_seasoning",
    "grams_per_measure",
    "edible_fraction",
    "source_id",
    "substitute",
    *Nutrients._fields,
)


def parse_nutrients(row: Row) -> Nutrients:
    nutrients = Nutrients(*(float(row[column]) for column in Nutrients._fields))
    # CoFID's carbohydrate excludes fibre; USDA's includes it.
    if row["source_id"].startswith("cofid:"):
        return nutrients._replace(carbs_g=nutrients.carbs_g + nutrients.fibre_g)
    return nutrients


def parse_ingredient_row(row: Row) -> Ingredient:
    measures = (entry.split("=") for entry in row["grams_per_measure"].split())
    return Ingredient(
        slug=get_required_value(row, "slug"),
        name=get_required_value(row, "name"),
        product_ids=tuple(map(get_product_id, get_required_value(row, "products").split())),
        diet=Diet(row["diet"]),
        is_seasoning=row["is_seasoning"] == "yes",
        grams_per_measure={"g": 1, **{measure: float(grams) for measure, grams in measures}},
        edible_fraction=float(row["edible_fraction"]),
        source_id=get_required_value(row, "source_id"),
        substitute=row["substitute"],
        per_100_grams=parse_nutrients(row),
    )


@cache
def read_ingredients_by_slug() -> dict[str, Ingredient]:
    path = DATA_DIRECTORY / "ingredients.csv"
    ingredients = read_records(path, INGREDIENT_COLUMNS, parse_ingredient_row)
    return {ingredient.slug: ingredient for ingredient in ingredients}


def parse_recipe_line(text: str) -> RecipeLine:
    """Parse `<amount> <measure> <ingredient slug>[, <note>]`, as in `1 medium onion, sliced`."""
    definition, _, note = text.partition(", ")
    amount, measure, slug = definition.split()
    ingredient = read_ingredients_by_slug().get(slug)
    if ingredient is None:
        raise ValueError(f"line {text!r}: ingredients.csv has no slug {slug!r}")
    if measure not in ingredient.grams_per_measure:
        raise ValueError(f"line {text!r}: ingredient {slug!r} has no measure {measure!r}")
    return RecipeLine(ingredient, float(amount), measure, note)


def read_recipe(path: Path) -> Recipe:
    document = tomllib.loads(path.read_text(encoding="utf-8"))
    return Recipe(
        id=path.stem,
        title=document["title"],
        region=document["region"],
        course=Course(document["course"]),
        servings=document["servings"],
        minutes=document["minutes"],
        lead_time_hours=document.get("lead_time_hours", 0),
        is_deep_fried=document.get("is_deep_fried", False),
        lines=tuple(map(parse_recipe_line, document["ingredients"])),
        steps=tuple(document["steps"]),
    )


@cache
def read_recipes_by_id() -> dict[str, Recipe]:
    """Return every recipe, in title order."""
    recipes = map(read_recipe, (DATA_DIRECTORY / "recipes").glob("*.toml"))
    return {recipe.id: recipe for recipe in sorted(recipes, key=lambda recipe: recipe.title)}
