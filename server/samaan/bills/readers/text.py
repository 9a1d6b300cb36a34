"""Positions the words of pasted text as if it were printed in a monospaced font."""

import re

from samaan.bills.parser.words import Page, Word

CHARACTER_WIDTH = 0.65
LINE_PITCH = 1.2
# A message has one item a line, so its lines stand too far apart to be read as a wrapped name.
MESSAGE_LINE_PITCH = 3.5
PRICE_COLUMN_END = 200

# "[08/01/27, 9:12 am] Sharma Kirana: ", which a messaging app adds to a copied message.
SENDER_PATTERN = re.compile(r"^\[?([\d/]{3,10},? [^\]\n-]{4,14})(?:\]| -) ([^:\n]{1,40}): ", re.M)
ITEM_SEPARATOR_PATTERN = re.compile(r"(?:(?<=\d)|(?<=/-)|(?<=\drs)|(?<=\d rs))(?:[,;] |,(?=\D))")
# Text copied from a page has the size, count and price on lines of their own.
DETAIL_LINE_PATTERN = re.compile(
    r"\n{1,2}(?=(?:-?(?:₹|rs\.?) ?[\d,.]+|qty\W*\d+|[\d.]+ ?[a-z]{1,5}(?: x \d+)?) ?$)", re.I | re.M
)
COLUMN_GAP_PATTERN = re.compile(r"\S(?: {3}|\t)")
LEADING_PRICE_PATTERN = re.compile(r"^((?:₹|rs\.?) ?[\d,.]+) [-–: ]*([^\W\d][^₹]{1,40})$", re.I)
PRICE_PATTERN = re.compile(
    r"""
    (?: [ ][-–=:][ ] | [ =] | (?<=[^\d\s])[-–:] )
    (?P<price> -? (?:₹|rs\.?|inr)?[ ]? \d[\d,]{0,9}(?:\.\d\d?)? [ ]?(?:/-|rs|rupees|₹|रु\S*)? )
    [.*]* $
    """,
    re.IGNORECASE | re.VERBOSE,
)


def align_price(line: str) -> str:
    """Move the amount that ends a typed line into a right-aligned column."""
    line = LEADING_PRICE_PATTERN.sub(r"\2 \1", line)
    match = PRICE_PATTERN.search(line.rstrip())
    if match is None:
        return line
    name = line[: match.start()]
    return f"{name}  {match['price'].rjust(PRICE_COLUMN_END - len(name))}"


def read_text(text: str) -> Page:
    text = SENDER_PATTERN.sub(r"\2\n\1\n", "\n".join(text.splitlines()))
    lines = text.splitlines()
    has_columns = 3 * sum(bool(COLUMN_GAP_PATTERN.search(line)) for line in lines) > len(lines)
    if not has_columns:
        items = ITEM_SEPARATOR_PATTERN.sub("\n", DETAIL_LINE_PATTERN.sub(" ", text)).splitlines()
        lines = [align_price(" ".join(item.split())) for item in items]
    pitch = LINE_PITCH if has_columns else MESSAGE_LINE_PITCH
    return [
        Word(
            text=match.group(),
            left=match.start() * CHARACTER_WIDTH,
            top=line_index * pitch,
            right=match.end() * CHARACTER_WIDTH,
            bottom=line_index * pitch + 1,
        )
        for line_index, line in enumerate(lines)
        for match in re.finditer(r"\S+", line.expandtabs())
    ]
