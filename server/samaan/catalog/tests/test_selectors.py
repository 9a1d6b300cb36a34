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
        pytest.param("Catch Ajwain & Everest Cumin Powder", "ajwain", id="combo of two brands"),
        pytest.param("Parle Hide & Seek", "parle-hide-and-seek", id="ampersand within a name"),
        pytest.param("Soan Papdi by Sharma Sweets", "soan-papdi", id="maker after the name"),
        pytest.param("AMUL TAAZA TP 500ML", "amul-taaza-toned-milk", id="short name, till code"),
        pytest.param("LIZOL CITRUS 500ML", "lizol-floor-cleaner", id="short name, scent"),
        pytest.param("FV TOMATO", "tomato", id="till code before produce"),
        pytest.param("Mirinda Zero Sugar Soft Drink", "soft-drink", id="variant of a brand"),
        pytest.param("Dark Chocolate Muesli", "muesli", id="dark chocolate as a flavour"),
        pytest.param("Baskati Rice", "rice", id="variety one letter from basmati"),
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
        pytest.param("Colgate Plax", id="short name with an unknown product line"),
        pytest.param("Zingo Peach", id="fruit after an unknown brand"),
        pytest.param("Weikfield Parsley", id="herb of a packaged brand"),
        pytest.param("Blueberry - Dried", id="preserved fruit"),
        pytest.param("Fresho Fennel", id="produce brand with a spice's name"),
        pytest.param("Colorbar Pencil", id="cosmetics brand with a stationery name"),
        pytest.param("Ensure Chocolate Flavour", id="only a flavour"),
        pytest.param("Coconut Chutney Mix", id="mix for a product"),
        pytest.param("Tiramisu with Cookies", id="product only in the remark"),
        pytest.param("Ice Cream Scoop", id="utensil for a product"),
        pytest.param("Proso Millet", id="unknown kind of a broad noun"),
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
