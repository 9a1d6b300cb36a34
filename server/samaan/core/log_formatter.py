"""Formats a log record as one line of JSON that holds no request data.

An exception's message can quote a token, a bill line or a database row, so only its type and
stack frames are written.
"""

import json
import logging
import traceback
from datetime import UTC, datetime
from typing import Any

from django.core.exceptions import ImproperlyConfigured
from psycopg import OperationalError
from redis import ConnectionError as RedisConnectionError

from samaan.core.request_context import current_request_id

# The messages of these errors describe the deployment, not a request.
INFRASTRUCTURE_ERRORS = (ImportError, ImproperlyConfigured, OperationalError, RedisConnectionError)


def describe_exception(error: BaseException) -> str:
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"{type_name}: {error}" if isinstance(error, INFRASTRUCTURE_ERRORS) else type_name


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    """Return `error` followed by its causes."""
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


def format_message(record: logging.LogRecord) -> str:
    if not record.args or not isinstance(record.args, tuple):
        return record.getMessage()
    return str(record.msg) % tuple(
        describe_exception(argument) if isinstance(argument, BaseException) else argument
        for argument in record.args
    )


class RedactingJSONFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "request_id": current_request_id.get(),
            "message": format_message(record),
        }
        if record.exc_info:
            entry["exceptions"] = [
                {
                    "error": describe_exception(error),
                    "stack": traceback.format_tb(error.__traceback__),
                }
                for error in list_exception_chain(record.exc_info[1])
            ]
        return json.dumps(entry)
