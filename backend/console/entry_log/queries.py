"""Reads the entry log one page at a time, without a count or a sort of the whole log."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.db.models import F, Q, QuerySet

from calls.models import Call, CallStatus
from entrances.models import Entrance, UnlockEvent, UnlockResult
from history.models import ORIGINS_BY_TYPE, HistoryEntry, HistoryResult, HistoryType
from history.selectors import Cursor, list_sort_keys, load_page
from properties.models import Property, Unit

CALL_CONDITIONS_BY_RESULT: dict[str, Q] = {
    HistoryResult.ANSWERED: Q(answered_at__isnull=False),
    HistoryResult.MISSED: Q(status=CallStatus.MISSED),
    HistoryResult.DECLINED: Q(status=CallStatus.DECLINED),
}


@dataclass(frozen=True)
class EntryFilter:
    property: Property
    type: str = ""
    result: str = ""
    entrance: Entrance | None = None
    unit: Unit | None = None
    first_day: date | None = None
    last_day: date | None = None

    def get_day_start(self, day: date) -> datetime:
        return datetime.combine(day, time.min, self.property.get_zone())

    def build_shared_condition(self) -> Q:
        condition = Q(property=self.property)
        if self.entrance:
            condition &= Q(entrance=self.entrance)
        if self.first_day:
            condition &= Q(at__gte=self.get_day_start(self.first_day))
        if self.last_day:
            condition &= Q(at__lt=self.get_day_start(self.last_day + timedelta(days=1)))
        return condition

    def list_calls(self) -> QuerySet[Call]:
        if self.type not in ("", HistoryType.CALL) or self.result in UnlockResult.values:
            return Call.objects.annotate(at=F("started_at")).none()
        calls = Call.objects.annotate(at=F("started_at")).filter(self.build_shared_condition())
        if self.result:
            calls = calls.filter(CALL_CONDITIONS_BY_RESULT[self.result])
        return calls.filter(unit=self.unit) if self.unit else calls

    def list_unlock_events(self) -> QuerySet[UnlockEvent]:
        if self.type == HistoryType.CALL or self.result in CALL_CONDITIONS_BY_RESULT:
            return UnlockEvent.objects.none()
        events = UnlockEvent.objects.filter(self.build_shared_condition())
        if self.type:
            events = events.filter(source__in=ORIGINS_BY_TYPE[HistoryType(self.type)])
        if self.result:
            events = events.filter(result=self.result)
        if self.unit:
            events = events.filter(tenancy__in=list(self.unit.tenancies.all()))
        return events


def get_entry_page(
    entry_filter: EntryFilter, page_size: int, cursor: Cursor | None = None
) -> tuple[list[HistoryEntry], Cursor | None]:
    """Filters the two tables behind the view, which lacks the result and a call's unit."""
    tables = [entry_filter.list_calls(), entry_filter.list_unlock_events()]
    keys = [key for rows in tables for key in list_sort_keys(rows, cursor, page_size)]
    return load_page(keys, page_size)
