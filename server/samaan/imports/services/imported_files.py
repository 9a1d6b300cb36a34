"""Compares a file with the earlier exports of the same group."""

from uuid import UUID

from samaan.core.errors import ConflictError
from samaan.expenses.models import Expense, Settlement
from samaan.expenses.money import convert_to_rupees
from samaan.households.models import Household
from samaan.imports.models import ImportedFile


class OutdatedRowError(ConflictError):
    def __init__(self, description: str) -> None:
        super().__init__(
            f"{description} was changed or deleted in Splitwise after you imported it. "
            "Remove it from Samaan, then import again.",
            code="outdated_import",
        )


def reject_outdated_rows(household: Household, row_ids: set[UUID]) -> None:
    """Raise if any of `row_ids` still counts, because its edited version would count again."""
    if expense := Expense.objects.filter(id__in=row_ids, deleted_at=None).first():
        raise OutdatedRowError(f"“{expense.title}” of {expense.date:%d %b %Y}")
    if settlement := Settlement.objects.filter(id__in=row_ids, is_undone=False).first():
        rupees = convert_to_rupees(settlement.amount_paise)
        payment_date = household.get_local_date(settlement.at)
        raise OutdatedRowError(f"The ₹{rupees} payment of {payment_date:%d %b %Y}")


def record_imported_file(household: Household, row_ids: set[UUID]) -> None:
    """Store `row_ids` in place of each earlier file that shares a row with them."""
    for earlier_file in ImportedFile.objects.filter(household=household):
        if not row_ids.isdisjoint(earlier_file.row_ids):
            reject_outdated_rows(household, set(earlier_file.row_ids) - row_ids)
            earlier_file.delete()
    ImportedFile.objects.create(household=household, row_ids=list(row_ids))
