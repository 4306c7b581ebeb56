import logging
import re
import time
from collections.abc import Callable
from contextvars import ContextVar
from datetime import datetime
from uuid import uuid4

from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse
from django.utils import timezone

logger = logging.getLogger("lintel.request")

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)
request_start_time: ContextVar[datetime | None] = ContextVar("request_start_time", default=None)


def get_request_start_time() -> datetime:
    """Returns when the current request arrived, or the current time outside a request."""
    return request_start_time.get() or timezone.now()


class RequestIdFilter(logging.Filter):
    """Adds the request ID, and drops the attributes in which libraries pass tokens."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        # Celery attaches a failed task's arguments as `data`, and Django the URL as `request`.
        vars(record).pop("data", None)
        vars(record).pop("request", None)
        return True


class RequestLogMiddleware:
    """Logs each request by its route pattern, because a path or query can contain a token."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        proxy_request_id = request.META.get("HTTP_X_REQUEST_ID", "")
        is_valid_id = re.fullmatch(r"[0-9a-f]{32}", proxy_request_id)
        request_id = proxy_request_id if is_valid_id else uuid4().hex
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        context_token = request_start_time.set(timezone.now())
        response = self.get_response(request)
        request_start_time.reset(context_token)
        response["X-Request-ID"] = request_id
        fields = {
            "method": request.method,
            "route": request.resolver_match.route if request.resolver_match else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            "client": request.META.get("REMOTE_ADDR"),
        }
        logger.info("Request completed", extra=fields)
        return response

    def process_exception(self, request: HttpRequest, exception: Exception) -> None:
        if not isinstance(exception, Http404 | PermissionDenied):
            logger.error("Unhandled exception", exc_info=exception)
