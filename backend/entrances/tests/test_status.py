from datetime import timedelta

import pytest
from django.utils import timezone

from entrances.pairing import revoke_site_device
from entrances.tasks import announce_offline_entrances
from testing.factories import pair_device


def send_heartbeat(gateway, door, is_reachable=True):
    body = {"entrances": [{"entranceId": str(door.id), "reachable": is_reachable}]}
    return gateway.post("/gateway/heartbeat", body)


def is_online(phone):
    return phone.get("/entrances").json()[0]["online"]


def list_announced_statuses(event_log):
    return [event["online"] for *_, event in event_log.entries if "online" in event]


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(29, True), (30, False)])
def test_heartbeat_lasts_30_seconds(holder, gateway, door, time_machine, elapsed_seconds, expected):
    time_machine.move_to(timezone.now(), tick=False)
    send_heartbeat(gateway, door)

    time_machine.shift(timedelta(seconds=elapsed_seconds))

    assert is_online(holder) is expected


def test_unreachable_relay_is_offline_at_once(holder, gateway, door):
    send_heartbeat(gateway, door, is_reachable=False)

    assert not is_online(holder)


def test_heartbeat_affects_only_own_entrances(building, holder, gateway, door):
    send_heartbeat(gateway, door, is_reachable=False)

    response = send_heartbeat(pair_device(building, "gateway"), door)

    assert (response.json()["entrances"], is_online(holder)) == ([], False)


def test_only_status_changes_are_announced(gateway, door, event_log):
    for is_reachable in (True, True, False, False, True):
        send_heartbeat(gateway, door, is_reachable)

    assert list_announced_statuses(event_log) == [True, False, True]


def test_silent_gateway_is_announced_offline(gateway, door, event_log, time_machine):
    send_heartbeat(gateway, door)
    time_machine.move_to(timezone.now() + timedelta(seconds=31))

    announce_offline_entrances()

    assert list_announced_statuses(event_log) == [True, False]


def test_revoked_gateway_takes_entrances_offline(holder, gateway):
    revoke_site_device(gateway.credential)

    assert not is_online(holder)
