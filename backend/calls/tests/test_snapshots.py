from datetime import timedelta

import pytest

from entrances.models import Entrance
from testing.client import get_error
from testing.images import encode_image


@pytest.fixture
def upload_snapshot(panel, call_path):
    path = f"/panel{call_path}/snapshot"
    return lambda content: panel.put(path, content, content_type="image/jpeg")


@pytest.fixture
def snapshot_url(call_path, holder):
    return holder.get(call_path).json()["snapshotUrl"]


def test_url_from_ring_serves_later_upload(snapshot_url, upload_snapshot, anonymous):
    upload_snapshot(encode_image())

    assert anonymous.get(snapshot_url, HTTP_ACCEPT="image/*").content == encode_image()


def test_upload_is_announced_to_ringing_phones(upload_snapshot, member, event_log):
    upload_snapshot(encode_image())

    assert len(event_log.list_events(member, "snapshot_uploaded")) == 1


def test_url_expires(snapshot_url, upload_snapshot, anonymous, time_machine):
    upload_snapshot(encode_image())
    time_machine.shift(timedelta(hours=2))

    assert anonymous.get(snapshot_url).status_code == 404


def test_url_with_changed_signature_is_404(snapshot_url, upload_snapshot, anonymous):
    upload_snapshot(encode_image())

    assert anonymous.get(f"{snapshot_url}x").status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"text", encode_image(format="PNG"), encode_image()[:300], encode_image((1921, 8))],
    ids=["text", "png", "truncated", "too_wide"],
)
def test_invalid_image_is_refused(upload_snapshot, content):
    assert get_error(upload_snapshot(content)) == (400, "invalid_image")


def test_entrance_without_camera_has_no_snapshot_url(call_path, holder):
    Entrance.objects.update(has_camera=False)

    assert holder.get(call_path).json()["snapshotUrl"] is None


def test_missing_file_is_404(snapshot_url, upload_snapshot, anonymous, tmp_path):
    upload_snapshot(encode_image())
    next(tmp_path.rglob("*.jpg")).unlink()

    assert anonymous.get(snapshot_url).status_code == 404
