"""The snapshots of an expense that its history stores and compares."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from samaan.expenses.choices import ExpenseField, SplitMode
from samaan.expenses.splits import ComputedShare


@dataclass(frozen=True)
class ExpenseSnapshot:
    type: str
    title: str
    store: str
    amount_paise: int
    date: date
    payer_id: UUID
    split_mode: str
    shares: list[ComputedShare]

    def to_json(self) -> dict[str, Any]:
        return {**vars(self), "shares": [share._asdict() for share in self.shares]}


def replace_participant(snapshot_json: dict[str, Any], *, old_id: UUID, new_id: UUID) -> None:
    if snapshot_json["payer_id"] == str(old_id):
        snapshot_json["payer_id"] = str(new_id)
    for share in snapshot_json["shares"]:
        if share["participant_id"] == str(old_id):
            share["participant_id"] = str(new_id)


def is_split_changed(before: ExpenseSnapshot, after: ExpenseSnapshot) -> bool:
    """Ignore equal and percent shares that changed only because the amount did."""
    if before.split_mode != after.split_mode:
        return True
    if after.split_mode == SplitMode.EXACT:
        return before.shares != after.shares
    weights_before, weights_after = (
        [(share.participant_id, share.basis_points) for share in snapshot.shares]
        for snapshot in (before, after)
    )
    return weights_before != weights_after


def list_changed_fields(before: ExpenseSnapshot, after: ExpenseSnapshot) -> list[ExpenseField]:
    is_changed_by_field = {
        ExpenseField.AMOUNT: before.amount_paise != after.amount_paise,
        ExpenseField.PAYER: before.payer_id != after.payer_id,
        ExpenseField.SPLIT: is_split_changed(before, after),
        ExpenseField.DATE: before.date != after.date,
        ExpenseField.TITLE: before.title != after.title,
        ExpenseField.TYPE: before.type != after.type,
        ExpenseField.STORE: before.store != after.store,
    }
    return [field for field, is_changed in is_changed_by_field.items() if is_changed]
