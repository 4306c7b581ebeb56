from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.models import UuidModel
from entrances.models import Entrance, UnlockEvent, build_stayed_shut_filter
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


class Pass(UuidModel):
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
        constraints = [
            models.UniqueConstraint(
                fields=["property", "code"],
                condition=Q(code_released_at=None),
                name="pass_code_unique",
            )
        ]

    def __str__(self) -> str:
        return self.label


class PassUseQuerySet(models.QuerySet["PassUse"]):
    def counted(self) -> Self:
        """The entries that cost a use: all except those where the door certainly stayed shut."""
        return self.exclude(build_stayed_shut_filter("unlock_event__"))


class PassUse(UuidModel):
    """An entry or a refused attempt with a known pass."""

    guest_pass = models.ForeignKey(Pass, models.CASCADE, related_name="uses")
    entrance = models.ForeignKey(Entrance, models.CASCADE, related_name="+")
    # Null once the retention purge has deleted the event. The use then still counts.
    unlock_event = models.OneToOneField(
        UnlockEvent, models.SET_NULL, null=True, related_name="pass_use"
    )
    at = models.DateTimeField(default=timezone.now)

    objects = PassUseQuerySet.as_manager()
