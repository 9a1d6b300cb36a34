"""Refuses an oversized request body before Django buffers it.

Django REST framework treats a body without Content-Length as empty, so a chunked body is read
here, into memory and up to the limit, and passed on with its length.
"""

from collections.abc import Awaitable, Callable, Iterable, Mapping
from io import BytesIO
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import orjson
from django.conf import settings

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
ASGIApplication = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


def get_max_body_bytes(path: str) -> int:
    for prefix, max_bytes in settings.MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return settings.DEFAULT_MAX_BODY_BYTES


def build_too_large_body(max_bytes: int) -> bytes:
    message = f"This is too large to send. The limit is {max_bytes // settings.MEGABYTE} MB."
    return orjson.dumps({"code": "too_large", "message": message})


class WSGIBodyLimitMiddleware:
    def __init__(self, application: WSGIApplication) -> None:
        self.application = application

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        max_bytes = get_max_body_bytes(environ["PATH_INFO"])
        if "HTTP_TRANSFER_ENCODING" in environ:
            body = environ["wsgi.input"].read(max_bytes + 1)
            environ["wsgi.input"] = BytesIO(body)
            environ["CONTENT_LENGTH"] = str(len(body))
        if int(environ.get("CONTENT_LENGTH") or 0) <= max_bytes:
            return self.application(environ, start_response)
        start_response("413 Content Too Large", [("Content-Type", "application/json")])
        return [build_too_large_body(max_bytes)]


async def receive_body(receive: Receive, max_bytes: int) -> Message:
    """Return the body as one message, stopping once it exceeds `max_bytes`, or a disconnection."""
    body = bytearray()
    while (message := await receive())["type"] == "http.request":
        body += message.get("body", b"")
        if len(body) > max_bytes or not message.get("more_body"):
            return {"type": "http.request", "body": bytes(body)}
    return message


def prepend_message(message: Message, receive: Receive) -> Receive:
    pending_messages = [message]

    async def receive_next_message() -> Message:
        return pending_messages.pop() if pending_messages else await receive()

    return receive_next_message


class ASGIBodyLimitMiddleware:
    def __init__(self, application: ASGIApplication) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = get_max_body_bytes(scope["path"])
        headers = scope["headers"]
        if b"transfer-encoding" in dict(headers):
            message = await receive_body(receive, max_bytes)
            receive = prepend_message(message, receive)
            headers = [*headers, (b"content-length", b"%d" % len(message.get("body", b"")))]
        if int(dict(headers).get(b"content-length", 0)) <= max_bytes:
            await self.application({**scope, "headers": headers}, receive, send)
            return
        response_headers = [(b"content-type", b"application/json")]
        await send({"type": "http.response.start", "status": 413, "headers": response_headers})
        await send({"type": "http.response.body", "body": build_too_large_body(max_bytes)})
