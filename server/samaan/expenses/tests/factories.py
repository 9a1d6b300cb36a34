"""Request bodies and API shortcuts. A person is given as their Membership."""

from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext


def get_id(membership):
    return str(membership.participant_id)


def build_expense_body(payer, sharers, **overrides):
    return {
        "id": str(uuid4()),
        "type": "groceries",
        "title": "Groceries",
        "amountPaise": 10_000,
        "date": "2027-01-15",
        "payerId": get_id(payer),
        "splitMode": "equal",
        "shares": [{"participantId": get_id(sharer)} for sharer in sharers],
    } | overrides


def build_line(**overrides):
    return {"name": "Toor dal", "quantity": 1, "unit": "kg", "pricePaise": 16_800} | overrides


def build_settlement_body(payer, payee, amount_paise, **overrides):
    return {
        "id": str(uuid4()),
        "fromId": get_id(payer),
        "toId": get_id(payee),
        "amountPaise": amount_paise,
    } | overrides


def build_trip_body(members, **overrides):
    return {
        "id": str(uuid4()),
        "name": "Goa",
        "startDate": "2027-01-10",
        "endDate": "2027-01-16",
        "participantIds": [get_id(member) for member in members],
        "guestNames": [],
    } | overrides


def post_created(client, path, body):
    response = client.post(path, body)
    assert response.status_code == 201, response.json()
    return response.json()


def add_expense(client, payer, sharers, **overrides):
    return post_created(client, "/expenses", build_expense_body(payer, sharers, **overrides))


def add_settlement(client, payer, payee, amount_paise, **overrides):
    body = build_settlement_body(payer, payee, amount_paise, **overrides)
    return post_created(client, "/settlements", body)


def add_trip(client, members, **overrides):
    return post_created(client, "/trips", build_trip_body(members, **overrides))


def edit_expense(client, expense, **changes):
    return client.put(f"/expenses/{expense['id']}", expense | changes)


def remove_member(owner_client, member):
    assert owner_client.delete(f"/households/members/{member.user_id}").status_code == 204


def list_balances(client, **query):
    """Return the amounts in participant order."""
    return [row["amountPaise"] for row in client.get("/balances", query).json()["balances"]]


def list_expenses(client, **query):
    return client.get("/expenses", query).json()["results"]


def get_invalid_fields(response):
    assert response.status_code == 422, response.content
    return list(response.json()["fields"])


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)
