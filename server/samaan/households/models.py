import uuid
from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from samaan.accounts.models import User

MAX_HOUSEHOLD_NAME_LENGTH = 40
MAX_GUEST_NAME_LENGTH = 40
INVITE_CODE_LENGTH = 8
FORMER_MEMBER_NAME = "Former member"


class Household(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_HOUSEHOLD_NAME_LENGTH)
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, unique=True)
    invite_expires_at = models.DateTimeField()
    time_zone = models.CharField(max_length=64, default="Asia/Kolkata")
    is_money_shared = models.BooleanField(default=False)
    # The sync cursor: incremented by every write transaction. See changes.py.
    change_sequence = models.BigIntegerField(default=0)
    # The change_sequence of the last transaction that changed a money record.
    ledger_version = models.BigIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)

    def get_local_date(self, instant: datetime | None = None) -> date:
        """Return the date of `instant` (default: now) in the household's time zone."""
        return timezone.localdate(instant, ZoneInfo(self.time_zone))


class SyncedModel(models.Model):
    """A row of the app's replica. Each write sets `change_sequence` to `change.sequence`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, db_index=False)
    change_sequence = models.BigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["household", "change_sequence"], name="%(class)s_changes")]


class ParticipantStatus(models.TextChoices):
    MEMBER = "member"
    FORMER = "former"
    GUEST = "guest"


class Participant(SyncedModel):
    """The identity in money and history records. It outlives its membership and its user."""

    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL)
    guest_name = models.CharField(max_length=MAX_GUEST_NAME_LENGTH, blank=True)
    status = models.CharField(max_length=8, choices=ParticipantStatus)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(fields=["household", "user"], name="one_participant_per_user")
        ]

    @property
    def name(self) -> str:
        if self.user:
            return self.user.name
        return self.guest_name or FORMER_MEMBER_NAME


class Membership(models.Model):
    """A user's access to a household. The row is deleted when the access ends."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="memberships")
    participant = models.OneToOneField(Participant, on_delete=models.CASCADE)
    joined_at = models.DateTimeField(auto_now_add=True)
