"""Reads and validates a third-party dataset: barcodes.csv, credits.csv and the photos."""

import hashlib
import io
import re
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from PIL import Image

from samaan.catalog.barcodes import is_in_store_barcode
from samaan.catalog.csv_files import Record, Row, get_required_value, read_records
from samaan.catalog.images import get_photo
from samaan.catalog.photo_store import DIGEST_LENGTH, IMAGE_STEM_PATTERN, Photo
from samaan.catalog.product_files import parse_barcode_cell

BARCODE_COLUMNS = ("barcode", "name", "brand", "pack_size", "source_category")
CREDIT_COLUMNS = ("file", "subject", "author", "license", "source_url")


@dataclass(frozen=True, slots=True)
class DatasetProduct:
    code: str
    name: str
    brand: str
    pack_size_text: str
    source_category: str


@dataclass(frozen=True, slots=True)
class Dataset:
    products: list[DatasetProduct]
    content_by_photo: dict[Photo, bytes]


def parse_product_row(row: Row) -> DatasetProduct:
    code = parse_barcode_cell(row)
    if is_in_store_barcode(code):
        raise ValueError(f"barcode {row['barcode']!r} is an in-store code, not a product's")
    name = get_required_value(row, "name")
    return DatasetProduct(code, name, row["brand"], row["pack_size"], row["source_category"])


def parse_credit_row(directory: Path, row: Row) -> tuple[Photo, bytes]:
    file_name = row["file"]
    if not re.fullmatch(rf"{IMAGE_STEM_PATTERN}\.webp", file_name):
        raise ValueError(f"file must be products/KEY.webp or recipes/KEY.webp, got {file_name!r}")
    if not row["source_url"].startswith(("https://", "http://")):
        raise ValueError(f"source_url must be an HTTP or HTTPS URL, got {row['source_url']!r}")
    path = directory / file_name
    try:
        content = path.read_bytes()
    except OSError as error:
        raise ValueError(f"{file_name}: {error.strerror}") from error
    photo = Photo(
        collection=path.parent.name,
        image_key=path.stem,
        digest=hashlib.sha256(content).hexdigest()[:DIGEST_LENGTH],
        subject=get_required_value(row, "subject"),
        author=get_required_value(row, "author"),
        license=get_required_value(row, "license"),
        source_url=row["source_url"],
    )
    if photo != get_photo(photo.collection, photo.image_key):
        validate_webp(file_name, content)
    return photo, content


def validate_webp(file_name: str, content: bytes) -> None:
    try:
        Image.open(io.BytesIO(content), formats=["WEBP"]).load()
    except (OSError, Image.DecompressionBombError) as error:
        raise ValueError(f"{file_name} is not a readable WebP image") from error


def reject_duplicates(
    get_key: Callable[[Row], str], parse_row: Callable[[Row], Record]
) -> Callable[[Row], Record]:
    seen_keys: set[str] = set()

    def parse_unique_row(row: Row) -> Record:
        key = get_key(row)
        if key in seen_keys:
            raise ValueError(f"{key!r} is already on an earlier line")
        seen_keys.add(key)
        return parse_row(row)

    return parse_unique_row


def read_dataset(directory: Path) -> Dataset:
    """Raise DataFileError, which names the file and line of each malformed row."""
    products = read_records(
        directory / "barcodes.csv",
        BARCODE_COLUMNS,
        reject_duplicates(parse_barcode_cell, parse_product_row),
    )
    photos = read_records(
        directory / "credits.csv",
        CREDIT_COLUMNS,
        reject_duplicates(lambda row: row["file"], partial(parse_credit_row, directory)),
    )
    return Dataset(products, dict(photos))
