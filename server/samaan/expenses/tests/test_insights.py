import time_machine

from samaan.expenses.tests.factories import add_expense


def get_insights(client, **query):
    return client.get("/insights", {"month": "2027-01"} | query).json()


def test_categories_are_compared_with_the_previous_month(owner_client, owner, expense):
    add_expense(owner_client, owner, [owner], type="rent", amountPaise=50_000)
    add_expense(owner_client, owner, [owner], type="transport", date="2026-12-31")

    assert get_insights(owner_client)["categories"] == [
        {"type": "rent", "totalPaise": 50_000, "previousTotalPaise": 0},
        {"type": "groceries", "totalPaise": 10_000, "previousTotalPaise": 0},
        {"type": "transport", "totalPaise": 0, "previousTotalPaise": 10_000},
    ]


def test_trend_covers_six_months_including_empty_ones(owner_client, owner):
    for date in ["2026-07-31", "2026-08-01", "2027-01-01", "2027-01-31", "2027-02-01"]:
        add_expense(owner_client, owner, [owner], date=date)

    trend = get_insights(owner_client)["trend"]

    assert (trend[0]["month"], trend[-1]["month"]) == ("2026-08", "2027-01")
    assert [month["totalPaise"] for month in trend] == [10_000, 0, 0, 0, 0, 20_000]


def test_my_share_totals_only_the_callers_shares(member_client, owner, expense):
    add_expense(member_client, owner, [owner])

    assert get_insights(member_client, scope="my_share")["totalPaise"] == 5000


def test_trips_are_a_separate_line(owner_client, owner, trip, expense):
    add_expense(owner_client, owner, [owner], tripId=trip["id"], amountPaise=70_000)

    insights = get_insights(owner_client)

    assert (insights["totalPaise"], insights["tripsTotalPaise"]) == (10_000, 70_000)


def test_deleted_expense_is_not_counted(owner_client, expense):
    owner_client.delete(f"/expenses/{expense['id']}")

    assert get_insights(owner_client)["totalPaise"] == 0


@time_machine.travel("2027-02-01T00:30:00+05:30")
def test_default_month_follows_the_households_time_zone(owner_client):
    assert owner_client.get("/insights").json()["month"] == "2027-02"
