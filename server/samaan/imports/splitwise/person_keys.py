"""Gives each person in an export a key that survives their being renamed in Splitwise.

An export has no ids. A key is the hash of the name that was imported first, and a renamed person
is recognised by a sample of their column.
"""

from collections.abc import Iterator, Sequence
from itertools import islice
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID, uuid5

from samaan.imports.splitwise.parser import SplitwiseExport

SAMPLE_SIZE = 50

SampleByKey = dict[str, list[str]]


class KeyAssignment(NamedTuple):
    keys: list[str]
    matched_entry_count: int


def iterate_column_entries(export: SplitwiseExport, column_index: int) -> Iterator[str]:
    for row in export.rows:
        if net_paise := row.net_amounts[column_index]:
            yield f"{row.date} {row.cost_paise} {net_paise}"


def sample_columns(export: SplitwiseExport, keys: Sequence[str]) -> SampleByKey:
    return {
        key: sorted(set(islice(iterate_column_entries(export, index), SAMPLE_SIZE)))
        for index, key in enumerate(keys)
    }


def reuse_earlier_keys(
    column_by_key: dict[str, set[str]], earlier_samples: SampleByKey
) -> KeyAssignment:
    """Give each earlier key that is now missing to a new column that has most of its sample."""
    earlier_key_by_key = {key: key for key in column_by_key if key in earlier_samples}
    missing_keys = [key for key in earlier_samples if key not in column_by_key]
    # A short sample can be part of several columns, so the longer ones choose first.
    # People whose samples are equal keep the order of their columns.
    for missing_key in sorted(missing_keys, key=lambda key: -len(earlier_samples[key])):
        sample = set(earlier_samples[missing_key])
        overlaps = [
            (key, len(column & sample))
            for key, column in column_by_key.items()
            if key not in earlier_key_by_key
        ]
        best_key, overlap = max(overlaps, key=itemgetter(1), default=("", 0))
        if overlap > len(sample) / 2:
            earlier_key_by_key[best_key] = missing_key

    return KeyAssignment(
        keys=[earlier_key_by_key.get(key, key) for key in column_by_key],
        matched_entry_count=sum(
            len(column_by_key[key].intersection(earlier_samples[earlier_key]))
            for key, earlier_key in earlier_key_by_key.items()
        ),
    )


def assign_person_keys(
    household_id: UUID, export: SplitwiseExport, samples_of_earlier_files: Sequence[SampleByKey]
) -> list[str]:
    """Return a key for each of `export.names`, reusing those of the most similar earlier file."""
    keys = [uuid5(household_id, name).hex for name in export.names]
    if not samples_of_earlier_files:
        return keys
    column_by_key = {
        key: set(iterate_column_entries(export, index)) for index, key in enumerate(keys)
    }
    assignments = (
        reuse_earlier_keys(column_by_key, samples) for samples in samples_of_earlier_files
    )
    return max(assignments, key=lambda assignment: assignment.matched_entry_count).keys
