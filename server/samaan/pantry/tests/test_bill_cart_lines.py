import pytest

from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    build_bill_line,
    reload_row,
    set_line_status,
    stock_lines,
)


def test_already_added_updates_the_cart_purchase_and_keeps_its_time(owner, eggs, bought_line):
    event = bought_line.purchase_event

    stock_lines(owner, build_bill_line("Eggs", 12, cart_purchase_id=event.id))

    assert reload_row(eggs).quantity == 22
    assert reload_row(event).at == event.at


def test_old_stock_finishes_before_an_already_added_purchase(owner, eggs, bought_line):
    add_stock_event(owner, eggs, delta=-2, days_ago=1)
    line = build_bill_line(
        "Eggs", 12, cart_purchase_id=bought_line.purchase_event_id, is_old_stock_finished=True
    )

    stock_lines(owner, line)

    assert reload_row(eggs).quantity == 10


def test_already_added_is_a_new_purchase_if_the_line_was_unticked(owner, eggs, bought_line):
    set_line_status(owner, bought_line, "open")

    stock_lines(owner, build_bill_line("Eggs", 12, cart_purchase_id=bought_line.purchase_event_id))

    assert reload_row(eggs).quantity == 22


def test_scanning_first_marks_the_open_line_bought_without_a_second_event(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=6)

    stock_lines(owner, build_bill_line("Eggs", 12))

    assert (reload_row(line).status, reload_row(eggs).quantity) == ("bought", 22)


def test_open_line_takes_the_bills_quantity(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=6)

    stock_lines(owner, build_bill_line("Eggs", 12))

    assert reload_row(line).quantity == 12


def test_already_added_line_takes_the_bills_quantity(owner, bought_line):
    stock_lines(owner, build_bill_line("Eggs", 12, cart_purchase_id=bought_line.purchase_event_id))

    assert reload_row(bought_line).quantity == 12


@pytest.mark.parametrize("statuses", [["bought"], ["open"], ["open", "bought"]])
def test_ticks_after_a_scan_leave_the_bills_event_alone(owner, eggs, statuses):
    line = add_cart_line(owner, eggs, quantity=6)
    stock_lines(owner, build_bill_line("Eggs", 12))

    for status in statuses:
        set_line_status(owner, line, status)

    assert reload_row(eggs).quantity == 22


def test_tick_a_week_after_the_bill_is_another_purchase(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=6, days_ago=8)
    stock_lines(owner, build_bill_line("Eggs", 12), days_ago=7)
    set_line_status(owner, line, "open", days_ago=7)

    set_line_status(owner, line, "bought")

    assert reload_row(eggs).quantity == 10 + 12 + 12


def test_queued_bill_leaves_a_newer_line_open(owner, eggs):
    line = add_cart_line(owner, eggs)

    stock_lines(owner, build_bill_line("Eggs"), days_ago=1)

    assert reload_row(line).status == "open"
