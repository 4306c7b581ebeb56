import time
from collections.abc import Callable, Iterable
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import translation

from common.jobs import enqueue_on_commit
from push.messages import Push, build_push
from push.models import Device
from push.tasks import deliver_pushes


@dataclass(frozen=True)
class Notification:
    kind: str
    title: str
    body: str
    # The app route that a tap opens.
    path: str
    is_silent: bool = False
    lifetime: timedelta = timedelta(hours=1)
    # A later notification with the same ID replaces this one.
    collapse_id: str = ""


def list_devices(user_ids: Iterable[UUID]) -> QuerySet[Device]:
    return Device.objects.filter(session__user__in=user_ids).select_related("session__user")


def build_notification_push(device: Device, notification: Notification) -> Push:
    payload = {
        "type": "message",
        "kind": notification.kind,
        "title": notification.title,
        "body": notification.body,
        "path": notification.path,
        "isSilent": str(notification.is_silent).lower(),
    }
    expires_at = time.time() + notification.lifetime.total_seconds()
    return build_push(device, payload, expires_at, notification.collapse_id)


def enqueue_pushes(pushes: Iterable[Push]) -> None:
    if push_fields := [asdict(push) for push in pushes if push.token]:
        enqueue_on_commit(deliver_pushes, push_fields)


def notify_users(user_ids: Iterable[UUID], build_notification: Callable[[], Notification]) -> None:
    """Notifies each of the users' phones. `build_notification` runs in that phone's language."""
    pushes = []
    for device in list_devices(user_ids):
        with translation.override(device.get_language()):
            pushes.append(build_notification_push(device, build_notification()))
    enqueue_pushes(pushes)
