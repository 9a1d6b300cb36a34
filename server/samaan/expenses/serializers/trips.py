from typing import Any
from uuid import UUID

from rest_framework import serializers

from samaan.expenses.choices import TripCover
from samaan.expenses.limits import MAX_PARTICIPANT_COUNT, MAX_TRIP_NAME_LENGTH
from samaan.expenses.models import Trip
from samaan.expenses.serializers.fields import BoundedDateField
from samaan.households.models import MAX_GUEST_NAME_LENGTH


class UpdateTripSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_TRIP_NAME_LENGTH)
    cover = serializers.ChoiceField(TripCover.choices, required=False)
    start_date = BoundedDateField()
    end_date = BoundedDateField()
    participant_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_PARTICIPANT_COUNT,
        help_text="The members and existing guests to have on the trip.",
    )
    guest_names = serializers.ListField(
        child=serializers.CharField(max_length=MAX_GUEST_NAME_LENGTH),
        max_length=MAX_PARTICIPANT_COUNT,
        required=False,
        help_text="New guests to add.",
    )


class CreateTripSerializer(UpdateTripSerializer):
    id = serializers.UUIDField()


class TripSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    cover = serializers.ChoiceField(TripCover.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    participant_ids = serializers.SerializerMethodField()
    is_deleted = serializers.BooleanField()

    def get_participant_ids(self, trip: Trip) -> list[UUID]:
        participants = sorted(trip.participants.all(), key=lambda row: (row.created_at, row.id))
        return [participant.id for participant in participants]


class TripSummarySerializer(serializers.Serializer[Any]):
    trip_id = serializers.UUIDField()
    total_paise = serializers.IntegerField()
    expense_count = serializers.IntegerField()
    my_balance_paise = serializers.IntegerField(help_text="Positive when the caller is owed.")
    is_settled = serializers.BooleanField(help_text="Whether every balance is zero.")
