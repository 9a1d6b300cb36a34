"""Prints bills as PDFs and images."""

from io import BytesIO

import pypdfium2
from PIL import Image, ImageChops
from reportlab.pdfgen.canvas import Canvas

FONT_SIZE = 10
CHARACTER_WIDTH = 6
LINE_HEIGHT = 13
MARGIN = 20


def create_pdf(*pages, password=None):
    buffer = BytesIO()
    canvas = Canvas(buffer, encrypt=password)
    for page in pages:
        lines = page.splitlines()
        height = LINE_HEIGHT * len(lines) + 2 * MARGIN
        canvas.setPageSize((CHARACTER_WIDTH * max(map(len, lines), default=0) + 2 * MARGIN, height))
        canvas.setFont("Courier-Bold", FONT_SIZE)
        for index, line in enumerate(lines):
            canvas.drawString(MARGIN, height - MARGIN - LINE_HEIGHT * index, line)
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def create_image(text):
    return pypdfium2.PdfDocument(create_pdf(text))[0].render(scale=2.2).to_pil().convert("L")


def add_shadow(image):
    shadow = Image.new("L", image.size, 255)
    shadow.paste(110, (image.width // 2, 0, image.width, image.height))
    return ImageChops.multiply(image, shadow)


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
