"""Turns a table's items into lines whose prices are still to be reconciled."""

from dataclasses import dataclass

from samaan.bills.parser.bill_type import is_product_name
from samaan.bills.parser.figures import read_figures
from samaan.bills.parser.header import Header
from samaan.bills.parser.items import Item
from samaan.bills.parser.labels import Label, classify_label
from samaan.bills.parser.names import clean_name, repair_unit, split_count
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
    # False for text that merely ends in a number, such as "Meet me at 5".
    is_evidently_priced: bool
    confidence: float


def build_line(item: Item, header: Header | None) -> DraftLine:
    text = " ".join(row.name for row in item.rows if row.name)
    name = clean_name(text if item.amount.word.is_exact else repair_unit(text))
    name, count_in_name = split_count(name, has_header=header is not None)
    figures = read_figures(item, header)
    label = classify_label(name)
    is_discount = label == Label.DISCOUNT or item.amount.is_negative
    return DraftLine(
        name=name,
        size=compute_quantity(name, count_in_name, figures),
        price_options=[-paise if is_discount else paise for paise in figures.price_options],
        is_goods=not is_discount and Label.FEE not in (label, item.priced_row.label),
        is_verified=figures.is_verified,
        is_evidently_priced=bool(header or item.amount.is_money or is_product_name(name)),
        confidence=0 if item.priced_row.is_amount_a_rate else item.amount.word.confidence,
    )
