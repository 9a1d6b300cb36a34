import pytest
from channels.db import database_sync_to_async

from samaan.accounts.tests.factories import UserFactory
from samaan.accounts.tokens import issue_token
from samaan.pantry.tests.factories import create_pantry_item, reload_row
from samaan.sync import consumers
from samaan.sync.tests.client import RECEIVE_TIMEOUT_SECONDS

pytestmark = pytest.mark.django_db(transaction=True)


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def test_token_is_answered_with_the_current_cursor(open_socket, member_token, household):
    socket = await open_socket()

    await socket.send_json_to({"token": member_token})

    cursor = (await database_sync_to_async(reload_row)(household)).change_sequence
    assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"cursor": cursor}


async def test_another_members_change_sends_only_its_cursor(member_socket, owner):
    item = await database_sync_to_async(create_pantry_item)(owner)

    message = await member_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
    assert message == {"cursor": item.change_sequence}


async def test_another_households_change_sends_nothing(member_socket, other_household_owner):
    await database_sync_to_async(create_pantry_item)(other_household_owner)

    assert await member_socket.receive_nothing()


async def test_token_in_the_url_does_not_authenticate(open_socket, member_token, owner):
    socket = await open_socket(f"/ws?token={member_token}")

    await database_sync_to_async(create_pantry_item)(owner)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("text", ['{"token": "wrong"}', '{"token": {}}', "null", "not JSON"])
async def test_invalid_first_message_closes_the_socket(open_socket, text):
    socket = await open_socket()

    await socket.send_to(text_data=text)

    assert await receive_close_code(socket) == 4401


async def test_user_without_a_household_is_refused(open_socket):
    token = await database_sync_to_async(lambda: issue_token(UserFactory()))()
    socket = await open_socket()

    await socket.send_json_to({"token": token})

    assert await receive_close_code(socket) == 4403


async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_removed_members_socket_closes(member_socket, member, owner_client):
    await database_sync_to_async(owner_client.delete)(f"/households/members/{member.user_id}")

    assert await receive_close_code(member_socket) == 4403
    assert await member_socket.receive_nothing()
