from datetime import timedelta

from django.utils import timezone

from samaan.accounts.tests.factories import UserFactory, create_api_client


def test_member_can_rename_the_household(member_client, owner_client):
    member_client.patch("/households/current", {"name": "Flat 402"})

    assert owner_client.get("/households/current").json()["name"] == "Flat 402"


def test_owner_can_turn_on_shared_money(owner_client):
    owner_client.patch("/households/current", {"isMoneyShared": True})

    assert owner_client.get("/households/current").json()["isMoneyShared"] is True


def test_member_cannot_change_shared_money(member_client):
    response = member_client.patch("/households/current", {"isMoneyShared": True})

    assert (response.status_code, response.json()["code"]) == (403, "owner_only")


def test_regenerating_the_invite_invalidates_the_previous_code(owner_client, household):
    owner_client.post("/households/invite")

    response = create_api_client(UserFactory()).post(
        "/households/join", {"inviteCode": household.invite_code}
    )

    assert response.json()["code"] == "invalid_invite"


def test_regenerated_invite_expires_in_seven_days(owner_client, household, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30), tick=False)

    owner_client.post("/households/invite")

    household.refresh_from_db()
    assert household.invite_expires_at == timezone.now() + timedelta(days=7)


def test_member_cannot_regenerate_the_invite(member_client):
    assert member_client.post("/households/invite").status_code == 403
