from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import User, normalize_email
from common.errors import ApiError, ErrorCode
from common.tasks import enqueue_mail
from entrances.grants import replace_grants
from households.announcements import announce_membership_change
from households.mails import build_invitation_mail
from properties.models import Membership, MembershipStatus, Role, Tenancy, Unit
from properties.selectors import lock_unit

MEMBER_LIMIT = 6
HOLDER_INVITE_LIFETIME = timedelta(days=7)
MANAGER_INVITE_LIFETIME = timedelta(days=30)


def compute_invite_expiry(invited_by: User | None) -> datetime:
    return timezone.now() + (HOLDER_INVITE_LIFETIME if invited_by else MANAGER_INVITE_LIFETIME)


def count_members(tenancy: Tenancy) -> int:
    """Pending invitations count toward the limit. Staff do not."""
    return tenancy.memberships.active_or_pending().exclude(role=Role.STAFF).count()


def enforce_member_limit(membership: Membership) -> None:
    if membership.role != Role.STAFF and count_members(membership.tenancy) > MEMBER_LIMIT:
        message = f"A unit has at most {MEMBER_LIMIT} members, pending invitations included."
        raise ApiError(409, ErrorCode.HOUSEHOLD_FULL, message, limit=MEMBER_LIMIT)


def mail_invitation(membership: Membership) -> None:
    user = membership.user
    enqueue_mail(user.email, user.get_language(), lambda: build_invitation_mail(membership))


@transaction.atomic
def invite_member(
    *,
    unit: Unit,
    email: str,
    role: str,
    entrance_ids: Iterable[UUID],
    language: str,
    display_name: str = "",
    inviter: Membership | None = None,
) -> Membership:
    """`inviter` is the holder, or None for a manager.

    An existing account keeps its own language and name.
    """
    lock_unit(unit.id)
    if inviter and not Membership.objects.active().filter(id=inviter.id).exists():
        raise ApiError(403, ErrorCode.HOLDER_ONLY, "The inviter's membership has ended.")
    tenancy, _ = Tenancy.objects.get_or_create(unit=unit, ended_at=None)
    defaults = {
        "display_name": display_name,
        "system_language": language,
        "password": make_password(None),
    }
    user, _ = User.objects.get_or_create(email=normalize_email(email), defaults=defaults)
    if existing := tenancy.memberships.active_or_pending().filter(user=user).first():
        is_active = existing.status == MembershipStatus.ACTIVE
        code = ErrorCode.ALREADY_MEMBER if is_active else ErrorCode.ALREADY_INVITED
        raise ApiError(409, code, f"The address already has an {existing.status} membership.")
    expired_invitations = tenancy.memberships.not_removed().filter(user=user)
    expired_invitations.update(status=MembershipStatus.REMOVED)
    if role == Role.HOLDER and tenancy.memberships.not_removed().filter(role=role).exists():
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, f"Unit {unit.name} already has a holder.")
    membership = tenancy.memberships.create(
        user=user,
        role=role,
        invited_by=inviter.user if inviter else None,
        invited_name=display_name,
    )
    replace_grants(membership, entrance_ids)
    renew_invitation(membership)
    return membership


@transaction.atomic
def renew_invitation(membership: Membership) -> None:
    """Restarts the invitation's lifetime and mails it."""
    lock_unit(membership.tenancy.unit_id)
    membership.invite_expires_at = compute_invite_expiry(membership.invited_by)
    invitations = Membership.objects.filter(id=membership.id, status=MembershipStatus.INVITED)
    if not invitations.update(invite_expires_at=membership.invite_expires_at):
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, "The membership is no longer an invitation.")
    enforce_member_limit(membership)
    mail_invitation(membership)
    announce_membership_change(membership)


@transaction.atomic
def accept_invitation(membership: Membership) -> None:
    lock_unit(membership.tenancy.unit_id)
    acceptable_row = Membership.objects.active_or_pending().filter(id=membership.id)
    if not acceptable_row.update(status=MembershipStatus.ACTIVE, invite_expires_at=None):
        raise ApiError(409, ErrorCode.INVITE_EXPIRED, "The invitation expired or was cancelled.")
    announce_membership_change(membership)
