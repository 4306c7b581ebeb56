from datetime import timedelta

import pytest

from calls.models import Call
from calls.selectors import get_phone_call
from calls.services import accept_call
from common.errors import ApiError
from entrances.grants import replace_grants
from households.removal import remove_member
from testing.client import get_error
from testing.concurrency import run_simultaneously
from testing.factories import sign_in_phone


def test_one_of_simultaneous_accepts_wins(call_path, holder, member):
    phones = [sign_in_phone(user) for user in (holder.user, member.user) * 3]

    responses = run_simultaneously(
        [lambda p=phone: p.post(f"{call_path}/accept") for phone in phones]
    )

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200] + [409] * 5
    assert Call.objects.get().answered_session_id == phones[statuses.index(200)].credential.id


def test_simultaneous_declines_decline_call(call_path, holder, member):
    run_simultaneously(
        [lambda p=phone: p.post(f"{call_path}/decline") for phone in (holder, member)]
    )

    assert Call.objects.get().status == "declined"


def test_accept_cancels_every_other_phone(call_path, holder, member, list_cancel_reasons):
    second_phone = sign_in_phone(holder.user)

    holder.post(f"{call_path}/accept")

    assert [list_cancel_reasons(phone) for phone in (holder, second_phone, member)] == [
        [],
        ["answered_on_other_device"],
        ["answered_elsewhere"],
    ]


def test_accept_names_winner_to_panel(call_path, panel, holder, event_log):
    holder.post(f"{call_path}/accept")

    [event] = event_log.list_events(panel, "panel_call_updated")
    assert event["call"]["answeredPeerId"] == str(holder.credential.id)


def test_winner_may_repeat_accept(call_path, holder):
    holder.post(f"{call_path}/accept")

    assert holder.post(f"{call_path}/accept").json()["cancelReason"] is None


def test_loser_is_told_why(call_path, holder, member):
    holder.post(f"{call_path}/accept")

    response = member.post(f"{call_path}/accept")

    assert get_error(response) == (409, "call_already_answered")
    assert response.json()["error"]["details"] == {"cancelReason": "answered_elsewhere"}


def test_accept_returns_409_after_ring_deadline(call_path, holder, time_machine):
    time_machine.shift(timedelta(seconds=45))

    assert get_error(holder.post(f"{call_path}/accept")) == (409, "call_ended")


def test_accept_returns_409_after_own_decline(call_path, holder):
    holder.post(f"{call_path}/decline")

    assert get_error(holder.post(f"{call_path}/accept")) == (409, "call_ended")


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(599, None), (600, "time_limit")])
def test_call_lasts_10_minutes(call_path, holder, time_machine, elapsed_seconds, expected):
    holder.post(f"{call_path}/accept")

    time_machine.shift(timedelta(seconds=elapsed_seconds))

    assert holder.get(call_path).json()["cancelReason"] == expected


def test_only_winner_can_end_call(call_path, holder, member):
    holder.post(f"{call_path}/accept")

    assert get_error(member.post(f"{call_path}/end")) == (409, "call_not_active")


def test_sign_out_of_winner_ends_call(call_path, panel, holder):
    holder.post(f"{call_path}/accept")

    holder.post("/auth/sign-out")

    assert panel.get(f"/panel{call_path}").json()["status"] == "ended"


def test_winner_unlocks_with_source_call(call_path, holder, fake_gateway):
    holder.post(f"{call_path}/accept")

    event = holder.post(f"{call_path}/unlock").json()

    assert (event["source"], event["result"]) == ("call", "ok")


def test_unlock_in_call_tells_panel(call_path, panel, holder, fake_gateway, event_log):
    holder.post(f"{call_path}/accept")

    holder.post(f"{call_path}/unlock")

    assert len(event_log.list_events(panel, "door_opened")) == 1


def test_member_who_did_not_answer_cannot_unlock(call_path, holder, member, fake_gateway):
    holder.post(f"{call_path}/accept")

    assert member.post(f"{call_path}/unlock").json()["messageKey"] == "call_not_active"


def test_winner_cannot_unlock_after_end(call_path, holder, fake_gateway):
    holder.post(f"{call_path}/accept")
    holder.post(f"{call_path}/end")

    assert holder.post(f"{call_path}/unlock").json()["messageKey"] == "call_not_active"


def test_winner_cannot_unlock_outside_grant(call_path, holder, fake_gateway):
    holder.post(f"{call_path}/accept")
    replace_grants(holder.membership, [])

    assert holder.post(f"{call_path}/unlock").json()["messageKey"] == "not_granted"


def test_accept_that_was_loaded_before_removal_does_not_win(call_path, member):
    stale_phone_call = get_phone_call(member.credential, Call.objects.get().id)
    remove_member(member.membership, should_revoke_passes=False)

    with pytest.raises(ApiError):
        accept_call(stale_phone_call)

    assert Call.objects.get().status == "ringing"
