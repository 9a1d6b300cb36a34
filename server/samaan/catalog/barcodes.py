"""Validation and normalisation of EAN-8, UPC-E, UPC-A, EAN-13 and GTIN-14 codes."""

import re

EAN_13_LENGTH = 13
# A weighed code is a prefix of 20 to 29, a five-digit item number, then a weight or price.
WEIGHED_ITEM_PREFIX_LENGTH = 7
WEIGHED_PREFIXES = ("2", "02")
IN_STORE_PREFIXES = (*WEIGHED_PREFIXES, "04")


class InvalidBarcodeError(ValueError):
    """The message is shown to the app's users."""


def append_check_digit(payload: str) -> str:
    weighted_sum = sum(
        int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(reversed(payload))
    )
    return f"{payload}{-weighted_sum % 10}"


def has_valid_check_digit(code: str) -> bool:
    return append_check_digit(code[:-1]) == code


def expand_upc_e(code: str) -> str:
    """Return the UPC-A form of an eight-digit zero-suppressed `code`."""
    mode = code[6]
    if mode in "012":
        return f"{code[:3]}{mode}0000{code[3:6]}{code[7]}"
    if mode in "34":
        split_index = int(mode) + 1
        return f"{code[:split_index]}00000{code[split_index:6]}{code[7]}"
    return f"{code[:6]}0000{code[6:]}"


def is_in_store_barcode(code: str) -> bool:
    """Return whether the normalised `code` has a meaning only in the store that printed it."""
    return len(code) == EAN_13_LENGTH and code.startswith(IN_STORE_PREFIXES)


def normalize_barcode(text: str) -> str:
    """Return the one form of a code that is stored and compared. The function is idempotent.

    UPC codes become EAN-13, and the weight or price in a weighed code becomes zero.
    """
    code = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(r"[0-9]{8}|[0-9]{12,14}", code):
        raise InvalidBarcodeError("A barcode has 8, 12, 13 or 14 digits.")
    if len(code) == 8 and code.startswith("0") and has_valid_check_digit(expand_upc_e(code)):
        code = expand_upc_e(code)
    if not has_valid_check_digit(code):
        raise InvalidBarcodeError(
            "That barcode doesn't look right. Check the digits and try again."
        )
    significant_digits = code.lstrip("0")
    code = significant_digits.zfill(8 if len(significant_digits) <= 8 else EAN_13_LENGTH)
    if len(code) == EAN_13_LENGTH and code.startswith(WEIGHED_PREFIXES):
        return append_check_digit(code[:WEIGHED_ITEM_PREFIX_LENGTH].ljust(EAN_13_LENGTH - 1, "0"))
    return code
