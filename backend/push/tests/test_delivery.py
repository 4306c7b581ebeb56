import asyncio
import time
from dataclasses import asdict

import httpx
import pytest
from django.db import connection

from push.delivery import send_pushes
from push.messages import Accepted, DeadToken, Retry
from push.models import Device
from push.tasks import deliver_pushes
from push.tests.builders import build_test_push


def post_device(phone, push_token, **fields):
    body = {"platform": "ios", "pushToken": push_token, "language": "en", **fields}
    return phone.post("/devices", body)


def test_token_moves_to_last_account_that_registered_it(holder, neighbor):
    post_device(holder, "shared")

    post_device(neighbor, "shared")

    assert Device.objects.get().session == neighbor.credential


def test_phones_without_tokens_do_not_replace_each_other(holder, neighbor):
    post_device(holder, None)
    post_device(neighbor, None)

    assert Device.objects.count() == 2


def test_refreshed_token_replaces_previous_one(holder):
    post_device(holder, "old")

    post_device(holder, "new")

    assert Device.objects.get().push_token == "new"


@pytest.mark.parametrize(("invalid_since_offset", "expected_token"), [(60, ""), (-60, "abc123")])
def test_dead_token_is_removed_unless_registered_since(
    holder, push_sender, invalid_since_offset, expected_token
):
    post_device(holder, "abc123", voipToken="voip")
    push_sender.results = [DeadToken("Unregistered", time.time() + invalid_since_offset)]

    list(send_pushes([build_test_push()], 0))

    assert Device.objects.values_list("push_token", "voip_token").get() == (expected_token, "voip")


def test_slow_phone_delays_neither_push_nor_retry_of_another(push_sender):
    release = asyncio.Event()

    async def send_push(push):
        if push.token == "slow":
            push_sender.loop = asyncio.get_running_loop()
            await release.wait()
            return Accepted()
        return Retry("HTTP 503", 1)

    push_sender.send_push = send_push
    retries = send_pushes([build_test_push(token="slow"), build_test_push(token="fast")], 0)

    first_retry, _ = next(retries)

    assert first_retry.token == "fast"
    push_sender.loop.call_soon_threadsafe(release.set)
    assert list(retries) == []


def test_connection_error_is_retried_with_backoff(push_sender):
    async def send_push(push):
        raise httpx.ConnectError("refused")

    push_sender.send_push = send_push

    delays = [
        [delay for _, delay in send_pushes([build_test_push()], attempt_index)]
        for attempt_index in range(5)
    ]

    assert delays == [[0.25], [0.5], [1], [2], []]


def test_expired_push_is_not_sent(push_sender):
    list(send_pushes([build_test_push(expires_at=time.time() - 1)], 0))

    assert push_sender.pushes == []


def test_queued_notification_is_dropped_after_sign_out(holder, push_sender):
    push = build_test_push(device_id=str(Device.objects.get().id))
    holder.post("/auth/sign-out")

    deliver_pushes([asdict(push)])

    assert push_sender.pushes == []


def test_waiting_for_a_push_holds_no_database_connection(holder, push_sender):
    push_sender.results = [Retry("HTTP 503", 1)]
    connection.ensure_connection()

    next(send_pushes([build_test_push()], 0))

    assert connection.connection is None
