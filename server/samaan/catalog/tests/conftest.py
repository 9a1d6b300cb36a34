import pytest
from django.core.management import call_command
from PIL import Image

BARCODES_CSV = """barcode,name,brand,pack_size,source_category
9520000000011,butter,Testbrand,100 g,
9520000000028,Zingo 50 g,,,Potato crisps
"""
CREDITS_CSV = """file,subject,author,license,source_url
products/okra.webp,Okra,Test author,CC0,https://example.com/okra
"""


@pytest.fixture
def dataset_directory(tmp_path):
    """A valid dataset. Its barcodes use prefix 952, which GS1 reserves for examples."""
    directory = tmp_path / "dataset"
    (directory / "products").mkdir(parents=True)
    (directory / "barcodes.csv").write_text(BARCODES_CSV)
    (directory / "credits.csv").write_text(CREDITS_CSV)
    Image.new("RGB", (8, 8), "green").save(directory / "products" / "okra.webp")
    return directory


@pytest.fixture
def imported_dataset(catalog, dataset_directory):
    call_command("import_catalog_data", dataset_directory)
