"""Creates rows for tests. Each function takes only what a test varies."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from accounts.models import Session, User
from accounts.services import create_session
from common.tokens import hash_token
from entrances.models import AccessGrant, Entrance, SiteDevice
from entrances.pairing import create_pairing_code, pair_site_device
from passes.models import Pass
from properties.models import Membership, Property, Tenancy, Unit
from push.models import Device
from testing.client import ContractClient


def create_user(email=None, **fields):
    return User.objects.create_user(email or f"{uuid4().hex[:12]}@example.com", **fields)


def create_property(name="Cedar Court", timezone="America/New_York", **fields):
    return Property.objects.create(name=name, timezone=timezone, lat=40.7, lng=-74.0, **fields)


def create_unit(property, name="4B", **fields):
    return Unit.objects.create(property=property, name=name, **fields)


def create_entrance(property, name="Lobby door", **fields):
    """The entrance is online, at any time that a test travels to, if it has a gateway."""
    fields.setdefault("online_until", timezone.now() + timedelta(days=36500))
    return Entrance.objects.create(property=property, name=name, **fields)


def create_membership(unit, user=None, role="holder", status="active", entrances=(), **fields):
    tenancy, _ = Tenancy.objects.get_or_create(unit=unit, ended_at=None)
    if status == "invited":
        fields.setdefault("invite_expires_at", timezone.now() + timedelta(days=7))
    membership = Membership.objects.create(
        tenancy=tenancy, user=user or create_user(), role=role, status=status, **fields
    )
    for entrance in entrances:
        AccessGrant.objects.create(membership=membership, entrance=entrance)
    return membership


def create_pass(membership, entrances=(), **fields):
    defaults = {
        "label": "Dog walker",
        "kind": "pass",
        "code": uuid4().hex,
        "guest_token": uuid4().hex,
        "valid_from": timezone.now() - timedelta(minutes=1),
        "valid_to": timezone.now() + timedelta(hours=1),
    }
    guest_pass = Pass.objects.create(
        property=membership.tenancy.unit.property,
        tenancy=membership.tenancy,
        membership=membership,
        **{**defaults, **fields},
    )
    guest_pass.entrances.set(entrances)
    return guest_pass


def sign_in_phone(user, has_device=True, **device_fields):
    """Returns a client with `user` and `credential`, its session."""
    token = create_session(user)
    client = ContractClient(token, Session.objects.get(token_hash=hash_token(token)))
    client.user = user
    if has_device:
        Device.objects.create(session=client.credential, **{"platform": "android", **device_fields})
    return client


def sign_in_member(unit, role="holder", entrances=(), **user_fields):
    """Returns the phone client of a new active member, with `membership`."""
    membership = create_membership(unit, create_user(**user_fields), role, entrances=entrances)
    client = sign_in_phone(membership.user)
    client.membership = membership
    return client


def pair_device(property, kind, entrance=None):
    """Returns a client with `credential`, its site device."""
    device = SiteDevice.objects.create(property=property, kind=kind, name=kind, entrance=entrance)
    token = pair_site_device(create_pairing_code(device), kind)
    device.refresh_from_db()
    return ContractClient(token, device)
