from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from samaan.catalog.product_files import get_product_id
from samaan.catalog.units import PackSize
from samaan.core.errors import NotFoundError
from samaan.pantry.errors import UnitConversionError
from samaan.pantry.models import PantryItem
from samaan.pantry.services.items import delete_item
from samaan.pantry.tests.factories import (
    add_stock_event,
    build_bill_line,
    call_service,
    create_pantry_item,
    reload_row,
    stock_lines,
)


def test_only_ticked_lines_are_stocked(owner):
    items = stock_lines(owner, build_bill_line("Bag", add_to_pantry=False), build_bill_line("Poha"))

    assert items == [None, PantryItem.objects.get()]


def test_new_item_has_the_category_and_no_pack_size_in_its_name(owner, catalog):
    (item,) = stock_lines(owner, build_bill_line("Toor Dal 500 g", 1, "kg"))

    assert (item.name, item.category) == ("Toor Dal", "staples")


def test_two_lines_of_one_product_make_one_item(owner, catalog):
    stock_lines(owner, build_bill_line("Potato", 1, "kg"), build_bill_line("Aloo", 500, "g"))

    assert PantryItem.objects.get().quantity == Decimal("1.5")


def test_unknown_names_that_differ_by_a_number_stay_separate_items(owner):
    stock_lines(owner, build_bill_line("Item 1"), build_bill_line("Item 2"))

    assert PantryItem.objects.count() == 2


def test_chosen_product_overrides_the_lines_name(owner, catalog):
    create_pantry_item(owner, name="Potato")

    (item,) = stock_lines(owner, build_bill_line("Potato", product_id=get_product_id("onion")))

    assert item.product_id == get_product_id("onion")


def test_grams_into_an_item_kept_in_kilograms_are_converted(owner):
    item = create_pantry_item(owner, name="Toor dal", quantity=1, unit="kg")

    stock_lines(owner, build_bill_line("Toor dal 500 g", 1000, "g"))

    assert reload_row(item).quantity == 2


def test_pieces_without_a_pack_size_are_refused_on_their_line(owner):
    create_pantry_item(owner, name="Paneer", unit="g")

    with pytest.raises(UnitConversionError) as error:
        stock_lines(owner, build_bill_line("Bag", add_to_pantry=False), build_bill_line("Paneer"))

    assert error.value.field == "lines.1.pack_size"


def test_pack_size_is_remembered_for_the_next_bill(owner):
    item = create_pantry_item(owner, name="Paneer", quantity=100, unit="g")
    stock_lines(owner, build_bill_line("Paneer", pack_size=PackSize(Decimal(200), "g")))

    stock_lines(owner, build_bill_line("Paneer", 2))

    assert reload_row(item).quantity == 700


def test_item_remembers_its_last_price(owner, eggs):
    stock_lines(owner, build_bill_line("Eggs", 6, price_paise=4000))
    stock_lines(owner, build_bill_line("Eggs", 12, price_paise=9600))

    eggs = reload_row(eggs)
    assert (eggs.last_price_paise, eggs.last_price_quantity) == (9600, 12)


@pytest.mark.parametrize(
    ("price_paise", "bill_age_days"), [(0, 0), (4000, 7)], ids=["free line", "older bill"]
)
def test_last_price_is_not_replaced(owner, eggs, price_paise, bill_age_days):
    stock_lines(owner, build_bill_line("Eggs", price_paise=9600))

    stock_lines(
        owner, build_bill_line("Eggs", price_paise=price_paise), bill_age_days=bill_age_days
    )

    assert reload_row(eggs).last_price_paise == 9600


def test_bills_saved_together_give_the_interval_between_their_dates(owner):
    for bill_age_days in (7, 0, 14):
        stock_lines(owner, build_bill_line("Eggs", 12), bill_age_days=bill_age_days)

    assert PantryItem.objects.get().purchase_interval_days == 7


def test_last_purchase_date_is_that_of_the_newest_bill(owner, household):
    for bill_age_days in (7, 14):
        stock_lines(owner, build_bill_line("Eggs"), bill_age_days=bill_age_days)

    assert (household.get_local_date() - PantryItem.objects.get().last_purchase_date).days == 7


def test_bill_dated_in_the_future_counts_as_bought_today(owner):
    for bill_age_days in (7, -30):
        stock_lines(owner, build_bill_line("Eggs", 12), bill_age_days=bill_age_days)

    assert PantryItem.objects.get().purchase_interval_days == 7


def test_bill_dated_before_a_count_still_adds_its_stock(owner, eggs):
    add_stock_event(owner, eggs, kind="correction", counted_quantity=4, days_ago=1)

    stock_lines(owner, build_bill_line("Eggs", 12), bill_age_days=7)

    assert reload_row(eggs).quantity == 16


def test_old_stock_finished_gives_no_daily_rate(owner, eggs):
    for days_ago in (14, 7, 0):
        stock_lines(owner, build_bill_line("Eggs", is_old_stock_finished=True), days_ago=days_ago)

    assert reload_row(eggs).daily_rate is None


def test_days_before_old_stock_finished_do_not_lower_the_rate(owner, eggs):
    add_stock_event(owner, eggs, delta=-1, days_ago=21)
    stock_lines(owner, build_bill_line("Eggs", 12, is_old_stock_finished=True), days_ago=2)

    add_stock_event(owner, eggs, delta=-6)

    assert reload_row(eggs).daily_rate == 2


def test_old_stock_finished_consumes_nothing_from_the_same_bill(owner, eggs):
    stock_lines(
        owner, build_bill_line("Eggs", 6), build_bill_line("Eggs", 12, is_old_stock_finished=True)
    )

    assert reload_row(eggs).quantity == 18


def test_item_deleted_since_the_review_is_created_again(owner, eggs):
    call_service(delete_item, owner, id=eggs.id)

    (item,) = stock_lines(owner, build_bill_line("Eggs", 6, item_id=eggs.id))

    assert (item.is_deleted, item.quantity) == (False, 6)


def test_another_households_item_is_refused(other_household_owner, eggs):
    with pytest.raises(NotFoundError):
        stock_lines(other_household_owner, build_bill_line("Eggs", item_id=eggs.id))


def test_query_count_does_not_grow_with_the_lines(owner, eggs, django_assert_max_num_queries):
    def build_lines(line_count):
        items = [create_pantry_item(owner, name=f"Item {index}") for index in range(line_count)]
        return [build_bill_line("Line", item_id=item.id, printed_text=item.name) for item in items]

    one_line, many_lines = build_lines(1), build_lines(20)
    with CaptureQueriesContext(connection) as one_line_queries:
        stock_lines(owner, *one_line)

    with django_assert_max_num_queries(len(one_line_queries)):
        stock_lines(owner, *many_lines)
