"""Exposes the request being served to log filters and to checks made under a database lock."""

from collections.abc import Callable
from contextvars import ContextVar

from django.http import HttpRequest, HttpResponseBase

# None in a Celery task, a management command and a WebSocket consumer.
current_request: ContextVar[HttpRequest | None] = ContextVar("current_request", default=None)


class RequestContextMiddleware:
    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        reset_token = current_request.set(request)
        try:
            return self.get_response(request)
        finally:
            current_request.reset(reset_token)
