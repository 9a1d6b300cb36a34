from samaan.bills.tests.uploads import post_bill, read_expected_bill, read_fixture, summarize_bill


def test_photo_is_read_by_ocr(owner_client, catalog):
    response = post_bill(owner_client, pages=[read_fixture("five-line-grocery.jpg")])

    assert summarize_bill(response.json()) == read_expected_bill("five-line-grocery")


def test_pdf_is_read_from_its_text_layer(owner_client, catalog):
    response = post_bill(owner_client, pdf=read_fixture("grocery-invoice.pdf"))

    assert summarize_bill(response.json()) == read_expected_bill("grocery-invoice")
