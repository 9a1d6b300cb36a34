import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from samaan.accounts.models import DeviceToken, User

TOKEN_LIFETIME = timedelta(days=180)
TOKEN_RENEWAL_INTERVAL = timedelta(days=1)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(
        digest=hash_token(token), user=user, expires_at=timezone.now() + TOKEN_LIFETIME
    )
    return token


def renew_token(device_token: DeviceToken) -> None:
    """Restart the lifetime of `device_token`, with at most one write per renewal interval."""
    expires_at = timezone.now() + TOKEN_LIFETIME
    if expires_at - device_token.expires_at > TOKEN_RENEWAL_INTERVAL:
        DeviceToken.objects.filter(pk=device_token.pk).update(expires_at=expires_at)
