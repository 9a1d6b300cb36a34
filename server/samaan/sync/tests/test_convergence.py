"""Three phones with skewed clocks sync in random order, losing responses and repeating batches."""

from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from samaan.households.tests.factories import create_member
from samaan.pantry.models import CartLine, PantryItem, StockEvent
from samaan.sync.tests.simulation import Replica, SimulatedPhone

CLOCK_SKEWS = (timedelta(), timedelta(days=365), timedelta(hours=-7))
STEP_COUNT = 150
WEIGHT_BY_STEP = {
    SimulatedPhone.queue_random_operation: 14,
    SimulatedPhone.sync_outbox: 3,
    SimulatedPhone.sync_and_drop_response: 2,
    SimulatedPhone.repeat_earlier_batch: 1,
}


def run_simulation(household, time_machine, seed):
    """Return the phones, and their operations in the order in which they really happened."""
    random = Random(seed)
    time_machine.move_to(datetime(2027, 1, 6, tzinfo=UTC), tick=False)
    phones = [SimulatedPhone(create_member(household), random, skew) for skew in CLOCK_SKEWS]
    operations = []
    for step in random.choices(list(WEIGHT_BY_STEP), list(WEIGHT_BY_STEP.values()), k=STEP_COUNT):
        time_machine.shift(random.randint(1, 120))
        phone = random.choice(phones)
        step(phone)
        if step is SimulatedPhone.queue_random_operation:
            operations.append(phone.operations[-1])
    for phone in phones:
        phone.sync_outbox()
    for phone in phones:
        phone.replica.pull_changes(phone.client)
    return phones, operations


def list_payloads(operations, *operation_types):
    return [entry["payload"] for entry in operations if entry["type"] in operation_types]


def assert_replicas_equal_a_first_sync(phones):
    fresh_replica = Replica()
    fresh_replica.pull_changes(phones[0].client)
    assert [phone.replica.rows for phone in phones] == [fresh_replica.rows] * len(phones)


def assert_each_event_exists_once(operations):
    created_count = len(list_payloads(operations, "create_item", "create_stock_event"))
    voided_ids = {payload["id"] for payload in list_payloads(operations, "void_stock_event")}
    events = StockEvent.objects.filter(source="manual")
    assert events.count() == created_count
    assert {str(event.id) for event in events if event.is_voided} == voided_ids


def assert_each_bought_line_has_one_purchase():
    lines = CartLine.objects.filter(status="bought", item__is_deleted=False)
    events = StockEvent.objects.filter(source="cart", is_voided=False, item__is_deleted=False)
    expected = sorted(lines.values_list("purchase_event_id", "quantity"))
    assert sorted(events.values_list("id", "delta")) == expected


def assert_quantity_is_the_fold_of_events(item):
    quantity = 0
    for event in item.stock_events.filter(is_voided=False).order_by("at", "sort_index"):
        if event.counted_quantity is None:
            quantity = max(0, quantity + event.delta)
        elif event.kind == "correction" or event.counted_quantity < quantity:
            quantity = event.counted_quantity
    assert item.quantity == quantity


def assert_fields_have_their_last_writes(item, operations):
    expected = {}
    for payload in list_payloads(operations, "create_item", "update_item"):
        if payload["id"] == str(item.id):
            expected |= payload
    assert (item.name, item.low_threshold) == (expected["name"], expected["lowThreshold"])


@pytest.mark.parametrize("seed", range(8))
def test_phones_converge_with_each_operation_applied_once(household, time_machine, seed):
    phones, operations = run_simulation(household, time_machine, seed)

    results = [result for phone in phones for result in phone.results]
    result_by_id = {result["id"]: result for result in results}
    applied = [entry for entry in operations if result_by_id[entry["id"]]["status"] == "applied"]
    error_codes = {result["error"]["code"] for result in results if "error" in result}
    assert all(result == result_by_id[result["id"]] for result in results)
    assert error_codes <= {"item_deleted", "line_deleted", "stock_event_not_found"}
    assert_replicas_equal_a_first_sync(phones)
    assert_each_event_exists_once(applied)
    assert_each_bought_line_has_one_purchase()
    for item in PantryItem.objects.all():
        assert_quantity_is_the_fold_of_events(item)
        assert_fields_have_their_last_writes(item, applied)
