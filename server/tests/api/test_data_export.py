from samaan.accounts.tests.factories import create_api_client
from samaan.households.tests.factories import create_member


def fetch_export(client):
    return client.get("/me/export").json()


def test_export_fills_every_section(own_household):
    export = fetch_export(own_household.owner_client)

    sections = export | export["nutrition"]
    assert [name for name, section in sections.items() if not section] == []


def test_exported_expense_has_the_users_own_share(own_household):
    expenses = fetch_export(own_household.member_client)["expenses"]

    [expense] = [row for row in expenses if row["id"] == str(own_household.ids["expense"])]
    assert (expense["isPaidByMe"], expense["mySharePaise"]) == (False, 10_000)


def test_export_omits_expenses_that_do_not_name_the_user(own_household):
    new_member = create_member(own_household.owner.household, "Meera")

    assert fetch_export(create_api_client(new_member.user))["expenses"] == []


def test_export_omits_the_personal_data_of_other_members(own_household):
    content = own_household.member_client.get("/me/export").text

    assert own_household.owner.user.email not in content
    assert own_household.owner.user.name not in content


def test_former_member_exports_their_expenses_but_not_the_pantry(own_household):
    own_household.member_client.post("/households/leave")

    export = fetch_export(own_household.member_client)

    assert export["expenses"]
    assert export["pantryItems"] == []


def test_export_is_throttled_after_ten_requests(own_household):
    for _ in range(10):
        fetch_export(own_household.owner_client)

    assert own_household.owner_client.get("/me/export").status_code == 429
