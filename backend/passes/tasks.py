from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from passes.arrivals import ARRIVAL_LIMIT_PERIOD
from passes.guessing import ALLOWANCE_PERIOD
from passes.models import FailedPinEntry, GuestArrival, Pass

CODE_RETENTION = timedelta(days=30)


@shared_task
def purge_expired_pass_data() -> None:
    """Releases the PIN and QR codes of ended passes, and deletes rows that no limit counts."""
    now = timezone.now()
    cutoff = now - CODE_RETENTION
    ended_passes = Pass.objects.filter(Q(valid_to__lte=cutoff) | Q(revoked_at__lte=cutoff))
    ended_passes.filter(code_released_at=None).update(code_released_at=now)
    FailedPinEntry.objects.filter(at__lte=now - ALLOWANCE_PERIOD).delete()
    GuestArrival.objects.filter(at__lte=now - ARRIVAL_LIMIT_PERIOD).delete()
