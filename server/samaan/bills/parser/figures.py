"""Reads an item's billed quantity and price from its figures, by quantity × rate = amount."""

import re
from dataclasses import dataclass
from decimal import Decimal

from samaan.bills.parser.arithmetic import TOLERANCE_PAISE
from samaan.bills.parser.header import Column, Header
from samaan.bills.parser.items import Item
from samaan.bills.parser.misread_prices import is_mrp_and_price, list_alternative_paise
from samaan.bills.parser.names import repair_unit
from samaan.bills.parser.numbers import Number, convert_to_paise, parse_number
from samaan.bills.parser.table_rows import MAX_TILL_FIGURE_COUNT
from samaan.bills.parser.table_words import is_weight
from samaan.bills.parser.words import Word

QUANTITY_PATTERN = re.compile(r"[\[|]?(\d{1,4}(?:\.\d{1,3})?|\.\d{1,3}|[lI])\.?([a-zA-Z]{0,5})")
MAX_FIGURE_COUNT = 20
# A larger count is accepted only when arithmetic confirms it.
MAX_COUNT = 50
WEIGHED_TOLERANCE_PAISE = 50


@dataclass(frozen=True)
class BilledQuantity:
    word: Word
    value: Decimal
    # The text after the number, which may be a unit.
    suffix: str


@dataclass(frozen=True)
class Figures:
    quantity: BilledQuantity | None
    # amount ÷ rate, for a row whose quantity was not printed or not read.
    inferred_count: int
    # Possible prices, the likeliest first.
    price_options: list[int]
    is_verified: bool


def list_quantities(words: list[Word]) -> list[BilledQuantity]:
    quantities = []
    for index, word in enumerate(words):
        match = QUANTITY_PATTERN.fullmatch(word.text if word.is_exact else repair_unit(word.text))
        if match and (value := Decimal(1 if match[1] in "lI" else match[1])):
            next_text = words[index + 1].text if index + 1 < len(words) else ""
            quantities.append(BilledQuantity(word, value, match[2] or next_text))
    return quantities


def is_product(quantity: Decimal, rate: Number, amount_paise: int) -> bool:
    """Tills round the amount of a weighed item, some to the rupee."""
    is_weighed = quantity % 1 != 0
    tolerance_paise = WEIGHED_TOLERANCE_PAISE if is_weighed else min(int(quantity), TOLERANCE_PAISE)
    return abs(convert_to_paise(quantity * rate.value) - amount_paise) <= tolerance_paise


def find_quantity(
    words: list[Word], rates: list[Number], amount: Number, header: Header | None
) -> BilledQuantity | None:
    """Prefer a figure that both stands under the quantity title and multiplies to the amount."""
    quantities = list_quantities(words)
    factors = [
        quantity
        for quantity in quantities
        for rate in rates
        # With a rate of 1, any figure that repeats the amount would pass as the quantity.
        if rate.word is not quantity.word
        and rate.value > 1
        and is_product(quantity.value, rate, amount.paise)
    ]
    if header and header.get_titles(Column.QUANTITY):
        positioned = [
            each for each in quantities if header.find_column(each.word) == Column.QUANTITY
        ]
    else:
        positioned = [each for each in quantities if re.fullmatch(r"\d", each.word.text)]
    plausible = [each for each in quantities if is_weight(each.word)] or [
        each for each in positioned if each.value <= MAX_COUNT or each.suffix.isalpha()
    ]
    # Among many figures, such as tax rates and amounts, some product fits by chance.
    other_factors = factors if len(rates) <= MAX_TILL_FIGURE_COUNT else []
    candidates = [each for each in factors if each in positioned] or other_factors or plausible
    return min(candidates, key=lambda quantity: quantity.value, default=None)


def infer_count(rates: list[Number], amount: Number) -> int | None:
    for rate in reversed(rates):
        count = round(amount.value / rate.value) if rate.value else 0
        if 1 <= count <= MAX_COUNT and is_product(Decimal(count), rate, amount.paise):
            return count
    return None


def is_struck_out_pair(first: Number, second: Number) -> bool:
    """An app shows the struck-out MRP on either side of the price."""
    is_till_row = all(each.has_decimals and not each.has_currency for each in (first, second))
    return not is_till_row and is_mrp_and_price(first.value, second.value)


def read_figures(item: Item, header: Header | None) -> Figures:
    amount = item.amount
    words = [word for row in item.rows for word in row.figures if word != amount.word]
    words = words[-MAX_FIGURE_COUNT:]
    numbers = [number for word in words if (number := parse_number(word))]
    if not header and len(numbers) == len(words) == 1 and is_struck_out_pair(numbers[0], amount):
        price, mrp = sorted([numbers[0], amount], key=lambda number: number.value)
        alternatives = [*list_alternative_paise(price), *list_alternative_paise(mrp)]
        return Figures(None, 1, [price.paise, mrp.paise, *alternatives], is_verified=False)
    if header:
        prefix = [word for row in item.rows for word in row.prefix][:MAX_FIGURE_COUNT]
        words += [word for word in prefix if header.find_column(word) == Column.QUANTITY]
    quantity = find_quantity(words, numbers, amount, header)
    rates = [number for number in numbers if not quantity or number.word is not quantity.word]
    if header and len(rates) > 2:
        rates = [rate for rate in rates if header.find_column(rate.word) == Column.RATE]

    inferred_count = None if quantity else infer_count(rates, amount)
    count = quantity.value if quantity else Decimal(inferred_count or 1)
    if item.priced_row.is_amount_a_rate:
        return Figures(quantity, 1, [convert_to_paise(count * amount.value)], is_verified=False)
    readings = [amount.paise, *list_alternative_paise(amount)]
    verified = [
        paise for paise in readings if any(is_product(count, rate, paise) for rate in rates)
    ]
    products = [convert_to_paise(count * rate.value) for rate in reversed(rates) if rate.value]
    options = [*verified, *readings, *products]
    return Figures(quantity, inferred_count or 1, list(dict.fromkeys(options)), bool(verified))
