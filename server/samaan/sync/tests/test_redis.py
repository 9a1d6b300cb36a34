"""The production channel layer and Celery broker, with Redis up and down."""

import os
import socket
from uuid import uuid4

import pytest
from celery import Celery
from celery.contrib.testing.worker import start_worker
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer

from config.celery import celery_app
from samaan.pantry.tasks import refresh_household
from samaan.pantry.tests.factories import create_pantry_item, reload_row
from samaan.sync.tests.client import (
    RECEIVE_TIMEOUT_SECONDS,
    build_create_item,
    get_statuses,
    post_operations,
)

pytestmark = pytest.mark.django_db(transaction=True)

REDIS_URL = os.environ.get("REDIS_URL")


def configure_channel_layer(settings, redis_url):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "samaan.core.channel_layer.BackgroundPublishChannelLayer",
            "CONFIG": {"hosts": [redis_url], "prefix": f"test-{uuid4()}"},
        }
    }


@pytest.fixture
async def redis_channel_layer(settings):
    configure_channel_layer(settings, REDIS_URL)
    yield
    await get_channel_layer().flush()


@pytest.fixture
def celery_on_redis(caplog):
    """A Celery app whose worker thread consumes a queue of its own from Redis."""
    # start_worker changes the root logger's level, which caplog then restores after the test.
    caplog.set_level("WARNING")
    app = Celery(broker=REDIS_URL, set_as_current=False)
    app.conf.task_default_queue = f"test-{uuid4()}"
    app.conf.worker_enable_remote_control = False
    with start_worker(app, perform_ping_check=False, shutdown_timeout=RECEIVE_TIMEOUT_SECONDS):
        yield app
    # start_worker makes its app the default, and later tests need the project's eager one.
    celery_app.set_current()
    celery_app.set_default()
    with app.connection() as connection:
        queue = app.amqp.default_queue.bind(connection.default_channel)
        queue.declare()
        queue.delete()


@pytest.fixture
def unobserved_item(member):
    return create_pantry_item(member, days_ago=10)


@pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")
async def test_monday_job_on_a_worker_reaches_a_websocket(
    unobserved_item, redis_channel_layer, celery_on_redis, member_socket, household
):
    celery_on_redis.send_task(refresh_household.name, [str(household.id)])

    message = await member_socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)
    item = await database_sync_to_async(reload_row)(unobserved_item)
    assert message == {"cursor": item.change_sequence}
    assert item.stock_check_requested_at is not None


@pytest.mark.parametrize("is_listening", [False, True], ids=["refused", "unresponsive"])
def test_redis_outage_fails_no_write(owner_client, settings, is_listening):
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if is_listening:
            server.listen()
        configure_channel_layer(settings, f"redis://127.0.0.1:{server.getsockname()[1]}")

        response = post_operations(owner_client, build_create_item())

    assert get_statuses(response) == ["applied"]
