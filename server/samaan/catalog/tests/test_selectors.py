import pytest

from samaan.catalog.selectors import Classification, classify_name, match_products

pytestmark = pytest.mark.usefixtures("catalog")


@pytest.mark.parametrize(
    ("name", "expected_slug"),
    [
        pytest.param("AMUL BTR 100G", "amul-butter", id="dropped vowels"),
        pytest.param("HALDI PWD", "turmeric-powder", id="abbreviation"),
        pytest.param("BASMATI RIC-1kg", "basmati-rice", id="truncation"),
        pytest.param("T0MAT0", "tomato", id="misread letters"),
        pytest.param("TOORDAL 1KG", "toor-dal", id="dropped space"),
        pytest.param("Thuvaram Paruppu", "toor-dal", id="Tamil name"),
        pytest.param("Cumin (Jeera) Powder", "cumin-powder", id="bracketed synonym"),
        pytest.param("Heritage Table Butter", "butter", id="uncatalogued brand"),
        pytest.param("Vim Dishwash Gel - Lemon, with 2x Power", "vim-dishwash-gel", id="scent"),
        pytest.param("Premia Dhaniya 200 gm", "coriander-seeds", id="dry goods brand"),
        pytest.param("Apple - Red + Kiwi - Green", "apple", id="first product of a combo"),
        pytest.param("Lay's Chile Limon Chips", "lays-potato-chips", id="uncatalogued flavour"),
    ],
)
def test_bill_line_matches_its_product(name, expected_slug):
    [match] = match_products([name])

    assert match.product.slug == expected_slug


@pytest.mark.parametrize(
    "name",
    ["Delivery charge", "Butter Naan", "Argan Oil", "Tropicana Guava", "Milkshake Powder", ""],
)
def test_line_without_a_catalog_product_stays_unmatched(name):
    [match] = match_products([name])

    assert match.product is None


@pytest.mark.parametrize(
    "name",
    [
        pytest.param("Rexona Shower Fresh", id="first word of shower gel"),
        pytest.param("Chheda's Peanuts", id="namkeen brand with a staple's name"),
    ],
)
def test_line_that_only_resembles_a_product_stays_unmatched(name):
    [match] = match_products([name])

    assert match.product is None


def test_matching_takes_one_query_for_any_number_of_names(django_assert_num_queries):
    match_products(["Milk"])

    with django_assert_num_queries(1):
        match_products(["Milk", "Atta", "Onion"])


def test_uncatalogued_name_gets_its_nearest_generic_image():
    assert classify_name("Saffron Tea") == Classification("beverages", "tea")


def test_known_brand_alone_gives_its_category_image():
    assert classify_name("Maybelline Fit Me") == Classification(
        "personal_care", "category-personal-care"
    )


def test_unknown_name_is_classified_as_other():
    assert classify_name("Xylophone") == Classification("other", "category-other")


def test_chosen_category_replaces_a_guessed_image():
    assert classify_name("Saffron Tea", "spices") == Classification("spices", "category-spices")
