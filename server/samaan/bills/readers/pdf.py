"""Reads a PDF's text layer, or renders its pages when it has none."""

import sys
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import replace

import pypdfium2
from PIL import Image

from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.bills.limits import MAX_PAGE_COUNT, MAX_PDF_CHARACTER_COUNT
from samaan.bills.parser.words import Page, Word

RENDERED_LONG_SIDE = 1600
# A wider gap between two characters, in character heights, separates words.
MAX_CHARACTER_GAP = 0.2
# PDFium reports a hyphen at the end of a line as this code.
LINE_END_HYPHEN = 2

# PDFium is not thread-safe.
pdfium_lock = threading.Lock()


@contextmanager
def open_pdf(content: bytes) -> Iterator[pypdfium2.PdfDocument]:
    try:
        with pdfium_lock, closing(pypdfium2.PdfDocument(content)) as document:
            if len(document) > MAX_PAGE_COUNT:
                raise UnreadableBillError(
                    f"This PDF has more than {MAX_PAGE_COUNT} pages.",
                    UnreadableReason.TOO_MANY_PAGES,
                )
            yield document
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            raise UnreadableBillError(
                "This PDF is locked with a password.", UnreadableReason.LOCKED_PDF
            ) from None
        raise UnreadableBillError(
            "This file is damaged or isn't a PDF.", UnreadableReason.CORRUPT_PDF
        ) from None


def read_characters(text_page: pypdfium2.PdfTextPage) -> Iterator[Word]:
    quarter_turn_count = text_page.page.get_rotation() // 90
    for index in range(text_page.count_chars()):
        code = pypdfium2.raw.FPDFText_GetUnicode(text_page, index)
        character = "-" if code == LINE_END_HYPHEN else chr(min(code, sys.maxunicode))
        # PDFium may guess a line break inside a word. The boxes show the real ones.
        if character in "\r\n":
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        for _ in range(quarter_turn_count):
            left, bottom, right, top = bottom, -right, top, -left
        yield Word(character if character.isprintable() else " ", left, -top, right, -bottom)


def is_adjacent(word: Word, character: Word) -> bool:
    gap = character.left - word.right
    is_same_row = abs(character.center_y - word.center_y) < word.height / 2
    return is_same_row and -word.height < gap < MAX_CHARACTER_GAP * word.height


def join_characters(characters: Iterator[Word]) -> Page:
    words: Page = []
    is_in_word = False
    for character in characters:
        if character.text.isspace():
            is_in_word = False
        elif is_in_word and is_adjacent(words[-1], character):
            text = words[-1].text + character.text
            words[-1] = replace(words[-1], text=text, right=character.right)
        else:
            words.append(character)
            is_in_word = True
    return words


def read_text_layer(content: bytes) -> list[Page]:
    with open_pdf(content) as document:
        text_pages = [page.get_textpage() for page in document]
        if sum(text_page.count_chars() for text_page in text_pages) > MAX_PDF_CHARACTER_COUNT:
            raise UnreadableBillError(
                "This PDF has too much text to be a bill.", UnreadableReason.TOO_MUCH_TEXT
            )
        return [join_characters(read_characters(text_page)) for text_page in text_pages]


def render_pages(content: bytes) -> list[Image.Image]:
    with open_pdf(content) as document:
        return [
            page.render(scale=RENDERED_LONG_SIDE / max(page.get_size())).to_pil().convert("L")
            for page in document
        ]
