"""Keeps examples.py complete and valid, so that the tests built on it miss nothing."""

import re

import pytest
from django.urls import URLResolver, get_resolver

from samaan.catalog.image_views import serve_illustration, serve_photo
from samaan.core.casing import to_camel_case
from samaan.sync.operations import HANDLER_BY_OPERATION_TYPE
from tests.api.examples import ALL_EXAMPLES, ENDPOINTS
from tests.api.openapi_schema import get_operation, iterate_uuid_field_names
from tests.api.populated_household import get_error_code

PUBLIC_IMAGE_VIEWS = {serve_illustration, serve_photo}
# These examples pass validation but cannot succeed for the owner of a household.
ERROR_CODE_BY_ENDPOINT = {
    "POST /auth/google": "sign_in_failed",
    "POST /households": "already_in_household",
    "POST /households/join": "invalid_invite",
    "GET /catalog": "not_found",
}


def iterate_endpoints(url_patterns, prefix="/"):
    for url_pattern in url_patterns:
        route = f"{prefix}{url_pattern.pattern}"
        if isinstance(url_pattern, URLResolver):
            yield from iterate_endpoints(url_pattern.url_patterns, route)
        elif url_pattern.callback not in PUBLIC_IMAGE_VIEWS:
            path = re.sub(r"<\w+:(\w+)>", lambda match: f"{{{to_camel_case(match[1])}}}", route)
            methods = set(url_pattern.callback.view_class().allowed_methods) - {"OPTIONS"}
            yield from (f"{method} {path}" for method in methods)


def test_every_endpoint_in_the_url_table_has_an_example():
    endpoints = set(iterate_endpoints(get_resolver().url_patterns))

    assert set(ENDPOINTS) == endpoints


def test_every_operation_type_has_an_example():
    operation_types = {example.operation_type for example in ALL_EXAMPLES} - {None}

    assert operation_types == set(HANDLER_BY_OPERATION_TYPE)


@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_every_id_field_has_an_example(endpoint):
    definition = get_operation(endpoint).definition.raw
    inputs = [definition.get("parameters"), definition.get("requestBody")]

    example_keys = {
        key
        for example in ALL_EXAMPLES
        if example.endpoint == endpoint
        for key_path, _ in example.list_fields()
        for key in key_path
    }

    assert set(iterate_uuid_field_names(inputs)) <= example_keys


@pytest.mark.usefixtures("certificate_server")
@pytest.mark.parametrize("example", ALL_EXAMPLES, ids=str)
def test_example_is_valid_for_the_owner(own_household, example):
    response = own_household.send_example(example)

    assert get_error_code(response) == ERROR_CODE_BY_ENDPOINT.get(example.endpoint)
