"""Status labels and table cells."""

from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.safestring import SafeString

from entrances.models import Entrance, EntranceType, SiteDevice
from properties.models import Membership, MembershipStatus

DATETIME_FORMAT = "M j, g:i A"

ENTRANCE_ICONS: dict[str, str] = {
    EntranceType.GATE: "gate",
    EntranceType.DOOR: "door_front",
    EntranceType.GARAGE: "garage_home",
    EntranceType.ELEVATOR: "elevator",
}


@dataclass(frozen=True)
class Status:
    label: str
    tone: str = "neutral"
    detail: str = ""

    def render_pill(self) -> SafeString:
        return format_html('<span class="pill tone-{}">{}</span>', self.tone, self.label)


def render_cell(title: object, detail: object = "", icon: str = "") -> SafeString:
    tile = format_html('<span class="tile icon" aria-hidden="true">{}</span>', icon) if icon else ""
    template = '<span class="cell">{}<span><strong>{}</strong><small>{}</small></span></span>'
    return format_html(template, tile, title, detail)


def render_link(label: str, url: str) -> SafeString:
    return format_html('<a class="link" href="{}">{}</a>', url, label)


def format_time(value: datetime) -> str:
    return date_format(timezone.localtime(value), DATETIME_FORMAT)


def get_entrance_status(entrance: Entrance) -> Status:
    if entrance.is_online():
        return Status("Online", "success")
    if entrance.gateway_id is None:
        return Status("No gateway", "warning")
    if entrance.online_until is None:
        return Status("Not connected", "warning", "Relay not reached yet")
    return Status("Offline", "danger", f"Since {format_time(entrance.online_until)}")


def get_device_status(device: SiteDevice) -> Status:
    return Status("Paired", "success") if device.token_hash else Status("Not paired", "warning")


def get_member_status(membership: Membership) -> Status:
    if membership.status == MembershipStatus.ACTIVE:
        return Status("Active", "success")
    if membership.invite_expires_at and membership.invite_expires_at > timezone.now():
        return Status("Invited", "accent")
    return Status("Invitation expired", "warning")
