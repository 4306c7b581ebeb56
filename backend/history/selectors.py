from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet

from accounts.models import User
from calls.models import Call
from entrances.models import UnlockEvent
from history.models import ORIGINS_BY_TYPE, HistoryEntry, HistoryType
from properties.models import Tenancy

PAGE_SIZE = 50


@dataclass(frozen=True)
class Cursor:
    """The sort key of a page's last entry. Entries that arrive later sort before it."""

    at: datetime
    id: UUID


def list_entries_with_details() -> QuerySet[HistoryEntry]:
    calls = Call.objects.select_related("unit", "answered_by", "visitor_message")
    unlock_events = UnlockEvent.objects.select_related("user", "pass_use__guest_pass")
    return HistoryEntry.objects.prefetch_related(
        "property",
        "entrance",
        Prefetch("tenancy", Tenancy.objects.select_related("unit")),
        Prefetch("call", calls.prefetch_related("replies")),
        Prefetch("unlock_event", unlock_events),
    )


def list_tenancy_ids(user: User, property_id: UUID | None = None) -> list[UUID]:
    memberships = user.memberships.active()
    if property_id:
        memberships = memberships.filter(tenancy__unit__property=property_id)
    return list(memberships.values_list("tenancy", flat=True))


def get_history_page(
    user: User,
    type: str | None = None,
    property_id: UUID | None = None,
    pass_id: UUID | None = None,
    cursor: Cursor | None = None,
) -> tuple[list[HistoryEntry], Cursor | None]:
    """Returns the page's entries, newest first, and the cursor of the next page."""
    entries = list_entries_with_details().order_by("-at", "-id")
    if type:
        entries = entries.filter(origin__in=ORIGINS_BY_TYPE[HistoryType(type)])
    if pass_id:
        entries = entries.filter(unlock_event__pass_use__guest_pass=pass_id)
    if cursor:
        entries = entries.filter(Q(at__lt=cursor.at) | Q(id__lt=cursor.id), at__lte=cursor.at)
    # One limited branch per tenancy reads its index in order. `tenancy IN (...)` would sort
    # every row of those tenancies.
    branches = [
        entries.filter(tenancy=tenancy_id)[: PAGE_SIZE + 1]
        for tenancy_id in list_tenancy_ids(user, property_id)
    ]
    if not branches:
        return [], None
    if len(branches) > 1:
        branches[0] = branches[0].union(*branches[1:], all=True).order_by("-at", "-id")
    rows = list(branches[0][: PAGE_SIZE + 1])
    page = rows[:PAGE_SIZE]
    return page, Cursor(page[-1].at, page[-1].id) if len(rows) > PAGE_SIZE else None
