"""The rule that decides whether a recipe suits an aim. docs/nutrition.md states it in words."""

from samaan.nutrition.choices import Aim, Course
from samaan.nutrition.nutrients import CALORIES_PER_FAT_GRAM, CALORIES_PER_PROTEIN_GRAM, Nutrients
from samaan.nutrition.recipes import Recipe

EXCLUDED_COURSES = (Course.SWEET, Course.DRINK)

LOSE_MAX_CALORIES = 300
LOSE_MIN_PROTEIN_SHARE = 0.2
LOSE_MIN_FIBRE_G_PER_100_CALORIES = 2.5

MAINTAIN_MIN_CALORIES = 250
MAINTAIN_MAX_CALORIES = 550
MAINTAIN_MAX_FAT_SHARE = 0.4
MAINTAIN_MIN_PROTEIN_SHARE = 0.1

GAIN_MIN_CALORIES = 350
GAIN_MIN_PROTEIN_G = 14


def get_protein_share(serving: Nutrients) -> float:
    return serving.protein_g * CALORIES_PER_PROTEIN_GRAM / serving.calories


def suits_losing(serving: Nutrients) -> bool:
    return serving.calories <= LOSE_MAX_CALORIES and (
        get_protein_share(serving) >= LOSE_MIN_PROTEIN_SHARE
        or serving.fibre_g * 100 / serving.calories >= LOSE_MIN_FIBRE_G_PER_100_CALORIES
    )


def suits_maintaining(serving: Nutrients) -> bool:
    return (
        MAINTAIN_MIN_CALORIES <= serving.calories <= MAINTAIN_MAX_CALORIES
        and serving.fat_g * CALORIES_PER_FAT_GRAM / serving.calories <= MAINTAIN_MAX_FAT_SHARE
        and get_protein_share(serving) >= MAINTAIN_MIN_PROTEIN_SHARE
    )


def suits_gaining(serving: Nutrients) -> bool:
    return serving.calories >= GAIN_MIN_CALORIES and serving.protein_g >= GAIN_MIN_PROTEIN_G


PREDICATE_BY_AIM = {
    Aim.LOSE: suits_losing,
    Aim.MAINTAIN: suits_maintaining,
    Aim.GAIN: suits_gaining,
}


def suits_aim(recipe: Recipe, aim: str) -> bool:
    if recipe.course in EXCLUDED_COURSES or (recipe.is_deep_fried and aim != Aim.GAIN):
        return False
    return PREDICATE_BY_AIM[Aim(aim)](recipe.per_serving)
