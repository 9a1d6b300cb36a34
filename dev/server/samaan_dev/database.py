"""Checks, creates or recreates the database that DATABASE_URL names."""

import argparse
import sys

import psycopg
from psycopg import sql

from config.settings.base import DATABASES

DATABASE = DATABASES["default"]


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(
        dbname="postgres",
        host=DATABASE["HOST"] or None,
        port=DATABASE["PORT"] or None,
        user=DATABASE["USER"] or None,
        password=DATABASE["PASSWORD"] or None,
        connect_timeout=5,
        autocommit=True,
    )


def run_action(action: str) -> None:
    name = sql.Identifier(DATABASE["NAME"])
    with connect_to_maintenance_database() as connection:
        if action == "check":
            return
        if action == "recreate":
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        rows = connection.execute("SELECT FROM pg_database WHERE datname = %s", [DATABASE["NAME"]])
        if rows.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(name))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["check", "create", "recreate"])
    try:
        run_action(parser.parse_args().action)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL and set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/samaan, "
            f"for a user that can create databases ({cause})."
        )
