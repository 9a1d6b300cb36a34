"""Serializes with one shared instance of each class, because an instance deep-copies its fields."""

from collections.abc import Iterable
from functools import cache
from typing import Any

from rest_framework.serializers import Serializer


@cache
def get_shared_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    """Threads share the result, so call only its stateless run_validation and to_representation."""
    return serializer_class()


def serialize_object(serializer_class: type[Serializer[Any]], instance: Any) -> dict[str, Any]:
    return get_shared_serializer(serializer_class).to_representation(instance)


def serialize_objects(
    serializer_class: type[Serializer[Any]], instances: Iterable[Any]
) -> list[dict[str, Any]]:
    return [serialize_object(serializer_class, instance) for instance in instances]
