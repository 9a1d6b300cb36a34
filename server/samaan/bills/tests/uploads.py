import json

from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile

FIXTURE_DIRECTORY = settings.BASE_DIR.parent / "dev" / "fixtures" / "bills"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def summarize_bill(bill):
    """Return the fields that a response and a fixture's label have in common."""
    line_keys = ("name", "quantity", "unit", "pricePaise")
    lines = [{key: line[key] for key in line_keys} for line in bill["lines"]]
    return {key: bill[key] for key in ("store", "date", "type", "totalPaise")} | {"lines": lines}


def read_expected_bill(name):
    return summarize_bill(json.loads(read_fixture(f"{name}.json")))


def post_bill(client, *, pages=(), pdf=None, **fields):
    if pages:
        fields["pages"] = [SimpleUploadedFile("page.jpg", page) for page in pages]
    if pdf is not None:
        fields["pdfFile"] = SimpleUploadedFile("bill.pdf", pdf)
    return client.post("/bills/extract", fields, format="multipart")
