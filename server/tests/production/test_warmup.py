import gc
from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

from config.warmup import warm_up_process
from samaan.catalog.index import build_catalog_index

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def unfreeze_objects():
    yield
    gc.unfreeze()


def test_warm_up_builds_the_catalog_index():
    build_catalog_index.cache_clear()

    warm_up_process()

    assert build_catalog_index.cache_info().currsize == 1


def test_worker_starts_while_the_database_is_unreachable(monkeypatch, caplog):
    with monkeypatch.context() as patch:
        patch.setattr(connection, "cursor", Mock(side_effect=OperationalError))
        warm_up_process()

    assert "deferred to its first use" in caplog.text
