"""The production BILL_EXTRACTOR: reads the source's words and parses them, in memory."""

import time
from datetime import date

from samaan.bills.capacity import ocr_queue
from samaan.bills.contracts import BillSource, ExtractedBill
from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.bills.limits import MAX_LINE_COUNT
from samaan.bills.parser.bill import parse_bill
from samaan.bills.parser.words import Page
from samaan.bills.readers.images import decode_pages, is_blank, open_images
from samaan.bills.readers.pdf import read_text_layer, render_pages
from samaan.bills.readers.text import read_text

# The app has given up by then.
OCR_TIMEOUT_SECONDS = 30


def recognize_pages(source: BillSource) -> list[Page]:
    opened_images = open_images(source.page_images)
    with ocr_queue.acquire():
        if source.pdf and not opened_images:
            images = render_pages(source.pdf)
        else:
            images = decode_pages(opened_images, is_continuous=source.is_continuous)
        images = [image for image in images if not is_blank(image)]
        if not images:
            raise UnreadableBillError("This page is blank.", UnreadableReason.BLANK_PAGE)
        # Imported here so that a process that reads no image never loads the OCR libraries.
        from samaan.bills.ocr.page import read_page_image

        deadline = time.monotonic() + OCR_TIMEOUT_SECONDS
        pages = []
        for image in images:
            if time.monotonic() > deadline:
                raise UnreadableBillError(
                    "Reading took too long. Try fewer pages.", UnreadableReason.TIMEOUT
                )
            pages.append(read_page_image(image))
        return pages


def read_pdf(source: BillSource, pdf: bytes, today: date) -> ExtractedBill | None:
    bill = parse_bill(read_text_layer(pdf), today)
    if bill and (bill.is_reconciled or not bill.lines):
        return bill
    # A scanning app's text layer may be missing, partial or wrong.
    recognized_bill = parse_bill(recognize_pages(source), today)
    is_better = bill is None or (recognized_bill and recognized_bill.is_reconciled)
    return recognized_bill if is_better else bill


def extract_bill(source: BillSource, today: date) -> ExtractedBill:
    if source.pdf:
        bill = read_pdf(source, source.pdf, today)
    elif source.page_images:
        bill = parse_bill(recognize_pages(source), today)
    else:
        bill = parse_bill([read_text(source.text)], today)
    if bill is None:
        raise UnreadableBillError("We found no total or items. Check that this is the whole bill.")
    if len(bill.lines) > MAX_LINE_COUNT:
        raise UnreadableBillError(
            f"This bill has more than {MAX_LINE_COUNT} items.", UnreadableReason.TOO_MANY_LINES
        )
    return bill
