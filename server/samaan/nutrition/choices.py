from django.db import models


class Aim(models.TextChoices):
    LOSE = "lose"
    MAINTAIN = "maintain"
    GAIN = "gain"


class Diet(models.TextChoices):
    """Ordered from the most to the least restrictive."""

    VEGETARIAN = "vegetarian"
    EGG = "egg"
    NON_VEGETARIAN = "non_vegetarian"


class Course(models.TextChoices):
    BREAKFAST = "breakfast"
    MAIN = "main"
    SIDE = "side"
    SNACK = "snack"
    SWEET = "sweet"
    DRINK = "drink"


class Nutrient(models.TextChoices):
    """A value is a key of `perServing`; the lower-case name is the field of `Nutrients`."""

    CALORIES = "calories"
    PROTEIN_G = "proteinG"
    CARBS_G = "carbsG"
    FAT_G = "fatG"
    FIBRE_G = "fibreG"


class KitchenMeasure(models.TextChoices):
    CUP = "cup"
    TABLESPOON = "tbsp"
    TEASPOON = "tsp"
    PINCH = "pinch"
    MEDIUM = "medium"
    PIECE = "piece"
    SLICE = "slice"
    PACK = "pack"
    BUNCH = "bunch"
    SPRIG = "sprig"
    CLOVE = "clove"
    INCH = "inch"


class StockStatus(models.TextChoices):
    IN_STOCK = "in_stock"
    INSUFFICIENT = "insufficient"
    MISSING = "missing"
    # A seasoning that the household has no pantry item for.
    UNTRACKED = "untracked"
