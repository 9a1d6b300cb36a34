"""Stand-ins for BILL_EXTRACTOR, chosen by the DEV_BILL_EXTRACTOR environment variable."""

import json
import time
from datetime import date
from decimal import Decimal
from pathlib import Path

from samaan.bills.contracts import BillSource, ExtractedBill, ExtractedLine
from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType

FIXTURE_PATH = Path(__file__).parents[2] / "fixtures" / "bills" / "five-line-grocery.json"
DELAY_SECONDS = 5
# Longer than the app's 30 s limit.
TIMEOUT_SECONDS = 35


def extract_fixture(source: BillSource, today: date) -> ExtractedBill:
    """Return the five-line grocery bill, dated `today`, whatever `source` holds."""
    fixture = json.loads(FIXTURE_PATH.read_bytes())
    return ExtractedBill(
        store=fixture["store"],
        date=today,
        type=ExpenseType(fixture["type"]),
        total_paise=fixture["totalPaise"],
        is_reconciled=True,
        lines=tuple(
            ExtractedLine(
                name=line["name"],
                quantity=Decimal(str(line["quantity"])),
                unit=Unit(line["unit"]),
                price_paise=line["pricePaise"],
                is_low_confidence=False,
            )
            for line in fixture["lines"]
        ),
    )


def extract_with_delay(source: BillSource, today: date) -> ExtractedBill:
    time.sleep(DELAY_SECONDS)
    return extract_fixture(source, today)


def extract_with_timeout(source: BillSource, today: date) -> ExtractedBill:
    time.sleep(TIMEOUT_SECONDS)
    raise UnreadableBillError("Reading took too long.", UnreadableReason.TIMEOUT)


def extract_with_failure(source: BillSource, today: date) -> ExtractedBill:
    raise UnreadableBillError("We found no total or items.")
