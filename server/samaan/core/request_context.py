"""Identifies and logs each request, and exposes it to code that does not receive it."""

import logging
import re
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponseBase

REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{32,36}")

# Both are None in a Celery task, a management command and a WebSocket consumer.
current_request: ContextVar[HttpRequest | None] = ContextVar("current_request", default=None)
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

logger = logging.getLogger("samaan.requests")


def resolve_request_id(request: HttpRequest) -> str:
    """Return the proxy's X-Request-ID if it is well formed, otherwise a new id."""
    request_id: str = request.META.get("HTTP_X_REQUEST_ID", "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid.uuid4().hex


class RequestContextMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        request_id = resolve_request_id(request)
        current_request.set(request)
        current_request_id.set(request_id)
        try:
            response = self.get_response(request)
            response["X-Request-ID"] = request_id
            duration_ms = (time.perf_counter() - start_time) * 1000
            # The query string is omitted because it holds search text and barcodes.
            logger.info(
                "%s %s %d %.1f ms", request.method, request.path, response.status_code, duration_ms
            )
            return response
        finally:
            current_request.set(None)
            current_request_id.set(None)
