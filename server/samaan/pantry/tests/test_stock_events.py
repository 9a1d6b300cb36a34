from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import permutations
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from samaan.pantry.selectors.replica import list_changed_items
from samaan.pantry.services.stock import record_uses, void_stock_event
from samaan.pantry.tests.factories import (
    add_stock_event,
    call_service,
    create_pantry_item,
    reload_row,
)


def post_event(client, item, **values):
    return client.post("/stock-events", {"id": uuid4(), "itemId": item.id, "kind": "use"} | values)


def test_four_daily_uses_of_14_pieces_leave_10_days(owner, household, owner_client):
    item = create_pantry_item(owner, quantity=14, days_ago=4)

    for days_ago in (3, 2, 1, 0):
        post_event(owner_client, item, delta=-1, at=timezone.now() - timedelta(days=days_ago))

    (row,), _ = list_changed_items(household, since=0)
    assert (row["quantity"], row["daily_rate"]) == (10, 1)
    assert row["run_out_date"] == household.get_local_date() + timedelta(days=10)


def test_three_tenths_less_three_uses_of_a_tenth_is_exactly_zero(owner, owner_client):
    item = create_pantry_item(owner, quantity=0.3, unit="kg")

    for _ in range(3):
        post_event(owner_client, item, delta=-0.1)

    assert reload_row(item).quantity == 0


def test_use_days_follow_the_household_time_zone(owner, time_machine):
    time_machine.move_to(datetime(2027, 1, 10, tzinfo=UTC))
    item = create_pantry_item(owner, days_ago=20)

    # 23:30 on 1 January and 00:30 on 3 January in Asia/Kolkata.
    add_stock_event(owner, item, delta=-1, at=datetime(2027, 1, 1, 18, tzinfo=UTC))
    add_stock_event(owner, item, delta=-1, at=datetime(2027, 1, 2, 19, tzinfo=UTC))

    assert reload_row(item).daily_rate == Decimal("0.5")


def test_corrections_set_the_quantity_and_are_not_consumption(owner):
    item = create_pantry_item(owner, quantity=10, days_ago=9)

    add_stock_event(owner, item, "correction", counted_quantity=6, days_ago=5)
    add_stock_event(owner, item, "correction", counted_quantity=2)

    item = reload_row(item)
    assert (item.quantity, item.daily_rate) == (2, None)


def test_same_count_from_two_members_is_consumed_once(owner, owner_client, member_client):
    item = create_pantry_item(owner, quantity=10)

    first_event = post_event(owner_client, item, countedQuantity=4).json()
    second_event = post_event(member_client, item, countedQuantity=4).json()

    assert (first_event["delta"], second_event["delta"]) == (-6, 0)


def test_stock_check_with_a_stale_quantity_does_not_undo_a_use(owner, member):
    item = create_pantry_item(owner, quantity=10)
    add_stock_event(owner, item, delta=-3)

    add_stock_event(member, item, counted_quantity=10)

    assert reload_row(item).quantity == 7


def test_arrival_order_does_not_change_the_item(owner):
    events = [
        {"kind": "use", "delta": -12, "days_ago": 8},
        {"kind": "correction", "counted_quantity": 5, "days_ago": 6},
        {"kind": "purchase", "delta": 4, "days_ago": 4},
        {"kind": "use", "counted_quantity": 4, "days_ago": 2},
    ]
    outcomes = set()

    for arrival_order in permutations(events):
        item = create_pantry_item(owner, quantity=10, days_ago=9)
        for event in arrival_order:
            add_stock_event(owner, item, **event)
        item = reload_row(item)
        outcomes.add((item.quantity, item.daily_rate))

    assert outcomes == {(4, 1)}


def test_uses_dated_before_the_item_was_created_still_count(owner):
    item = create_pantry_item(owner, quantity=10)

    add_stock_event(owner, item, delta=-1, days_ago=1)
    add_stock_event(owner, item, delta=-1, days_ago=2)

    assert reload_row(item).quantity == 8


def test_voiding_a_count_restores_the_item(owner):
    item = create_pantry_item(owner, quantity=10, days_ago=9)
    count = add_stock_event(owner, item, counted_quantity=2, days_ago=5)
    add_stock_event(owner, item, delta=-1)

    call_service(void_stock_event, owner, id=count.id)

    item = reload_row(item)
    assert (item.quantity, item.daily_rate, item.last_counted_at) == (9, None, None)


def test_late_event_rewrites_only_the_events_after_it(owner):
    item = create_pantry_item(owner, quantity=10, days_ago=9)
    earlier_event = add_stock_event(owner, item, delta=-1, days_ago=8)
    later_event = add_stock_event(owner, item, delta=-1)

    with CaptureQueriesContext(connection) as queries:
        add_stock_event(owner, item, delta=-1, days_ago=1)

    statements = "".join(query["sql"] for query in queries).replace("-", "")
    assert later_event.id.hex in statements
    assert earlier_event.id.hex not in statements


def test_usual_use_quantity_is_the_median_of_recent_uses(owner):
    item = create_pantry_item(owner, quantity=50)

    for delta in (-2, -2, -9):
        add_stock_event(owner, item, delta=delta)

    assert reload_row(item).usual_use_quantity == 2


def test_event_in_another_unit_is_converted(owner, owner_client):
    item = create_pantry_item(owner, quantity=1, unit="kg")

    event = post_event(owner_client, item, delta=-250, unit="g").json()

    assert event["quantityAfter"] == 0.75


def test_repeated_request_has_one_effect(owner, owner_client):
    item = create_pantry_item(owner, quantity=10)
    event_id = uuid4()

    responses = [post_event(owner_client, item, id=event_id, delta=-1) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert reload_row(item).quantity == 9


def test_future_time_is_capped_at_now(owner, owner_client):
    item = create_pantry_item(owner)

    event = post_event(owner_client, item, delta=-1, at="9999-01-01T00:00:00Z").json()

    assert datetime.fromisoformat(event["at"]) <= timezone.now()


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({}, "delta"),
        ({"delta": 0}, "delta"),
        ({"delta": 1}, "delta"),
        ({"delta": -100_000}, "delta"),
        ({"delta": -1, "countedQuantity": 1}, "delta"),
        ({"kind": "purchase", "delta": -1}, "delta"),
        ({"kind": "purchase", "countedQuantity": 1}, "delta"),
        ({"countedQuantity": -1}, "countedQuantity"),
        ({"delta": -1, "at": "0001-01-01T00:00:00Z"}, "at"),
    ],
)
def test_invalid_event_gets_a_field_message(owner, owner_client, values, field):
    response = post_event(owner_client, create_pantry_item(owner), **values)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_another_households_item_is_not_found(owner, other_household_client):
    item = create_pantry_item(owner)

    assert post_event(other_household_client, item, delta=-1).status_code == 404


def test_another_households_event_id_is_a_conflict(owner, other_household_owner, owner_client):
    other_event = create_pantry_item(other_household_owner).stock_events.get()

    response = post_event(owner_client, create_pantry_item(owner), id=other_event.id, delta=-1)

    assert response.status_code == 409


def test_recipe_uses_of_one_item_add_up(owner):
    item = create_pantry_item(owner, quantity=1, unit="kg")
    use = {"item_id": item.id, "quantity": Decimal(200), "unit": "g"}

    call_service(record_uses, owner, [use | {"id": uuid4()}, use | {"id": uuid4()}])

    assert reload_row(item).quantity == Decimal("0.6")
