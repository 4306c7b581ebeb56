from typing import Any

from rest_framework import serializers

from common.errors import ErrorCode
from common.events import EventTypeField
from common.fields import OptionalChoiceField, RemainingMillisecondsField
from entrances.models import (
    CommandOutcome,
    Entrance,
    EntranceType,
    SiteDeviceKind,
    UnlockResult,
    UnlockSource,
)

FINAL_RESULT_CHOICES = [choice for choice in UnlockResult.choices if choice[0] != "pending"]


class EntranceQuerySerializer(serializers.Serializer[Any]):
    property_id = serializers.UUIDField(required=False)


class EntranceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    property_id = serializers.UUIDField()
    name = serializers.CharField()
    type = serializers.ChoiceField(EntranceType.choices)
    has_camera = serializers.BooleanField()
    has_keypad = serializers.BooleanField()
    online = serializers.BooleanField(source="is_online")
    lat = serializers.SerializerMethodField(help_text="The property's if the entrance has none.")
    lng = serializers.SerializerMethodField()

    def get_lat(self, entrance: Entrance) -> float:
        return entrance.property.lat if entrance.lat is None else entrance.lat

    def get_lng(self, entrance: Entrance) -> float:
        return entrance.property.lng if entrance.lng is None else entrance.lng


class UnlockSerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField(
        required=False, help_text="Selects the unit when the user has several at the property."
    )


class UnlockEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    entrance_id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    source = serializers.ChoiceField(UnlockSource.choices)  # type: ignore[assignment]
    result = serializers.ChoiceField(FINAL_RESULT_CHOICES)
    message_key = OptionalChoiceField(ErrorCode.choices, source="get_message_key")
    at = serializers.DateTimeField()


class PairingCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=20)
    kind = serializers.ChoiceField(SiteDeviceKind.choices)


class PairingSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class DirectoryQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=60, allow_blank=True, default="")


class DirectoryUnitSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    resident_names = serializers.ListField(child=serializers.CharField())


class PanelInfoSerializer(serializers.Serializer[Any]):
    property_name = serializers.CharField(source="property.name")
    timezone = serializers.CharField(source="property.timezone")
    entrance_id = serializers.UUIDField(source="entrance.id")
    entrance_name = serializers.CharField(source="entrance.name")
    has_camera = serializers.BooleanField(source="entrance.has_camera")
    has_keypad = serializers.BooleanField(source="entrance.has_keypad")
    front_desk = DirectoryUnitSerializer(allow_null=True)


class RelayStatusSerializer(serializers.Serializer[Any]):
    entrance_id = serializers.UUIDField()
    reachable = serializers.BooleanField()


class HeartbeatSerializer(serializers.Serializer[Any]):
    entrances = RelayStatusSerializer(many=True)


class GatewayEntranceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class GatewayInfoSerializer(serializers.Serializer[Any]):
    entrances = GatewayEntranceSerializer(many=True)


class UnlockCommandSerializer(serializers.Serializer[Any]):
    command_id = serializers.UUIDField(source="id")
    entrance_id = serializers.UUIDField()


class CommandClaimSerializer(serializers.Serializer[Any]):
    entrance_id = serializers.UUIDField()
    remaining_ms = RemainingMillisecondsField(source="deadline")


class CommandReportSerializer(serializers.Serializer[Any]):
    outcome = serializers.ChoiceField(
        CommandOutcome.choices,
        help_text="relay_error and expired mean that the door certainly stayed shut.",
    )
    pulse_id = serializers.UUIDField(required=False)


class UnlockCommandEventSerializer(UnlockCommandSerializer):
    type = EventTypeField("unlock_command")


class EntranceStatusEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("entrance_status")
    entrance_id = serializers.UUIDField(source="id")
    online = serializers.BooleanField(source="is_online")


class DoorOpenedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("door_opened")
    entrance_id = serializers.UUIDField()
