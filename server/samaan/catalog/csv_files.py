"""Reads the CSV files of the curated catalog and of an imported dataset."""

import csv
import io
from collections.abc import Callable, Collection
from pathlib import Path
from typing import TypeVar

Record = TypeVar("Record")
Row = dict[str, str]

DELIMITERS = ",;\t"
MAX_REPORTED_ERRORS = 20


class DataFileError(Exception):
    """The message has one `file:line: cause` entry a line."""


def read_text(path: Path) -> str:
    try:
        return path.read_text(encoding="utf-8-sig")
    except OSError as error:
        raise DataFileError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise DataFileError(f"{path}:{line_number}: the encoding must be UTF-8") from error


def build_row(header: list[str], cells: list[str]) -> Row:
    if len(cells) != len(header):
        raise ValueError(f"expected {len(header)} fields, got {len(cells)}")
    if any("\0" in cell for cell in cells):
        raise ValueError("a field contains a NUL character")
    return {column: " ".join(cell.split()) for column, cell in zip(header, cells, strict=True)}


def read_records(
    path: Path, columns: Collection[str], parse_row: Callable[[Row], Record]
) -> list[Record]:
    """Return `parse_row` of each row, or raise DataFileError with the ValueErrors it raised."""
    text = read_text(path)
    delimiter = max(DELIMITERS, key=text.lstrip().partition("\n")[0].count)
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, strict=True, skipinitialspace=True)
    rows = (cells for cells in reader if "".join(cells).strip())
    records, errors = [], []
    try:
        header = ["_".join(cell.lower().split()) for cell in next(rows, [])]
        if invalid_columns := [column for column in columns if header.count(column) != 1]:
            raise DataFileError(
                f"{path}:{reader.line_num or 1}: the first row must be a header with "
                f"each of these columns once: {', '.join(invalid_columns)}"
            )
        for cells in rows:
            try:
                records.append(parse_row(build_row(header, cells)))
            except ValueError as error:
                errors.append(f"{path}:{reader.line_num}: {error}")
    except csv.Error as error:
        errors.append(f"{path}:{reader.line_num}: malformed CSV: {error}")
    if len(errors) > MAX_REPORTED_ERRORS:
        errors[MAX_REPORTED_ERRORS:] = [f"{path}: {len(errors)} malformed rows in total"]
    if errors:
        raise DataFileError("\n".join(errors))
    return records


def get_required_value(row: Row, column: str) -> str:
    if not row[column]:
        raise ValueError(f"{column} is empty")
    return row[column]
