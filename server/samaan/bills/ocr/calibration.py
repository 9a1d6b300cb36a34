"""Reads a few boxes to learn which way up a page is and how far its text can be condensed."""

from statistics import fmean, median

import numpy as np

from samaan.bills.ocr.boxes import Boxes, Pixels, measure_boxes
from samaan.bills.ocr.recognition import map_boxes, recognize_box

SAMPLE_COUNT = 4
SAMPLE_ASPECT_RATIO = 5
# Upright print scores above this and upside-down print well below it.
UPRIGHT_CONFIDENCE = 0.88
# Recognition time is proportional to a crop's width, so each page's crops are scaled to the
# fewest of the model's output columns for a character that it still reads well.
COLUMNS_PER_CHARACTER = 1.9
WIDTH_FACTOR_RANGE = (0.6, 1.15)


def read_sample(image: Pixels, boxes: Boxes) -> tuple[float, float]:
    """Return the mean confidence of a few typical boxes, and the width factor that suits them."""
    widths, heights = measure_boxes(boxes)
    sample = boxes[np.argsort(abs(widths / heights - SAMPLE_ASPECT_RATIO))[:SAMPLE_COUNT]]
    texts = map_boxes(lambda box: recognize_box(image, box, 1), sample)
    columns = max(1, median(text.columns_per_character for text in texts))
    width_factor = float(np.clip(COLUMNS_PER_CHARACTER / columns, *WIDTH_FACTOR_RANGE))
    return fmean(text.confidence for text in texts), width_factor


def calibrate_page(image: Pixels, boxes: Boxes) -> tuple[Boxes, float]:
    """Return the boxes, turned by 180° if the page is upside down, and their width factor."""
    confidence, width_factor = read_sample(image, boxes)
    if confidence < UPRIGHT_CONFIDENCE:
        turned_boxes = np.roll(boxes, 2, axis=1)
        turned_confidence, turned_width_factor = read_sample(image, turned_boxes)
        if turned_confidence > confidence:
            return turned_boxes, turned_width_factor
    return boxes, width_factor
