from datetime import timedelta

import pytest
from django.utils import timezone

from samaan.pantry.models import PantryItem, StockEvent
from samaan.pantry.tests.factories import add_cart_line, create_pantry_item, reload_row
from samaan.sync.tests.client import (
    build_create_item,
    build_operation,
    build_use,
    generate_id,
    get_statuses,
    post_operations,
)


def test_batch_returns_its_results_with_the_changed_rows(owner_client):
    operation = build_create_item(name="Poha")

    body = post_operations(owner_client, operation).json()

    assert body["results"] == [{"id": operation["id"], "status": "applied"}]
    assert [item["name"] for item in body["changes"]["pantryItems"]] == ["Poha"]


def test_two_offline_uses_both_count(owner, owner_client, member_client):
    item = create_pantry_item(owner, quantity=10, days_ago=1)

    post_operations(owner_client, build_use(item, timezone.now() - timedelta(hours=1)))
    post_operations(member_client, build_use(item, timezone.now() - timedelta(hours=2)))

    assert reload_row(item).quantity == 8


def test_repeated_operation_is_not_applied_again(owner, owner_client, member_client):
    item = create_pantry_item(owner)
    operation = build_operation("update_item", id=item.id, name="First")
    post_operations(owner_client, operation)
    post_operations(member_client, build_operation("update_item", id=item.id, name="Second"))

    response = post_operations(owner_client, operation, sentAt=operation["occurredAt"])

    assert get_statuses(response) == ["applied"]
    assert reload_row(item).name == "Second"


def test_repeated_batch_gets_the_same_response(owner_client):
    operation = build_create_item()
    first_body = post_operations(owner_client, operation).json()

    assert post_operations(owner_client, operation).json() == first_body


def test_operation_repeated_within_a_batch_has_one_effect(owner, owner_client):
    item = create_pantry_item(owner, quantity=10)
    operation = build_use(item)

    response = post_operations(owner_client, operation, operation)

    assert get_statuses(response) == ["applied", "applied"]
    assert reload_row(item).quantity == 9


def test_repeat_of_a_rejected_operation_gets_the_first_result(owner_client):
    item_id = generate_id()
    operation = build_operation("update_item", id=item_id, name="Poha")
    first_results = post_operations(owner_client, operation).json()["results"]
    post_operations(owner_client, build_create_item(id=item_id))

    results = post_operations(owner_client, operation).json()["results"]

    assert results == first_results
    assert results[0]["error"]["code"] == "item_not_found"


@pytest.mark.parametrize(
    "malformed_operation",
    [
        None,
        "create_item",
        [],
        {},
        build_create_item() | {"id": ["list"]},
        build_create_item() | {"type": "unknown"},
        build_create_item() | {"occurredAt": "yesterday"},
        build_create_item() | {"payload": None},
        build_create_item(name="a\x00b"),
        build_create_item(unit="\x00"),
        build_create_item(quantity=1e300),
        build_create_item(productId=generate_id()),
    ],
)
def test_malformed_operation_is_rejected_alone(owner_client, malformed_operation):
    response = post_operations(
        owner_client, build_create_item(), malformed_operation, build_create_item()
    )

    assert get_statuses(response) == ["applied", "rejected", "applied"]
    assert PantryItem.objects.count() == 2


@pytest.mark.parametrize("quantity", [0, -1, 100_000])
def test_quantity_out_of_range_gets_a_field_message(owner_client, quantity):
    response = post_operations(owner_client, build_create_item(quantity=quantity))

    assert list(response.json()["results"][0]["error"]["fields"]) == ["quantity"]


def test_rejected_operation_leaves_no_partial_write(owner, owner_client):
    item = create_pantry_item(owner, quantity=2, unit="kg")
    operation = build_operation("update_item", id=item.id, unit="g", productId=generate_id())

    post_operations(owner_client, operation)

    assert (reload_row(item).unit, StockEvent.objects.get().delta) == ("kg", 2)


def test_operations_cannot_reach_another_households_rows(owner, other_household_client):
    item = create_pantry_item(owner)
    line = add_cart_line(owner, item)
    line_fields = {"name": "Eggs", "quantity": 1, "unit": "pc", "source": "manual"}
    operations = [
        build_create_item(id=item.id),
        build_operation("update_item", id=item.id, name="Renamed"),
        build_operation("delete_item", id=item.id),
        build_use(item),
        build_operation("void_stock_event", id=StockEvent.objects.get().id),
        build_operation("create_cart_line", id=line.id, **line_fields),
        build_operation("create_cart_line", id=generate_id(), itemId=item.id, **line_fields),
        build_operation("update_cart_line", id=line.id, status="bought"),
        build_operation("delete_cart_line", id=line.id),
        build_operation("stock_cart_line", id=line.id, itemId=generate_id()),
        build_operation("dismiss_suggestion", itemId=item.id),
    ]

    response = post_operations(other_household_client, *operations)

    assert get_statuses(response) == ["rejected"] * len(operations)


def test_batch_of_201_operations_is_refused(owner_client):
    response = post_operations(owner_client, *(build_create_item() for _ in range(201)))

    assert response.status_code == 422
    assert not PantryItem.objects.exists()


def test_batch_for_another_household_is_refused_unapplied(owner_client):
    response = post_operations(owner_client, build_create_item(), householdId=generate_id())

    assert (response.status_code, response.json()["code"]) == (409, "resync_required")
    assert not PantryItem.objects.exists()
