"""Ends memberships and tenancies."""

from functools import partial

from django.db import transaction
from django.utils import timezone

from accounts.services import revoke_sessions
from calls.services import end_membership_calls
from common.tasks import enqueue_mail
from households.announcements import announce_membership_change
from households.mails import build_removal_mail
from passes.revocation import revoke_passes
from passes.selectors import filter_live_passes
from properties.models import Membership, MembershipStatus, Role, Tenancy
from properties.selectors import lock_unit


def mark_membership_removed(membership: Membership) -> None:
    membership.status = MembershipStatus.REMOVED
    membership.save(update_fields=["status"])
    end_membership_calls(membership)
    announce_membership_change(membership)


@transaction.atomic
def move_out(tenancy: Tenancy) -> None:
    """Ends the unit's memberships, invitations, passes and calls. Nobody is signed out."""
    lock_unit(tenancy.unit_id)
    for membership in tenancy.memberships.not_removed():
        mark_membership_removed(membership)
    revoke_passes(tenancy.passes.all())
    Tenancy.objects.filter(id=tenancy.id, ended_at=None).update(ended_at=timezone.now())


@transaction.atomic
def end_membership(membership: Membership) -> None:
    """The whole tenancy ends with its holder or its last member, so no new holder inherits it.

    Only staff outlast a holder who never accepted.
    """
    lock_unit(membership.tenancy.unit_id)
    membership.refresh_from_db(fields=["role", "status"])
    other_memberships = membership.tenancy.memberships.not_removed().exclude(id=membership.id)
    other_roles = set(other_memberships.values_list("role", flat=True))
    has_household = membership.status == MembershipStatus.ACTIVE or Role.HOUSEHOLD in other_roles
    if (membership.role == Role.HOLDER and has_household) or not other_roles:
        move_out(membership.tenancy)
    else:
        mark_membership_removed(membership)


@transaction.atomic
def remove_member(membership: Membership, should_revoke_passes: bool) -> None:
    """Signs out and mails an active member. Cancelling an invitation does neither."""
    lock_unit(membership.tenancy.unit_id)
    was_active = Membership.objects.active().filter(id=membership.id).exists()
    revoked_labels = []
    if should_revoke_passes:
        live_passes = filter_live_passes(membership.passes.order_by("created_at"))
        revoked_labels = list(live_passes.values_list("label", flat=True))
        revoke_passes(membership.passes.all())
    end_membership(membership)
    if was_active:
        user = membership.user
        revoke_sessions(user.sessions.all())
        build_mail = partial(build_removal_mail, membership, revoked_labels)
        enqueue_mail(user.email, user.get_language(), build_mail)
