import pytest
from PIL import Image

from samaan.bills.tests.rendering import create_image, create_pdf, encode_image
from samaan.bills.tests.uploads import post_bill, read_fixture

BLANK_PAGE = encode_image(Image.new("L", (300, 400), "white"))


def assert_unreadable(response, reason):
    body = response.json()
    assert (response.status_code, body["code"], body["reason"]) == (422, "unreadable_bill", reason)


def assert_invalid(response, message_part):
    assert (response.status_code, response.json()["code"]) == (422, "invalid")
    assert message_part in response.json()["message"]


def test_locked_pdf_is_refused(owner_client):
    pdf = create_pdf("Total 50.00", password="secret")

    assert_unreadable(post_bill(owner_client, pdf=pdf), "locked_pdf")


def test_corrupt_pdf_is_refused(owner_client):
    assert_unreadable(post_bill(owner_client, pdf=create_pdf("Total 50.00")[:200]), "corrupt_pdf")


def test_pdf_of_thirteen_pages_is_refused(owner_client):
    assert_unreadable(
        post_bill(owner_client, pdf=create_pdf(*["Total 50.00"] * 13)), "too_many_pages"
    )


def test_pdf_with_too_much_text_is_refused(owner_client):
    pdf = create_pdf(("word " * 200 + "\n") * 200)

    assert_unreadable(post_bill(owner_client, pdf=pdf), "too_much_text")


def test_file_that_is_no_image_is_refused(owner_client):
    assert_unreadable(post_bill(owner_client, pages=[b"name,price\n"]), "unsupported_image")


def test_truncated_image_is_refused(owner_client):
    page = read_fixture("five-line-grocery.jpg")[:20_000]

    assert_unreadable(post_bill(owner_client, pages=[page]), "corrupt_image")


def test_empty_file_is_refused(owner_client):
    assert_invalid(post_bill(owner_client, pages=[b""]), "empty")


def test_blank_page_is_refused(owner_client):
    assert_unreadable(post_bill(owner_client, pages=[BLANK_PAGE]), "blank_page")


@pytest.mark.parametrize("size", [(2, 2), (2, 60_000), (60_000, 2)])
def test_image_of_extreme_size_is_refused(owner_client, size):
    page = encode_image(Image.linear_gradient("L").resize(size), "PNG")

    assert_unreadable(post_bill(owner_client, pages=[page]), "no_bill_found")


def test_photo_of_other_text_is_refused(owner_client):
    page = encode_image(create_image("Happy birthday, Meera!\nSee you on Sunday"))

    assert_unreadable(post_bill(owner_client, pages=[page]), "no_bill_found")


def test_pages_left_after_the_ocr_timeout_are_refused(owner_client, monkeypatch):
    monkeypatch.setattr("samaan.bills.extractor.OCR_TIMEOUT_SECONDS", -1)
    page = encode_image(create_image("Total 50.00"))

    assert_unreadable(post_bill(owner_client, pages=[page]), "timeout")


def test_overlong_text_is_refused(owner_client):
    assert_invalid(post_bill(owner_client, text="a" * 20_001), "20000 characters")


def test_more_than_300_lines_are_refused(owner_client):
    assert_unreadable(post_bill(owner_client, text="Milk 1 l 56\n" * 301), "too_many_lines")


@pytest.mark.parametrize("fields", [{}, {"text": "Total 50", "pages": [BLANK_PAGE]}])
def test_request_needs_either_files_or_text(owner_client, fields):
    assert_invalid(post_bill(owner_client, **fields), "either")
