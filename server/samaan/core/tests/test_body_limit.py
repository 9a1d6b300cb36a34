import httpx
import pytest
from django.core.asgi import get_asgi_application

from samaan.core.body_limit import BodyLimitMiddleware


@pytest.fixture
async def asgi_client():
    transport = httpx.ASGITransport(BodyLimitMiddleware(get_asgi_application()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_content_length_above_the_limit_returns_413(asgi_client, settings):
    response = await asgi_client.post("/sync", content=b" " * (settings.MEGABYTE + 1))

    assert response.status_code == 413


async def test_chunked_body_above_the_limit_returns_413(asgi_client, settings):
    async def generate_chunks():
        yield b" " * settings.MEGABYTE
        yield b" "

    response = await asgi_client.post("/sync", content=generate_chunks())

    assert response.status_code == 413
