from django.conf import settings
from django.utils.text import slugify

from samaan.accounts.google import verify_google_id_token
from samaan.accounts.identity import Identity, InvalidIdTokenError
from samaan.accounts.models import MAX_USER_NAME_LENGTH

DEV_TOKEN_PREFIX = "dev:"


def verify_dev_id_token(id_token: str) -> Identity:
    """Accept `dev:<name>` as the user of that name, and Google's tokens when configured."""
    if not id_token.startswith(DEV_TOKEN_PREFIX):
        if not settings.GOOGLE_CLIENT_IDS:
            raise InvalidIdTokenError
        return verify_google_id_token(id_token)
    name = id_token.removeprefix(DEV_TOKEN_PREFIX)
    if not 1 <= len(name) <= MAX_USER_NAME_LENGTH:
        raise InvalidIdTokenError
    return Identity(subject=id_token, name=name, email=f"{slugify(name) or 'user'}@example.com")
