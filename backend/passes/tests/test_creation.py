from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from passes.codes import generate_pin, is_trivial_pin
from passes.models import Pass
from passes.tasks import purge_expired_pass_data
from passes.tests.helpers import MARKUP_LABEL, get_relative_time, issue_pass, post_pass, revoke_pass
from testing import factories
from testing.client import get_error
from testing.concurrency import run_simultaneously


def stub_generated_pins(monkeypatch, *pins):
    monkeypatch.setattr("passes.codes.generate_pin", iter(pins).__next__)


def create_pins(holder, pin_count):
    for index in range(pin_count):
        factories.create_pass(holder.membership, kind="pin", code=f"{index:06}")


def test_new_pin_has_six_digits_and_is_active(holder, door):
    pin = issue_pass(holder, [door], kind="pin", maxUses=2)

    assert pin["code"].isdigit()
    assert len(pin["code"]) == 6
    assert (pin["status"], pin["uses"], pin["maxUses"]) == ("active", 0, 2)
    assert pin["qrImageUrl"] is None


def test_label_is_stored_unchanged(holder, door):
    assert issue_pass(holder, [door], label=MARKUP_LABEL)["label"] == MARKUP_LABEL


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("label", "  "),
        ("label", "x" * 41),
        ("label", "a\x00b"),
        ("maxUses", 0),
        ("maxUses", 51),
        ("entranceIds", []),
        ("validTo", "tomorrow"),
    ],
)
def test_invalid_field_is_named_in_error(holder, door, field, value):
    response = post_pass(holder, [door], **{field: value})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["error"]["details"]["fields"]) == [field]


@pytest.mark.parametrize(
    "weekly",
    [
        {"days": [], "startTime": "09:00", "endTime": "11:00"},
        {"days": [8], "startTime": "09:00", "endTime": "11:00"},
        {"days": [1], "startTime": "09:00", "endTime": "09:00"},
    ],
)
def test_invalid_weekly_window_is_refused(holder, door, weekly):
    assert get_error(post_pass(holder, [door], weekly=weekly)) == (400, "validation_error")


def test_weekly_window_that_never_occurs_is_refused(holder, door, time_machine):
    time_machine.move_to("2027-01-12T15:00:00+00:00")
    monday_window = {"days": [1], "startTime": "09:00", "endTime": "11:00"}

    response = post_pass(holder, [door], validTo=get_relative_time(days=3), weekly=monday_window)

    assert get_error(response) == (400, "pass_window_invalid")


def test_exactly_90_days_is_accepted(holder, door):
    start = get_relative_time()

    response = post_pass(holder, [door], validFrom=start, validTo=start + timedelta(days=90))

    assert response.status_code == 201


def test_90_days_and_one_minute_is_refused(holder, door):
    start = get_relative_time()
    end = start + timedelta(days=90, minutes=1)

    response = post_pass(holder, [door], validFrom=start, validTo=end)

    assert get_error(response) == (400, "pass_window_too_long")


@pytest.mark.parametrize(("start_days", "end_days"), [(2, 1), (1, 1), (-2, -1), (367, 368)])
def test_reversed_empty_past_or_distant_window_is_refused(holder, door, start_days, end_days):
    now = get_relative_time()
    start, end = now + timedelta(days=start_days), now + timedelta(days=end_days)

    response = post_pass(holder, [door], validFrom=start, validTo=end)

    assert get_error(response) == (400, "pass_window_invalid")


def test_entrance_outside_grant_is_refused(holder, door, building):
    garage = factories.create_entrance(building, "Garage")

    assert get_error(post_pass(holder, [door, garage])) == (403, "not_granted")


@pytest.mark.parametrize(("kind", "hardware"), [("pin", "has_keypad"), ("pass", "has_camera")])
def test_entrance_without_hardware_for_kind_is_refused(holder, door, kind, hardware):
    setattr(door, hardware, False)
    door.save()

    assert get_error(post_pass(holder, [door], kind=kind)) == (400, "pass_entrance_unsupported")


def test_pass_for_membership_of_another_user_is_404(holder, neighbor, door):
    response = post_pass(holder, [door], membershipId=neighbor.membership.id)

    assert get_error(response) == (404, "not_found")


def test_simultaneous_requests_with_one_key_create_one_pass(holder, door):
    responses = run_simultaneously([partial(post_pass, holder, [door], key=uuid4())] * 4)

    assert {response.json()["id"] for response in responses} == {str(Pass.objects.get().id)}


def test_simultaneous_requests_stop_at_20_live_pins(holder, door):
    create_pins(holder, 19)

    responses = run_simultaneously([partial(post_pass, holder, [door], kind="pin")] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_revoked_pin_does_not_count_toward_limit(holder, door):
    create_pins(holder, 19)
    revoke_pass(holder, issue_pass(holder, [door], kind="pin"))

    assert post_pass(holder, [door], kind="pin").status_code == 201


def test_collision_with_scheduled_pin_is_regenerated(holder, neighbor, door, monkeypatch):
    stub_generated_pins(monkeypatch, "482913", "482913", "905172")
    issue_pass(
        neighbor,
        [door],
        kind="pin",
        validFrom=get_relative_time(days=1),
        validTo=get_relative_time(days=2),
    )

    assert issue_pass(holder, [door], kind="pin")["code"] == "905172"


@pytest.mark.parametrize(("day_count", "expected_code"), [(29, "905172"), (31, "482913")])
def test_pin_is_reused_only_30_days_after_its_end(
    holder, door, monkeypatch, time_machine, day_count, expected_code
):
    stub_generated_pins(monkeypatch, "482913", "482913", "905172")
    issue_pass(holder, [door], kind="pin")
    time_machine.move_to(get_relative_time(days=day_count))

    purge_expired_pass_data()

    assert issue_pass(holder, [door], kind="pin")["code"] == expected_code


def test_revoked_qr_code_is_released_after_30_days(holder, door, time_machine):
    revoke_pass(holder, issue_pass(holder, [door], validTo=get_relative_time(days=60)))
    time_machine.move_to(get_relative_time(days=31))

    purge_expired_pass_data()

    assert Pass.objects.get().code_released_at is not None


@pytest.mark.parametrize("pin", ["000000", "123456", "987654", "890123", "121212", "112233"])
def test_pattern_is_trivial(pin):
    assert is_trivial_pin(pin)


def test_generator_skips_trivial_pin_and_keeps_leading_zero(monkeypatch):
    numbers = iter([123456, 48291])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))

    assert generate_pin() == "048291"
