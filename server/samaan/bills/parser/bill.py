from datetime import date

from samaan.bills.contracts import ExtractedBill
from samaan.bills.parser.bill_type import TYPES_WITH_GOODS, classify_bill
from samaan.bills.parser.dates import find_date
from samaan.bills.parser.invoices import read_invoice, read_service_total
from samaan.bills.parser.overlap import merge_overlapping_pages
from samaan.bills.parser.pages import read_tables
from samaan.bills.parser.rows import group_rows
from samaan.bills.parser.stores import find_store
from samaan.bills.parser.words import Page
from samaan.core.choices import ExpenseType


def parse_bill(word_pages: list[Page], today: date) -> ExtractedBill | None:
    """Return the bill, or None when the pages hold no total and no line."""
    pages = merge_overlapping_pages([rows for page in word_pages if (rows := group_rows(page))])
    if not pages:
        return None
    rows = [row for page in pages for row in page]
    tables = read_tables(pages)
    invoices = [read_invoice(table) for table in tables]
    lines = tuple(line for invoice in invoices for line in invoice.lines)
    total_paise = sum(invoice.total_paise for invoice in invoices)

    store = find_store(
        letterhead_rows=tables[0].rows_before if tables[0].lines else rows,
        other_rows=[row for table in tables for row in table.rows_before + table.rows_after],
    )
    bill_type = classify_bill("\n".join(row.text for row in rows), store, lines, total_paise)
    if bill_type not in TYPES_WITH_GOODS:
        lines, total_paise = (), read_service_total(pages) or total_paise
    if bill_type == ExpenseType.FOOD_OUT:
        # A free grocery enters the pantry, but a free dish is part of a combo.
        lines = tuple(line for line in lines if line.price_paise)
    if not lines and not total_paise:
        return None
    return ExtractedBill(
        store=store.name if store else None,
        date=find_date(rows, today),
        type=bill_type,
        total_paise=total_paise,
        is_reconciled=bool(lines) and all(each.is_reconciled for each in invoices if each.lines),
        lines=lines,
    )
