from typing import Any

from django.db.models import TextChoices


class ErrorCode(TextChoices):
    """Clients use these values as translation keys."""

    VALIDATION_ERROR = "validation_error"
    MALFORMED_REQUEST = "malformed_request"
    UNAUTHENTICATED = "unauthenticated"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"
    IDEMPOTENCY_CONFLICT = "idempotency_conflict"
    INVALID_CODE = "invalid_code"
    INVALID_CREDENTIALS = "invalid_credentials"
    WEAK_PASSWORD = "weak_password"
    MANAGER_PASSWORD = "manager_password"
    LAST_MANAGER = "last_manager"
    INVALID_PAIRING_CODE = "invalid_pairing_code"
    TOO_MANY_STREAMS = "too_many_streams"
    HOUSEHOLD_FULL = "household_full"
    ALREADY_MEMBER = "already_member"
    ALREADY_INVITED = "already_invited"
    INVITE_EXPIRED = "invite_expired"
    HOLDER_ONLY = "holder_only"
    CANNOT_REMOVE_SELF = "cannot_remove_self"
    NOT_GRANTED = "not_granted"
    ENTRANCE_OFFLINE = "entrance_offline"
    ENTRANCE_TIMEOUT = "entrance_timeout"
    COMMAND_EXPIRED = "command_expired"
    CALL_ALREADY_ANSWERED = "call_already_answered"
    CALL_ENDED = "call_ended"
    CALL_NOT_ACTIVE = "call_not_active"
    MESSAGE_NOT_ALLOWED = "message_not_allowed"
    INVALID_IMAGE = "invalid_image"
    PASS_NOT_STARTED = "pass_not_started"
    PASS_EXPIRED = "pass_expired"
    PASS_REVOKED = "pass_revoked"
    PASS_USED_UP = "pass_used_up"
    PASS_WRONG_ENTRANCE = "pass_wrong_entrance"
    PASS_OUTSIDE_HOURS = "pass_outside_hours"
    PASS_UNKNOWN = "pass_unknown"
    PASS_WINDOW_INVALID = "pass_window_invalid"
    PASS_WINDOW_TOO_LONG = "pass_window_too_long"
    PASS_ENTRANCE_UNSUPPORTED = "pass_entrance_unsupported"
    PIN_LIMIT_REACHED = "pin_limit_reached"
    PIN_UNIT_REQUIRED = "pin_unit_required"
    PIN_ENTRY_PAUSED = "pin_entry_paused"
    ARRIVAL_EXPIRED = "arrival_expired"


class ApiError(Exception):
    """A refusal that reaches the client as `{"error": {"code", "message", "details"}}`."""

    def __init__(self, status: int, code: ErrorCode, message: str, **details: Any) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details

    def build_body(self) -> dict[str, Any]:
        return {"error": {"code": self.code, "message": self.message, "details": self.details}}
