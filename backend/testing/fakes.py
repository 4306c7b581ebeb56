import json
from uuid import uuid4

from common.events import Audience
from push.messages import Accepted
from testing.client import validate_schema


class EventLog:
    """Records each published event, after checking it against openapi.yaml."""

    def __init__(self):
        self.entries = []
        self.listeners = []

    def record_message(self, group_name, message):
        if message["type"] != "stream.event":
            return
        event = json.loads(message["body"].removeprefix(b"data: "))
        self.entries.append((group_name, message["excluded_credential_id"], event))
        for listener in self.listeners:
            listener(group_name, event)

    def list_events(self, client, event_type):
        """Returns the events that are addressed to the client's credential, user or entrance."""
        credential = client.credential
        group_names = {
            Audience.CREDENTIAL.build_group_name(credential.id),
            Audience.USER.build_group_name(getattr(credential, "user_id", None)),
            Audience.ENTRANCE.build_group_name(getattr(credential, "entrance_id", None)),
        }
        return [
            event
            for group_name, excluded_id, event in self.entries
            if group_name in group_names
            and excluded_id != str(credential.id)
            and event["type"] == event_type
        ]

    def validate_events(self):
        for _, _, event in self.entries:
            validate_schema(event, {"$ref": "#/components/schemas/StreamEvent"})


class FakeGateway:
    """Claims and reports each command over the API. With `outcome` None it is disconnected."""

    def __init__(self, client, event_log):
        self.client = client
        self.outcome = "pulsed"
        self.pulsed_entrance_ids = []
        event_log.listeners.append(self.handle_event)

    def handle_event(self, group_name, event):
        is_own = group_name == Audience.CREDENTIAL.build_group_name(self.client.credential.id)
        if not is_own or event["type"] != "unlock_command" or self.outcome is None:
            return
        path = f"/gateway/commands/{event['commandId']}"
        if self.client.post(f"{path}/claim").status_code != 200:
            return
        if self.outcome == "pulsed":
            self.pulsed_entrance_ids.append(event["entranceId"])
        self.client.post(f"{path}/result", {"outcome": self.outcome, "pulseId": str(uuid4())})


class FakePushSender:
    def __init__(self):
        self.pushes = []
        self.results = []

    async def send_push(self, push):
        self.pushes.append(push)
        return self.results.pop(0) if self.results else Accepted()

    def list_payloads(self, token):
        return [push.payload for push in self.pushes if push.token == token]
