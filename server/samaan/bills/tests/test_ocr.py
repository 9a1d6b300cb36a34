"""Real OCR on small images."""

import subprocess
import sys

import pytest
from django.conf import settings
from PIL import Image, ImageOps

from samaan.bills.contracts import BillSource
from samaan.bills.extractor import extract_bill
from samaan.bills.tests.long_receipt import PRICES_PAISE, ROWS
from samaan.bills.tests.parsing import TODAY, list_prices
from samaan.bills.tests.rendering import add_shadow, create_image, encode_image
from samaan.bills.tests.uploads import FIXTURE_DIRECTORY

HEADER_ROW_COUNT = 3
OFFLINE_SCRIPT = """
import sys
from PIL import Image

def refuse_network(event, arguments):
    if event in ("socket.connect", "socket.getaddrinfo"):
        raise SystemExit(event)

sys.addaudithook(refuse_network)
from samaan.bills.ocr.page import read_page_image
print(*(word.text for word in read_page_image(Image.open(sys.argv[1]).convert("L"))))
"""
LOADED_MODULES_SCRIPT = """
import sys, django
django.setup()
import config.urls, samaan.bills.extractor
print(*sys.modules)
"""


def create_receipt(start, end):
    return create_image("\n".join(ROWS[start:end]))


def extract_prices(*images, is_continuous=False):
    source = BillSource(tuple(map(encode_image, images)), is_continuous=is_continuous)
    return list_prices(extract_bill(source, TODAY))


def run_script(script, *arguments):
    command = [sys.executable, "-c", script, *arguments]
    return subprocess.check_output(command, cwd=settings.BASE_DIR, text=True).split()


@pytest.fixture(scope="module")
def receipt():
    return create_receipt(0, HEADER_ROW_COUNT + 3)


@pytest.mark.parametrize("degrees", [14, 90, 180, 263])
def test_rotated_photo_is_read(receipt, degrees):
    photo = receipt.rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor=90)

    assert extract_prices(photo) == PRICES_PAISE[:3]


def test_shadowed_photo_is_read(receipt):
    assert extract_prices(add_shadow(receipt)) == PRICES_PAISE[:3]


def test_light_text_on_a_dark_background_is_read(receipt):
    assert extract_prices(ImageOps.invert(receipt)) == PRICES_PAISE[:3]


def test_scanned_pdf_without_page_images_is_read(receipt):
    bill = extract_bill(BillSource(pdf=encode_image(receipt, "PDF")), TODAY)

    assert list_prices(bill) == PRICES_PAISE[:3]


def test_overlapping_photos_from_different_distances_give_each_line_once():
    closer_photo = ImageOps.scale(create_receipt(5, HEADER_ROW_COUNT + 8), 1.3)

    assert extract_prices(create_receipt(0, 8), closer_photo) == PRICES_PAISE[:8]


def test_strips_that_cut_through_rows_give_all_sixty_lines():
    image = create_receipt(0, None)
    strips = [
        image.crop((0, top, image.width, min(top + 610, image.height)))
        for top in range(0, image.height, 610)
    ]

    assert extract_prices(*strips, is_continuous=True) == PRICES_PAISE


def test_models_load_without_the_network():
    assert "TOMATO" in run_script(OFFLINE_SCRIPT, FIXTURE_DIRECTORY / "five-line-grocery.jpg")


def test_ocr_libraries_are_not_loaded_before_the_first_image():
    assert {"cv2", "onnxruntime", "rapidocr"}.isdisjoint(run_script(LOADED_MODULES_SCRIPT))
