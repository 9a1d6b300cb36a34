"""A valid request for every endpoint and operation type.

test_example_coverage.py fails until a new endpoint, operation type or id field is listed here.
The other tests in this directory then cover it.
"""

from django.utils import timezone

from tests.api.example_request import ExampleRequest, NewId, OperationId, RowId, StoredText

NOW = timezone.now().isoformat()
TODAY = NOW[:10]
MONTH = NOW[:7]
TEXT = StoredText()
BARCODE = "036000291452"
SPLITWISE_CSV = b"""\
Date,Description,Category,Cost,Currency,Asha,Bela
2026-01-15,Milk,Groceries,100.00,INR,50.00,-50.00

2026-01-16,Total balance, , ,INR,50.00,-50.00
"""

OWNER = RowId("owner_participant")
MEMBER = RowId("member_participant")
ITEM = {"itemId": RowId("item")}
TRIP = {"tripId": RowId("trip")}
QUANTITY = {"quantity": 2, "unit": "pc"}
ITEM_FIELDS = {
    "name": TEXT,
    "category": "dairy",
    "unit": "pc",
    "lowThreshold": 5,
    "productId": None,
    "barcode": BARCODE,
    "packSize": {"quantity": 500, "unit": "g"},
    "bestBeforeDate": TODAY,
    "usualDurationDays": 7,
}
STOCK_EVENT = {"id": NewId("stock_event"), **ITEM, "kind": "use", "delta": -1, "at": NOW}
CART_LINE = {"id": NewId("cart_line"), "name": TEXT, **ITEM, **QUANTITY, "source": "manual"}
EXPENSE_TERMS = {
    "type": "groceries",
    "title": TEXT,
    "amountPaise": 10_000,
    "payerId": OWNER,
    "splitMode": "percent",
    "shares": [{"participantId": MEMBER, "basisPoints": 10_000, "amountPaise": None}],
}
EXPENSE_LINE = {
    "name": TEXT,
    **ITEM,
    **QUANTITY,
    "pricePaise": 10_000,
    "addToPantry": True,
    "printedText": "EGG TRAY",
    "productId": None,
    "cartPurchaseId": RowId("stock_event"),
}
EXPENSE_FIELDS = {**EXPENSE_TERMS, "date": TODAY, "store": TEXT, "lines": [EXPENSE_LINE]}
EXPENSE = {"id": NewId("expense"), **EXPENSE_FIELDS, **TRIP, "allowDuplicate": True}
PAYMENT = {"fromId": MEMBER, "toId": OWNER, "amountPaise": 100, "allowDuplicate": True}
TRIP_FIELDS = {
    "name": TEXT,
    "startDate": TODAY,
    "endDate": TODAY,
    "participantIds": [OWNER, MEMBER],
    "guestNames": [TEXT],
}
RECURRING_FIELDS = {**EXPENSE_TERMS, "frequency": "monthly", "startDate": TODAY}
GOAL = {"aim": "lose", "calories": 1900, "proteinG": 100, "carbsG": 220, "fatG": 60}
MEAL_USE = {"id": NewId("stock_event"), **ITEM, **QUANTITY}
MEAL = {"id": NewId("meal"), "recipeId": "aloo-gobi", "servings": 1, "uses": [MEAL_USE]}


def build_example(endpoint, **parts):
    return ExampleRequest(endpoint, parts)


def build_operation(operation_type, **payload):
    operation = {
        "id": OperationId(),
        "type": operation_type,
        "occurredAt": NOW,
        "payload": payload,
    }
    batch = {"since": 0, "householdId": RowId("household"), "sentAt": NOW}
    return build_example("POST /sync", json={**batch, "operations": [operation]})


# These need no token.
PUBLIC_EXAMPLES = [
    build_example("GET /health"),
    build_example("POST /auth/google", json={"idToken": "invalid"}),
]

# These need a token but no household.
ACCOUNT_EXAMPLES = [
    build_example("DELETE /auth/session"),
    build_example("GET /me"),
    build_example("PATCH /me", json={"name": TEXT, "upiId": "name@bank"}),
    build_example("DELETE /me", query={"successorId": RowId("member_user")}),
    build_example("GET /me/export"),
    build_example("GET /households/current"),
    build_example("POST /households", json={"name": TEXT, "isMoneyShared": False}),
    build_example("POST /households/join", json={"inviteCode": "WRONG234"}),
    build_example("GET /catalog", query={"barcode": BARCODE}),
    build_example("GET /catalog/search", query={"q": "milk"}),
    build_example("GET /catalog/credits"),
    build_example("GET /recipes", query={"q": "dal", "nutrient": "proteinG", "min": 1, "max": 90}),
    build_example("GET /recipes/{recipeId}", path={"recipeId": "aloo-gobi"}, query={"servings": 2}),
]

