from contextlib import contextmanager

from django.db import connection, transaction

from samaan.catalog.tests.snapshot import TABLES as CATALOG_TABLES


def dump_rows(excluded_tables=CATALOG_TABLES):
    """Return (table, row as JSON text) for every row. The catalog is large and read-only."""
    query = " UNION ALL ".join(
        f"SELECT '{table}', to_jsonb(row)::text FROM {table} AS row"
        for table in connection.introspection.table_names()
        if table not in excluded_tables
    )
    with connection.cursor() as cursor:
        cursor.execute(query)
        return set(cursor.fetchall())


def find_rows(*values, excluded_tables=CATALOG_TABLES):
    """Return the rows of dump_rows that contain any of `values`, ignoring case."""
    texts = [str(value).lower() for value in values]
    return {
        (table, row)
        for table, row in dump_rows(excluded_tables)
        if any(text in row.lower() for text in texts)
    }


@contextmanager
def roll_back_on_exit():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
