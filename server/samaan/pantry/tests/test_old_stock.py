from uuid import uuid4

import pytest

from samaan.core.errors import ConflictError
from samaan.pantry.services.cart import finish_old_stock
from samaan.pantry.services.stock import void_stock_event
from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    build_bill_line,
    call_service,
    reload_row,
    set_line_status,
    stock_lines,
)


def mark_finished(actor, line):
    event_id = uuid4()
    call_service(finish_old_stock, actor, id=line.id, event_id=event_id)
    return event_id


def test_finishing_old_stock_leaves_what_was_bought(owner, eggs, bought_line):
    mark_finished(owner, bought_line)

    assert reload_row(eggs).quantity == 6


def test_two_members_finishing_old_stock_has_one_effect(owner, member, eggs, bought_line):
    mark_finished(owner, bought_line)
    mark_finished(member, bought_line)

    assert reload_row(eggs).quantity == 6


def test_undo_restores_the_old_stock(owner, eggs, bought_line):
    event_id = mark_finished(owner, bought_line)

    call_service(void_stock_event, owner, id=event_id)

    assert reload_row(eggs).quantity == 16


def test_unticking_afterwards_leaves_no_stock(owner, eggs, bought_line):
    mark_finished(owner, bought_line)

    set_line_status(owner, bought_line, "open")

    assert reload_row(eggs).quantity == 0


def test_a_later_bill_sets_the_bought_quantity(owner, eggs, bought_line):
    mark_finished(owner, bought_line)

    stock_lines(owner, build_bill_line("Eggs", 12, cart_purchase_id=bought_line.purchase_event_id))

    assert reload_row(eggs).quantity == 12


def test_days_before_the_purchase_do_not_lower_the_rate(owner, eggs, bought_line):
    add_stock_event(owner, eggs, delta=-1, days_ago=21)
    mark_finished(owner, bought_line)

    add_stock_event(owner, eggs, delta=-6)

    assert reload_row(eggs).daily_rate == 2


def test_an_open_line_is_refused(owner, eggs):
    with pytest.raises(ConflictError):
        mark_finished(owner, add_cart_line(owner, eggs))
