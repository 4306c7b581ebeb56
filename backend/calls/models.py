from datetime import timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from common.models import UuidModel
from entrances.models import Entrance, SiteDevice
from properties.models import Membership, Property, Tenancy, Unit

RING_DURATION = timedelta(seconds=45)
MAX_CALL_DURATION = timedelta(minutes=10)


class CallStatus(models.TextChoices):
    RINGING = "ringing"
    ANSWERED = "answered"
    MISSED = "missed"
    DECLINED = "declined"
    ENDED = "ended"


LIVE_STATUSES = [CallStatus.RINGING, CallStatus.ANSWERED]


class CancelReason(models.TextChoices):
    """Why a call is over for one phone."""

    ANSWERED_ELSEWHERE = "answered_elsewhere"
    ANSWERED_ON_OTHER_DEVICE = "answered_on_other_device"
    DECLINED = "declined"
    MISSED = "missed"
    VISITOR_LEFT = "visitor_left"
    ENDED = "ended"
    TIME_LIMIT = "time_limit"
    ACCESS_ENDED = "access_ended"


class ReplyPreset(models.TextChoices):
    ON_MY_WAY = "on_my_way"
    LEAVE_AT_DOOR = "leave_at_door"
    COME_BACK_LATER = "come_back_later"


class VisitorMessagePreset(models.TextChoices):
    DELIVERY_LEFT = "delivery_left"
    WILL_RETURN = "will_return"
    PLEASE_CALL = "please_call"


class Call(UuidModel):
    property = models.ForeignKey(Property, models.CASCADE, related_name="+", db_index=False)
    entrance = models.ForeignKey(Entrance, models.PROTECT, related_name="+")
    panel = models.ForeignKey(SiteDevice, models.SET_NULL, null=True, related_name="+")
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="+")
    # Null for a call to a vacant unit.
    tenancy = models.ForeignKey(
        Tenancy, models.PROTECT, null=True, related_name="+", db_index=False
    )
    status = models.CharField(max_length=8, choices=CallStatus)
    end_reason = models.CharField(max_length=24, choices=CancelReason, blank=True)
    has_rung = models.BooleanField(default=True)
    started_at = models.DateTimeField(default=timezone.now)
    answered_at = models.DateTimeField(null=True)
    answered_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # Not a foreign key, because the call outlives the session.
    answered_session_id = models.UUIDField(null=True)
    ended_at = models.DateTimeField(null=True)
    # The ring deadline while the call rings, and the end of the time limit once it is answered.
    deadline = models.DateTimeField()
    snapshot = models.FileField(upload_to="snapshots/%Y/%m/%d", blank=True)

    # Set only by history.selectors.list_entries_with_details.
    reply_list: list["CallReply"]

    class Meta:
        indexes = [
            models.Index(fields=["tenancy", "-started_at", "-id"], name="call_tenancy_history"),
            models.Index(fields=["property", "-started_at", "-id"], name="call_property_history"),
            models.Index(
                fields=["deadline"], condition=Q(status__in=LIVE_STATUSES), name="call_live"
            ),
        ]


class CallRecipient(UuidModel):
    """A member whose phones the call rang."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="recipients", db_index=False)
    membership = models.ForeignKey(Membership, models.CASCADE, related_name="+")
    # Set when the ringing stopped for this member alone: declined or access_ended.
    stop_reason = models.CharField(max_length=24, choices=CancelReason, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["call", "membership"], name="recipient_unique")
        ]


class CallReply(UuidModel):
    """A resident's written reply to the visitor: a preset or text."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="replies")
    author = models.ForeignKey(User, models.CASCADE, related_name="+")
    preset = models.CharField(max_length=20, choices=ReplyPreset, blank=True)
    text = models.CharField(max_length=120, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["created_at"]


class VisitorMessage(UuidModel):
    """What a visitor left after an unanswered call: a preset or text."""

    call = models.OneToOneField(Call, models.CASCADE, related_name="visitor_message")
    preset = models.CharField(max_length=20, choices=VisitorMessagePreset, blank=True)
    text = models.CharField(max_length=200, blank=True)
