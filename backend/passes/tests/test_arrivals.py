import pytest

from passes.tests.helpers import (
    build_key_header,
    get_pass,
    get_relative_time,
    issue_pass,
    present_pass,
    revoke_pass,
)
from testing.client import get_error

pytestmark = pytest.mark.usefixtures("fake_gateway")


@pytest.fixture
def early_pass(holder, door):
    return issue_pass(
        holder, [door], validFrom=get_relative_time(hours=3), validTo=get_relative_time(hours=4)
    )


@pytest.fixture
def admit_path(holder, panel, early_pass):
    present_pass(panel, early_pass)
    return f"/guest-arrivals/{list_arrivals(holder)[0]['id']}/admit"


def list_arrivals(client):
    return client.get("/guest-arrivals").json()


def test_creator_is_told_who_is_early_and_where(
    holder, panel, early_pass, event_log, list_holder_pushes, fake_gateway
):
    entry = present_pass(panel, early_pass)

    assert (entry["hostNotified"], entry["opensAt"]) == (True, early_pass["validFrom"])
    assert (
        event_log.list_events(holder, "guest_arrived")[0]["arrival"]["passId"] == early_pass["id"]
    )
    assert list_holder_pushes()[0]["title"] == "Dog walker is at Lobby door"
    assert fake_gateway.pulsed_entrance_ids == []


def test_creator_is_told_of_late_guest(holder, panel, early_pass, time_machine):
    time_machine.move_to(get_relative_time(hours=5))

    present_pass(panel, early_pass)

    assert [arrival["reason"] for arrival in list_arrivals(holder)] == ["pass_expired"]


def test_revoked_pass_notifies_nobody(holder, panel, early_pass, list_holder_pushes):
    revoke_pass(holder, early_pass)

    assert present_pass(panel, early_pass)["hostNotified"] is False
    assert list_holder_pushes() == []


def test_late_guest_at_wrong_entrance_notifies_nobody(gate_panel, early_pass, time_machine):
    time_machine.move_to(get_relative_time(hours=5))

    entry = present_pass(gate_panel, early_pass)

    assert (entry["messageKey"], entry["hostNotified"]) == ("pass_expired", False)


def test_expired_pass_that_is_used_up_notifies_nobody(holder, door, panel, time_machine):
    guest_pass = issue_pass(holder, [door], maxUses=1)
    present_pass(panel, guest_pass)
    time_machine.move_to(get_relative_time(hours=2))

    assert present_pass(panel, guest_pass)["hostNotified"] is False


def test_pass_of_removed_member_notifies_nobody(holder, member, door, panel, time_machine):
    guest_pass = issue_pass(member, [door])
    time_machine.move_to(get_relative_time(hours=2))
    holder.delete(f"/household/{member.membership.id}?revokePasses=true")

    assert present_pass(panel, guest_pass)["hostNotified"] is False


def test_repeated_attempt_notifies_once(panel, early_pass, list_holder_pushes):
    entries = [present_pass(panel, early_pass) for _ in range(3)]

    assert [entry["hostNotified"] for entry in entries] == [True] * 3
    assert len(list_holder_pushes()) == 1


def test_host_is_not_notified_after_three_ignored_arrivals(panel, early_pass, time_machine):
    notified = []
    for _ in range(4):
        notified.append(present_pass(panel, early_pass)["hostNotified"])
        time_machine.move_to(get_relative_time(minutes=3))

    assert notified == [True, True, True, False]


def test_admit_is_unlock_of_host_and_costs_no_use(holder, panel, early_pass, admit_path, event_log):
    event = holder.post(admit_path).json()

    assert (event["result"], event["source"], event["userId"]) == ("ok", "app", str(holder.user.id))
    assert len(event_log.list_events(panel, "door_opened")) == 1
    assert get_pass(holder, early_pass)["uses"] == 0
    assert list_arrivals(holder) == []


def test_repeated_admit_returns_first_result(holder, admit_path, fake_gateway):
    headers = build_key_header()

    events = [holder.post(admit_path, headers=headers).json() for _ in range(2)]

    assert events[0] == events[1]
    assert len(fake_gateway.pulsed_entrance_ids) == 1


def test_admit_after_two_minutes_is_refused(holder, admit_path, time_machine):
    time_machine.move_to(get_relative_time(minutes=2))

    assert get_error(holder.post(admit_path)) == (409, "arrival_expired")


def test_admit_after_revocation_is_refused(holder, early_pass, admit_path):
    revoke_pass(holder, early_pass)

    assert get_error(holder.post(admit_path)) == (409, "arrival_expired")


def test_admit_is_checked_against_grant(holder, admit_path):
    holder.membership.grants.all().delete()

    assert holder.post(admit_path).json()["messageKey"] == "not_granted"


def test_admit_by_another_member_is_404(member, admit_path):
    assert get_error(member.post(admit_path)) == (404, "not_found")


def test_arrival_stays_open_after_failed_unlock(holder, admit_path, fake_gateway):
    fake_gateway.outcome = "relay_error"

    holder.post(admit_path)

    assert len(list_arrivals(holder)) == 1
