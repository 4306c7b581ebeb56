from django.db import models
from django.utils import timezone

from accounts.models import User
from common.models import UuidModel
from entrances.models import Entrance, SiteDevice
from properties.models import Property


class Panel(SiteDevice):
    class Meta:
        proxy = True


class Gateway(SiteDevice):
    class Meta:
        proxy = True


class ChangeRecord(UuidModel):
    """A manager's change. People are foreign keys, so that deleting an account erases them."""

    property = models.ForeignKey(Property, models.CASCADE, related_name="+", db_index=False)
    manager = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    affected_user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    object_id = models.UUIDField(null=True, db_index=True)
    summary = models.TextField()
    detail = models.TextField(blank=True)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = "change"
        indexes = [models.Index(fields=["property", "-at"], name="change_property_history")]

    def __str__(self) -> str:
        return self.summary


class EntranceOutage(UuidModel):
    """Exists from the mail that reports an entrance offline until the one that reports it back."""

    entrance = models.OneToOneField(Entrance, models.CASCADE, related_name="outage")
