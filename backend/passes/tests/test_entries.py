from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from passes.tests.helpers import (
    get_entry_result,
    get_pass,
    get_relative_time,
    issue_pass,
    list_history,
    present_pass,
    revoke_pass,
)
from testing import factories
from testing.concurrency import run_simultaneously

pytestmark = pytest.mark.usefixtures("fake_gateway")


@pytest.mark.parametrize("kind", ["pass", "pin"])
def test_entry_opens_door_and_is_in_history(holder, door, panel, fake_gateway, kind):
    guest_pass = issue_pass(holder, [door], kind=kind)

    assert get_entry_result(panel, guest_pass) == "ok"

    [entry] = list_history(holder)
    assert (entry["type"], entry["result"], entry["passLabel"]) == (kind, "ok", "Dog walker")
    assert fake_gateway.pulsed_entrance_ids == [str(door.id)]


def test_third_entry_of_pin_with_two_uses_is_denied(holder, door, panel):
    pin = issue_pass(holder, [door], kind="pin", maxUses=2)

    results = [get_entry_result(panel, pin) for _ in range(3)]

    assert results == ["ok", "ok", "pass_used_up"]
    assert (get_pass(holder, pin)["status"], get_pass(holder, pin)["uses"]) == ("used_up", 2)


def test_revoked_pass_is_denied(holder, door, panel, fake_gateway):
    guest_pass = issue_pass(holder, [door])
    revoke_pass(holder, guest_pass)

    assert get_entry_result(panel, guest_pass) == "pass_revoked"
    assert fake_gateway.pulsed_entrance_ids == []


@pytest.mark.parametrize("kind", ["pass", "pin"])
def test_twenty_simultaneous_entries_on_last_use_admit_one(holder, door, panel, fake_gateway, kind):
    guest_pass = issue_pass(holder, [door], kind=kind, maxUses=2)
    present_pass(panel, guest_pass)

    results = run_simultaneously([partial(get_entry_result, panel, guest_pass)] * 20)

    assert Counter(results) == {"ok": 1, "pass_used_up": 19}
    assert len(fake_gateway.pulsed_entrance_ids) == 2


def test_entry_while_entrance_is_offline_costs_no_use(holder, door, panel):
    guest_pass = issue_pass(holder, [door], maxUses=1)
    door.online_until = get_relative_time(seconds=-1)
    door.save()

    assert present_pass(panel, guest_pass)["result"] == "offline"
    assert get_pass(holder, guest_pass)["uses"] == 0


@pytest.mark.parametrize(
    ("outcome", "expected_uses"), [("relay_error", 0), ("expired", 0), (None, 0), ("unknown", 1)]
)
def test_failed_unlock_costs_a_use_unless_certainly_no_pulse(
    holder, door, panel, fake_gateway, request, outcome, expected_uses
):
    guest_pass = issue_pass(holder, [door], maxUses=1)
    fake_gateway.outcome = outcome
    if outcome is None:
        request.getfixturevalue("short_unlock_timeout")

    assert present_pass(panel, guest_pass)["result"] != "ok"
    assert get_pass(holder, guest_pass)["uses"] == expected_uses


@pytest.mark.parametrize("max_uses", [1, None])
def test_simultaneous_entries_with_one_key_open_once(holder, door, panel, fake_gateway, max_uses):
    guest_pass = issue_pass(holder, [door], maxUses=max_uses)

    results = run_simultaneously([partial(get_entry_result, panel, guest_pass, key=uuid4())] * 4)

    assert results == ["ok"] * 4
    assert len(fake_gateway.pulsed_entrance_ids) == 1


def test_pass_for_another_entrance_is_denied(holder, gate, panel):
    assert get_entry_result(panel, issue_pass(holder, [gate])) == "pass_wrong_entrance"


def test_pass_of_another_property_is_unknown(outsider, panel):
    guest_pass = factories.create_pass(outsider.membership)

    assert get_entry_result(panel, {"kind": "pass", "code": guest_pass.code}) == "pass_unknown"


def test_pin_in_qr_code_is_unknown(holder, door, panel):
    pin = issue_pass(holder, [door], kind="pin")

    assert get_entry_result(panel, {**pin, "kind": "pass"}) == "pass_unknown"


def test_pass_stops_when_creator_loses_grant(member, door, panel):
    guest_pass = issue_pass(member, [door])
    member.membership.grants.all().delete()

    assert get_entry_result(panel, guest_pass) == "not_granted"


def test_kept_pass_of_removed_member_uses_grant_of_holder(holder, member, door, panel):
    guest_pass = issue_pass(member, [door])
    holder.delete(f"/household/{member.membership.id}?revokePasses=false")

    assert get_entry_result(panel, guest_pass) == "ok"


def test_repeated_refusal_is_one_history_row_every_two_minutes(holder, gate, panel, time_machine):
    guest_pass = issue_pass(holder, [gate])

    for second_count in (0, 50, 50, 50):
        time_machine.move_to(get_relative_time(seconds=second_count))
        present_pass(panel, guest_pass)

    assert [entry["messageKey"] for entry in list_history(holder)] == ["pass_wrong_entrance"] * 2


def test_creator_is_notified_once_of_a_use(holder, door, panel, list_holder_pushes):
    guest_pass, key = issue_pass(holder, [door]), uuid4()

    present_pass(panel, guest_pass, key=key)
    present_pass(panel, guest_pass, key=key)

    [push] = list_holder_pushes()
    assert (push["title"], push["isSilent"]) == ("Pass used · Dog walker", "false")
    assert push["path"] == f"/passes/{guest_pass['id']}"


def test_use_notification_is_silent_under_do_not_disturb(holder, door, panel, list_holder_pushes):
    holder.membership.dnd_enabled = True
    holder.membership.save()

    present_pass(panel, issue_pass(holder, [door]))

    assert list_holder_pushes()[0]["isSilent"] == "true"


def test_refusal_sends_no_use_notification(holder, gate, panel, list_holder_pushes):
    present_pass(panel, issue_pass(holder, [gate]))

    assert list_holder_pushes() == []


def test_rate_limit_on_pins_does_not_block_qr_pass(holder, door, panel, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "entry_panel": "1/minute"}
    wrong_pin = {"kind": "pin", "code": "482913"}
    present_pass(panel, wrong_pin)

    assert present_pass(panel, wrong_pin)["error"]["code"] == "rate_limited"
    assert get_entry_result(panel, issue_pass(holder, [door])) == "ok"
