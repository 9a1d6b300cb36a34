import pytest

from samaan.accounts.tests.factories import UserFactory, create_api_client


@pytest.mark.parametrize(
    "upi_id", ["ananya.rao@okbank", "9876543210@ybl", "12345@BANK0000001.ifsc.npci", ""]
)
def test_valid_upi_id_is_stored(owner_client, upi_id):
    owner_client.patch("/me", {"upiId": "previous@bank"})

    owner_client.patch("/me", {"upiId": f" {upi_id} "})

    assert owner_client.get("/me").json()["upiId"] == upi_id


@pytest.mark.parametrize("upi_id", ["ananya", "@bank", "ananya@", "a b@bank", "a@bank&am=1"])
def test_invalid_upi_id_gets_a_field_error(owner_client, upi_id):
    response = owner_client.patch("/me", {"upiId": upi_id})

    assert response.json()["fields"] == {"upiId": ["Enter a UPI ID like name@bank."]}


def test_omitted_fields_are_unchanged(owner_client):
    assert owner_client.patch("/me", {}).json()["name"] == "Ananya"


def test_user_without_a_household_can_change_their_name(db):
    response = create_api_client(UserFactory()).patch("/me", {"name": "Meera"})

    assert response.json()["name"] == "Meera"
