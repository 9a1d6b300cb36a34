"""Lists what a price may have been before OCR misread it."""

from decimal import Decimal

from samaan.bills.parser.numbers import PAISE_PER_RUPEE, Number

MAX_MRP_RATIO = 3
RUPEE_SIGN_LOOKALIKES = "237"
# The fewest digits of whole rupees in which each misreading is possible.
MIN_LENGTH_WITH_RUPEE_SIGN = 2
MIN_LENGTH_WITHOUT_POINT = 3
MIN_MERGED_LENGTH = 4


def is_mrp_and_price(first: Decimal | int, second: Decimal | int) -> bool:
    return first != second and first < MAX_MRP_RATIO * second and second < MAX_MRP_RATIO * first


def find_merged_price(digits: str) -> int | None:
    """Return the price in "6054", where OCR joined a struck-out MRP of 60 to a price of 54."""
    for index in ((len(digits) + 1) // 2, len(digits) // 2):
        first, second = int(digits[:index]), int(digits[index:])
        if not digits[index:].startswith("0") and is_mrp_and_price(first, second):
            return min(first, second)
    return None


def list_alternative_paise(number: Number) -> list[int]:
    """Return what the amount is if OCR read "₹" as a digit, or lost a point or a space."""
    if number.word.is_exact:
        return []
    digits = str(int(number.value))
    alternatives = []
    may_have_rupee_sign = not number.has_currency and digits[0] in RUPEE_SIGN_LOOKALIKES
    if may_have_rupee_sign and len(digits) >= MIN_LENGTH_WITH_RUPEE_SIGN:
        alternatives.append(int(str(number.paise)[1:]))
    if not number.has_decimals and len(digits) >= MIN_LENGTH_WITHOUT_POINT:
        alternatives.append(int(digits))
    if not number.has_decimals and len(digits) >= MIN_MERGED_LENGTH:
        alternatives.append(PAISE_PER_RUPEE * (find_merged_price(digits) or 0))
    return [paise for paise in alternatives if paise or number.has_decimals]
