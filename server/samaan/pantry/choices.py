from django.db import models


class StockEventKind(models.TextChoices):
    PURCHASE = "purchase"
    USE = "use"
    CORRECTION = "correction"


class StockEventSource(models.TextChoices):
    MANUAL = "manual"
    CART = "cart"
    BILL = "bill"
    RECIPE = "recipe"


class CartLineSource(models.TextChoices):
    MANUAL = "manual"
    LOW = "low"
    FORECAST = "forecast"


class CartLineStatus(models.TextChoices):
    OPEN = "open"
    BOUGHT = "bought"


class SuggestionReason(models.TextChoices):
    RUNS_OUT = "runs_out"
    LOW = "low"
    PURCHASE_DUE = "purchase_due"
