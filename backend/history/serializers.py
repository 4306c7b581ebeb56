from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.core import signing
from rest_framework import serializers

from calls.links import build_snapshot_url
from calls.models import Call
from calls.serializers import CallReplySerializer, VisitorMessageSerializer
from common.errors import ErrorCode
from common.fields import OptionalChoiceField
from entrances.models import EntranceType, UnlockSource
from history.models import HistoryEntry, HistoryResult, HistoryType
from history.selectors import Cursor


class CursorField(serializers.CharField):
    def to_representation(self, value: Cursor) -> str:  # type: ignore[override]
        return signing.Signer(salt="history").sign_object([value.at.isoformat(), value.id.hex])

    def run_validation(self, data: Any = serializers.empty) -> Any:
        token = super().run_validation(data)
        try:
            at, entry_id = signing.Signer(salt="history").unsign_object(token)
        except signing.BadSignature as error:
            raise serializers.ValidationError("Use the nextCursor of a page.") from error
        return Cursor(datetime.fromisoformat(at), UUID(entry_id))


class HistoryQuerySerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(HistoryType.choices, required=False)
    property_id = serializers.UUIDField(required=False)
    pass_id = serializers.UUIDField(required=False)
    cursor = CursorField(required=False)


def get_duration_seconds(call: Call | None) -> int | None:
    if call and call.answered_at and call.ended_at:
        return round((call.ended_at - call.answered_at).total_seconds())
    return None


def describe_entry(entry: HistoryEntry) -> dict[str, Any]:
    """A field whose `source` is a method would inspect its signature again for every row."""
    call, event = entry.call, entry.unlock_event
    actor, guest_pass = entry.get_actor(), entry.get_pass()
    return {
        "id": entry.id,
        "type": entry.get_type(),
        "at": entry.at,
        "property_id": entry.property_id,
        "property_name": entry.property.name,
        "timezone": entry.property.timezone,
        "unit_name": entry.get_unit().name,
        "entrance_id": entry.entrance_id,
        "entrance_name": entry.entrance.name,
        "entrance_type": entry.entrance.type,
        "actor_id": actor and actor.id,
        "actor_name": actor and actor.get_short_name(),
        "source": event and event.source,
        "result": entry.get_result(),
        "message_key": event and event.get_message_key(),
        "pass_id": guest_pass and guest_pass.id,
        "pass_label": guest_pass and guest_pass.label,
        "snapshot_url": build_snapshot_url(call) if call and call.snapshot else None,
        "duration_seconds": get_duration_seconds(call),
        "replies": call.reply_list if call else [],
        "visitor_message": getattr(call, "visitor_message", None),
    }


class HistoryEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The ID of the call or of the unlock event.")
    type = serializers.ChoiceField(HistoryType.choices)
    at = serializers.DateTimeField(default_timezone=UTC)
    property_id = serializers.UUIDField()
    property_name = serializers.CharField()
    timezone = serializers.CharField()
    unit_name = serializers.CharField()
    entrance_id = serializers.UUIDField()
    entrance_name = serializers.CharField()
    entrance_type = serializers.ChoiceField(EntranceType.choices)
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField(allow_null=True)
    source = OptionalChoiceField(UnlockSource.choices)  # type: ignore[assignment]
    result = serializers.ChoiceField(HistoryResult.choices)
    message_key = OptionalChoiceField(ErrorCode.choices)
    pass_id = serializers.UUIDField(allow_null=True)
    pass_label = serializers.CharField(allow_null=True)
    snapshot_url = serializers.CharField(allow_null=True, read_only=True)
    duration_seconds = serializers.IntegerField(allow_null=True, read_only=True)
    replies = CallReplySerializer(many=True, read_only=True)
    visitor_message = VisitorMessageSerializer(allow_null=True)

    def to_representation(self, instance: HistoryEntry) -> dict[str, Any]:
        return super().to_representation(describe_entry(instance))


class HistoryPageSerializer(serializers.Serializer[Any]):
    results = HistoryEntrySerializer(many=True)
    next_cursor = CursorField(allow_null=True)
