from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from samaan.pantry.models import PantryItem
from samaan.pantry.services.suggestions import dismiss_suggestion
from samaan.pantry.tasks import enqueue_weekly_refreshes, refresh_household
from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    call_service,
    create_pantry_item,
    reload_row,
    set_line_status,
)

MONDAY_AT_NINE = datetime(2027, 1, 11, 9, tzinfo=ZoneInfo("Asia/Kolkata"))


@pytest.fixture
def run_beat(time_machine, household):
    """Return a function that runs the periodic task at an instant. It last ran on Tuesday."""

    def run_beat(instant):
        time_machine.move_to(instant.timestamp())
        enqueue_weekly_refreshes()

    run_beat(MONDAY_AT_NINE - timedelta(days=6))
    return run_beat


def get_stock_check_names():
    items = PantryItem.objects.filter(stock_check_requested_at__isnull=False)
    return set(items.values_list("name", flat=True))


@pytest.mark.parametrize(
    ("offset", "is_suggested"),
    [(timedelta(minutes=-1), False), (timedelta(), True), (timedelta(days=2), True)],
    ids=["before nine", "at nine", "after downtime"],
)
def test_job_is_due_from_monday_at_nine_local_time(run_beat, owner, offset, is_suggested):
    item = create_pantry_item(owner, usual_duration_days=10)

    run_beat(MONDAY_AT_NINE + offset)

    assert reload_row(item).is_suggested is is_suggested


def test_job_runs_once_a_week(run_beat, household):
    run_beat(MONDAY_AT_NINE)
    cursor = reload_row(household).change_sequence

    run_beat(MONDAY_AT_NINE + timedelta(days=6))

    assert reload_row(household).change_sequence == cursor


def test_task_delivered_twice_keeps_the_weeks_stock_check(run_beat, owner, household):
    item = create_pantry_item(owner)
    run_beat(MONDAY_AT_NINE)
    requested_at = reload_row(item).stock_check_requested_at

    refresh_household(str(household.id))

    assert reload_row(item).stock_check_requested_at == requested_at


def test_dismissed_suggestion_returns_on_monday(run_beat, owner):
    item = create_pantry_item(owner, quantity=1, low_threshold=2)
    call_service(dismiss_suggestion, owner, item_id=item.id)

    run_beat(MONDAY_AT_NINE)

    assert reload_row(item).is_suggested


def test_stock_check_has_the_five_items_unobserved_for_longest(run_beat, owner):
    for days_ago in range(7):
        create_pantry_item(owner, name=str(days_ago), days_ago=days_ago)

    run_beat(MONDAY_AT_NINE)

    assert get_stock_check_names() == {"2", "3", "4", "5", "6"}


def test_stock_check_prefers_a_perishable_item(run_beat, owner):
    for _ in range(5):
        create_pantry_item(owner, name="Spice", category="spices", days_ago=20)
    create_pantry_item(owner, name="Tomato", category="produce")

    run_beat(MONDAY_AT_NINE)

    assert "Tomato" in get_stock_check_names()


def test_finished_item_leaves_the_next_stock_check(run_beat, owner):
    item = create_pantry_item(owner)
    run_beat(MONDAY_AT_NINE)
    add_stock_event(owner, item, counted_quantity=0)

    run_beat(MONDAY_AT_NINE + timedelta(weeks=1))

    assert get_stock_check_names() == set()


def test_job_clears_old_bought_lines_and_keeps_open_ones(run_beat, owner):
    bought_line, open_line = add_cart_line(owner), add_cart_line(owner)
    set_line_status(owner, bought_line, "bought")

    run_beat(MONDAY_AT_NINE)

    assert (reload_row(bought_line).is_deleted, reload_row(open_line).is_deleted) == (True, False)
