"""Reads the words inside detected boxes."""

import re
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np
from django.conf import settings

from samaan.bills.ocr.boxes import Boxes, Pixels, Values, crop_box, measure_boxes
from samaan.bills.ocr.engines import CROP_HEIGHT, get_recognizer

# A number with a character below this confidence is read again from a wider crop.
RETRY_CONFIDENCE = 0.9
# So is a short, condensed text with a mean confidence below this.
RETRY_LABEL_CONFIDENCE = 0.85
MAX_LABEL_WORD_COUNT = 4
CONDENSED_WIDTH_FACTOR = 0.9
RETRY_WIDENING = 1.4
# In a denser crop the model skips characters without losing confidence.
MIN_COLUMNS_PER_CHARACTER = 1.45
# An amount or a date.
NUMBER_PATTERN = re.compile(r"\D?\d{2,4}|\D{0,5}\d[\d,]*\.\d\d|\D{0,5}\d+[-/.]\w+[-/.]\d+")
CROP_WIDTH_RANGE = (16, 2400)


@dataclass(frozen=True)
class RecognizedWord:
    text: str
    # Fractions of the box's width.
    start: float
    end: float
    confidence: float


@dataclass(frozen=True)
class RecognizedText:
    words: list[RecognizedWord]
    confidence: float
    columns_per_character: float


def recognize_box(image: Pixels, box: Values, width_factor: float) -> RecognizedText:
    (width,), (height,) = measure_boxes(box[None])
    crop_width = int(np.clip(CROP_HEIGHT * width / height * width_factor, *CROP_WIDTH_RANGE))
    output = get_recognizer()(crop_box(image, box, crop_width, CROP_HEIGHT))
    details = output.word_results[0]
    column_count = details.line_txt_len
    words = [
        RecognizedWord(
            text="".join(characters),
            start=(columns[0] - 0.5) / column_count,
            end=(columns[-1] + 1.5) / column_count,
            confidence=min(confidences),
        )
        for characters, columns, confidences in zip(
            details.words, details.word_cols, details.char_confs, strict=True
        )
    ]
    return RecognizedText(words, output.scores[0], column_count / max(1, len(output.txts[0])))


def recognize_with_retry(image: Pixels, box: Values, width_factor: float) -> RecognizedText:
    text = recognize_box(image, box, width_factor)
    numbers = [word for word in text.words if NUMBER_PATTERN.fullmatch(word.text)]
    if numbers and text.columns_per_character < MIN_COLUMNS_PER_CHARACTER:
        return recognize_box(image, box, width_factor * RETRY_WIDENING)
    has_doubtful_number = any(number.confidence < RETRY_CONFIDENCE for number in numbers)
    # The page's width factor may be too small for a label in narrower type.
    is_doubtful_label = (
        text.confidence < RETRY_LABEL_CONFIDENCE and 0 < len(text.words) <= MAX_LABEL_WORD_COUNT
    )
    if not has_doubtful_number and not (
        is_doubtful_label and width_factor < CONDENSED_WIDTH_FACTOR
    ):
        return text
    second_text = recognize_box(image, box, width_factor * RETRY_WIDENING)
    return max(text, second_text, key=lambda each: each.confidence)


def map_boxes(recognize: Callable[[Values], RecognizedText], boxes: Boxes) -> list[RecognizedText]:
    with ThreadPoolExecutor(settings.BILL_OCR_THREAD_COUNT) as executor:
        return list(executor.map(recognize, boxes))


def recognize_boxes(image: Pixels, boxes: Boxes, width_factor: float) -> list[list[RecognizedWord]]:
    texts = map_boxes(lambda box: recognize_with_retry(image, box, width_factor), boxes)
    return [text.words for text in texts]
