from django.db import models
from django.utils import timezone

from accounts.models import User
from calls.models import Call, CallStatus
from entrances.models import Entrance, UnlockEvent, UnlockResult
from passes.models import Pass
from properties.models import Property, Tenancy, Unit


class HistoryType(models.TextChoices):
    CALL = "call"
    UNLOCK = "unlock"
    PASS = "pass"
    PIN = "pin", "PIN"


class HistoryResult(models.TextChoices):
    OK = "ok", "Opened"
    DENIED = "denied"
    OFFLINE = "offline"
    TIMEOUT = "timeout", "No response"
    PENDING = "pending"
    RINGING = "ringing"
    ANSWERED = "answered"
    MISSED = "missed"
    DECLINED = "declined"


class HistoryEntry(models.Model):
    """A read-only database view over calls and unlock events. One of the two is set."""

    id = models.UUIDField(primary_key=True)
    # "call_started" for a call, and otherwise the UnlockSource.
    origin = models.CharField(max_length=12)
    at = models.DateTimeField()
    property = models.ForeignKey(Property, models.DO_NOTHING, related_name="+")
    tenancy = models.ForeignKey(Tenancy, models.DO_NOTHING, null=True, related_name="+")
    entrance = models.ForeignKey(Entrance, models.DO_NOTHING, related_name="+")
    call = models.ForeignKey(Call, models.DO_NOTHING, null=True, related_name="+")
    unlock_event = models.ForeignKey(UnlockEvent, models.DO_NOTHING, null=True, related_name="+")

    class Meta:
        managed = False
        db_table = "history_entry"
        verbose_name_plural = "history entries"

    def __str__(self) -> str:
        return f"{self.get_type().label} at {self.entrance}"

    def get_type(self) -> HistoryType:
        return next(type for type, origins in ORIGINS_BY_TYPE.items() if self.origin in origins)

    def get_unit(self) -> Unit:
        if self.call:
            return self.call.unit
        assert self.tenancy is not None
        return self.tenancy.unit

    def get_actor(self) -> User | None:
        """Returns the member who answered or unlocked."""
        if self.unlock_event:
            return self.unlock_event.user
        return self.call.answered_by if self.call else None

    def get_pass(self) -> Pass | None:
        pass_use = getattr(self.unlock_event, "pass_use", None)
        return pass_use.guest_pass if pass_use else None

    def get_result(self) -> HistoryResult:
        """Applies the deadlines, so the result does not depend on a job having run."""
        if self.unlock_event:
            event = self.unlock_event
            is_overdue = event.result == UnlockResult.PENDING and event.deadline <= timezone.now()
            return HistoryResult.TIMEOUT if is_overdue else HistoryResult(event.result)
        assert self.call is not None
        if self.call.answered_at:
            return HistoryResult.ANSWERED
        is_overdue = self.call.status == CallStatus.RINGING and self.call.deadline <= timezone.now()
        return HistoryResult.MISSED if is_overdue else HistoryResult(self.call.status)


ORIGINS_BY_TYPE = {
    HistoryType.CALL: ["call_started"],
    HistoryType.UNLOCK: ["app", "call"],
    HistoryType.PASS: ["pass"],
    HistoryType.PIN: ["pin"],
}
