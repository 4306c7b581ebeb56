from dataclasses import dataclass
from datetime import timedelta

from django.http import Http404, HttpRequest, HttpResponse
from django.utils import timezone

from console.display import ENTRANCE_ICONS, get_entrance_status
from console.entry_log.queries import EntryFilter, get_entry_page
from console.entry_log.rows import build_entry_row
from console.navigation import Link, get_url
from console.pages import format_count, render_page
from console.scope import find_current_property
from console.selectors import filter_unreachable_units, list_invitations, list_members
from entrances.models import Entrance, SiteDeviceKind, UnlockResult
from properties.models import Property

RECENT_ENTRY_COUNT = 6
KEYPAD_ALERT_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class SetupStep:
    title: str
    detail: str
    link: Link
    is_done: bool


@dataclass(frozen=True)
class Metric:
    label: str
    value: str
    detail: str
    url: str
    icon: str
    tone: str = "accent"


def list_setup_steps(property: Property, entrances: list[Entrance]) -> list[SetupStep]:
    devices = property.site_devices.filter(token_hash__isnull=False)
    paired_kinds = set(devices.values_list("kind", flat=True))
    return [
        SetupStep(
            "Add your entrances",
            "Each gate, door, garage and elevator.",
            Link("Add an entrance", get_url("entrances_entrance_add")),
            bool(entrances),
        ),
        SetupStep(
            "Pair a gateway",
            "A small computer on the building's network that switches the door relays.",
            Link("Set up a gateway", get_url("console_gateway_changelist")),
            SiteDeviceKind.GATEWAY in paired_kinds,
        ),
        SetupStep(
            "Pair a panel",
            "The screen where visitors call, type a PIN or scan a pass.",
            Link("Set up a panel", get_url("console_panel_changelist")),
            SiteDeviceKind.PANEL in paired_kinds,
        ),
        SetupStep(
            "Invite your residents",
            "One spreadsheet adds your units and e-mails everyone.",
            Link("Import a roster", get_url("roster")),
            list_members(property).exists(),
        ),
    ]


def list_metrics(property: Property, entrances: list[Entrance]) -> list[Metric]:
    today = timezone.localdate()
    today_filter = EntryFilter(property, first_day=today)
    calls, unlock_events = today_filter.list_calls(), today_filter.list_unlock_events()
    log_url = f"{get_url('entry_log')}?first_day={today}"
    offline_count = sum(not entrance.is_online() for entrance in entrances)
    invitations = list_invitations(property)
    expired_count = invitations.filter(invite_expires_at__lte=timezone.now()).count()
    unreachable_count = filter_unreachable_units(property.units.all()).count()
    return [
        Metric(
            "Entrances online",
            f"{len(entrances) - offline_count} of {len(entrances)}",
            f"{offline_count} can't be opened" if offline_count else "All can be opened",
            get_url("entrances_entrance_changelist"),
            "door_front",
            "danger" if offline_count else "success",
        ),
        Metric(
            "Calls today",
            f"{calls.count():,}",
            f"{calls.filter(answered_at__isnull=False).count():,} answered",
            f"{log_url}&type=call",
            "call",
        ),
        Metric(
            "Entries today",
            f"{unlock_events.filter(result=UnlockResult.OK).count():,}",
            f"{unlock_events.filter(result=UnlockResult.DENIED).count():,} denied",
            f"{log_url}&result=ok",
            "lock_open",
        ),
        Metric(
            "Open invitations",
            f"{invitations.count():,}",
            f"{expired_count:,} expired",
            f"{get_url('properties_membership_changelist')}?show=invited",
            "mail",
        ),
        Metric(
            "No phone rings",
            format_count(unreachable_count, "unit"),
            "Visitors can't reach them" if unreachable_count else "Every household rings",
            f"{get_url('properties_unit_changelist')}?status=unreachable",
            "phone_disabled",
            "warning" if unreachable_count else "success",
        ),
    ]


def show_overview(request: HttpRequest) -> HttpResponse:
    property = find_current_property(request)
    if property is None:
        return render_page(request, "welcome", title="Welcome to Lintel")
    entrances = list(property.entrances.order_by("created_at"))
    steps = list_setup_steps(property, entrances)
    entries, _ = get_entry_page(EntryFilter(property), RECENT_ENTRY_COUNT)
    alerts = property.keypad_alerts.filter(started_at__gt=timezone.now() - KEYPAD_ALERT_PERIOD)
    return render_page(
        request,
        "overview",
        title=property.name,
        description=f"{timezone.localtime():%A, %B %-d}",
        now=timezone.now(),
        steps=steps,
        next_step=next((step for step in steps if not step.is_done), None),
        done_step_count=sum(step.is_done for step in steps),
        metrics=list_metrics(property, entrances) if entrances else [],
        entrances=[
            (entrance, ENTRANCE_ICONS[entrance.type], get_entrance_status(entrance))
            for entrance in entrances
        ],
        rows=[build_entry_row(entry) for entry in entries],
        keypad_alerts=alerts.select_related("entrance").order_by("-started_at"),
    )


def show_not_found(request: HttpRequest) -> HttpResponse:
    raise Http404
