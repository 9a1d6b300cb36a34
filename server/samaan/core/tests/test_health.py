from unittest.mock import Mock

from django.db import OperationalError, connection


def test_health_returns_200_without_a_token(client, db):
    assert client.get("/health").status_code == 200


def test_health_returns_503_when_the_database_is_unreachable(client, db):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
