"""Write primitives that items, cart lines and stock events share."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model

from samaan.households.changes import HouseholdChange
from samaan.pantry.errors import DuplicateIdError
from samaan.pantry.models.items import GroceryRow

AnyModel = TypeVar("AnyModel", bound=Model)


def find_created_row(
    change: HouseholdChange, model: type[AnyModel], row_id: UUID
) -> AnyModel | None:
    """Return the row that an earlier attempt created; raise a 409 if it is another household's."""
    rows = model._default_manager.filter(pk=row_id)
    if not rows.exists():
        return None
    row = rows.filter(household=change.household).first()
    if row is None:
        raise DuplicateIdError
    return row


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
