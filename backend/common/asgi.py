import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from common.error_handlers import build_error_response
from common.errors import ApiError, ErrorCode

Scope = dict[str, Any]
Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
Application = Callable[[Scope, Receive, Send], Awaitable[None]]


async def send_error(send: Send, error: ApiError) -> None:
    response = build_error_response(error)
    headers = [(name.encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})


def find_body_size_error(scope: Scope) -> ApiError | None:
    headers = dict(scope["headers"])
    if b"transfer-encoding" in headers:
        return ApiError(411, ErrorCode.MALFORMED_REQUEST, "Content-Length is required.")
    limit = next(size for path, size in settings.MAX_BODY_BYTES if re.match(path, scope["path"]))
    if int(headers.get(b"content-length", 0)) > limit:
        message = f"The request body exceeds {limit} bytes."
        return ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message, limit=limit)
    return None


def limit_body_size(application: Application) -> Application:
    """Refuses an oversized request from its headers. Django would read the whole body first."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and (error := find_body_size_error(scope)):
            await send_error(send, error)
        else:
            await application(scope, receive, send)

    return handle_request
