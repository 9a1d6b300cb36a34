"""Merges a guest into the member that they became by joining."""

from uuid import UUID

from django.db.models import F, Q, QuerySet

from samaan.core.errors import ConflictError
from samaan.expenses.descriptions import describe_expense, describe_settlement
from samaan.expenses.history import replace_participant
from samaan.expenses.models import Expense, ExpenseHistoryEntry, Settlement, Share
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.guests import get_guest
from samaan.expenses.selectors.ledgers import select_current_participants
from samaan.expenses.services.balances import transfer_balances
from samaan.expenses.services.checks import require_in_ledger, require_party_or_owner
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership, Participant, ParticipantStatus


class SharedRecordError(ConflictError):
    def __init__(self, description: str) -> None:
        super().__init__(
            f"{description} has them as two different people. Change or remove it first.",
            code="guest_shares_record",
        )


def select_expenses_naming(participant_id: UUID) -> QuerySet[Expense]:
    shares = Share.objects.filter(participant_id=participant_id)
    return Expense.objects.filter(Q(payer_id=participant_id) | Q(id__in=shares.values("expense")))


def transfer_expenses(guest: Participant, member_id: UUID) -> None:
    guest_expenses = select_expenses_naming(guest.id).filter(household_id=guest.household_id)
    # Without the ids, PostgreSQL scans every household's expenses to find the first.
    guest_expense_ids = list(guest_expenses.values_list("id", flat=True))
    shared_expenses = select_expenses_naming(member_id).filter(id__in=guest_expense_ids)
    if shared_expense := shared_expenses.filter(deleted_at=None).first():
        raise SharedRecordError(describe_expense(shared_expense))

    # A deleted expense that names both keeps the guest, since a person has at most one share.
    expense_ids = list(guest_expenses.exclude(id__in=shared_expenses).values_list("id", flat=True))
    expenses = Expense.objects.filter(id__in=expense_ids)
    expenses.update(version=F("version") + 1)
    expenses.filter(payer=guest).update(payer_id=member_id)
    Share.objects.filter(expense__in=expenses, participant=guest).update(participant_id=member_id)


def transfer_history(guest: Participant, member_id: UUID) -> None:
    names_guest = Q(before__icontains=str(guest.id)) | Q(after__icontains=str(guest.id))
    edits = ExpenseHistoryEntry.objects.filter(
        names_guest, expense__household_id=guest.household_id
    )
    for edit in edits:
        for snapshot in filter(None, (edit.before, edit.after)):
            replace_participant(snapshot, old_id=guest.id, new_id=member_id)
    ExpenseHistoryEntry.objects.bulk_update(edits, ["before", "after"])


def transfer_settlements(guest: Participant, member_id: UUID) -> None:
    paid_settlements = Settlement.objects.filter(payer=guest)
    received_settlements = Settlement.objects.filter(payee=guest)
    names_member = Q(payer_id=member_id) | Q(payee_id=member_id)
    shared_settlements = (paid_settlements | received_settlements).filter(names_member)
    if shared_settlement := shared_settlements.filter(is_undone=False).first():
        raise SharedRecordError(describe_settlement(shared_settlement))

    paid_settlements.exclude(names_member).update(payer_id=member_id)
    received_settlements.exclude(names_member).update(payee_id=member_id)


def transfer_trips(change: HouseholdChange, guest: Participant, member_id: UUID) -> None:
    Participant.objects.get(id=member_id).trips.add(*guest.trips.all())
    guest.trips.update(change_sequence=change.sequence)
    guest.trips.clear()


def anonymize_guest(change: HouseholdChange, guest: Participant) -> None:
    """Remove the guest's name, which would otherwise outlive the member's account."""
    guest.guest_name = ""
    guest.status = ParticipantStatus.FORMER
    guest.change_sequence = change.sequence
    guest.save()


def merge_guest(
    change: HouseholdChange, actor: Membership, guest_id: UUID, *, participant_id: UUID
) -> None:
    """Give the member `participant_id` the guest's records, trips and balances."""
    guest = get_guest(change.household.id, guest_id)
    ledger = Ledger(change.household.id)
    member_ids = set(select_current_participants(ledger).values_list("id", flat=True))
    require_in_ledger(ledger, member_ids, participant_id, field="participant_id")
    message = "Only the owner can say that a guest is someone else."
    require_party_or_owner(change, actor, [participant_id], message)

    transfer_expenses(guest, participant_id)
    transfer_history(guest, participant_id)
    transfer_settlements(guest, participant_id)
    transfer_trips(change, guest, participant_id)
    transfer_balances(change, from_id=guest.id, to_id=participant_id)
    anonymize_guest(change, guest)
    change.mark_ledger_changed()
