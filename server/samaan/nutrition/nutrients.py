from collections.abc import Iterable
from typing import NamedTuple

from samaan.nutrition.choices import Nutrient

CALORIES_PER_PROTEIN_GRAM = 4
CALORIES_PER_FAT_GRAM = 9


class Nutrients(NamedTuple):
    """`carbs_g` includes `fibre_g`."""

    calories: float = 0
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    fibre_g: float = 0

    def get_amount(self, nutrient: str) -> float:
        return float(getattr(self, Nutrient(nutrient).name.lower()))


def scale_nutrients(nutrients: Nutrients, factor: float) -> Nutrients:
    return Nutrients(*(amount * factor for amount in nutrients))


def sum_nutrients(terms: Iterable[Nutrients]) -> Nutrients:
    return Nutrients(*(sum(amounts) for amounts in zip(*terms, strict=True)))


def round_nutrients(nutrients: Nutrients) -> Nutrients:
    return Nutrients(*(round(amount) for amount in nutrients))
