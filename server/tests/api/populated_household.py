from uuid import UUID, uuid4

from samaan.accounts.tests.factories import create_api_client
from samaan.households.tests.factories import create_member, create_owner
from samaan.pantry.tests.factories import add_cart_line, set_line_status
from tests.api.example_request import NewId, OperationId, RowId, StoredText
from tests.api.examples import EXAMPLE_BY_NAME

EXAMPLE_NAME_BY_CREATED_ROW = {
    "item": "create_item",
    "stock_event": "POST /stock-events",
    "trip": "POST /trips",
    "empty_trip": "POST /trips",
    "expense": "POST /expenses",
    "deleted_expense": "POST /expenses",
    "settlement": "POST /settlements",
    "recurring": "POST /recurring-expenses",
    "meal": "POST /nutrition/meals",
}
OTHER_EXAMPLE_NAMES = [
    "PATCH /households/current",
    "PUT /expenses/{id}",
    "PUT /nutrition/goal",
    "POST /imports/splitwise",
]


def get_error_code(response):
    """Return the code of a refused request or a rejected operation, or None after a success."""
    if response.status_code >= 400:
        return response.json()["code"]
    if (response.request["REQUEST_METHOD"], response.request["PATH_INFO"]) == ("POST", "/sync"):
        return response.json()["results"][0].get("error", {}).get("code")
    return None


class PopulatedHousehold:
    """An owner, a member and a row of each kind, with `text` in every name and title."""

    def __init__(self, text):
        self.text = text
        self.owner = create_owner(f"Owner of {text}")
        self.member = create_member(self.owner.household, f"Member of {text}")
        self.owner_client = create_api_client(self.owner.user)
        self.member_client = create_api_client(self.member.user)
        cart_line = add_cart_line(self.owner, name=text)
        set_line_status(self.owner, cart_line, "bought")
        self.ids = {
            "household": self.owner.household_id,
            "owner_user": self.owner.user_id,
            "member_user": self.member.user_id,
            "owner_participant": self.owner.participant_id,
            "member_participant": self.member.participant_id,
            "cart_line": cart_line.id,
        }
        for row_name, example_name in EXAMPLE_NAME_BY_CREATED_ROW.items():
            self.create_row(row_name, EXAMPLE_BY_NAME[example_name])
        self.ids["guest"] = UUID(self.owner_client.get("/guests").json()[0]["id"])
        for example_name in OTHER_EXAMPLE_NAMES:
            self.apply_example(EXAMPLE_BY_NAME[example_name])
        self.owner_client.delete(f"/expenses/{self.ids['deleted_expense']}")

    def create_row(self, row_name, example):
        self.ids[row_name] = uuid4()
        body_path = ("json", "operations", 0, "payload") if example.operation_type else ("json",)
        self.apply_example(example.replace_field((*body_path, "id"), RowId(row_name)))

    def apply_example(self, example):
        response = self.send_example(example)
        assert get_error_code(response) is None, (str(example), response.content)

    def resolve_placeholder(self, value):
        match value:
            case RowId(name):
                return self.ids[name]
            case NewId() | OperationId():
                return uuid4()
            case StoredText():
                return self.text
        return value

    def send_example(self, example, client=None):
        """Send `example` with this household's ids, as its owner unless `client` is given."""
        return example.map_fields(self.resolve_placeholder).send(client or self.owner_client)
