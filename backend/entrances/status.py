"""Tracks whether each entrance is online."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from common.events import Audience, publish_event
from entrances.models import Entrance, SiteDevice
from entrances.serializers import EntranceStatusEventSerializer

HEARTBEAT_TIMEOUT = timedelta(seconds=30)


def record_heartbeat(gateway: SiteDevice, reachable_ids: list[UUID]) -> list[Entrance]:
    """Returns the gateway's entrances. One that is not in `reachable_ids` goes offline."""
    now = timezone.now()
    entrances = gateway.driven_entrances.order_by("created_at")
    entrances.filter(id__in=reachable_ids).update(online_until=now + HEARTBEAT_TIMEOUT)
    entrances.exclude(id__in=reachable_ids).filter(online_until__gt=now).update(online_until=now)
    for entrance in entrances:
        announce_status_change(entrance)
    return list(entrances)


def announce_status_change(entrance: Entrance) -> None:
    is_online = entrance.is_online()
    if is_online == entrance.is_announced_online:
        return
    # The filter skips an entrance that a newer heartbeat has changed since it was read.
    unchanged_row = Entrance.objects.filter(id=entrance.id, online_until=entrance.online_until)
    if unchanged_row.update(is_announced_online=is_online):
        event = EntranceStatusEventSerializer(entrance)
        publish_event(Audience.PROPERTY, entrance.property_id, event)
