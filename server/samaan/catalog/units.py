"""Quantity limits and unit conversion."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from samaan.catalog.choices import Unit

MIN_QUANTITY = Decimal("0.001")
MAX_QUANTITY = Decimal(99_999)

BASE_UNIT_AND_FACTOR: dict[str, tuple[Unit, int]] = {
    Unit.PIECE: (Unit.PIECE, 1),
    Unit.GRAM: (Unit.GRAM, 1),
    Unit.KILOGRAM: (Unit.GRAM, 1000),
    Unit.MILLILITRE: (Unit.MILLILITRE, 1),
    Unit.LITRE: (Unit.MILLILITRE, 1000),
}


@dataclass(frozen=True, slots=True)
class PackSize:
    """The contents of one pack. `quantity` is above zero."""

    quantity: Decimal
    unit: str


def round_quantity(quantity: Decimal) -> Decimal:
    return quantity.quantize(MIN_QUANTITY, ROUND_HALF_UP)


def get_conversion_factor(from_unit: str, to_unit: str) -> Decimal | None:
    from_base_unit, from_factor = BASE_UNIT_AND_FACTOR[from_unit]
    to_base_unit, to_factor = BASE_UNIT_AND_FACTOR[to_unit]
    return Decimal(from_factor) / to_factor if from_base_unit == to_base_unit else None


def convert_quantity(
    quantity: Decimal, from_unit: str, to_unit: str, pack_size: PackSize | None = None
) -> Decimal | None:
    """Return `quantity` in `to_unit` to three places, or None if the units do not convert.

    Pieces convert to mass or volume only through `pack_size`. Mass never converts to volume.
    """
    if factor := get_conversion_factor(from_unit, to_unit):
        return round_quantity(quantity * factor)
    if pack_size is None:
        return None
    if from_unit == Unit.PIECE and (factor := get_conversion_factor(pack_size.unit, to_unit)):
        return round_quantity(quantity * pack_size.quantity * factor)
    if to_unit == Unit.PIECE and (factor := get_conversion_factor(from_unit, pack_size.unit)):
        return round_quantity(quantity * factor / pack_size.quantity)
    return None
