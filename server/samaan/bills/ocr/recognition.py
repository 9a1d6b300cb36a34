"""Reads the words inside detected boxes."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial

import numpy as np
from django.conf import settings

from samaan.bills.ocr.boxes import Boxes, Pixels, Values, crop_box, measure_boxes
from samaan.bills.ocr.engines import CROP_HEIGHT, get_orientation_classifier, get_recognizer

ORIENTATION_SAMPLE_COUNT = 10
# Recognition time is proportional to a crop's width, and the model reads condensed text well.
WIDTH_FACTOR = 0.8


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    # Fractions of the box's width.
    start: float
    end: float
    confidence: float


def crop_text(image: Pixels, box: Values, width_factor: float) -> Pixels:
    (width,), (height,) = measure_boxes(box[None])
    crop_width = max(16, round(CROP_HEIGHT * width / height * width_factor))
    return crop_box(image, box, crop_width, CROP_HEIGHT)


def is_upside_down(image: Pixels, boxes: Boxes) -> bool:
    widths, _ = measure_boxes(boxes)
    widest_boxes = boxes[np.argsort(widths)[-ORIENTATION_SAMPLE_COUNT:]]
    classifier = get_orientation_classifier()
    votes = [classifier(crop_text(image, box, 1)).cls_res[0] for box in widest_boxes]
    return bool(sum(score if label == "180" else -score for label, score in votes) > 0)


def recognize_box(image: Pixels, box: Values) -> list[RecognizedWord]:
    result = get_recognizer()(crop_text(image, box, WIDTH_FACTOR)).word_results[0]
    return [
        RecognizedWord(
            text="".join(characters),
            start=(columns[0] - 0.5) / result.line_txt_len,
            end=(columns[-1] + 1.5) / result.line_txt_len,
            confidence=min(confidences),
        )
        for characters, columns, confidences in zip(
            result.words, result.word_cols, result.char_confs, strict=True
        )
    ]


def recognize_boxes(image: Pixels, boxes: Boxes) -> list[list[RecognizedWord]]:
    with ThreadPoolExecutor(settings.BILL_OCR_THREAD_COUNT) as executor:
        return list(executor.map(partial(recognize_box, image), boxes))
