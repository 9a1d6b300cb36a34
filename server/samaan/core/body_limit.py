"""Refuses an oversized request body before Django buffers it."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import orjson
from django.conf import settings

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


class BodyLimitExceededError(Exception):
    pass


def get_max_body_bytes(path: str) -> int:
    for prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return settings.DEFAULT_MAX_BODY_BYTES


async def send_too_large_response(send: Send, max_bytes: int) -> None:
    message = f"This is too large to send. The limit is {max_bytes // settings.MEGABYTE} MB."
    headers = [(b"content-type", b"application/json")]
    body = orjson.dumps({"code": "too_large", "message": message})
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})


class BodyLimitMiddleware:
    """Checks Content-Length, and counts the bytes of a chunked body as they arrive."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = get_max_body_bytes(scope["path"])
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_too_large_response(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyLimitExceededError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except BodyLimitExceededError:
            await send_too_large_response(send, max_bytes)
