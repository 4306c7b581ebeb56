from django.utils import timezone

from calls.models import Call
from entrances.models import UnlockEvent


def create_unlock_event(membership, entrance, at=None, source="app", result="ok"):
    at = at or timezone.now()
    return UnlockEvent.objects.create(
        property_id=entrance.property_id,
        entrance=entrance,
        tenancy=membership.tenancy,
        user=membership.user,
        source=source,
        result=result,
        at=at,
        deadline=at,
    )


def create_call(membership, entrance, at=None, status="missed", **fields):
    at = at or timezone.now()
    return Call.objects.create(
        property_id=entrance.property_id,
        entrance=entrance,
        unit=membership.tenancy.unit,
        tenancy=membership.tenancy,
        status=status,
        started_at=at,
        deadline=at,
        **fields,
    )
