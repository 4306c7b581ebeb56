"""Queries that the overview and the lists share, so that their numbers agree."""

from django.db.models import Exists, OuterRef, QuerySet

from properties.models import Membership, MembershipStatus, Property, Unit
from push.models import Device


def list_members(property: Property) -> QuerySet[Membership]:
    return Membership.objects.not_removed().filter(tenancy__unit__property=property)


def list_invitations(property: Property) -> QuerySet[Membership]:
    return list_members(property).filter(status=MembershipStatus.INVITED)


def build_has_phone_expression() -> Exists:
    """For a membership: whether a push reaches a phone. Without one, only an open app rings."""
    devices = Device.objects.filter(session__user=OuterRef("user"))
    return Exists(devices.exclude(push_token="", voip_token=""))


def build_is_occupied_expression() -> Exists:
    return Exists(Membership.objects.not_removed().filter(tenancy__unit=OuterRef("id")))


def build_can_ring_expression() -> Exists:
    members = Membership.objects.active().filter(build_has_phone_expression(), dnd_enabled=False)
    return Exists(members.filter(tenancy__unit=OuterRef("id")))


def filter_unreachable_units(units: QuerySet[Unit]) -> QuerySet[Unit]:
    """Keeps the occupied units for which no phone would ring."""
    return units.filter(build_is_occupied_expression(), ~build_can_ring_expression())
