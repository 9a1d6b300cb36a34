from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from samaan.core.errors import NotFoundError
from samaan.core.queries import get_or_none
from samaan.households.models import Household
from samaan.pantry.choices import CartLineStatus
from samaan.pantry.models import CartLine, PantryItem

IS_OPEN = Q(status=CartLineStatus.OPEN, is_deleted=False)


def get_open_lines(*items: PantryItem) -> QuerySet[CartLine]:
    return CartLine.objects.filter(IS_OPEN, item__in=[item for item in items if item.has_open_line])


def follow_merges(line: CartLine) -> CartLine:
    while line.merged_into is not None:
        line = line.merged_into
    return line


def get_surviving_line(household: Household, line_id: UUID) -> CartLine:
    lines = CartLine.objects.select_related("item")
    line = get_or_none(lines.filter(household=household, pk=line_id))
    if line is None:
        raise NotFoundError("This isn't in your cart.", code="line_not_found")
    return follow_merges(line)


def find_duplicate_line(item: PantryItem, added_at: datetime) -> CartLine | None:
    """Return the line of `item` that was bought after `added_at`, or else its open line."""
    lines = CartLine.objects.filter(IS_OPEN | Q(bought_at__gt=added_at), item=item)
    line_id = lines.order_by("bought_at").values_list("id", flat=True).first()
    return CartLine.objects.get(pk=line_id) if line_id else None
