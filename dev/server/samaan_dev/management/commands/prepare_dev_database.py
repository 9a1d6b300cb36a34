import os
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, call_command
from django.db import transaction
from django.utils.module_loading import import_string

from samaan_dev.demo.expenses import create_demo_expenses
from samaan_dev.demo.household import create_demo_household, has_demo_users
from samaan_dev.demo.nutrition import create_demo_nutrition
from samaan_dev.demo.pantry import create_demo_pantry
from samaan_dev.demo.trips import create_demo_trips


def load_reference_data() -> None:
    call_command("migrate", verbosity=0)
    call_command("load_catalog", verbosity=0)
    if dataset_directory := os.environ.get("CATALOG_DATA_DIRECTORY"):
        repository_directory = settings.BASE_DIR.parent
        call_command("import_catalog_data", repository_directory / dataset_directory)


@transaction.atomic
def load_demo_data() -> None:
    demo = create_demo_household()
    create_demo_pantry(demo)
    create_demo_nutrition(demo)
    create_demo_expenses(demo)
    create_demo_trips(demo)


def run_periodic_tasks() -> None:
    for entry in settings.CELERY_BEAT_SCHEDULE.values():
        import_string(entry["task"])()


class Command(BaseCommand):
    help = "Migrate, load the catalog and the demo household, and run each periodic task once."

    def handle(self, *args: Any, **options: Any) -> None:
        load_reference_data()
        if not has_demo_users():
            load_demo_data()
        run_periodic_tasks()
