from celery import shared_task
from django.utils import timezone

from calls.models import RING_DURATION, CallStatus
from calls.pushes import build_ring_pushes
from calls.services import enforce_deadline, list_calls, list_live_calls
from push.delivery import send_pushes
from push.models import Device


@shared_task(expires=RING_DURATION.total_seconds())
def send_ring_pushes(call_id: str, token: str | None = None, attempt_index: int = 0) -> None:
    """Pushes to the phones that should still ring. A retry gives the one `token` that failed."""
    call = list_calls().filter(id=call_id, status=CallStatus.RINGING).first()
    if call is None:
        return
    user_ids = call.recipients.filter(stop_reason="").values("membership__user")
    devices = Device.objects.filter(session__user__in=user_ids).select_related("session__user")
    pushes = [
        push
        for device in devices
        for push in build_ring_pushes(call, device)
        if token in (None, push.token)
    ]
    for push, delay_seconds in send_pushes(pushes, attempt_index):
        arguments = (call_id, push.token, attempt_index + 1)
        send_ring_pushes.apply_async(arguments, countdown=delay_seconds)


@shared_task
def finalize_overdue_calls() -> None:
    for call in list_live_calls().filter(deadline__lte=timezone.now()):
        enforce_deadline(call)
