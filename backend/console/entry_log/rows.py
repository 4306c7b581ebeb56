from dataclasses import dataclass
from datetime import datetime

from common.errors import ErrorCode
from console.display import Status
from console.navigation import get_url
from history.models import HistoryEntry, HistoryResult

LABELS_AND_ICONS_BY_ORIGIN = {
    "call_started": ("Call", "call"),
    "app": ("App", "lock_open"),
    "call": ("From a call", "lock_open"),
    "pass": ("QR pass", "qr_code_2"),
    "pin": ("PIN", "dialpad"),
}

TONES_BY_RESULT = {
    HistoryResult.OK: "success",
    HistoryResult.ANSWERED: "success",
    HistoryResult.DENIED: "danger",
    HistoryResult.OFFLINE: "danger",
    HistoryResult.TIMEOUT: "danger",
    HistoryResult.MISSED: "warning",
}

REASONS_BY_DENIAL_CODE: dict[str, str] = {
    ErrorCode.NOT_GRANTED: "No access to this entrance",
    ErrorCode.CALL_NOT_ACTIVE: "The call had ended",
    ErrorCode.PASS_NOT_STARTED: "Not valid yet",
    ErrorCode.PASS_EXPIRED: "Expired",
    ErrorCode.PASS_REVOKED: "Revoked",
    ErrorCode.PASS_USED_UP: "Used up",
    ErrorCode.PASS_WRONG_ENTRANCE: "Not valid at this entrance",
    ErrorCode.PASS_OUTSIDE_HOURS: "Outside its hours",
}


@dataclass(frozen=True)
class EntryRow:
    at: datetime
    method: str
    icon: str
    entrance: str
    unit: str
    person: str
    pass_label: str
    status: Status
    reason: str
    snapshot_url: str


def build_entry_row(entry: HistoryEntry) -> EntryRow:
    actor, guest_pass, result = entry.get_actor(), entry.get_pass(), entry.get_result()
    method, icon = LABELS_AND_ICONS_BY_ORIGIN[entry.origin]
    denial_code = entry.unlock_event.denial_code if entry.unlock_event else ""
    has_snapshot = entry.call and entry.call.snapshot
    return EntryRow(
        at=entry.at,
        method=method,
        icon=icon,
        entrance=entry.entrance.name,
        unit=entry.get_unit().name,
        person=actor.get_short_name() if actor else "",
        pass_label=guest_pass.label if guest_pass else "",
        status=Status(result.label, TONES_BY_RESULT.get(result, "neutral")),
        reason=REASONS_BY_DENIAL_CODE.get(denial_code, ""),
        snapshot_url=get_url("snapshot", entry.id) if has_snapshot else "",
    )
