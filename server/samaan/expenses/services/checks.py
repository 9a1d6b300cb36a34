"""Checks that every kind of money record shares."""

from collections.abc import Collection, Iterable
from uuid import UUID

from samaan.core.errors import ForbiddenError, InvalidInputError
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.ledgers import select_current_participants
from samaan.expenses.splits import ShareInput
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership


def require_party_or_owner(
    change: HouseholdChange, actor: Membership, party_ids: Collection[UUID], message: str
) -> None:
    if actor.participant_id not in party_ids and actor.user_id != change.household.owner_id:
        raise ForbiddenError(message)


def require_in_ledger(
    ledger: Ledger, allowed_ids: Collection[UUID], participant_id: UUID, *, field: str
) -> None:
    if participant_id not in allowed_ids:
        scope = "on this trip" if ledger.trip_id else "in your household"
        raise InvalidInputError(
            f"Choose only people who are {scope}.", code="unknown_participant", field=field
        )


def validate_payer_and_sharers(
    ledger: Ledger,
    payer_id: UUID,
    shares: Iterable[ShareInput],
    already_named_ids: Iterable[UUID] = (),
) -> None:
    """Accept current participants, and a former one only if listed in `already_named_ids`."""
    current_ids = select_current_participants(ledger).values_list("id", flat=True)
    allowed_ids = {*current_ids, *already_named_ids}
    require_in_ledger(ledger, allowed_ids, payer_id, field="payer_id")
    for share in shares:
        require_in_ledger(ledger, allowed_ids, share.participant_id, field="shares")
