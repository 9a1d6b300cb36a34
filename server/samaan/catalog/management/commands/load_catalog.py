from typing import Any

from django.core.management import BaseCommand, CommandError

from samaan.catalog.csv_files import DataFileError
from samaan.catalog.product_files import read_curated_barcodes, read_curated_products
from samaan.catalog.services import load_catalog


class Command(BaseCommand):
    help = "Load the curated products and barcodes. Running it again changes nothing."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            products, barcodes = read_curated_products(), read_curated_barcodes()
        except DataFileError as error:
            raise CommandError(str(error)) from error
        load_catalog(products, barcodes)
        if options["verbosity"]:
            self.stdout.write(f"Loaded {len(products)} products and {len(barcodes)} barcodes.")
