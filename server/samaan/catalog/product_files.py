"""Reads the curated catalog: data/products/<category>.csv and data/barcodes.csv."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache, partial
from pathlib import Path
from uuid import UUID, uuid5

from samaan.catalog.barcodes import InvalidBarcodeError, normalize_barcode
from samaan.catalog.choices import Category, Unit
from samaan.catalog.csv_files import Row, get_required_value, read_records
from samaan.catalog.pack_size import parse_pack_size
from samaan.catalog.units import PackSize

DATA_DIRECTORY = Path(__file__).parent / "data"
PRODUCT_ID_NAMESPACE = UUID("6f1d3c0a-52b7-4e0c-9a44-8c1b7e5d2f90")
PRODUCT_COLUMNS = ("slug", "name", "brand", "generic", "unit", "image", "piece_grams", "aliases")
BARCODE_COLUMNS = ("slug", "barcode", "pack_size")


@dataclass(frozen=True, slots=True)
class ProductRecord:
    slug: str
    name: str
    brand: str
    category: str
    default_unit: str
    image_key: str
    generic_product_id: UUID | None = None
    piece_weight_grams: Decimal | None = None
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class BarcodeRecord:
    code: str
    slug: str
    pack_size: PackSize | None


def get_product_id(slug: str) -> UUID:
    return uuid5(PRODUCT_ID_NAMESPACE, slug)


def parse_product_row(category: Category, row: Row) -> ProductRecord:
    return ProductRecord(
        slug=get_required_value(row, "slug"),
        name=get_required_value(row, "name"),
        brand=row["brand"],
        category=category.value,
        default_unit=Unit(row["unit"]).value,
        image_key=row["image"] or row["slug"],
        generic_product_id=get_product_id(row["generic"]) if row["generic"] else None,
        piece_weight_grams=Decimal(row["piece_grams"]) if row["piece_grams"] else None,
        aliases=tuple(row["aliases"].split("|")) if row["aliases"] else (),
    )


def parse_barcode_cell(row: Row) -> str:
    try:
        return normalize_barcode(row["barcode"])
    except InvalidBarcodeError as error:
        raise ValueError(f"barcode {row['barcode']!r} has a wrong length or check digit") from error


def parse_barcode_row(row: Row) -> BarcodeRecord:
    pack_size = parse_pack_size(row["pack_size"]).pack_size
    return BarcodeRecord(parse_barcode_cell(row), get_required_value(row, "slug"), pack_size)


@cache
def read_curated_products() -> tuple[ProductRecord, ...]:
    return tuple(
        record
        for category in Category
        for record in read_records(
            DATA_DIRECTORY / "products" / f"{category}.csv",
            PRODUCT_COLUMNS,
            partial(parse_product_row, category),
        )
    )


def read_curated_barcodes() -> list[BarcodeRecord]:
    return read_records(DATA_DIRECTORY / "barcodes.csv", BARCODE_COLUMNS, parse_barcode_row)
