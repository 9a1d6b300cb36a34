from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from samaan.catalog.choices import Unit
from samaan.core.choices import ExpenseType


@dataclass(frozen=True, repr=False)
class BillSource:
    """The uploaded content. It has no repr, so an error report cannot include it."""

    page_images: tuple[bytes, ...] = ()
    is_continuous: bool = False
    pdf: bytes | None = None
    text: str = ""


@dataclass(frozen=True)
class ExtractedLine:
    name: str
    quantity: Decimal
    unit: Unit
    price_paise: int
    is_low_confidence: bool


@dataclass(frozen=True)
class ExtractedBill:
    store: str | None
    date: date | None
    type: ExpenseType
    total_paise: int
    is_reconciled: bool
    lines: tuple[ExtractedLine, ...]


# The signature of the BILL_EXTRACTOR setting. The date is today in the household's time zone.
BillExtractor = Callable[[BillSource, date], ExtractedBill]
