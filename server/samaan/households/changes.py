"""The write transaction of a household.

Every write holds the household's row lock until it commits, so sequence numbers commit in order
and a sync cursor cannot skip a change.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from samaan.core.request_context import current_request
from samaan.households.errors import NoHouseholdError
from samaan.households.models import Household, Membership
from samaan.households.publication import publish_cursor

# The ORM has no UPDATE with RETURNING, and would need a second statement in every write.
LOCK_STATEMENT = """
    UPDATE households_household SET change_sequence = change_sequence + 1 WHERE id = %s RETURNING *
"""


@dataclass(frozen=True)
class HouseholdChange:
    """An open write transaction. A service that receives one runs under the household's lock."""

    household: Household
    # When the user acted. For a queued operation this is earlier than the transaction.
    occurred_at: datetime

    @property
    def sequence(self) -> int:
        return self.household.change_sequence

    def mark_ledger_changed(self) -> None:
        """Make every client refetch its expenses, balances and insights."""
        self.household.ledger_version = self.sequence


def recheck_request_membership(locked_household: Household) -> None:
    """Refuse a caller who was removed between authentication and acquiring the lock."""
    user = getattr(current_request.get(), "user", None)
    membership: Membership | None = getattr(user, "membership", None)
    if membership is None or membership.household_id != locked_household.id:
        return
    # Authentication read the membership and the sequence in one query, and a removal increments
    # the sequence, so an uncontended write needs no second query.
    if membership.household.change_sequence + 1 == locked_household.change_sequence:
        return
    if not locked_household.memberships.filter(user_id=membership.user_id).exists():
        raise NoHouseholdError


@contextmanager
def begin_change(household_id: UUID) -> Iterator[HouseholdChange]:
    """Lock the household, allocate the next sequence number and publish it after commit.

    Entry points (views, tasks, commands) call this once and pass the change to services.
    """
    with transaction.atomic():
        household = next(iter(Household.objects.raw(LOCK_STATEMENT, [household_id])), None)
        if household is None:
            raise NoHouseholdError
        recheck_request_membership(household)
        yield HouseholdChange(household=household, occurred_at=timezone.now())
        if household.ledger_version == household.change_sequence:
            Household.objects.filter(pk=household_id).update(
                ledger_version=household.ledger_version
            )
        transaction.on_commit(
            lambda: publish_cursor(household_id, household.change_sequence), robust=True
        )
