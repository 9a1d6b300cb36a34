"""Reads one invoice's lines and total."""

from dataclasses import dataclass

from samaan.bills.contracts import ExtractedLine
from samaan.bills.parser.amount_words import find_amount_in_words
from samaan.bills.parser.labels import TOTAL_LABELS
from samaan.bills.parser.reconciliation import reconcile_lines
from samaan.bills.parser.rows import Row
from samaan.bills.parser.summary import read_entries
from samaan.bills.parser.table import Table
from samaan.bills.parser.totals import add_adjustments, choose_total
from samaan.bills.parser.unlabelled_totals import find_currency_amount, find_service_amount


@dataclass(frozen=True)
class Invoice:
    lines: list[ExtractedLine]
    total_paise: int
    is_reconciled: bool


def read_invoice(table: Table) -> Invoice:
    entries = read_entries(table.rows_after)
    if not any(entry.label in TOTAL_LABELS for entry in entries):
        entries += [each for each in read_entries(table.rows_before) if each.label in TOTAL_LABELS]
    result = reconcile_lines(table.lines, entries)
    total_paise = choose_total(entries, result.sum_paise, find_amount_in_words(table.rows_after))
    if total_paise is not None:
        return Invoice(result.lines, max(total_paise, 0), result.is_reconciled)
    if any(line.is_evidently_priced for line in table.lines):
        total_paise = max(add_adjustments(result.sum_paise, entries), 0)
        return Invoice(result.lines, total_paise, is_reconciled=False)
    return Invoice([], find_currency_amount(table.rows_after), is_reconciled=False)


def read_service_total(pages: list[list[Row]]) -> int:
    """Return the first total of a bill without goods: its later pages subdivide that amount."""
    for rows in pages:
        if total_paise := choose_total(read_entries(rows), 0, find_amount_in_words(rows)):
            return max(total_paise, 0)
    return find_service_amount(pages[0])
