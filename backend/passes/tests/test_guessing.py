from collections import Counter
from functools import partial

import pytest

from passes.guessing import compute_allowance
from passes.models import KeypadAlert
from passes.tests.helpers import (
    get_entry_result,
    get_relative_time,
    issue_pass,
    present_pass,
    revoke_pass,
)
from testing import factories
from testing.concurrency import run_simultaneously

pytestmark = pytest.mark.usefixtures("fake_gateway")

WRONG_PIN = {"kind": "pin", "code": "000000"}


@pytest.fixture(autouse=True)
def set_allowance_to_three(monkeypatch, time_machine):
    monkeypatch.setattr("passes.guessing.MAX_ALLOWANCE", 3)
    time_machine.move_to(get_relative_time(), tick=False)


@pytest.fixture
def pin(holder, door):
    return issue_pass(holder, [door], kind="pin", validTo=get_relative_time(days=7))


def guess_pins(panel, guess_count, **fields):
    return [get_entry_result(panel, WRONG_PIN, **fields) for _ in range(guess_count)]


def pause_keypads(panel, unit):
    guess_pins(panel, 3)
    guess_pins(panel, 5, unitId=unit.id)


@pytest.mark.parametrize(("pin_count", "expected"), [(0, 50), (300, 16), (3000, 1), (5001, 0)])
def test_allowance_shrinks_with_live_pin_count(monkeypatch, pin_count, expected):
    monkeypatch.undo()

    assert compute_allowance(pin_count) == expected


def test_every_keypad_asks_for_unit_past_allowance(panel, gate_panel, pin):
    assert guess_pins(panel, 3) == ["pass_unknown"] * 3

    assert get_entry_result(gate_panel, WRONG_PIN) == "pin_unit_required"
    assert get_entry_result(panel, pin) == "pin_unit_required"


def test_pin_then_opens_only_with_its_unit(panel, pin, unit, neighbor):
    guess_pins(panel, 3)

    assert (
        get_entry_result(panel, pin, unitId=neighbor.membership.tenancy.unit_id) == "pass_unknown"
    )
    assert get_entry_result(panel, pin, unitId=unit.id) == "ok"


def test_manager_is_mailed_once(panel, building, unit, mailoutbox):
    building.managers.add(factories.create_user("manager@example.com", locale="fr"))

    pause_keypads(panel, unit)

    [mail] = mailoutbox
    assert mail.to == ["manager@example.com"]
    assert "les claviers demandent" in mail.subject
    assert KeypadAlert.objects.get().failure_count == 3


def test_six_digits_open_again_after_24_hours(panel, pin, unit, time_machine):
    pause_keypads(panel, unit)

    time_machine.move_to(get_relative_time(hours=24))

    assert get_entry_result(panel, pin) == "ok"


def test_pause_lasts_for_rest_of_30_minutes(panel, pin, unit, time_machine):
    guess_pins(panel, 4, unitId=unit.id)
    time_machine.move_to(get_relative_time(minutes=20))
    guess_pins(panel, 4, unitId=unit.id)

    entry = present_pass(panel, pin, unitId=unit.id)
    assert (entry["messageKey"], entry["retryAfterSeconds"]) == ("pin_entry_paused", 600)
    time_machine.move_to(get_relative_time(minutes=10))
    assert get_entry_result(panel, pin, unitId=unit.id) == "ok"


def test_pause_does_not_block_qr_pass(holder, door, panel, unit):
    pause_keypads(panel, unit)

    assert get_entry_result(panel, issue_pass(holder, [door])) == "ok"


def test_pause_does_not_reveal_revoked_pin(holder, panel, pin, unit):
    revoke_pass(holder, pin)
    pause_keypads(panel, unit)

    assert present_pass(panel, pin, unitId=unit.id) == present_pass(
        panel, WRONG_PIN, unitId=unit.id
    )


def test_ended_pin_counts_once_however_often_it_is_typed(holder, panel, pin):
    revoke_pass(holder, pin)

    assert [get_entry_result(panel, pin) for _ in range(5)] == ["pass_revoked"] * 5
    assert guess_pins(panel, 3) == ["pass_unknown", "pass_unknown", "pin_unit_required"]


def test_correct_pin_does_not_reset_count(panel, pin):
    guess_pins(panel, 2)

    present_pass(panel, pin)

    assert guess_pins(panel, 2) == ["pass_unknown", "pin_unit_required"]


def test_unknown_qr_codes_do_not_count(panel, pin):
    for _ in range(4):
        present_pass(panel, {"kind": "pass", "code": "https://example.com/menu"})

    assert get_entry_result(panel, pin) == "ok"


def test_simultaneous_guesses_do_not_exceed_limits(panel, gate_panel, unit):
    guesses = [
        partial(get_entry_result, keypad, WRONG_PIN, unitId=unit.id)
        for keypad in (panel, gate_panel)
    ]

    results = run_simultaneously(guesses * 8)

    assert Counter(results) == {"pass_unknown": 3 + 5, "pin_entry_paused": 8}


def test_allowance_of_zero_requires_unit_without_alert(panel, pin, monkeypatch):
    monkeypatch.setattr("passes.guessing.ALLOWANCE_DIVIDEND", 0)

    assert get_entry_result(panel, pin) == "pin_unit_required"
    assert not KeypadAlert.objects.exists()
