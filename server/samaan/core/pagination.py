"""The `page` parameter and the `{results, next}` body of every list that grows without bound."""

from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.utils.urls import replace_query_param

PAGE_SIZE = 100
MAX_PAGE_NUMBER = 100_000


class PageQuerySerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class PageSerializer(serializers.Serializer[Any]):
    # A subclass declares `results`.
    next = serializers.URLField(allow_null=True)


def get_page(request: Request, rows: QuerySet[Any, Any], page_number: int) -> dict[str, Any]:
    """Return `{results, next}`. Reading one extra row replaces a count query."""
    offset = (page_number - 1) * PAGE_SIZE
    results = list(rows[offset : offset + PAGE_SIZE + 1])
    if len(results) <= PAGE_SIZE:
        return {"results": results, "next": None}
    next_url = replace_query_param(request.build_absolute_uri(), "page", page_number + 1)
    return {"results": results[:PAGE_SIZE], "next": next_url}
