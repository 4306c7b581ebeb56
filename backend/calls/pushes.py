"""Builds the pushes that start and stop a phone's ringing."""

from dataclasses import replace

from django.utils import translation
from django.utils.translation import gettext as _

from accounts.models import Platform
from calls.links import build_decline_url, build_snapshot_url
from calls.models import RING_DURATION, Call, CancelReason
from push.messages import Push, build_push
from push.models import Device
from push.notifications import Notification, build_notification_push


def build_history_path(call: Call) -> str:
    return f"/history?entryId={call.id}"


def build_ring_push(call: Call, device: Device, is_test: bool = False) -> Push:
    has_snapshot = call.entrance.has_camera and not is_test
    payload = {
        "type": "call_ring",
        "callId": str(call.id),
        "entranceName": call.entrance.name,
        "propertyName": call.property.name,
        "unitName": call.unit.name,
        "hasCamera": str(has_snapshot).lower(),
        "ringDeadline": call.deadline.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        "snapshotUrl": build_snapshot_url(call) if has_snapshot else "",
        "declineUrl": "" if is_test else build_decline_url(call, device.session_id),
        "language": device.get_language(),
        "isTest": str(is_test).lower(),
    }
    is_voip = device.platform == Platform.IOS
    return build_push(device, payload, call.deadline.timestamp(), is_voip=is_voip)


def build_ring_pushes(call: Call, device: Device) -> list[Push]:
    """Android's call screen is itself a notification. An iPhone gets one beside its call."""
    if device.platform == Platform.ANDROID:
        return [build_ring_push(call, device)]
    with translation.override(device.get_language()):
        notification = Notification(
            kind="someone_at_door",
            title=_("Someone is at the door"),
            body=f"{call.entrance.name} · {call.property.name}",
            path="/call",
            is_silent=bool(device.voip_token),
            collapse_id=str(call.id),
        )
    alert = build_notification_push(device, notification)
    return [build_ring_push(call, device), replace(alert, expires_at=call.deadline.timestamp())]


def get_outcome_title(reason: str) -> str:
    if reason in (CancelReason.MISSED, CancelReason.VISITOR_LEFT):
        return _("Missed call")
    return _("Answered by another member") if reason == CancelReason.ANSWERED_ELSEWHERE else ""


def build_cancel_pushes(call: Call, device: Device, reason: str) -> list[Push]:
    """iOS forbids a cancel by VoIP push, so an iPhone gets only the outcome's notification."""
    with translation.override(device.get_language()):
        title = get_outcome_title(reason)
    body = f"{call.entrance.name} · {call.property.name}" if title else ""
    path = build_history_path(call)
    notification = Notification(
        "call_outcome", title, body, path, is_silent=True, collapse_id=str(call.id)
    )
    alert = build_notification_push(device, notification)
    if device.platform == Platform.IOS:
        return [alert] if title else []
    payload = {
        "type": "call_cancel",
        "callId": str(call.id),
        "reason": reason,
        "title": title,
        "body": body,
        "path": path,
    }
    expires_at = alert.expires_at if title else (call.started_at + RING_DURATION).timestamp()
    return [build_push(device, payload, expires_at)]
