from datetime import timedelta

import pytest
from django.utils import timezone

from samaan.pantry.tests.factories import add_cart_line, create_pantry_item, reload_row
from samaan.sync.tests.client import build_operation, build_use, get_statuses, post_operations

HOUR = timedelta(hours=1)
YEAR = timedelta(days=365)


@pytest.fixture
def item(owner):
    return create_pantry_item(owner, days_ago=1)


def send_edit(client, item, *, age=timedelta(), clock_skew=timedelta(), **fields):
    occurred_at = timezone.now() + clock_skew - age
    operation = build_operation("update_item", occurred_at, id=item.id, **fields)
    post_operations(client, operation, clock_skew=clock_skew)


def test_last_write_wins_for_each_field_separately(item, owner_client, member_client):
    send_edit(owner_client, item, name="Later name")

    send_edit(member_client, item, age=HOUR, name="Earlier name", lowThreshold=4)

    item = reload_row(item)
    assert (item.name, item.low_threshold) == ("Later name", 4)


def test_later_edit_beats_a_clock_a_year_ahead(item, owner_client, member_client):
    send_edit(owner_client, item, age=HOUR, clock_skew=YEAR, name="Earlier name")

    send_edit(member_client, item, name="Later name")

    assert reload_row(item).name == "Later name"


def test_later_edit_wins_from_a_clock_a_year_behind(item, owner_client, member_client):
    send_edit(owner_client, item, age=HOUR, name="Earlier name")

    send_edit(member_client, item, clock_skew=-YEAR, name="Later name")

    assert reload_row(item).name == "Later name"


def test_stock_event_is_dated_on_the_servers_clock(item, owner_client, time_machine):
    now = timezone.now()
    time_machine.move_to(now, tick=False)

    post_operations(owner_client, build_use(item, now + YEAR - HOUR), clock_skew=YEAR)

    assert item.stock_events.get(kind="use").at == now - HOUR


def test_untick_wins_over_the_tick_of_a_slow_request(owner, item, owner_client):
    line = add_cart_line(owner, item)
    ticked_at = timezone.now() - timedelta(seconds=20)
    unticked_at = ticked_at + timedelta(seconds=1)
    tick = build_operation("update_cart_line", ticked_at, id=line.id, status="bought")
    untick = build_operation("update_cart_line", unticked_at, id=line.id, status="open")

    post_operations(owner_client, tick, sentAt=ticked_at)
    post_operations(owner_client, untick)

    assert reload_row(line).status == "open"


def test_three_lines_ticked_during_a_slow_sync_all_stay_ticked(owner, owner_client):
    lines = [add_cart_line(owner) for _ in range(3)]
    ticks = [build_operation("update_cart_line", id=line.id, status="bought") for line in lines]
    post_operations(owner_client, ticks[0])

    changes = post_operations(owner_client, *ticks).json()["changes"]

    assert [line["status"] for line in changes["cartLines"]] == ["bought"] * 3


@pytest.mark.parametrize("occurred_at", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])
def test_operations_with_an_extreme_time_are_applied(item, owner_client, occurred_at):
    responses = [
        post_operations(owner_client, build_use(item) | {"occurredAt": occurred_at})
        for _ in range(2)
    ]

    assert [get_statuses(response) for response in responses] == [["applied"], ["applied"]]
    assert reload_row(item).quantity == 8
