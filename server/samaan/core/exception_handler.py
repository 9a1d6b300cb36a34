"""Converts exceptions to the API's error body: `{code, message, fields?}`."""

import logging
from typing import Any, NotRequired, TypedDict

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ParseError, Throttled, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from samaan.core.errors import PayloadTooLargeError, ServiceError, UnavailableError

logger = logging.getLogger(__name__)


class ErrorBody(TypedDict):
    code: str
    message: str
    fields: NotRequired[dict[str, list[str]]]


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Map dotted field paths, such as `lines.2.quantity`, to their messages."""
    if isinstance(detail, str):
        return {".".join(path) or "body": [str(detail)]}
    messages_by_path: dict[str, list[str]] = {}
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    for key, child in children:
        is_message = isinstance(detail, list) and isinstance(child, str)
        is_own_error = is_message or key == api_settings.NON_FIELD_ERRORS_KEY
        child_path = path if is_own_error else (*path, str(key))
        for field_path, messages in flatten_field_errors(child, child_path).items():
            messages_by_path.setdefault(field_path, []).extend(messages)
    return messages_by_path


def build_error_body(error: APIException) -> ErrorBody:
    if isinstance(error, ValidationError):
        fields = flatten_field_errors(error.detail)
        first_messages = next(iter(fields.values()))
        return {"code": "invalid", "message": first_messages[0], "fields": fields}
    if isinstance(error, Throttled):
        return {"code": "throttled", "message": "Too many tries. Please wait and try again."}
    body: ErrorBody = {"code": str(error.get_codes()), "message": str(error.detail)}
    if isinstance(error, ServiceError) and error.field:
        body["fields"] = {error.field: [body["message"]]}
    return body


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = NotFound()
    elif isinstance(error, RequestDataTooBig | TooManyFieldsSent | TooManyFilesSent):
        error = PayloadTooLargeError("This is too large to send.")
    elif isinstance(error, OperationalError):
        logger.error("Database operation failed", exc_info=error)
        error = UnavailableError("Samaan is unavailable right now. Please try again shortly.")

    response = exception_handler(error, context)
    if response is None or not isinstance(error, APIException):
        return response
    response.data = build_error_body(error)
    if isinstance(error, ValidationError | ParseError):
        response.status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "Bad request."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "Not found."}, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Something went wrong."}, status=500)
