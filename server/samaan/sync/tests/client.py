"""Builds and sends sync requests as the app does."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

RECEIVE_TIMEOUT_SECONDS = 20


def generate_id():
    return str(uuid4())


def build_operation(operation_type, occurred_at=None, /, **payload):
    return {
        "id": generate_id(),
        "type": operation_type,
        "occurredAt": (occurred_at or timezone.now()).isoformat(),
        "payload": payload,
    }


def build_create_item(occurred_at=None, /, **payload):
    defaults = {"id": generate_id(), "name": "Eggs", "category": "dairy", "unit": "pc"}
    return build_operation("create_item", occurred_at, **defaults | {"quantity": 10} | payload)


def build_use(item, occurred_at=None, /, **payload):
    defaults = {"id": generate_id(), "itemId": str(item.id), "kind": "use", "delta": -1}
    return build_operation("create_stock_event", occurred_at, **defaults | payload)


def post_operations(client, *operations, clock_skew=timedelta(), **fields):
    sent_at = (timezone.now() + clock_skew).isoformat()
    return client.post("/sync", {"since": 0, "sentAt": sent_at, "operations": operations} | fields)


def fetch_changes(client, since=0):
    return client.get("/sync", {"since": since}).json()


def get_statuses(response):
    return [result["status"] for result in response.json()["results"]]
