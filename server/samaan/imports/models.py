from django.contrib.postgres.fields import ArrayField
from django.db import models

from samaan.households.models import Household


class ImportedFile(models.Model):
    """The ids of a file's expenses and settlements, for comparison with a later export."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE)
    row_ids = ArrayField(models.UUIDField())
