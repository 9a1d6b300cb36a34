import pytest
from channels.testing import WebsocketCommunicator

from config.asgi import application
from samaan.accounts.tokens import issue_token
from samaan.sync.tests.client import RECEIVE_TIMEOUT_SECONDS


@pytest.fixture
def member_token(member):
    return issue_token(member.user)


@pytest.fixture
async def open_socket():
    """Return a function that connects to the WebSocket. Its sockets close after the test."""
    sockets = []

    async def open_socket(path="/ws"):
        socket = WebsocketCommunicator(application, path)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        sockets.append(socket)
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest.fixture
async def member_socket(open_socket, member_token):
    """An authenticated socket whose first cursor has been read."""
    socket = await open_socket()
    await socket.send_json_to({"token": member_token})
    await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
    return socket
