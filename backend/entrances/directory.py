"""The list of units that a panel shows to visitors."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, OuterRef, Q, Subquery, When

from accounts.models import User
from properties.models import Membership, Unit

MAX_DIRECTORY_RESULTS = 50


@dataclass(frozen=True)
class DirectoryUnit:
    id: UUID
    name: str
    resident_names: list[str]


def search_directory(property_id: UUID, search: str) -> list[DirectoryUnit]:
    """Matches unit names and the names of members who opted in. An exact unit match is first."""
    listed_members = Membership.objects.active().filter(
        tenancy__unit__property=property_id, show_name_on_panel=True
    )
    matches = Unit.objects.filter(property=property_id).order_by("name")
    if search:
        # With a join here, PostgreSQL starts from the names of every account on the server.
        name = Subquery(User.objects.filter(id=OuterRef("user")).values("display_name"))
        named_members = listed_members.alias(name=name).filter(name__unaccent__icontains=search)
        matches = matches.filter(
            Q(name__unaccent__icontains=search) | Q(id__in=named_members.values("tenancy__unit"))
        ).order_by(Case(When(name__iexact=search, then=0), default=1), "name")
    units = list(matches[:MAX_DIRECTORY_RESULTS])

    names_by_unit_id = defaultdict(list)
    members = listed_members.filter(tenancy__unit__in=units).exclude(user__display_name="")
    rows = members.order_by("created_at").values_list("tenancy__unit", "user__display_name")
    for unit_id, display_name in rows:
        names_by_unit_id[unit_id].append(display_name)
    return [DirectoryUnit(unit.id, unit.name, names_by_unit_id[unit.id]) for unit in units]


def find_front_desk(property_id: UUID) -> DirectoryUnit | None:
    unit = Unit.objects.filter(property=property_id, is_front_desk=True).first()
    return DirectoryUnit(unit.id, unit.name, []) if unit else None
