import re
from datetime import date

import pytest

from samaan.imports.splitwise.amounts import parse_paise
from samaan.imports.splitwise.errors import InvalidFileError
from samaan.imports.splitwise.parser import parse_export
from samaan.imports.splitwise.table import MAX_ROW_COUNT
from samaan.imports.tests.factories import EXPORT_TEXT, FOOTER, HEADER, ROWS, build_export_text

SAVED_VARIANTS = {
    "byte order mark": f"\ufeff{EXPORT_TEXT}",
    "CRLF": EXPORT_TEXT.replace("\n", "\r\n"),
    "tabs": EXPORT_TEXT.replace(",", "\t"),
    "semicolons and decimal commas": EXPORT_TEXT.replace(",", ";").replace(".", ","),
    "title row": f"Flat 402, since March,,,,,,\n\n{EXPORT_TEXT}",
    "rows of commas": EXPORT_TEXT.replace("\n\n", "\n,,,,,,,\n"),
    "empty outer columns": "\n".join(f",{line}," for line in EXPORT_TEXT.splitlines()),
    "localised labels": EXPORT_TEXT.replace("Date,", "Datum,").replace("Total balance", "Saldo"),
    "own total row": f"{EXPORT_TEXT}Total,,,,,754.75,-454.75,-300",
    "column of notes": EXPORT_TEXT.replace(HEADER, f"{HEADER},Notes").replace(
        FOOTER, f"{FOOTER},ok"
    ),
    "date column moved": re.sub(r"(?m)^([^,\n]+),(.+)$", r"\2,\1", EXPORT_TEXT),
    "no footer": EXPORT_TEXT.replace(FOOTER, ""),
}


def parse_text(text):
    return parse_export(text.encode())


def parse_date_cells(*cells):
    rows = (f'"{cell}",Tea,General,20,INR,10,-10,0' for cell in cells)
    return [row.date for row in parse_text(build_export_text(*rows)).rows]


@pytest.mark.parametrize("text", SAVED_VARIANTS.values(), ids=SAVED_VARIANTS)
def test_file_saved_another_way_parses_the_same(text):
    assert parse_text(text) == parse_text(EXPORT_TEXT)


@pytest.mark.parametrize(
    "cell", ["2026/03/04", "2026-03-04 18:30:00", "4 March 2026", "04-Mar-26", "Mar 4, 2026"]
)
def test_unambiguous_date_spelling_is_read(cell):
    assert parse_date_cells(cell) == [date(2026, 3, 4)]


@pytest.mark.parametrize(
    "cells", [("04/03/2026", "14/03/2026"), ("3/4/26", "3/14/26"), ("04.03.26", "14.03.26")]
)
def test_one_unambiguous_date_decides_the_order_of_the_others(cells):
    assert parse_date_cells(*cells) == [date(2026, 3, 4), date(2026, 3, 14)]


def test_ambiguous_date_names_its_row():
    with pytest.raises(InvalidFileError, match="Row 3: the date “04/03/2026” could have"):
        parse_date_cells("03/03/2026", "04/03/2026")


@pytest.mark.parametrize("cell", ["", "soon", "4 March", "March 2026", "2026-02-30", "0001-01-01"])
def test_incomplete_or_impossible_date_names_its_row(cell):
    with pytest.raises(InvalidFileError, match=r"Row 2: .* isn't a date"):
        parse_date_cells(cell)


@pytest.mark.parametrize(
    ("cell", "expected_paise"),
    [
        ("1,00,000.50", 10_000_050),
        ("₹ 1,250", 125_000),
        ("Rs. 40/-", 4000),
        ("1.250,5", 125_050),
        ("-₹30", -3000),
        ("(30.00)", -3000),
        ("1.2505E+03", 125_050),
        ("", 0),
    ],
)
def test_amount_spelling_is_read(cell, expected_paise):
    assert parse_paise(cell, row_number=2) == expected_paise


@pytest.mark.parametrize("cell", ["1.250", "NaN", "1e9", "12,34,5", "9" * 15, "9" * 5000])
def test_ambiguous_or_impossible_amount_names_its_row(cell):
    with pytest.raises(InvalidFileError, match="Row 7: "):
        parse_paise(cell, row_number=7)


def test_another_currency_names_its_row():
    with pytest.raises(InvalidFileError, match="Row 4: the currency is “USD”"):
        parse_text(EXPORT_TEXT.replace("90.50,INR", "90.50,USD"))


def test_row_that_does_not_sum_to_zero_is_named():
    with pytest.raises(InvalidFileError, match=r"Row 4: .* add up to 0\.01"):
        parse_text(EXPORT_TEXT.replace("-45.25", "-45.24"))


def test_missing_row_is_detected_by_the_footer():
    with pytest.raises(InvalidFileError, match=r"total balance for Ananya R is 754\.75"):
        parse_text(EXPORT_TEXT.replace(ROWS[1], ""))


def test_people_with_the_same_name_stay_distinct():
    export = parse_text(EXPORT_TEXT.replace("Rohan M", "Kabir"))

    assert export.names == ["Ananya R", "Kabir", "Kabir (2)"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (EXPORT_TEXT.encode("utf-16"), "CSV UTF-8"),
        (b"\xff\xd8\xff\xe0", "CSV UTF-8"),
        (b"name,phone\nKabir,12345", "doesn't look like a Splitwise export"),
        ("\n".join(ROWS).encode(), "doesn't look like a Splitwise export"),
        (HEADER.encode(), "no expenses"),
    ],
    ids=["UTF-16", "image", "another table", "no header", "no rows"],
)
def test_unusable_file_gets_its_cause(content, expected_message):
    with pytest.raises(InvalidFileError, match=expected_message):
        parse_export(content)


def test_file_past_the_row_limit_is_refused():
    with pytest.raises(InvalidFileError, match="up to 25,000 rows"):
        parse_text(build_export_text(*[ROWS[0]] * (MAX_ROW_COUNT + 1)))
