"""Reads a few boxes to learn which way up a page is and how far its text can be condensed."""

from dataclasses import dataclass
from statistics import fmean, median

import numpy as np

from samaan.bills.ocr.boxes import Boxes, Pixels, get_width_vectors, measure_boxes
from samaan.bills.ocr.recognition import (
    RETRY_CONFIDENCE,
    RecognizedText,
    RecognizedWord,
    map_boxes,
    recognize_box,
)

SAMPLE_COUNT = 4
SAMPLE_ASPECT_RATIO = 5
# Upright print scores above this and upside-down print well below it.
UPRIGHT_CONFIDENCE = 0.88
# Recognition time is proportional to a crop's width, so each page's crops are scaled to the
# fewest of the model's output columns for a character that it still reads well.
COLUMNS_PER_CHARACTER = 1.9
WIDTH_FACTOR_RANGE = (0.6, 1.15)


@dataclass(frozen=True)
class Calibration:
    # Turned by 180° if the page is upside down.
    boxes: Boxes
    width_factor: float
    confidence: float
    # The sampled boxes that need no second reading.
    words_by_index: dict[int, list[RecognizedWord]]

    @property
    def is_upside_down(self) -> bool:
        return bool(get_width_vectors(self.boxes)[:, 0].sum() < 0)


def is_reliable(text: RecognizedText) -> bool:
    is_wide_enough = text.columns_per_character >= COLUMNS_PER_CHARACTER
    return is_wide_enough and all(word.confidence >= RETRY_CONFIDENCE for word in text.words)


def read_sample(image: Pixels, boxes: Boxes) -> Calibration:
    widths, heights = measure_boxes(boxes)
    indexes = np.argsort(abs(widths / heights - SAMPLE_ASPECT_RATIO))[:SAMPLE_COUNT]
    texts = map_boxes(lambda box: recognize_box(image, box, 1), boxes[indexes])
    columns = max(1, median(text.columns_per_character for text in texts))
    return Calibration(
        boxes=boxes,
        width_factor=float(np.clip(COLUMNS_PER_CHARACTER / columns, *WIDTH_FACTOR_RANGE)),
        confidence=fmean(text.confidence for text in texts),
        words_by_index={
            index: text.words
            for index, text in zip(indexes.tolist(), texts, strict=True)
            if is_reliable(text)
        },
    )


def calibrate_page(image: Pixels, boxes: Boxes) -> Calibration:
    upright = read_sample(image, boxes)
    if upright.confidence >= UPRIGHT_CONFIDENCE:
        return upright
    turned = read_sample(image, np.roll(boxes, 2, axis=1))
    return max(upright, turned, key=lambda calibration: calibration.confidence)
