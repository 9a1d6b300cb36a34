"""The parser's corrections of typical OCR errors."""

from dataclasses import replace

from samaan.bills.parser.bill import parse_bill
from samaan.bills.readers.text import read_text
from samaan.bills.tests.parsing import TODAY, list_prices, summarize_lines

RECEIPT = """
Item            Qty     Rate    Amount
Sugar 1kg         2    48.00     96.00
Poha 500g         3    35.00    105.00
Ghee 200ml        1   160.00    160.00
Sub Total                       361.00
Cash                            361.00
"""
RECEIPT_PRICES = [9600, 10_500, 16_000]
SCREENSHOT = """
3 items in this order

         Amul Toned Milk
Amul     500 ml x 2           ₹60  ₹54

         Sunflower Oil
         1 l x 1             ₹190 ₹170

         Brown Bread
         400 g x 1                 ₹45

Item total                        ₹269
Handling charge                     ₹9
Bill total                        ₹278
"""
SCREENSHOT_LINES = [
    ["Amul Toned Milk 500 ml", "1 l", 5400],
    ["Sunflower Oil 1 l", "1 l", 17_000],
    ["Brown Bread 400 g", "400 g", 4500],
]


def parse_misread(text, printed="", misread=""):
    """Parse `text` as OCR output in which `printed` became the doubtful `misread`."""
    words = [
        replace(word, confidence=0.6 if word.text in misread.split() else 0.99)
        for word in read_text(text.replace(printed, misread.rjust(len(printed))))
    ]
    return parse_bill([words], TODAY)


def test_misread_amount_is_replaced_by_quantity_times_rate():
    assert list_prices(parse_misread(RECEIPT, "105.00", "705.00")) == RECEIPT_PRICES


def test_only_the_corrected_line_has_low_confidence():
    bill = parse_misread(RECEIPT, "105.00", "705.00")

    assert [line.is_low_confidence for line in bill.lines] == [False, True, False]


def test_misread_rate_leaves_the_amount():
    assert list_prices(parse_misread(RECEIPT, "35.00", "85.00")) == RECEIPT_PRICES


def test_lost_decimal_point_is_restored():
    assert list_prices(parse_misread(RECEIPT, "96.00", "9600")) == RECEIPT_PRICES


def test_amount_hidden_by_a_stamp_is_computed():
    assert list_prices(parse_misread(RECEIPT, "105.00", "")) == RECEIPT_PRICES


def test_missed_quantity_is_inferred_from_the_rate():
    bill = parse_misread(RECEIPT, " 3 ", "")

    assert summarize_lines(bill)[1] == ["Poha 500g", "1.5 kg", 10_500]


def test_garbled_subtotal_is_not_a_line():
    assert list_prices(parse_misread(RECEIPT, "Sub Total", "SJE Iuia1")) == RECEIPT_PRICES


def test_struck_out_prices_and_thumbnail_text_are_ignored():
    assert summarize_lines(parse_misread(SCREENSHOT)) == SCREENSHOT_LINES


def test_short_price_merged_with_its_mrp_is_separated():
    assert summarize_lines(parse_misread(SCREENSHOT, "₹60  ₹54", "6054")) == SCREENSHOT_LINES


def test_long_price_merged_with_its_mrp_is_separated():
    assert summarize_lines(parse_misread(SCREENSHOT, "₹190 ₹170", "190170")) == SCREENSHOT_LINES


def test_rupee_sign_read_as_a_digit_is_dropped_from_a_price():
    assert summarize_lines(parse_misread(SCREENSHOT, "₹45", "345")) == SCREENSHOT_LINES


def test_rupee_sign_read_as_a_digit_is_dropped_from_the_total():
    assert parse_misread(SCREENSHOT, "₹278", "3278").total_paise == 27_800


def test_one_misread_digit_is_corrected_by_the_subtotal():
    assert summarize_lines(parse_misread(SCREENSHOT, "₹45", "₹46")) == SCREENSHOT_LINES


def test_litre_read_as_a_digit_is_restored():
    assert summarize_lines(parse_misread(SCREENSHOT, "1 l x", "1 1 x")) == SCREENSHOT_LINES


def test_digit_read_for_a_letter_keeps_the_label():
    bill = parse_misread(SCREENSHOT, "Bill total", "8ill tota1")

    assert bill.total_paise == 27_800


def test_garbled_header_is_no_part_of_the_first_name():
    text = RECEIPT.replace("Item ", "Ilcn ").replace("Qty", "Olv").replace("Rate", "Bale")

    assert parse_misread(text).lines[0].name == "Sugar 1kg"


def test_heading_at_the_margin_is_no_part_of_a_name():
    text = SCREENSHOT.replace("₹45\n", "₹45\nHow was your delivery?\n")

    assert summarize_lines(parse_misread(text)) == SCREENSHOT_LINES


def test_savings_badge_is_not_a_price():
    text = SCREENSHOT.replace("Brown Bread", "Brown Bread         Saved ₹5")

    assert summarize_lines(parse_misread(text)) == SCREENSHOT_LINES


def test_battery_level_is_not_a_price():
    text = SCREENSHOT.replace("3 items in this order", "7:15                     VoLTE     80")

    assert summarize_lines(parse_misread(text)) == SCREENSHOT_LINES


def test_total_with_faded_letter_tops_is_read():
    bill = parse_misread("TOTAL          28.00\nCASH           50.00", "TOTAL", "IUIAL")

    assert bill.total_paise == 2800
