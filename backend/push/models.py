from django.db import models

from accounts.models import Locale, Platform, Session
from common.languages import Language
from common.models import UuidModel


class ApnsEnvironment(models.TextChoices):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class Device(UuidModel):
    """A phone that can ring. Without tokens it rings only while its event stream is open."""

    session = models.OneToOneField(Session, models.CASCADE, related_name="device")
    platform = models.CharField(max_length=7, choices=Platform)
    push_token = models.CharField(max_length=1024, blank=True)
    voip_token = models.CharField(max_length=1024, blank=True)
    apns_environment = models.CharField(
        max_length=10, choices=ApnsEnvironment, default=ApnsEnvironment.PRODUCTION
    )
    language = models.CharField(max_length=2, choices=Language, default=Language.EN)
    last_seen = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=[field], condition=~models.Q(**{field: ""}), name=f"{field}_unique"
            )
            for field in ("push_token", "voip_token")
        ]

    def get_language(self) -> str:
        locale = self.session.user.locale
        return self.language if locale == Locale.SYSTEM else locale
