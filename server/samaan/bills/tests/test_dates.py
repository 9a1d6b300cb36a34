from datetime import date

import pytest

from samaan.bills.tests.parsing import parse_text


def read_date(text):
    return parse_text(f"{text}\nTotal 50.00").date


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15/06/2025", date(2025, 6, 15)),
        ("05-07-19", date(2019, 7, 5)),
        ("08.02.2025", date(2025, 2, 8)),
        ("08-Dec-2025", date(2025, 12, 8)),
        ("Oct 8th 2025", date(2025, 10, 8)),
        ("17May'19", date(2019, 5, 17)),
        ("2026-03-04T16:59:14", date(2026, 3, 4)),
        ("DT:21/04/2613:59", date(2026, 4, 21)),
    ],
)
def test_date_format_is_read(text, expected):
    assert read_date(text) == expected


def test_month_is_first_when_day_first_is_impossible():
    assert read_date("06/15/2025") == date(2025, 6, 15)


def test_month_is_first_when_day_first_is_in_the_future():
    assert read_date("01/05/2027") == date(2027, 1, 5)


def test_date_without_a_year_is_its_latest_past_occurrence():
    assert read_date("Delivered on December 30, 8:56 PM") == date(2026, 12, 30)


def test_bill_date_is_preferred_to_an_earlier_printed_due_date():
    assert read_date("Due Date: 20/12/2026\nBill Date: 06/12/2026") == date(2026, 12, 6)


@pytest.mark.parametrize("text", ["Thank you", "31/02/2026", "20/06/2031"])
def test_missing_impossible_or_future_date_is_null(text):
    assert read_date(text) is None
