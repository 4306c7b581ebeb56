from datetime import datetime
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.models import UuidModel
from entrances.models import Entrance, UnlockEvent, build_no_pulse_filter
from passes.schedule import WeeklyWindow, find_opening_time
from properties.models import Membership, Property, Tenancy


class PassKind(models.TextChoices):
    PASS = "pass", "QR pass"
    PIN = "pin", "PIN"


class PassStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"
    USED_UP = "used_up"


LIVE_STATUSES = [PassStatus.SCHEDULED, PassStatus.ACTIVE]


class Pass(UuidModel):
    # Not stored. `selectors.annotate_status` derives them from the uses and the clock.
    status: str
    use_count: int

    property = models.ForeignKey(Property, models.CASCADE, related_name="passes")
    tenancy = models.ForeignKey(Tenancy, models.CASCADE, related_name="passes")
    # The creator's membership. Null after the creator's deletion.
    membership = models.ForeignKey(Membership, models.SET_NULL, null=True, related_name="passes")
    label = models.CharField(max_length=40, blank=True)
    kind = models.CharField(max_length=4, choices=PassKind)
    code = models.CharField(max_length=64)
    code_released_at = models.DateTimeField(null=True)
    guest_token = models.CharField(max_length=64, unique=True)
    entrances = models.ManyToManyField(Entrance, related_name="+")
    valid_from = models.DateTimeField()
    valid_to = models.DateTimeField()
    max_uses = models.PositiveSmallIntegerField(null=True)
    # ISO weekdays. Empty unless the pass is weekly.
    weekly_days = ArrayField(models.PositiveSmallIntegerField(), default=list)
    weekly_start_time = models.TimeField(null=True)
    weekly_end_time = models.TimeField(null=True)
    is_delivery = models.BooleanField(default=False)
    wallet_saved = models.BooleanField(default=False)
    revoked_at = models.DateTimeField(null=True)
    idempotency_key = models.CharField(max_length=73, unique=True, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "passes"
        indexes = [models.Index(fields=["property", "kind", "valid_to"], name="pass_live")]
        constraints = [
            models.UniqueConstraint(
                fields=["property", "code"],
                condition=Q(code_released_at=None),
                name="pass_code_unique",
            )
        ]

    def __str__(self) -> str:
        return self.label

    def is_live(self) -> bool:
        return self.status in LIVE_STATUSES

    def get_weekly_window(self) -> WeeklyWindow | None:
        if self.weekly_start_time is None or self.weekly_end_time is None:
            return None
        return WeeklyWindow(self.weekly_days, self.weekly_start_time, self.weekly_end_time)

    def find_opening_time(self, at: datetime) -> datetime | None:
        """Returns the first instant from `at` on that the pass's times allow, if any."""
        start = max(at, self.valid_from)
        zone = self.property.get_zone()
        return find_opening_time(start, self.valid_to, self.get_weekly_window(), zone)

    def is_supported_by(self, entrance: Entrance) -> bool:
        return entrance.has_keypad if self.kind == PassKind.PIN else entrance.has_camera


class PassUseQuerySet(models.QuerySet["PassUse"]):
    def counted(self) -> Self:
        """The entries that cost a use: all except those where the door certainly stayed shut."""
        return self.exclude(build_no_pulse_filter("unlock_event__"))


class PassUse(UuidModel):
    """An entry or a refused attempt with a known pass."""

    guest_pass = models.ForeignKey(Pass, models.CASCADE, related_name="uses", db_index=False)
    entrance = models.ForeignKey(Entrance, models.CASCADE, related_name="+")
    # Null once the retention purge has deleted the event. The use then still counts.
    unlock_event = models.OneToOneField(
        UnlockEvent, models.SET_NULL, null=True, related_name="pass_use"
    )
    # Equals the event's `at`, so that History pages through a pass's uses in one index.
    at = models.DateTimeField(default=timezone.now)

    objects = PassUseQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["guest_pass", "-at", "-unlock_event"], name="pass_use_history")
        ]


class GuestArrival(UuidModel):
    """A guest whose pass was refused only because of the time. The host may admit them."""

    guest_pass = models.ForeignKey(Pass, models.CASCADE, related_name="arrivals")
    entrance = models.ForeignKey(Entrance, models.CASCADE, related_name="+")
    host = models.ForeignKey(Membership, models.CASCADE, related_name="+")
    reason = models.CharField(max_length=40)
    at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    is_admitted = models.BooleanField(default=False)


class FailedPinEntry(UuidModel):
    """A keypad entry that matched no live PIN. The typed digits are not stored."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="+", db_index=False)
    # Set if the digits are those of a PIN that has ended.
    ended_pass = models.ForeignKey(Pass, models.SET_NULL, null=True, related_name="+")
    at = models.DateTimeField(default=timezone.now)
    # The end of the 30-minute window that counts this entry. Null unless the unit was required.
    window_ends_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["property", "at"], name="failed_pin_entry_recent")]


class KeypadAlert(UuidModel):
    """A period in which the property's keypads also ask for the unit."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="keypad_alerts")
    # Where the entry that started the alert was made.
    entrance = models.ForeignKey(Entrance, models.SET_NULL, null=True, related_name="+")
    failure_count = models.PositiveSmallIntegerField("wrong PINs")
    started_at = models.DateTimeField(default=timezone.now)
    ends_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Keypad alert at {self.property}"
