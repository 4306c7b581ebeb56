from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from entrances.commands import time_out_command
from entrances.models import Entrance, UnlockEvent, UnlockResult
from entrances.status import announce_status_change


@shared_task
def finalize_overdue_unlocks() -> None:
    """Covers the unlocks whose waiting request died with its process."""
    overdue_unlocks = UnlockEvent.objects.filter(
        result=UnlockResult.PENDING, deadline__lte=timezone.now()
    )
    for event in overdue_unlocks:
        time_out_command(event)


@shared_task
def announce_offline_entrances() -> None:
    is_offline = Q(online_until__lte=timezone.now()) | Q(gateway=None)
    for entrance in Entrance.objects.filter(is_offline, is_announced_online=True):
        announce_status_change(entrance)
