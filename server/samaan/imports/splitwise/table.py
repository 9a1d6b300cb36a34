"""Finds the header, the columns and the rows of the table in a CSV file."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from samaan.expenses.limits import MAX_PARTICIPANT_COUNT
from samaan.imports.splitwise.errors import InvalidFileError, InvalidRowError

DELIMITERS = (",", ";", "\t")
FIXED_HEADERS = ("date", "description", "category", "cost", "currency")
FIXED_COLUMN_COUNT = len(FIXED_HEADERS)
MAX_HEADER_ROW_NUMBER = 20
MAX_ROW_COUNT = 25_000

NumberedCells = tuple[int, list[str]]


@dataclass(frozen=True)
class Header:
    row_number: int
    delimiter: str
    first_column_index: int
    cells: list[str]


@dataclass(frozen=True)
class TableRow:
    # As a spreadsheet numbers it: from 1, counting blank rows.
    number: int
    date: str
    description: str
    category: str
    cost: str
    currency: str
    net_amounts: list[str]


@dataclass(frozen=True)
class Table:
    names: list[str]
    rows: list[TableRow]


def has_digit(cell: str) -> bool:
    return any(character.isdigit() for character in cell)


def read_rows(text: str, delimiter: str) -> Iterator[NumberedCells]:
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    for row_number, cells in enumerate(reader, start=1):
        yield row_number, [" ".join(cell.split()) for cell in cells]


def find_header(text: str, delimiter: str) -> Header | None:
    """Return the first row that has the fixed columns and a name, with no empty cell between."""
    for row_number, cells in islice(read_rows(text, delimiter), MAX_HEADER_ROW_NUMBER):
        filled_indexes = [index for index, cell in enumerate(cells) if cell]
        if len(filled_indexes) > FIXED_COLUMN_COUNT:
            header_cells = cells[filled_indexes[0] : filled_indexes[-1] + 1]
            if all(header_cells):
                return Header(row_number, delimiter, filled_indexes[0], header_cells)
    return None


def find_fixed_column_indexes(header: Header) -> list[int]:
    """Locate English headers by name, and localised ones by Splitwise's column order."""
    labels = [cell.casefold() for cell in header.cells]
    if set(FIXED_HEADERS).issubset(labels):
        return [labels.index(label) for label in FIXED_HEADERS]
    return list(range(FIXED_COLUMN_COUNT))


def choose_header(text: str) -> Header:
    candidates = filter(None, (find_header(text, delimiter) for delimiter in DELIMITERS))
    header = min(candidates, key=lambda candidate: candidate.row_number, default=None)
    # A digit in the date column means that the row is data and the header is missing.
    if header is None or has_digit(header.cells[find_fixed_column_indexes(header)[0]]):
        raise InvalidFileError(
            "This doesn't look like a Splitwise export. It needs the columns Date, Description, "
            "Category, Cost and Currency, then one for each person."
        )
    if len(header.cells) - FIXED_COLUMN_COUNT > MAX_PARTICIPANT_COUNT:
        raise InvalidFileError(f"A file can have up to {MAX_PARTICIPANT_COUNT} people.")
    return header


def read_body_rows(text: str, header: Header) -> Iterator[NumberedCells]:
    """Yield each row below the header, with exactly one cell for each header cell."""
    column_count = len(header.cells)
    for number, all_cells in islice(read_rows(text, header.delimiter), header.row_number, None):
        cells = all_cells[header.first_column_index :]
        is_blank_or_note = sum(map(bool, cells)) <= 1
        if is_blank_or_note or cells[:column_count] == header.cells:
            continue
        if any(cells[column_count:]):
            raise InvalidRowError(number, "it has more columns than the header.")
        yield number, cells[:column_count] + [""] * (column_count - len(cells))


def build_table(header: Header, rows: list[NumberedCells]) -> Table:
    fixed_indexes = find_fixed_column_indexes(header)
    # A column without any number holds notes that someone added, not a person's amounts.
    person_indexes = [
        index
        for index in range(len(header.cells))
        if index not in fixed_indexes and any(has_digit(cells[index]) for _, cells in rows)
    ]
    table_rows = []
    for number, cells in rows:
        date, description, category, cost, currency = (cells[index] for index in fixed_indexes)
        # Every row that Splitwise writes has a currency; a row of someone's own totals has none.
        if category or cost or currency:
            amounts = [cells[index] for index in person_indexes]
            table_rows.append(
                TableRow(number, date, description, category, cost, currency, amounts)
            )
    return Table([header.cells[index] for index in person_indexes], table_rows)


def read_table(content: bytes) -> Table:
    not_csv_error = InvalidFileError("This file can't be read. Save it as “CSV UTF-8” and retry.")
    # PostgreSQL cannot store a NUL character.
    if b"\0" in content:
        raise not_csv_error
    try:
        text = content.decode("utf-8-sig")
        header = choose_header(text)
        rows = list(islice(read_body_rows(text, header), MAX_ROW_COUNT + 1))
    except (UnicodeDecodeError, csv.Error):
        raise not_csv_error from None
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidFileError(f"A file can have up to {MAX_ROW_COUNT:,} rows.")
    return build_table(header, rows)
