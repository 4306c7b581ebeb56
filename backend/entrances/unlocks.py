"""The requester's side of an unlock: record it, send the command and wait for the result."""

import logging
from datetime import timedelta
from functools import cache
from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, OperationalError, connection
from django.utils import timezone
from redis import Redis, RedisError

from common.errors import ApiError, ErrorCode
from common.events import Audience, Resource, publish_data_change, publish_event
from common.logs import get_request_start_time
from entrances.commands import build_result_key, time_out_command
from entrances.models import Entrance, UnlockEvent, UnlockResult, UnlockSource
from entrances.serializers import DoorOpenedEventSerializer, UnlockCommandEventSerializer

logger = logging.getLogger(__name__)

UNLOCK_TIMEOUT = timedelta(seconds=8)
MAX_WAITING_UNLOCKS = 500


@cache
def get_blocking_redis() -> Redis:
    options = {**settings.REDIS_OPTIONS, "socket_timeout": UNLOCK_TIMEOUT.total_seconds() + 0.5}
    return Redis.from_url(settings.REDIS_URL, max_connections=MAX_WAITING_UNLOCKS, **options)


def find_repeated_unlock(idempotency_key: str, entrance: Entrance) -> UnlockEvent | None:
    event = UnlockEvent.objects.filter(idempotency_key=idempotency_key).first()
    if event and event.entrance_id != entrance.id:
        message = "The Idempotency-Key was used for another entrance."
        raise ApiError(409, ErrorCode.IDEMPOTENCY_CONFLICT, message)
    return event


def start_unlock(
    *,
    entrance: Entrance,
    tenancy_id: UUID,
    user_id: UUID | None,
    source: UnlockSource,
    denial_code: ErrorCode | None,
    idempotency_key: str,
) -> UnlockEvent:
    """Records the attempt and, unless it is denied or offline, sends the command on commit."""
    if denial_code:
        result = UnlockResult.DENIED
    else:
        result = UnlockResult.PENDING if entrance.is_online() else UnlockResult.OFFLINE
    event = UnlockEvent.objects.create(
        property_id=entrance.property_id,
        entrance=entrance,
        tenancy_id=tenancy_id,
        user_id=user_id,
        source=source,
        result=result,
        denial_code=denial_code or "",
        idempotency_key=idempotency_key,
        gateway_id=entrance.gateway_id if result == UnlockResult.PENDING else None,
        deadline=get_request_start_time() + UNLOCK_TIMEOUT,
    )
    if result == UnlockResult.PENDING:
        publish_event(Audience.CREDENTIAL, event.gateway_id, UnlockCommandEventSerializer(event))
    else:
        publish_data_change(Audience.TENANCY, tenancy_id, Resource.HISTORY)
    return event


def wait_for_unlock(event: UnlockEvent) -> UnlockEvent:
    """Returns `event` with its result, by its deadline. Call it outside any transaction."""
    if event.result != UnlockResult.PENDING:
        return event
    # Waiting requests must not hold the pool's connections.
    connection.close()
    if reported_result := wait_for_report(event):
        event.result = reported_result
    else:
        time_out_command(event)
        event.refresh_from_db()
    return event


def wait_for_report(event: UnlockEvent) -> str | None:
    remaining_seconds = (event.deadline - timezone.now()).total_seconds()
    if remaining_seconds <= 0:
        return None
    key = build_result_key(event.id)
    try:
        # Moving the item onto its own list leaves it there for a repeated request that also waits.
        result = get_blocking_redis().blmove(key, key, max(remaining_seconds, 0.01))  # type: ignore[arg-type]
    except RedisError as error:
        logger.error("Cannot wait for the result of unlock %s: %r", event.id, error)
        return None
    return result.decode() if isinstance(result, bytes) else None


def unlock_for_user(
    *,
    entrance: Entrance,
    tenancy_id: UUID,
    user_id: UUID,
    source: UnlockSource,
    denial_code: ErrorCode | None,
    idempotency_key: str,
) -> UnlockEvent:
    """Starts an unlock and waits for it. A repeated key returns the first unlock's result."""
    try:
        event = start_unlock(
            entrance=entrance,
            tenancy_id=tenancy_id,
            user_id=user_id,
            source=source,
            denial_code=denial_code,
            idempotency_key=idempotency_key,
        )
    except IntegrityError:
        repeated_event = find_repeated_unlock(idempotency_key, entrance)
        if repeated_event is None:
            raise
        event = repeated_event
    try:
        return wait_for_unlock(event)
    except OperationalError as error:
        # No report arrived and no connection was free in time. The periodic job updates the row.
        logger.error("Cannot store the timeout of unlock %s: %r", event.id, error)
        event.result = UnlockResult.TIMEOUT
        return event


def announce_door_opened(event: UnlockEvent) -> None:
    """Tells the entrance's panels, if `event` opened it."""
    if event.result == UnlockResult.OK:
        publish_event(Audience.ENTRANCE, event.entrance_id, DoorOpenedEventSerializer(event))
