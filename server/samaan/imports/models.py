from django.contrib.postgres.fields import ArrayField
from django.db import models

from samaan.households.models import Household


class ImportedFile(models.Model):
    """What a later export of the same group is compared with. It holds no person's name."""

    household = models.ForeignKey(Household, on_delete=models.CASCADE)
    # The ids of the file's expenses and settlements.
    row_ids = ArrayField(models.UUIDField())
    # [key, sample] pairs in column order. See splitwise/person_keys.py.
    person_samples = models.JSONField()
