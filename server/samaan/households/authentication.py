from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from samaan.accounts.models import DeviceToken, User
from samaan.accounts.tokens import hash_token, renew_token
from samaan.core.queries import get_or_none


class MembershipTokenAuthentication(TokenAuthentication):
    """Loads the user's membership and household in the query that checks the token."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_tokens = DeviceToken.objects.select_related("user__membership__household")
        device_token = get_or_none(device_tokens.filter(digest=hash_token(key)))
        if device_token is None or device_token.expires_at <= timezone.now():
            raise AuthenticationFailed("Please sign in again.")
        renew_token(device_token)
        return device_token.user, device_token
