from datetime import UTC, datetime, time
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from samaan.nutrition.models import Meal
from samaan.nutrition.recipe_files import read_recipes_by_id
from samaan.pantry.models import StockEvent
from samaan.pantry.tests.factories import create_pantry_item


@pytest.fixture
def atta(owner):
    return create_pantry_item(owner, name="Atta", quantity=Decimal(5), unit="kg")


def build_use(item, quantity=0.24):
    return {"id": uuid4(), "itemId": item.id, "quantity": quantity}


def post_meal(client, **fields):
    return client.post("/nutrition/meals", {"id": uuid4(), "recipeId": "chapati", **fields})


def get_today(client):
    return client.get("/nutrition/today").json()


def get_quantity(item):
    item.refresh_from_db()
    return item.quantity


def test_logged_servings_add_up_in_the_day(owner_client):
    post_meal(owner_client)
    post_meal(owner_client, servings=2)

    expected = 3 * read_recipes_by_id()["chapati"].per_serving.calories
    assert get_today(owner_client)["consumed"]["calories"] == expected


def test_day_without_meals_has_zero_totals(owner_client):
    assert set(get_today(owner_client)["consumed"].values()) == {0}


def test_day_ends_at_midnight_in_the_household_time_zone(owner_client, time_machine):
    time_machine.move_to(datetime.combine(timezone.now(), time(18, 29), UTC))
    post_meal(owner_client)
    time_machine.shift(120)

    post_meal(owner_client, recipeId="kheer")

    assert [meal["recipeId"] for meal in get_today(owner_client)["meals"]] == ["kheer"]


def test_meals_are_hidden_from_other_members(owner_client, member_client):
    post_meal(owner_client)

    assert get_today(member_client)["meals"] == []


def test_cooking_records_use_events(owner_client, atta):
    post_meal(owner_client, uses=[build_use(atta)])

    assert StockEvent.objects.get(item=atta, kind="use").delta == Decimal("-0.24")


def test_repeated_meal_id_has_one_effect(owner_client, atta):
    meal_id = uuid4()
    post_meal(owner_client, id=meal_id, uses=[build_use(atta)])

    response = post_meal(owner_client, id=meal_id, uses=[build_use(atta)])

    assert response.status_code == 201
    assert (Meal.objects.count(), get_quantity(atta)) == (1, Decimal("4.76"))


def test_item_of_another_household_rolls_back_the_meal(owner_client, atta, other_household_owner):
    foreign_item = create_pantry_item(other_household_owner)

    response = post_meal(owner_client, uses=[build_use(atta), build_use(foreign_item)])

    assert response.status_code == 404
    assert (Meal.objects.count(), get_quantity(atta)) == (0, 5)


def test_meal_id_of_another_user_is_a_conflict(owner_client, member_client):
    meal_id = post_meal(owner_client).json()["id"]

    assert post_meal(member_client, id=meal_id).status_code == 409


def test_unknown_recipe_is_404(owner_client):
    assert post_meal(owner_client, recipeId="lasagne").status_code == 404


def test_deleting_a_meal_leaves_the_stock(owner_client, atta):
    meal_id = post_meal(owner_client, uses=[build_use(atta)]).json()["id"]

    owner_client.delete(f"/nutrition/meals/{meal_id}")

    assert (Meal.objects.count(), get_quantity(atta)) == (0, Decimal("4.76"))


def test_member_cannot_delete_the_meal_of_another(owner_client, member_client):
    meal_id = post_meal(owner_client).json()["id"]

    member_client.delete(f"/nutrition/meals/{meal_id}")

    assert Meal.objects.count() == 1


def test_export_has_only_the_meals_of_its_user(owner_client, member_client):
    post_meal(owner_client)
    post_meal(member_client, recipeId="kheer")

    meals = owner_client.get("/me/export").json()["nutrition"]["meals"]

    assert [meal["title"] for meal in meals] == ["Chapati"]
