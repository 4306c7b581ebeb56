"""What a call's row means to one phone and to the panel."""

from dataclasses import dataclass
from datetime import timedelta

from django.db.models import TextChoices
from django.utils import timezone

from accounts.models import Session
from calls.models import Call, CallRecipient, CallStatus, CancelReason

VISITOR_MESSAGE_WINDOW = timedelta(minutes=5)


class PanelCallStatus(TextChoices):
    RINGING = "ringing"
    ANSWERED = "answered"
    ENDED = "ended"
    UNANSWERED = "unanswered"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class PhoneCall:
    """A call as one signed-in phone of a rung member sees it."""

    call: Call
    recipient: CallRecipient
    session: Session

    def is_winner(self) -> bool:
        return self.call.answered_session_id == self.session.id

    def get_cancel_reason(self) -> str | None:
        """Returns None while this phone should ring, or is the winner of the active call."""
        if self.is_winner():
            return self.call.end_reason or None
        return get_ring_stop_reason(self.call, self.recipient)


def get_ring_stop_reason(call: Call, recipient: CallRecipient) -> str | None:
    """Returns why the recipient's phones, other than the winner, stopped ringing."""
    if recipient.stop_reason:
        return recipient.stop_reason
    if call.answered_at is None:
        return call.end_reason or None
    if call.answered_by_id == recipient.membership.user_id:
        return CancelReason.ANSWERED_ON_OTHER_DEVICE
    return CancelReason.ANSWERED_ELSEWHERE


def get_panel_status(call: Call) -> PanelCallStatus:
    """A visitor cannot tell declined from missed, nor Do Not Disturb from a vacant unit."""
    if not call.has_rung:
        return PanelCallStatus.UNAVAILABLE
    if call.status in (CallStatus.MISSED, CallStatus.DECLINED):
        return PanelCallStatus.UNANSWERED
    return PanelCallStatus(call.status)


def can_leave_message(call: Call) -> bool:
    if call.answered_at or call.ended_at is None:
        return False
    is_recent = timezone.now() < call.ended_at + VISITOR_MESSAGE_WINDOW
    return is_recent and not hasattr(call, "visitor_message")
