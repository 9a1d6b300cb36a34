import pytest

from samaan.catalog.search import search_products

pytestmark = pytest.mark.usefixtures("catalog")


def search_slugs(text, limit=20):
    return [product.slug for product in search_products(text, limit)]


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [
        ("bhindi", "okra"),
        ("vendakkai", "okra"),
        ("haldi", "turmeric-powder"),
        ("arhar", "toor-dal"),
        ("tamater", "tomato"),
        ("दही", "curd"),
        ("amul buttr", "amul-butter"),
    ],
)
def test_search_ranks_the_named_product_first(text, expected_slug):
    assert search_slugs(text)[0] == expected_slug


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [("tom", "tomato"), ("amul b", "amul-butter"), ("ice c", "ice-cream"), ("टमा", "tomato")],
)
def test_search_completes_an_unfinished_word(text, expected_slug):
    assert search_slugs(text)[0] == expected_slug


def test_search_ranks_the_generic_product_above_its_brands():
    slugs = search_slugs("ghee")

    assert slugs.index("ghee") < slugs.index("amul-ghee")


def test_search_falls_back_to_the_generic_product_of_an_uncatalogued_brand():
    assert search_slugs("vedaka rajma")[0] == "rajma"


def test_search_returns_at_most_the_limit():
    assert len(search_slugs("masala", limit=3)) == 3


@pytest.mark.parametrize("text", ["", "qqqq", "':* & !(", "500 g"])
def test_search_without_a_known_word_is_empty(text):
    assert search_slugs(text) == []
