from uuid import uuid4

import pytest
from django.db import IntegrityError

from samaan.core.errors import ConflictError, NotFoundError
from samaan.pantry.errors import UnitConversionError
from samaan.pantry.models import CartLine, PantryItem
from samaan.pantry.services.cart import delete_cart_line, stock_cart_line, update_cart_line
from samaan.pantry.services.items import delete_item
from samaan.pantry.tests.factories import add_cart_line, call_service, reload_row, set_line_status


def list_active_lines():
    return list(CartLine.objects.filter(is_deleted=False))


def test_tapping_a_suggestion_twice_gives_one_open_forecast_line(eggs, owner_client):
    body = {"name": "Eggs", "itemId": eggs.id, "quantity": 6, "unit": "pc", "source": "forecast"}

    first_line = owner_client.post("/cart/lines", body | {"id": uuid4()}).json()
    second_line = owner_client.post("/cart/lines", body | {"id": uuid4()}).json()

    assert second_line == first_line
    assert [(line.status, line.source) for line in list_active_lines()] == [("open", "forecast")]


def test_database_refuses_a_second_open_line_of_an_item(owner, eggs):
    line = add_cart_line(owner, eggs)
    line.id = uuid4()

    with pytest.raises(IntegrityError):
        line.save()


def test_operation_on_a_merged_id_reaches_the_surviving_line(owner, member, eggs):
    surviving_line = add_cart_line(owner, eggs)
    merged_id = uuid4()
    add_cart_line(member, eggs, id=merged_id)

    call_service(update_cart_line, member, id=merged_id, quantity=12)

    assert reload_row(surviving_line).quantity == 12


def test_line_without_an_item_gets_an_image_and_a_category(owner, catalog):
    line = add_cart_line(owner, name="aloo")

    assert (line.image_key, line.category) == ("potato", "produce")


def test_line_for_a_deleted_item_is_kept_without_it(owner, eggs):
    call_service(delete_item, owner, id=eggs.id)

    assert add_cart_line(owner, eggs).item_id is None


def test_two_members_ticking_a_line_add_one_purchase(owner, member, eggs):
    line = add_cart_line(owner, eggs, quantity=6)

    set_line_status(member, line, "bought")
    set_line_status(owner, line, "bought")

    assert reload_row(eggs).quantity == 16
    assert reload_row(line).bought_by_id == member.participant_id


def test_two_members_adding_and_ticking_offline_add_one_purchase(owner, member, eggs):
    set_line_status(owner, add_cart_line(owner, eggs, quantity=6, days_ago=2), "bought", days_ago=1)
    late_line_id = uuid4()

    add_cart_line(member, eggs, id=late_line_id, quantity=6, days_ago=2)
    call_service(update_cart_line, member, id=late_line_id, status="bought", days_ago=1)

    assert reload_row(eggs).quantity == 16


def test_item_added_again_after_its_purchase_gets_a_new_line(owner, eggs):
    set_line_status(owner, add_cart_line(owner, eggs), "bought")

    add_cart_line(owner, eggs)

    assert sorted(line.status for line in list_active_lines()) == ["bought", "open"]


@pytest.mark.parametrize(
    ("statuses", "expected_quantity"),
    [(["bought", "open"], 10), (["bought", "open", "bought"], 16)],
)
def test_stock_follows_the_last_tick_or_untick(owner, eggs, statuses, expected_quantity):
    line = add_cart_line(owner, eggs, quantity=6)

    for status in statuses:
        set_line_status(owner, line, status)

    assert reload_row(eggs).quantity == expected_quantity


def test_delayed_tick_loses_to_a_later_untick(owner, member, eggs):
    line = add_cart_line(owner, eggs, days_ago=3)
    set_line_status(owner, line, "bought", days_ago=2)
    set_line_status(owner, line, "open")

    set_line_status(member, line, "bought", days_ago=1)

    assert (reload_row(line).status, reload_row(eggs).quantity) == ("open", 10)


def test_unticked_line_merges_into_a_newer_open_line(owner, eggs):
    bought_line = add_cart_line(owner, eggs)
    set_line_status(owner, bought_line, "bought")
    newer_line = add_cart_line(owner, eggs)

    set_line_status(owner, bought_line, "open")

    assert list_active_lines() == [newer_line]
    assert reload_row(eggs).quantity == 10


def test_editing_a_bought_line_updates_its_purchase(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=6)
    set_line_status(owner, line, "bought")

    call_service(update_cart_line, owner, id=line.id, quantity=12)

    assert reload_row(eggs).quantity == 22


def test_clearing_a_bought_line_keeps_its_purchase(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=6)
    set_line_status(owner, line, "bought")

    call_service(delete_cart_line, owner, id=line.id)

    assert (list_active_lines(), reload_row(eggs).quantity) == ([], 16)


def test_tick_of_a_removed_line_is_refused_with_its_name(owner, member, eggs):
    line = add_cart_line(owner, eggs)
    call_service(delete_cart_line, owner, id=line.id)

    with pytest.raises(NotFoundError, match="Eggs was removed"):
        set_line_status(member, line, "bought")


def test_tick_in_a_unit_that_does_not_convert_asks_for_the_pack_size(owner, eggs):
    line = add_cart_line(owner, eggs, quantity=500, unit="g")

    with pytest.raises(UnitConversionError, match="How many g is one piece of Eggs"):
        set_line_status(owner, line, "bought")


def test_two_members_stocking_a_bought_line_create_one_item(owner, member):
    line = add_cart_line(owner, name="Kokum", quantity=200, unit="g")
    set_line_status(owner, line, "bought")

    call_service(stock_cart_line, owner, id=line.id, item_id=uuid4())
    call_service(stock_cart_line, member, id=line.id, item_id=uuid4())

    assert list(PantryItem.objects.values_list("name", "quantity", "unit")) == [("Kokum", 200, "g")]


def test_bought_line_can_be_stocked_into_an_existing_item(owner, eggs):
    line = add_cart_line(owner, name="Ande", quantity=6)
    set_line_status(owner, line, "bought")

    call_service(stock_cart_line, owner, id=line.id, item_id=eggs.id)

    assert reload_row(eggs).quantity == 16


def test_open_line_cannot_be_stocked(owner):
    line = add_cart_line(owner)

    with pytest.raises(ConflictError):
        call_service(stock_cart_line, owner, id=line.id, item_id=uuid4())
