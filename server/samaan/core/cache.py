import logging
from typing import Any

from django.core.cache.backends.locmem import LocMemCache
from django.core.cache.backends.redis import RedisCache
from redis import RedisError

logger = logging.getLogger(__name__)

process_cache = LocMemCache("redis-fallback", {"OPTIONS": {"MAX_ENTRIES": 10_000}})


class FallbackRedisCache(RedisCache):
    """Uses process memory while Redis is unreachable, so a throttle neither fails nor lapses."""

    def get(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return super().get(*args, **kwargs)
        except RedisError as error:
            logger.warning("Cache read fell back to process memory: %s", error)
            return process_cache.get(*args, **kwargs)

    def set(self, *args: Any, **kwargs: Any) -> None:
        try:
            super().set(*args, **kwargs)
        except RedisError:
            process_cache.set(*args, **kwargs)
