"""Creates pantry rows through the real services."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from samaan.households.changes import begin_change
from samaan.pantry.services.bills import stock_bill_lines
from samaan.pantry.services.cart import create_cart_line, update_cart_line
from samaan.pantry.services.items import create_item
from samaan.pantry.services.stock import create_stock_event

QUANTITY_FIELD_NAMES = {"quantity", "low_threshold", "delta", "counted_quantity"}


def call_service(service, actor, *arguments, days_ago=0, **values):
    """Run `service` in its own change, as if `actor` had acted `days_ago` days ago."""
    for name in QUANTITY_FIELD_NAMES & values.keys():
        values[name] = Decimal(str(values[name]))
    with begin_change(actor.household_id) as change:
        occurred_at = change.occurred_at - timedelta(days=days_ago)
        return service(replace(change, occurred_at=occurred_at), actor, *arguments, **values)


def create_pantry_item(actor, **values):
    defaults = {"id": uuid4(), "name": "Eggs", "category": "dairy", "unit": "pc", "quantity": 10}
    return call_service(create_item, actor, **defaults | values)


def add_stock_event(actor, item, kind="use", **values):
    return call_service(create_stock_event, actor, id=uuid4(), item_id=item.id, kind=kind, **values)


def add_cart_line(actor, item=None, **values):
    defaults = {"id": uuid4(), "name": "Candles", "quantity": 2, "unit": "pc", "source": "manual"}
    if item is not None:
        defaults |= {"item_id": item.id, "name": item.name, "unit": item.unit}
    return call_service(create_cart_line, actor, **defaults | values)


def set_line_status(actor, line, status, **values):
    call_service(update_cart_line, actor, id=line.id, status=status, **values)


def reload_row(row):
    return type(row).objects.get(pk=row.pk)


def build_bill_line(name, quantity=1, unit="pc", **values):
    line = {"name": name, "quantity": Decimal(str(quantity)), "unit": unit, "price_paise": 10_000}
    return line | {"add_to_pantry": True} | values


def stock_lines(actor, *lines, days_ago=0, bill_age_days=0):
    """Save, `days_ago` days ago, a bill that was then `bill_age_days` days old."""
    bill_date = actor.household.get_local_date() - timedelta(days=days_ago + bill_age_days)
    return call_service(stock_bill_lines, actor, lines, bill_date, days_ago=days_ago)
