import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.db import OperationalError
from redis import RedisError

from config.asgi import application
from testing.client import get_error


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b'{"email": NaN}', b"[" * 20_000], ids=["cut", "binary", "nan", "deep"]
)
def test_malformed_json_is_400(anonymous, body):
    response = anonymous.post("/auth/code", body, content_type="application/json")

    assert get_error(response) == (400, "malformed_request")


@pytest.mark.parametrize("name", ["a\x00b", "\ud800", "a" * 61, ["Sam"]], ids=ascii)
def test_invalid_field_is_named_and_changes_nothing(holder, name):
    body = json.dumps({"displayName": name})

    response = holder.patch("/me", body, content_type="application/json")

    assert list(response.json()["error"]["details"]["fields"]) == ["displayName"]
    assert holder.get("/me").json()["displayName"] == "Sam"


def test_form_body_is_415(anonymous):
    response = anonymous.post("/auth/code", "email=a", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_unknown_route_is_404(holder):
    assert get_error(holder.get("/entrances/not-a-uuid/unlock")) == (404, "not_found")


def test_wrong_method_is_405(holder):
    assert get_error(holder.delete("/me")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [
        (OperationalError(), (503, "service_unavailable")),
        (RedisError(), (503, "service_unavailable")),
        (ValueError(), (500, "internal_error")),
    ],
)
def test_failure_during_authentication_is_not_a_401(holder, monkeypatch, exception, expected_error):
    def raise_exception(*args):
        raise exception

    monkeypatch.setattr("common.authentication.hash_token", raise_exception)

    assert get_error(holder.get("/me")) == expected_error


@pytest.mark.parametrize(
    ("path", "header", "expected_status"),
    [
        ("/api/v1/me", (b"content-length", b"65537"), 413),
        ("/api/v1/panel/calls/1/snapshot", (b"content-length", b"524289"), 413),
        ("/api/v1/me", (b"transfer-encoding", b"chunked"), 411),
    ],
)
async def test_oversized_body_is_refused_before_it_is_read(path, header, expected_status):
    scope = {"type": "http", "method": "PUT", "path": path, "headers": [header]}

    message = await ApplicationCommunicator(application, scope).receive_output(10)

    assert message["status"] == expected_status


def test_error_can_quote_lone_surrogate(holder):
    response = holder.patch("/me", '{"locale": "\\ud800"}', content_type="application/json")

    assert get_error(response) == (400, "validation_error")
