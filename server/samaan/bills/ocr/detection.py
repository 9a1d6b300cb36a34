"""Finds text boxes: a coarse pass locates the text, a second sees it upright at a fixed size."""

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

COARSE_SHORT_SIDE = 640
TARGET_TEXT_HEIGHT = 26
MAX_SCALE = 2.5
MARGIN_IN_TEXT_HEIGHTS = 3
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


def detect_in_region(image: Pixels, region: Boxes, angle: float, scale: float) -> Boxes:
    """Detect within the bounds of `region`, rotated and scaled; return image coordinates."""
    corners = transform_boxes(region, cv2.getRotationMatrix2D((0, 0), angle, 1)).reshape(-1, 2)
    origin, size = corners.min(axis=0), np.maximum(np.ptp(corners, axis=0), 1)
    scale = min(scale, float(MAX_WIDTH / size[0]), float(MAX_HEIGHT / size[1]))
    matrix = cv2.getRotationMatrix2D((0, 0), angle, scale)
    matrix[:, 2] -= origin * scale
    width, height = (math.ceil(side * scale / STRIDE) * STRIDE for side in size)
    # warpAffine does not average the pixels that it skips.
    source = cv2.GaussianBlur(image, (0, 0), min(0.4 / scale, 4)) if scale < 0.7 else image
    view = cv2.warpAffine(
        source, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return transform_boxes(detect_in_tiles(view), cv2.invertAffineTransform(matrix))


def detect_text_boxes(image: Pixels) -> Boxes:
    height, width = image.shape[:2]
    bounds = np.array([[[0, 0], [width, 0], [width, height], [0, height]]], dtype=np.float32)
    coarse_scale = min(1, COARSE_SHORT_SIDE / min(width, height))
    coarse_boxes = detect_in_region(image, bounds, 0, coarse_scale)
    if len(coarse_boxes) == 0:
        return coarse_boxes
    text_height = measure_text_height(coarse_boxes)
    margin = MARGIN_IN_TEXT_HEIGHTS * text_height * np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]])
    region = np.clip(coarse_boxes + margin, 0, (width, height))
    scale = min(MAX_SCALE, TARGET_TEXT_HEIGHT / text_height)
    return detect_in_region(image, region, measure_text_angle(coarse_boxes), scale)
