"""The production BILL_EXTRACTOR: reads the source's words and parses them, in memory."""

from datetime import date

from samaan.bills.capacity import ocr_queue
from samaan.bills.contracts import BillSource, ExtractedBill
from samaan.bills.errors import UnreadableBillError
from samaan.bills.parser.bill import parse_bill
from samaan.bills.parser.words import Page
from samaan.bills.readers.images import decode_pages
from samaan.bills.readers.pdf import read_text_layer, render_pages
from samaan.bills.readers.text import read_text


def recognize_pages(source: BillSource) -> list[Page]:
    if source.pdf and not source.page_images:
        images = render_pages(source.pdf)
    else:
        images = decode_pages(source.page_images, is_continuous=source.is_continuous)
    with ocr_queue.acquire():
        # Imported here so that a process that reads no image never loads the OCR libraries.
        from samaan.bills.ocr.page import read_page_image

        return [read_page_image(image) for image in images]


def extract_bill(source: BillSource, today: date) -> ExtractedBill:
    if source.pdf and (bill := parse_bill(read_text_layer(source.pdf), today)):
        return bill
    pages = [read_text(source.text)] if source.text else recognize_pages(source)
    if not any(pages):
        raise UnreadableBillError("This page looks blank. Try again closer and in good light.")
    bill = parse_bill(pages, today)
    if bill is None:
        raise UnreadableBillError("We found no total or items. Check that this is the whole bill.")
    return bill
