"""Groups pages into invoices, and reads each invoice's lines and total."""

import re
from dataclasses import dataclass
from itertools import takewhile

from samaan.bills.contracts import ExtractedLine
from samaan.bills.limits import MAX_LINE_COUNT
from samaan.bills.parser.amount_words import find_amount_in_words
from samaan.bills.parser.labels import TOTAL_LABELS
from samaan.bills.parser.numbers import Number
from samaan.bills.parser.reconciliation import reconcile_lines
from samaan.bills.parser.rows import Row
from samaan.bills.parser.screenshots import split_merged_prices
from samaan.bills.parser.summary import read_entries
from samaan.bills.parser.table import Table, read_table
from samaan.bills.parser.totals import add_adjustments, choose_total

INVOICE_TITLE_PATTERN = re.compile(
    r"tax ?invoice|bill of supply|(invoice|bill) ?(no|number|id)\b", re.IGNORECASE
)
# An annexure itemises charges that the invoice already includes.
ANNEXURE_PATTERN = re.compile(r"annexure\b", re.IGNORECASE)
PROMINENCE_RATIO = 1.4


@dataclass(frozen=True)
class Invoice:
    lines: list[ExtractedLine]
    total_paise: int
    is_reconciled: bool


def has_invoice_title(table: Table) -> bool:
    rows = table.rows_before or table.rows_after
    return any(INVOICE_TITLE_PATTERN.search(row.text) for row in rows)


def has_total(table: Table) -> bool:
    return any(entry.label in TOTAL_LABELS for entry in read_entries(table.rows_after))


def read_tables(pages: list[list[Row]]) -> list[Table]:
    """Return one table for each invoice, joined over the pages that it spans."""
    tables: list[Table] = []
    for page in pages:
        rows = list(takewhile(lambda row: not ANNEXURE_PATTERN.match(row.text), page))
        rows = split_merged_prices(rows)
        table = read_table(rows)
        if not tables or (table.lines and has_invoice_title(table) and has_total(tables[-1])):
            tables.append(table)
            continue
        previous = tables[-1]
        if table.lines and not previous.lines:
            rows_before = previous.rows_after + table.rows_before
            tables[-1] = Table(rows_before, table.lines, table.rows_after)
        elif table.lines and not has_total(previous):
            tables[-1] = Table(previous.rows_before, previous.lines + table.lines, table.rows_after)
        else:
            tables[-1] = Table(previous.rows_before, previous.lines, previous.rows_after + rows)
    return tables


def find_unlabelled_total(amounts: list[Number]) -> int:
    """Return the amount in distinctly larger type, or else the first, or 0 without amounts."""
    max_height = max((amount.word.height for amount in amounts), default=0)
    prominent = (each for each in amounts if PROMINENCE_RATIO * each.word.height >= max_height)
    return next((amount.paise for amount in prominent), 0)


def read_invoice(table: Table) -> Invoice:
    entries = read_entries(table.rows_after)
    if not any(entry.label in TOTAL_LABELS for entry in entries):
        entries += [each for each in read_entries(table.rows_before) if each.label in TOTAL_LABELS]
    result = reconcile_lines(table.lines[:MAX_LINE_COUNT], entries)
    total_paise = choose_total(entries, result.sum_paise, find_amount_in_words(table.rows_after))
    if total_paise is not None:
        return Invoice(result.lines, max(total_paise, 0), result.is_reconciled)
    if any(line.is_evidently_priced for line in table.lines):
        total_paise = max(add_adjustments(result.sum_paise, entries), 0)
        return Invoice(result.lines, total_paise, is_reconciled=False)
    amounts = [number for row in table.rows_after for number in row.numbers if number.has_currency]
    return Invoice([], find_unlabelled_total(amounts), is_reconciled=False)


def read_service_total(pages: list[list[Row]]) -> int:
    """Return the first total of a bill without goods: its later pages subdivide that amount."""
    for rows in pages:
        if total_paise := choose_total(read_entries(rows), 0, find_amount_in_words(rows)):
            return max(total_paise, 0)
    numbers = (number for rows in pages for row in rows for number in row.numbers)
    return find_unlabelled_total([each for each in numbers if each.is_money and each.value >= 10])
