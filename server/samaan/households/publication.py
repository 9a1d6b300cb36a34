"""Announces a committed change to the household's WebSocket connections."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from samaan.core.channel_layer import BackgroundPublishChannelLayer


def get_group_name(household_id: UUID) -> str:
    return f"household.{household_id}"


def publish_message(household_id: UUID, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    if isinstance(channel_layer, BackgroundPublishChannelLayer):
        channel_layer.enqueue_group_message(get_group_name(household_id), message)
    else:
        async_to_sync(channel_layer.group_send)(get_group_name(household_id), message)


def publish_cursor(household_id: UUID, cursor: int) -> None:
    publish_message(household_id, {"type": "cursor.changed", "cursor": cursor})


def publish_membership_end(household_id: UUID, user_id: UUID) -> None:
    publish_message(household_id, {"type": "membership.ended", "user_id": str(user_id)})
