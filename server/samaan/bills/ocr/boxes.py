"""Geometry of detected text boxes."""

import cv2
import numpy as np
from numpy.typing import NDArray

Pixels = cv2.typing.MatLike
# Shape (box_count, 4, 2): the corners of each box, clockwise from its top left.
Boxes = NDArray[np.floating]
Values = NDArray[np.floating]

LONG_BOX_ASPECT_RATIO = 5
MAX_LEVEL_SLOPE = 0.003


def get_width_vectors(boxes: Boxes) -> Values:
    return (boxes[:, 1] - boxes[:, 0] + boxes[:, 2] - boxes[:, 3]) / 2


def get_height_vectors(boxes: Boxes) -> Values:
    return (boxes[:, 3] - boxes[:, 0] + boxes[:, 2] - boxes[:, 1]) / 2


def measure_boxes(boxes: Boxes) -> tuple[Values, Values]:
    """Return the widths and the heights."""
    widths = np.linalg.norm(get_width_vectors(boxes), axis=1)
    heights = np.linalg.norm(get_height_vectors(boxes), axis=1)
    return np.maximum(widths, 1), np.maximum(heights, 1)


def measure_text_height(boxes: Boxes) -> float:
    return float(np.median(np.minimum(*measure_boxes(boxes))))


def measure_long_box_slopes(boxes: Boxes) -> Values:
    """Return the absolute slopes of the boxes that are long enough to have a reliable one."""
    widths, heights = measure_boxes(boxes)
    return abs(get_width_vectors(boxes)[:, 1] / widths)[widths > LONG_BOX_ASPECT_RATIO * heights]


def measure_text_angle(boxes: Boxes) -> float:
    """Return the direction of the text lines in degrees, from -90 to 90."""
    widths, heights = measure_boxes(boxes)
    is_wide = (widths >= heights)[:, None]
    long_sides = np.where(is_wide, get_width_vectors(boxes), get_height_vectors(boxes))
    # Squaring makes opposite directions equal and gives long boxes more weight.
    squared_directions = (long_sides[:, 0] + 1j * long_sides[:, 1]) ** 2
    return float(np.angle(squared_directions.sum(), deg=True) / 2)


def transform_boxes(boxes: Boxes, matrix: cv2.typing.MatLike) -> Boxes:
    return np.asarray(boxes @ matrix[:, :2].T + matrix[:, 2], dtype=np.float32)


def crop_box(image: Pixels, box: Values, width: int, height: int) -> Pixels:
    corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], dtype=np.float32)
    matrix = cv2.getPerspectiveTransform(box, corners)
    return cv2.warpPerspective(
        image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
