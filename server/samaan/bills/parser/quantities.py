"""Computes what enters the pantry: 2 of "Toor Dal 500 g" is 1 kg."""

from decimal import Decimal

from samaan.bills.parser.figures import Figures
from samaan.bills.parser.knowledge import compile_phrases, load_data
from samaan.catalog.choices import Unit
from samaan.catalog.pack_size import UNIT_SIZE_BY_SPELLING, parse_pack_size
from samaan.catalog.units import MAX_QUANTITY, MIN_QUANTITY, PackSize, round_quantity

ONE_PIECE = PackSize(Decimal(1), Unit.PIECE)
ONE_KILOGRAM = PackSize(Decimal(1), Unit.KILOGRAM)
LARGER_UNITS: dict[str, Unit] = {Unit.GRAM: Unit.KILOGRAM, Unit.MILLILITRE: Unit.LITRE}
LARGER_UNIT_RATIO = 1000
SIZE_BY_PHRASE_PATTERN = {
    compile_phrases([phrase]): size for phrase, size in load_data("units")["size_phrases"].items()
}


def multiply_size(size: PackSize, count: Decimal) -> PackSize:
    quantity, unit = size.quantity * count, size.unit
    if unit in LARGER_UNITS and quantity >= LARGER_UNIT_RATIO:
        quantity, unit = quantity / LARGER_UNIT_RATIO, LARGER_UNITS[unit]
    if not MIN_QUANTITY <= quantity <= MAX_QUANTITY:
        return ONE_PIECE
    return PackSize(round_quantity(quantity), unit)


def replace_size_phrases(name: str) -> str:
    for pattern, size in SIZE_BY_PHRASE_PATTERN.items():
        name = pattern.sub(size, name)
    return name


def compute_quantity(name: str, count_in_name: int | None, figures: Figures) -> PackSize:
    pack_size = parse_pack_size(replace_size_phrases(name)).pack_size
    billed = figures.quantity
    if billed is None or count_in_name:
        count = count_in_name or figures.inferred_count
        # In "Rice 5 kg @ 60 = 300" the size is the quantity that the rate was multiplied by.
        is_size_counted = not count_in_name and pack_size and pack_size.quantity == count
        return multiply_size(pack_size or ONE_PIECE, Decimal(1 if is_size_counted else count))

    billed_unit = UNIT_SIZE_BY_SPELLING.get(billed.suffix.lower().rstrip("."))
    if billed_unit and billed_unit != ONE_PIECE:
        return multiply_size(billed_unit, billed.value)
    is_weighed = billed.value % 1 != 0
    if is_weighed and (pack_size is None or pack_size.unit != Unit.LITRE):
        return multiply_size(ONE_KILOGRAM, billed.value)
    is_loose = bool({"loose", "kg"} & set(name.lower().replace("/", " ").split()))
    return multiply_size(pack_size or (ONE_KILOGRAM if is_loose else ONE_PIECE), billed.value)
