"""The defence against PIN guessing. docs/passes.md derives its bound."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from common.errors import ErrorCode
from common.tasks import enqueue_mail
from entrances.models import Entrance
from passes.models import FailedPinEntry, KeypadAlert, Pass, PassKind
from passes.notifications import build_keypad_alert_mail
from passes.selectors import annotate_status, count_live_pins, list_active_keypad_alerts
from properties.models import Property

ALLOWANCE_PERIOD = timedelta(hours=24)
ALLOWANCE_DIVIDEND = 5000
MAX_ALLOWANCE = 50
ALERT_DURATION = timedelta(hours=24)
PAUSE_WINDOW = timedelta(minutes=30)
MAX_FAILURES_PER_WINDOW = 5


@dataclass(frozen=True)
class CodeRefusal:
    code: ErrorCode
    paused_until: datetime | None = None


def compute_allowance(live_pin_count: int) -> int:
    return min(MAX_ALLOWANCE, ALLOWANCE_DIVIDEND // max(1, live_pin_count))


def list_recent_failures(property_id: UUID) -> QuerySet[FailedPinEntry]:
    cutoff = timezone.now() - ALLOWANCE_PERIOD
    return FailedPinEntry.objects.filter(property=property_id, at__gt=cutoff)


def list_window_ends(property_id: UUID) -> list[datetime]:
    """Returns the end of the current window, once for each failure in it."""
    failures = list_recent_failures(property_id).filter(window_ends_at__gt=timezone.now())
    return [failure.window_ends_at for failure in failures if failure.window_ends_at]


def start_alert(entrance: Entrance, failure_count: int) -> None:
    alert = KeypadAlert.objects.create(
        property=entrance.property,
        entrance=entrance,
        failure_count=failure_count,
        ends_at=timezone.now() + ALERT_DURATION,
    )
    for manager in entrance.property.managers.filter(is_active=True):
        build_mail = partial(build_keypad_alert_mail, alert, entrance)
        enqueue_mail(manager.email, manager.get_language(), build_mail)


def update_unit_requirement(entrance: Entrance) -> bool:
    """Starts an alert if the allowance is spent. Returns whether a PIN needs its unit."""
    property_id = entrance.property_id
    if list_active_keypad_alerts().filter(property=property_id).exists():
        return True
    failure_count = list_recent_failures(property_id).filter(window_ends_at=None).count()
    pins = Pass.objects.filter(property=property_id, kind=PassKind.PIN)
    # An index gives this upper bound of the live PINs. The exact count reads each PIN's uses.
    if failure_count < compute_allowance(pins.filter(valid_to__gt=timezone.now()).count()):
        return False
    allowance = compute_allowance(count_live_pins(pins))
    # An allowance of 0 always requires the unit, which is no reason for an alert.
    if failure_count >= max(1, allowance):
        start_alert(entrance, failure_count)
    return failure_count >= allowance


def record_failure(entrance: Entrance, ended_pass: Pass | None, is_unit_required: bool) -> None:
    """A PIN that has ended counts once a day, so that a guest's retries pause nothing."""
    property_id = entrance.property_id
    if ended_pass and list_recent_failures(property_id).filter(ended_pass=ended_pass).exists():
        return
    failure = FailedPinEntry(property_id=property_id, ended_pass=ended_pass)
    if is_unit_required:
        failure.window_ends_at = min(
            list_window_ends(property_id), default=failure.at + PAUSE_WINDOW
        )
    failure.save()
    update_unit_requirement(entrance)


def look_up_pin(entrance: Entrance, pin: str, unit_id: UUID | None) -> Pass | CodeRefusal:
    """Call it in a transaction. No reply depends on `pin` unless a failure would be counted."""
    # The lock makes simultaneous guesses, at any of the property's keypads, count one by one.
    Property.objects.select_for_update(no_key=True).get(id=entrance.property_id)
    passes = Pass.objects.filter(
        property=entrance.property_id, kind=PassKind.PIN, code=pin, code_released_at=None
    )
    is_unit_required = update_unit_requirement(entrance)
    if is_unit_required:
        window_ends = list_window_ends(entrance.property_id)
        if len(window_ends) >= MAX_FAILURES_PER_WINDOW:
            return CodeRefusal(ErrorCode.PIN_ENTRY_PAUSED, paused_until=window_ends[0])
        if unit_id is None:
            return CodeRefusal(ErrorCode.PIN_UNIT_REQUIRED)
        passes = passes.filter(tenancy__unit=unit_id)
    guest_pass = annotate_status(passes).first()
    if guest_pass is None or not guest_pass.is_live():
        record_failure(entrance, guest_pass, is_unit_required)
    return guest_pass or CodeRefusal(ErrorCode.PASS_UNKNOWN)
