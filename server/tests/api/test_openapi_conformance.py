"""No response is a 5xx or departs from openapi.yaml."""

from datetime import timedelta

import httpx
import pytest
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.strategies import one_of
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from samaan.accounts.tokens import issue_token
from tests.api.database import roll_back_on_exit
from tests.api.examples import ALL_EXAMPLES, ENDPOINTS
from tests.api.openapi_schema import get_operation

CASES_PER_ENDPOINT = 20
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

pytestmark = pytest.mark.usefixtures("certificate_server")


def convert_to_httpx_response(response):
    converted = httpx.Response(
        response.status_code,
        headers=dict(response.headers),
        content=response.getvalue(),
        request=httpx.Request(response.wsgi_request.method, "http://localhost"),
    )
    converted.elapsed = timedelta()
    return converted


@pytest.fixture
def persistent_connection():
    """Stop the WSGI handler from closing the connection that holds the test's transaction."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.mark.usefixtures("persistent_connection")
@pytest.mark.parametrize("endpoint", ENDPOINTS)
def test_generated_request_gets_a_documented_response(own_household, endpoint):
    operation = get_operation(endpoint)
    headers = {"Authorization": f"Bearer {issue_token(own_household.owner.user)}"}

    @seed(1)
    @settings(
        max_examples=CASES_PER_ENDPOINT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def check_case(case):
        cache.clear()
        with roll_back_on_exit():
            case.call_and_validate(
                "http://localhost", app=application, headers=headers, checks=CHECKS
            )

    check_case()


@pytest.mark.parametrize("example", ALL_EXAMPLES, ids=str)
def test_example_gets_a_documented_response(own_household, example):
    """Generated ids match no row, so only the examples reach most success responses."""
    response = own_household.send_example(example)

    case = get_operation(example.endpoint).Case(path_parameters=example.parts.get("path"))
    case.validate_response(convert_to_httpx_response(response), checks=CHECKS)
