from django.db import models


class SplitMode(models.TextChoices):
    EQUAL = "equal"
    EXACT = "exact"
    PERCENT = "percent"


class ExpenseOrigin(models.TextChoices):
    MANUAL = "manual"
    SCANNED = "scanned"
    RECURRING = "recurring"
    IMPORTED = "imported"


class ExpenseAction(models.TextChoices):
    EDITED = "edited"
    DELETED = "deleted"
    RESTORED = "restored"


class ExpenseField(models.TextChoices):
    """The parts of an expense that a history entry can report as changed."""

    TITLE = "title"
    TYPE = "type"
    STORE = "store"
    AMOUNT = "amount"
    DATE = "date"
    PAYER = "payer"
    SPLIT = "split"
    LINES = "lines"


class Frequency(models.TextChoices):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class TripCover(models.TextChoices):
    HILLS = "hills"
    BEACH = "beach"
    CITY = "city"
    ROAD = "road"


class InsightsScope(models.TextChoices):
    HOUSEHOLD = "household"
    MY_SHARE = "my_share"
