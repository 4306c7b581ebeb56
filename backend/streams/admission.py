"""Authenticates new streams a few at a time, because all clients can reconnect at once."""

import asyncio

from channels.db import database_sync_to_async

from common.errors import ApiError, ErrorCode
from streams.subscriptions import Subscriber, authenticate_subscriber, load_group_names

# Below the size of the default executor and of the connection pool, which others also need.
MAX_CONCURRENT_ADMISSIONS = 4
# Without a limit, the queue would fill with attempts that their clients have abandoned.
QUEUE_TIMEOUT_SECONDS = 2.0

Subscription = tuple[Subscriber, set[str] | None]

admission_semaphore = asyncio.Semaphore(MAX_CONCURRENT_ADMISSIONS)


def load_subscription(authorization: str) -> Subscription:
    subscriber = authenticate_subscriber(authorization)
    return subscriber, load_group_names([subscriber.token_hash]).get(subscriber.token_hash)


fetch_subscription = database_sync_to_async(load_subscription, thread_sensitive=False)


async def admit_subscriber(authorization: str) -> Subscription:
    """Returns the subscriber and its group names, which are None if it was just revoked."""
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await admission_semaphore.acquire()
    except TimeoutError:
        message = f"The stream waited {QUEUE_TIMEOUT_SECONDS} s behind others that are connecting."
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message) from None
    try:
        subscription: Subscription = await fetch_subscription(authorization)
        return subscription
    finally:
        admission_semaphore.release()
