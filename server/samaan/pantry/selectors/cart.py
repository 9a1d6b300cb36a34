from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from samaan.core.errors import NotFoundError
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
    line = CartLine.objects.select_related("item").filter(household=household, pk=line_id).first()
    if line is None:
        raise NotFoundError("This isn't in your cart.", code="line_not_found")
    return follow_merges(line)


def find_duplicate_line(item: PantryItem, added_at: datetime) -> CartLine | None:
    """Return the line of `item` that was bought after `added_at`, or else its open line."""
    lines = CartLine.objects.filter(IS_OPEN | Q(bought_at__gt=added_at), item=item)
    return lines.order_by("bought_at").first()
