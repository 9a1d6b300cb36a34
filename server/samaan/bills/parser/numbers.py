"""Reads a word as a number, as tills print it and as OCR misreads it."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from samaan.bills.parser.words import Word

CURRENCY = r"(?:[₹$€£¥{?]|r[s5][.,:]?|inr|rm|रु\.?)"
MISREAD_CURRENCY = r"[fzr] | t(?=[1-9]\d) | (?:r[a-z]?|s)[.,](?=\d+[.,]\d)"
NUMBER_PATTERN = re.compile(
    rf"""
    (?: :- | [:=@|\[+*] )?                                # a separator or table border
    (?P<minus> - | \(-\) )?
    (?P<currency> {CURRENCY} | {MISREAD_CURRENCY} )?
    (?P<inner_minus> - )?
    (?P<integer>
        \d{{1,3}} (?:,\d{{2,3}})? ,\d{{3}}       # 1,250 or 1,00,000
        | \d{{1,2}} \.\d{{3}} (?=\.\d\d)         # the comma read as a point
        | \d{{1,7}}
    )
    (?:
        (?: \.(?P<fraction>\d{{1,4}}) | [,=-](?P<paise>\d\d|0) )
        (?: sr | zr | [sztk*\#] )?               # a tax code
    )?
    [.,|\]]?
    (?P<suffix> /[-=]? | /[a-z]{{1,3}} | rs?\.? | ₹ )?
    -?
    """,
    re.IGNORECASE | re.VERBOSE,
)
MISREAD_DECIMAL_PATTERN = re.compile(r"(?=.*\d.*\d)[\dOoDlISB]+\.[\dOoD]{2}|[1-9]\d*[Oo]+")
DIGIT_BY_LOOKALIKE = str.maketrans("OoDlISB", "0001158")
# Longer bare integers are PIN, HSN or phone numbers.
MAX_BARE_DIGIT_COUNT = 5
MAX_MRP_RATIO = 3
RUPEE_SIGN_LOOKALIKES = "237"


@dataclass(frozen=True, slots=True)
class Number:
    word: Word
    value: Decimal
    is_negative: bool
    has_decimals: bool
    has_currency: bool

    @property
    def paise(self) -> int:
        return convert_to_paise(self.value)

    @property
    def is_money(self) -> bool:
        return self.has_decimals or self.has_currency


def convert_to_paise(rupees: Decimal) -> int:
    return int((rupees * 100).to_integral_value(ROUND_HALF_UP))


def parse_number(word: Word) -> Number | None:
    """Return the number that `word` holds, or None for text, codes, dates and percentages."""
    text = word.text
    if MISREAD_DECIMAL_PATTERN.fullmatch(text):
        text = text.translate(DIGIT_BY_LOOKALIKE)
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None:
        return None
    integer, fraction = match["integer"], match["fraction"] or match["paise"]
    has_currency = bool(match["currency"] or match["suffix"])
    is_bare = not fraction and not has_currency and integer.isdigit()
    if is_bare and len(integer) > MAX_BARE_DIGIT_COUNT:
        return None
    if not fraction and len(integer) > 2 and integer.startswith("0"):
        return None
    return Number(
        word=word,
        value=Decimal(f"{re.sub('[,.]', '', integer)}.{fraction or 0}"),
        is_negative=bool(match["minus"] or match["inner_minus"]),
        has_decimals=bool(fraction),
        has_currency=has_currency,
    )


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
    digits = str(number.paise)
    alternatives = []
    if not number.has_currency and digits[0] in RUPEE_SIGN_LOOKALIKES and number.value >= 10:
        alternatives.append(int(digits[1:]))
    if not number.has_decimals and number.value >= 100:
        alternatives.append(int(number.value))
    if not number.has_decimals and number.value >= 1000:
        alternatives.append(100 * (find_merged_price(digits[:-2]) or 0))
    return [paise for paise in alternatives if paise or number.has_decimals]
