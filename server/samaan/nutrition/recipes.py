"""Recipes and their ingredients. A recipe's diet and nutrients derive from its ingredients."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from functools import cached_property
from uuid import UUID

from samaan.nutrition.choices import Course, Diet
from samaan.nutrition.nutrients import Nutrients, round_nutrients, scale_nutrients, sum_nutrients


@dataclass(frozen=True, slots=True, eq=False)
class Ingredient:
    """There is one instance per slug, compared and hashed by identity."""

    slug: str
    name: str
    # The catalog product to buy, followed by the products that can replace it.
    product_ids: tuple[UUID, ...]
    diet: Diet
    is_seasoning: bool
    # Keyed by kitchen measure, and by the pantry units g, ml and pc where they convert.
    grams_per_measure: Mapping[str, float]
    # The share of the weight that is eaten, without bones, stones or rind.
    edible_fraction: float
    source_id: str
    # The food whose figures stand in when the source tables lack this ingredient.
    substitute: str
    per_100_grams: Nutrients


@dataclass(frozen=True, slots=True)
class RecipeLine:
    ingredient: Ingredient
    amount: float
    measure: str
    note: str = ""

    @property
    def grams(self) -> float:
        return self.amount * self.ingredient.grams_per_measure[self.measure]

    @property
    def nutrients(self) -> Nutrients:
        edible_grams = self.grams * self.ingredient.edible_fraction
        return scale_nutrients(self.ingredient.per_100_grams, edible_grams / 100)


@dataclass(frozen=True)
class Recipe:
    id: str
    title: str
    region: str
    course: Course
    servings: int
    minutes: int
    # Soaking, fermenting or marinating time, which `minutes` excludes.
    lead_time_hours: int
    is_deep_fried: bool
    lines: tuple[RecipeLine, ...]
    steps: tuple[str, ...]

    @cached_property
    def diet(self) -> Diet:
        return max((line.ingredient.diet for line in self.lines), key=list(Diet).index)

    @cached_property
    def per_serving(self) -> Nutrients:
        """Whole numbers, so that a range search agrees with the figures that the app shows."""
        total = sum_nutrients(line.nutrients for line in self.lines)
        return round_nutrients(scale_nutrients(total, 1 / self.servings))

    def scale_lines(self, servings: int) -> list[RecipeLine]:
        return [replace(line, amount=line.amount * servings / self.servings) for line in self.lines]
