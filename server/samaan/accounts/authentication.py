from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from samaan.accounts.models import DeviceToken, User


def get_device_token(request: Request) -> DeviceToken:
    if not isinstance(request.auth, DeviceToken):
        raise NotAuthenticated
    return request.auth


def get_user(request: Request) -> User:
    return get_device_token(request).user
