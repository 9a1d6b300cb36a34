import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from samaan.accounts.tokens import issue_token
from samaan.sync.consumers import CloseCode
from samaan.sync.routing import websocket_application

MESSAGE_TIMEOUT_SECONDS = 10

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(params=[f"/{route.pattern}" for route in websocket_application.routes])
async def socket(request):
    communicator = WebsocketCommunicator(application, request.param)
    await communicator.connect(MESSAGE_TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=MESSAGE_TIMEOUT_SECONDS)


@pytest.fixture
def member_token(member):
    return issue_token(member.user)


async def remove_member(owner_client, member):
    await database_sync_to_async(owner_client.delete)(f"/households/members/{member.user_id}")


async def receive_close_code(socket):
    return (await socket.receive_output(MESSAGE_TIMEOUT_SECONDS)).get("code")


@pytest.mark.parametrize("message", [{}, {"token": "unknown"}])
async def test_anonymous_caller_is_refused(socket, message):
    await socket.send_json_to(message)

    assert await receive_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_removed_member_is_refused(socket, owner_client, member, member_token):
    await remove_member(owner_client, member)

    await socket.send_json_to({"token": member_token})

    assert await receive_close_code(socket) == CloseCode.NO_HOUSEHOLD


async def test_removal_closes_an_open_socket(socket, owner_client, member, member_token):
    await socket.send_json_to({"token": member_token})
    await socket.receive_json_from(MESSAGE_TIMEOUT_SECONDS)

    await remove_member(owner_client, member)

    assert await receive_close_code(socket) == CloseCode.NO_HOUSEHOLD


async def test_account_deletion_closes_an_open_socket(socket, member_client, member_token):
    await socket.send_json_to({"token": member_token})
    await socket.receive_json_from(MESSAGE_TIMEOUT_SECONDS)

    await database_sync_to_async(member_client.delete)("/me")

    assert await receive_close_code(socket) == CloseCode.NO_HOUSEHOLD


async def test_change_in_another_household_is_not_announced(
    socket, member_token, other_household_owner, other_household_client
):
    foreign_id = str(other_household_owner.household_id)
    await socket.send_json_to({"token": member_token, "householdId": foreign_id})
    await socket.receive_json_from(MESSAGE_TIMEOUT_SECONDS)

    await database_sync_to_async(other_household_client.post)("/households/invite")

    assert await socket.receive_nothing()
