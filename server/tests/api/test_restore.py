from django.core.management import call_command

from samaan.sync.tests.client import fetch_changes


def test_cursor_from_before_a_restore_requires_a_resync(owner_client):
    cursor = fetch_changes(owner_client)["cursor"]

    call_command("invalidate_cursors")

    assert fetch_changes(owner_client, cursor)["code"] == "resync_required"


def test_incremental_sync_resumes_after_the_resync(owner_client):
    call_command("invalidate_cursors")
    cursor = fetch_changes(owner_client)["cursor"]

    owner_client.patch("/me", {"name": "Anu"})

    assert [row["name"] for row in fetch_changes(owner_client, cursor)["participants"]] == ["Anu"]
