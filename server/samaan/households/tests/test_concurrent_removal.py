import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from samaan.households.changes import begin_change
from samaan.households.services.members import remove_member

LOCK_WAIT_TIMEOUT_SECONDS = 30

pytestmark = pytest.mark.django_db(transaction=True)


def rename_household(client):
    try:
        return client.patch("/households/current", {"name": "Renamed"})
    finally:
        connection.close()


def wait_until_blocking_another_transaction():
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT FROM pg_locks"
                " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.rowcount:
                return
            time.sleep(0.01)
    raise TimeoutError("no transaction waited for the household lock")


def test_write_waiting_for_the_lock_is_refused_after_removal(owner, member, member_client):
    with ThreadPoolExecutor() as executor, begin_change(owner.household_id) as change:
        pending_response = executor.submit(rename_household, member_client)
        wait_until_blocking_another_transaction()
        remove_member(change, owner, user_id=member.user_id)

    change.household.refresh_from_db()
    assert (pending_response.result().status_code, change.household.name) == (403, "Home")


def test_write_waiting_for_the_lock_succeeds_after_another_change(owner, member_client):
    with ThreadPoolExecutor() as executor, begin_change(owner.household_id):
        pending_response = executor.submit(rename_household, member_client)
        wait_until_blocking_another_transaction()

    assert pending_response.result().status_code == 200
