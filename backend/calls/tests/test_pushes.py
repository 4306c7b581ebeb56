from datetime import timedelta

import pytest

from calls.models import Call
from calls.tasks import finalize_overdue_calls, send_ring_pushes
from properties.models import Membership
from push.messages import Rejected, Retry
from push.models import Device


@pytest.fixture(autouse=True)
def register_tokens(holder, member, push_sender):
    Device.objects.filter(session=holder.credential).update(push_token="android")
    Device.objects.filter(session=member.credential).update(
        platform="ios", push_token="alert", voip_token="voip", language="es"
    )


def list_types(push_sender, token):
    return [payload["type"] for payload in push_sender.list_payloads(token)]


def request_test_ring(phone):
    return phone.post("/devices/test-ring", {"membershipId": str(phone.membership.id)}).json()


def test_ring_is_pushed_to_each_platform(call_path, push_sender):
    assert list_types(push_sender, "android") == list_types(push_sender, "voip") == ["call_ring"]


def test_iphone_gets_door_notification_in_its_language(call_path, push_sender):
    assert [payload["title"] for payload in push_sender.list_payloads("alert")] == [
        "Hay alguien en la puerta"
    ]


def test_cancel_is_never_a_voip_push(call_path, holder, push_sender):
    holder.post(f"{call_path}/accept")

    assert list_types(push_sender, "voip") == ["call_ring"]


def test_android_gets_cancel_when_another_member_answers(call_path, member, push_sender):
    member.post(f"{call_path}/accept")

    cancel = push_sender.list_payloads("android")[-1]
    assert (cancel["type"], cancel["title"]) == ("call_cancel", "Answered by another member")


def test_winner_gets_no_cancel(call_path, holder, push_sender):
    holder.post(f"{call_path}/accept")

    assert list_types(push_sender, "android") == ["call_ring"]


def test_missed_call_notification_opens_its_history_entry(call_path, push_sender, time_machine):
    time_machine.shift(timedelta(seconds=45))

    finalize_overdue_calls()

    notification = push_sender.list_payloads("alert")[-1]
    assert notification["title"] == "Llamada perdida"
    assert notification["path"] == f"/history?entryId={Call.objects.get().id}"


def test_decline_url_declines_without_bearer_token(call_path, holder, anonymous, push_sender):
    anonymous.post(push_sender.list_payloads("android")[0]["declineUrl"])

    assert holder.get(call_path).json()["cancelReason"] == "declined"


def test_queued_ring_is_dropped_once_call_is_answered(call_path, holder, push_sender):
    holder.post(f"{call_path}/accept")
    push_sender.pushes.clear()

    send_ring_pushes(str(Call.objects.get().id))

    assert push_sender.pushes == []


def test_only_failed_ring_push_is_retried(start_call, push_sender):
    push_sender.results = [Retry("HTTP 503", 1)]

    start_call()

    tokens = [push.token for push in push_sender.pushes]
    assert tokens[3:] == tokens[:1]


def test_ring_push_is_not_retried_past_ring_deadline(start_call, push_sender):
    push_sender.results = [Retry("QUOTA_EXCEEDED", 60)]

    start_call()

    assert len(push_sender.pushes) == 3


def test_failed_delivery_leaves_call_ringing(start_call, push_sender):
    push_sender.results = [Rejected("Forbidden")] * 3

    assert start_call()["status"] == Call.objects.get().status == "ringing"


def test_test_ring_reaches_only_this_phone(holder, push_sender):
    result = request_test_ring(holder)

    [push] = push_sender.pushes
    assert (push.token, push.payload["callId"]) == ("android", result["callId"])
    assert not Call.objects.exists()


def test_test_ring_names_do_not_disturb(holder):
    Membership.objects.update(dnd_enabled=True)

    assert request_test_ring(holder)["blocker"] == "do_not_disturb"


def test_test_ring_names_missing_token(member):
    Device.objects.update(voip_token="")

    assert request_test_ring(member)["blocker"] == "no_push_token"


def test_test_ring_names_missing_server_keys(holder, settings):
    settings.FCM_SERVICE_ACCOUNT = {}

    assert request_test_ring(holder)["blocker"] == "push_not_configured"
