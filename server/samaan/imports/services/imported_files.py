"""Compares a file with the earlier exports of the same group."""

from uuid import UUID, uuid5

from samaan.core.errors import ConflictError
from samaan.expenses.descriptions import describe_expense, describe_settlement
from samaan.expenses.models import Expense, Settlement
from samaan.expenses.models.base import Ledger
from samaan.households.models import Household
from samaan.imports.models import ImportedFile
from samaan.imports.splitwise.parser import SplitwiseExport
from samaan.imports.splitwise.person_keys import SampleByKey, assign_person_keys


class OutdatedRowError(ConflictError):
    def __init__(self, description: str) -> None:
        super().__init__(
            f"{description} was changed or deleted in Splitwise after you imported it. "
            "Remove it from Samaan, then import again.",
            code="outdated_import",
        )


def get_id_namespace(ledger: Ledger) -> UUID:
    """Return the UUID namespace in which every import into `ledger` derives its ids."""
    return uuid5(ledger.household_id, str(ledger.trip_id))


def get_person_keys(household: Household, export: SplitwiseExport) -> list[str]:
    earlier_files = ImportedFile.objects.filter(household=household).order_by("-id")
    earlier_samples = [
        dict(pairs) for pairs in earlier_files.values_list("person_samples", flat=True)
    ]
    return assign_person_keys(household.id, export, earlier_samples)


def reject_outdated_rows(row_ids: set[UUID]) -> None:
    """Raise if any of `row_ids` still counts, because its edited version would count again."""
    if expense := Expense.objects.filter(id__in=row_ids, deleted_at=None).first():
        raise OutdatedRowError(describe_expense(expense))
    if settlement := Settlement.objects.filter(id__in=row_ids, is_undone=False).first():
        raise OutdatedRowError(describe_settlement(settlement))


def record_imported_file(household: Household, row_ids: set[UUID], samples: SampleByKey) -> None:
    """Store this file, replacing each earlier file that shares a row with it."""
    for earlier_file in ImportedFile.objects.filter(household=household):
        if not row_ids.isdisjoint(earlier_file.row_ids):
            reject_outdated_rows(set(earlier_file.row_ids) - row_ids)
            earlier_file.delete()
    ImportedFile.objects.create(
        household=household, row_ids=list(row_ids), person_samples=list(samples.items())
    )
