"""Runs an input serializer and returns its validated data, or raises a 422."""

from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer

from samaan.core.serialization import get_shared_serializer


def validate_data(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    return dict(get_shared_serializer(serializer_class).run_validation(data))


def validate_body(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


def validate_query(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, underscoreize(request.query_params))
