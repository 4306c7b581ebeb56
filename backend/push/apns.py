"""Sends through the Apple Push Notification service."""

import time
from typing import Any
from urllib.parse import quote

import httpx
import jwt
from django.conf import settings

from push.messages import Accepted, DeadToken, Push, PushResult, Rejected, Retry

# Apple refuses a provider token that is older than 60 minutes, or renewed within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
# Apple's advice for 5xx responses.
SERVER_ERROR_DELAY_SECONDS = 15 * 60
THROTTLED_DELAY_SECONDS = 2


def build_body(push: Push) -> dict[str, Any]:
    if push.is_voip:
        return push.payload
    aps: dict[str, Any] = {"alert": {"title": push.payload["title"], "body": push.payload["body"]}}
    if push.payload["isSilent"] == "true":
        aps["interruption-level"] = "passive"
    else:
        is_urgent = push.payload["kind"] in ("someone_at_door", "guest_arrived")
        aps["interruption-level"] = "time-sensitive" if is_urgent else "active"
        aps["sound"] = "default"
    return {"aps": aps, **push.payload}


def build_headers(push: Push) -> dict[str, str]:
    headers = {
        "apns-topic": settings.APP_BUNDLE_ID + (".voip" if push.is_voip else ""),
        "apns-push-type": "voip" if push.is_voip else "alert",
        "apns-priority": "10",
        "apns-expiration": str(int(push.expires_at)),
    }
    if push.collapse_id:
        headers["apns-collapse-id"] = push.collapse_id
    return headers


def classify_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return Accepted()
    if response.is_server_error:
        return Retry(f"HTTP {response.status_code}", SERVER_ERROR_DELAY_SECONDS)
    body = response.json()
    reason = body["reason"]
    if response.status_code == 410:
        return DeadToken(reason, body["timestamp"] / 1000)
    if reason in ("BadDeviceToken", "DeviceTokenNotForTopic"):
        return DeadToken(reason, time.time())
    if reason == "TooManyRequests":
        return Retry(reason, THROTTLED_DELAY_SECONDS)
    return Rejected(reason)


class ApnsSender:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self.client = client
        self.renew_provider_token()

    def renew_provider_token(self) -> None:
        self.issued_at = int(time.time())
        self.provider_token = jwt.encode(
            {"iss": settings.APPLE_TEAM_ID, "iat": self.issued_at},
            jwt.Key.load(settings.APNS_PRIVATE_KEY, "ES256"),
            algorithm="ES256",
            headers={"kid": settings.APNS_KEY_ID},
        )

    async def post_push(self, push: Push) -> PushResult:
        response = await self.client.post(
            f"{settings.APNS_URLS[push.apns_environment]}/3/device/{quote(push.token, safe='')}",
            headers={"authorization": f"bearer {self.provider_token}", **build_headers(push)},
            json=build_body(push),
        )
        return classify_response(response)

    async def send_push(self, push: Push) -> PushResult:
        if time.time() - self.issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
            self.renew_provider_token()
        used_token = self.provider_token
        result = await self.post_push(push)
        if result != Rejected("ExpiredProviderToken"):
            return result
        # Simultaneous pushes renew the token only once.
        if self.provider_token == used_token:
            self.renew_provider_token()
        return await self.post_push(push)
