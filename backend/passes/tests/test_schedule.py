from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import assume, given
from hypothesis import strategies as st

from passes.schedule import WeeklyWindow, find_opening_time, get_end_of_day

NEW_YORK = ZoneInfo("America/New_York")
ZONE_NAMES = ["America/New_York", "Europe/Paris", "America/Santiago", "Australia/Lord_Howe", "UTC"]
# The days on which those zones change their offset in 2027.
TRANSITION_DAYS = [(3, 14), (3, 28), (4, 4), (9, 5), (10, 3), (10, 31), (11, 7)]

zones = st.sampled_from(ZONE_NAMES).map(ZoneInfo)
minute_offsets = st.integers(-3 * 1440, 3 * 1440).map(lambda count: timedelta(minutes=count))
instants = st.builds(
    lambda day, offset: datetime(2027, *day, tzinfo=UTC) + offset,
    st.sampled_from(TRANSITION_DAYS),
    minute_offsets,
)
times = st.builds(time, st.integers(0, 23), st.integers(0, 59))
windows = st.builds(WeeklyWindow, st.sets(st.integers(1, 7), min_size=1), times, times).filter(
    lambda window: window.start_time != window.end_time
)


def is_open(window, at, zone):
    return find_opening_time(at, at + timedelta(days=90), window, zone) == at


@given(windows, instants, zones)
def test_window_follows_wall_clock_except_beside_a_transition(window, at, zone):
    margin = timedelta(hours=1)
    assume((at - margin).astimezone(zone).utcoffset() == (at + margin).astimezone(zone).utcoffset())
    local = at.astimezone(zone)
    minute_of_week = local.weekday() * 1440 + local.hour * 60 + local.minute
    start, end = (bound.hour * 60 + bound.minute for bound in (window.start_time, window.end_time))

    expected = any(
        (minute_of_week - (day - 1) * 1440 - start) % (7 * 1440) < (end - start) % 1440
        for day in window.days
    )

    assert is_open(window, at, zone) == expected


@given(windows, instants, zones, st.floats(0, 0.999))
def test_opening_time_is_the_first_open_instant(window, at, zone, fraction):
    opens_at = find_opening_time(at, at + timedelta(days=90), window, zone)

    assert is_open(window, opens_at, zone)
    assert opens_at == at or not is_open(window, at + (opens_at - at) * fraction, zone)


@given(st.none() | windows, instants, minute_offsets, zones)
def test_opening_time_is_inside_validity(window, start, duration, zone):
    opens_at = find_opening_time(start, start + duration, window, zone)

    assert opens_at is None or start <= opens_at < start + duration


@given(instants, zones)
def test_end_of_day_is_where_the_local_date_changes(at, zone):
    end, day = get_end_of_day(at, zone), at.astimezone(zone).date()

    assert (end - timedelta(seconds=1)).astimezone(zone).date() == day
    assert end.astimezone(zone).date() == day + timedelta(days=1)


def test_skipped_start_time_opens_one_hour_later():
    window, start = WeeklyWindow([7], time(2, 30), time(6)), datetime(2027, 3, 14, tzinfo=UTC)

    opens_at = find_opening_time(start, start + timedelta(days=1), window, NEW_YORK)

    assert opens_at == datetime(2027, 3, 14, 3, 30, tzinfo=NEW_YORK)


def test_window_stays_open_through_repeated_hour():
    window = WeeklyWindow([7], time(1, 30), time(3))

    assert is_open(window, datetime.fromisoformat("2027-11-07T01:15:00-05:00"), NEW_YORK)
