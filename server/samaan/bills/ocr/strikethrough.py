"""Erases the struck-out prices of a screenshot, which OCR would misread or join to the next."""

import cv2
import numpy as np
from numpy.typing import NDArray

from samaan.bills.ocr.boxes import Boxes, Pixels

Mask = NDArray[np.bool_]

# In gray levels, of 256.
MIN_INK_CONTRAST = 40
# In pixels. The letters of smaller text run together like a line.
MIN_BOX_HEIGHT = 18
# These four are in box heights.
LINE_Y_RANGE = (0.35, 0.65)
LINE_LENGTH_RANGE = (0.8, 5)
MAX_LINE_THICKNESS = 0.1
MAX_CHARACTER_EXTENT = 0.3
MIN_CHARACTER_GAP_COUNT = 2
# Of the line's columns, at least this fraction have a character's ink on each side of it.
MIN_CROSSED_FRACTION = 0.35


def list_runs(flags: Mask) -> list[tuple[int, int]]:
    """Return the start and end index of each run of true values."""
    edges = np.flatnonzero(np.diff(flags, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def is_line_through_text(ink: Mask, line_y: int) -> bool:
    """Whether the solid pixel row `line_y` crosses characters that are otherwise separate."""
    margin, extent = (round(len(ink) * size) for size in (MAX_LINE_THICKNESS, MAX_CHARACTER_EXTENT))
    has_ink_above = ink[line_y - extent : line_y - margin].any(axis=0)
    has_ink_below = ink[line_y + margin + 1 : line_y + extent + 1].any(axis=0)
    if min(has_ink_above.mean(), has_ink_below.mean()) < MIN_CROSSED_FRACTION:
        return False
    return len(list_runs(np.asarray(has_ink_above | has_ink_below))) > MIN_CHARACTER_GAP_COUNT


def find_struck_out_span(ink: Mask) -> tuple[int, int] | None:
    """Return the start and end column of the struck-out text in one box."""
    height = len(ink)
    min_length, max_length = (height * length for length in LINE_LENGTH_RANGE)
    min_y, max_y = (round(height * fraction) for fraction in LINE_Y_RANGE)
    spans = [
        (start, end)
        for line_y in range(min_y, max_y)
        for start, end in list_runs(ink[line_y])
        if min_length <= end - start <= max_length
        and is_line_through_text(ink[:, start:end], line_y)
    ]
    return max(spans, key=lambda span: span[1] - span[0], default=None)


def erase_struck_out_text(screenshot: Pixels, boxes: Boxes) -> Pixels:
    erased_screenshot = screenshot.copy()
    for box in boxes:
        left, top, width, height = cv2.boundingRect(box.clip(min=0))
        region = erased_screenshot[top : top + height, left : left + width]
        if min(region.shape) < MIN_BOX_HEIGHT:
            continue
        background_level = int(np.bincount(region.ravel()).argmax())
        ink = abs(region.astype(int) - background_level) >= MIN_INK_CONTRAST
        if span := find_struck_out_span(ink):
            region[:, span[0] : span[1]] = background_level
    return erased_screenshot
