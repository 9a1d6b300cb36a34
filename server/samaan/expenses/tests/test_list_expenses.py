import pytest
import time_machine

from samaan.expenses.tests.factories import (
    add_expense,
    build_line,
    edit_expense,
    get_invalid_fields,
    list_expenses,
)


def test_month_lists_its_expenses_newest_first_with_their_total(owner_client, owner):
    for date in ["2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"]:
        add_expense(owner_client, owner, [owner], date=date)

    page = owner_client.get("/expenses?month=2027-01").json()

    assert [row["date"] for row in page["results"]] == ["2027-01-31", "2027-01-01"]
    assert (page["count"], page["totalPaise"], page["next"]) == (2, 20_000, None)


@time_machine.travel("2027-02-01T00:30:00+05:30")
def test_expense_added_just_after_local_midnight_is_listed_in_the_new_month(owner_client, owner):
    add_expense(owner_client, owner, [owner], date="2027-02-01")

    assert len(list_expenses(owner_client, month="2027-02")) == 1
    assert list_expenses(owner_client, month="2027-01") == []


def test_row_has_the_callers_share(member_client, third_member_client, expense):
    assert list_expenses(member_client)[0]["mySharePaise"] == 5000
    assert list_expenses(third_member_client)[0]["mySharePaise"] == 0


def test_next_links_to_the_remaining_rows(monkeypatch, owner_client, owner):
    monkeypatch.setattr("samaan.core.pagination.PAGE_SIZE", 2)
    for title in ["First", "Second", "Third"]:
        add_expense(owner_client, owner, [owner], title=title)
    first_page = owner_client.get("/expenses?month=2027-01").json()

    second_page = owner_client.get(first_page["next"]).json()

    assert [row["title"] for row in second_page["results"]] == ["First"]
    assert second_page["next"] is None


@pytest.mark.parametrize("search_query", ["weekly", "DMART", "toor", "dal dmart"])
def test_search_matches_title_store_and_line_names(owner_client, owner, expense, search_query):
    add_expense(owner_client, owner, [owner], title="Weekly", store="DMart", lines=[build_line()])

    assert [row["title"] for row in list_expenses(owner_client, q=search_query)] == ["Weekly"]


def test_search_treats_a_wildcard_as_text(owner_client, expense):
    assert list_expenses(owner_client, q="%") == []


def test_search_finds_an_edited_title(owner_client, expense):
    edit_expense(owner_client, expense, title="Vegetables")

    assert len(list_expenses(owner_client, q="veg")) == 1


def test_list_omits_other_households(other_household_client, expense):
    assert list_expenses(other_household_client) == []


@pytest.mark.parametrize("month", ["2027-13", "January", "0001-01", "9999-12"])
def test_invalid_month_is_rejected(owner_client, month):
    assert get_invalid_fields(owner_client.get("/expenses", {"month": month})) == ["month"]
