from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from common.redis import get_redis
from entrances.commands import build_result_key
from entrances.models import UnlockEvent, UnlockSource, build_no_pulse_filter
from entrances.tasks import finalize_overdue_unlocks
from entrances.unlocks import start_unlock, wait_for_report
from testing.client import get_error
from testing.concurrency import run_simultaneously
from testing.factories import pair_device


def start_command(holder, door):
    return start_unlock(
        entrance=door,
        tenancy_id=holder.membership.tenancy_id,
        user_id=holder.user.id,
        source=UnlockSource.APP,
        denial_code=None,
        idempotency_key=str(uuid4()),
    )


@pytest.fixture
def command(holder, door, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return start_command(holder, door)


def post_claim(gateway, command):
    return gateway.post(f"/gateway/commands/{command.id}/claim")


def post_result(gateway, command, outcome="pulsed"):
    return gateway.post(f"/gateway/commands/{command.id}/result", {"outcome": outcome})


def get_result(command):
    return UnlockEvent.objects.get(id=command.id).result


def test_claim_gives_remaining_time(gateway, command, time_machine):
    time_machine.shift(timedelta(seconds=3))

    assert post_claim(gateway, command).json()["remainingMs"] == 5000


def test_one_of_simultaneous_claims_succeeds(gateway, command):
    responses = run_simultaneously([lambda: post_claim(gateway, command)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_gateway_that_reconnects_in_time_finds_command(gateway, command):
    assert [item["commandId"] for item in gateway.get("/gateway/commands").json()] == [
        str(command.id)
    ]


def test_gateway_that_reconnects_after_deadline_cannot_pulse(gateway, command, time_machine):
    time_machine.shift(timedelta(seconds=8))

    assert gateway.get("/gateway/commands").json() == []
    assert get_error(post_claim(gateway, command)) == (409, "command_expired")


def test_another_gateway_cannot_claim(building, command):
    assert get_error(post_claim(pair_device(building, "gateway"), command)) == (404, "not_found")


def test_report_without_claim_is_refused(gateway, command):
    assert get_error(post_result(gateway, command)) == (409, "command_expired")


def test_job_times_out_abandoned_command(command, time_machine):
    time_machine.shift(timedelta(seconds=8))

    finalize_overdue_unlocks()

    assert get_result(command) == "timeout"


def test_late_report_corrects_timeout(gateway, command, time_machine):
    post_claim(gateway, command)
    time_machine.shift(timedelta(seconds=9))
    finalize_overdue_unlocks()

    post_result(gateway, command)

    assert get_result(command) == "ok"


def test_second_report_changes_nothing(gateway, command):
    post_claim(gateway, command)
    post_result(gateway, command)

    post_result(gateway, command, "relay_error")

    assert get_result(command) == "ok"


def test_repeated_report_wakes_request_that_first_report_missed(gateway, command):
    post_claim(gateway, command)
    post_result(gateway, command)
    get_redis().delete(build_result_key(command.id))

    post_result(gateway, command, "relay_error")

    assert wait_for_report(command) == "ok"


@given(st.lists(st.sampled_from(["claim", "report", "finalize", "wait"]), max_size=8))
def test_command_is_claimed_once_and_only_before_deadline(
    holder, door, gateway, time_machine, steps
):
    time_machine.move_to(timezone.now(), tick=False)
    command = start_command(holder, door)
    claim_times = []

    for step in steps:
        if step == "claim" and post_claim(gateway, command).status_code == 200:
            claim_times.append(timezone.now())
        elif step == "report":
            post_result(gateway, command)
        elif step == "finalize":
            finalize_overdue_unlocks()
        elif step == "wait":
            time_machine.shift(timedelta(seconds=4))

    is_marked_no_pulse = UnlockEvent.objects.filter(build_no_pulse_filter(), id=command.id).exists()
    assert len(claim_times) <= 1
    assert all(time < command.deadline for time in claim_times)
    assert not (claim_times and is_marked_no_pulse)
    assert claim_times or get_result(command) != "ok"
