"""Write primitives that items, cart lines and stock events share."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, TypeVar

from django.db.models import Model

from samaan.pantry.models.items import GroceryRow

AnyModel = TypeVar("AnyModel", bound=Model)


def resolve_field_writes(
    row: GroceryRow, values: dict[str, Any], occurred_at: datetime
) -> dict[str, Any]:
    """Return the `values` that no later write has superseded, and record their time on `row`."""
    timestamp = occurred_at.timestamp()
    winning_values = {
        name: value
        for name, value in values.items()
        if timestamp >= row.field_timestamps.get(name, timestamp)
    }
    row.field_timestamps.update(dict.fromkeys(winning_values, timestamp))
    return winning_values


def upsert_rows(model: type[AnyModel], rows: Iterable[AnyModel]) -> None:
    """Insert or update `rows` in one statement. The caller has checked who owns each id."""
    field_names = [field.name for field in model._meta.fields if not field.primary_key]
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=["pk"], update_fields=field_names
    )
