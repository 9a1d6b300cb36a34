import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from samaan.catalog.images import get_product_image_url
from samaan.catalog.models import CatalogProduct, ProductBarcode
from samaan.catalog.photo_store import get_photos
from samaan.catalog.product_files import read_curated_barcodes
from samaan.catalog.search import search_products

pytestmark = pytest.mark.usefixtures("catalog")


def append_line(path, line):
    path.write_text(f"{path.read_text()}{line}\n")


def get_imported_product(code):
    return ProductBarcode.objects.get(code=code).product


def test_imported_product_is_classified_by_its_name(imported_dataset):
    product = get_imported_product("9520000000011")

    assert (product.name, product.category, product.image_key) == (
        "Testbrand Butter",
        "dairy",
        "butter",
    )


def test_imported_product_with_an_unknown_name_is_classified_by_source_category(imported_dataset):
    assert get_imported_product("9520000000028").image_key == "potato-chips"


def test_imported_product_ranks_below_every_curated_product(imported_dataset):
    products = search_products("butter", limit=50)

    assert [product.name for product in products if not product.is_curated] == [products[-1].name]


def test_curated_barcode_is_not_replaced(dataset_directory):
    barcode = read_curated_barcodes()[0]
    append_line(dataset_directory / "barcodes.csv", f"{barcode.code},Other name,,,")

    call_command("import_catalog_data", dataset_directory)

    assert get_imported_product(barcode.code).slug == barcode.slug


def test_importing_an_extended_dataset_adds_only_the_new_product(
    imported_dataset, dataset_directory
):
    append_line(dataset_directory / "barcodes.csv", "9520000000035,Ghee,,,")

    call_command("import_catalog_data", dataset_directory)

    assert CatalogProduct.objects.filter(is_curated=False).count() == 3


def test_changed_photo_gets_a_new_url(imported_dataset, dataset_directory):
    previous_url = get_product_image_url("okra")
    Image.new("RGB", (8, 8), "red").save(dataset_directory / "products" / "okra.webp")

    call_command("import_catalog_data", dataset_directory)

    assert get_product_image_url("okra") != previous_url


def test_spreadsheet_export_is_read_like_a_plain_file(dataset_directory):
    content = (
        "\ufeffName; Barcode;Brand;Pack size;Source category\r\n\r\nGhee; 9520000000035;;;\r\n"
    )
    (dataset_directory / "barcodes.csv").write_bytes(content.encode())

    call_command("import_catalog_data", dataset_directory)

    assert get_imported_product("9520000000035").name == "Ghee"


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("9520000000036,Ghee,,,", "check digit"),
        ("9.52E+12,Ghee,,,", "wrong length"),
        ("9520000000035,,,,", "name is empty"),
        ("9520000000035,Ghee", "expected 5 fields"),
        ("9520000000035,Gh\0ee,,,", "NUL"),
        ("9520000000011,Ghee,,,", "earlier line"),
        ("2061040003022,Ghee,,,", "in-store"),
        ('9520000000035,"Ghee,,,', "malformed CSV"),
    ],
)
def test_malformed_barcode_row_is_reported_by_file_and_line(
    dataset_directory, line, expected_cause
):
    append_line(dataset_directory / "barcodes.csv", line)

    with pytest.raises(CommandError, match=rf"barcodes\.csv:4: .*{expected_cause}"):
        call_command("import_catalog_data", dataset_directory)


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("products/ghee.webp,Ghee,Test author,CC0,https://example.com", "No such file"),
        ("products/text.webp,Ghee,Test author,CC0,https://example.com", "not a readable WebP"),
        ("../ghee.webp,Ghee,Test author,CC0,https://example.com", "file must be"),
        ("products/text.webp,Ghee,,CC0,https://example.com", "author is empty"),
        ("products/text.webp,Ghee,Test author,CC0,tel:100", "source_url must be"),
    ],
)
def test_malformed_credit_row_is_reported_by_file_and_line(dataset_directory, line, expected_cause):
    (dataset_directory / "products" / "text.webp").write_text("text")
    append_line(dataset_directory / "credits.csv", line)

    with pytest.raises(CommandError, match=rf"credits\.csv:3: .*{expected_cause}"):
        call_command("import_catalog_data", dataset_directory)


def test_malformed_last_row_imports_nothing(dataset_directory):
    append_line(dataset_directory / "credits.csv", "malformed")

    with pytest.raises(CommandError):
        call_command("import_catalog_data", dataset_directory)

    assert not CatalogProduct.objects.filter(is_curated=False).exists()
    assert get_photos() == {}
