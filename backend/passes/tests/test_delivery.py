import pytest

from passes.tests.helpers import get_entry_result, get_pass, get_relative_time, present_pass
from testing.client import get_error

pytestmark = pytest.mark.usefixtures("fake_gateway")


@pytest.fixture(autouse=True)
def set_clock_to_afternoon(time_machine):
    time_machine.move_to("2027-02-01T15:00:00-05:00", tick=False)


def post_delivery(client):
    return client.post(
        "/passes/delivery", {"membershipId": client.membership.id, "label": "Parcel"}
    )


@pytest.fixture
def delivery(holder, gate):
    return post_delivery(holder).json()


def test_delivery_pass_is_pin_until_midnight_at_property(delivery):
    assert (delivery["kind"], delivery["isDelivery"]) == ("pin", True)
    assert delivery["validTo"] == "2027-02-02T05:00:00Z"


def test_delivery_pass_omits_entrance_without_keypad(holder, gate):
    gate.has_keypad = False
    gate.save()

    assert post_delivery(holder).json()["entranceNames"] == ["Lobby door"]


def test_delivery_pass_needs_a_keypad(holder, door):
    door.has_keypad = False
    door.save()

    assert get_error(post_delivery(holder)) == (400, "pass_entrance_unsupported")


def test_courier_opens_each_entrance_once(holder, delivery, gate_panel, panel):
    results = [
        get_entry_result(entry_panel, delivery)
        for entry_panel in (gate_panel, gate_panel, panel, panel)
    ]

    assert results == ["ok", "pass_used_up", "ok", "pass_used_up"]
    assert get_pass(holder, delivery)["status"] == "used_up"


@pytest.mark.parametrize(("second_count", "expected"), [(599, "ok"), (601, "pass_used_up")])
def test_visit_ends_ten_minutes_after_first_use(
    delivery, gate_panel, panel, time_machine, second_count, expected
):
    present_pass(gate_panel, delivery)

    time_machine.move_to(get_relative_time(seconds=second_count))

    assert get_entry_result(panel, delivery) == expected


def test_failed_entry_does_not_start_visit(delivery, panel, fake_gateway, time_machine):
    fake_gateway.outcome = "relay_error"
    present_pass(panel, delivery)
    fake_gateway.outcome = "pulsed"

    time_machine.move_to(get_relative_time(hours=1))

    assert get_entry_result(panel, delivery) == "ok"


def test_visit_that_starts_before_midnight_may_finish_after_it(
    delivery, gate_panel, panel, time_machine
):
    time_machine.move_to("2027-02-01T23:58:00-05:00", tick=False)
    get_entry_result(gate_panel, delivery)

    time_machine.move_to("2027-02-02T00:01:00-05:00", tick=False)

    assert get_entry_result(panel, delivery) == "ok"
