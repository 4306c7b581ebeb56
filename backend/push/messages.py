"""What the senders take and return."""

import time
from dataclasses import dataclass
from typing import Protocol

from push.models import Device


@dataclass(frozen=True)
class Push:
    """One payload for one token. Every field is JSON, so that a task can take it."""

    device_id: str
    platform: str
    apns_environment: str
    token: str
    is_voip: bool
    payload: dict[str, str]
    expires_at: float  # Epoch seconds.
    collapse_id: str

    def get_remaining_seconds(self) -> float:
        return self.expires_at - time.time()


@dataclass(frozen=True)
class Accepted:
    pass


@dataclass(frozen=True)
class Rejected:
    """Keep the token and do not retry: the sender's configuration or payload is at fault."""

    reason: str


@dataclass(frozen=True)
class Retry:
    reason: str
    delay_seconds: float


@dataclass(frozen=True)
class DeadToken:
    """The token has been invalid since `invalid_since`, in epoch seconds."""

    reason: str
    invalid_since: float


PushResult = Accepted | Rejected | Retry | DeadToken


class PushSender(Protocol):
    async def send_push(self, push: Push) -> PushResult: ...


def build_push(
    device: Device,
    payload: dict[str, str],
    expires_at: float,
    collapse_id: str = "",
    is_voip: bool = False,
) -> Push:
    return Push(
        device_id=str(device.id),
        platform=device.platform,
        apns_environment=device.apns_environment,
        token=device.voip_token if is_voip else device.push_token,
        is_voip=is_voip,
        payload=payload,
        expires_at=expires_at,
        collapse_id=collapse_id,
    )
