from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser, call_command

from samaan.catalog.csv_files import DataFileError
from samaan.catalog.dataset.files import read_dataset
from samaan.catalog.dataset.services import import_dataset


class Command(BaseCommand):
    help = "Import product photos, recipe photos and bulk barcodes. See docs/catalog.md."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, help="contains barcodes.csv and credits.csv")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            dataset = read_dataset(options["directory"])
        except DataFileError as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error
        call_command("load_catalog", verbosity=0)
        import_dataset(dataset)
        self.stdout.write(
            f"Imported {len(dataset.products)} barcodes and {len(dataset.content_by_photo)} photos."
        )
