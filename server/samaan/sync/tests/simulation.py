"""A phone with a replica, an outbox and a wrong clock, acting at random."""

from uuid import UUID

from django.utils import timezone

from samaan.accounts.tests.factories import create_api_client
from samaan.sync.tests.client import build_operation, fetch_changes, post_operations

COLLECTION_NAMES = ("pantryItems", "cartLines", "suggestions")
ITEM_NAMES = ("Atta", "Rice", "Milk", "Tea")


class Replica:
    def __init__(self):
        self.cursor = 0
        self.rows = {name: {} for name in COLLECTION_NAMES}

    def apply_changes(self, changes):
        self.cursor = changes["cursor"]
        for name, row_by_id in self.rows.items():
            for row in changes[name]:
                row_by_id[row["id"]] = row
                if row["isDeleted"]:
                    del row_by_id[row["id"]]

    def pull_changes(self, client):
        self.apply_changes(fetch_changes(client, self.cursor))


class SimulatedPhone:
    def __init__(self, membership, random, clock_skew):
        self.client = create_api_client(membership.user)
        self.random = random
        self.clock_skew = clock_skew
        self.replica = Replica()
        self.outbox = []
        self.operations = []
        self.sent_batches = []
        self.results = []

    def generate_id(self):
        return str(UUID(int=self.random.getrandbits(128), version=4))

    def choose_row_id(self, collection_name, creation_type):
        """Return the id of a row that this phone shows, pending rows included, or None."""
        pending_ids = [
            entry["payload"]["id"] for entry in self.outbox if entry["type"] == creation_type
        ]
        row_ids = sorted({*self.replica.rows[collection_name], *pending_ids})
        return self.random.choice(row_ids) if row_ids else None

    def list_actions(self):
        """Return the (weight, operation type, payload) of each action that is possible now."""
        new_id, name = self.generate_id(), self.random.choice(ITEM_NAMES)
        amount = self.random.randint(1, 6)
        new_row = {"id": new_id, "name": name, "quantity": amount, "unit": "pc"}
        actions = [(1, "create_item", new_row | {"category": "staples", "lowThreshold": 2})]
        if item_id := self.choose_row_id("pantryItems", "create_item"):
            event = {"id": new_id, "itemId": item_id}
            actions += [
                (5, "create_stock_event", event | {"kind": "use", "delta": -1}),
                (2, "create_stock_event", event | {"kind": "purchase", "delta": amount}),
                (1, "create_stock_event", event | {"kind": "use", "countedQuantity": amount}),
                (1, "create_stock_event", event | {"kind": "correction", "countedQuantity": 9}),
                (1, "update_item", {"id": item_id, "name": name}),
                (1, "update_item", {"id": item_id, "lowThreshold": amount}),
                (4, "create_cart_line", new_row | {"itemId": item_id, "source": "manual"}),
                (0.5, "dismiss_suggestion", {"itemId": item_id}),
                (0.2, "delete_item", {"id": item_id}),
            ]
        if line_id := self.choose_row_id("cartLines", "create_cart_line"):
            actions += [
                (4, "update_cart_line", {"id": line_id, "status": "bought"}),
                (2, "update_cart_line", {"id": line_id, "status": "open"}),
                (1, "update_cart_line", {"id": line_id, "quantity": amount}),
                (0.5, "delete_cart_line", {"id": line_id}),
            ]
        if self.operations and self.operations[-1]["type"] == "create_stock_event":
            actions.append((4, "void_stock_event", {"id": self.operations[-1]["payload"]["id"]}))
        return actions

    def queue_random_operation(self):
        actions = self.list_actions()
        weights = [weight for weight, *_ in actions]
        _, operation_type, payload = self.random.choices(actions, weights)[0]
        operation = build_operation(operation_type, timezone.now() + self.clock_skew, **payload)
        self.outbox.append(operation)
        self.operations.append(operation)

    def deliver_batch(self, batch):
        body = post_operations(
            self.client, *batch, clock_skew=self.clock_skew, since=self.replica.cursor
        ).json()
        self.sent_batches.append(list(batch))
        self.results += body["results"]
        return body

    def sync_outbox(self):
        self.replica.apply_changes(self.deliver_batch(self.outbox)["changes"])
        self.outbox = []

    def sync_and_drop_response(self):
        self.deliver_batch(self.outbox)

    def repeat_earlier_batch(self):
        if self.sent_batches:
            batch = self.random.choice(self.sent_batches)
            self.deliver_batch(self.random.sample(batch, len(batch)))
