from django.db import models


class ExpenseType(models.TextChoices):
    GROCERIES = "groceries"
    UTILITIES = "utilities"
    RENT = "rent"
    TRANSPORT = "transport"
    FOOD_OUT = "food_out"
    OTHER = "other"
