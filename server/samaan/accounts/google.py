import logging
from functools import cache, partial

import requests
from cachecontrol import CacheControl
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from samaan.accounts.identity import Identity, InvalidIdTokenError

CLOCK_SKEW_SECONDS = 10
CERTIFICATE_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


@cache
def get_certificate_transport() -> Request:
    """Return a transport that caches Google's certificates for their Cache-Control lifetime."""
    return Request(session=CacheControl(requests.Session()))


def verify_google_id_token(id_token: str) -> Identity:
    """Check the signature, expiry, issuer and audience of `id_token`."""
    try:
        claims = verify_oauth2_token(  # type: ignore[no-untyped-call]
            id_token,
            partial(get_certificate_transport(), timeout=CERTIFICATE_TIMEOUT_SECONDS),
            audience=settings.GOOGLE_CLIENT_IDS,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except (GoogleAuthError, ValueError) as error:
        # The exception's message can contain the token, so only its type is logged.
        logger.warning("ID token verification failed with %s", type(error).__name__)
        raise InvalidIdTokenError from None

    email = claims.get("email", "") if claims.get("email_verified") else ""
    return Identity(
        subject=claims["sub"],
        name=claims.get("name") or email.partition("@")[0] or "Member",
        email=email,
        avatar_url=claims.get("picture", ""),
    )
