from collections.abc import Mapping
from decimal import Decimal
from typing import Any

import orjson
from rest_framework.renderers import JSONRenderer

from samaan.core.casing import camelize_keys


def encode_decimal(value: object) -> float:
    if isinstance(value, Decimal):
        return float(value)
    raise TypeError(f"value of type {type(value).__name__} is not JSON serializable")


class CamelCaseJSONRenderer(JSONRenderer):
    """Caches key conversion; djangorestframework-camel-case runs a regular expression per key."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(camelize_keys(data), default=encode_decimal, option=orjson.OPT_UTC_Z)
