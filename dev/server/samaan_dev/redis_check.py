"""Exits with one line of advice unless the server at REDIS_URL answers."""

import os
import sys

from redis import Redis, RedisError

TIMEOUT_SECONDS = 5

if __name__ == "__main__":
    try:
        Redis.from_url(os.environ["REDIS_URL"], socket_timeout=TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Start Redis at REDIS_URL, or unset REDIS_URL to run without it: {error}")
