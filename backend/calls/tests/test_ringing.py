from datetime import timedelta

import pytest

from calls.models import Call
from calls.tasks import finalize_overdue_calls
from properties.models import Membership
from push.models import Device
from testing.client import get_error
from testing.factories import create_membership, sign_in_phone


def test_call_rings_household_only(call_path, holder, member, neighbor, event_log):
    phones = (holder, member, neighbor)

    assert [len(event_log.list_events(phone, "call_ringing")) for phone in phones] == [1, 1, 0]


def test_member_in_do_not_disturb_is_not_rung(start_call, holder, member, event_log):
    Membership.objects.filter(user=member.user).update(dnd_enabled=True)

    start_call()

    assert event_log.list_events(member, "call_ringing") == []
    assert member.get("/calls/active").json() == []


def test_invitee_is_not_rung(start_call, unit, holder, event_log):
    invitee = sign_in_phone(create_membership(unit, role="household", status="invited").user)

    start_call()

    assert event_log.list_events(invitee, "call_ringing") == []


def test_call_is_missed_at_once_when_everyone_is_in_do_not_disturb(start_call, holder):
    Membership.objects.update(dnd_enabled=True)

    assert start_call()["status"] == "unavailable"
    assert holder.get("/history").json()["results"][0]["result"] == "missed"


def test_unit_without_device_is_unavailable(start_call, holder):
    Device.objects.all().delete()

    assert start_call()["status"] == "unavailable"


def test_vacant_unit_is_unavailable(start_call):
    assert start_call()["status"] == "unavailable"


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(44, "ringing"), (45, "missed")])
def test_read_enforces_ring_deadline(call_path, holder, time_machine, elapsed_seconds, expected):
    time_machine.shift(timedelta(seconds=elapsed_seconds))

    assert holder.get(call_path).json()["status"] == expected


def test_job_cancels_overdue_ring(call_path, holder, time_machine, list_cancel_reasons):
    time_machine.shift(timedelta(seconds=45))

    finalize_overdue_calls()

    assert list_cancel_reasons(holder) == ["missed"]


def test_visitor_cancel_stops_ringing(call_path, panel, holder, list_cancel_reasons):
    panel.post(f"/panel{call_path}/end")

    assert list_cancel_reasons(holder) == ["visitor_left"]


def test_new_call_ends_previous_call_of_panel(call_path, start_call, holder):
    new_call = start_call()

    assert [call["id"] for call in holder.get("/calls/active").json()] == [new_call["id"]]


def test_decline_stops_only_that_members_phones(call_path, holder, member, list_cancel_reasons):
    second_phone = sign_in_phone(holder.user)

    holder.post(f"{call_path}/decline")

    assert (list_cancel_reasons(second_phone), list_cancel_reasons(member)) == (["declined"], [])
    assert Call.objects.get().status == "ringing"


def test_panel_cannot_tell_decline_from_no_answer(call_path, panel, holder, member):
    holder.post(f"{call_path}/decline")
    member.post(f"{call_path}/decline")

    assert panel.get(f"/panel{call_path}").json()["status"] == "unanswered"


def test_seventh_call_in_a_minute_is_rate_limited(start_call, panel, unit):
    for _ in range(6):
        start_call()

    response = panel.post("/panel/calls", {"unitId": str(unit.id)})

    assert get_error(response) == (429, "rate_limited")
