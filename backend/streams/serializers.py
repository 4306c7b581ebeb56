from typing import Any

from rest_framework import serializers

from common.events import EventTypeField


class ReadyEventSerializer(serializers.Serializer[Any]):
    """The stream is subscribed. The client now refetches its state."""

    type = EventTypeField("ready")


class HeartbeatEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("heartbeat")
