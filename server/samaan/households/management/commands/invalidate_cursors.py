from typing import Any

from django.core.management import BaseCommand

from samaan.households.cursor_epochs import start_cursor_epoch


class Command(BaseCommand):
    help = "Make every phone reload its household. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        start_cursor_epoch()
