"""Recognises images that software drew, which have no curl, shadow or noise."""

import numpy as np
from PIL import Image

from samaan.bills.ocr.boxes import (
    MAX_LEVEL_SLOPE,
    Boxes,
    Pixels,
    measure_long_box_slopes,
)

# The share of the pixels that have exactly the same gray level.
MIN_BACKGROUND_FRACTION = 0.3
# From Letter to A4.
PAPER_ASPECT_RATIO_RANGE = (1.28, 1.43)


def has_uniform_background(image: Pixels) -> bool:
    return max(Image.fromarray(image).histogram()) >= MIN_BACKGROUND_FRACTION * image.size


def is_pdf_page(image: Pixels) -> bool:
    min_ratio, max_ratio = PAPER_ASPECT_RATIO_RANGE
    has_paper_shape = min_ratio <= max(image.shape) / min(image.shape) <= max_ratio
    return has_paper_shape and has_uniform_background(image)


def is_rendered(image: Pixels, boxes: Boxes) -> bool:
    """Whether `image` is a screenshot or a PDF page."""
    slopes = measure_long_box_slopes(boxes)
    is_level = len(slopes) > 0 and np.median(slopes) < MAX_LEVEL_SLOPE
    return bool(is_level) and has_uniform_background(image)
