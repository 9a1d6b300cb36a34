import runpy

import pytest

from tests.google_mock import CLIENT_IDS

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789" * 5,
    "ALLOWED_HOSTS": "testserver",
    "GOOGLE_CLIENT_IDS": ",".join(CLIENT_IDS),
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "unix:///unused.sock",
}
# The test run keeps its own database, cache, channel layer, broker, outbox and log handlers.
BACKEND_SETTING_PREFIXES = ("DATABASES", "CACHES", "CHANNEL_LAYERS", "CELERY_", "EMAIL_", "LOGGING")


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def production_settings(production_environment, settings):
    for name, value in runpy.run_module("config.settings.production").items():
        if name.isupper() and not name.startswith(BACKEND_SETTING_PREFIXES):
            setattr(settings, name, value)
