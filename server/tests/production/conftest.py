import runpy

import pytest

from samaan.accounts.google import get_certificate_transport
from tests.production.google_mock import CLIENT_IDS, run_certificate_server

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


@pytest.fixture
def certificate_server(monkeypatch):
    get_certificate_transport.cache_clear()
    with run_certificate_server() as server:
        url = f"http://127.0.0.1:{server.server_port}/certs"
        monkeypatch.setattr("google.oauth2.id_token._GOOGLE_OAUTH2_CERTS_URL", url)
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        yield server
