from collections.abc import Mapping
from typing import IO, Any

import orjson
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class CamelCaseJSONParser(JSONParser):
    """Refuses NaN and unpaired surrogates, which the json module accepts but no response holds."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return underscoreize(orjson.loads(stream.read()))
        except (orjson.JSONDecodeError, RecursionError):
            raise ParseError("The request is not valid JSON.") from None
