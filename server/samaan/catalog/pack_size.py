"""Reads the pack size in a product title or bill line."""

import re
from dataclasses import dataclass
from decimal import Decimal

from samaan.catalog.choices import Unit
from samaan.catalog.units import (
    MAX_QUANTITY,
    MIN_QUANTITY,
    PackSize,
    convert_quantity,
    round_quantity,
)

SPELLINGS_BY_UNIT_SIZE = {
    PackSize(Decimal("0.001"), Unit.GRAM): "mg",
    PackSize(Decimal(1), Unit.GRAM): "g gm gms gr grm grms gram grams ग्राम",
    PackSize(Decimal(1), Unit.KILOGRAM): "kg kgs kilo kilos kilogram kilograms किलो",
    PackSize(Decimal(1), Unit.MILLILITRE): "ml mls millilitre milliliter मिली",
    PackSize(Decimal(1), Unit.LITRE): "l lt lts ltr ltrs lit litre litres liter liters लीटर",
    PackSize(Decimal(12), Unit.PIECE): "dozen dozens doz dz दर्जन",
    PackSize(Decimal(1), Unit.PIECE): (
        "pc pcs piece pieces n no nos u unit units item items pack packs pk pkt pkts packet "
        "packets bag bags sachet sachets roll rolls sheets pulls pads wipes tablets capsules "
        "sticks slices cubes bunch bunches eggs pair pairs 's"
    ),
}
UNIT_SIZE_BY_SPELLING = {
    spelling: unit_size
    for unit_size, spellings in SPELLINGS_BY_UNIT_SIZE.items()
    for spelling in spellings.split()
}

# ASCII case folding keeps every matched unit a key of UNIT_SIZE_BY_SPELLING.
FLAGS = re.IGNORECASE | re.ASCII | re.VERBOSE
NUMBER = r"(?: [13]/[24] | \d{1,2},\d{3} | \d{1,6}(?:\.\d{1,3})? | (?<![a-z])\.\d{1,3} )"
UNIT = "|".join(sorted(UNIT_SIZE_BY_SPELLING, key=len, reverse=True))
SIZE_PATTERN = re.compile(
    rf"""
    (?<!\d) (?<!\d[.,/])
    (?: (?P<leading_count>\d{{1,3}}) \s?[x×*]\s? )?
    (?: (?P<lower_bound>{NUMBER}) \s? (?P<lower_unit>{UNIT})? \s?(?:-|–|to)\s? )?
    (?P<amount>{NUMBER}) \s? (?P<unit>{UNIT})
    (?: \s?[x×*]\s? (?P<trailing_count>\d{{1,3}}) (?! [\d.] | \s?(?:k?g|gms?|ml|l)\b ) | (?![a-z]) )
    """,
    FLAGS,
)
PACK_COUNT_PATTERN = re.compile(r"\b(?:pack|set|box|combo|tray) \s of \s? (\d{1,3})\b", FLAGS)
DOZEN_PATTERN = re.compile(r"\b(half|one|a) \s (?:a\s)? dozen\b", FLAGS)
EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[] (?:[\s,.+x×*-]|approx|each)* [)\]]", FLAGS)
MAX_RANGE_RATIO = 3


@dataclass(frozen=True, slots=True)
class ParsedName:
    name: str
    pack_size: PackSize | None


def parse_number(text: str) -> Decimal:
    numerator, _, denominator = text.replace(",", "").partition("/")
    return Decimal(numerator) / Decimal(denominator or 1)


def parse_amount(number: str, spelling: str) -> PackSize:
    unit_size = UNIT_SIZE_BY_SPELLING[spelling.lower()]
    return PackSize(parse_number(number) * unit_size.quantity, unit_size.unit)


def get_multiplier(match: re.Match[str]) -> int:
    return int(match["leading_count"] or 1) * int(match["trailing_count"] or 1)


def evaluate_size(match: re.Match[str]) -> PackSize:
    """Return the total of one size expression. A range counts as its midpoint."""
    size = parse_amount(match["amount"], match["unit"])
    quantity = size.quantity
    if match["lower_bound"]:
        bound = parse_amount(match["lower_bound"], match["lower_unit"] or match["unit"])
        lower_quantity = convert_quantity(bound.quantity, bound.unit, size.unit)
        # In "Chicken 65 - 500 g" the first number belongs to the name.
        if lower_quantity and lower_quantity < quantity <= lower_quantity * MAX_RANGE_RATIO:
            quantity = (lower_quantity + quantity) / 2
    return PackSize(quantity * get_multiplier(match), size.unit)


def combine_sizes(text: str, matches: list[re.Match[str]], pack_count: int) -> PackSize:
    """Return the first mass or volume, else the first count, plus sizes joined to it by "+"."""
    matches = [match for match in matches if evaluate_size(match).unit != Unit.PIECE] or matches
    first_size = evaluate_size(matches[0])
    quantity = first_size.quantity
    for index, match in enumerate(matches[1:]):
        if text[matches[index].end() : match.start()].strip() != "+":
            break
        addend = evaluate_size(match)
        quantity += convert_quantity(addend.quantity, addend.unit, first_size.unit) or 0
    is_count_included = get_multiplier(matches[0]) > 1 or first_size == PackSize(
        Decimal(pack_count), Unit.PIECE
    )
    return PackSize(quantity if is_count_included else quantity * pack_count, first_size.unit)


def remove_pack_size(text: str) -> str:
    for pattern in (SIZE_PATTERN, PACK_COUNT_PATTERN, DOZEN_PATTERN, EMPTY_BRACKETS_PATTERN):
        text = pattern.sub(" ", text)
    return " ".join(text.split()).strip(" ,-–|:+/")


def parse_pack_size(text: str) -> ParsedName:
    """Split `text` into the name and the pack's total contents: "2 x 500 g" is 1000 g.

    A size outside the range of a quantity is discarded.
    """
    text = " ".join(text.split())
    text = DOZEN_PATTERN.sub(lambda match: "6 pc" if match[1].lower() == "half" else "12 pc", text)
    count_match = PACK_COUNT_PATTERN.search(text)
    pack_count = int(count_match[1]) if count_match else 1
    if matches := list(SIZE_PATTERN.finditer(text)):
        size = combine_sizes(text, matches, pack_count)
    elif count_match:
        size = PackSize(Decimal(pack_count), Unit.PIECE)
    else:
        return ParsedName(text, None)
    name = remove_pack_size(text) or text
    if not MIN_QUANTITY <= size.quantity <= MAX_QUANTITY:
        return ParsedName(name, None)
    return ParsedName(name, PackSize(round_quantity(size.quantity), size.unit))
