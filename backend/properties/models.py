from datetime import datetime
from typing import Self
from zoneinfo import ZoneInfo, available_timezones

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower
from django.utils import timezone

from accounts.models import User
from common.languages import Language
from common.models import UuidModel

LATITUDE_VALIDATORS = [MinValueValidator(-90), MaxValueValidator(90)]
LONGITUDE_VALIDATORS = [MinValueValidator(-180), MaxValueValidator(180)]


def validate_timezone(name: str) -> None:
    if name not in available_timezones():
        raise ValidationError("Enter a time zone name such as America/New_York.")


class Property(UuidModel):
    name = models.CharField(max_length=80)
    timezone = models.CharField("time zone", max_length=64, validators=[validate_timezone])
    lat = models.FloatField("latitude", validators=LATITUDE_VALIDATORS)
    lng = models.FloatField("longitude", validators=LONGITUDE_VALIDATORS)
    language = models.CharField(
        max_length=2,
        choices=Language,
        default=Language.EN,
        help_text="The language of invitations to people who are new to Lintel.",
    )
    retention_days = models.PositiveSmallIntegerField(
        "keep history for (days)",
        default=90,
        validators=[MinValueValidator(1), MaxValueValidator(730)],
    )
    managers = models.ManyToManyField(User, related_name="managed_properties", blank=True)

    class Meta:
        verbose_name_plural = "properties"

    def __str__(self) -> str:
        return self.name

    def get_zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class Unit(UuidModel):
    property = models.ForeignKey(Property, models.CASCADE, related_name="units")
    # This collation sorts 2B before 10A.
    name = models.CharField(max_length=40, db_collation="natural_order")
    is_front_desk = models.BooleanField(
        "front desk", default=False, help_text="The panel shows a button that calls this unit."
    )

    class Meta:
        indexes = [models.Index(fields=["property", "name"])]
        constraints = [
            models.UniqueConstraint(
                "property",
                Lower("name"),
                name="unit_name_unique",
                violation_error_message="This property already has a unit with this name.",
            ),
            models.UniqueConstraint(
                fields=["property"],
                condition=Q(is_front_desk=True),
                name="one_front_desk",
                violation_error_message="This property already has a front desk.",
            ),
        ]

    def __str__(self) -> str:
        return self.name


class Tenancy(UuidModel):
    """One household's stay in a unit. It owns the history and passes, which the next never sees."""

    unit = models.ForeignKey(Unit, models.CASCADE, related_name="tenancies")
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["unit"], condition=Q(ended_at=None), name="one_current_tenancy"
            )
        ]


class Role(models.TextChoices):
    HOLDER = "holder"
    HOUSEHOLD = "household"
    STAFF = "staff"


class MembershipStatus(models.TextChoices):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class MembershipQuerySet(models.QuerySet["Membership"]):
    def active(self) -> Self:
        return self.filter(status=MembershipStatus.ACTIVE)

    def not_removed(self) -> Self:
        return self.exclude(status=MembershipStatus.REMOVED)

    def active_or_pending(self) -> Self:
        is_pending = Q(status=MembershipStatus.INVITED, invite_expires_at__gt=timezone.now())
        return self.filter(Q(status=MembershipStatus.ACTIVE) | is_pending)

    def with_property(self) -> Self:
        return self.select_related("tenancy__unit__property")


class Membership(UuidModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="memberships")
    tenancy = models.ForeignKey(Tenancy, models.CASCADE, related_name="memberships")
    role = models.CharField(max_length=9, choices=Role)
    status = models.CharField(
        max_length=7, choices=MembershipStatus, default=MembershipStatus.INVITED
    )
    # The holder who sent the invitation. Null if a manager did.
    invited_by = models.ForeignKey(User, models.SET_NULL, null=True, blank=True, related_name="+")
    # The name that the inviting manager typed.
    invited_name = models.CharField(max_length=60, blank=True)
    invite_expires_at = models.DateTimeField(null=True, blank=True)
    show_name_on_panel = models.BooleanField(default=False)
    dnd_enabled = models.BooleanField(default=False)
    dnd_schedule_start = models.TimeField(null=True, blank=True)
    dnd_schedule_end = models.TimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = MembershipQuerySet.as_manager()

    # Set only by entrances.grants.annotate_grant.
    is_granted: bool

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tenancy", "user"], condition=~Q(status="removed"), name="one_membership"
            ),
            models.UniqueConstraint(
                fields=["tenancy"],
                condition=Q(role="holder") & ~Q(status="removed"),
                name="one_holder",
            ),
            models.CheckConstraint(
                condition=Q(dnd_schedule_start=None, dnd_schedule_end=None)
                | (
                    Q(dnd_schedule_start__isnull=False, dnd_schedule_end__isnull=False)
                    & ~Q(dnd_schedule_start=F("dnd_schedule_end"))
                ),
                name="dnd_schedule_valid",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_visible_name()} ({self.tenancy.unit})"

    def get_visible_name(self) -> str:
        """An account's own name stays private until its user accepts the invitation."""
        if self.status == MembershipStatus.ACTIVE:
            return self.user.get_short_name()
        return self.invited_name or self.user.email.partition("@")[0]

    def is_in_do_not_disturb(self, at: datetime, zone: ZoneInfo) -> bool:
        """The schedule includes its start, excludes its end and may cross midnight."""
        start, end = self.dnd_schedule_start, self.dnd_schedule_end
        if self.dnd_enabled or start is None or end is None:
            return self.dnd_enabled
        local_time = at.astimezone(zone).time()
        if start < end:
            return start <= local_time < end
        return local_time >= start or local_time < end
