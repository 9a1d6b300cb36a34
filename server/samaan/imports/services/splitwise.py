from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import TypeVar
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from samaan.expenses.choices import ExpenseOrigin, SplitMode
from samaan.expenses.models import Expense, Settlement
from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.ledgers import get_ledger
from samaan.expenses.services.expenses import NewExpense, insert_expenses
from samaan.expenses.services.settlements import insert_settlements
from samaan.expenses.splits import ComputedShare
from samaan.households.changes import HouseholdChange
from samaan.households.models import Membership
from samaan.imports.services.imported_files import (
    get_id_namespace,
    get_person_keys,
    record_imported_file,
)
from samaan.imports.services.participants import resolve_participants, validate_chosen_ids
from samaan.imports.splitwise.parser import SplitwiseExport
from samaan.imports.splitwise.person_keys import sample_columns
from samaan.imports.splitwise.records import ExpenseRecord, SettlementRecord, convert_to_records

Record = TypeVar("Record", ExpenseRecord, SettlementRecord)


@dataclass(frozen=True)
class ImportResult:
    expense_count: int
    settlement_count: int
    already_imported_count: int


def derive_row_ids(ledger: Ledger, records: Sequence[Record]) -> dict[UUID, Record]:
    """Key each record by an id that is the same whenever it is imported into `ledger`."""
    namespace = get_id_namespace(ledger)
    return {uuid5(namespace, record.key): record for record in records}


def omit_saved_records(
    model: type[Expense | Settlement], record_by_id: Mapping[UUID, Record]
) -> dict[UUID, Record]:
    saved_ids = set(model.objects.filter(id__in=list(record_by_id)).values_list("id", flat=True))
    return {row_id: record for row_id, record in record_by_id.items() if row_id not in saved_ids}


def build_expense(
    actor: Membership, row_id: UUID, record: ExpenseRecord, id_by_key: Mapping[str, UUID]
) -> NewExpense:
    expense = Expense(
        id=row_id,
        type=record.type,
        title=record.title,
        amount_paise=sum(record.share_by_person.values()),
        date=record.date,
        payer_id=id_by_key[record.payer_key],
        split_mode=SplitMode.EXACT,
        created_by_id=actor.participant_id,
        origin=ExpenseOrigin.IMPORTED,
    )
    sharer_keys = [key for key in id_by_key if key in record.share_by_person]
    shares = [
        ComputedShare(id_by_key[key], record.share_by_person[key], None, sort_index=index)
        for index, key in enumerate(sharer_keys)
    ]
    return NewExpense(expense, shares)


def build_settlement(
    actor: Membership, row_id: UUID, record: SettlementRecord, id_by_key: Mapping[str, UUID]
) -> Settlement:
    return Settlement(
        id=row_id,
        payer_id=id_by_key[record.payer_key],
        payee_id=id_by_key[record.payee_key],
        amount_paise=record.amount_paise,
        at=datetime.combine(record.date, time.min, ZoneInfo(actor.household.time_zone)),
        recorded_by_id=actor.participant_id,
    )


def import_splitwise_export(
    change: HouseholdChange,
    actor: Membership,
    export: SplitwiseExport,
    *,
    participant_ids: Sequence[UUID | None],
    trip_id: UUID | None = None,
) -> ImportResult:
    """Add the records that the ledger lacks. `participant_ids` follows `export.names`."""
    ledger = get_ledger(change.household.id, trip_id)
    validate_chosen_ids(ledger.household_id, export.names, participant_ids)
    person_keys = get_person_keys(change.household, export)
    records = convert_to_records(export, person_keys)
    expense_by_id = derive_row_ids(ledger, records.expenses)
    settlement_by_id = derive_row_ids(ledger, records.settlements)
    new_expenses = omit_saved_records(Expense, expense_by_id)
    new_settlements = omit_saved_records(Settlement, settlement_by_id)

    if new_expenses or new_settlements:
        row_ids = {*expense_by_id, *settlement_by_id}
        record_imported_file(change.household, row_ids, sample_columns(export, person_keys))
        resolved_ids = resolve_participants(
            change, ledger, export.names, person_keys, participant_ids
        )
        id_by_key = dict(zip(person_keys, resolved_ids, strict=True))
        expenses = [
            build_expense(actor, row_id, record, id_by_key)
            for row_id, record in new_expenses.items()
        ]
        settlements = [
            build_settlement(actor, row_id, record, id_by_key)
            for row_id, record in new_settlements.items()
        ]
        insert_expenses(change, ledger, expenses)
        insert_settlements(change, ledger, settlements)

    record_count = len(records.expenses) + len(records.settlements)
    return ImportResult(
        expense_count=len(new_expenses),
        settlement_count=len(new_settlements),
        already_imported_count=record_count - len(new_expenses) - len(new_settlements),
    )
