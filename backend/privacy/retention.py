from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from calls.models import Call
from entrances.models import UnlockEvent, build_no_pulse_filter
from passes.models import PassUse
from properties.models import Property

BATCH_SIZE = 500


def purge_calls(property: Property, cutoff: datetime) -> None:
    expired_calls = Call.objects.filter(property=property, started_at__lt=cutoff)
    while batch := list(expired_calls[:BATCH_SIZE]):
        # Files go first, so that a crash cannot leave a file that no row refers to.
        for call in batch:
            call.snapshot.delete(save=False)
        Call.objects.filter(id__in=[call.id for call in batch]).delete()


def purge_unlock_events(property: Property, cutoff: datetime) -> None:
    expired_events = UnlockEvent.objects.filter(property=property, at__lt=cutoff)
    while batch := list(expired_events.values_list("id", flat=True)[:BATCH_SIZE]):
        with transaction.atomic():
            # A use without an event counts, so those that do not count go with their event.
            uses = PassUse.objects.filter(unlock_event__in=batch)
            uses.filter(build_no_pulse_filter("unlock_event__")).delete()
            UnlockEvent.objects.filter(id__in=batch).delete()


def purge_property(property: Property) -> None:
    cutoff = timezone.now() - timedelta(days=property.retention_days)
    purge_calls(property, cutoff)
    purge_unlock_events(property, cutoff)
    property.passes.filter(valid_to__lt=cutoff, code_released_at__isnull=False).delete()
