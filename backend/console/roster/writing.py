"""Writes the rows that `invite_member` would, with one statement per table."""

from uuid import UUID

from django.contrib.auth.hashers import make_password

from accounts.models import User
from common.jobs import enqueue_on_commit
from console.access import announce_entrance_change
from console.roster.planning import Action, RosterEntry
from console.tasks import send_invitations
from entrances.models import AccessGrant
from households.invitations import compute_invite_expiry
from properties.models import Membership, Property, Tenancy, Unit


def get_unit_id(entry: RosterEntry) -> UUID:
    assert entry.unit is not None
    return entry.unit.id


def create_users(property: Property, entries: list[RosterEntry]) -> dict[str, UUID]:
    """Returns the user ID of each address. An existing account stays as it is."""
    names_by_email = {
        entry.email: entry.name for entry in sorted(entries, key=lambda entry: entry.name)
    }
    users = [
        User(
            email=email,
            display_name=name,
            system_language=property.language,
            password=make_password(None),
        )
        # The order prevents a deadlock between imports that share addresses.
        for email, name in sorted(names_by_email.items())
    ]
    User.objects.bulk_create(users, ignore_conflicts=True)
    return dict(User.objects.filter(email__in=names_by_email).values_list("email", "id"))


def create_tenancies(property: Property, entries: list[RosterEntry]) -> dict[UUID, UUID]:
    """Returns the ID of each unit's current tenancy."""
    tenancies = [Tenancy(unit_id=unit_id) for unit_id in set(map(get_unit_id, entries))]
    Tenancy.objects.bulk_create(tenancies, ignore_conflicts=True)
    current_tenancies = Tenancy.objects.filter(unit__property=property, ended_at=None)
    return dict(current_tenancies.values_list("unit", "id"))


def create_invitations(property: Property, entries: list[RosterEntry]) -> None:
    user_ids, tenancy_ids = create_users(property, entries), create_tenancies(property, entries)
    expires_at = compute_invite_expiry(invited_by=None)
    memberships = []
    for entry in entries:
        entry.membership = Membership(
            user_id=user_ids[entry.email],
            tenancy_id=tenancy_ids[get_unit_id(entry)],
            role=entry.role,
            invited_name=entry.name,
            invite_expires_at=expires_at,
        )
        memberships.append(entry.membership)
    Membership.objects.bulk_create(memberships)
    enqueue_on_commit(send_invitations, [str(membership.id) for membership in memberships])


def write_entries(property: Property, new_units: list[Unit], entries: list[RosterEntry]) -> None:
    Unit.objects.bulk_create(new_units)
    invitations = [entry for entry in entries if entry.action == Action.INVITE]
    updates = [entry for entry in entries if entry.action == Action.UPDATE_ACCESS]
    if invitations:
        create_invitations(property, invitations)
    if updates:
        AccessGrant.objects.filter(membership__in=[entry.membership for entry in updates]).delete()
        announce_entrance_change(property)
    AccessGrant.objects.bulk_create(
        AccessGrant(membership_id=entry.membership.id, entrance_id=entrance.id)
        for entry in invitations + updates
        if entry.membership
        for entrance in entry.entrances or []
    )
