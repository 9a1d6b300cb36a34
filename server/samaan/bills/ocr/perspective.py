"""Makes the columns of a page vertical, where perspective has slanted or converged them."""

import numpy as np

from samaan.bills.ocr.boxes import Boxes, Values, measure_text_height

# Horizontal drift for each unit of height.
SLANTS = np.linspace(-0.15, 0.15, 61)
# In text heights.
ALIGNMENT_TOLERANCE = 0.3
MIN_EDGE_POINT_COUNT = 6
# A slant must align this many times more pairs of points than the vertical does.
MIN_ALIGNMENT_GAIN = 1.4


def count_aligned_pairs(points: Values, slant: float, tolerance: float) -> int:
    xs = np.sort(points[:, 0] - slant * points[:, 1])
    return int((np.searchsorted(xs, xs + tolerance) - np.arange(len(xs))).sum())


def estimate_slant(points: Values, tolerance: float) -> float:
    """Return the slant along which the most `points` line up."""
    counts = np.array([count_aligned_pairs(points, slant, tolerance) for slant in SLANTS])
    if counts.max() <= MIN_ALIGNMENT_GAIN * count_aligned_pairs(points, 0, tolerance):
        return 0
    return float(np.median(SLANTS[counts == counts.max()]))


def straighten_columns(boxes: Boxes) -> Boxes:
    """Names align on the left and amounts on the right; the slant between them is interpolated."""
    left_edges, right_edges = boxes[:, [0, 3]].mean(axis=1), boxes[:, [1, 2]].mean(axis=1)
    center_x, center_y = boxes.mean(axis=(0, 1))
    sides = [left_edges[left_edges[:, 0] < center_x], right_edges[right_edges[:, 0] > center_x]]
    if min(map(len, sides)) < MIN_EDGE_POINT_COUNT:
        return boxes
    tolerance = ALIGNMENT_TOLERANCE * measure_text_height(boxes)
    side_xs = [np.median(points[:, 0]) for points in sides]
    side_slants = [estimate_slant(points, tolerance) for points in sides]
    straight_boxes = boxes.copy()
    slants = np.interp(boxes[:, :, 0], side_xs, side_slants)
    straight_boxes[:, :, 0] -= slants * (boxes[:, :, 1] - center_y)
    return straight_boxes
