import base64
import hashlib
import hmac
from uuid import uuid4

import pytest
from django.utils import timezone

from testing.client import get_error

OFFER = {"kind": "offer", "connectionId": str(uuid4()), "sdp": "v=0\r\n"}


@pytest.fixture
def room_path(call_path):
    return call_path.replace("/calls/", "/media/")


def list_signals(event_log, client):
    return [event["signal"] for event in event_log.list_events(client, "media_signal")]


def test_join_offers_no_ice_server_without_coturn(room_path, holder):
    assert holder.post(f"{room_path}/join").json()["iceServers"] == []


def test_join_issues_15_minute_coturn_credential(room_path, holder, settings):
    settings.TURN_URLS, settings.TURN_SECRET = ["turn:turn.example.com"], "secret"

    [server] = holder.post(f"{room_path}/join").json()["iceServers"]

    expected_username = f"{int(timezone.now().timestamp()) + 900}:{holder.credential.id}"
    expected_digest = hmac.new(b"secret", expected_username.encode(), hashlib.sha1).digest()
    assert server["username"] == expected_username
    assert base64.b64decode(server["credential"]) == expected_digest


def test_offer_reaches_panel_unchanged_with_senders_peer_id(room_path, panel, holder, event_log):
    holder.post(f"{room_path}/signals", {**OFFER, "peerId": str(uuid4())})

    [signal] = list_signals(event_log, panel)
    assert (signal["sdp"], signal["peerId"]) == ("v=0\r\n", str(holder.credential.id))


def test_panel_candidate_reaches_only_its_phone(room_path, panel, holder, member, event_log):
    candidate = {"candidate": "candidate:1", "sdpMid": "0", "sdpMLineIndex": 0}
    body = {"kind": "candidate", "connectionId": str(uuid4()), "candidate": candidate}

    panel.post(f"{room_path}/signals", {**body, "peerId": str(holder.credential.id)})

    assert [signal["candidate"] for signal in list_signals(event_log, holder)] == [candidate]
    assert list_signals(event_log, member) == []


def test_panel_cannot_signal_phone_outside_call(room_path, panel, neighbor):
    response = panel.post(f"{room_path}/signals", {**OFFER, "peerId": str(neighbor.credential.id)})

    assert get_error(response) == (404, "not_found")


def test_loser_cannot_signal(call_path, room_path, holder, member):
    holder.post(f"{call_path}/accept")

    assert get_error(member.post(f"{room_path}/signals", OFFER)) == (409, "call_not_active")


def test_oversized_sdp_is_refused(room_path, holder):
    response = holder.post(f"{room_path}/signals", {**OFFER, "sdp": "a" * 32_001})

    assert get_error(response) == (400, "validation_error")
