"""Decides whether a known pass opens an entrance now."""

from django.utils import timezone

from common.errors import ErrorCode
from entrances.grants import is_entrance_granted
from entrances.models import Entrance
from passes.models import Pass, PassStatus
from properties.models import Membership

TIME_REFUSALS = {ErrorCode.PASS_NOT_STARTED, ErrorCode.PASS_EXPIRED, ErrorCode.PASS_OUTSIDE_HOURS}


def list_refusals(guest_pass: Pass, entrance: Entrance, host: Membership | None) -> list[ErrorCode]:
    """Returns every reason to refuse, the one to tell the guest first. Empty if the pass opens."""
    now, status = timezone.now(), guest_pass.status
    is_listed = entrance in guest_pass.entrances.all() and guest_pass.is_supported_by(entrance)
    is_second_delivery_entry = (
        guest_pass.is_delivery and guest_pass.uses.counted().filter(entrance=entrance).exists()
    )
    conditions = {
        ErrorCode.PASS_REVOKED: status == PassStatus.REVOKED,
        ErrorCode.PASS_USED_UP: status == PassStatus.USED_UP or is_second_delivery_entry,
        ErrorCode.PASS_EXPIRED: status == PassStatus.EXPIRED,
        ErrorCode.PASS_WRONG_ENTRANCE: not is_listed,
        ErrorCode.NOT_GRANTED: host is None or not is_entrance_granted(host.id, entrance.id),
        ErrorCode.PASS_NOT_STARTED: status == PassStatus.SCHEDULED,
        ErrorCode.PASS_OUTSIDE_HOURS: guest_pass.find_opening_time(now) != now,
    }
    return [code for code, is_met in conditions.items() if is_met]
