from samaan.accounts.models import User
from samaan.accounts.tests.factories import UserFactory, create_api_client
from samaan.households.models import Household


def test_deletion_signs_out_every_device(member, member_client):
    other_device = create_api_client(member.user)

    response = member_client.delete("/me")

    assert (response.status_code, other_device.get("/me").status_code) == (204, 401)


def test_user_without_a_household_can_be_deleted(db):
    create_api_client(UserFactory()).delete("/me")

    assert not User.objects.exists()


def test_owner_with_other_members_needs_a_successor(owner_client, member):
    response = owner_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "successor_required")
    assert owner_client.get("/households/current").status_code == 200


def test_successor_becomes_the_owner(owner_client, member, member_client):
    owner_client.delete(f"/me?successorId={member.user_id}")

    assert member_client.get("/households/current").json()["ownerId"] == str(member.user_id)


def test_household_is_deleted_with_its_only_member(owner_client):
    owner_client.delete("/me")

    assert not Household.objects.exists()
