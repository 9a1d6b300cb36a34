from io import BytesIO

from PIL import ExifTags, Image
from reportlab.pdfgen.canvas import Canvas

from samaan.bills.parser.rows import group_rows
from samaan.bills.readers.images import decode_pages, open_images
from samaan.bills.readers.pdf import read_text_layer
from samaan.bills.tests.rendering import encode_image


def decode_page(content):
    [page] = decode_pages(open_images([content]), is_continuous=False)
    return page


def test_text_of_a_rotated_pdf_page_is_read_as_displayed():
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=(400, 400))
    canvas.setPageRotation(90)
    canvas.rotate(90)
    canvas.drawString(50, -50, "Sugar 48.00")
    canvas.drawString(50, -70, "Total 48.00")
    canvas.save()

    [page] = read_text_layer(buffer.getvalue())

    assert [row.text for row in group_rows(page)] == ["Sugar 48.00", "Total 48.00"]


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_page(encode_image(Image.new("L", (40, 20)), exif=exif)).size == (20, 40)


def test_transparent_background_becomes_white():
    assert decode_page(encode_image(Image.new("RGBA", (4, 4)), "PNG")).getpixel((0, 0)) == 255
