import pytest

from samaan.accounts.google import get_certificate_transport
from tests.google_mock import run_certificate_server


@pytest.fixture
def certificate_server(monkeypatch):
    get_certificate_transport.cache_clear()
    with run_certificate_server() as server:
        url = f"http://127.0.0.1:{server.server_port}/certs"
        monkeypatch.setattr("google.oauth2.id_token._GOOGLE_OAUTH2_CERTS_URL", url)
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        yield server
