from typing import Any

from rest_framework import serializers

from common.errors import ErrorCode
from common.events import EventTypeField
from common.fields import RemainingMillisecondsField


class GuestArrivalSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    pass_id = serializers.UUIDField(source="guest_pass_id")
    pass_label = serializers.CharField(source="guest_pass.label")
    entrance_id = serializers.UUIDField()
    entrance_name = serializers.CharField(source="entrance.name")
    property_name = serializers.CharField(source="guest_pass.property.name")
    reason = serializers.ChoiceField(ErrorCode.choices)
    remaining_ms = RemainingMillisecondsField(source="expires_at")


class GuestArrivedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("guest_arrived")
    arrival = GuestArrivalSerializer()
