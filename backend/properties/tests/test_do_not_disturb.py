from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from properties.models import Membership

NEW_YORK = ZoneInfo("America/New_York")
instants = st.datetimes(datetime(2027, 1, 1), datetime(2030, 1, 1), timezones=st.just(UTC))  # noqa: DTZ001
zones = st.sampled_from(["America/New_York", "Europe/Paris", "Australia/Lord_Howe"]).map(ZoneInfo)


def build_membership(start, end, is_enabled=False):
    return Membership(dnd_enabled=is_enabled, dnd_schedule_start=start, dnd_schedule_end=end)


@pytest.mark.parametrize(
    ("utc_time", "expected"),
    [
        ("2027-01-10T02:59", False),  # 21:59
        ("2027-01-10T03:00", True),  # 22:00
        ("2027-01-10T07:00", True),  # 02:00
        ("2027-01-10T11:59", True),  # 06:59
        ("2027-01-10T12:00", False),  # 07:00
        ("2027-03-14T10:59", True),  # 06:59 on the day that daylight saving starts
        ("2027-03-14T11:00", False),
        ("2027-11-07T11:59", True),  # 06:59 on the day that it ends
        ("2027-11-07T12:00", False),
    ],
)
def test_night_schedule_follows_property_clock(utc_time, expected):
    at = datetime.fromisoformat(utc_time).replace(tzinfo=UTC)

    assert build_membership(time(22), time(7)).is_in_do_not_disturb(at, NEW_YORK) is expected


@given(instants, zones, st.times(), st.times())
def test_schedule_and_its_reverse_cover_each_instant_once(at, zone, start, end):
    assume(start != end)

    is_in_schedule = build_membership(start, end).is_in_do_not_disturb(at, zone)
    is_in_reversed_schedule = build_membership(end, start).is_in_do_not_disturb(at, zone)

    assert is_in_schedule != is_in_reversed_schedule


@given(instants, zones, st.integers(1, 23 * 60))
def test_schedule_applies_at_its_start(at, zone, duration_minutes):
    local_start = at.astimezone(zone)
    local_end = local_start + timedelta(minutes=duration_minutes)

    assert build_membership(local_start.time(), local_end.time()).is_in_do_not_disturb(at, zone)


@given(instants, zones, st.times(), st.times())
def test_manual_switch_applies_at_any_time(at, zone, start, end):
    assert build_membership(start, end, is_enabled=True).is_in_do_not_disturb(at, zone)
