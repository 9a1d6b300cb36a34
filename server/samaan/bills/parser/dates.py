"""Finds the bill's date among its due dates, periods and registration dates."""

import re
from collections import Counter
from collections.abc import Iterator
from datetime import date

from samaan.bills.parser.knowledge import compile_phrases
from samaan.bills.parser.rows import Row

MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
MONTH_BY_SPELLING = {name: index for index, name in enumerate(MONTHS, start=1)} | {
    # OCR's misreadings.
    "ju1": 7, "jui": 7, "0ct": 10, "n0v": 11, "hay": 5, "har": 3, "nay": 5,
}  # fmt: skip
MONTH_ENDING = r"(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?(?![a-z])"
MONTH = rf"(?P<month>{'|'.join(MONTH_BY_SPELLING)}){MONTH_ENDING}"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
# OCR may drop the space between a date and its time.
END = r"(?:(?![\d:])|(?=\d\d?[:.]\d\d)|(?<=\d{4})(?=:))"
YEAR = rf"(?P<year>20\d\d|\d\d){END}"
DATE_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.ASCII)
    for pattern in (
        rf"(?<!\d)(?P<year>20\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?){END}",
        rf"(?<!\d)(?<!\d[-/.]){DAY} ?[-/] ?(?P<month>\d\d?) ?[-/] ?{YEAR}(?![-/]\d+[-/]|/20)",
        rf"(?<![\d.]){DAY}[.,](?P<month>\d\d?)[./]{YEAR}",
        # With a full year, a separator may be doubled, lost or read as a digit.
        rf"(?<![\d.]){DAY}[-/.,][-. ]{{0,2}}(?P<month>\d\d)[-/.,17 ]{{0,2}}(?P<year>20\d\d){END}",
        rf"(?<![\w./-])(?P<day>\d\d)(?P<month>\d\d)/(?P<year>20\d\d){END}(?![-/])",
        rf"(?<!\d){DAY}[-/., ]{{0,3}}{MONTH}[-/.,' ]{{0,3}}{YEAR}(?!\.\d)",
        rf"(?<![a-z]){MONTH}[-/. ]{{0,2}}{DAY}(?:[-/,' ]{{1,3}}|(?=20\d\d)){YEAR}",
    )
]
MISREAD_ZERO_PATTERN = re.compile(r"(?<![A-Za-z])[OD](?=\d)|(?<=\d)[OD](?![A-Za-z])")
YEARLESS_PATTERNS = [
    re.compile(pattern, re.IGNORECASE | re.ASCII)
    for pattern in (rf"\b{DAY} {MONTH}", rf"\b{MONTH} {DAY}\b")
]
DATE_LABEL_PATTERN = compile_phrases("dated?, dt, placed, ordered, delivered, paid on")
BILL_DATE_LABEL_PATTERN = compile_phrases(
    "(invoice|bill|receipt|statement|issue) ?(date|dt), date of (invoice|issue)"
)
OTHER_DATE_LABEL_PATTERN = compile_phrases(
    r"""due, exp, expiry, valid, before, after, till, upto, period, duration, from, to,
    [vw]\.?e\.?f, (dis)?connection, previous, last, mfg, pkd, reading, printed,
    departure, arrival"""
)
SCORE_BY_LABEL = {BILL_DATE_LABEL_PATTERN: 3, DATE_LABEL_PATTERN: 2, OTHER_DATE_LABEL_PATTERN: -5}
# A time or the bill's number on the same row.
ROW_EVIDENCE_PATTERN = re.compile(r"\d:[0-5]\d|(bill|invoice|inv) ?no", re.IGNORECASE)
# The label of a date lies within this many characters before it.
LABEL_LENGTH = 22
MAX_ROW_LENGTH = 200
MIN_YEAR = 2005


def create_past_date(year: int, month: int, day: int, today: date) -> date | None:
    try:
        candidate = date(year, month, day)
    except ValueError:
        return None
    return candidate if year >= MIN_YEAR and candidate <= today else None


def parse_date(match: re.Match[str], today: date) -> date | None:
    """Read day first, unless that is impossible or in the future."""
    day, month_text = int(match["day"]), match["month"].lower()
    if "year" not in match.groupdict():
        month = MONTH_BY_SPELLING[month_text]
        this_year = create_past_date(today.year, month, day, today)
        return this_year or create_past_date(today.year - 1, month, day, today)
    year = 2000 + int(match["year"]) % 100
    if month_text in MONTH_BY_SPELLING:
        return create_past_date(year, MONTH_BY_SPELLING[month_text], day, today)
    month = int(month_text)
    return create_past_date(year, month, day, today) or create_past_date(year, day, month, today)


def find_label(match: re.Match[str], row: Row, row_above: Row | None) -> str:
    """Return the text before the date or, in a row of values, the title above it."""
    text_before = match.string[max(0, match.start() - LABEL_LENGTH) : match.start()]
    date_cell = next((cell for cell in row.cells if cell.text.startswith(match.group())), None)
    if row_above is None or date_cell is None or has_date(row_above):
        return text_before
    titles = (cell.text for cell in row_above.cells if cell.overlaps_horizontally(date_cell))
    return next((title for title in titles if DATE_LABEL_PATTERN.search(title)), text_before)


def score_context(label: str, row: Row) -> int:
    score = sum(score for pattern, score in SCORE_BY_LABEL.items() if pattern.search(label))
    return score + bool(ROW_EVIDENCE_PATTERN.search(row.text[:MAX_ROW_LENGTH]))


def list_scored_dates(
    rows: list[Row], patterns: list[re.Pattern[str]], today: date
) -> Iterator[tuple[date, int]]:
    for row, row_above in zip(rows, [None, *rows], strict=False):
        for pattern in patterns:
            for match in pattern.finditer(MISREAD_ZERO_PATTERN.sub("0", row.text)):
                if parsed_date := parse_date(match, today):
                    score = score_context(find_label(match, row, row_above), row)
                    # A month's name leaves no doubt about the order of day and month.
                    yield parsed_date, score + (not match["month"].isdigit())


def has_date(row: Row) -> bool:
    return any(pattern.search(MISREAD_ZERO_PATTERN.sub("0", row.text)) for pattern in DATE_PATTERNS)


def find_date(rows: list[Row], today: date) -> date | None:
    patterns = DATE_PATTERNS if any(has_date(row) for row in rows) else YEARLESS_PATTERNS
    scored_dates = list(list_scored_dates(rows, patterns, today))
    counts = Counter(candidate for candidate, _ in scored_dates)
    best = max(scored_dates, key=lambda pair: (pair[1], counts[pair[0]]), default=None)
    return best[0] if best else None
