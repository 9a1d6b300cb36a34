from django.db import models

from samaan.expenses.choices import TripCover
from samaan.expenses.limits import MAX_TRIP_NAME_LENGTH
from samaan.households.models import Participant, SyncedModel


class Trip(SyncedModel):
    name = models.CharField(max_length=MAX_TRIP_NAME_LENGTH)
    cover = models.CharField(max_length=8, choices=TripCover, default=TripCover.HILLS)
    start_date = models.DateField()
    end_date = models.DateField()
    participants = models.ManyToManyField(Participant, related_name="trips")
    is_deleted = models.BooleanField(default=False)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_date__gte=models.F("start_date")), name="trip_dates_ordered"
            )
        ]
