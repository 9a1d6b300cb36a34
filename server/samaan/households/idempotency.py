"""Makes a repeated create harmless: the client generates the id of each row that it creates."""

from typing import TypeVar
from uuid import UUID

from django.db.models import Model

from samaan.core.errors import ConflictError
from samaan.core.queries import get_or_none
from samaan.households.changes import HouseholdChange

HouseholdRow = TypeVar("HouseholdRow", bound=Model)


class DuplicateIdError(ConflictError):
    def __init__(self) -> None:
        super().__init__("This couldn't be saved. Try again.", code="id_conflict", field="id")


def find_created_row(
    change: HouseholdChange, model: type[HouseholdRow], row_id: UUID
) -> HouseholdRow | None:
    """Return the row that an earlier attempt created; raise a 409 if it is another household's."""
    row = get_or_none(model._default_manager.filter(pk=row_id))
    if row and row.serializable_value("household") != change.household.id:
        raise DuplicateIdError
    return row
