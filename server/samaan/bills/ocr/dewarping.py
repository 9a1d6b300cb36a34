"""Maps the boxes of a tilted or curled page to coordinates in which its rows are horizontal."""

from statistics import median

import cv2
import numpy as np

from samaan.bills.ocr.boxes import (
    MAX_LEVEL_SLOPE,
    Boxes,
    Values,
    get_width_vectors,
    measure_boxes,
    measure_long_box_slopes,
    measure_text_height,
    transform_boxes,
)
from samaan.bills.ocr.perspective import straighten_columns

# How far a box's slope is assumed to hold, in text heights along x and y.
SLOPE_RADIUS = (8, 2.5)
MIN_LEVEL_FRACTION = 0.85
# A box's slope gains weight as its aspect ratio grows through this range.
RELIABLE_ASPECT_RATIO_RANGE = (2, 10)
# Far from every long box, the slope tends to 0.
LEVEL_PRIOR_WEIGHT = 1e-3
INTEGRATION_STEP_COUNT = 4
ALIGNMENT_PASS_COUNT = 3
# These three are in text heights. The padded boxes of one row may overlap slightly.
MIN_GAP = -0.5
MAX_ROW_OFFSET = 0.6
COLUMN_RADIUS = 3.5
# A horizontal gap counts as a vertical offset of gap / GAP_RATIO.
GAP_RATIO = 30


def rotate_upright(boxes: Boxes) -> Boxes:
    direction_x, direction_y = get_width_vectors(boxes).sum(axis=0)
    angle = float(np.degrees(np.arctan2(direction_y, direction_x)))
    return transform_boxes(boxes, cv2.getRotationMatrix2D((0, 0), angle, 1))


def is_flat(boxes: Boxes) -> bool:
    slopes = measure_long_box_slopes(boxes)
    return len(slopes) > 0 and bool((slopes < MAX_LEVEL_SLOPE).mean() > MIN_LEVEL_FRACTION)


def estimate_slopes(boxes: Boxes, points: Values) -> Values:
    """Return the mean slope of the boxes near each point. A short box's slope is unreliable."""
    widths, heights = measure_boxes(boxes)
    slopes = get_width_vectors(boxes)[:, 1] / widths
    min_ratio, max_ratio = RELIABLE_ASPECT_RATIO_RANGE
    reliabilities = (np.clip(widths / heights, min_ratio, max_ratio) - min_ratio) ** 2
    radius = measure_text_height(boxes) * np.array(SLOPE_RADIUS, dtype=np.float32)
    offsets = (points[:, None] - boxes.mean(axis=1)) / radius
    weights = reliabilities / (1 + (offsets**2).sum(axis=2)) ** 2
    return np.asarray((weights * slopes).sum(axis=1) / (weights.sum(axis=1) + LEVEL_PRIOR_WEIGHT))


def align_columns(boxes: Boxes, center_ys: Values) -> Values:
    """Level each column of figures with its rows. Its boxes are too short to show a curl.

    A box moves by the median offset that it and its column neighbours have from their rows, so one
    that lies midway between two rows follows the others.
    """
    text_height = measure_text_height(boxes)
    lefts, rights = boxes[:, :, 0].min(axis=1), boxes[:, :, 0].max(axis=1)
    gaps = (lefts[:, None] - rights) / text_height
    is_same_column = (gaps < MIN_GAP) & (gaps.T < MIN_GAP)
    is_left = (gaps >= MIN_GAP) & (lefts[:, None] > lefts)
    for _ in range(ALIGNMENT_PASS_COUNT):
        offsets = (center_ys[:, None] - center_ys) / text_height
        is_left_in_row = is_left & (abs(offsets) < MAX_ROW_OFFSET)
        distances = np.where(is_left_in_row, abs(offsets) + gaps / GAP_RATIO, np.inf)
        row_offsets = offsets[np.arange(len(boxes)), distances.argmin(axis=1)]
        has_row = is_left_in_row.any(axis=1)
        voters = is_same_column & (abs(offsets) < COLUMN_RADIUS) & has_row & has_row[:, None]
        shifts = [median(row_offsets[mask].tolist()) if mask.sum() > 1 else 0 for mask in voters]
        center_ys = center_ys - text_height * np.array(shifts)
    return center_ys


def flatten_boxes(boxes: Boxes) -> Boxes:
    """Move each box vertically to where its row crosses the middle of the page."""
    upright_boxes = rotate_upright(boxes)
    if is_flat(upright_boxes):
        return upright_boxes
    centers = upright_boxes.mean(axis=1)
    step_x = (centers[:, 0].mean() - centers[:, 0]) / INTEGRATION_STEP_COUNT
    points = centers.copy()
    for _ in range(INTEGRATION_STEP_COUNT):
        points[:, 0] += step_x / 2
        points[:, 1] += step_x * estimate_slopes(upright_boxes, points)
        points[:, 0] += step_x / 2
    upright_boxes[:, :, 1] += (align_columns(upright_boxes, points[:, 1]) - centers[:, 1])[:, None]
    return straighten_columns(upright_boxes)
