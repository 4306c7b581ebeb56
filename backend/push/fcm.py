"""Sends through Firebase Cloud Messaging, HTTP v1."""

import asyncio
import random
import time

import httpx
import jwt
from django.conf import settings

from push.messages import Accepted, DeadToken, Push, PushResult, Rejected, Retry

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
TOKEN_RENEWAL_MARGIN_SECONDS = 300
QUOTA_DELAY_SECONDS = 60
SERVER_ERROR_DELAY_SECONDS = 10


def classify_response(response: httpx.Response) -> PushResult:
    if response.is_success:
        return Accepted()
    if response.status_code == 429:
        delay = float(response.headers.get("Retry-After", QUOTA_DELAY_SECONDS))
        return Retry("QUOTA_EXCEEDED", delay)
    if response.is_server_error:
        delay = SERVER_ERROR_DELAY_SECONDS * random.uniform(1, 1.25)
        return Retry(f"HTTP {response.status_code}", delay)
    error = response.json()["error"]
    error_codes = (item["errorCode"] for item in error.get("details", []) if "errorCode" in item)
    reason = next(error_codes, error["status"])
    return DeadToken(reason, time.time()) if reason == "UNREGISTERED" else Rejected(reason)


class FcmSender:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self.client = client
        self.account = settings.FCM_SERVICE_ACCOUNT
        self.private_key = jwt.Key.load(self.account["private_key"], "RS256")
        self.access_token = ""
        self.renewal_time = 0.0
        self.token_lock = asyncio.Lock()

    async def fetch_access_token(self) -> None:
        now = int(time.time())
        claims = {
            "iss": self.account["client_email"],
            "scope": OAUTH_SCOPE,
            "aud": self.account["token_uri"],
            "iat": now,
            "exp": now + 3600,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self.private_key, algorithm="RS256"),
        }
        response = await self.client.post(self.account["token_uri"], data=form)
        grant = response.raise_for_status().json()
        self.access_token = grant["access_token"]
        self.renewal_time = now + grant["expires_in"] - TOKEN_RENEWAL_MARGIN_SECONDS

    async def send_push(self, push: Push) -> PushResult:
        async with self.token_lock:
            if time.time() >= self.renewal_time:
                await self.fetch_access_token()
        # With no `notification` field, the app's code runs even when the app was killed.
        message = {
            "token": push.token,
            "data": push.payload,
            "android": {"priority": "HIGH", "ttl": f"{max(0, int(push.get_remaining_seconds()))}s"},
        }
        response = await self.client.post(
            f"{settings.FCM_URL}/v1/projects/{self.account['project_id']}/messages:send",
            headers={"Authorization": f"Bearer {self.access_token}"},
            json={"message": message},
        )
        if response.status_code == 401:
            self.renewal_time = 0
            return Retry("UNAUTHENTICATED", 1)
        return classify_response(response)
