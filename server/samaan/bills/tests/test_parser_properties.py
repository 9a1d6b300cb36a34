from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from samaan.bills.limits import MAX_NAME_LENGTH
from samaan.bills.parser.bill import parse_bill
from samaan.bills.parser.words import Word
from samaan.bills.readers.text import read_text
from samaan.bills.tests.parsing import LAYOUT_DIRECTORY, TODAY, load_layout
from samaan.catalog.units import MAX_QUANTITY, MIN_QUANTITY

LAYOUT_PAGES = [
    read_text(load_layout(path.stem)["text"]) for path in sorted(LAYOUT_DIRECTORY.glob("*.toml"))
]
BILL_WORDS = sorted({word.text for page in LAYOUT_PAGES for word in page})

texts = st.one_of(
    st.sampled_from(BILL_WORDS),
    st.sampled_from(["Item", "Qty", "Amount", "Total", "0", "0.00", "-5.00", "9999999.99", "x"]),
    st.text("0123456789.,-/₹x%", max_size=12),
    st.text(max_size=8),
)
coordinates = st.integers(0, 30).map(float) | st.floats(-1e6, 1e6)
sizes = st.just(1.0) | st.floats(-10, 100)


@st.composite
def words(draw):
    left, top = draw(coordinates), draw(coordinates)
    return Word(
        draw(texts), left, top, left + draw(sizes), top + draw(sizes), draw(st.floats(0, 1))
    )


@st.composite
def damaged_pages(draw):
    page = draw(st.sampled_from(LAYOUT_PAGES))
    text_by_index = draw(st.dictionaries(st.integers(0, len(page) - 1), texts, max_size=12))
    confidence = draw(st.sampled_from([0.5, 1.0]))
    return [
        replace(word, text=text_by_index.get(index, word.text), confidence=confidence)
        for index, word in enumerate(page)
    ]


def assert_none_or_valid(bill):
    if bill is None:
        return
    assert bill.total_paise or bill.lines
    assert bill.total_paise >= 0
    for line in bill.lines:
        assert 0 < len(line.name) <= MAX_NAME_LENGTH
        assert line.price_paise >= 0
        assert MIN_QUANTITY <= line.quantity <= MAX_QUANTITY


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(st.lists(words(), max_size=40), max_size=3))
def test_arbitrary_words_and_boxes_give_none_or_a_valid_bill(pages):
    assert_none_or_valid(parse_bill(pages, TODAY))


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(damaged_pages(), min_size=1, max_size=2))
def test_damaged_bills_give_none_or_a_valid_bill(pages):
    assert_none_or_valid(parse_bill(pages, TODAY))


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(texts | st.just("\n"), max_size=40).map(" ".join))
def test_arbitrary_text_gives_none_or_a_valid_bill(text):
    assert_none_or_valid(parse_bill([read_text(text)], TODAY))
