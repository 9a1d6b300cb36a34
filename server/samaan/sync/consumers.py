"""The WebSocket that tells the app when to sync. It carries cursors, never rows."""

import asyncio
from enum import IntEnum
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed, ValidationError

from samaan.core.validation import validate_data
from samaan.households.authentication import MembershipTokenAuthentication
from samaan.households.models import Household, Membership
from samaan.households.publication import get_group_name
from samaan.sync.serializers import SocketAuthenticationSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Bounds how long a socket outlives a revoked token or a lost membership.ended message.
MAX_CONNECTION_SECONDS = 12 * 60 * 60.0


class CloseCode(IntEnum):
    UNAUTHENTICATED = 4401
    NO_HOUSEHOLD = 4403
    TIMEOUT = 4408


def authenticate_message(text: str) -> Membership:
    token = validate_data(SocketAuthenticationSerializer, orjson.loads(text))["token"]
    user, _ = MembershipTokenAuthentication().authenticate_credentials(token)
    return user.membership


def get_current_cursor(membership: Membership) -> int:
    return Household.objects.get(pk=membership.household_id, memberships=membership).change_sequence


class CursorConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]
    """Expects `{"token": ...}` as the first message, then sends `{"cursor": ...}` per change."""

    membership: Membership | None = None
    close_task: asyncio.Task[None] | None = None
    is_closed = False

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def disconnect(self, code: int) -> None:
        self.cancel_scheduled_close()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.membership is not None or self.is_closed:
            return
        try:
            await self.subscribe_member(text_data or "")
        except (orjson.JSONDecodeError, ValidationError, AuthenticationFailed):
            await self.close(CloseCode.UNAUTHENTICATED)
        except (Membership.DoesNotExist, Household.DoesNotExist):
            await self.close(CloseCode.NO_HOUSEHOLD)

    async def subscribe_member(self, text: str) -> None:
        membership = await database_sync_to_async(authenticate_message)(text)
        self.membership = membership
        group_name = get_group_name(membership.household_id)
        # The base class leaves each of self.groups on disconnection.
        self.groups = [group_name]
        await self.channel_layer.group_add(group_name, self.channel_name)
        # Read after joining the group, so that no change or removal falls between the two.
        cursor = await database_sync_to_async(get_current_cursor)(membership)
        await self.send_json({"cursor": cursor})
        self.schedule_close(MAX_CONNECTION_SECONDS)

    async def cursor_changed(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send_json({"cursor": message["cursor"]})

    async def membership_ended(self, message: dict[str, Any]) -> None:
        if self.membership is not None and message["user_id"] == str(self.membership.user_id):
            await self.close(CloseCode.NO_HOUSEHOLD)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        # Group messages keep arriving until the disconnection, and ASGI forbids a later send.
        if not self.is_closed:
            self.is_closed = True
            await super().close(code, reason)

    def schedule_close(self, delay_seconds: float) -> None:
        self.cancel_scheduled_close()
        self.close_task = asyncio.create_task(self.close_after_delay(delay_seconds))

    def cancel_scheduled_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()

    async def close_after_delay(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(CloseCode.TIMEOUT)
