from decimal import Decimal
from uuid import uuid4

from samaan.pantry.services.stock import record_uses, void_stock_event
from samaan.pantry.tests.factories import add_stock_event, call_service, create_pantry_item


def fetch_history(client, item):
    return client.get("/stock-events", {"itemId": item.id})


def test_history_lists_who_and_the_quantity_after_newest_first(owner, member, owner_client):
    item = create_pantry_item(owner, quantity=10)
    add_stock_event(member, item, delta=-3)

    events = fetch_history(owner_client, item).json()["results"]

    assert [(event["participantId"], event["quantityAfter"]) for event in events] == [
        (str(member.participant_id), 7),
        (str(owner.participant_id), 10),
    ]


def test_history_omits_a_voided_event(owner, owner_client):
    item = create_pantry_item(owner)
    call_service(void_stock_event, owner, id=add_stock_event(owner, item, delta=-3).id)

    events = fetch_history(owner_client, item).json()["results"]

    assert [event["kind"] for event in events] == ["purchase"]


def test_pages_cover_events_of_one_instant_once_each(owner, owner_client):
    item = create_pantry_item(owner, quantity=120)
    uses = [{"id": uuid4(), "item_id": item.id, "quantity": Decimal(1)} for _ in range(120)]
    call_service(record_uses, owner, uses)

    first_page = fetch_history(owner_client, item).json()
    last_page = owner_client.get(first_page["next"]).json()

    events = first_page["results"] + last_page["results"]
    assert [event["quantityAfter"] for event in events] == list(range(121))
    assert last_page["next"] is None


def test_another_households_history_is_not_found(owner, other_household_client):
    assert fetch_history(other_household_client, create_pantry_item(owner)).status_code == 404
