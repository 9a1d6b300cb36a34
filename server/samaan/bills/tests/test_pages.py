import pytest

from samaan.bills.tests.long_receipt import PRICES_PAISE, ROWS
from samaan.bills.tests.parsing import list_prices, parse_text, summarize_lines


def create_invoice(number, name, rupees):
    return f"""
Tax Invoice                   Invoice No: {number}
Example Commerce Private Limited, Bengaluru
Description             Qty      Total
{name:<24}  1{rupees:11.2f}
Total                     1{rupees:11.2f}
This is a computer generated document.
"""


def parse_row_ranges(*ranges):
    return parse_text(*("\n".join(ROWS[start:end]) for start, end in ranges))


@pytest.mark.parametrize("overlap", [0, 1, 2, 5, 15])
def test_overlapping_photos_give_each_line_once(overlap):
    bill = parse_row_ranges((0, 22 + overlap), (22, 44 + overlap), (44, None))

    assert list_prices(bill) == PRICES_PAISE


def test_same_photo_sent_twice_gives_each_line_once():
    assert list_prices(parse_row_ranges((0, None), (0, None))) == PRICES_PAISE


def test_item_billed_twice_on_one_page_stays_twice():
    bill = parse_text("\n".join([*ROWS[:4], ROWS[3]]))

    assert list_prices(bill) == [PRICES_PAISE[0]] * 2


def test_similar_item_at_the_start_of_the_next_photo_is_kept():
    first_page = "\n".join([*ROWS[:3], "LAYS POTATO CHIPS SALT 52G  1   20.00    20.00"])
    second_page = "LAYS POTATO CHIPS LIME 52G  1   20.00    20.00\nTOTAL" + "40.00".rjust(41)

    assert list_prices(parse_text(first_page, second_page)) == [2000, 2000]


def test_invoices_of_one_order_are_added():
    bill = parse_text(
        create_invoice("A1", "Toor Dal 1 kg", 160),
        create_invoice("A2", "Amul Butter 100 g", 58),
        create_invoice("A3", "Handling charge", 9),
    )

    assert (list_prices(bill), bill.total_paise) == ([16_000, 5800], 22_700)


def test_duplicate_copy_of_an_invoice_is_not_added():
    invoice = create_invoice("A1", "Toor Dal 1 kg", 160)

    assert parse_text(invoice, invoice).total_paise == 16_000


def test_invoices_after_an_order_summary_are_not_added():
    summary = "Your order\nToor Dal 1 kg 160\nHandling charge 9\nTotal 169"

    bill = parse_text(
        summary, create_invoice("A1", "Toor Dal 1 kg", 160), create_invoice("A2", "Handling fee", 9)
    )

    assert (list_prices(bill), bill.total_paise) == ([16_000], 16_900)


def test_invoices_that_subdivide_a_ride_are_not_added():
    bill = parse_text(
        "Thanks for your ride\nTotal Payable ₹250",
        create_invoice("A1", "Ride fee", 220),
        create_invoice("A2", "Convenience fee", 30),
    )

    assert bill.total_paise == 25_000


def test_page_without_a_header_uses_the_columns_of_the_previous_page():
    bill = parse_text(
        "Sr   Item          Qty      MRP   Discount    Amount\n"
        "1    Sugar 1kg       1    50.00       2.00     48.00",
        "2    Poha 500g       3    40.00      15.00    105.00\n"
        "     Total                                    153.00",
    )

    assert summarize_lines(bill)[1] == ["Poha 500g", "1.5 kg", 10_500]
