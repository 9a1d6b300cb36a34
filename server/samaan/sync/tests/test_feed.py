import pytest
from djangorestframework_camel_case.util import underscoreize
from rest_framework.test import APIClient

from samaan.households.models import Household
from samaan.pantry.models import StockEvent
from samaan.pantry.services.items import delete_item
from samaan.pantry.tests.factories import (
    add_cart_line,
    add_stock_event,
    call_service,
    create_pantry_item,
    set_line_status,
)
from samaan.sync.models import OperationRecord
from samaan.sync.serializers import SyncChangesSerializer
from samaan.sync.tests.client import build_use, fetch_changes, generate_id, post_operations


def test_first_sync_lists_the_participants_in_joining_order(member, owner_client):
    participants = fetch_changes(owner_client)["participants"]

    assert [participant["name"] for participant in participants] == ["Ananya", "Rohan"]


def test_later_sync_has_only_the_changed_item(owner, member_client):
    create_pantry_item(owner, name="Poha")
    item = create_pantry_item(owner, name="Eggs", quantity=10)
    cursor = fetch_changes(member_client)["cursor"]

    add_stock_event(owner, item, delta=-1)

    rows = fetch_changes(member_client, cursor)["pantryItems"]
    assert [(row["name"], row["quantity"]) for row in rows] == [("Eggs", 9)]


def test_sync_with_no_change_runs_one_query(owner_client, django_assert_num_queries):
    cursor = fetch_changes(owner_client)["cursor"]

    with django_assert_num_queries(1):
        fetch_changes(owner_client, cursor)


def test_deletion_sends_tombstones_of_the_item_and_its_suggestion(owner, owner_client):
    item = create_pantry_item(owner, quantity=1, low_threshold=1)

    call_service(delete_item, owner, id=item.id)

    changes = fetch_changes(owner_client, item.change_sequence)
    rows = changes["pantryItems"] + changes["suggestions"]
    assert [(row["id"], row["isDeleted"]) for row in rows] == [(str(item.id), True)] * 2


def test_first_sync_omits_tombstones_and_old_bought_lines(owner, owner_client):
    call_service(delete_item, owner, id=create_pantry_item(owner).id)
    set_line_status(owner, add_cart_line(owner, days_ago=5), "bought", days_ago=4)

    changes = fetch_changes(owner_client)

    assert (changes["pantryItems"], changes["cartLines"]) == ([], [])


def test_first_sync_omits_an_ended_suggestion(owner, owner_client):
    add_cart_line(owner, create_pantry_item(owner, quantity=1, low_threshold=1))

    assert fetch_changes(owner_client)["suggestions"] == []


def test_suggestion_has_its_reason_figures_and_usual_quantity(owner, owner_client):
    item = create_pantry_item(owner, quantity=12, days_ago=3)
    for days_ago in (2, 1, 0):
        add_stock_event(owner, item, delta=-2, days_ago=days_ago)

    (row,) = fetch_changes(owner_client)["suggestions"]

    assert (row["reason"], row["daysLeft"], row["quantity"]) == ("runs_out", 3, 12)


def test_item_carries_its_products_aliases(owner, owner_client, catalog):
    create_pantry_item(owner, name="Potato")

    assert "aloo" in fetch_changes(owner_client)["pantryItems"][0]["aliases"]


@pytest.mark.parametrize("collection_name", ["pantry_items", "cart_lines", "suggestions"])
def test_rows_have_exactly_the_documented_fields(owner, owner_client, collection_name):
    create_pantry_item(owner, quantity=1, low_threshold=1, usual_duration_days=7)
    add_cart_line(owner)

    (row,) = underscoreize(fetch_changes(owner_client))[collection_name]

    row_serializer = SyncChangesSerializer().fields[collection_name].child
    assert row_serializer.run_validation(row).keys() == row.keys()


def test_new_trip_reaches_the_feed_with_its_guest(owner, owner_client):
    cursor = fetch_changes(owner_client)["cursor"]
    trip = {"id": generate_id(), "name": "Goa", "startDate": "2027-01-01", "endDate": "2027-01-04"}

    owner_client.post(
        "/trips", trip | {"participantIds": [owner.participant_id], "guestNames": ["Kabir"]}
    )

    changes = fetch_changes(owner_client, cursor)
    assert [row["name"] for row in changes["trips"] + changes["participants"]] == ["Goa", "Kabir"]


@pytest.mark.parametrize("query", [{"since": 10**30}, {"since": 0, "householdId": generate_id()}])
def test_foreign_replica_must_resync(owner_client, query):
    response = owner_client.get("/sync", query)

    assert (response.status_code, response.json()["code"]) == (409, "resync_required")


def test_feed_has_no_row_of_another_household(owner, other_household_client):
    add_cart_line(owner, create_pantry_item(owner))

    changes = fetch_changes(other_household_client)

    assert (changes["pantryItems"], changes["cartLines"]) == ([], [])


def test_sync_needs_a_token(db):
    assert APIClient().get("/sync").status_code == 401


def test_deleting_a_household_cascades_through_pantry_and_sync(owner, household, owner_client):
    item = create_pantry_item(owner)
    add_cart_line(owner, item)
    set_line_status(owner, add_cart_line(owner, item), "bought")
    post_operations(owner_client, build_use(item))

    Household.objects.filter(pk=household.pk).delete()

    assert not StockEvent.objects.exists()
    assert not OperationRecord.objects.exists()
