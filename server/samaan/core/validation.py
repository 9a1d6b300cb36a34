"""Runs an input serializer and returns its validated data, or raises a 422."""

from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_data(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_body(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


def validate_query(serializer_class: type[Serializer[Any]], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, underscoreize(request.query_params))
