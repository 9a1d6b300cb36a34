"""Finds text boxes. Small or tilted text gets a second pass: cropped, upright and enlarged."""

import math

import cv2
import numpy as np

from samaan.bills.ocr.boxes import (
    Boxes,
    Pixels,
    measure_text_angle,
    measure_text_height,
    transform_boxes,
)
from samaan.bills.ocr.engines import get_detector
from samaan.bills.ocr.rendered_images import is_pdf_page

FIRST_PASS_PIXELS = 550_000
# An invoice's small print would always need the second pass, so its first pass is larger.
PDF_FIRST_PASS_PIXELS = 1_250_000
SECOND_PASS_MAX_PIXELS = 1_500_000
# The pixel budgets are for this aspect ratio or less, and grow with a longer image.
BUDGET_ASPECT_RATIO = 2.2
# The first pass suffices for boxes at least this high in its view, tilted by at most this much.
MIN_TEXT_HEIGHT = 21
MAX_TILT_DEGREES = 6
TARGET_TEXT_HEIGHT = 32
MAX_SCALE = 2.5
MIN_UNBLURRED_SCALE = 0.7
SCALED_BLUR_SIGMA = 0.4
MAX_BLUR_SIGMA = 4
# The first pass may miss small text, so the second adds this fraction of the image around it.
MARGIN_FRACTION = 0.08
# The detector takes sides that are multiples of its stride.
STRIDE = 32
MAX_WIDTH = 1600
MAX_HEIGHT = 20_000
# Tiles bound the detector's memory on a long screenshot.
TILE_HEIGHT = 1600
TILE_OVERLAP = 128


def detect_in_tiles(image: Pixels) -> Boxes:
    height = image.shape[0]
    boxes_by_tile = [np.empty((0, 4, 2), dtype=np.float32)]
    for top in range(0, max(1, height - TILE_OVERLAP), TILE_HEIGHT - TILE_OVERLAP):
        tile_boxes = getattr(get_detector()(image[top : top + TILE_HEIGHT]), "boxes", None)
        if tile_boxes is None:
            continue
        centers = tile_boxes[:, :, 1].mean(axis=1)
        is_below_start = (centers >= TILE_OVERLAP / 2) | (top == 0)
        is_above_end = (centers < TILE_HEIGHT - TILE_OVERLAP / 2) | (top + TILE_HEIGHT >= height)
        boxes_by_tile.append(tile_boxes[is_below_start & is_above_end] + (0, top))
    return np.concatenate(boxes_by_tile).astype(np.float32)


def blur_before_scaling(image: Pixels, scale: float) -> Pixels:
    """warpAffine does not average the pixels that it skips."""
    if scale >= MIN_UNBLURRED_SCALE:
        return image
    return cv2.GaussianBlur(image, (0, 0), min(SCALED_BLUR_SIGMA / scale, MAX_BLUR_SIGMA))


def detect_in_region(
    image: Pixels, region: Boxes, angle: float, max_scale: float, max_pixels: int
) -> tuple[Boxes, float]:
    """Return the boxes within the bounds of `region`, in image coordinates, and the scale used."""
    corners = transform_boxes(region, cv2.getRotationMatrix2D((0, 0), angle, 1)).reshape(-1, 2)
    origin, size = corners.min(axis=0), np.maximum(np.ptp(corners, axis=0), 1)
    budget = max_pixels * max(1, max(image.shape) / min(image.shape) / BUDGET_ASPECT_RATIO)
    limits = (math.sqrt(budget / size.prod()), MAX_WIDTH / size[0], MAX_HEIGHT / size[1])
    scale = float(min(max_scale, *limits))
    matrix = cv2.getRotationMatrix2D((0, 0), angle, scale)
    matrix[:, 2] -= origin * scale
    width, height = (math.ceil(side * scale / STRIDE) * STRIDE for side in size)
    source = blur_before_scaling(image, scale)
    view = cv2.warpAffine(
        source, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return transform_boxes(detect_in_tiles(view), cv2.invertAffineTransform(matrix)), scale


def detect_text_boxes(image: Pixels) -> Boxes:
    size = np.array(image.shape[::-1], dtype=np.float32)
    unit_square = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], dtype=np.float32)
    bounds = (unit_square * size)[None]
    is_pdf = is_pdf_page(image)
    first_pass_pixels = PDF_FIRST_PASS_PIXELS if is_pdf else FIRST_PASS_PIXELS
    boxes, scale = detect_in_region(image, bounds, 0, MAX_SCALE, first_pass_pixels)
    if len(boxes) == 0:
        return boxes
    text_height, angle = measure_text_height(boxes), measure_text_angle(boxes)
    if (is_pdf or text_height * scale >= MIN_TEXT_HEIGHT) and abs(angle) <= MAX_TILT_DEGREES:
        return boxes
    region = np.clip(boxes + MARGIN_FRACTION * size * (2 * unit_square - 1), 0, size)
    max_scale = min(MAX_SCALE, TARGET_TEXT_HEIGHT / text_height)
    return detect_in_region(image, region, angle, max_scale, SECOND_PASS_MAX_PIXELS)[0]
