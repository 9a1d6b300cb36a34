from dataclasses import replace
from uuid import UUID

from django.core.management import call_command

from samaan.catalog.choices import Category
from samaan.catalog.images import ILLUSTRATION_DIRECTORY, get_category_image_key
from samaan.catalog.models import CatalogProduct
from samaan.catalog.product_files import (
    get_product_id,
    read_curated_barcodes,
    read_curated_products,
)
from samaan.catalog.search import search_products
from samaan.catalog.selectors import match_products
from samaan.catalog.services import load_catalog

PRODUCTS = read_curated_products()
OKRA = next(product for product in PRODUCTS if product.slug == "okra")


def test_catalog_has_at_least_900_products_with_distinct_slugs_and_names():
    slugs = {product.slug for product in PRODUCTS}
    names = {product.name for product in PRODUCTS}

    assert len(slugs) == len(names) == len(PRODUCTS) >= 900


def test_illustrations_are_exactly_those_that_products_and_categories_use():
    used_keys = {product.image_key for product in PRODUCTS}
    category_keys = {get_category_image_key(category) for category in Category}

    file_keys = {path.stem for path in (ILLUSTRATION_DIRECTORY / "products").iterdir()}

    assert file_keys == used_keys | category_keys


def test_products_use_more_than_500_images():
    assert len({product.image_key for product in PRODUCTS}) > 500


def test_branded_image_is_used_by_no_other_product():
    branded_slugs = {product.slug for product in PRODUCTS if product.brand}

    shared_keys = {product.image_key for product in PRODUCTS if product.image_key != product.slug}

    assert shared_keys & branded_slugs == set()


def test_at_least_400_products_have_a_barcode():
    assert len({barcode.slug for barcode in read_curated_barcodes()}) >= 400


def test_every_branded_product_has_a_generic_product(catalog):
    assert not CatalogProduct.objects.exclude(brand="").filter(generic_product=None)


def test_generic_chain_has_at_most_two_links(catalog):
    assert not CatalogProduct.objects.filter(
        generic_product__generic_product__generic_product__isnull=False
    )


def test_every_name_and_alias_matches_its_own_product(catalog):
    entries = [
        (name, product.slug) for product in PRODUCTS for name in (product.name, *product.aliases)
    ]

    matches = match_products(name for name, _ in entries)

    mismatched_names = [
        name
        for (name, slug), match in zip(entries, matches, strict=True)
        if match.product is None or match.product.slug != slug
    ]
    assert mismatched_names == []


def test_product_id_is_stable():
    assert get_product_id("okra") == UUID("4d0b8b36-d47c-518a-afc0-172da601b4ae")


def test_loading_again_changes_nothing(catalog):
    rows = list(CatalogProduct.objects.order_by("slug").values())

    call_command("load_catalog", verbosity=0)

    assert list(CatalogProduct.objects.order_by("slug").values()) == rows


def test_running_process_finds_a_newly_loaded_alias(db):
    load_catalog([OKRA], [])
    search_products("gumbo", limit=1)

    load_catalog([replace(OKRA, aliases=("gumbo",))], [])

    assert [product.slug for product in search_products("gumbo", limit=1)] == ["okra"]


def test_removed_product_keeps_its_row_but_leaves_search(db):
    load_catalog([OKRA], [])

    load_catalog([], [])

    assert CatalogProduct.objects.filter(slug="okra").exists()
    assert search_products("okra", limit=1) == []
