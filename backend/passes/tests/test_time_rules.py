import pytest

from passes.tests.helpers import (
    get_entry_result,
    get_pass,
    get_relative_time,
    issue_pass,
    present_pass,
)

pytestmark = pytest.mark.usefixtures("fake_gateway")


@pytest.mark.parametrize(
    ("now", "expected_status", "expected_result"),
    [
        ("2027-02-01T09:59:59+00:00", "scheduled", "pass_not_started"),
        ("2027-02-01T10:00:00+00:00", "active", "ok"),
        ("2027-02-01T10:59:59+00:00", "active", "ok"),
        ("2027-02-01T11:00:00+00:00", "expired", "pass_expired"),
    ],
)
def test_status_follows_clock_without_any_job(
    holder, door, panel, time_machine, now, expected_status, expected_result
):
    time_machine.move_to("2027-02-01T00:00:00+00:00", tick=False)
    guest_pass = issue_pass(
        holder, [door], validFrom="2027-02-01T10:00:00Z", validTo="2027-02-01T11:00:00Z"
    )

    time_machine.move_to(now)

    assert get_pass(holder, guest_pass)["status"] == expected_status
    assert get_entry_result(panel, guest_pass) == expected_result


@pytest.mark.parametrize(("local_time", "expected"), [("23:58", "ok"), ("23:59", "pass_expired")])
def test_pass_set_from_paris_ends_at_2359_in_los_angeles(
    holder, building, door, panel, time_machine, local_time, expected
):
    building.timezone = "America/Los_Angeles"
    building.save()
    time_machine.move_to("2027-02-01T20:00:00+01:00")
    guest_pass = issue_pass(holder, [door], validTo="2027-02-02T08:59:00+01:00")

    time_machine.move_to(f"2027-02-01T{local_time}:00-08:00")

    assert get_entry_result(panel, guest_pass) == expected


def issue_weekly_pass(holder, door, time_machine, days, start_time, end_time):
    time_machine.move_to("2027-03-01T00:00:00-05:00")
    weekly = {"days": days, "startTime": start_time, "endTime": end_time}
    return issue_pass(holder, [door], validTo=get_relative_time(days=30), weekly=weekly)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-03-08T08:59:00-05:00", "pass_outside_hours"),
        ("2027-03-08T09:00:00-05:00", "ok"),
        ("2027-03-15T08:59:00-04:00", "pass_outside_hours"),
        ("2027-03-15T09:00:00-04:00", "ok"),
        ("2027-03-15T11:00:00-04:00", "pass_outside_hours"),
        ("2027-03-16T10:00:00-04:00", "pass_outside_hours"),
    ],
)
def test_monday_window_keeps_local_time_across_daylight_saving(
    holder, door, panel, time_machine, now, expected
):
    guest_pass = issue_weekly_pass(holder, door, time_machine, [1], "09:00", "11:00")

    time_machine.move_to(now)

    assert get_entry_result(panel, guest_pass) == expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-03-05T01:00:00-05:00", "pass_outside_hours"),
        ("2027-03-05T23:00:00-05:00", "ok"),
        ("2027-03-06T01:59:00-05:00", "ok"),
        ("2027-03-06T23:00:00-05:00", "pass_outside_hours"),
    ],
)
def test_friday_window_crosses_midnight(holder, door, panel, time_machine, now, expected):
    guest_pass = issue_weekly_pass(holder, door, time_machine, [5], "22:00", "02:00")

    time_machine.move_to(now)

    assert get_entry_result(panel, guest_pass) == expected


def test_refusal_outside_hours_names_next_opening(holder, door, panel, time_machine):
    guest_pass = issue_weekly_pass(holder, door, time_machine, [1], "09:00", "11:00")

    time_machine.move_to("2027-03-09T12:00:00-05:00")

    assert present_pass(panel, guest_pass)["opensAt"] == "2027-03-15T13:00:00Z"
