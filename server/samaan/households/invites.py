import secrets
from datetime import timedelta

from django.utils import timezone

from samaan.households.models import INVITE_CODE_LENGTH, Household

# Excludes 0, O, 1, I and L, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_LIFETIME = timedelta(days=7)


def generate_invite_code() -> str:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not Household.objects.filter(invite_code=code).exists():
            return code


def assign_new_invite(household: Household) -> None:
    household.invite_code = generate_invite_code()
    household.invite_expires_at = timezone.now() + INVITE_LIFETIME


def normalize_invite_code(entered_code: str) -> str:
    return "".join(entered_code.split()).upper()
