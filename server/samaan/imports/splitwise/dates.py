"""Reads a file's dates, deciding between day-first and month-first from the whole column."""

import re
from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime

from dateutil import parser

from samaan.expenses.limits import MAX_DATE, MIN_DATE
from samaan.imports.splitwise.errors import InvalidRowError, quote_cell
from samaan.imports.splitwise.table import TableRow

MAX_DATE_LENGTH = 40
YEAR_LAST_PATTERN = re.compile(r"\D*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2}")
# dateutil takes a missing day, month or year from its default, so two defaults expose it.
DISTINCT_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))


def list_day_first_options(cell: str) -> set[bool]:
    """Return the values of dateutil's `dayfirst` that give `cell` distinct, valid readings."""
    match = YEAR_LAST_PATTERN.match(cell)
    if match is None or int(match[1]) == int(match[2]):
        return set()
    month_by_option = {True: int(match[2]), False: int(match[1])}
    return {option for option, month in month_by_option.items() if month <= 12}


def infer_day_first(cells: Iterable[str]) -> bool | None:
    """Return the order that the unambiguous cells agree on, or None."""
    proven_options = {
        options.pop() for options in map(list_day_first_options, cells) if len(options) == 1
    }
    return proven_options.pop() if len(proven_options) == 1 else None


def parse_complete_date(cell: str, *, is_day_first: bool) -> date | None:
    if len(cell) > MAX_DATE_LENGTH:
        return None
    try:
        readings = {
            parser.parse(cell, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in DISTINCT_DEFAULTS
        }
    except (ValueError, ArithmeticError):
        return None
    return readings.pop() if len(readings) == 1 else None


def parse_row_date(row: TableRow, is_file_day_first: bool | None) -> date:
    options = list_day_first_options(row.date)
    is_day_first = is_file_day_first if len(options) > 1 else any(options)
    if is_day_first is None:
        raise InvalidRowError(
            row.number,
            f"the date {quote_cell(row.date)} could have the day or the month first. "
            "Write dates like 2027-01-31.",
            "ambiguous_date",
        )
    row_date = parse_complete_date(row.date, is_day_first=is_day_first)
    if row_date is None or not MIN_DATE <= row_date <= MAX_DATE:
        raise InvalidRowError(
            row.number,
            f"{quote_cell(row.date)} isn't a date from {MIN_DATE.year} to {MAX_DATE.year}. "
            "Write it like 2027-01-31.",
        )
    return row_date


def parse_dates(rows: Sequence[TableRow], is_day_first: bool | None) -> dict[str, date]:
    """Map each distinct date cell of `rows` to its date."""
    date_by_cell: dict[str, date] = {}
    for row in rows:
        if row.date not in date_by_cell:
            date_by_cell[row.date] = parse_row_date(row, is_day_first)
    return date_by_cell
