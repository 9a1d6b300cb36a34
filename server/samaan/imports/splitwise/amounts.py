"""Reads an amount in the formats that a spreadsheet saves."""

import re
from fractions import Fraction

from samaan.imports.splitwise.errors import InvalidRowError, quote_cell

# Above the form's limit, yet low enough that no sum overflows a 64-bit column.
MAX_IMPORTED_PAISE = 10**11

CURRENCY_OR_SPACE_PATTERN = re.compile(r"₹|INR|Rs\.?|/-$|\s", re.IGNORECASE)
NEGATIVE_PATTERN = re.compile(r"[-−–](.+)|(.+)-|\((.+)\)")
SCIENTIFIC_PATTERN = re.compile(r"\d(\.\d{1,15})?E[+-]\d{2}", re.IGNORECASE)
# Paise have at most two digits and a digit group has three, so no text matches with two meanings.
UNSIGNED_PATTERNS = (
    re.compile(r"\+?(?P<rupees>\d{1,15}|[1-9]\d{0,2}(,\d{2,3}){0,4},\d{3})(\.(?P<paise>\d{1,2}))?"),
    re.compile(r"\+?(?P<rupees>\d{1,15}|[1-9]\d{0,2}(\.\d{3}){1,4}),(?P<paise>\d{1,2})"),
)


def parse_unsigned_paise(text: str) -> int | None:
    for pattern in UNSIGNED_PATTERNS:
        if match := pattern.fullmatch(text):
            rupees = match["rupees"].replace(",", "").replace(".", "")
            return int(rupees + (match["paise"] or "").ljust(2, "0"))
    if SCIENTIFIC_PATTERN.fullmatch(text) and (paise := Fraction(text) * 100).denominator == 1:
        return int(paise)
    return None


def parse_paise(cell: str, row_number: int) -> int:
    """Return the signed amount in `cell`. An empty cell or an accounting dash is zero."""
    text = CURRENCY_OR_SPACE_PATTERN.sub("", cell)
    if text in ("", "-"):
        return 0
    negative_match = NEGATIVE_PATTERN.fullmatch(text)
    paise = parse_unsigned_paise("".join(negative_match.groups("")) if negative_match else text)
    if paise is None:
        raise InvalidRowError(
            row_number, f"{quote_cell(cell)} isn't an amount. Write it like 1250.50."
        )
    if paise > MAX_IMPORTED_PAISE:
        raise InvalidRowError(row_number, f"the amount {quote_cell(cell)} is too large.")
    return -paise if negative_match else paise
