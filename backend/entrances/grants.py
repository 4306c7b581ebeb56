from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.http import Http404

from accounts.models import User
from common.events import Audience, Resource, publish_data_change
from entrances.models import AccessGrant, Entrance
from properties.models import Membership
from properties.selectors import lock_unit


def get_granted_entrance_ids(membership: Membership) -> set[UUID]:
    grants = AccessGrant.objects.effective().filter(membership=membership)
    return set(grants.values_list("entrance_id", flat=True))


def is_entrance_granted(membership_id: UUID, entrance_id: UUID) -> bool:
    grants = AccessGrant.objects.effective()
    return grants.filter(membership=membership_id, entrance=entrance_id).exists()


def list_granted_entrances(user: User) -> QuerySet[Entrance]:
    grants = AccessGrant.objects.effective().filter(membership__user=user)
    entrances = Entrance.objects.filter(id__in=grants.values("entrance"))
    return entrances.select_related("property").order_by("created_at", "name")


def annotate_grant(memberships: QuerySet[Membership], entrance: Entrance) -> QuerySet[Membership]:
    """Sets `is_granted` on each membership: whether it may open `entrance` now."""
    grants = AccessGrant.objects.effective().filter(membership=OuterRef("id"), entrance=entrance)
    return memberships.annotate(**{"is_granted": Exists(grants)})


def find_granted_tenancy_id(
    user: User, entrance: Entrance, membership_id: UUID | None
) -> UUID | None:
    """Returns the tenancy of the user's oldest membership that may open `entrance` now."""
    grants = AccessGrant.objects.effective().filter(entrance=entrance, membership__user=user)
    if membership_id:
        grants = grants.filter(membership=membership_id)
    tenancy_ids = grants.values_list("membership__tenancy", flat=True)
    return tenancy_ids.order_by("membership__created_at").first()


def get_tenancy_id(user: User, property_id: UUID, membership_id: UUID | None) -> UUID:
    """Raises Http404 unless the user has an active membership at the property."""
    memberships = user.memberships.active().filter(tenancy__unit__property=property_id)
    if membership_id:
        memberships = memberships.filter(id=membership_id)
    membership = memberships.order_by("created_at").first()
    if membership is None:
        raise Http404
    return membership.tenancy_id


@transaction.atomic
def replace_grants(membership: Membership, entrance_ids: Iterable[UUID]) -> None:
    lock_unit(membership.tenancy.unit_id)
    membership.grants.all().delete()
    AccessGrant.objects.bulk_create(
        AccessGrant(membership=membership, entrance_id=entrance_id) for entrance_id in entrance_ids
    )
    # A holder's grant limits the whole household's.
    publish_data_change(Audience.TENANCY, membership.tenancy_id, Resource.MEMBERSHIPS)
    publish_data_change(Audience.TENANCY, membership.tenancy_id, Resource.ENTRANCES)
