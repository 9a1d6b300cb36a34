import pytest

from samaan.nutrition.tests.factories import stock_product

pytestmark = pytest.mark.usefixtures("catalog")


def get_ingredient(client, recipe_id, name, **query):
    ingredients = client.get(f"/recipes/{recipe_id}", query).json()["ingredients"]
    return next(ingredient for ingredient in ingredients if ingredient["name"] == name)


def test_unknown_recipe_is_404(owner_client):
    assert owner_client.get("/recipes/lasagne").status_code == 404


def test_recipe_image_is_served(owner_client):
    image_url = owner_client.get("/recipes/chapati").json()["imageUrl"]

    assert owner_client.get(image_url)["Content-Type"] == "image/webp"


def test_servings_scale_grams_and_kitchen_measures(owner_client):
    atta = get_ingredient(owner_client, "chapati", "Atta", servings=6)

    assert (atta["grams"], atta["amount"], atta["measure"]) == (360, 3, "cup")


@pytest.mark.parametrize("servings", [0, 21, "two"])
def test_invalid_servings_get_a_field_error(owner_client, servings):
    response = owner_client.get("/recipes/chapati", {"servings": servings})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["servings"])


def test_branded_variety_counts_as_its_generic_product(owner, owner_client):
    stock_product(owner, "india-gate-basmati-rice", 1, "kg")

    assert get_ingredient(owner_client, "khichdi", "Rice")["status"] == "in_stock"


def test_stock_becomes_insufficient_as_servings_grow(owner, owner_client):
    stock_product(owner, "atta", 300, "g")

    assert get_ingredient(owner_client, "chapati", "Atta", servings=6)["status"] == "insufficient"


def test_missing_ingredient_has_a_purchase_linked_to_its_item(owner, owner_client):
    item = stock_product(owner, "paneer", 0, "g")

    purchase = get_ingredient(owner_client, "palak-paneer", "Paneer")["purchase"]

    assert purchase == {"name": item.name, "itemId": str(item.id), "quantity": 200, "unit": "g"}


def test_deductions_are_in_each_item_unit(owner, owner_client):
    stock_product(owner, "atta", 5, "kg")
    stock_product(owner, "ghee", 1, "pc")

    deductions = owner_client.get("/recipes/chapati").json()["deductions"]

    assert [(row["name"], row["quantity"], row["unit"]) for row in deductions] == [
        ("atta", 0.24, "kg"),
        ("ghee", None, "pc"),
    ]
