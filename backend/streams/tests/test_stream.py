"""Runs the ASGI application with the real Redis channel layer."""

import asyncio
import json

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from channels.layers import get_channel_layer
from django.db import connection
from redis import RedisError

from accounts.models import Session
from common.events import Audience, Resource, publish_data_change
from config.asgi import application
from households.removal import move_out
from streams import admission, monitor
from testing.factories import sign_in_phone

TIMEOUT_SECONDS = 10


class Stream:
    def __init__(self, token):
        headers = [(b"authorization", f"Bearer {token}".encode())]
        scope = {"type": "http", "method": "GET", "path": "/api/v1/events", "headers": headers}
        self.communicator = ApplicationCommunicator(application, scope)

    async def connect(self):
        await self.communicator.send_input({"type": "http.request"})
        self.status = (await self.communicator.receive_output(TIMEOUT_SECONDS))["status"]
        self.first_event = await self.read_event()
        return self

    async def read_event(self):
        """Returns None when the server has closed the stream."""
        body = (await self.communicator.receive_output(TIMEOUT_SECONDS)).get("body")
        return json.loads(body.removeprefix(b"data: ")) if body else None

    async def read_until_closed(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return [event async for event in self.iterate_events()]

    async def iterate_events(self):
        while event := await self.read_event():
            yield event

    async def disconnect(self):
        if not self.communicator.future.done():
            await self.communicator.send_input({"type": "http.disconnect"})
            await self.communicator.wait(TIMEOUT_SECONDS)


@pytest.fixture
async def open_stream():
    streams = []

    async def connect_stream(token):
        streams.append(Stream(token))
        return await streams[-1].connect()

    yield connect_stream
    for stream in streams:
        await stream.disconnect()
    if monitor.monitor.task:
        monitor.monitor.task.cancel()
        monitor.monitor.task = None
    await get_channel_layer().flush()
    await sync_to_async(lambda: connection.close())()


@pytest.fixture
def fast_heartbeat(monkeypatch):
    monkeypatch.setattr(monitor, "HEARTBEAT_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(monitor, "TICK_SECONDS", 0.05)


publish_data_change_async = sync_to_async(publish_data_change)


async def test_stream_starts_with_ready(open_stream, gateway):
    assert (await open_stream(gateway.token)).first_event == {"type": "ready"}


async def test_unknown_token_gets_401_in_error_shape(open_stream):
    stream = await open_stream("phone_unknown")

    assert (stream.status, stream.first_event["error"]["code"]) == (401, "unauthenticated")


async def test_ring_reaches_phone(open_stream, panel, unit, holder):
    stream = await open_stream(holder.token)

    await sync_to_async(panel.post)("/panel/calls", {"unitId": str(unit.id)})

    assert (await stream.read_event())["type"] == "call_ringing"


async def test_winner_gets_no_cancel(open_stream, panel, unit, holder):
    call = (await sync_to_async(panel.post)("/panel/calls", {"unitId": str(unit.id)})).json()
    other_phone = await sync_to_async(sign_in_phone)(holder.user)
    streams = [await open_stream(phone.token) for phone in (holder, other_phone)]

    await sync_to_async(holder.post)(f"/calls/{call['id']}/accept")

    event_types = [(await stream.read_event())["type"] for stream in streams]
    assert event_types == ["data_changed", "call_cancelled"]


async def test_other_units_events_are_not_delivered(open_stream, holder, neighbor):
    stream = await open_stream(neighbor.token)

    await publish_data_change_async(
        Audience.TENANCY, holder.membership.tenancy_id, Resource.HISTORY
    )
    await publish_data_change_async(
        Audience.TENANCY, neighbor.membership.tenancy_id, Resource.PASSES
    )

    assert (await stream.read_event())["resource"] == "passes"


async def test_removal_closes_members_stream(open_stream, holder, member):
    stream = await open_stream(member.token)

    await sync_to_async(holder.delete)(f"/household/{member.membership.id}")

    assert await stream.read_until_closed() == []


async def test_move_out_stops_property_events(open_stream, building, holder):
    stream = await open_stream(holder.token)
    await sync_to_async(move_out)(holder.membership.tenancy)
    await stream.read_event()

    await publish_data_change_async(Audience.PROPERTY, building.id, Resource.PASSES)
    await sync_to_async(holder.post)("/auth/sign-out")

    assert "passes" not in [event["resource"] for event in await stream.read_until_closed()]


async def test_heartbeat_closes_stream_whose_revocation_was_lost(
    open_stream, holder, fast_heartbeat
):
    stream = await open_stream(holder.token)

    await Session.objects.all().adelete()

    assert {event["type"] for event in await stream.read_until_closed()} == {"heartbeat"}


async def test_redis_restart_closes_streams(open_stream, holder, monkeypatch):
    run_ids = iter(["before"])
    monkeypatch.setattr(monitor, "fetch_redis_run_id", lambda: next(run_ids, "after"))

    stream = await open_stream(holder.token)

    assert await stream.read_until_closed() == []


async def test_stream_past_account_limit_is_refused(open_stream, holder, settings):
    settings.MAX_STREAMS_PER_ACCOUNT = 1
    await open_stream(holder.token)

    stream = await open_stream(holder.token)

    assert (stream.status, stream.first_event["error"]["code"]) == (429, "too_many_streams")


async def test_disconnect_frees_account_slot(open_stream, holder, settings):
    settings.MAX_STREAMS_PER_ACCOUNT = 1
    await (await open_stream(holder.token)).disconnect()

    assert (await open_stream(holder.token)).status == 200


async def test_stream_behind_full_admission_queue_gets_503(open_stream, holder, monkeypatch):
    monkeypatch.setattr(admission, "admission_semaphore", asyncio.Semaphore(0))
    monkeypatch.setattr(admission, "QUEUE_TIMEOUT_SECONDS", 0.01)

    stream = await open_stream(holder.token)

    assert (stream.status, stream.first_event["error"]["code"]) == (503, "service_unavailable")


async def test_refused_stream_releases_admission_slot(open_stream, holder, monkeypatch):
    monkeypatch.setattr(admission, "admission_semaphore", asyncio.Semaphore(1))
    await open_stream("phone_unknown")

    assert (await open_stream(holder.token)).status == 200


async def test_attempt_without_redis_leaves_no_channel(open_stream, holder, monkeypatch):
    def raise_redis_error(*_):
        raise RedisError

    monkeypatch.setattr("redis.asyncio.client.PubSub.subscribe", raise_redis_error)
    monkeypatch.setattr("redis.Redis.execute_command", raise_redis_error)

    stream = await open_stream(holder.token)

    assert (stream.status, get_channel_layer().channels) == (503, {})


async def test_subscribe_during_layers_reconnect_gets_503(open_stream, holder, monkeypatch):
    reader = asyncio.StreamReader()
    layer_read = asyncio.create_task(reader.readline())
    monkeypatch.setattr("redis.asyncio.client.PubSub.subscribe", lambda *_: reader.readline())

    stream = await open_stream(holder.token)

    layer_read.cancel()
    assert stream.status == 503
