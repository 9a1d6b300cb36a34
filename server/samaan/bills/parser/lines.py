"""Turns a table's items into lines whose prices are still to be reconciled."""

from dataclasses import dataclass

from samaan.bills.parser.figures import read_figures
from samaan.bills.parser.header import Header
from samaan.bills.parser.items import Item
from samaan.bills.parser.labels import Label, classify_label
from samaan.bills.parser.names import clean_name, split_count
from samaan.bills.parser.quantities import compute_quantity
from samaan.catalog.units import PackSize


@dataclass(frozen=True)
class DraftLine:
    name: str
    size: PackSize
    # Possible prices in paise, the likeliest first. A discount's are negative.
    price_options: list[int]
    # False for a fee or discount inside the table.
    is_goods: bool
    # Whether quantity × rate gives the likeliest price.
    is_verified: bool
    confidence: float


def build_line(item: Item, header: Header | None) -> DraftLine:
    name, count_in_name = split_count(
        clean_name(" ".join(row.name for row in item.rows)), has_header=header is not None
    )
    figures = read_figures(item, header)
    label = classify_label(name)
    is_discount = label == Label.DISCOUNT or item.amount.is_negative
    return DraftLine(
        name=name,
        size=compute_quantity(name, count_in_name, figures),
        price_options=[-paise if is_discount else paise for paise in figures.price_options],
        is_goods=not is_discount and Label.FEE not in (label, item.priced_row.label),
        is_verified=figures.is_verified,
        confidence=item.amount.word.confidence,
    )
