"""Divides an amount among participants. tests/split_vectors.json also checks the app's preview."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from samaan.core.errors import InvalidInputError
from samaan.expenses.choices import SplitMode
from samaan.expenses.money import convert_to_rupees

TOTAL_BASIS_POINTS = 10_000


@dataclass(frozen=True)
class ShareInput:
    """An exact split reads `amount_paise`, a percent split `basis_points`."""

    participant_id: UUID
    amount_paise: int | None = None
    basis_points: int | None = None


class ComputedShare(NamedTuple):
    participant_id: UUID
    amount_paise: int
    basis_points: int | None
    sort_index: int


class InvalidSplitError(InvalidInputError):
    def __init__(self, message: str, code: str) -> None:
        super().__init__(message, code=code, field="shares")


def split_by_weights(amount_paise: int, weights: Sequence[int]) -> list[int]:
    """Floor each share, then add one paisa each in list order, skipping zero weights."""
    total_weight = sum(weights)
    amounts = [amount_paise * weight // total_weight for weight in weights]
    weighted_indexes = [index for index, weight in enumerate(weights) if weight > 0]
    for index in weighted_indexes[: amount_paise - sum(amounts)]:
        amounts[index] += 1
    return amounts


def split_equally(amount_paise: int, shares: Sequence[ShareInput]) -> list[int]:
    return split_by_weights(amount_paise, [1] * len(shares))


def split_exactly(amount_paise: int, shares: Sequence[ShareInput]) -> list[int]:
    amounts = [share.amount_paise or 0 for share in shares]
    remaining_paise = amount_paise - sum(amounts)
    if remaining_paise != 0:
        difference = convert_to_rupees(abs(remaining_paise))
        direction = "left" if remaining_paise > 0 else "over"
        raise InvalidSplitError(
            f"Shares must add up to the total: ₹{difference} {direction}", "shares_total_mismatch"
        )
    return amounts


def split_by_percent(amount_paise: int, shares: Sequence[ShareInput]) -> list[int]:
    basis_points = [share.basis_points or 0 for share in shares]
    if sum(basis_points) != TOTAL_BASIS_POINTS:
        raise InvalidSplitError("Percents must total 100", "percent_total_mismatch")
    return split_by_weights(amount_paise, basis_points)


SPLIT_FUNCTION_BY_MODE = {
    SplitMode.EQUAL: split_equally,
    SplitMode.EXACT: split_exactly,
    SplitMode.PERCENT: split_by_percent,
}


def compute_shares(
    amount_paise: int, split_mode: str, shares: Sequence[ShareInput]
) -> list[ComputedShare]:
    """Return shares, in the given order, that sum to `amount_paise`."""
    if not shares:
        raise InvalidSplitError("Choose at least one person.", "no_participants")
    if len({share.participant_id for share in shares}) < len(shares):
        raise InvalidSplitError("Each person can have only one share.", "repeated_participant")
    amounts = SPLIT_FUNCTION_BY_MODE[SplitMode(split_mode)](amount_paise, shares)
    return [
        ComputedShare(
            participant_id=share.participant_id,
            amount_paise=amounts[index],
            basis_points=(share.basis_points or 0) if split_mode == SplitMode.PERCENT else None,
            sort_index=index,
        )
        for index, share in enumerate(shares)
    ]
