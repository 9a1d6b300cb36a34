"""Turns a crowd-entered dataset row into a catalog product, through the matcher."""

import re
import string

from samaan.catalog.choices import Unit
from samaan.catalog.classification import get_unbranded_product, match_product
from samaan.catalog.dataset.files import DatasetProduct
from samaan.catalog.index import CatalogIndex
from samaan.catalog.matching.tokens import split_tokens
from samaan.catalog.models import MAX_NAME_LENGTH
from samaan.catalog.pack_size import parse_pack_size
from samaan.catalog.product_files import BarcodeRecord, ProductRecord

COMPANY_NAME_PATTERN = re.compile(r"\b(?:limited|ltd|pvt|inc|llp)\b", re.IGNORECASE)


def format_display_name(name: str, brand: str) -> str:
    """Start the name with its brand, as curated names do, and capitalise a single-case name."""
    is_brand_in_name = "".join(split_tokens(brand)[:1]) in "".join(split_tokens(name))
    parts = [name] if is_brand_in_name or COMPANY_NAME_PATTERN.search(brand) else [brand, name]
    capitalised_parts = (
        string.capwords(part) if part.islower() or (part.isupper() and " " in part) else part
        for part in parts
    )
    return " ".join(capitalised_parts)[:MAX_NAME_LENGTH].rstrip()


def convert_product(
    index: CatalogIndex, source: DatasetProduct
) -> tuple[ProductRecord, BarcodeRecord]:
    parsed_name = parse_pack_size(source.name)
    pack_size = parse_pack_size(source.pack_size_text).pack_size or parsed_name.pack_size
    name = format_display_name(parsed_name.name, source.brand)
    match = match_product(index, name)
    generic_product = get_unbranded_product(index, match.product) if match.product else None
    if generic_product is None and source.source_category:
        category_match = match_product(index, source.source_category)
        match = category_match if category_match.product else match
    pack_unit = pack_size.unit if pack_size else Unit.PIECE
    product = ProductRecord(
        slug=f"gtin-{source.code}",
        name=name,
        brand=source.brand[:MAX_NAME_LENGTH],
        category=match.category,
        default_unit=generic_product.default_unit if generic_product else pack_unit,
        image_key=match.image_key,
        generic_product_id=generic_product.id if generic_product else None,
    )
    return product, BarcodeRecord(source.code, product.slug, pack_size)
