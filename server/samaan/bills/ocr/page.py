import numpy as np
from PIL import Image

from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.bills.limits import MAX_TEXT_BOX_COUNT
from samaan.bills.ocr.boxes import Boxes, Pixels, measure_boxes
from samaan.bills.ocr.calibration import Calibration, calibrate_page
from samaan.bills.ocr.detection import detect_text_boxes
from samaan.bills.ocr.dewarping import flatten_boxes
from samaan.bills.ocr.recognition import RecognizedWord, recognize_boxes
from samaan.bills.ocr.rendered_images import is_rendered
from samaan.bills.ocr.strikethrough import erase_struck_out_text
from samaan.bills.parser.words import Page, Word

# The detector pads its boxes; the text fills about this much of their height.
TEXT_HEIGHT_FRACTION = 0.75
# A confidence of 1 marks text that was not read by OCR.
MAX_CONFIDENCE = 0.999


def recognize_page(image: Pixels, calibration: Calibration) -> list[list[RecognizedWord]]:
    """Return the words of each box."""
    indexes = range(len(calibration.boxes))
    unread_indexes = [index for index in indexes if index not in calibration.words_by_index]
    words = recognize_boxes(image, calibration.boxes[unread_indexes], calibration.width_factor)
    words_by_index = calibration.words_by_index | dict(zip(unread_indexes, words, strict=True))
    return [words_by_index[index] for index in indexes]


def position_words(boxes: Boxes, words_by_box: list[list[RecognizedWord]]) -> Page:
    centers = boxes.mean(axis=1).tolist()
    widths, heights = measure_boxes(boxes)
    return [
        Word(
            text=word.text,
            left=center_x + (word.start - 0.5) * width,
            top=center_y - height * TEXT_HEIGHT_FRACTION / 2,
            right=center_x + (word.end - 0.5) * width,
            bottom=center_y + height * TEXT_HEIGHT_FRACTION / 2,
            confidence=min(word.confidence, MAX_CONFIDENCE),
        )
        for words, (center_x, center_y), width, height in zip(
            words_by_box, centers, widths.tolist(), heights.tolist(), strict=True
        )
        for word in words
    ]


def read_page_image(page_image: Image.Image) -> Page:
    """Return the words of a grayscale image, positioned as on the flat, upright page."""
    image = np.asarray(page_image)
    boxes = detect_text_boxes(image)
    if len(boxes) == 0:
        return []
    if len(boxes) > MAX_TEXT_BOX_COUNT:
        raise UnreadableBillError(
            "This picture has too much text to be a bill.", UnreadableReason.TOO_MUCH_TEXT
        )
    is_flat = is_rendered(image, boxes)
    if is_flat:
        image = erase_struck_out_text(image, boxes)
    calibration = calibrate_page(image, boxes)
    if calibration.is_upside_down or not is_flat:
        boxes = flatten_boxes(calibration.boxes)
    return position_words(boxes, recognize_page(image, calibration))
