from typing import Self

from django.db import models
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from accounts.models import User
from common.errors import ErrorCode
from common.models import UuidModel
from properties.models import (
    LATITUDE_VALIDATORS,
    LONGITUDE_VALIDATORS,
    Membership,
    MembershipStatus,
    Property,
    Role,
    Tenancy,
)


class EntranceType(models.TextChoices):
    GATE = "gate"
    DOOR = "door"
    GARAGE = "garage"
    ELEVATOR = "elevator"


class Entrance(UuidModel):
    property = models.ForeignKey(Property, models.CASCADE, related_name="entrances")
    name = models.CharField(max_length=60)
    type = models.CharField(max_length=8, choices=EntranceType, default=EntranceType.DOOR)
    has_camera = models.BooleanField(default=True)
    has_keypad = models.BooleanField(default=True)
    is_default = models.BooleanField("granted to new residents", default=True)
    lat = models.FloatField("latitude", null=True, blank=True, validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", null=True, blank=True, validators=LONGITUDE_VALIDATORS)
    gateway = models.ForeignKey(
        "SiteDevice", models.SET_NULL, null=True, blank=True, related_name="driven_entrances"
    )
    # Null until the gateway first reports the relay reachable. In the past while offline.
    online_until = models.DateTimeField(null=True, editable=False)
    # The status that was last published to phones.
    is_announced_online = models.BooleanField(default=False, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["property", "name"], name="entrance_name_unique")
        ]

    def __str__(self) -> str:
        return self.name

    def is_online(self) -> bool:
        if self.gateway_id is None or self.online_until is None:
            return False
        return timezone.now() < self.online_until


class AccessGrantQuerySet(models.QuerySet["AccessGrant"]):
    def effective(self) -> Self:
        """The grants that open an entrance now. A household member's need the holder's too."""
        holder_grants = AccessGrant.objects.filter(
            entrance=OuterRef("entrance"),
            membership__tenancy=OuterRef("membership__tenancy"),
            membership__role=Role.HOLDER,
            membership__status__in=[MembershipStatus.ACTIVE, MembershipStatus.INVITED],
        )
        return self.filter(
            Q(membership__role__in=[Role.HOLDER, Role.STAFF]) | Exists(holder_grants),
            membership__status=MembershipStatus.ACTIVE,
        )


class AccessGrant(UuidModel):
    membership = models.ForeignKey(Membership, models.CASCADE, related_name="grants")
    entrance = models.ForeignKey(Entrance, models.CASCADE, related_name="grants")

    objects = AccessGrantQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "entrance"], name="grant_unique")
        ]


class SiteDeviceKind(models.TextChoices):
    PANEL = "panel"
    GATEWAY = "gateway"


class SiteDevice(UuidModel):
    """A panel at one entrance, or a gateway that drives the relays of several."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="site_devices")
    kind = models.CharField(max_length=7, choices=SiteDeviceKind)
    name = models.CharField(max_length=60)
    entrance = models.ForeignKey(
        Entrance, models.CASCADE, null=True, blank=True, related_name="panels"
    )
    # Null while the device is unpaired or revoked.
    token_hash = models.CharField(max_length=64, unique=True, null=True, editable=False)
    pairing_code_hash = models.CharField(max_length=64, unique=True, null=True, editable=False)
    pairing_expires_at = models.DateTimeField(null=True, editable=False)
    paired_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(kind="panel", entrance__isnull=False)
                | Q(kind="gateway", entrance=None),
                name="only_panel_has_entrance",
                violation_error_message="A panel needs an entrance, and a gateway has none.",
            )
        ]

    def __str__(self) -> str:
        return self.name


class UnlockSource(models.TextChoices):
    APP = "app"
    CALL = "call"
    PASS = "pass"
    PIN = "pin", "PIN"


class UnlockResult(models.TextChoices):
    OK = "ok"
    DENIED = "denied"
    OFFLINE = "offline"
    TIMEOUT = "timeout"
    PENDING = "pending"


class CommandOutcome(models.TextChoices):
    PULSED = "pulsed"
    RELAY_ERROR = "relay_error"
    EXPIRED = "expired"
    UNKNOWN = "unknown"


class UnlockEvent(UuidModel):
    """An attempt to open an entrance. With a gateway, the row is also that gateway's command."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="+", db_index=False)
    entrance = models.ForeignKey(Entrance, models.PROTECT, related_name="+")
    tenancy = models.ForeignKey(Tenancy, models.PROTECT, related_name="+", db_index=False)
    # Null for a guest, and after the user's deletion.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    source = models.CharField(max_length=4, choices=UnlockSource)
    result = models.CharField(max_length=7, choices=UnlockResult)
    denial_code = models.CharField(max_length=40, blank=True)
    at = models.DateTimeField(default=timezone.now)
    idempotency_key = models.CharField(max_length=73, unique=True, null=True)

    gateway = models.ForeignKey(
        SiteDevice, models.SET_NULL, null=True, related_name="+", db_index=False
    )
    deadline = models.DateTimeField()
    claimed_at = models.DateTimeField(null=True)
    outcome = models.CharField(max_length=11, choices=CommandOutcome, blank=True)
    # Commands that the gateway merged share one pulse ID.
    pulse_id = models.UUIDField(null=True)

    class Meta:
        indexes = [
            # There is no (tenancy, at) index. The planner would prefer it for a source that is
            # common elsewhere, and then read all of a tenancy's rows that have another source.
            models.Index(fields=["tenancy", "source", "-at", "-id"], name="unlock_source_history"),
            models.Index(fields=["property", "-at", "-id"], name="unlock_property_history"),
            models.Index(fields=["deadline"], condition=Q(result="pending"), name="unlock_pending"),
        ]

    def get_message_key(self) -> str | None:
        message_keys: dict[str, str] = {
            UnlockResult.DENIED: self.denial_code,
            UnlockResult.OFFLINE: ErrorCode.ENTRANCE_OFFLINE,
            UnlockResult.TIMEOUT: ErrorCode.ENTRANCE_TIMEOUT,
        }
        return message_keys.get(self.result)


def build_no_pulse_filter(prefix: str = "") -> Q:
    """Matches the unlock events, reached through `prefix`, that certainly caused no pulse."""
    is_refused = Q(**{f"{prefix}result__in": [UnlockResult.DENIED, UnlockResult.OFFLINE]})
    return is_refused | Q(**{f"{prefix}outcome": CommandOutcome.EXPIRED})
