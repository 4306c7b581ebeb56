"""A call's transitions: ringing to answered, missed or declined, and answered to ended."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from calls import announcements
from calls.models import (
    LIVE_STATUSES,
    MAX_CALL_DURATION,
    Call,
    CallRecipient,
    CallStatus,
    CancelReason,
)
from calls.state import PhoneCall
from common.errors import ApiError, ErrorCode
from properties.models import Membership


def list_calls() -> QuerySet[Call]:
    return Call.objects.select_related("entrance", "property", "unit")


def list_live_calls() -> QuerySet[Call]:
    return list_calls().filter(status__in=LIVE_STATUSES)


def compare_and_set(call: Call, condition: Q, **changes: Any) -> bool:
    """Applies `changes` if the row still has `call.status` and meets `condition`.

    Either way, `call` then holds the row's current state.
    """
    if Call.objects.filter(condition, id=call.id, status=call.status).update(**changes):
        for field, value in changes.items():
            setattr(call, field, value)
        return True
    call.refresh_from_db(from_queryset=list_calls())
    return False


def close_call(call: Call, reason: CancelReason) -> None:
    """Moves a live call to its final status, unless another transition happened first."""
    if call.status not in LIVE_STATUSES:
        return
    was_answered = call.status == CallStatus.ANSWERED
    if was_answered:
        status = CallStatus.ENDED
    else:
        status = CallStatus.DECLINED if reason == CancelReason.DECLINED else CallStatus.MISSED
    ended_at = min(timezone.now(), call.deadline)
    if not compare_and_set(call, Q(), status=status, end_reason=reason, ended_at=ended_at):
        return
    announcements.announce_to_panel(call)
    if was_answered:
        announcements.announce_end_to_winner(call)
    else:
        announcements.stop_ringing(call, announcements.list_ringing_recipients(call))
    announcements.announce_to_history(call)


def enforce_deadline(call: Call) -> None:
    """Runs on every read and write, so that no rule waits for the periodic job."""
    if call.deadline <= timezone.now():
        is_ringing = call.status == CallStatus.RINGING
        close_call(call, CancelReason.MISSED if is_ringing else CancelReason.TIME_LIMIT)


@transaction.atomic
def claim_call(phone_call: PhoneCall) -> None:
    call, recipient, now = phone_call.call, phone_call.recipient, timezone.now()
    if call.status != CallStatus.RINGING or recipient.stop_reason:
        return
    has_won = compare_and_set(
        call,
        Q(deadline__gt=now),
        status=CallStatus.ANSWERED,
        answered_at=now,
        answered_by_id=phone_call.session.user_id,
        answered_session_id=phone_call.session.id,
        deadline=now + MAX_CALL_DURATION,
    )
    if not has_won:
        return
    # The update holds the row's lock, so this read sees a removal or decline that it waited for.
    recipient.refresh_from_db(fields=["stop_reason"])
    if recipient.stop_reason:
        raise build_accept_error(call, ErrorCode.CALL_ENDED, recipient.stop_reason)


def build_accept_error(call: Call, code: ErrorCode, reason: str) -> ApiError:
    return ApiError(409, code, f"Call {call.id} has ended for this session.", cancel_reason=reason)


def accept_call(phone_call: PhoneCall) -> None:
    call = phone_call.call
    was_winner = phone_call.is_winner()
    claim_call(phone_call)
    if phone_call.is_winner() and not was_winner:
        # The panel is first, because its event starts the video.
        announcements.announce_to_panel(call)
        announcements.stop_ringing(call, announcements.list_ringing_recipients(call))
        announcements.announce_to_history(call)
    enforce_deadline(call)
    if reason := phone_call.get_cancel_reason():
        is_answered_elsewhere = call.answered_at is not None and not phone_call.is_winner()
        code = ErrorCode.CALL_ALREADY_ANSWERED if is_answered_elsewhere else ErrorCode.CALL_ENDED
        raise build_accept_error(call, code, reason)


@transaction.atomic
def stop_recipient(call: Call, recipient: CallRecipient, reason: CancelReason) -> None:
    """Stops one member's phones. The call closes when no member is left ringing."""
    # The lock makes the last of several simultaneous declines see the others.
    call.refresh_from_db(from_queryset=list_calls().select_for_update(of=["self"]))
    if call.status != CallStatus.RINGING:
        return
    if not call.recipients.filter(id=recipient.id, stop_reason="").update(stop_reason=reason):
        return
    recipient.stop_reason = reason
    announcements.stop_ringing(call, [recipient])
    stop_reasons = set(call.recipients.values_list("stop_reason", flat=True))
    if "" not in stop_reasons:
        has_decline = CancelReason.DECLINED in stop_reasons
        close_call(call, CancelReason.DECLINED if has_decline else CancelReason.MISSED)


def hang_up_panel(call: Call) -> None:
    # The second pass runs only if an accept won the race against the first.
    while call.status in LIVE_STATUSES:
        close_call(call, CancelReason.VISITOR_LEFT)


def end_session_calls(session_id: UUID, **_: Any) -> None:
    for call in list_live_calls().filter(answered_session_id=session_id):
        close_call(call, CancelReason.ACCESS_ENDED)


def end_membership_calls(membership: Membership) -> None:
    for call in list_live_calls().filter(recipients__membership=membership):
        stop_recipient(call, call.recipients.get(membership=membership), CancelReason.ACCESS_ENDED)
        if call.answered_by_id == membership.user_id:
            close_call(call, CancelReason.ACCESS_ENDED)
