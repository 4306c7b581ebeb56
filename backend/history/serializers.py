from datetime import datetime
from typing import Any
from uuid import UUID

from django.core import signing
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from calls.links import build_snapshot_url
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


class HistoryEntrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The ID of the call or of the unlock event.")
    type = serializers.ChoiceField(HistoryType.choices, source="get_type")
    at = serializers.DateTimeField()
    property_id = serializers.UUIDField()
    property_name = serializers.CharField(source="property.name")
    timezone = serializers.CharField(source="property.timezone")
    unit_name = serializers.CharField(source="get_unit.name")
    entrance_id = serializers.UUIDField()
    entrance_name = serializers.CharField(source="entrance.name")
    entrance_type = serializers.ChoiceField(EntranceType.choices, source="entrance.type")
    actor_id = serializers.UUIDField(source="get_actor.id", allow_null=True)
    actor_name = serializers.CharField(source="get_actor.get_short_name", allow_null=True)
    source = OptionalChoiceField(UnlockSource.choices, source="unlock_event.source")  # type: ignore[assignment]
    result = serializers.ChoiceField(HistoryResult.choices, source="get_result")
    message_key = OptionalChoiceField(ErrorCode.choices, source="unlock_event.get_message_key")
    pass_id = serializers.UUIDField(source="get_pass.id", allow_null=True)
    pass_label = serializers.CharField(source="get_pass.label", allow_null=True)
    snapshot_url = serializers.SerializerMethodField()
    duration_seconds = serializers.SerializerMethodField()
    replies = serializers.SerializerMethodField()
    visitor_message = VisitorMessageSerializer(source="call.visitor_message", allow_null=True)

    def get_snapshot_url(self, entry: HistoryEntry) -> str | None:
        return build_snapshot_url(entry.call) if entry.call and entry.call.snapshot else None

    def get_duration_seconds(self, entry: HistoryEntry) -> int | None:
        call = entry.call
        if call and call.answered_at and call.ended_at:
            return round((call.ended_at - call.answered_at).total_seconds())
        return None

    @extend_schema_field(CallReplySerializer(many=True))
    def get_replies(self, entry: HistoryEntry) -> list[Any]:
        replies = entry.call.replies.all() if entry.call else []
        return [CallReplySerializer(reply).data for reply in replies]


class HistoryPageSerializer(serializers.Serializer[Any]):
    results = HistoryEntrySerializer(many=True)
    next_cursor = CursorField(allow_null=True)
