import pytest

from samaan.accounts.tests.factories import UserFactory, create_api_client
from samaan.catalog.product_files import get_product_id, read_curated_barcodes


@pytest.fixture
def user_client(catalog):
    """A signed-in user without a household."""
    return create_api_client(UserFactory())


def search_first_product(user_client, text):
    return user_client.get("/catalog/search", {"q": text}).json()[0]


@pytest.mark.parametrize("path", ["/catalog", "/catalog/search", "/catalog/credits"])
def test_catalog_requires_a_token(client, path):
    assert client.get(path).status_code == 401


def test_barcode_lookup_returns_the_product_with_the_scanned_pack_size(user_client):
    code = next(
        barcode.code
        for barcode in read_curated_barcodes()
        if barcode.slug == "parle-g" and barcode.pack_size.quantity == 800
    )

    response = user_client.get("/catalog", {"barcode": code})

    assert response.json() == {
        "id": str(get_product_id("parle-g")),
        "name": "Parle-G",
        "brand": "Parle",
        "category": "snacks",
        "defaultUnit": "g",
        "barcode": code,
        "packSize": {"quantity": 800, "unit": "g"},
        "imageUrl": "/images/products/parle-g.webp",
        "imageCredit": None,
        "isCurated": True,
    }


def test_unknown_barcode_is_not_found(user_client):
    assert user_client.get("/catalog", {"barcode": "9520000000011"}).status_code == 404


def test_wrong_check_digit_gets_a_field_message(user_client):
    response = user_client.get("/catalog", {"barcode": "9520000000012"})

    assert response.status_code == 422
    assert "Check the digits" in response.json()["fields"]["barcode"][0]


@pytest.mark.parametrize("text", ["mi\0lk", "a" * 201])
def test_invalid_search_text_is_rejected(user_client, text):
    assert user_client.get("/catalog/search", {"q": text}).status_code == 422


def test_illustration_is_cacheable_and_needs_no_token(client):
    response = client.get("/images/products/okra.webp")

    assert response["Content-Type"] == "image/webp"
    assert "public" in response["Cache-Control"]


def test_unchanged_illustration_is_not_sent_again(client):
    etag = client.get("/images/products/okra.webp")["ETag"]

    response = client.get("/images/products/okra.webp", headers={"If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.parametrize(
    "path", ["products/missing.webp", "products/../products/okra.webp", "photos/manifest.json"]
)
def test_path_that_is_not_an_image_is_not_found(client, imported_dataset, path):
    assert client.get(f"/images/{path}").status_code == 404


def test_imported_photo_replaces_the_illustration(
    user_client, client, imported_dataset, dataset_directory
):
    image_url = search_first_product(user_client, "bhindi")["imageUrl"]

    assert image_url.startswith("/images/photos/")
    assert client.get(image_url).content == (dataset_directory / "products/okra.webp").read_bytes()


def test_product_with_a_photo_includes_its_credit(user_client, imported_dataset):
    assert search_first_product(user_client, "bhindi")["imageCredit"]["author"] == "Test author"


@pytest.mark.parametrize(
    ("query", "expected_subjects"),
    [({}, ["Okra"]), ({"imageKey": "okra"}, ["Okra"]), ({"imageKey": "onion"}, [])],
)
def test_credits_are_filtered_by_image_key(user_client, imported_dataset, query, expected_subjects):
    response = user_client.get("/catalog/credits", query)

    assert [credit["subject"] for credit in response.json()] == expected_subjects


def test_credit_is_found_by_image_url(user_client, imported_dataset):
    product = search_first_product(user_client, "bhindi")

    response = user_client.get("/catalog/credits", {"imageUrl": product["imageUrl"]})

    assert response.json() == [product["imageCredit"]]
