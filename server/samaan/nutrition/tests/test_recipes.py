from dataclasses import replace

import pytest

from samaan.nutrition.nutrients import Nutrients
from samaan.nutrition.recipe_files import parse_recipe_line, read_recipes_by_id


def build_recipe(*line_texts, servings=1):
    lines = tuple(map(parse_recipe_line, line_texts))
    return replace(read_recipes_by_id()["poha"], lines=lines, servings=servings)


def test_kitchen_measure_converts_to_grams():
    assert parse_recipe_line("1.5 cup atta").grams == 180


def test_text_after_the_first_comma_is_the_note():
    assert parse_recipe_line("1 medium onion, peeled, sliced").note == "peeled, sliced"


@pytest.mark.parametrize(
    ("text", "message"),
    [("1 cup gravel", "no slug 'gravel'"), ("1 bunch atta", "no measure 'bunch'")],
)
def test_invalid_line_names_the_cause(text, message):
    with pytest.raises(ValueError, match=message):
        parse_recipe_line(text)


def test_serving_is_the_sum_of_the_lines_divided_by_servings():
    recipe = build_recipe("200 g paneer", "200 g atta", servings=2)

    assert recipe.per_serving == Nutrients(
        calories=668, protein_g=39, carbs_g=73, fat_g=27, fibre_g=11
    )


def test_bones_contribute_no_nutrients():
    assert build_recipe("1000 g chicken").per_serving.calories == 833


def test_cofid_carbohydrate_gains_its_fibre():
    assert build_recipe("1000 g basmati-rice").per_serving.carbs_g == 837 + 11


@pytest.mark.parametrize(
    ("line_texts", "expected"),
    [
        (["100 g paneer"], "vegetarian"),
        (["100 g paneer", "1 piece egg"], "egg"),
        (["100 g chicken", "1 piece egg"], "non_vegetarian"),
    ],
)
def test_diet_is_that_of_the_least_restrictive_ingredient(line_texts, expected):
    assert build_recipe(*line_texts).diet == expected
