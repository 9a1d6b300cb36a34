import pytest

from samaan.bills.tests.parsing import parse_text

ITEMS = """
Item          Qty     Rate    Amount
Veg Thali       2   150.00    300.00
Lassi           2    50.00    100.00
"""


@pytest.mark.parametrize(
    ("amount", "expected_paise"),
    [("1,00,000.50", 10_000_050), ("₹ 1,250", 125_000), ("Rs. 40/-", 4000), ("99.5 INR", 9950)],
)
def test_amount_format_is_read(amount, expected_paise):
    assert parse_text(f"Total {amount}").total_paise == expected_paise


@pytest.mark.parametrize(
    ("words", "expected_paise"),
    [
        ("Rupees One Lakh Five Thousand Only", 10_500_000),
        ("Three Hundred And Twelve Rupees And Forty Paisa Only", 31_240),
        ("Ninety-one Point Five only", 9150),
    ],
)
def test_amount_in_words_is_read(words, expected_paise):
    assert parse_text(words).total_paise == expected_paise


def test_tendered_cash_is_reduced_by_the_change():
    bill = parse_text(
        f"{ITEMS}CASH                          500.00\nCHANGE                        100.00"
    )

    assert bill.total_paise == 40_000


def test_cut_off_total_is_computed_from_the_subtotal_and_tax():
    bill = parse_text(
        f"{ITEMS}Sub Total                     400.00\nGST 5%                         20.00"
    )

    assert bill.total_paise == 42_000


def test_bracketed_amount_is_a_deduction():
    bill = parse_text(
        f"{ITEMS}Sub Total                     400.00\nDineout                      (60.00)"
    )

    assert bill.total_paise == 34_000


def test_only_number_of_a_rent_message_is_its_total():
    assert parse_text("Is mahine ka kiraya 12000 mil gaya").total_paise == 1_200_000


def test_bill_without_a_total_has_the_unreconciled_sum_of_its_lines():
    bill = parse_text(ITEMS)

    assert (bill.total_paise, bill.is_reconciled) == (40_000, False)


def test_printed_total_is_kept_when_the_lines_do_not_add_up():
    bill = parse_text(f"{ITEMS}Total                         455.00")

    assert (bill.total_paise, bill.is_reconciled) == (45_500, False)


@pytest.mark.parametrize(
    "text", ["Meet me at 5", "Chapter 1\nIt was 1984\nPage 12", "Exchange within seven days only"]
)
def test_text_that_is_no_bill_gives_none(text):
    assert parse_text(text) is None
