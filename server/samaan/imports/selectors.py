from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from samaan.expenses.models.base import Ledger
from samaan.expenses.selectors.ledgers import select_current_participants
from samaan.households.models import Participant
from samaan.imports.splitwise.parser import SplitwiseExport
from samaan.imports.splitwise.records import convert_to_records


@dataclass(frozen=True)
class PreviewParticipant:
    name: str
    balance_paise: int
    suggested_participant_id: UUID | None


@dataclass(frozen=True)
class ImportPreview:
    participants: list[PreviewParticipant]
    expense_count: int
    settlement_count: int
    skipped_row_count: int
    first_date: date
    last_date: date


def get_first_name(name: str) -> str:
    return name.casefold().partition(" ")[0]


def suggest_member_id(
    name: str, all_names: Sequence[str], members: Sequence[Participant]
) -> UUID | None:
    """Return the member with the first name of `name`, if it is unique on both sides."""
    first_name = get_first_name(name)
    namesake_count = sum(get_first_name(other) == first_name for other in all_names)
    member_ids = [member.id for member in members if get_first_name(member.name) == first_name]
    return member_ids[0] if namesake_count == len(member_ids) == 1 else None


def build_import_preview(household_id: UUID, export: SplitwiseExport) -> ImportPreview:
    members = list(select_current_participants(Ledger(household_id)).select_related("user"))
    records = convert_to_records(export, person_keys=export.names)
    return ImportPreview(
        participants=[
            PreviewParticipant(name, balance_paise, suggest_member_id(name, export.names, members))
            for name, balance_paise in zip(export.names, export.compute_balances(), strict=True)
        ],
        expense_count=len(records.expenses),
        settlement_count=len(records.settlements),
        skipped_row_count=records.skipped_row_count,
        first_date=min(row.date for row in export.rows),
        last_date=max(row.date for row in export.rows),
    )
