from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.utils import timezone

from history.models import HistoryEntry
from passes.models import PassUse
from privacy.tasks import purge_expired_history
from properties.models import Property
from testing.factories import create_pass
from testing.history import create_call, create_unlock_event


def get_past_time(days):
    return timezone.now() - timedelta(days=days)


@pytest.mark.parametrize(
    ("retention_days", "age_days", "expected_count"), [(90, 89, 2), (90, 91, 0), (30, 31, 0)]
)
def test_history_is_purged_after_retention(holder, door, retention_days, age_days, expected_count):
    Property.objects.update(retention_days=retention_days)
    create_call(holder.membership, door, get_past_time(age_days))
    create_unlock_event(holder.membership, door, get_past_time(age_days))

    purge_expired_history()

    assert HistoryEntry.objects.count() == expected_count


def test_purge_deletes_snapshot_file(holder, door, tmp_path):
    call = create_call(holder.membership, door, get_past_time(91))
    call.snapshot.save("visitor.jpg", ContentFile(b"image"))

    purge_expired_history()

    assert list(tmp_path.rglob("*.jpg")) == []


def test_purge_keeps_use_count_of_live_pass(holder, door):
    Property.objects.update(retention_days=7)
    guest_pass = create_pass(holder.membership, [door])
    for result in ("ok", "denied"):
        event = create_unlock_event(holder.membership, door, get_past_time(8), "pass", result)
        PassUse.objects.create(guest_pass=guest_pass, entrance=door, unlock_event=event)

    purge_expired_history()

    assert guest_pass.uses.counted().count() == 1
