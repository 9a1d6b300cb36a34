import pytest
from PIL import Image

from samaan.bills.tests.rendering import create_image, create_pdf, encode_image
from samaan.bills.tests.uploads import post_bill, read_fixture

BLANK_PAGE = encode_image(Image.new("L", (300, 400), "white"))


def assert_refused(response, cause, *, status=422, code="unreadable_bill"):
    assert (response.status_code, response.json()["code"]) == (status, code)
    assert cause in response.json()["message"]


def test_locked_pdf_is_refused(owner_client):
    pdf = create_pdf("Total 50.00", password="secret")

    assert_refused(post_bill(owner_client, pdf=pdf), "password")


def test_corrupt_pdf_is_refused(owner_client):
    assert_refused(post_bill(owner_client, pdf=create_pdf("Total 50.00")[:200]), "damaged")


def test_pdf_of_thirteen_pages_is_refused(owner_client):
    assert_refused(post_bill(owner_client, pdf=create_pdf(*["Total 50.00"] * 13)), "12 pages")


def test_pdf_with_too_much_text_is_refused(owner_client):
    pdf = create_pdf(("word " * 200 + "\n") * 200)

    assert_refused(post_bill(owner_client, pdf=pdf), "too much text")


def test_file_that_is_no_image_is_refused(owner_client):
    assert_refused(post_bill(owner_client, pages=[b"name,price\n"]), "isn't a JPEG")


def test_truncated_image_is_refused(owner_client):
    page = read_fixture("five-line-grocery.jpg")[:20_000]

    assert_refused(post_bill(owner_client, pages=[page]), "damaged")


def test_empty_file_is_refused(owner_client):
    assert_refused(post_bill(owner_client, pages=[b""]), "empty", code="invalid")


def test_blank_page_is_refused(owner_client):
    assert_refused(post_bill(owner_client, pages=[BLANK_PAGE]), "blank")


@pytest.mark.parametrize("size", [(2, 2), (2, 60_000), (60_000, 2)])
def test_image_of_extreme_size_is_refused(owner_client, size):
    page = encode_image(Image.linear_gradient("L").resize(size), "PNG")

    assert_refused(post_bill(owner_client, pages=[page]), "no total or items")


def test_photo_of_other_text_is_refused(owner_client):
    page = encode_image(create_image("Happy birthday, Meera!\nSee you on Sunday"))

    assert_refused(post_bill(owner_client, pages=[page]), "no total or items")


def test_overlong_text_is_refused(owner_client):
    assert_refused(post_bill(owner_client, text="a" * 20_001), "20000 characters", code="invalid")


def test_more_than_300_lines_are_refused(owner_client):
    assert_refused(post_bill(owner_client, text="Milk 1 l 56\n" * 301), "300 items")


@pytest.mark.parametrize("fields", [{}, {"text": "Total 50", "pages": [BLANK_PAGE]}])
def test_request_needs_either_files_or_text(owner_client, fields):
    assert_refused(post_bill(owner_client, **fields), "either", code="invalid")
