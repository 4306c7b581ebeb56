from typing import Any

from rest_framework import serializers

from calls.media import SignalKind
from common.events import EventTypeField

MAX_SDP_LENGTH = 32_000


class IceServerSerializer(serializers.Serializer[Any]):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class MediaRoomSerializer(serializers.Serializer[Any]):
    ice_servers = IceServerSerializer(many=True)
    ice_transport_policy = serializers.ChoiceField(["all", "relay"])


class IceCandidateSerializer(serializers.Serializer[Any]):
    candidate = serializers.CharField(max_length=1000, allow_blank=True)
    sdp_mid = serializers.CharField(max_length=32, allow_null=True)
    sdp_m_line_index = serializers.IntegerField(min_value=0, max_value=15, allow_null=True)


class NewSignalSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(SignalKind.choices)
    connection_id = serializers.UUIDField(help_text="Chosen by the phone for each connection.")
    peer_id = serializers.UUIDField(required=False, help_text="The phone that a panel addresses.")
    sdp = serializers.CharField(max_length=MAX_SDP_LENGTH, trim_whitespace=False, required=False)
    candidate = IceCandidateSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        field = "candidate" if attrs["kind"] == SignalKind.CANDIDATE else "sdp"
        if field not in attrs:
            raise serializers.ValidationError({field: "This kind requires it."}, "required")
        return attrs


class MediaSignalSerializer(serializers.Serializer[Any]):
    room = serializers.UUIDField()
    peer_id = serializers.UUIDField()
    connection_id = serializers.UUIDField()
    kind = serializers.ChoiceField(SignalKind.choices)
    sdp = serializers.CharField(allow_null=True)
    candidate = IceCandidateSerializer(allow_null=True)


class MediaSignalEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("media_signal")
    signal = MediaSignalSerializer()
