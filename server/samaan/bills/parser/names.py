"""Removes codes and counts from an item's name."""

import re

from samaan.bills.limits import MAX_NAME_LENGTH
from samaan.catalog.pack_size import UNIT

CODE_PATTERN = re.compile(
    r"""
    \(? \b(?:HSN|SAC|FSN|EAN|SKU) (?:/SAC)? (?:\ code)? [\s:.-]* (?:\d+\b|$|(?=\W)) \ ?\)?
    | \|?\ ? \b(?=[A-Z]*\d)B[0O][A-Z0-9]{8}\b (?=\ ?\(|$) .*  # Amazon's and the seller's ids
    | \(? \b\d{7,}\b (?:\ ?/\ ?\d{4,8}\b)? [)-]?
    """,
    re.IGNORECASE | re.VERBOSE,
)
COUNT_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        r"\b(?:qty|quantity)\b[ .:]*(\d{1,3})\b",
        r"^(\d{1,3}) ?x (?!\d+ ?(?:k?g|ml|l)\b)",
        r"(?<![a-z])[x*] ?(\d{1,3})$",
        r"(?<=[a-z)]) (\d{1,3}) ?units?$",
    )
]
# "2 bread" in a list without columns. The exceptions are brands and units.
LEADING_COUNT_PATTERN = re.compile(
    rf"^(\d\d?) (?!(?:star|roses|mantra|minute|{UNIT})\b)(?=[^\W\d]{{3}})", re.IGNORECASE
)
# OCR reads the unit of "1 l" as "I" or "1", and that of "150G" as "6", "9" or nothing.
SIZE_END = r"(?=[\])]?(?:$| x \d| \d units?| Qty))"
UNIT_BY_MISREADING = {
    re.compile(rf"(?<=\d) ?[I|]{SIZE_END}|(?<=[ (][125]) ?1{SIZE_END}"): " l",
    re.compile(rf"(?<=\d) ?m[iI1]{SIZE_END}"): " ml",
    re.compile(rf"(?<=\d\d[05])[69]{SIZE_END}|(?<=[A-Z]-\d[05]0)$"): "g",
}


def repair_unit(text: str) -> str:
    for pattern, unit in UNIT_BY_MISREADING.items():
        text = pattern.sub(unit, text)
    return text


def clean_name(text: str) -> str:
    name = " ".join(CODE_PATTERN.sub(" ", text[: 2 * MAX_NAME_LENGTH]).split())
    if name.startswith("[") or "[" not in name:
        name = name.strip("[]")
    return name[:MAX_NAME_LENGTH].strip(" |:;,.=@*#-").removesuffix(" x")


def split_count(name: str, *, has_header: bool) -> tuple[str, int | None]:
    """Split "Butter Naan x 2" or "2 x Butter Naan" into the name and the count."""
    for pattern in COUNT_PATTERNS if has_header else [*COUNT_PATTERNS, LEADING_COUNT_PATTERN]:
        if match := pattern.search(name):
            return clean_name(f"{name[: match.start()]} {name[match.end() :]}"), int(match[1])
    return name, None
