import numpy as np
from PIL import Image

from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.bills.limits import MAX_TEXT_BOX_COUNT
from samaan.bills.ocr.boxes import Boxes, measure_boxes
from samaan.bills.ocr.calibration import calibrate_page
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
    boxes, width_factor = calibrate_page(image, boxes)
    if is_rendered(image, boxes):
        image, flat_boxes = erase_struck_out_text(image, boxes), boxes
    else:
        flat_boxes = flatten_boxes(boxes)
    return position_words(flat_boxes, recognize_boxes(image, boxes, width_factor))
