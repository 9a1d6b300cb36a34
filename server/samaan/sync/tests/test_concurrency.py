"""Requests from several threads, each on its own PostgreSQL connection."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from samaan.accounts.tests.factories import create_api_client
from samaan.pantry.tests.factories import add_cart_line, create_pantry_item, reload_row
from samaan.sync.tests.client import (
    build_create_item,
    build_operation,
    build_use,
    get_statuses,
    post_operations,
)
from samaan.sync.tests.simulation import Replica

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 4
WRITES_PER_WRITER = 20


def send_each_operation(membership, operations):
    try:
        client = create_api_client(membership.user)
        return [get_statuses(post_operations(client, operation))[0] for operation in operations]
    finally:
        connection.close()


@pytest.fixture
def start_writers(owner):
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        yield lambda build_operations: [
            executor.submit(send_each_operation, owner, build_operations())
            for _ in range(WRITER_COUNT)
        ]


def collect_statuses(writers):
    return {status for writer in writers for status in writer.result()}


def test_cursor_skips_no_committed_change(owner_client, start_writers):
    replica = Replica()

    writers = start_writers(lambda: [build_create_item() for _ in range(WRITES_PER_WRITER)])
    while not all(writer.done() for writer in writers):
        replica.pull_changes(owner_client)
    replica.pull_changes(owner_client)

    assert collect_statuses(writers) == {"applied"}
    assert len(replica.rows["pantryItems"]) == WRITER_COUNT * WRITES_PER_WRITER


def test_simultaneous_deliveries_of_an_operation_apply_it_once(owner, start_writers):
    item = create_pantry_item(owner, quantity=100)
    operations = [build_use(item) for _ in range(WRITES_PER_WRITER)]

    statuses = collect_statuses(start_writers(lambda: operations))

    assert statuses == {"applied"}
    assert reload_row(item).quantity == 100 - WRITES_PER_WRITER


def test_simultaneous_ticks_add_one_purchase(owner, start_writers):
    item = create_pantry_item(owner, quantity=10)
    line = add_cart_line(owner, item, quantity=6)

    statuses = collect_statuses(
        start_writers(lambda: [build_operation("update_cart_line", id=line.id, status="bought")])
    )

    assert statuses == {"applied"}
    assert reload_row(item).quantity == 16
