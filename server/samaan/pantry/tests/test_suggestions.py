import pytest

from samaan.pantry.services.cart import delete_cart_line
from samaan.pantry.services.items import delete_item
from samaan.pantry.services.suggestions import dismiss_suggestion
from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    call_service,
    create_pantry_item,
    reload_row,
)


@pytest.fixture
def low_item(owner):
    return create_pantry_item(owner, quantity=2, low_threshold=2)


def test_item_at_its_threshold_is_suggested_as_low(low_item):
    assert (low_item.is_suggested, low_item.suggestion_reason) == (True, "low")


@pytest.mark.parametrize(("days_left", "expected_reason"), [(7, "runs_out"), (8, "")])
def test_item_is_suggested_within_seven_days_of_running_out(owner, days_left, expected_reason):
    item = create_pantry_item(owner, quantity=days_left + 3, days_ago=3)

    for days_ago in (2, 1, 0):
        add_stock_event(owner, item, delta=-1, days_ago=days_ago)

    assert reload_row(item).suggestion_reason == expected_reason


def test_purchases_alone_suggest_an_item_and_leave_it_learning(owner):
    item = create_pantry_item(owner, quantity=1, days_ago=22)

    add_stock_event(owner, item, "purchase", delta=1, days_ago=10)

    item = reload_row(item)
    assert (item.suggestion_reason, item.purchase_interval_days) == ("purchase_due", 12)
    assert item.daily_rate is None


@pytest.mark.parametrize(
    ("interval_days", "overdue_days", "expected_reason"),
    [(7, 14, "purchase_due"), (7, 15, ""), (30, 30, "purchase_due"), (30, 31, "")],
)
def test_long_overdue_item_is_no_longer_suggested(
    owner, interval_days, overdue_days, expected_reason
):
    item = create_pantry_item(
        owner, usual_duration_days=interval_days, days_ago=interval_days + overdue_days
    )

    assert item.suggestion_reason == expected_reason


def test_open_line_ends_the_suggestion(owner, low_item):
    add_cart_line(owner, low_item)

    assert not reload_row(low_item).is_suggested


def test_removing_the_open_line_restores_the_suggestion(owner, low_item):
    line = add_cart_line(owner, low_item)

    call_service(delete_cart_line, owner, id=line.id)

    assert reload_row(low_item).is_suggested


def test_deleting_the_item_ends_the_suggestion(owner, low_item):
    call_service(delete_item, owner, id=low_item.id)

    assert not reload_row(low_item).is_suggested


def test_dismissal_outlasts_a_use(owner, low_item):
    call_service(dismiss_suggestion, owner, item_id=low_item.id)

    add_stock_event(owner, low_item, delta=-1)

    assert not reload_row(low_item).is_suggested


def test_purchase_ends_a_dismissal(owner, low_item):
    call_service(dismiss_suggestion, owner, item_id=low_item.id)

    add_stock_event(owner, low_item, "purchase", delta=1)
    add_stock_event(owner, low_item, delta=-1)

    assert reload_row(low_item).is_suggested
