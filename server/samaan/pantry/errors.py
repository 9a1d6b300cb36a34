from samaan.catalog.choices import Unit
from samaan.core.errors import InvalidInputError


class UnitConversionError(InvalidInputError):
    """`pack_size_required` when a pack size would allow the conversion, else `unit_mismatch`."""

    def __init__(self, item_name: str, item_unit: str, unit: str, field_prefix: str = "") -> None:
        if Unit.PIECE in (item_unit, unit):
            measured_unit = unit if item_unit == Unit.PIECE else item_unit
            message = f"How many {measured_unit} is one piece of {item_name}?"
            super().__init__(message, code="pack_size_required", field=f"{field_prefix}pack_size")
        else:
            message = f"{item_name} is kept in {item_unit}, which can't be converted to {unit}."
            super().__init__(message, code="unit_mismatch", field=f"{field_prefix}unit")
