"""Loads a call for the client that may see it, with its deadline enforced."""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import Session
from calls.models import LIVE_STATUSES, Call, CallRecipient
from calls.services import enforce_deadline, list_calls
from calls.state import PhoneCall
from entrances.models import SiteDevice
from properties.models import MembershipStatus


def list_recipients(session: Session) -> QuerySet[CallRecipient]:
    return CallRecipient.objects.filter(
        membership__user=session.user_id, membership__status=MembershipStatus.ACTIVE
    ).select_related("membership", "call__entrance", "call__property", "call__unit")


def load_phone_call(recipient: CallRecipient, session: Session) -> PhoneCall:
    enforce_deadline(recipient.call)
    return PhoneCall(recipient.call, recipient, session)


def get_phone_call(session: Session, call_id: UUID) -> PhoneCall:
    return load_phone_call(get_object_or_404(list_recipients(session), call=call_id), session)


def list_active_phone_calls(session: Session) -> list[PhoneCall]:
    recipients = list_recipients(session).filter(call__status__in=LIVE_STATUSES)
    phone_calls = [load_phone_call(row, session) for row in recipients.order_by("call__started_at")]
    return [phone_call for phone_call in phone_calls if phone_call.get_cancel_reason() is None]


def get_panel_call(panel: SiteDevice, call_id: UUID) -> Call:
    call = get_object_or_404(list_calls(), id=call_id, panel=panel)
    enforce_deadline(call)
    return call
