import asyncio
import json
from urllib.parse import parse_qs

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone

from push.fcm import FcmSender
from push.messages import DeadToken, Rejected, Retry
from push.tests.builders import ALERT, build_test_push, encode_private_key

KEY = rsa.generate_private_key(65537, 2048)
TOKEN_URI = "https://oauth.example/token"


class FakeFcm:
    def __init__(self):
        self.token_requests, self.messages, self.responses = [], [], []

    def handle_request(self, request):
        if request.url == TOKEN_URI:
            self.token_requests.append(parse_qs(request.content.decode()))
            return httpx.Response(200, json={"access_token": "access", "expires_in": 3600})
        self.messages.append(json.loads(request.content)["message"])
        return self.responses.pop(0) if self.responses else httpx.Response(200)


@pytest.fixture
def fcm():
    return FakeFcm()


@pytest.fixture
def sender(settings, fcm):
    settings.FCM_SERVICE_ACCOUNT = {
        "project_id": "lintel",
        "client_email": "push@lintel.example",
        "private_key": encode_private_key(KEY),
        "token_uri": TOKEN_URI,
    }
    return FcmSender(httpx.AsyncClient(transport=httpx.MockTransport(fcm.handle_request)))


def build_error(status, error_code, **kwargs):
    error = {"status": "ERROR", "details": [{"@type": "BadRequest"}, {"errorCode": error_code}]}
    return httpx.Response(status, json={"error": error}, **kwargs)


async def test_message_is_high_priority_data_with_remaining_ttl(sender, fcm, time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)

    await sender.send_push(build_test_push())

    android = {"priority": "HIGH", "ttl": "45s"}
    assert fcm.messages == [{"token": "abc123", "data": ALERT, "android": android}]


async def test_assertion_is_signed_by_service_account(sender, fcm):
    await sender.send_push(build_test_push())

    [assertion] = fcm.token_requests[0]["assertion"]
    claims = jwt.decode(
        assertion, jwt.Key.load(KEY.public_key(), "RS256"), ["RS256"], audience=TOKEN_URI
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


async def test_simultaneous_pushes_share_one_access_token(sender, fcm):
    await asyncio.gather(*(sender.send_push(build_test_push()) for _ in range(3)))

    assert len(fcm.token_requests) == 1


async def test_refused_access_token_is_renewed(sender, fcm):
    fcm.responses.append(httpx.Response(401))
    await sender.send_push(build_test_push())

    await sender.send_push(build_test_push())

    assert len(fcm.token_requests) == 2


@pytest.mark.parametrize(
    ("status", "error_code", "expected_type"),
    [
        (404, "UNREGISTERED", DeadToken),
        (400, "INVALID_ARGUMENT", Rejected),
        (403, "SENDER_ID_MISMATCH", Rejected),
    ],
)
async def test_error_is_classified(sender, fcm, status, error_code, expected_type):
    fcm.responses.append(build_error(status, error_code))

    assert isinstance(await sender.send_push(build_test_push()), expected_type)


@pytest.mark.parametrize(("headers", "expected_delay"), [({"Retry-After": "7"}, 7), ({}, 60)])
async def test_quota_error_honors_retry_after(sender, fcm, headers, expected_delay):
    fcm.responses.append(build_error(429, "QUOTA_EXCEEDED", headers=headers))

    assert await sender.send_push(build_test_push()) == Retry("QUOTA_EXCEEDED", expected_delay)


@pytest.mark.parametrize("status", [500, 503])
async def test_server_error_waits_10_seconds_with_jitter(sender, fcm, status):
    fcm.responses.append(httpx.Response(status))

    assert 10 <= (await sender.send_push(build_test_push())).delay_seconds <= 12.5
