from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from samaan.accounts.models import DeviceToken, User
from samaan.accounts.tokens import hash_token, renew_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    related_fields = ["user"]

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_tokens = DeviceToken.objects.select_related(*self.related_fields)
        try:
            device_token = device_tokens.get(digest=hash_token(key), expires_at__gt=timezone.now())
        except DeviceToken.DoesNotExist:
            raise AuthenticationFailed("Please sign in again.") from None
        renew_token(device_token)
        return device_token.user, device_token


def get_device_token(request: Request) -> DeviceToken:
    if not isinstance(request.auth, DeviceToken):
        raise NotAuthenticated
    return request.auth


def get_user(request: Request) -> User:
    return get_device_token(request).user
