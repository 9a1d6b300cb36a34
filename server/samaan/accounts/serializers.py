from typing import Any

from rest_framework import serializers

from samaan.accounts.models import User
from samaan.accounts.services import Session


class GoogleSignInSerializer(serializers.Serializer[Any]):
    id_token = serializers.CharField(max_length=4096)


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    avatar_url = serializers.CharField()
    upi_id = serializers.CharField()


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField()
    user = UserSerializer()
