"""Sends API requests through the ASGI application, as uvicorn does."""

import asyncio
import threading

import httpx
import pytest
from django.db import connection, connections

from accounts.views import ProfileView
from config.asgi import application


@pytest.fixture
async def asgi_client(holder):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(application),
        base_url="http://testserver/api/v1",
        headers={"Authorization": f"Bearer {holder.token}"},
    ) as client:
        yield client


async def test_request_body_reaches_the_view(asgi_client):
    response = await asgi_client.patch("/me", json={"displayName": "Maya"})

    assert response.json()["displayName"] == "Maya"


async def test_unknown_path_gets_json_error(asgi_client):
    response = await asgi_client.get("/unknown")

    assert (response.status_code, response.json()["error"]["code"]) == (404, "not_found")


async def test_blocked_requests_do_not_block_each_other(asgi_client, monkeypatch):
    request_count = 50
    barrier, get_profile = threading.Barrier(request_count, timeout=10), ProfileView.get

    def wait_for_all_requests(view, request):
        connection.close()
        barrier.wait()
        return get_profile(view, request)

    monkeypatch.setattr(ProfileView, "get", wait_for_all_requests)

    responses = await asyncio.gather(*(asgi_client.get("/me") for _ in range(request_count)))

    assert {response.status_code for response in responses} == {200}


async def test_request_releases_its_database_connection(asgi_client, monkeypatch):
    thread_connections, get_profile = [], ProfileView.get

    def record_connection(view, request):
        thread_connections.append(connections["default"])
        return get_profile(view, request)

    monkeypatch.setattr(ProfileView, "get", record_connection)

    await asgi_client.get("/me")

    assert [wrapper.connection for wrapper in thread_connections] == [None]


@pytest.mark.filterwarnings("error:StreamingHttpResponse")
@pytest.mark.parametrize(("headers", "size"), [({}, None), ({"Range": "bytes=0-9"}, 10)])
async def test_static_file_is_served_without_warning(asgi_client, settings, headers, size):
    content = (settings.BASE_DIR / "passes/static/passes/logo.png").read_bytes()

    response = await asgi_client.get("http://testserver/static/passes/logo.png", headers=headers)

    assert (response.headers["content-type"], response.content) == ("image/png", content[:size])
