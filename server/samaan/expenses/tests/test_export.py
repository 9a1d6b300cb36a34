import csv
from io import StringIO

import pytest

from samaan.expenses.tests.factories import add_expense, add_trip


def export_rows(client, **query):
    response = client.get("/expenses/export", query, HTTP_ACCEPT="text/csv")
    return list(csv.reader(StringIO(response.content.decode("utf-8-sig"), newline="")))


def test_export_has_a_column_for_each_sharer(owner_client, owner, member):
    add_expense(owner_client, owner, [owner, member], title="दूध", store="DMart", amountPaise=101)

    assert export_rows(owner_client) == [
        ["Date", "Title", "Store", "Type", "Trip", "Amount (INR)", "Paid by", "Ananya", "Rohan"],
        ["2027-01-15", "दूध", "DMart", "Groceries", "", "1.01", "Ananya", "0.51", "0.50"],
    ]


@pytest.mark.parametrize("title", ["=1+1", "+91 recharge", "-5 off", "@home"])
def test_title_that_looks_like_a_formula_stays_text(owner_client, owner, title):
    add_expense(owner_client, owner, [owner], title=title)

    assert export_rows(owner_client)[1][1] == f"'{title}"


def test_guest_name_in_the_header_stays_text(owner_client, owner):
    trip = add_trip(owner_client, [owner], guestNames=["=Kabir"])
    shares = [{"participantId": trip["participantIds"][1]}]
    add_expense(owner_client, owner, [], tripId=trip["id"], shares=shares)

    assert export_rows(owner_client)[0][-1] == "'=Kabir"


def test_export_includes_trips_oldest_first(owner_client, owner, trip, expense):
    add_expense(owner_client, owner, [owner], tripId=trip["id"], date="2027-01-10")

    assert [row[4] for row in export_rows(owner_client)[1:]] == ["Goa", ""]


def test_month_narrows_the_export(owner_client, expense):
    assert export_rows(owner_client, month="2026-12")[1:] == []


def test_trip_narrows_the_export(owner_client, trip, expense):
    assert export_rows(owner_client, tripId=trip["id"])[1:] == []


def test_export_omits_other_households(other_household_client, expense):
    assert export_rows(other_household_client)[1:] == []
