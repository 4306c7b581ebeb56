import json
from datetime import timedelta

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from django.utils import timezone

from push.apns import ApnsSender
from push.messages import Accepted, DeadToken, Rejected, Retry
from push.tests.builders import ALERT, build_test_push, encode_private_key

KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def requests():
    return []


@pytest.fixture
def responses():
    return []


@pytest.fixture
def sender(settings, requests, responses):
    settings.APNS_PRIVATE_KEY = encode_private_key(KEY)
    settings.APNS_KEY_ID, settings.APPLE_TEAM_ID = "KEY1", "TEAM1"

    def handle_request(request):
        requests.append(request)
        return responses.pop(0) if responses else httpx.Response(200)

    return ApnsSender(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)))


async def test_voip_push_has_voip_topic_and_no_aps(sender, requests):
    await sender.send_push(build_test_push(is_voip=True, payload={"type": "call_ring"}))

    assert requests[0].headers["apns-topic"] == "app.lintel.mobile.voip"
    assert requests[0].headers["apns-push-type"] == "voip"
    assert json.loads(requests[0].content) == {"type": "call_ring"}


async def test_silent_alert_has_no_sound(sender, requests):
    await sender.send_push(build_test_push(payload={**ALERT, "isSilent": "true"}))

    expected = {"alert": {"title": "T", "body": "B"}, "interruption-level": "passive"}
    assert json.loads(requests[0].content)["aps"] == expected


async def test_sandbox_device_uses_sandbox_host(sender, requests):
    await sender.send_push(build_test_push(apns_environment="sandbox"))

    assert requests[0].url == "https://api.sandbox.push.apple.com/3/device/abc123"


async def test_provider_token_is_signed_for_team(sender, requests):
    await sender.send_push(build_test_push())

    token = requests[0].headers["authorization"].removeprefix("bearer ")
    assert jwt.decode(token, jwt.Key.load(KEY.public_key(), "ES256"), ["ES256"])["iss"] == "TEAM1"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1"


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(39, 1), (41, 2)])
async def test_provider_token_is_kept_40_minutes(
    sender, requests, time_machine, elapsed_minutes, expected_token_count
):
    await sender.send_push(build_test_push())
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    await sender.send_push(build_test_push())

    assert len({request.headers["authorization"] for request in requests}) == expected_token_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_type"),
    [
        (200, "", Accepted),
        (410, "Unregistered", DeadToken),
        (410, "ExpiredToken", DeadToken),
        (400, "BadDeviceToken", DeadToken),
        (400, "DeviceTokenNotForTopic", DeadToken),
        (400, "BadTopic", Rejected),
        (403, "InvalidProviderToken", Rejected),
        (413, "PayloadTooLarge", Rejected),
        (429, "TooManyProviderTokenUpdates", Rejected),
        (429, "TooManyRequests", Retry),
    ],
)
async def test_response_is_classified(sender, responses, status, reason, expected_type):
    responses.append(httpx.Response(status, json={"reason": reason, "timestamp": 1000}))

    assert isinstance(await sender.send_push(build_test_push()), expected_type)


async def test_server_error_waits_15_minutes(sender, responses):
    responses.append(httpx.Response(503))

    assert await sender.send_push(build_test_push()) == Retry("HTTP 503", 900)


async def test_expired_provider_token_is_renewed_and_retried_once(sender, requests, responses):
    responses.extend(httpx.Response(403, json={"reason": "ExpiredProviderToken"}) for _ in range(3))

    await sender.send_push(build_test_push())

    assert len(requests) == len({request.headers["authorization"] for request in requests}) == 2
