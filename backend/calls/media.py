"""ICE configuration. Media flows between panel and phone, directly or through coturn."""

import base64
import hmac
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import TextChoices
from django.utils import timezone

# Covers the ring and the longest call.
TURN_CREDENTIAL_LIFETIME = timedelta(minutes=15)


class SignalKind(TextChoices):
    OFFER = "offer"
    ANSWER = "answer"
    CANDIDATE = "candidate"


def list_ice_servers(peer_id: UUID) -> list[dict[str, Any]]:
    """Issues a credential for coturn's `use-auth-secret` scheme."""
    if not settings.TURN_URLS:
        return []
    username = f"{int((timezone.now() + TURN_CREDENTIAL_LIFETIME).timestamp())}:{peer_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    credential = base64.b64encode(digest).decode()
    return [{"urls": settings.TURN_URLS, "username": username, "credential": credential}]
