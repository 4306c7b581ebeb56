"""The time rules of a pass. No database and no clock."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class WeeklyWindow:
    """Starts on each of the ISO weekdays `days`. An earlier `end_time` is on the next day."""

    days: Sequence[int]
    start_time: time
    end_time: time


def convert_to_utc(day: date, local_time: time, zone: ZoneInfo) -> datetime:
    """As in iCalendar, a repeated local time is its first occurrence and a skipped one is later."""
    return datetime.combine(day, local_time, zone).astimezone(UTC)


def get_end_of_day(at: datetime, zone: ZoneInfo) -> datetime:
    return convert_to_utc(at.astimezone(zone).date() + ONE_DAY, time(), zone)


def iterate_occurrences(
    window: WeeklyWindow, first_day: date, last_day: date, zone: ZoneInfo
) -> Iterator[tuple[datetime, datetime]]:
    for day in map(date.fromordinal, range(first_day.toordinal(), last_day.toordinal() + 1)):
        if day.isoweekday() in window.days:
            end_day = day if window.start_time < window.end_time else day + ONE_DAY
            yield (
                convert_to_utc(day, window.start_time, zone),
                convert_to_utc(end_day, window.end_time, zone),
            )


def find_opening_time(
    start: datetime, end: datetime, window: WeeklyWindow | None, zone: ZoneInfo
) -> datetime | None:
    """Returns the first instant in [`start`, `end`) that is inside `window`, if any."""
    if window is None:
        return start if start < end else None
    # The previous day's occurrence may cross midnight.
    first_day, last_day = start.astimezone(zone).date() - ONE_DAY, end.astimezone(zone).date()
    for opens_at, closes_at in iterate_occurrences(window, first_day, last_day, zone):
        if max(opens_at, start) < min(closes_at, end):
            return max(opens_at, start)
    return None
