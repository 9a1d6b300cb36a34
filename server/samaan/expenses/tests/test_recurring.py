from uuid import uuid4

import pytest

from samaan.expenses.tasks import create_household_due_expenses, enqueue_due_recurring_expenses
from samaan.expenses.tests.factories import (
    build_expense_body,
    get_id,
    get_invalid_fields,
    list_balances,
    list_expenses,
    post_created,
    remove_member,
)


@pytest.fixture(autouse=True)
def start_on_31_january(time_machine):
    time_machine.move_to("2027-01-31T12:00:00+05:30")


@pytest.fixture
def run_task_at(time_machine):
    def run_task(local_time):
        time_machine.move_to(f"{local_time}+05:30")
        enqueue_due_recurring_expenses()

    return run_task


def build_recurring_body(payer, sharers, **overrides):
    schedule = {"frequency": "monthly", "startDate": "2027-01-31"}
    return build_expense_body(payer, sharers, **schedule | overrides)


@pytest.fixture
def rent(owner_client, owner, member):
    body = build_recurring_body(owner, [owner, member])
    return post_created(owner_client, "/recurring-expenses", body)


def edit_recurring(client, recurring, **changes):
    return client.put(f"/recurring-expenses/{recurring['id']}", recurring | changes)


def list_expense_dates(client):
    return sorted(row["date"] for row in list_expenses(client))


def test_occurrence_due_today_is_created_at_once(owner_client, rent):
    assert list_balances(owner_client) == [5000, -5000]
    assert rent["nextDate"] == "2027-02-28"


def test_repeated_request_has_one_effect(owner_client, rent):
    post_created(owner_client, "/recurring-expenses", rent)

    assert list_expense_dates(owner_client) == ["2027-01-31"]


def test_catching_up_returns_to_the_31st_after_february(owner_client, rent, run_task_at):
    run_task_at("2027-04-02T09:00")

    assert list_expense_dates(owner_client) == ["2027-01-31", "2027-02-28", "2027-03-31"]


def test_second_run_creates_nothing(owner_client, rent, run_task_at):
    run_task_at("2027-02-28T00:30")

    run_task_at("2027-02-28T01:30")

    assert list_expense_dates(owner_client) == ["2027-01-31", "2027-02-28"]


def test_nothing_is_due_before_local_midnight(owner_client, rent, run_task_at):
    run_task_at("2027-02-27T23:30")

    assert list_expense_dates(owner_client) == ["2027-01-31"]


def test_edit_changes_only_future_occurrences(owner_client, rent, run_task_at):
    edit_recurring(owner_client, rent, amountPaise=12_000)

    run_task_at("2027-02-28T09:00")

    assert [row["amountPaise"] for row in list_expenses(owner_client)] == [12_000, 10_000]


def test_rescheduling_does_not_repeat_todays_occurrence(owner_client, rent):
    response = edit_recurring(owner_client, rent, frequency="weekly")

    assert response.json()["nextDate"] == "2027-02-07"
    assert list_expense_dates(owner_client) == ["2027-01-31"]


@pytest.mark.parametrize(
    ("frequency", "start_date", "new_start_date", "expected_next_date"),
    [
        ("weekly", "2027-01-18", "2027-01-24", "2027-02-07"),
        ("monthly", "2026-12-01", "2026-12-31", "2027-02-28"),
        ("quarterly", "2026-10-01", "2026-11-01", "2027-05-01"),
        ("yearly", "2027-01-01", "2026-03-01", "2028-03-01"),
    ],
)
def test_moving_the_day_later_does_not_bill_a_period_twice(
    owner_client, owner, frequency, start_date, new_start_date, expected_next_date
):
    body = build_recurring_body(owner, [owner], frequency=frequency, startDate=start_date)
    recurring = post_created(owner_client, "/recurring-expenses", body)

    response = edit_recurring(owner_client, recurring, startDate=new_start_date)

    assert response.json()["nextDate"] == expected_next_date
    assert "2027-01-31" not in list_expense_dates(owner_client)


def test_future_start_date_is_the_next_occurrence(owner_client, rent):
    response = edit_recurring(owner_client, rent, frequency="yearly", startDate="2027-02-10")

    assert response.json()["nextDate"] == "2027-02-10"


def test_rescheduling_keeps_an_occurrence_missed_in_downtime(owner_client, rent, time_machine):
    time_machine.move_to("2027-03-02T12:00:00+05:30")

    edit_recurring(owner_client, rent, startDate="2027-03-25")

    assert list_expense_dates(owner_client) == ["2027-01-31", "2027-02-28"]


@pytest.mark.django_db
def test_task_of_a_deleted_household_succeeds():
    assert create_household_due_expenses.apply([str(uuid4())]).successful()


def test_resuming_skips_the_paused_periods(owner_client, rent, run_task_at):
    edit_recurring(owner_client, rent, isPaused=True)
    run_task_at("2027-04-02T09:00")

    response = edit_recurring(owner_client, rent, isPaused=False)

    assert response.json()["nextDate"] == "2027-04-30"
    assert list_expense_dates(owner_client) == ["2027-01-31"]


def test_start_more_than_a_year_ago_is_rejected(owner_client, owner):
    body = build_recurring_body(owner, [owner], startDate="2025-01-01")

    assert get_invalid_fields(owner_client.post("/recurring-expenses", body)) == ["startDate"]


def test_monthly_totals_average_other_frequencies_and_omit_paused(owner_client, owner, rent):
    for overrides in [{"frequency": "yearly", "amountPaise": 12_000}, {"isPaused": True}]:
        body = build_recurring_body(owner, [owner], **overrides)
        post_created(owner_client, "/recurring-expenses", body)

    overview = owner_client.get("/recurring-expenses").json()

    assert (overview["monthlyTotalPaise"], overview["myMonthlySharePaise"]) == (11_000, 6000)


def test_deleting_keeps_past_expenses_and_creates_no_more(owner_client, rent, run_task_at):
    owner_client.delete(f"/recurring-expenses/{rent['id']}")

    run_task_at("2027-04-02T09:00")

    assert list_expense_dates(owner_client) == ["2027-01-31"]


def test_member_cannot_delete_another_members_recurring_expense(member_client, rent):
    assert member_client.delete(f"/recurring-expenses/{rent['id']}").status_code == 403


def test_another_household_cannot_edit(other_household_client, rent):
    assert edit_recurring(other_household_client, rent).status_code == 404


class TestAfterSharerIsRemoved:
    @pytest.fixture(autouse=True)
    def remove_sharer(self, owner_client, member, rent):
        remove_member(owner_client, member)

    def test_it_is_listed_as_paused_with_the_reason(self, owner_client, member):
        [recurring] = owner_client.get("/recurring-expenses").json()["results"]

        assert recurring["isPaused"]
        assert recurring["formerParticipantIds"] == [get_id(member)]

    def test_it_creates_no_expense(self, owner_client, run_task_at):
        run_task_at("2027-04-02T09:00")

        assert list_expense_dates(owner_client) == ["2027-01-31"]

    def test_it_cannot_resume_while_it_names_them(self, owner_client, rent):
        assert get_invalid_fields(edit_recurring(owner_client, rent, isPaused=False)) == ["shares"]

    def test_it_resumes_without_them(self, owner_client, rent):
        response = edit_recurring(owner_client, rent, isPaused=False, shares=rent["shares"][:1])

        assert not response.json()["isPaused"]
