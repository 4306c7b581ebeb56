from dataclasses import asdict
from typing import Any

from celery import shared_task

from push.delivery import send_pushes
from push.messages import Push
from push.models import Device


@shared_task
def deliver_pushes(push_fields: list[dict[str, Any]], attempt_index: int = 0) -> None:
    pushes = [Push(**fields) for fields in push_fields]
    devices = Device.objects.filter(id__in=[push.device_id for push in pushes])
    registered_ids = {str(device_id) for device_id in devices.values_list("id", flat=True)}
    # A cancel must also reach a phone that was signed out while it rang.
    relevant_pushes = [
        push
        for push in pushes
        if push.device_id in registered_ids or push.payload["type"] == "call_cancel"
    ]
    for push, delay_seconds in send_pushes(relevant_pushes, attempt_index):
        deliver_pushes.apply_async(([asdict(push)], attempt_index + 1), countdown=delay_seconds)
