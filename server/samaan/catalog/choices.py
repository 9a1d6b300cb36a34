from django.db import models


class Category(models.TextChoices):
    STAPLES = "staples"
    DAIRY = "dairy"
    PRODUCE = "produce"
    SNACKS = "snacks"
    BEVERAGES = "beverages"
    SPICES = "spices"
    HOUSEHOLD = "household"
    PERSONAL_CARE = "personal_care"
    OTHER = "other"


class Unit(models.TextChoices):
    PIECE = "pc"
    GRAM = "g"
    KILOGRAM = "kg"
    MILLILITRE = "ml"
    LITRE = "l"


class ImageCollection(models.TextChoices):
    PRODUCTS = "products"
    RECIPES = "recipes"
