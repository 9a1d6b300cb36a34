"""The "Download my data" document."""

from typing import Any

from django.db.models import F
from django.utils import timezone

from samaan.accounts.models import User
from samaan.households.models import Participant


def build_data_export(user: User) -> dict[str, Any]:
    return {
        "exported_at": timezone.now(),
        "user": user,
        "devices": user.device_tokens.order_by("created_at").values("created_at", "expires_at"),
        "households": Participant.objects.filter(user=user)
        .order_by("created_at")
        .values("status", name=F("household__name"), joined_at=F("created_at")),
    }
