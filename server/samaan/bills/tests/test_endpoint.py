from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient

from samaan.bills.capacity import SerialQueue
from samaan.bills.tests.uploads import post_bill, read_expected_bill, read_fixture, summarize_bill
from samaan.catalog.product_files import get_product_id

pytestmark = pytest.mark.usefixtures("catalog")


@pytest.fixture(autouse=True)
def set_time(time_machine):
    # 00:30 on 8 January in India.
    time_machine.move_to(datetime(2027, 1, 7, 19, tzinfo=UTC))


def test_photo_is_read_by_ocr(owner_client):
    response = post_bill(owner_client, pages=[read_fixture("five-line-grocery.jpg")])

    assert summarize_bill(response.json()) == read_expected_bill("five-line-grocery")


def test_text_layer_is_preferred_to_page_images(owner_client):
    other_page = read_fixture("five-line-grocery.jpg")

    response = post_bill(owner_client, pdf=read_fixture("grocery-invoice.pdf"), pages=[other_page])

    assert summarize_bill(response.json()) == read_expected_bill("grocery-invoice")


def test_line_is_matched_to_the_catalog(owner_client):
    [line] = post_bill(owner_client, text="Toor dal 1kg 160").json()["lines"]

    assert line["productId"] == str(get_product_id("toor-dal"))


def test_unmatched_line_has_a_category_and_image(owner_client):
    [line] = post_bill(owner_client, text="Zxqv 200g 65").json()["lines"]

    assert (line["productId"], line["category"]) == (None, "other")
    assert line["imageUrl"]


def test_today_is_the_date_in_the_household_time_zone(owner_client):
    response = post_bill(owner_client, text="08/01/2027\nMilk 1 l 56")

    assert response.json()["date"] == "2027-01-08"


def test_anonymous_request_is_refused():
    assert post_bill(APIClient(), text="Milk 1 l 56").status_code == 401


@pytest.mark.parametrize("max_job_count", [1, 2], ids=["queue is full", "wait times out"])
def test_busy_extractor_answers_503_with_retry_after(owner_client, monkeypatch, max_job_count):
    queue = SerialQueue(max_job_count, timeout_seconds=0)
    monkeypatch.setattr("samaan.bills.extractor.ocr_queue", queue)

    with queue.acquire():
        response = post_bill(owner_client, pages=[read_fixture("five-line-grocery.jpg")])

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
