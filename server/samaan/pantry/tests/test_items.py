from decimal import Decimal
from uuid import uuid4

import pytest

from samaan.catalog.product_files import get_product_id
from samaan.catalog.units import PackSize
from samaan.core.errors import InvalidInputError, NotFoundError
from samaan.pantry.selectors.replica import list_changed_items
from samaan.pantry.serializers.items import UpdateItemSerializer
from samaan.pantry.services.images import restamp_items_with_images
from samaan.pantry.services.items import delete_item, update_item
from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    call_service,
    create_pantry_item,
    reload_row,
)


def edit_item(actor, item, **values):
    return reload_row(call_service(update_item, actor, id=item.id, **values))


def test_item_without_a_product_id_is_matched_by_name(owner, catalog):
    item = create_pantry_item(owner, name="Aloo", category="produce")

    assert (item.product_id, item.image_key) == (get_product_id("potato"), "potato")


def test_unknown_name_gets_its_category_image(owner, catalog):
    item = create_pantry_item(owner, name="Zzyzx", category="snacks")

    assert (item.product_id, item.image_key) == (None, "category-snacks")


def test_renaming_an_item_updates_its_cart_line(owner, catalog):
    item = create_pantry_item(owner, name="Potato")
    line = add_cart_line(owner, item)

    edit_item(owner, item, name="Onion")

    line = reload_row(line)
    assert (line.name, line.image_key) == ("Onion", "onion")


def test_more_general_name_keeps_the_specific_product(owner, catalog):
    item = create_pantry_item(owner, name="Basmati rice")

    assert edit_item(owner, item, name="Rice").product_id == get_product_id("basmati-rice")


def test_changing_the_unit_converts_the_item_and_its_history(owner):
    item = create_pantry_item(owner, unit="kg", quantity=5, low_threshold=1, days_ago=3)
    add_stock_event(owner, item, delta=-0.5, days_ago=2)
    add_stock_event(owner, item, counted_quantity=4)

    item = edit_item(owner, item, unit="g")

    assert (item.quantity, item.low_threshold, item.daily_rate) == (4000, 1000, 250)
    assert [event.delta for event in item.stock_events.order_by("at")] == [5000, -500, -500]


def test_pieces_convert_through_a_pack_size_sent_with_the_unit(owner):
    item = create_pantry_item(owner, unit="pc", quantity=3)

    item = edit_item(owner, item, unit="kg", pack_size=PackSize(Decimal(500), "g"))

    assert item.quantity == Decimal("1.5")


@pytest.mark.parametrize(
    ("old_unit", "quantity", "new_unit", "expected_code"),
    [
        ("pc", 3, "kg", "pack_size_required"),
        ("kg", 3, "l", "unit_mismatch"),
        ("g", 0.2, "kg", "quantity_out_of_range"),
    ],
)
def test_unit_change_that_cannot_convert_is_refused(
    owner, old_unit, quantity, new_unit, expected_code
):
    item = create_pantry_item(owner, unit=old_unit, quantity=quantity)

    with pytest.raises(InvalidInputError) as error:
        edit_item(owner, item, unit=new_unit)

    assert error.value.get_codes() == expected_code


def test_threshold_queued_before_a_unit_change_keeps_its_meaning(owner, member):
    item = create_pantry_item(owner, unit="g", quantity=5000)
    edit_item(owner, item, unit="kg")

    item = edit_item(member, item, low_threshold=500, low_threshold_unit="g")

    assert item.low_threshold == Decimal("0.5")


def test_editing_the_usual_duration_updates_the_purchase_interval(owner):
    item = create_pantry_item(owner, usual_duration_days=7)

    assert edit_item(owner, item, usual_duration_days=30).purchase_interval_days == 30


def test_deleting_an_item_keeps_its_line_in_the_cart(owner):
    item = create_pantry_item(owner)
    line = add_cart_line(owner, item)

    call_service(delete_item, owner, id=item.id)

    line = reload_row(line)
    assert (line.item_id, line.is_deleted) == (None, False)


def test_use_of_a_deleted_item_is_refused_with_its_name(owner):
    item = create_pantry_item(owner, name="Poha")
    call_service(delete_item, owner, id=item.id)

    with pytest.raises(NotFoundError, match="Poha was deleted"):
        add_stock_event(owner, item, delta=-1)


def test_restamping_resends_only_the_items_of_the_changed_images(owner, household, catalog):
    create_pantry_item(owner, name="Potato")
    cursor = create_pantry_item(owner, name="Onion").change_sequence

    restamp_items_with_images(["potato"])

    rows, _ = list_changed_items(household, since=cursor)
    assert [row["name"] for row in rows] == ["Potato"]


def test_quantity_in_an_update_is_refused_rather_than_ignored():
    serializer = UpdateItemSerializer(data={"id": uuid4(), "quantity": 3})

    assert (serializer.is_valid(), list(serializer.errors)) == (False, ["quantity"])
