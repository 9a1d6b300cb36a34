"""Loads the catalog once a test session, then restores it with COPY, which is much faster."""

from functools import cache

from django.core.management import call_command
from django.db import connection, transaction

from samaan.catalog.models import CatalogProduct, CatalogRevision, ProductBarcode

TABLES = [model._meta.db_table for model in (CatalogProduct, ProductBarcode, CatalogRevision)]


@cache
def create_catalog_snapshot():
    content_by_table = {}
    with transaction.atomic(), connection.cursor() as cursor:
        call_command("load_catalog", verbosity=0)
        for table in TABLES:
            with cursor.copy(f"COPY {table} TO STDOUT") as copy:
                content_by_table[table] = b"".join(copy)
        transaction.set_rollback(True)
    return content_by_table


def restore_catalog():
    with connection.cursor() as cursor:
        for table, content in create_catalog_snapshot().items():
            with cursor.copy(f"COPY {table} FROM STDIN") as copy:
                copy.write(content)
