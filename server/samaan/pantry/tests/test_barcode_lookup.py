import pytest

from samaan.catalog.barcodes import normalize_barcode
from samaan.catalog.models import ProductBarcode
from samaan.catalog.product_files import get_product_id
from samaan.pantry.tests.factories import create_pantry_item, reload_row

CATALOG_BARCODE = "0036000291452"
WEIGHED_BARCODE = normalize_barcode("2061040003022")


@pytest.fixture
def product_barcode(catalog):
    return ProductBarcode.objects.create(
        code=CATALOG_BARCODE, product_id=get_product_id("butter"), pack_quantity=100, pack_unit="g"
    )


def look_up_barcode(client, barcode):
    return client.get("/pantry/lookup", {"barcode": barcode}).json()


def test_upc_and_ean_forms_give_the_same_result(owner_client, product_barcode):
    lookup = look_up_barcode(owner_client, "036000291452")

    assert lookup == look_up_barcode(owner_client, CATALOG_BARCODE)


def test_catalog_barcode_gives_its_pack(owner_client, product_barcode):
    lookup = look_up_barcode(owner_client, CATALOG_BARCODE)

    assert lookup["product"]["id"] == str(product_barcode.product_id)
    assert lookup["packSize"] == {"quantity": 100, "unit": "g"}


def test_catalog_barcode_finds_the_item_of_its_product(owner, owner_client, product_barcode):
    item = create_pantry_item(owner, product_id=product_barcode.product_id)

    assert look_up_barcode(owner_client, CATALOG_BARCODE)["itemId"] == str(item.id)


def test_weighed_code_of_another_weight_finds_the_remembered_item(owner, owner_client):
    item = create_pantry_item(owner, barcode=WEIGHED_BARCODE)

    assert look_up_barcode(owner_client, "2061040004500")["itemId"] == str(item.id)


def test_remembered_barcode_is_unknown_to_another_household(owner, other_household_client):
    create_pantry_item(owner, barcode=WEIGHED_BARCODE)

    lookup = look_up_barcode(other_household_client, "2061040003022")

    assert lookup == {"barcode": WEIGHED_BARCODE, "itemId": None, "product": None, "packSize": None}


def test_barcode_moves_to_the_item_that_last_received_it(owner):
    first_item = create_pantry_item(owner, barcode=WEIGHED_BARCODE)

    second_item = create_pantry_item(owner, barcode=WEIGHED_BARCODE)

    assert reload_row(first_item).barcodes == []
    assert reload_row(second_item).barcodes == [WEIGHED_BARCODE]
