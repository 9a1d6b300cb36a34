"""Positions the words of pasted text as if it were printed in a monospaced font."""

import re

from samaan.bills.parser.words import Page, Word

CHARACTER_WIDTH = 0.65
LINE_PITCH = 1.2
# A message has one item a line, so its lines stand too far apart to be read as a wrapped name.
MESSAGE_LINE_PITCH = 3.5
PRICE_COLUMN_END = 200
# Text is already laid out when more of its lines than this have a gap between columns.
MIN_TABULAR_FRACTION = 1 / 3

# "[08/01/27, 9:12 am] Sharma Kirana: ", which a messaging app adds to a copied message.
SENDER_PATTERN = re.compile(r"^\[?([\d/]{3,10},? [^\]\n-]{4,14})(?:\]| -) ([^:\n]{1,40}): ", re.M)
ITEM_SEPARATOR_PATTERN = re.compile(r"(?:(?<=\d)|(?<=/-)|(?<=\drs)|(?<=\d rs))(?:[,;] |,(?=\D))")
# Text copied from a page has the size, count and price on lines of their own.
DETAIL_LINE_PATTERN = re.compile(
    r"\n{1,2}(?=(?:-?(?:₹|rs\.?) ?[\d,.]+|qty\W*\d+|[\d.]+ ?[a-z]{1,5}(?: x \d+)?) ?$)", re.I | re.M
)
# "doodh 56 bread 45 anda 84": three or more names, each with a bare price.
UNPUNCTUATED_LIST_PATTERN = re.compile(r"(?:(?:[^\W\d]{3,20} ){1,2}\d{2,4}(?: |$)){3,}")
LEADER_PATTERN = re.compile(r"(?<=[^\s._-])[._-]{2,}(?=[^._-])")
COLUMN_GAP_PATTERN = re.compile(r"\S(?: {3}|\t)")
LEADING_PRICE_PATTERN = re.compile(r"^((?:₹|rs\.?) ?[\d,.]+) [-–: ]*([^\W\d][^₹]{1,40})$", re.I)
PRICE_PATTERN = re.compile(
    r"""
    (?: [ ][-–=:][ ] | [ =] | (?<=[^\d\s])[-–:] )
    (?P<price> -? (?:₹|rs\.?|inr)?[ ]? \d[\d,]{0,9}(?:\.\d\d?)? [ ]?(?:/-|rs|rupees|₹|रु\S*)? )
    (?: [ ](?:k[aei]|hu[ae]|hai|ho[ ]?ga(?:ya|ye)|only) )?  # "90 ka", "150 ho gaya"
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


def split_items(line: str) -> list[str]:
    line = " ".join(LEADER_PATTERN.sub(" ", line).split())
    if UNPUNCTUATED_LIST_PATTERN.fullmatch(line):
        return re.split(r"(?<=\d) ", line)
    return [item.strip() for item in ITEM_SEPARATOR_PATTERN.split(line)]


def read_text(text: str) -> Page:
    text = SENDER_PATTERN.sub(r"\2\n\1\n", "\n".join(text.splitlines()))
    lines = text.splitlines()
    tabular_line_count = sum(bool(COLUMN_GAP_PATTERN.search(line)) for line in lines)
    has_columns = tabular_line_count > MIN_TABULAR_FRACTION * len(lines)
    if not has_columns:
        joined_lines = DETAIL_LINE_PATTERN.sub(" ", text).splitlines()
        lines = [align_price(item) for line in joined_lines for item in split_items(line)]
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
