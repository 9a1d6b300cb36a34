"""The pantry's rows of the change feed.

They are built from `.values()`, because a serializer takes several times the budget of a first
sync. serializers/replica.py describes the same shapes, and a test compares the two.
"""

from decimal import Decimal
from functools import cache
from typing import Any

from django.db.models import F
from django.utils import timezone

from samaan.catalog.images import get_product_image_url
from samaan.catalog.units import MAX_QUANTITY
from samaan.households.models import Household
from samaan.pantry.forecast import get_days_left, get_run_out_date
from samaan.pantry.models import CartLine, PantryItem
from samaan.pantry.models.cart import RECENT_PURCHASE_PERIOD

Row = dict[str, Any]

SHARED_COLUMNS = ["id", "name", "category", "image_key", "quantity", "unit", "is_deleted"]
ITEM_COLUMNS = [
    *SHARED_COLUMNS,
    "product_id",
    "barcodes",
    "low_threshold",
    "pack_quantity",
    "pack_unit",
    "best_before_date",
    "usual_duration_days",
    "daily_rate",
    "usual_use_quantity",
    "usual_purchase_quantity",
    "purchase_interval_days",
    "last_purchase_date",
    "next_purchase_date",
    "last_price_paise",
    "last_price_quantity",
    "last_stock_event_at",
    "last_counted_at",
    "stock_check_requested_at",
    "updated_at",
    "is_suggested",
    "suggestion_reason",
]
LINE_COLUMNS = [
    *SHARED_COLUMNS,
    "item_id",
    "source",
    "status",
    "added_by",
    "created_at",
    "bought_by",
    "bought_at",
]


def build_suggestion_row(item: Row, reason: str, *, is_deleted: bool) -> Row:
    return {
        "id": item["id"],
        "item_id": item["id"],
        "reason": reason,
        "days_left": get_days_left(item["quantity"], item["daily_rate"]),
        "purchase_interval_days": item["purchase_interval_days"],
        "quantity": min(item["usual_purchase_quantity"] or Decimal(1), MAX_QUANTITY),
        "unit": item["unit"],
        "is_deleted": is_deleted,
    }


def list_changed_items(household: Household, since: int) -> tuple[list[Row], list[Row]]:
    """Return the item rows and the suggestion rows that changed after the cursor `since`."""
    items = PantryItem.objects.filter(household=household, change_sequence__gt=since)
    if since == 0:
        items = items.filter(is_deleted=False)
    item_rows: list[Row] = list(
        items.values(*ITEM_COLUMNS, brand=F("product__brand"), aliases=F("product__aliases"))
    )
    suggestion_rows = []
    today = household.get_local_date()
    get_image_url = cache(get_product_image_url)
    for row in item_rows:
        pack_size = {"quantity": row.pop("pack_quantity"), "unit": row.pop("pack_unit")}
        row["pack_size"] = pack_size if pack_size["quantity"] else None
        row["brand"] = row["brand"] or None
        row["aliases"] = row["aliases"] or []
        row["image_url"] = get_image_url(row["image_key"])
        row["run_out_date"] = get_run_out_date(row["quantity"], row["daily_rate"], today)
        is_suggested, reason = row.pop("is_suggested"), row.pop("suggestion_reason")
        if is_suggested or (reason and since > 0):
            suggestion_rows.append(build_suggestion_row(row, reason, is_deleted=not is_suggested))
    return item_rows, suggestion_rows


def add_image_url(row: Row) -> Row:
    return {**row, "image_url": get_product_image_url(row["image_key"])}


def get_line_row(line: CartLine) -> Row:
    return add_image_url({column: line.serializable_value(column) for column in LINE_COLUMNS})


def list_changed_lines(household: Household, since: int) -> list[Row]:
    lines = CartLine.objects.filter(household=household, change_sequence__gt=since)
    if since == 0:
        min_bought_at = timezone.now() - RECENT_PURCHASE_PERIOD
        lines = lines.filter(is_deleted=False).exclude(bought_at__lt=min_bought_at)
    return [add_image_url(row) for row in lines.values(*LINE_COLUMNS)]
