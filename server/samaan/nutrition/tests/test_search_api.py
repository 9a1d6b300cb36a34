import pytest
from rest_framework.test import APIClient

from samaan.accounts.tests.factories import UserFactory, create_api_client
from samaan.nutrition.availability import Coverage
from samaan.nutrition.recipe_files import read_recipes_by_id
from samaan.nutrition.responses import build_recipe_summary
from samaan.nutrition.serializers.recipes import RecipeSummarySerializer
from samaan.nutrition.tests.factories import stock_product

AIMS = ["lose", "maintain", "gain"]


def search_recipes(client, **query):
    return client.get("/recipes", query).json()


def search_recipe_ids(client, **query):
    return [recipe["id"] for recipe in search_recipes(client, **query)]


def test_search_requires_sign_in():
    assert APIClient().get("/recipes").status_code == 401


def test_user_without_a_household_gets_every_recipe(db):
    assert search_recipe_ids(create_api_client(UserFactory())) == list(read_recipes_by_id())


def test_empty_parameters_filter_nothing(owner_client):
    recipes = search_recipes(owner_client, aim="", nutrient="", min="", max="", q="")

    assert len(recipes) == len(read_recipes_by_id())


def test_summary_has_the_documented_shape():
    summary = build_recipe_summary(read_recipes_by_id()["poha"], Coverage(1, 2))

    assert summary == RecipeSummarySerializer(summary).data


@pytest.mark.parametrize("aim", AIMS)
def test_aim_returns_at_least_20_recipes(owner_client, aim):
    assert len(search_recipes(owner_client, aim=aim)) >= 20


@pytest.mark.parametrize("aim", AIMS)
def test_at_least_half_of_an_aim_is_vegetarian(owner_client, aim):
    diets = [recipe["diet"] for recipe in search_recipes(owner_client, aim=aim)]

    assert diets.count("vegetarian") >= len(diets) / 2


@pytest.mark.parametrize(
    ("recipe_id", "expected"),
    [
        ("sprouted-moong-salad", ["lose"]),
        ("dosa", ["maintain"]),
        ("mutton-biryani", ["gain"]),
        ("puran-poli", []),
        ("medu-vada", []),
    ],
)
def test_recipe_appears_under_its_aims(owner_client, recipe_id, expected):
    aims = [aim for aim in AIMS if recipe_id in search_recipe_ids(owner_client, aim=aim)]

    assert aims == expected


def test_nutrient_range_is_inclusive_and_highest_first(owner_client):
    all_amounts = [recipe.per_serving.protein_g for recipe in read_recipes_by_id().values()]

    recipes = search_recipes(owner_client, nutrient="proteinG", min=15, max=20)

    expected = sorted((amount for amount in all_amounts if 15 <= amount <= 20), reverse=True)
    assert [recipe["perServing"]["proteinG"] for recipe in recipes] == expected


def test_diet_filter_returns_only_that_diet(owner_client):
    assert {recipe["diet"] for recipe in search_recipes(owner_client, diet="egg")} == {"egg"}


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("  PALAK pan", "palak-paneer"),
        ("daal makhni", "dal-makhani"),
        ("mutton biriyani", "mutton-biryani"),
        ("okra masala", "bhindi-masala"),
    ],
)
def test_name_search_finds_the_recipe_first(owner_client, query, expected):
    assert search_recipe_ids(owner_client, q=query)[0] == expected


def test_title_match_ranks_above_ingredient_match(owner_client):
    recipe_ids = search_recipe_ids(owner_client, q="poha")

    assert recipe_ids.index("poha") < recipe_ids.index("appam")


def test_unknown_name_finds_nothing(owner_client):
    assert search_recipes(owner_client, q="lasagne") == []


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"nutrient": "proteinG", "min": 30, "max": 20}, "min"),
        ({"nutrient": "proteinG", "min": -1}, "min"),
        ({"nutrient": "proteinG", "max": "NaN"}, "max"),
        ({"nutrient": "sodium"}, "nutrient"),
        ({"min": 10}, "nutrient"),
        ({"aim": "bulk"}, "aim"),
        ({"q": "dal\0"}, "q"),
    ],
)
def test_invalid_query_gets_a_field_error(owner_client, query, field):
    response = owner_client.get("/recipes", query)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_pantry_search_ranks_by_the_share_in_stock(catalog, owner, owner_client):
    stock_product(owner, "aashirvaad-atta", 5, "kg")
    stock_product(owner, "amul-ghee", 500, "ml")

    recipes = search_recipes(owner_client, fromPantry=True)

    assert [(recipe["id"], recipe["coverage"]) for recipe in recipes[:2]] == [
        ("chapati", {"inStockCount": 2, "totalCount": 2}),
        ("lachha-paratha", {"inStockCount": 2, "totalCount": 3}),
    ]


def test_pantry_search_ignores_other_households(catalog, owner, other_household_client):
    stock_product(owner, "atta", 5, "kg")

    assert search_recipes(other_household_client, fromPantry=True) == []


def test_search_reads_the_pantry_in_one_query(
    catalog, owner, owner_client, django_assert_max_num_queries
):
    for slug in ("atta", "rice", "onion", "tomato"):
        stock_product(owner, slug, 1, "kg")

    with django_assert_max_num_queries(2):
        search_recipes(owner_client)
