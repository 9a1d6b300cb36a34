"""Chooses among the readings of each line's price so that the lines add up to a printed sum."""

from dataclasses import dataclass

from rapidfuzz.distance import Levenshtein

from samaan.bills.contracts import ExtractedLine
from samaan.bills.limits import MAX_LINE_COUNT
from samaan.bills.parser.arithmetic import is_derived_from, list_adjustments
from samaan.bills.parser.labels import Label
from samaan.bills.parser.lines import DraftLine
from samaan.bills.parser.summary import Entry
from samaan.bills.parser.total_scores import list_candidates
from samaan.catalog.choices import Unit

# The cost of each change to a line. OCR's confidence in its price, from 0 to 1, is added.
ALTERNATIVE_COST = 1
VERIFIED_ALTERNATIVE_COST = 4
OMISSION_COST = 2
CORRECTION_COST = 4.5
MAX_OMISSION_COUNT = 2
BEAM_WIDTH = 200
# Below this OCR confidence a price needs checking, unless arithmetic confirms it.
MIN_CONFIDENCE = 0.97
MAX_CORRECTED_CONFIDENCE = 0.85


@dataclass(frozen=True)
class Reading:
    cost: float = 0
    # Pairs of a line's index and its price, where that is not the likeliest. None omits the line.
    changes: tuple[tuple[int, int | None], ...] = ()


def list_changes(line: DraftLine, *, is_at_edge: bool) -> list[tuple[int | None, float]]:
    """Return each other price of the line with its cost. Text beside the table may be no line."""
    cost = (VERIFIED_ALTERNATIVE_COST if line.is_verified else ALTERNATIVE_COST) + line.confidence
    changes: list[tuple[int | None, float]] = [(paise, cost) for paise in line.price_options[1:]]
    if not line.is_goods or (is_at_edge and not line.is_verified):
        changes.append((None, OMISSION_COST + line.confidence))
    return changes


def search_readings(lines: list[DraftLine]) -> dict[int, Reading]:
    """Return the cheapest reading for each sum that the lines can have."""
    readings = {sum(line.price_options[0] for line in lines): Reading()}
    for index, line in enumerate(lines):
        is_at_edge = min(index, len(lines) - 1 - index) < MAX_OMISSION_COUNT
        extended = list(readings.items())
        for paise, cost in list_changes(line, is_at_edge=is_at_edge):
            extended += [
                (
                    sum_paise + (paise or 0) - line.price_options[0],
                    Reading(reading.cost + cost, (*reading.changes, (index, paise))),
                )
                for sum_paise, reading in readings.items()
            ]
        readings = {}
        for sum_paise, reading in sorted(extended, key=lambda pair: pair[1].cost)[:BEAM_WIDTH]:
            readings.setdefault(sum_paise, reading)
    return readings


def differs_by_one_digit(first_paise: int, second_paise: int) -> bool:
    return Levenshtein.distance(str(first_paise), str(second_paise)) == 1


def correct_least_certain_line(lines: list[DraftLine], difference_paise: int) -> Reading | None:
    """Give the difference to the price that OCR doubted most, if one misread digit explains it."""
    doubtful = [
        (line.confidence, index) for index, line in enumerate(lines) if not line.is_verified
    ]
    confidence, index = min(doubtful, default=(MIN_CONFIDENCE, 0))
    if confidence >= MAX_CORRECTED_CONFIDENCE:
        return None
    read_paise = lines[index].price_options[0]
    paise = read_paise + difference_paise
    is_explained = confidence == 0 or differs_by_one_digit(read_paise, paise)
    return Reading(CORRECTION_COST, ((index, paise),)) if paise > 0 and is_explained else None


def choose_prices(lines: list[DraftLine], entries: list[Entry]) -> list[int | None] | None:
    """Return a price for each line such that they add up, or None when no reading does."""
    prices: dict[int, int | None] = dict(enumerate(line.price_options[0] for line in lines))
    sum_paise = sum(line.price_options[0] for line in lines)
    candidates = list_candidates(entries)
    if any(is_derived_from(each.paise, sum_paise, entries[: each.index]) for each in candidates):
        return list(prices.values())

    candidates = [each for each in candidates if each.label != Label.UNKNOWN or each.index == 0]
    if len(lines) == 1:
        # Nothing independent would confirm a correction to both the only price and the total.
        candidates = [each for each in candidates if each.is_as_printed]
    targets = {each.paise for each in candidates}
    targets |= {each.paise - sum(list_adjustments(entries[: each.index])) for each in candidates}
    readings = search_readings(lines) if len(lines) <= MAX_LINE_COUNT else {}
    matches = [readings[paise] for paise in sorted(targets) if paise > 0 and paise in readings]
    if candidates and (
        reading := correct_least_certain_line(lines, candidates[0].paise - sum_paise)
    ):
        matches.append(reading)
    if not matches:
        return None
    prices.update(min(matches, key=lambda reading: reading.cost).changes)
    return list(prices.values())


@dataclass(frozen=True)
class Reconciliation:
    lines: list[ExtractedLine]
    # Of the goods and of the fees and discounts inside the table.
    sum_paise: int
    is_reconciled: bool


def reconcile_lines(lines: list[DraftLine], entries: list[Entry]) -> Reconciliation:
    reconciled_prices = choose_prices(lines, entries)
    prices = reconciled_prices or [line.price_options[0] for line in lines]
    extracted_lines = [
        ExtractedLine(
            name=line.name,
            quantity=line.size.quantity,
            unit=Unit(line.size.unit),
            price_paise=paise,
            is_low_confidence=paise != line.price_options[0]
            or not (reconciled_prices or line.is_verified or line.confidence >= MIN_CONFIDENCE),
        )
        for line, paise in zip(lines, prices, strict=True)
        if line.is_goods and paise is not None
    ]
    sum_paise = sum(paise or 0 for paise in prices)
    return Reconciliation(extracted_lines, sum_paise, is_reconciled=bool(reconciled_prices))
