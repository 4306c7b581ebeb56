"""Publishes live events. Delivery is at most once, and only after the transaction commits."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from drf_spectacular.drainage import set_override
from rest_framework import serializers

from common.parsers import render_json


class Audience(StrEnum):
    CREDENTIAL = "credential"
    USER = "user"
    TENANCY = "tenancy"
    PROPERTY = "property"
    ENTRANCE = "entrance"

    def build_group_name(self, object_id: UUID | None) -> str:
        return f"{self}.{object_id}"


class Resource(StrEnum):
    MEMBERSHIPS = "memberships"
    ENTRANCES = "entrances"
    HOUSEHOLD = "household"
    HISTORY = "history"
    PASSES = "passes"
    SESSIONS = "sessions"


class EventTypeField(serializers.CharField):
    """The constant `type` field that discriminates an event."""

    def __init__(self, event_type: str) -> None:
        super().__init__(source="*")
        self.event_type = event_type
        set_override(self, "field", {"type": "string", "const": event_type})

    def to_representation(self, value: Any) -> str:
        return self.event_type


class DataChangedEventSerializer(serializers.Serializer[Any]):
    type = EventTypeField("data_changed")
    resource = serializers.ChoiceField([resource.value for resource in Resource])


def encode_event(event: serializers.Serializer[Any]) -> bytes:
    return b"data: " + render_json(event.data) + b"\n\n"


def send_to_group(group_name: str, message: dict[str, Any]) -> None:
    async_to_sync(get_channel_layer().group_send)(group_name, message)


def send_on_commit(group_name: str, message: dict[str, Any]) -> None:
    # With robust=True a Redis failure is logged and does not fail a request that has committed.
    transaction.on_commit(lambda: send_to_group(group_name, message), robust=True)


def publish_event(
    audience: Audience,
    object_id: UUID | None,
    event: serializers.Serializer[Any],
    excluded_credential_id: UUID | None = None,
) -> None:
    message = {
        "type": "stream.event",
        "body": encode_event(event),
        "excluded_credential_id": str(excluded_credential_id),
    }
    send_on_commit(audience.build_group_name(object_id), message)


def publish_data_change(audience: Audience, object_id: UUID | None, resource: Resource) -> None:
    publish_event(audience, object_id, DataChangedEventSerializer({"resource": resource}))


def request_stream_recheck(audience: Audience, object_id: UUID) -> None:
    """Makes the audience's streams recheck their token and memberships now."""
    send_on_commit(audience.build_group_name(object_id), {"type": "stream.recheck"})
