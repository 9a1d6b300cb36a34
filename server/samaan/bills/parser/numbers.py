"""Reads a word as a number, as tills print it and as OCR misreads it."""

import re
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from samaan.bills.parser.words import Word

PAISE_PER_RUPEE = 100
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
# Accountants write a deduction as "(12.50)".
BRACKETED_AMOUNT_PATTERN = re.compile(r"^\((₹?[\d,]+\.\d\d)\)$")
DIGIT_BY_LOOKALIKE = str.maketrans("OoDlISB", "0001158")
# Longer bare integers are PIN, HSN or phone numbers.
MAX_BARE_DIGIT_COUNT = 5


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
    return int((rupees * PAISE_PER_RUPEE).to_integral_value(ROUND_HALF_UP))


def parse_number(word: Word) -> Number | None:
    """Return the number that `word` holds, or None for text, codes, dates and percentages."""
    text = BRACKETED_AMOUNT_PATTERN.sub(r"-\1", word.text)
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
