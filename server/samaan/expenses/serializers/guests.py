from typing import Any

from rest_framework import serializers


class GuestSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    balance_paise = serializers.IntegerField(
        help_text="Over the household and every trip. Positive when the guest is owed."
    )


class MergeGuestSerializer(serializers.Serializer[Any]):
    participant_id = serializers.UUIDField(help_text="The member who is the same person.")
