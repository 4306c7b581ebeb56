"""The server-sent event stream. A consumer holds no thread and no database connection."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any

from channels.consumer import AsyncConsumer, get_handler_name
from channels.exceptions import StopConsumer
from django.conf import settings
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from common.asgi import Receive, Scope, Send, send_error
from common.error_handlers import convert_exception
from common.errors import ApiError, ErrorCode
from common.events import encode_event
from streams.admission import admit_subscriber
from streams.monitor import fetch_group_names, monitor
from streams.serializers import HeartbeatEventSerializer, ReadyEventSerializer
from streams.subscriptions import Subscriber

READY_EVENT = encode_event(ReadyEventSerializer({}))
HEARTBEAT_EVENT = encode_event(HeartbeatEventSerializer({}))
RESPONSE_HEADERS = [
    (b"content-type", b"text/event-stream"),
    (b"cache-control", b"no-store, no-transform"),
    (b"x-accel-buffering", b"no"),
]


@contextmanager
def convert_reconnect_errors() -> Iterator[None]:
    """After a Redis restart, a subscribe and the layer's reader can reconnect one socket at once.

    asyncio rejects the second reader with a RuntimeError, and the layer then connects again.
    """
    try:
        yield
    except RuntimeError as error:
        if "another coroutine is already waiting" not in str(error):
            raise
        raise RedisError(str(error)) from error


class EventStreamConsumer(AsyncConsumer):
    subscriber: Subscriber
    initial_group_names: set[str] | None

    def __init__(self) -> None:
        self.group_names: set[str] = set()
        self.has_started = False
        self.is_open = False

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        authorization = dict(scope["headers"]).get(b"authorization", b"").decode("latin-1")
        try:
            # Before the base class creates a channel, which the layer leaks while Redis is down.
            self.subscriber, self.initial_group_names = await admit_subscriber(authorization)
            with convert_reconnect_errors():
                await super().__call__(scope, receive, send)
        except Exception as exception:
            error = convert_exception(exception)
            await (self.close_stream() if self.has_started else send_error(send, error))
        finally:
            self.is_open = False
            monitor.remove_stream(self)
            await self.leave_groups(self.group_names)

    async def dispatch(self, message: dict[str, Any]) -> None:
        """Unlike the base method, does not queue on the process's one database thread first."""
        await getattr(self, get_handler_name(message))(message)

    async def http_request(self, message: dict[str, Any]) -> None:
        if message.get("more_body"):
            return
        limit = settings.MAX_STREAMS_PER_ACCOUNT
        if monitor.stream_count_by_account[self.subscriber.account_id] >= limit:
            reason = f"The account already has {limit} open streams."
            raise ApiError(429, ErrorCode.TOO_MANY_STREAMS, reason, limit=limit)
        monitor.add_stream(self)
        await self.update_groups(self.initial_group_names)
        await self.send({"type": "http.response.start", "status": 200, "headers": RESPONSE_HEADERS})
        self.has_started = self.is_open = True
        await self.send_bytes(READY_EVENT)

    async def http_disconnect(self, message: dict[str, Any]) -> None:
        raise StopConsumer

    async def stream_event(self, message: dict[str, Any]) -> None:
        if message["excluded_credential_id"] != str(self.subscriber.credential_id):
            await self.send_bytes(message["body"])

    async def stream_recheck(self, message: dict[str, Any]) -> None:
        token_hash = self.subscriber.token_hash
        await self.update_groups((await fetch_group_names([token_hash])).get(token_hash))

    async def update_groups(self, group_names: set[str] | None) -> None:
        if group_names is None:
            raise AuthenticationFailed("The bearer token is revoked.")
        await self.leave_groups(self.group_names - group_names)
        new_names, self.group_names = group_names - self.group_names, group_names
        for group_name in new_names:
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def leave_groups(self, group_names: set[str]) -> None:
        for group_name in group_names:
            # The layer forgets the membership first, so a failed UNSUBSCRIBE delivers nothing.
            with suppress(RedisError), convert_reconnect_errors():
                await self.channel_layer.group_discard(group_name, self.channel_name)

    def has_groups(self, group_names: set[str] | None) -> bool:
        return self.group_names == group_names

    async def request_recheck(self) -> None:
        """Goes through the consumer's queue, so that two rechecks never interleave."""
        await self.channel_layer.send(self.channel_name, {"type": "stream.recheck"})

    async def send_bytes(self, body: bytes) -> None:
        if self.is_open:
            await self.send({"type": "http.response.body", "body": body, "more_body": True})

    async def send_heartbeat(self) -> None:
        await self.send_bytes(HEARTBEAT_EVENT)

    async def close_stream(self) -> None:
        """The server then sends http.disconnect, which stops the consumer."""
        if self.is_open:
            self.is_open = False
            await self.send({"type": "http.response.body"})
