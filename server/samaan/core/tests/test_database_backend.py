import pytest
from django.db import connection

TERMINATE_STATEMENT = "SELECT pg_terminate_backend(pid, 5000) FROM unnest(%s::int[]) AS pid"


@pytest.mark.django_db(transaction=True)
def test_a_query_succeeds_when_the_pool_is_full_of_broken_connections():
    connection.ensure_connection()
    idle_connections = [connection.pool.getconn() for _ in range(7)]
    backend_ids = [idle_connection.info.backend_pid for idle_connection in idle_connections]
    for idle_connection in idle_connections:
        connection.pool.putconn(idle_connection)
    connection.cursor().execute(TERMINATE_STATEMENT, [backend_ids])
    connection.close()

    assert connection.cursor().execute("SELECT 1").fetchone() == (1,)
