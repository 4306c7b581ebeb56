"""One task per process that sends heartbeats and closes streams that may have lost events."""

import asyncio
import logging
import time
from collections import Counter
from collections.abc import Coroutine
from typing import Any, Protocol
from uuid import UUID

from channels.db import database_sync_to_async
from redis import RedisError

from common.error_handlers import OUTAGE_ERRORS
from common.redis import get_redis
from streams.subscriptions import Subscriber, load_group_names

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 15.0
TICK_SECONDS = 1.0

# Each call takes a thread of the default executor, so that one slow query delays no other stream.
fetch_group_names = database_sync_to_async(load_group_names, thread_sensitive=False)


class Stream(Protocol):
    subscriber: Subscriber

    async def send_heartbeat(self) -> None: ...
    async def request_recheck(self) -> None: ...
    async def close_stream(self) -> None: ...
    def has_groups(self, group_names: set[str] | None) -> bool: ...


def fetch_redis_run_id() -> str | None:
    """Returns a value that changes when Redis restarts, or None while it is unreachable."""
    try:
        return str(get_redis().info("server")["run_id"])
    except RedisError:
        return None


class StreamMonitor:
    def __init__(self) -> None:
        self.heartbeat_time_by_stream: dict[Stream, float] = {}
        self.stream_count_by_account: Counter[UUID] = Counter()
        self.task: asyncio.Task[None] | None = None

    def add_stream(self, stream: Stream) -> None:
        self.heartbeat_time_by_stream[stream] = time.monotonic() + HEARTBEAT_INTERVAL_SECONDS
        self.stream_count_by_account[stream.subscriber.account_id] += 1
        if self.task is None or self.task.done():
            self.task = asyncio.create_task(self.watch_streams())

    def remove_stream(self, stream: Stream) -> None:
        if self.heartbeat_time_by_stream.pop(stream, None) is not None:
            self.stream_count_by_account[stream.subscriber.account_id] -= 1

    async def watch_streams(self) -> None:
        run_id = await asyncio.to_thread(fetch_redis_run_id)
        while self.heartbeat_time_by_stream:
            await asyncio.sleep(TICK_SECONDS)
            previous_run_id, run_id = run_id, await asyncio.to_thread(fetch_redis_run_id)
            if run_id is None or run_id != previous_run_id:
                # Events may have been lost. Each client reconnects and refetches its state.
                await run_coroutines(
                    [stream.close_stream() for stream in self.heartbeat_time_by_stream]
                )
            else:
                await self.send_due_heartbeats()

    async def send_due_heartbeats(self) -> None:
        now = time.monotonic()
        streams = [stream for stream, due in self.heartbeat_time_by_stream.items() if due <= now]
        if not streams:
            return
        for stream in streams:
            self.heartbeat_time_by_stream[stream] = now + HEARTBEAT_INTERVAL_SECONDS
        await run_coroutines([stream.send_heartbeat() for stream in streams])
        # A revocation or membership change whose message was lost takes effect here.
        try:
            groups = await fetch_group_names([stream.subscriber.token_hash for stream in streams])
        except OUTAGE_ERRORS as error:
            logger.error("Cannot recheck %d streams: %r", len(streams), error)
            return
        stale_streams = [
            stream
            for stream in streams
            if not stream.has_groups(groups.get(stream.subscriber.token_hash))
        ]
        await run_coroutines([stream.request_recheck() for stream in stale_streams])


async def run_coroutines(coroutines: list[Coroutine[Any, Any, None]]) -> None:
    """Waits one tick at most, so that a client that has stopped reading blocks no other."""
    if coroutines:
        await asyncio.wait(map(asyncio.create_task, coroutines), timeout=TICK_SECONDS)


monitor = StreamMonitor()
