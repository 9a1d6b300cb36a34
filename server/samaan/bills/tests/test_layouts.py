"""Each file in layouts/ is a bill of our own making with its expected result."""

import pytest

from samaan.bills.tests.parsing import LAYOUT_DIRECTORY, load_layout, parse_text, summarize_lines


@pytest.fixture(params=sorted(path.stem for path in LAYOUT_DIRECTORY.glob("*.toml")))
def layout(request):
    return load_layout(request.param)


def test_lines_are_read(layout):
    assert summarize_lines(parse_text(layout["text"])) == layout["lines"]


@pytest.mark.parametrize("field", ["store", "date", "type", "total_paise"])
def test_field_is_read(layout, field):
    assert getattr(parse_text(layout["text"]), field) == layout.get(field)


def test_windows_line_endings_give_the_same_bill(layout):
    assert parse_text(layout["text"].replace("\n", "\r\n")) == parse_text(layout["text"])
