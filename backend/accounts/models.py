from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from common.languages import Language
from common.models import UuidModel


class Locale(models.TextChoices):
    SYSTEM = "system"
    EN = "en"
    ES = "es"
    FR = "fr"


class Platform(models.TextChoices):
    IOS = "ios", "iOS"
    ANDROID = "android"


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, email: str, password: str | None = None, **fields: object) -> "User":
        user = self.model(email=normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField("e-mail", unique=True)
    display_name = models.CharField("name", max_length=60, blank=True)
    locale = models.CharField(max_length=6, choices=Locale, default=Locale.SYSTEM)
    # The language that a phone last reported, or else that of the invitation.
    system_language = models.CharField(max_length=2, choices=Language, default=Language.EN)
    is_active = models.BooleanField(default=True)
    # Django's name for console access. On-site staff are memberships with the staff role.
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(email=Lower("email")), name="email_lowercase")
        ]

    def get_language(self) -> str:
        return self.system_language if self.locale == Locale.SYSTEM else self.locale

    def get_short_name(self) -> str:
        return self.display_name or self.email.partition("@")[0]


class Session(UuidModel):
    """One signed-in phone. Deleting the row revokes its token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=80, blank=True)
    platform = models.CharField(max_length=7, choices=Platform, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_seen_at = models.DateTimeField(default=timezone.now)


class SignInCode(UuidModel):
    user = models.OneToOneField(User, models.CASCADE)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
