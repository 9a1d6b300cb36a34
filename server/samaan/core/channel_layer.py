import asyncio
import logging
from threading import Thread
from typing import Any

from channels_redis.pubsub import RedisPubSubChannelLayer
from redis import RedisError

PUBLISH_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)


class BackgroundPublishChannelLayer(RedisPubSubChannelLayer):  # type: ignore[misc]
    """Sends group messages from one long-lived event loop, so a write never waits for Redis.

    Under WSGI and Celery, `async_to_sync` creates an event loop for each call, and channels_redis
    would open a connection for each loop.
    """

    def __init__(self, **config: Any) -> None:
        super().__init__(**config)
        self.publisher_loop = asyncio.new_event_loop()
        Thread(target=self.publisher_loop.run_forever, name="publisher", daemon=True).start()

    def enqueue_group_message(self, group: str, message: dict[str, Any]) -> None:
        asyncio.run_coroutine_threadsafe(self.publish_message(group, message), self.publisher_loop)

    async def publish_message(self, group: str, message: dict[str, Any]) -> None:
        try:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await self.group_send(group, message)
        except (RedisError, OSError) as error:
            logger.warning("Message %s was not published: %s", message["type"], error)
