from datetime import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from calls.links import build_snapshot_url
from calls.models import (
    RING_DURATION,
    Call,
    CallStatus,
    CancelReason,
    ReplyPreset,
    VisitorMessagePreset,
)
from calls.state import PanelCallStatus, can_leave_message, get_panel_status
from common.events import EventTypeField
from common.fields import OptionalChoiceField, RemainingMillisecondsField


class CallSerializer(serializers.Serializer[Any]):
    """The context gives `can_unlock` and `cancel_reason`, which differ between phones."""

    id = serializers.UUIDField()
    entrance_id = serializers.UUIDField()
    entrance_name = serializers.CharField(source="entrance.name")
    property_id = serializers.UUIDField()
    property_name = serializers.CharField(source="property.name")
    unit_id = serializers.UUIDField()
    unit_name = serializers.CharField(source="unit.name")
    has_camera = serializers.BooleanField(source="entrance.has_camera")
    can_unlock = serializers.SerializerMethodField()
    status = serializers.ChoiceField(CallStatus.choices)
    answered_by = serializers.UUIDField(source="answered_by_id", allow_null=True)
    started_at = serializers.DateTimeField()
    answered_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    ring_deadline = serializers.SerializerMethodField()
    remaining_ms = RemainingMillisecondsField(
        source="deadline", help_text="Until the ring deadline, or the time limit once answered."
    )
    snapshot_url = serializers.SerializerMethodField(help_text="A 404 until the panel uploads.")
    media_room = serializers.UUIDField(source="id")
    cancel_reason = serializers.SerializerMethodField(
        help_text="Null while this phone should ring, or is the winner of the active call."
    )

    def get_can_unlock(self, call: Call) -> bool:
        return bool(self.context["can_unlock"])

    def get_ring_deadline(self, call: Call) -> datetime:
        return call.started_at + RING_DURATION

    def get_snapshot_url(self, call: Call) -> str | None:
        return build_snapshot_url(call) if call.entrance.has_camera else None

    @extend_schema_field(OptionalChoiceField(CancelReason.choices))
    def get_cancel_reason(self, call: Call) -> Any:
        return self.context["cancel_reason"]


class CallReplySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    preset = OptionalChoiceField(ReplyPreset.choices)
    text = serializers.CharField()


class VisitorMessageSerializer(serializers.Serializer[Any]):
    preset = OptionalChoiceField(VisitorMessagePreset.choices)
    text = serializers.CharField()


class PanelCallSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    unit_name = serializers.CharField(source="unit.name")
    status = serializers.SerializerMethodField()
    answered_peer_id = serializers.UUIDField(source="answered_session_id", allow_null=True)
    media_room = serializers.UUIDField(source="id")
    remaining_ms = RemainingMillisecondsField(source="deadline")
    can_leave_message = serializers.SerializerMethodField()
    reply = CallReplySerializer(source="replies.last", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(PanelCallStatus.choices))
    def get_status(self, call: Call) -> str:
        return get_panel_status(call)

    def get_can_leave_message(self, call: Call) -> bool:
        return can_leave_message(call)


class NewCallSerializer(serializers.Serializer[Any]):
    unit_id = serializers.UUIDField()


class PresetOrTextSerializer(serializers.Serializer[Any]):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Provide exactly one of preset and text.")
        return attrs


class NewReplySerializer(PresetOrTextSerializer):
    preset = serializers.ChoiceField(ReplyPreset.choices, required=False)
    text = serializers.CharField(max_length=120, required=False)


class NewVisitorMessageSerializer(PresetOrTextSerializer):
    preset = serializers.ChoiceField(VisitorMessagePreset.choices, required=False)
    text = serializers.CharField(max_length=200, required=False)


class NewTestRingSerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField()


class TestRingSerializer(serializers.Serializer[Any]):
    call_id = serializers.UUIDField()
    blocker = OptionalChoiceField(["no_push_token", "do_not_disturb", "push_not_configured"])


class CallRingingEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("call_ringing")
    call = CallSerializer()


class CallCancelledEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("call_cancelled")
    call_id = serializers.UUIDField()
    reason = serializers.ChoiceField(CancelReason.choices)


class SnapshotUploadedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("snapshot_uploaded")
    call_id = serializers.UUIDField()
    snapshot_url = serializers.CharField()


class PanelCallUpdatedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("panel_call_updated")
    call = PanelCallSerializer()
