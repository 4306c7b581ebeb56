"""Changes to entrances that affect many phones."""

from django.db.models import QuerySet
from django.utils import timezone

from common.events import Audience, Resource, publish_data_change
from console.selectors import list_members
from entrances.models import AccessGrant, Entrance
from properties.models import Property


def announce_entrance_change(property: Property) -> None:
    for resource in (Resource.ENTRANCES, Resource.MEMBERSHIPS):
        publish_data_change(Audience.PROPERTY, property.id, resource)


def grant_to_all_members(entrance: Entrance) -> None:
    membership_ids = list_members(entrance.property).values_list("id", flat=True)
    grants = [AccessGrant(membership_id=id, entrance=entrance) for id in membership_ids]
    AccessGrant.objects.bulk_create(grants, ignore_conflicts=True)


def mark_entrances_offline(entrances: QuerySet[Entrance]) -> None:
    """After a change of gateway, the previous gateway's heartbeat is invalid."""
    entrances.filter(online_until__gt=timezone.now()).update(online_until=timezone.now())
