from django.db import models
from django.utils import timezone

from accounts.models import User
from common.models import UuidModel
from properties.models import Property


class DeletionStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(UuidModel):
    # Null once the account is erased.
    user = models.OneToOneField(User, models.SET_NULL, null=True, related_name="+")
    # The properties whose managers see the request.
    properties = models.ManyToManyField(Property, related_name="+")
    requested_at = models.DateTimeField(default=timezone.now)
    status = models.CharField(max_length=7, choices=DeletionStatus, default=DeletionStatus.PENDING)
    completed_at = models.DateTimeField(null=True)
