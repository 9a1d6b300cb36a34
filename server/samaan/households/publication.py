"""Announces a committed change to the household's WebSocket connections."""

from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer


def get_group_name(household_id: UUID) -> str:
    return f"household.{household_id}"


def publish_cursor(household_id: UUID, cursor: int) -> None:
    message = {"type": "cursor.changed", "cursor": cursor}
    async_to_sync(get_channel_layer().group_send)(get_group_name(household_id), message)


def publish_membership_end(household_id: UUID, user_id: UUID) -> None:
    message = {"type": "membership.ended", "user_id": str(user_id)}
    async_to_sync(get_channel_layer().group_send)(get_group_name(household_id), message)
