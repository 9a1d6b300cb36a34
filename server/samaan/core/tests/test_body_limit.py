import asyncio

import httpx
import pytest

from config import asgi, wsgi
from config.settings.base import MEGABYTE

MAX_BYTES_BY_PATH = {
    "/sync": MEGABYTE,
    "/imports/splitwise/preview": 5 * MEGABYTE,
    "/bills/extract": 15 * MEGABYTE,
}

# Django's handlers close the database connection after each request.
pytestmark = pytest.mark.django_db(transaction=True)


def send_to_wsgi(request):
    return httpx.Client(transport=httpx.WSGITransport(wsgi.application)).send(request)


def send_to_asgi(request):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(asgi.application))
    return asyncio.run(client.send(request))


@pytest.fixture(params=[send_to_wsgi, send_to_asgi])
def send_request(request):
    return request.param


def build_request(path, body, *, is_chunked=False):
    headers = {"Content-Type": "application/json"}
    request = httpx.Request("POST", f"http://testserver{path}", headers=headers, content=body)
    if is_chunked:
        del request.headers["Content-Length"]
        request.headers["Transfer-Encoding"] = "chunked"
    return request


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("path", "max_bytes"), MAX_BYTES_BY_PATH.items())
def test_body_above_the_limit_returns_413(send_request, path, max_bytes, is_chunked):
    response = send_request(build_request(path, b" " * (max_bytes + 1), is_chunked=is_chunked))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_at_the_limit_reaches_the_view(send_request, is_chunked):
    body = b'{"idToken": ""}'.rjust(MEGABYTE)

    response = send_request(build_request("/auth/google", body, is_chunked=is_chunked))

    assert response.json()["fields"] == {"idToken": ["This field may not be blank."]}
