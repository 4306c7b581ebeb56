from datetime import timedelta

import pytest

from properties.models import Membership
from push.models import Device
from testing.client import get_error


@pytest.fixture
def message_path(call_path, time_machine):
    time_machine.shift(timedelta(seconds=45))
    return f"/panel{call_path}/message"


def test_reply_reaches_panel_while_call_keeps_ringing(call_path, panel, holder, event_log):
    holder.post(f"{call_path}/replies", {"preset": "on_my_way"})

    [event] = event_log.list_events(panel, "panel_call_updated")
    assert (event["call"]["status"], event["call"]["reply"]["preset"]) == ("ringing", "on_my_way")


def test_reply_appears_in_history_as_typed(call_path, holder, member):
    holder.post(f"{call_path}/replies", {"text": "<b>2 min</b> 🎉"})

    [entry] = member.get("/history").json()["results"]
    assert [reply["text"] for reply in entry["replies"]] == ["<b>2 min</b> 🎉"]


@pytest.mark.parametrize("body", [{}, {"text": "a" * 121}, {"text": "a", "preset": "on_my_way"}])
def test_invalid_reply_is_refused(call_path, holder, body):
    assert get_error(holder.post(f"{call_path}/replies", body)) == (400, "validation_error")


def test_loser_cannot_reply(call_path, holder, member):
    holder.post(f"{call_path}/accept")

    response = member.post(f"{call_path}/replies", {"text": "Hello"})

    assert get_error(response) == (409, "call_not_active")


def test_visitor_message_appears_in_history(message_path, panel, holder):
    panel.post(message_path, {"text": "Parcel at 4A"})

    [entry] = holder.get("/history").json()["results"]
    assert entry["visitorMessage"] == {"preset": None, "text": "Parcel at 4A"}


def test_visitor_message_is_silent_under_do_not_disturb(
    message_path, panel, holder, member, push_sender
):
    panel.get(message_path.removesuffix("/message"))
    Device.objects.filter(session=holder.credential).update(push_token="holder")
    Device.objects.filter(session=member.credential).update(push_token="member")
    Membership.objects.filter(user=member.user).update(dnd_enabled=True)

    panel.post(message_path, {"preset": "delivery_left"})

    silent_flags = {push.token: push.payload["isSilent"] for push in push_sender.pushes}
    assert silent_flags == {"holder": "false", "member": "true"}


def test_message_is_refused_while_ringing(call_path, panel):
    response = panel.post(f"/panel{call_path}/message", {"text": "Hello"})

    assert get_error(response) == (409, "message_not_allowed")


def test_second_message_is_refused(message_path, panel):
    panel.post(message_path, {"text": "First"})

    assert get_error(panel.post(message_path, {"text": "Second"})) == (409, "message_not_allowed")


def test_sixth_message_to_a_unit_in_an_hour_is_rate_limited(start_call, panel):
    paths = [f"/panel/calls/{start_call()['id']}/message" for _ in range(6)]

    statuses = [panel.post(path, {"preset": "will_return"}).status_code for path in paths]

    assert statuses == [204] * 5 + [429]
