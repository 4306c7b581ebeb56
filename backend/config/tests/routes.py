"""Every API operation, with a request that its owner may make and that request's query count."""

import json
import re
from dataclasses import dataclass
from typing import Any

from testing.images import encode_image


@dataclass(frozen=True)
class Route:
    """`<name>` in the path or body stands for that entry of the `ids` fixture."""

    scope: str
    method: str
    path: str
    query_count: int
    body: Any = None
    # The status for a valid client of another unit or property. It is a success only where the
    # route names no object, so that the client gets its own data.
    foreign_status: int = 404
    # Paths that the owner posts to first.
    setup_paths: tuple[str, ...] = ()

    def __str__(self):
        return f"{self.method} {self.path}"

    def send_request(self, client, ids):
        path = fill_ids(self.path, ids)
        if isinstance(self.body, bytes):
            return client.generic(self.method, path, self.body, "image/jpeg")
        body = fill_ids(json.dumps(self.body), ids) if self.body else ""
        return client.generic(self.method, path, body, "application/json")


def fill_ids(text, ids):
    return re.sub(r"<(\w+)>", lambda match: str(ids[match[1]]), text)


MEMBERSHIP = {"membershipId": "<membership>"}
DEVICE = {"platform": "ios", "pushToken": None, "language": "en"}
DND = {**MEMBERSHIP, "enabled": True, "scheduleStart": None, "scheduleEnd": None}
SIGNAL = {"kind": "offer", "connectionId": "<call>", "sdp": "v=0"}
DELIVERY = {**MEMBERSHIP, "label": "Parcel", "entranceIds": ["<door>"]}
PASS = {**DELIVERY, "kind": "pass", "validFrom": "<valid_from>", "validTo": "<valid_to>"}
ENTRY = {"kind": "pass", "code": "<pass_code>"}
INVITE = {**MEMBERSHIP, "email": "a@example.com"}
ACCEPTED = {"setup_paths": ("/calls/<call>/accept",)}
CLAIMED = {"setup_paths": ("/gateway/commands/<command>/claim",)}

ROUTES = [
    Route("public", "POST", "/auth/code", 5, {"email": "<email>"}),
    Route("public", "POST", "/auth/verify", 5, {"email": "<email>", "password": "passphrase"}),
    Route("public", "POST", "/site-devices/pair", 2, {"code": "<pairing_code>", "kind": "panel"}),
    Route("public", "POST", "/call-declines/<decline_token>", 6),
    Route("public", "GET", "/snapshots/<snapshot_token>", 1),
    Route("phone", "POST", "/auth/sign-out", 5, foreign_status=204),
    Route("phone", "GET", "/me", 1, foreign_status=200),
    Route("phone", "PATCH", "/me", 3, {"locale": "fr"}, foreign_status=200),
    Route("phone", "PUT", "/me/password", 2, {"password": "a long passphrase"}, foreign_status=204),
    Route("phone", "GET", "/sessions", 2, foreign_status=200),
    Route("phone", "DELETE", "/sessions/<session>", 5),
    Route("phone", "POST", "/devices", 7, DEVICE, foreign_status=204),
    Route("phone", "POST", "/devices/test-ring", 5, MEMBERSHIP),
    Route("phone", "POST", "/deletion-requests", 97, foreign_status=202),
    Route("phone", "GET", "/memberships", 3, foreign_status=200),
    Route("phone", "PATCH", "/memberships/<membership>", 5, {"showNameOnPanel": True}),
    Route("phone", "POST", "/memberships/<own_invitation>/accept", 7),
    Route("phone", "POST", "/memberships/<own_invitation>/decline", 15),
    Route("phone", "PUT", "/dnd", 5, DND),
    Route("phone", "GET", "/household?membershipId=<membership>", 5),
    Route("phone", "POST", "/household/invites", 26, INVITE),
    Route("phone", "POST", "/household/invites/<invitee>/resend", 9),
    Route("phone", "DELETE", "/household/<member>", 28),
    Route("phone", "GET", "/entrances?propertyId=<property>", 2, foreign_status=200),
    Route("phone", "POST", "/entrances/<door>/unlock", 6, MEMBERSHIP),
    Route("phone", "GET", "/calls/active", 3, foreign_status=200),
    Route("phone", "GET", "/calls/<call>", 3),
    Route("phone", "POST", "/calls/<call>/accept", 8),
    Route("phone", "POST", "/calls/<call>/decline", 6),
    Route("phone", "POST", "/calls/<call>/end", 4, **ACCEPTED),
    Route("phone", "POST", "/calls/<call>/unlock", 6, **ACCEPTED),
    Route("phone", "POST", "/calls/<call>/replies", 5, {"text": "Hello"}),
    Route("phone or panel", "POST", "/media/<call>/join", 2),
    Route("phone or panel", "POST", "/media/<call>/signals", 2, SIGNAL),
    Route("phone", "GET", "/history?propertyId=<property>&passId=<pass>", 3, foreign_status=200),
    Route("phone", "GET", "/history", 10, foreign_status=200),
    Route("phone", "GET", "/history/<call>", 8),
    Route("phone", "GET", "/passes?membershipId=<membership>", 6),
    Route("phone", "POST", "/passes", 15, PASS),
    Route("phone", "POST", "/passes/delivery", 16, DELIVERY),
    Route("phone", "GET", "/passes/<pass>", 5),
    Route("phone", "POST", "/passes/<pass>/revoke", 10),
    Route("phone", "GET", "/guest-arrivals", 2, foreign_status=200),
    Route("phone", "POST", "/guest-arrivals/<arrival>/admit", 8),
    Route("panel", "GET", "/panel", 2, foreign_status=200),
    Route("panel", "GET", "/panel/directory", 3, foreign_status=200),
    Route("panel", "POST", "/panel/calls", 15, {"unitId": "<unit>"}),
    Route("panel", "GET", "/panel/calls/<call>", 3),
    Route("panel", "POST", "/panel/calls/<call>/end", 8),
    Route("panel", "PUT", "/panel/calls/<missed_call>/snapshot", 4, encode_image()),
    Route("panel", "POST", "/panel/calls/<missed_call>/message", 8, {"text": "Hello"}),
    Route("panel", "POST", "/panel/entries", 12, ENTRY, foreign_status=200),
    Route("gateway", "POST", "/gateway/heartbeat", 3, {"entrances": []}, foreign_status=200),
    Route("gateway", "GET", "/gateway/commands", 2, foreign_status=200),
    Route("gateway", "POST", "/gateway/commands/<command>/claim", 3),
    Route(
        "gateway", "POST", "/gateway/commands/<command>/result", 3, {"outcome": "pulsed"}, **CLAIMED
    ),
]
