"""Decodes uploaded images in memory, after checking their declared size."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageOps

from samaan.bills.errors import UnreadableBillError, UnreadableReason
from samaan.bills.limits import MAX_TOTAL_PIXELS
from samaan.core.errors import PayloadTooLargeError

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
# In gray levels, of 256.
MIN_CONTRAST = 12
TOO_MANY_PIXELS_MESSAGE = (
    f"These pictures are too large. The limit is {MAX_TOTAL_PIXELS // 10**6} megapixels in all."
)


def open_image(content: bytes) -> Image.Image:
    """Read the header only; Pillow decodes the pixels on first use."""
    try:
        return Image.open(BytesIO(content), formats=IMAGE_FORMATS)
    except Image.DecompressionBombError:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE) from None
    except (OSError, ValueError):
        raise UnreadableBillError(
            "This file isn't a JPEG, PNG or WebP picture.", UnreadableReason.UNSUPPORTED_IMAGE
        ) from None


def decode_to_grayscale(image: Image.Image) -> Image.Image:
    try:
        upright_image = ImageOps.exif_transpose(image)
    except (OSError, SyntaxError, ValueError):
        raise UnreadableBillError(
            "This picture is damaged.", UnreadableReason.CORRUPT_IMAGE
        ) from None
    if upright_image.has_transparency_data:
        background = Image.new("RGBA", upright_image.size, "white")
        upright_image = Image.alpha_composite(background, upright_image.convert("RGBA"))
    return upright_image.convert("L")


def join_strips(strips: Sequence[Image.Image]) -> Image.Image:
    """Stack the strips from top to bottom, scaled to the narrowest one."""
    width = min(strip.width for strip in strips)
    heights = [max(1, round(strip.height * width / strip.width)) for strip in strips]
    joined_image = Image.new("L", (width, sum(heights)))
    top = 0
    for strip, height in zip(strips, heights, strict=True):
        joined_image.paste(strip.resize((width, height)), (0, top))
        top += height
    return joined_image


def open_images(contents: Sequence[bytes]) -> list[Image.Image]:
    images = [open_image(content) for content in contents]
    if sum(image.width * image.height for image in images) > MAX_TOTAL_PIXELS:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE)
    return images


def decode_pages(images: Sequence[Image.Image], *, is_continuous: bool) -> list[Image.Image]:
    pages = [decode_to_grayscale(image) for image in images]
    return [join_strips(pages)] if is_continuous else pages


def is_blank(page: Image.Image) -> bool:
    levels = [level for level, pixel_count in enumerate(page.histogram()) if pixel_count]
    return levels[-1] - levels[0] < MIN_CONTRAST
