"""A guest presents a QR code or a PIN at a panel."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from common.errors import ErrorCode
from entrances.models import Entrance, UnlockEvent, UnlockResult, UnlockSource
from entrances.unlocks import find_repeated_unlock, start_unlock, wait_for_unlock
from passes.arrivals import announce_arrival, is_guest_waiting
from passes.guessing import CodeRefusal, look_up_pin
from passes.models import Pass, PassKind, PassUse
from passes.notifications import notify_pass_use
from passes.refusals import TIME_REFUSALS, list_refusals
from passes.selectors import DELIVERY_VISIT_DURATION, find_host, list_passes_with_details

REFUSAL_MERGE_PERIOD = timedelta(minutes=2)


@dataclass(frozen=True)
class EntryOutcome:
    result: str
    message_key: str | None
    host_notified: bool = False
    opens_at: datetime | None = None
    retry_after_seconds: int | None = None


def look_up_qr_code(entrance: Entrance, code: str) -> Pass | CodeRefusal:
    # Without the condition on kind, a QR code could carry PIN guesses that nothing counts.
    passes = Pass.objects.filter(
        property=entrance.property_id, kind=PassKind.PASS, code=code, code_released_at=None
    )
    return passes.first() or CodeRefusal(ErrorCode.PASS_UNKNOWN)


def find_repeated_refusal(guest_pass: Pass, entrance: Entrance, code: ErrorCode) -> PassUse | None:
    cutoff = timezone.now() - REFUSAL_MERGE_PERIOD
    uses = guest_pass.uses.filter(entrance=entrance, at__gt=cutoff)
    return uses.filter(unlock_event__denial_code=code).first()


def record_attempt(pass_id: UUID, entrance: Entrance, idempotency_key: str) -> PassUse:
    """Reserves a use and starts its unlock, or records the refusal."""
    # The lock is its own statement: one that waited for it would count from an old snapshot.
    Pass.objects.select_for_update(no_key=True).get(id=pass_id)
    guest_pass = list_passes_with_details().get(id=pass_id)
    host = find_host(guest_pass)
    refusals = list_refusals(guest_pass, entrance, host)
    if refusals:
        # The holder inherits a removed member's passes, but not the prompts about their guests.
        if host and host == guest_pass.membership and TIME_REFUSALS.issuperset(refusals):
            announce_arrival(guest_pass, entrance, host, refusals[0])
        if repeated_refusal := find_repeated_refusal(guest_pass, entrance, refusals[0]):
            return repeated_refusal
    event = start_unlock(
        entrance=entrance,
        tenancy_id=guest_pass.tenancy_id,
        user_id=None,
        source=UnlockSource(guest_pass.kind),
        denial_code=refusals[0] if refusals else None,
        idempotency_key=idempotency_key,
    )
    return guest_pass.uses.create(entrance=entrance, unlock_event=event, at=event.at)


@transaction.atomic
def start_entry(
    entrance: Entrance, idempotency_key: str, kind: str, code: str, unit_id: UUID | None
) -> PassUse | CodeRefusal:
    if kind == PassKind.PIN:
        match = look_up_pin(entrance, code, unit_id)
    else:
        match = look_up_qr_code(entrance, code)
    return record_attempt(match.id, entrance, idempotency_key) if isinstance(match, Pass) else match


def describe_code_refusal(refusal: CodeRefusal) -> EntryOutcome:
    seconds = None
    if refusal.paused_until:
        seconds = max(1, math.ceil((refusal.paused_until - timezone.now()).total_seconds()))
    return EntryOutcome(UnlockResult.DENIED, refusal.code, retry_after_seconds=seconds)


def wait_for_outcome(event: UnlockEvent) -> EntryOutcome:
    event = wait_for_unlock(event)
    if event.denial_code not in TIME_REFUSALS:
        return EntryOutcome(event.result, event.get_message_key())
    guest_pass = event.pass_use.guest_pass
    return EntryOutcome(
        event.result,
        event.get_message_key(),
        host_notified=is_guest_waiting(guest_pass, event.entrance_id),
        opens_at=guest_pass.find_opening_time(timezone.now()),
    )


def extend_delivery_pass(use: PassUse) -> None:
    """A delivery that starts just before midnight keeps its whole window."""
    if use.guest_pass.is_delivery and use.guest_pass.use_count == 0:
        end = use.at + DELIVERY_VISIT_DURATION
        Pass.objects.filter(id=use.guest_pass_id, valid_to__lt=end).update(valid_to=end)


def submit_entry(
    entrance: Entrance, idempotency_key: str, *, kind: str, code: str, unit_id: UUID | None = None
) -> EntryOutcome:
    """Waits for the unlock, if there is one. A repeated key returns the first entry's outcome."""
    if repeated_event := find_repeated_unlock(idempotency_key, entrance):
        return wait_for_outcome(repeated_event)
    try:
        attempt = start_entry(entrance, idempotency_key, kind, code, unit_id)
    except IntegrityError:
        if repeated_event := find_repeated_unlock(idempotency_key, entrance):
            return wait_for_outcome(repeated_event)
        raise
    if isinstance(attempt, CodeRefusal):
        return describe_code_refusal(attempt)
    assert attempt.unlock_event is not None
    outcome = wait_for_outcome(attempt.unlock_event)
    if PassUse.objects.counted().filter(id=attempt.id).exists():
        extend_delivery_pass(attempt)
        notify_pass_use(attempt.guest_pass, entrance)
    return outcome
