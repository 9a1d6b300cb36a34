from dataclasses import dataclass

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string
from rest_framework.exceptions import NotAuthenticated

from samaan.accounts.identity import Identity, IdTokenVerifier
from samaan.accounts.models import MAX_USER_NAME_LENGTH, User
from samaan.accounts.tokens import issue_token


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def verify_id_token(id_token: str) -> Identity:
    verifier: IdTokenVerifier = import_string(settings.ID_TOKEN_VERIFIER)
    return verifier(id_token)


def create_session(identity: Identity) -> Session:
    """Find or create the user of `identity`, and issue a token for this device."""
    contact_fields = {"email": identity.email, "avatar_url": identity.avatar_url}
    with transaction.atomic():
        user, _ = User.objects.update_or_create(
            auth_subject=identity.subject,
            defaults=contact_fields,
            create_defaults={**contact_fields, "name": identity.name[:MAX_USER_NAME_LENGTH]},
        )
        return Session(token=issue_token(user), user=user)


def lock_user(user: User) -> None:
    """Serialize this transaction with the user's other joins, profile edits and deletion.

    Call it before locking a household: one lock order prevents deadlocks.
    """
    if not User.objects.select_for_update(no_key=True).filter(pk=user.pk).exists():
        raise NotAuthenticated
