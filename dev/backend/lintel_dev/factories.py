"""Builds a whole property from one declaration, for the seed and the end-to-end tests."""

from datetime import timedelta
from typing import Any, NotRequired, TypedDict

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import User
from common.tokens import hash_token
from entrances.models import AccessGrant, Entrance, SiteDevice, SiteDeviceKind
from properties.models import Membership, MembershipStatus, Property, Role, Tenancy, Unit


class EntranceSpec(TypedDict):
    name: str
    type: str
    has_camera: NotRequired[bool]
    has_keypad: NotRequired[bool]


class MemberSpec(TypedDict):
    email: str
    name: str
    # Default: holder for a unit's first member, and household for the others.
    role: NotRequired[str]
    # Default: every entrance.
    entrance_names: NotRequired[list[str]]
    is_invited: NotRequired[bool]
    is_name_shown: NotRequired[bool]
    dnd_enabled: NotRequired[bool]


class UnitSpec(TypedDict):
    name: str
    members: list[MemberSpec]
    is_front_desk: NotRequired[bool]


class PropertySpec(TypedDict):
    name: str
    timezone: str
    lat: float
    lng: float
    entrances: list[EntranceSpec]
    units: list[UnitSpec]


def get_or_create_user(email: str, name: str = "") -> User:
    user = User.objects.filter(email=email).first()
    return user or User.objects.create_user(email, display_name=name)


def create_unit(property: Property, entrances: list[Entrance], spec: UnitSpec) -> None:
    unit = property.units.create(name=spec["name"], is_front_desk=spec.get("is_front_desk", False))
    if not spec["members"]:
        return
    tenancy = unit.tenancies.create(started_at=timezone.now() - timedelta(days=200))
    for index, member in enumerate(spec["members"]):
        create_membership(tenancy, entrances, member, Role.HOUSEHOLD if index else Role.HOLDER)


def create_membership(
    tenancy: Tenancy, entrances: list[Entrance], spec: MemberSpec, default_role: Role
) -> None:
    is_invited = spec.get("is_invited", False)
    membership = Membership.objects.create(
        user=get_or_create_user(spec["email"], spec["name"]),
        tenancy=tenancy,
        role=spec.get("role", default_role),
        status=MembershipStatus.INVITED if is_invited else MembershipStatus.ACTIVE,
        invite_expires_at=timezone.now() + timedelta(days=7) if is_invited else None,
        show_name_on_panel=spec.get("is_name_shown", False),
        dnd_enabled=spec.get("dnd_enabled", False),
    )
    AccessGrant.objects.bulk_create(
        AccessGrant(membership=membership, entrance=entrance)
        for entrance in entrances
        if entrance.name in spec.get("entrance_names", [entrance.name])
    )


@transaction.atomic
def create_property(spec: PropertySpec) -> Property:
    """Creates the property with one gateway, and one panel at each entrance."""
    property = Property.objects.create(
        name=spec["name"], timezone=spec["timezone"], lat=spec["lat"], lng=spec["lng"]
    )
    gateway = property.site_devices.create(kind=SiteDeviceKind.GATEWAY, name="Main gateway")
    entrances = [
        property.entrances.create(gateway=gateway, **entrance) for entrance in spec["entrances"]
    ]
    for entrance in entrances:
        property.site_devices.create(
            kind=SiteDeviceKind.PANEL, name=f"{entrance.name} panel", entrance=entrance
        )
    for unit in spec["units"]:
        create_unit(property, entrances, unit)
    return property


def pair_site_device(device: SiteDevice | None) -> str | None:
    """Returns a token that is the same on every run, so open panel tabs survive a restart."""
    if device is None:
        return None
    token = f"{device.kind}_{salted_hmac('dev-site-device', str(device.id)).hexdigest()}"
    device.token_hash = hash_token(token)
    device.paired_at = device.paired_at or timezone.now()
    device.save(update_fields=["token_hash", "paired_at"])
    return token


def describe_unit(unit: Unit) -> dict[str, Any]:
    memberships = Membership.objects.not_removed().filter(tenancy__unit=unit)
    members = [
        {"membership_id": member.id, "email": member.user.email, "name": member.user.display_name}
        for member in memberships.select_related("user").order_by("created_at")
    ]
    return {"id": unit.id, "name": unit.name, "members": members}


def describe_property(property: Property) -> dict[str, Any]:
    """Pairs the site devices, and returns the `PropertyManifest` of dev/stack/manifest.ts."""
    gateways = property.site_devices.filter(kind=SiteDeviceKind.GATEWAY)
    entrances = [
        {
            "id": entrance.id,
            "name": entrance.name,
            "panel_token": pair_site_device(entrance.panels.order_by("paired_at").first()),
        }
        for entrance in property.entrances.order_by("created_at")
    ]
    return {
        "id": property.id,
        "name": property.name,
        "timezone": property.timezone,
        "gateway_token": pair_site_device(gateways.order_by("paired_at").first()),
        "entrances": entrances,
        "units": [describe_unit(unit) for unit in property.units.order_by("name")],
    }
