"""Sends pushes concurrently over connections that the worker process keeps open."""

import asyncio
import logging
import socket
import threading
from collections.abc import Iterable, Iterator
from concurrent.futures import as_completed
from datetime import UTC, datetime
from functools import cache

import httpx
from django.conf import settings
from django.db import connection

from accounts.models import Platform
from push.apns import ApnsSender
from push.fcm import FcmSender
from push.messages import Accepted, DeadToken, Push, PushResult, PushSender, Rejected, Retry
from push.models import Device

logger = logging.getLogger(__name__)

MAX_ATTEMPTS = 5
REQUEST_TIMEOUT_SECONDS = 3
CONNECTION_ERROR_DELAY_SECONDS = 0.25
# Shorter than the idle timeout of common NAT gateways, which drop connections silently.
IDLE_CONNECTION_SECONDS = 240

event_loop_lock = threading.Lock()


def is_push_configured(platform: str) -> bool:
    keys = settings.APNS_PRIVATE_KEY if platform == Platform.IOS else settings.FCM_SERVICE_ACCOUNT
    return bool(keys)


@cache
def get_event_loop() -> asyncio.AbstractEventLoop:
    loop = asyncio.new_event_loop()
    threading.Thread(target=loop.run_forever, name="push", daemon=True).start()
    return loop


@cache
def get_sender(platform: str) -> PushSender:
    transport = httpx.AsyncHTTPTransport(
        http1=platform != Platform.IOS,
        http2=True,
        limits=httpx.Limits(keepalive_expiry=IDLE_CONNECTION_SECONDS),
        socket_options=[(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)],
    )
    client = httpx.AsyncClient(transport=transport, timeout=REQUEST_TIMEOUT_SECONDS)
    return ApnsSender(client) if platform == Platform.IOS else FcmSender(client)


async def send_push(push: Push) -> PushResult:
    try:
        return await get_sender(push.platform).send_push(push)
    except httpx.HTTPError as error:
        return Retry(type(error).__name__, CONNECTION_ERROR_DELAY_SECONDS)
    except Exception as error:
        # One sender's bad key or unexpected response must not stop the other pushes.
        logger.exception("The %s push sender failed", push.platform)
        return Rejected(type(error).__name__)


def remove_dead_token(push: Push, invalid_since: float) -> None:
    field = "voip_token" if push.is_voip else "push_token"
    registered_before = datetime.fromtimestamp(invalid_since, UTC)
    devices = Device.objects.filter(last_seen__lte=registered_before, **{field: push.token})
    devices.update(**{field: ""})
    connection.close()


def send_pushes(pushes: Iterable[Push], attempt_index: int) -> Iterator[tuple[Push, float]]:
    """Yields each push to retry, with its delay in seconds, as soon as that push has failed."""
    with event_loop_lock:
        loop = get_event_loop()
    push_by_future = {
        asyncio.run_coroutine_threadsafe(send_push(push), loop): push
        for push in pushes
        if push.token and push.get_remaining_seconds() > 0 and is_push_configured(push.platform)
    }
    # Waiting tasks must not hold the pool's connections, or a slow service would delay all rings.
    connection.close()
    for future in as_completed(push_by_future):
        push, result = push_by_future[future], future.result()
        if isinstance(result, Accepted):
            continue
        logger.warning("The push to device %s failed: %s", push.device_id, result)
        if isinstance(result, DeadToken):
            remove_dead_token(push, result.invalid_since)
        if isinstance(result, Retry) and attempt_index + 1 < MAX_ATTEMPTS:
            delay_seconds = result.delay_seconds * 2**attempt_index
            if delay_seconds < push.get_remaining_seconds():
                yield push, delay_seconds
