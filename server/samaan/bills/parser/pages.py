"""Groups pages into invoices: one may span pages, and one order may have several."""

import re
from dataclasses import replace
from itertools import takewhile

from samaan.bills.parser.header import Header, find_header
from samaan.bills.parser.labels import TOTAL_LABELS
from samaan.bills.parser.reconciliation import choose_prices
from samaan.bills.parser.rows import Row
from samaan.bills.parser.screenshots import is_payment_confirmation, repair_screenshot_rows
from samaan.bills.parser.summary import read_entries
from samaan.bills.parser.table import Table, read_table

INVOICE_TITLE_PATTERN = re.compile(r"invoice|bill of supply|bill ?(no|number)\b", re.IGNORECASE)
INVOICE_NUMBER_PATTERN = re.compile(
    r"(?:invoice|bill|supply) ?(?:no|number|id)\b[ .:#]*([a-z/-]{0,12}\d[\w/-]*)", re.IGNORECASE
)
# A longer cell is a sentence, such as a note that an invoice will follow.
MAX_TITLE_WORD_COUNT = 9
# An annexure itemises charges that the invoice already includes.
ANNEXURE_PATTERN = re.compile(r"annexure\b|nature of (charge|tax)", re.IGNORECASE)


def search_letterhead(pattern: re.Pattern[str], table: Table) -> re.Match[str] | None:
    rows = table.rows_before if table.lines else table.rows_after
    titles = (
        row for row in rows if all(len(cell.words) <= MAX_TITLE_WORD_COUNT for cell in row.cells)
    )
    return next((match for row in titles if (match := pattern.search(row.text))), None)


def find_invoice_number(table: Table) -> str | None:
    match = search_letterhead(INVOICE_NUMBER_PATTERN, table)
    return match[1] if match else None


def has_total(table: Table) -> bool:
    return any(entry.label in TOTAL_LABELS for entry in read_entries(table.rows_after))


def has_goods(table: Table) -> bool:
    return any(line.is_goods for line in table.lines)


def is_new_invoice(page: Table, previous: Table) -> bool:
    number = find_invoice_number(page)
    is_other_number = number is None or number != find_invoice_number(previous)
    have_titles = all(search_letterhead(INVOICE_TITLE_PATTERN, each) for each in (page, previous))
    return is_other_number and have_titles and has_total(previous) and bool(page.lines)


def append_page(previous: Table, page: Table, page_rows: list[Row]) -> Table:
    if has_goods(page) and not previous.lines:
        return replace(page, rows_before=previous.rows_after + page.rows_before)
    number = find_invoice_number(page)
    is_same_invoice = number is not None and number == find_invoice_number(previous)
    is_copy = [line.name for line in page.lines] == [line.name for line in previous.lines]
    if page.lines and (not has_total(previous) or (is_same_invoice and not is_copy)):
        return Table(previous.rows_before, previous.lines + page.lines, page.rows_after)
    if page.lines and search_letterhead(INVOICE_TITLE_PATTERN, page):
        # The invoices that follow an order's summary repeat it.
        return previous
    return replace(previous, rows_after=previous.rows_after + page_rows)


def is_reconciled(table: Table) -> bool:
    return bool(table.lines and choose_prices(table.lines, read_entries(table.rows_after)))


def read_page(rows: list[Row], header: Header | None) -> Table:
    """Read the page by its header, unless only a reading without that header adds up."""
    if header is None and is_payment_confirmation(rows):
        return Table([], [], rows)
    table = read_table(rows, header)
    if header is None or is_reconciled(table):
        return table
    alternative = read_table(rows, None)
    is_complete = len(alternative.lines) > len(table.lines) / 2 and has_total(alternative)
    return alternative if is_complete and is_reconciled(alternative) else table


def list_likeliest_prices(table: Table) -> list[int]:
    return [line.price_options[0] for line in table.lines]


def read_continued_page(rows: list[Row], previous_header: Header) -> Table:
    """Use the previous page's columns, unless this page was photographed at another scale."""
    table = read_table(rows, replace(previous_header, start_index=0, end_index=0))
    headerless_table = read_table(rows, None)
    has_same_prices = list_likeliest_prices(table) == list_likeliest_prices(headerless_table)
    return table if has_same_prices else headerless_table


def read_tables(pages: list[list[Row]]) -> list[Table]:
    """Return one table for each invoice."""
    tables: list[Table] = []
    previous_header = None
    for page_rows in pages:
        rows = list(takewhile(lambda row: not ANNEXURE_PATTERN.match(row.text), page_rows))
        rows = repair_screenshot_rows(rows)
        header = find_header(rows)
        if previous_header and not header and not has_total(tables[-1]):
            page = read_continued_page(rows, previous_header)
        else:
            page, previous_header = read_page(rows, header), header
        if not tables or is_new_invoice(page, tables[-1]):
            tables.append(page)
        else:
            tables[-1] = append_page(tables[-1], page, rows)
    return tables
