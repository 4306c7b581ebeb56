"""The early or late guest, whom the host may admit with their own unlock."""

from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from common.events import Audience, Resource, publish_data_change, publish_event
from entrances.grants import is_entrance_granted
from entrances.models import Entrance, UnlockEvent, UnlockResult, UnlockSource
from entrances.unlocks import (
    announce_door_opened,
    find_repeated_unlock,
    unlock_for_user,
    wait_for_unlock,
)
from passes.events import GuestArrivedEventSerializer
from passes.models import GuestArrival, Pass
from passes.notifications import notify_arrival
from properties.models import Membership

ARRIVAL_DURATION = timedelta(minutes=2)
ARRIVAL_LIMIT_PERIOD = timedelta(hours=6)
MAX_ARRIVALS_PER_PERIOD = 3


def filter_open_arrivals(arrivals: QuerySet[GuestArrival]) -> QuerySet[GuestArrival]:
    return arrivals.filter(
        expires_at__gt=timezone.now(), is_admitted=False, guest_pass__revoked_at=None
    )


def is_guest_waiting(guest_pass: Pass, entrance_id: UUID) -> bool:
    return filter_open_arrivals(guest_pass.arrivals.filter(entrance=entrance_id)).exists()


def list_host_arrivals(user_id: UUID) -> QuerySet[GuestArrival]:
    hosts = Membership.objects.active().filter(user=user_id)
    arrivals = GuestArrival.objects.filter(host__in=hosts).order_by("at")
    return arrivals.select_related("guest_pass__property", "entrance", "host")


def announce_arrival(
    guest_pass: Pass, entrance: Entrance, host: Membership, reason: ErrorCode
) -> None:
    """Tells the host, unless they were just told or have ignored this pass's recent arrivals."""
    now = timezone.now()
    unadmitted_arrivals = guest_pass.arrivals.filter(
        at__gt=now - ARRIVAL_LIMIT_PERIOD, is_admitted=False
    )
    if (
        is_guest_waiting(guest_pass, entrance.id)
        or unadmitted_arrivals.count() >= MAX_ARRIVALS_PER_PERIOD
    ):
        return
    arrival = guest_pass.arrivals.create(
        entrance=entrance, host=host, reason=reason, expires_at=now + ARRIVAL_DURATION
    )
    publish_event(Audience.USER, host.user_id, GuestArrivedEventSerializer({"arrival": arrival}))
    notify_arrival(arrival)


def admit_guest(arrival: GuestArrival, idempotency_key: str) -> UnlockEvent:
    """Costs the pass no use. The arrival stays open if the entrance does not open."""
    host, row = arrival.host, GuestArrival.objects.filter(id=arrival.id)
    if repeated_event := find_repeated_unlock(idempotency_key, arrival.entrance):
        return wait_for_unlock(repeated_event)
    if not filter_open_arrivals(row).exists():
        message = f"Arrival {arrival.id} has expired, was admitted or belongs to a revoked pass."
        raise ApiError(409, ErrorCode.ARRIVAL_EXPIRED, message)
    is_granted = is_entrance_granted(host.id, arrival.entrance_id)
    event = unlock_for_user(
        entrance=arrival.entrance,
        tenancy_id=host.tenancy_id,
        user_id=host.user_id,
        source=UnlockSource.APP,
        denial_code=None if is_granted else ErrorCode.NOT_GRANTED,
        idempotency_key=idempotency_key,
    )
    announce_door_opened(event)
    if event.result == UnlockResult.OK:
        row.update(is_admitted=True)
        publish_data_change(Audience.USER, host.user_id, Resource.PASSES)
    return event
