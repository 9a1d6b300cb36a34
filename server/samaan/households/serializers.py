from typing import Any

from rest_framework import serializers

from samaan.households.models import (
    MAX_HOUSEHOLD_NAME_LENGTH,
    Household,
    Participant,
    ParticipantStatus,
)


class CreateHouseholdSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_HOUSEHOLD_NAME_LENGTH)
    is_money_shared = serializers.BooleanField(default=False)


class JoinHouseholdSerializer(serializers.Serializer[Any]):
    invite_code = serializers.CharField(max_length=64)


class UpdateHouseholdSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_HOUSEHOLD_NAME_LENGTH, required=False)
    is_money_shared = serializers.BooleanField(required=False)


class TransferOwnershipSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()


class LeaveHouseholdSerializer(serializers.Serializer[Any]):
    successor_id = serializers.UUIDField(
        required=False, help_text="The user who becomes the owner when the owner leaves."
    )


class HouseholdSerializer(serializers.Serializer[Household]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    owner_id = serializers.UUIDField()
    invite_code = serializers.CharField()
    invite_expires_at = serializers.DateTimeField()
    time_zone = serializers.CharField()
    is_money_shared = serializers.BooleanField()


class ParticipantSerializer(serializers.Serializer[Participant]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    status = serializers.ChoiceField(ParticipantStatus.choices)
    upi_id = serializers.CharField(source="user.upi_id", allow_null=True)
    created_at = serializers.DateTimeField()
