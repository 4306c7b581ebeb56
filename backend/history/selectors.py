from dataclasses import dataclass
from datetime import datetime
from itertools import product
from typing import Any
from uuid import UUID

from django.db.models import F, Prefetch, Q, QuerySet

from accounts.models import User
from calls.models import Call
from entrances.models import UnlockEvent
from history.models import ORIGINS_BY_TYPE, HistoryEntry, HistoryType
from passes.models import PassUse
from properties.models import Tenancy

PAGE_SIZE = 50
ALL_ORIGINS = [origin for origins in ORIGINS_BY_TYPE.values() for origin in origins]


@dataclass(frozen=True)
class Cursor:
    """The sort key of a page's last entry. Entries that arrive later sort before it."""

    at: datetime
    id: UUID


def list_entries_with_details() -> QuerySet[HistoryEntry]:
    calls = Call.objects.select_related("unit", "answered_by", "visitor_message")
    # Without `to_attr`, Django builds a queryset for each call.
    calls = calls.prefetch_related(Prefetch("replies", to_attr="reply_list"))  # type: ignore[no-redef]
    unlock_events = UnlockEvent.objects.select_related("user", "pass_use__guest_pass")
    return HistoryEntry.objects.prefetch_related(
        "property",
        "entrance",
        Prefetch("tenancy", Tenancy.objects.select_related("unit")),
        Prefetch("call", calls),
        Prefetch("unlock_event", unlock_events),
    )


def list_tenancy_ids(user: User, property_id: UUID | None = None) -> list[UUID]:
    memberships = user.memberships.active()
    if property_id:
        memberships = memberships.filter(tenancy__unit__property=property_id)
    return list(memberships.values_list("tenancy", flat=True))


def list_sort_keys(
    rows: QuerySet[Any], cursor: Cursor | None, page_size: int, id_field: str = "id"
) -> QuerySet[Any, tuple[datetime, UUID]]:
    """Returns the first keys after `cursor`: one more than a page, to show that another follows."""
    if cursor:
        has_lower_id = Q(**{f"{id_field}__lt": cursor.id})
        rows = rows.filter(Q(at__lt=cursor.at) | has_lower_id, at__lte=cursor.at)
    return rows.order_by("-at", f"-{id_field}").values_list("at", id_field)[: page_size + 1]


def load_page(
    keys: list[tuple[datetime, UUID]], page_size: int
) -> tuple[list[HistoryEntry], Cursor | None]:
    """Returns the entries of the newest `page_size` keys, and the cursor of the next page."""
    page_keys = sorted(keys, reverse=True)[:page_size]
    entries = list_entries_with_details().filter(id__in=[entry_id for _, entry_id in page_keys])
    next_cursor = Cursor(*page_keys[-1]) if len(keys) > page_size else None
    return list(entries.order_by("-at", "-id")), next_cursor


def list_pass_keys(
    pass_id: UUID, tenancy_ids: list[UUID], origins: list[str], cursor: Cursor | None
) -> list[tuple[datetime, UUID]]:
    uses = PassUse.objects.filter(
        guest_pass=pass_id,
        guest_pass__tenancy__in=tenancy_ids,
        guest_pass__kind__in=origins,
        unlock_event__isnull=False,
    )
    return list(list_sort_keys(uses, cursor, PAGE_SIZE, "unlock_event"))


def filter_by_origin(origin: str) -> QuerySet[Any]:
    if origin in ORIGINS_BY_TYPE[HistoryType.CALL]:
        return Call.objects.annotate(at=F("started_at"))
    return UnlockEvent.objects.filter(source=origin)


def list_tenancy_keys(
    tenancy_ids: list[UUID], origins: list[str], cursor: Cursor | None
) -> list[tuple[datetime, UUID]]:
    """Runs one limited index scan for each tenancy and origin.

    `IN (...)` on either column would sort every row that matches, and so would the view.
    """
    first_branch, *other_branches = [
        list_sort_keys(filter_by_origin(origin).filter(tenancy=tenancy_id), cursor, PAGE_SIZE)
        for tenancy_id, origin in product(tenancy_ids, origins)
    ]
    if not other_branches:
        return list(first_branch)
    keys = first_branch.union(*other_branches, all=True)
    return list(keys.order_by("-at", "-id")[: PAGE_SIZE + 1])


def get_history_page(
    user: User,
    type: str | None = None,
    property_id: UUID | None = None,
    pass_id: UUID | None = None,
    cursor: Cursor | None = None,
) -> tuple[list[HistoryEntry], Cursor | None]:
    """Returns the page's entries, newest first, and the cursor of the next page."""
    tenancy_ids = list_tenancy_ids(user, property_id)
    if not tenancy_ids:
        return [], None
    origins = ORIGINS_BY_TYPE[HistoryType(type)] if type else ALL_ORIGINS
    if pass_id:
        keys = list_pass_keys(pass_id, tenancy_ids, origins, cursor)
    else:
        keys = list_tenancy_keys(tenancy_ids, origins, cursor)
    return load_page(keys, PAGE_SIZE)
