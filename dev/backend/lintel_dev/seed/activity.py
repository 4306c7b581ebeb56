"""A household's passes and its last weeks of history."""

import random
from datetime import datetime, time, timedelta
from typing import Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from calls.models import (
    RING_DURATION,
    Call,
    CallStatus,
    CancelReason,
    ReplyPreset,
    VisitorMessage,
    VisitorMessagePreset,
)
from common.errors import ErrorCode
from entrances.models import CommandOutcome, Entrance, UnlockEvent, UnlockResult, UnlockSource
from lintel_dev.seed.snapshots import draw_snapshot
from passes.models import Pass, PassKind
from properties.models import Tenancy

DAY = timedelta(days=1)
HOUR = timedelta(hours=1)


class ActivityWriter:
    def __init__(self, tenancy: Tenancy) -> None:
        self.tenancy = tenancy
        self.property = tenancy.unit.property
        self.members = list(tenancy.memberships.active().order_by("created_at"))
        granted = self.property.entrances.filter(grants__membership=self.members[0])
        self.entrances = list(granted.order_by("created_at"))
        self.main_entrance = self.entrances[0]
        self.random = random.Random(tenancy.unit.name)
        self.now = timezone.now().astimezone(self.property.get_zone())

    def write_history(self, day_count: int) -> None:
        for day_index in range(day_count):
            midnight = self.now.replace(hour=0, minute=0) - day_index * DAY
            for hour, write_entry in [
                (8, self.write_app_unlock),
                (11, self.write_call),
                (18, self.write_app_unlock),
            ]:
                at = midnight + (hour + self.random.uniform(0, 3)) * HOUR
                if at < self.now - HOUR:
                    write_entry(at)
        self.write_answered_call(self.now - 0.4 * HOUR)

    def write_passes(self) -> None:
        this_hour = self.now.replace(minute=0, second=0, microsecond=0)
        today = this_hour.replace(hour=0)
        guest = self.create_pass("Mom and Dad", PassKind.PASS, this_hour - DAY, 6 * DAY)
        self.write_pass_use(guest, self.now - 20 * HOUR)
        self.write_pass_use(guest, self.now - 2.3 * HOUR)
        dog_walker_pass = self.create_pass(
            "Dog walker", PassKind.PIN, today - 6 * DAY, 30 * DAY, max_uses=20
        )
        for day_count in (1, 3, 5):
            self.write_pass_use(dog_walker_pass, today - day_count * DAY + 13.2 * HOUR)
        self.create_pass(
            "Ana, cleaning",
            PassKind.PIN,
            today,
            60 * DAY,
            weekly_days=[2, 5],
            weekly_start_time=time(9),
            weekly_end_time=time(13),
        )
        self.create_pass("Dinner guests", PassKind.PASS, today + 3 * DAY + 18 * HOUR, 5 * HOUR)
        plumber_pass = self.create_pass(
            "Plumber", PassKind.PIN, today - 4 * DAY + 9 * HOUR, 4 * HOUR
        )
        self.write_pass_use(plumber_pass, plumber_pass.valid_from + 0.6 * HOUR)
        self.write_pass_use(
            plumber_pass, plumber_pass.valid_to + 1.1 * HOUR, ErrorCode.PASS_EXPIRED
        )
        self.create_pass(
            "Movers", PassKind.PASS, today - 9 * DAY, 14 * DAY, revoked_at=today - 7 * DAY
        )

    def create_pass(
        self, label: str, kind: PassKind, valid_from: datetime, duration: timedelta, **fields: Any
    ) -> Pass:
        is_pin = kind == PassKind.PIN
        guest_pass = self.tenancy.passes.create(
            property=self.property,
            membership=self.members[0],
            label=label,
            kind=kind,
            code=str(self.random.randint(200_000, 899_999)) if is_pin else uuid4().hex,
            guest_token=uuid4().hex,
            valid_from=valid_from,
            valid_to=valid_from + duration,
            created_at=min(valid_from, self.now) - HOUR,
            **fields,
        )
        guest_pass.entrances.set(
            entrance for entrance in self.entrances if entrance.has_camera and entrance.has_keypad
        )
        return guest_pass

    def create_unlock(self, entrance: Entrance, at: datetime, **fields: Any) -> UnlockEvent:
        if "result" not in fields:
            fields.update(result=UnlockResult.OK, outcome=CommandOutcome.PULSED, pulse_id=uuid4())
        return UnlockEvent.objects.create(
            property=self.property,
            entrance=entrance,
            tenancy=self.tenancy,
            at=at,
            deadline=at + timedelta(seconds=8),
            **fields,
        )

    def write_pass_use(self, guest_pass: Pass, at: datetime, denial_code: str = "") -> None:
        denial = {"result": UnlockResult.DENIED, "denial_code": denial_code} if denial_code else {}
        event = self.create_unlock(self.main_entrance, at, source=guest_pass.kind, **denial)
        guest_pass.uses.create(entrance=self.main_entrance, unlock_event=event, at=at)

    def write_app_unlock(self, at: datetime) -> None:
        failure = {"result": UnlockResult.TIMEOUT} if self.random.random() < 0.05 else {}
        user = self.random.choice(self.members).user
        entrance = self.random.choice(self.entrances)
        self.create_unlock(entrance, at, source=UnlockSource.APP, user=user, **failure)

    def create_call(self, at: datetime, has_parcel: bool, **fields: Any) -> Call:
        snapshot = draw_snapshot(self.random.getrandbits(32), has_parcel)
        return Call.objects.create(
            property=self.property,
            entrance=self.main_entrance,
            unit=self.tenancy.unit,
            tenancy=self.tenancy,
            started_at=at,
            deadline=at + RING_DURATION,
            snapshot=ContentFile(snapshot, name=f"{uuid4()}.jpg"),
            **fields,
        )

    def write_call(self, at: datetime) -> None:
        if self.random.random() < 0.6:
            self.write_answered_call(at)
            return
        call = self.create_call(
            at,
            has_parcel=True,
            status=CallStatus.MISSED,
            end_reason=CancelReason.MISSED,
            ended_at=at + RING_DURATION,
        )
        if self.random.random() < 0.5:
            VisitorMessage.objects.create(call=call, preset=VisitorMessagePreset.DELIVERY_LEFT)

    def write_answered_call(self, at: datetime) -> None:
        user = self.random.choice(self.members).user
        ended_at = at + timedelta(seconds=self.random.randint(20, 95))
        has_parcel = self.random.random() < 0.3
        call = self.create_call(
            at,
            has_parcel,
            status=CallStatus.ENDED,
            end_reason=CancelReason.ENDED,
            answered_by=user,
            answered_at=at + timedelta(seconds=6),
            ended_at=ended_at,
        )
        if has_parcel:
            call.replies.create(author=user, preset=ReplyPreset.LEAVE_AT_DOOR, created_at=ended_at)
        else:
            unlock_time = ended_at - timedelta(seconds=4)
            self.create_unlock(self.main_entrance, unlock_time, source=UnlockSource.CALL, user=user)
