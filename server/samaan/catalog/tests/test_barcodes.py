import pytest

from samaan.catalog.barcodes import InvalidBarcodeError, is_in_store_barcode, normalize_barcode


@pytest.mark.parametrize(
    "text", ["036000291452", "0036000291452", "00036000291452", " 0 36000-29145 2 "]
)
def test_every_form_of_a_upc_code_becomes_ean_13(text):
    assert normalize_barcode(text) == "0036000291452"


def test_upc_e_code_equals_its_upc_a_form():
    assert normalize_barcode("04252614") == normalize_barcode("042100005264")


def test_ean_8_code_is_unchanged():
    assert normalize_barcode("96385074") == "96385074"


def test_weighed_codes_of_one_item_are_equal():
    assert normalize_barcode("2061040003022") == normalize_barcode("2061040004500")


def test_normalising_a_weighed_code_is_idempotent():
    code = normalize_barcode("2061040003022")

    assert normalize_barcode(code) == code


@pytest.mark.parametrize(("code", "expected"), [("2061040003022", True), ("0036000291452", False)])
def test_in_store_code_is_identified_by_its_prefix(code, expected):
    assert is_in_store_barcode(code) is expected


def test_wrong_check_digit_is_rejected():
    with pytest.raises(InvalidBarcodeError, match="Check the digits"):
        normalize_barcode("036000291453")


@pytest.mark.parametrize("text", ["", "12345", "03600029145X", "९६३८५०७४"])
def test_text_that_is_not_a_barcode_is_rejected(text):
    with pytest.raises(InvalidBarcodeError, match="8, 12, 13 or 14 digits"):
        normalize_barcode(text)
