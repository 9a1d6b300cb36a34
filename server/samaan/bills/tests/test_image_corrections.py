"""The corrections that are made to an image and its boxes without a model."""

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from samaan.bills.ocr.perspective import straighten_columns
from samaan.bills.ocr.strikethrough import erase_struck_out_text

FONT = ImageFont.load_default(size=28)
WIDTH, HEIGHT = 200, 36
PRICE_LEFT = 100


def create_box(left, top, width, height):
    right, bottom = left + width, top + height
    return [[left, top], [right, top], [right, bottom], [left, bottom]]


def draw_prices(line_y, background_level=255):
    image = Image.new("L", (WIDTH, HEIGHT), background_level)
    draw = ImageDraw.Draw(image)
    draw.text((10, HEIGHT / 2), "1290", fill=128, font=FONT, anchor="lm")
    draw.line([(10, line_y), (10 + FONT.getlength("1290"), line_y)], fill=128, width=2)
    draw.text((PRICE_LEFT, HEIGHT / 2), "984", fill=128, font=FONT, anchor="lm")
    return np.asarray(image)


def erase_in_whole_image(image):
    return erase_struck_out_text(image, np.float32([create_box(0, 0, WIDTH, HEIGHT)]))


@pytest.mark.parametrize("background_level", [255, 20], ids=["light", "dark"])
def test_only_the_struck_out_price_is_erased(background_level):
    image = draw_prices(HEIGHT / 2, background_level)
    expected_image = image.copy()
    expected_image[:, :PRICE_LEFT] = background_level

    assert np.array_equal(erase_in_whole_image(image), expected_image)


def test_underlined_price_is_kept():
    image = draw_prices(HEIGHT - 6)

    assert np.array_equal(erase_in_whole_image(image), image)


def test_converging_columns_become_vertical():
    tops = range(0, 400, 40)
    names = [create_box(0.1 * top, top, 150, 20) for top in tops]
    amounts = [create_box(400 - 0.05 * top, top, 60, 20) for top in tops]

    boxes = straighten_columns(np.float32(names + amounts))

    name_lefts, amount_rights = boxes[: len(tops), 0, 0], boxes[len(tops) :, 1, 0]
    assert max(np.ptp(name_lefts), np.ptp(amount_rights)) < 5
