"""The contract of the function that `settings.ID_TOKEN_VERIFIER` names."""

from collections.abc import Callable
from dataclasses import dataclass

from rest_framework import status
from rest_framework.exceptions import APIException


@dataclass(frozen=True)
class Identity:
    subject: str
    name: str
    email: str = ""
    avatar_url: str = ""


class InvalidIdTokenError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "sign_in_failed"
    default_detail = "Sign-in failed, try again"


IdTokenVerifier = Callable[[str], Identity]
