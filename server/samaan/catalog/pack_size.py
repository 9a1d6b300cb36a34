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
        "sticks slices cubes bunch bunches eggs pair pairs box book books combo 's s"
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
    (?: (?P<leading_count>\d{{1,3}}) \s? (?:n|u|pcs?|bags|sachets)? \s?[x×*]\s? \(? )?
    (?: (?P<lower_bound>{NUMBER}) \s? (?P<lower_unit>{UNIT})? \s?(?:-|–|to)\s? )?
    (?P<amount>{NUMBER}) \s? (?P<unit>{UNIT})
    (?: \s?[x×*]\s? (?P<trailing_count>\d{{1,3}}) (?! [\d.] | \s?(?:k?g|gms?|ml|l)\b ) | (?![a-z]) )
    (?! \s (?:high\s|of\s)? protein )
    """,
    FLAGS,
)
PACK_COUNT_PATTERN = re.compile(r"\b(?:pack|set|box|combo|tray) \s of \s? (\d{1,3})\b", FLAGS)
DOZEN_PATTERN = re.compile(r"\b(half|one|a) \s (?:a\s)? dozen\b", FLAGS)
EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[] (?:[\s,.+x×*-]|approx|each)* [)\]]", FLAGS)
COMBO_COUNT_PATTERN = re.compile(
    r"combo \s\(? (\d{1,2}) \s (?:items?|combo|pcs|pieces) \)?$", FLAGS
)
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


def is_bracketed(match: re.Match[str]) -> bool:
    return match.string.count("(", 0, match.start()) > match.string.count(")", 0, match.start())


def select_main_matches(matches: list[re.Match[str]]) -> list[re.Match[str]]:
    """Return the last size, with those joined to it by "+".

    A mass or volume takes precedence over a count, and a plain size over a bracketed one.
    """
    matches = [match for match in matches if evaluate_size(match).unit != Unit.PIECE] or matches
    matches = [match for match in matches if not is_bracketed(match)] or matches
    selected_matches = [matches[-1]]
    for match in reversed(matches[:-1]):
        if match.string[match.end() : selected_matches[0].start()].strip() != "+":
            break
        selected_matches.insert(0, match)
    return selected_matches


def find_total_size(text: str) -> PackSize | None:
    if combo_match := COMBO_COUNT_PATTERN.search(text):
        return PackSize(Decimal(combo_match[1]), Unit.PIECE)
    count_match = PACK_COUNT_PATTERN.search(text)
    matches = list(SIZE_PATTERN.finditer(text))
    if not matches:
        return PackSize(Decimal(count_match[1]), Unit.PIECE) if count_match else None
    main_match, *added_matches = select_main_matches(matches)
    size = evaluate_size(main_match)
    quantity = size.quantity
    for addend in map(evaluate_size, added_matches):
        quantity += convert_quantity(addend.quantity, addend.unit, size.unit) or 0
    if count_match and size.unit != Unit.PIECE and get_multiplier(main_match) == 1:
        # "100 g (Pack of 3)" is the size of one; "Pack of 3, 300 g" is the total.
        is_size_of_one = count_match.start() > main_match.start() or " each" in text.lower()
        quantity *= int(count_match[1]) if is_size_of_one else 1
    return PackSize(quantity, size.unit)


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
    size = find_total_size(text)
    if size is None:
        return ParsedName(text, None)
    name = remove_pack_size(text) or text
    if not MIN_QUANTITY <= size.quantity <= MAX_QUANTITY:
        return ParsedName(name, None)
    return ParsedName(name, PackSize(round_quantity(size.quantity), size.unit))
