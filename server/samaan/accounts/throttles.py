import hashlib

from rest_framework.request import Request
from rest_framework.throttling import AnonRateThrottle, SimpleRateThrottle
from rest_framework.views import APIView


class FailedSignInThrottle(AnonRateThrottle):
    """Counts refused ID tokens by IP address.

    A mobile carrier puts many users behind one address, so a valid token is never checked
    against this throttle.
    """

    scope = "failed_sign_in"


class SignInThrottle(SimpleRateThrottle):
    """Counts accepted ID tokens by account."""

    scope = "sign_in"

    def __init__(self, subject: str) -> None:
        super().__init__()
        self.subject_digest = hashlib.sha256(subject.encode()).hexdigest()

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.subject_digest}