HOUSEHOLD_EXAMPLES = [
    build_example("PATCH /households/current", json={"name": TEXT, "isMoneyShared": False}),
    build_example("POST /households/invite"),
    build_example("PUT /households/owner", json={"userId": RowId("member_user")}),
    build_example("DELETE /households/members/{userId}", path={"userId": RowId("member_user")}),
    build_example("POST /households/leave", json={"successorId": RowId("member_user")}),
    build_example("GET /sync", query={"since": 0, "householdId": RowId("household")}),
    build_operation("create_item", id=NewId("item"), quantity=4, **ITEM_FIELDS),
    build_operation("update_item", id=RowId("item"), **ITEM_FIELDS),
    build_operation("delete_item", id=RowId("item")),
    build_operation("create_stock_event", **STOCK_EVENT),
    build_operation("void_stock_event", id=RowId("stock_event")),
    build_operation("create_cart_line", **CART_LINE),
    build_operation("update_cart_line", id=RowId("cart_line"), name=TEXT, **QUANTITY),
    build_operation("delete_cart_line", id=RowId("cart_line")),
    build_operation("stock_cart_line", id=RowId("cart_line"), itemId=NewId("item")),
    build_operation("finish_old_stock", id=RowId("cart_line"), eventId=NewId("stock_event")),
    build_operation("dismiss_suggestion", **ITEM),
    build_operation("create_expense", **EXPENSE),
    build_operation("discard_expense", id=RowId("expense")),
    build_example("GET /stock-events", query={**ITEM, "page": 1}),
    build_example("POST /stock-events", json=STOCK_EVENT),
    build_example("POST /cart/lines", json=CART_LINE),
    build_example("GET /pantry/lookup", query={"barcode": BARCODE}),
    build_example("POST /bills/extract", multipart={"text": "Milk 2 x 30.00 60.00\nTotal 60.00"}),
    build_example("GET /expenses", query={**TRIP, "month": MONTH, "q": "", "page": 1}),
    build_example("POST /expenses", json=EXPENSE),
    build_example("GET /expenses/deleted", query=TRIP),
    build_example("GET /expenses/export", query={**TRIP, "month": MONTH}),
    build_example("GET /expenses/{id}", path={"id": RowId("expense")}),
    build_example("PUT /expenses/{id}", path={"id": RowId("expense")}, json=EXPENSE_FIELDS),
    build_example("DELETE /expenses/{id}", path={"id": RowId("expense")}),
    build_example("POST /expenses/{id}/restore", path={"id": RowId("deleted_expense")}),
    build_example("GET /balances", query=TRIP),
    build_example("GET /settlements", query=TRIP),
    build_example("POST /settlements", json={"id": NewId("settlement"), **PAYMENT, **TRIP}),
    build_example("DELETE /settlements/{id}", path={"id": RowId("settlement")}),
    build_example("GET /insights", query={"month": MONTH}),
    build_example("GET /prices/{itemId}", path=ITEM),
    build_example("POST /trips", json={"id": NewId("trip"), **TRIP_FIELDS}),
    build_example("GET /trips/summaries"),
    build_example("PUT /trips/{id}", path={"id": RowId("empty_trip")}, json=TRIP_FIELDS),
    build_example("DELETE /trips/{id}", path={"id": RowId("empty_trip")}),
    build_example("GET /guests"),
    build_example(
        "POST /guests/{id}/merge", path={"id": RowId("guest")}, json={"participantId": MEMBER}
    ),
    build_example("GET /recurring-expenses"),
    build_example("POST /recurring-expenses", json={"id": NewId("recurring"), **RECURRING_FIELDS}),
    build_example(
        "PUT /recurring-expenses/{id}", path={"id": RowId("recurring")}, json=RECURRING_FIELDS
    ),
    build_example("DELETE /recurring-expenses/{id}", path={"id": RowId("recurring")}),
    build_example("POST /imports/splitwise/preview", multipart={"file": SPLITWISE_CSV}),
    build_example(
        "POST /imports/splitwise",
        multipart={"file": SPLITWISE_CSV, "participantIds": [OWNER, MEMBER], **TRIP},
    ),
    build_example("GET /nutrition/today"),
    build_example("PUT /nutrition/goal", json=GOAL),
    build_example("POST /nutrition/meals", json=MEAL),
    build_example("DELETE /nutrition/meals/{mealId}", path={"mealId": RowId("meal")}),
]

AUTHENTICATED_EXAMPLES = ACCOUNT_EXAMPLES + HOUSEHOLD_EXAMPLES
ALL_EXAMPLES = PUBLIC_EXAMPLES + AUTHENTICATED_EXAMPLES
EXAMPLE_BY_NAME = {str(example): example for example in ALL_EXAMPLES}
ENDPOINTS = sorted({example.endpoint for example in ALL_EXAMPLES})
