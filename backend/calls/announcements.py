"""Tells the panel and the phones that a call changed."""

from collections.abc import Iterable

from calls import serializers
from calls.models import Call, CallRecipient
from calls.pushes import build_cancel_pushes
from calls.state import get_ring_stop_reason
from common.events import Audience, Resource, publish_data_change, publish_event
from push.notifications import enqueue_pushes, list_devices


def list_ringing_recipients(call: Call) -> list[CallRecipient]:
    return list(call.recipients.filter(stop_reason="").select_related("membership"))


def announce_to_panel(call: Call) -> None:
    event = serializers.PanelCallUpdatedEventSerializer({"call": call})
    publish_event(Audience.CREDENTIAL, call.panel_id, event)


def announce_to_history(call: Call) -> None:
    publish_data_change(Audience.TENANCY, call.tenancy_id, Resource.HISTORY)


def stop_ringing(call: Call, recipients: Iterable[CallRecipient]) -> None:
    """Cancels the ring on all of the recipients' phones except the winner."""
    reason_by_user_id = {
        recipient.membership.user_id: reason
        for recipient in recipients
        if (reason := get_ring_stop_reason(call, recipient))
    }
    for user_id, reason in reason_by_user_id.items():
        event = serializers.CallCancelledEventSerializer({"call_id": call.id, "reason": reason})
        publish_event(Audience.USER, user_id, event, call.answered_session_id)
    enqueue_pushes(
        push
        for device in list_devices(reason_by_user_id)
        if device.session_id != call.answered_session_id
        for push in build_cancel_pushes(call, device, reason_by_user_id[device.session.user_id])
    )


def announce_end_to_winner(call: Call) -> None:
    fields = {"call_id": call.id, "reason": call.end_reason}
    event = serializers.CallCancelledEventSerializer(fields)
    publish_event(Audience.CREDENTIAL, call.answered_session_id, event)
