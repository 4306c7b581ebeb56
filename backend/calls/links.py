"""Signed, expiring URLs for clients that send no bearer token."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from calls.models import Call
from common.tokens import sign_url_token, unsign_url_token


def build_snapshot_url(call: Call) -> str:
    # The URL stays the same for an hour, so that phones can cache the image.
    start_of_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    token = sign_url_token("snapshot", call.id.hex, start_of_hour + timedelta(hours=2))
    return f"{settings.PUBLIC_URL}/api/v1/snapshots/{token}"


def parse_snapshot_token(token: str) -> UUID:
    return UUID(unsign_url_token("snapshot", token))


def build_decline_url(call: Call, session_id: UUID) -> str:
    token = sign_url_token("decline", f"{call.id.hex}.{session_id.hex}", call.deadline)
    return f"{settings.PUBLIC_URL}/api/v1/call-declines/{token}"


def parse_decline_token(token: str) -> tuple[UUID, UUID]:
    """Returns the call ID and the session ID."""
    call_id, session_id = unsign_url_token("decline", token).split(".")
    return UUID(call_id), UUID(session_id)
