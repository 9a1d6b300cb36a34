from typing import TypeVar

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Model, QuerySet

AnyModel = TypeVar("AnyModel", bound=Model)


def get_or_none(queryset: QuerySet[AnyModel]) -> AnyModel | None:
    """Return the only row of `queryset`. The ordering that first() adds is slow to compile."""
    try:
        return queryset.get()
    except ObjectDoesNotExist:
        return None
