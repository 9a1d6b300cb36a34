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
