from datetime import timedelta

import pytest
from django.utils import timezone

from samaan.accounts.models import DeviceToken
from samaan.accounts.tasks import prune_expired_tokens
from samaan.accounts.tests.factories import UserFactory, create_api_client
from samaan.accounts.tokens import TOKEN_LIFETIME, issue_token

pytestmark = pytest.mark.django_db


def test_token_is_not_stored_in_plain_text():
    token = issue_token(UserFactory())

    assert token not in str(DeviceToken.objects.values().get())


def test_sign_out_revokes_the_token():
    client = create_api_client(UserFactory())

    client.delete("/auth/session")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in():
    user = UserFactory()
    other_device = create_api_client(user)

    create_api_client(user).delete("/auth/session")

    assert other_device.get("/me").status_code == 200


def test_unused_token_expires(time_machine):
    client = create_api_client(UserFactory())

    time_machine.move_to(timezone.now() + TOKEN_LIFETIME + timedelta(minutes=1))

    assert client.get("/me").status_code == 401


def test_request_restarts_the_token_lifetime(time_machine):
    client = create_api_client(UserFactory())
    time_machine.move_to(timezone.now() + TOKEN_LIFETIME - timedelta(days=1))
    client.get("/me")

    time_machine.shift(timedelta(days=2))

    assert client.get("/me").status_code == 200


def test_pruning_deletes_only_expired_tokens(time_machine):
    issue_token(UserFactory())
    time_machine.move_to(timezone.now() + TOKEN_LIFETIME + timedelta(minutes=1))
    active_user = UserFactory()
    issue_token(active_user)

    prune_expired_tokens()

    assert DeviceToken.objects.get().user == active_user
