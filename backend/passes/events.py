from typing import Any

from rest_framework import serializers

from common.errors import ErrorCode
from common.events import EventTypeField
from common.fields import RemainingMillisecondsField


class GuestArrivalSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    pass_id = serializers.UUIDField()
    pass_label = serializers.CharField()
    entrance_id = serializers.UUIDField()
    entrance_name = serializers.CharField()
    property_name = serializers.CharField()
    reason = serializers.ChoiceField(ErrorCode.choices)
    remaining_ms = RemainingMillisecondsField(source="expires_at")


class GuestArrivedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("guest_arrived")
    arrival = GuestArrivalSerializer()
