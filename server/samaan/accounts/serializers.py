from typing import Any

from rest_framework import serializers

from samaan.accounts.models import MAX_UPI_ID_LENGTH, MAX_USER_NAME_LENGTH, User
from samaan.accounts.services import Session

UPI_ID_PATTERN = r"^[A-Za-z0-9._-]+@[A-Za-z][A-Za-z0-9.]*[A-Za-z0-9]$"


class GoogleSignInSerializer(serializers.Serializer[Any]):
    id_token = serializers.CharField(max_length=4096)


class UpdateUserSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_USER_NAME_LENGTH, required=False)
    upi_id = serializers.RegexField(
        UPI_ID_PATTERN,
        max_length=MAX_UPI_ID_LENGTH,
        allow_blank=True,
        required=False,
        error_messages={"invalid": "Enter a UPI ID like name@bank."},
    )


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    avatar_url = serializers.CharField()
    upi_id = serializers.CharField()


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField()
    user = UserSerializer()
