"""The gateway's side of an unlock. Every change is a compare-and-set on the event's row."""

from uuid import UUID

from django.db.models import Case, QuerySet, Value, When
from django.shortcuts import get_object_or_404
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from common.events import Audience, Resource, publish_data_change
from common.redis import build_key, get_redis
from entrances.models import CommandOutcome, SiteDevice, UnlockEvent, UnlockResult

RESULT_KEY_LIFETIME_SECONDS = 15

RESULT_BY_OUTCOME: dict[str, UnlockResult] = {
    CommandOutcome.PULSED: UnlockResult.OK,
    CommandOutcome.RELAY_ERROR: UnlockResult.OFFLINE,
    CommandOutcome.EXPIRED: UnlockResult.TIMEOUT,
    CommandOutcome.UNKNOWN: UnlockResult.TIMEOUT,
}


def build_result_key(event_id: UUID) -> str:
    return build_key("unlock-result", event_id)


def list_claimable_commands(gateway: SiteDevice) -> QuerySet[UnlockEvent]:
    return UnlockEvent.objects.filter(
        gateway=gateway, result=UnlockResult.PENDING, claimed_at=None, deadline__gt=timezone.now()
    )


def claim_command(gateway: SiteDevice, command_id: UUID) -> UnlockEvent:
    event = get_object_or_404(UnlockEvent, id=command_id, gateway=gateway)
    if not list_claimable_commands(gateway).filter(id=event.id).update(claimed_at=timezone.now()):
        message = f"Command {event.id} is past its deadline or already claimed."
        raise ApiError(409, ErrorCode.COMMAND_EXPIRED, message)
    return event


def report_outcome(
    gateway: SiteDevice, command_id: UUID, outcome: str, pulse_id: UUID | None
) -> None:
    """Stores the first report. One that arrives after the deadline corrects the timeout."""
    event = get_object_or_404(UnlockEvent, id=command_id, gateway=gateway)
    if event.claimed_at is None:
        raise ApiError(409, ErrorCode.COMMAND_EXPIRED, f"Command {event.id} was never claimed.")
    result = RESULT_BY_OUTCOME[outcome]
    unreported_row = UnlockEvent.objects.filter(id=event.id, outcome="")
    if unreported_row.update(outcome=outcome, result=result, pulse_id=pulse_id):
        event.result = result.value
    else:
        # The gateway repeats a report that got no response, which may have notified nobody.
        event.refresh_from_db(fields=["result"])
    key = build_result_key(event.id)
    pipeline = get_redis().pipeline()
    pipeline.rpush(key, event.result)
    pipeline.expire(key, RESULT_KEY_LIFETIME_SECONDS)
    pipeline.execute()
    announce_result(event)


def time_out_command(event: UnlockEvent) -> None:
    """An unclaimed command can no longer be claimed, so its door certainly stayed shut."""
    outcome = Case(When(claimed_at=None, then=Value(CommandOutcome.EXPIRED)), default=Value(""))
    pending_row = UnlockEvent.objects.filter(id=event.id, result=UnlockResult.PENDING)
    if pending_row.update(result=UnlockResult.TIMEOUT, outcome=outcome):
        announce_result(event)


def announce_result(event: UnlockEvent) -> None:
    publish_data_change(Audience.TENANCY, event.tenancy_id, Resource.HISTORY)
    if event.user_id is None:
        # A guest's result changes the use count of their pass.
        publish_data_change(Audience.TENANCY, event.tenancy_id, Resource.PASSES)
