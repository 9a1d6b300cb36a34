import json
import logging

import psycopg
import pytest

from samaan.core.log_formatter import RedactingJSONFormatter

BILL_LINE = "Toor Dal 1 kg 182.00"

logger = logging.getLogger(__name__)


@pytest.fixture(autouse=True)
def use_production_format(caplog):
    default_formatter = caplog.handler.formatter
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(RedactingJSONFormatter())
    yield
    caplog.handler.setFormatter(default_formatter)


def test_exception_is_logged_without_its_message(caplog):
    try:
        int(BILL_LINE)
    except ValueError as error:
        logger.exception("Parsing failed: %s", error)

    assert BILL_LINE not in caplog.text
    assert json.loads(caplog.text)["exceptions"][0]["error"] == "builtins.ValueError"


def test_connection_error_keeps_its_message(caplog):
    logger.error("Query failed", exc_info=psycopg.OperationalError("connection refused"))

    assert "connection refused" in caplog.text


def test_log_entry_carries_the_request_id_of_the_response(client, caplog):
    response = client.get("/unknown")

    assert json.loads(caplog.text.splitlines()[0])["request_id"] == response["X-Request-ID"]


def test_request_id_from_the_proxy_is_kept(client):
    response = client.get("/unknown", headers={"X-Request-ID": "a1" * 16})

    assert response["X-Request-ID"] == "a1" * 16


def test_request_log_omits_headers_and_the_query_string(client, caplog, db):
    client.get("/me?q=secret", headers={"Authorization": "Bearer secret", "X-Request-ID": "secret"})

    assert "GET /me 401" in caplog.text
    assert "secret" not in caplog.text
