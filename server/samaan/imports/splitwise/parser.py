"""Parses a Splitwise CSV export and checks it against its own footer."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from samaan.expenses.money import convert_to_rupees
from samaan.imports.splitwise.amounts import parse_paise
from samaan.imports.splitwise.dates import infer_day_first, parse_dates
from samaan.imports.splitwise.errors import InvalidFileError, InvalidRowError, quote_cell
from samaan.imports.splitwise.table import TableRow, read_table


@dataclass(frozen=True)
class ExportRow:
    date: date
    description: str
    category: str
    cost_paise: int
    # For each person, what they paid minus their share.
    net_amounts: tuple[int, ...]


@dataclass(frozen=True)
class SplitwiseExport:
    names: list[str]
    rows: list[ExportRow]

    def compute_balances(self) -> list[int]:
        return [sum(column) for column in zip(*(row.net_amounts for row in self.rows), strict=True)]


def number_repeated_names(names: Sequence[str]) -> list[str]:
    counts: Counter[str] = Counter()
    numbered_names = []
    for name in names:
        counts[name.casefold()] += 1
        count = counts[name.casefold()]
        numbered_names.append(name if count == 1 else f"{name} ({count})")
    return numbered_names


def is_footer(row: TableRow) -> bool:
    # The description, "Total balance", is localised.
    return not row.category and not row.cost


def parse_net_amounts(row: TableRow) -> tuple[int, ...]:
    if not row.currency.isalpha():
        raise InvalidRowError(
            row.number,
            f"the currency should be INR, but is {quote_cell(row.currency)}. "
            "Check that no column is missing.",
        )
    if row.currency.upper() != "INR":
        raise InvalidRowError(
            row.number,
            f"the currency is {quote_cell(row.currency)}. Samaan imports only rupees (INR).",
            "unsupported_currency",
        )
    return tuple(parse_paise(cell, row.number) for cell in row.net_amounts)


def parse_row(row: TableRow, row_date: date) -> ExportRow:
    net_amounts = parse_net_amounts(row)
    if difference := sum(net_amounts):
        raise InvalidRowError(
            row.number,
            f"everyone's amounts add up to {convert_to_rupees(difference)} instead of 0.",
        )
    cost_paise = parse_paise(row.cost, row.number)
    return ExportRow(row_date, row.description, row.category, cost_paise, net_amounts)


def validate_footer(export: SplitwiseExport, footer: TableRow) -> None:
    columns = zip(export.names, export.compute_balances(), parse_net_amounts(footer), strict=True)
    for name, balance_paise, footer_paise in columns:
        if balance_paise != footer_paise:
            raise InvalidRowError(
                footer.number,
                f"the total balance for {name} is {convert_to_rupees(footer_paise)}, but the rows "
                f"add up to {convert_to_rupees(balance_paise)}. Export the file again.",
                "footer_mismatch",
            )


def parse_export(content: bytes) -> SplitwiseExport:
    table = read_table(content)
    body_rows = [row for row in table.rows if not is_footer(row)]
    footers = [row for row in table.rows if is_footer(row)]
    if not body_rows or not table.names:
        raise InvalidFileError("This file has no expenses or payments.")

    date_by_cell = parse_dates(body_rows, infer_day_first(row.date for row in table.rows))
    export = SplitwiseExport(
        names=number_repeated_names(table.names),
        rows=[parse_row(row, date_by_cell[row.date]) for row in body_rows],
    )
    if footers:
        validate_footer(export, footers[0])
    if len(footers) > 1:
        raise InvalidRowError(footers[1].number, "it has no category or cost.")
    return export
