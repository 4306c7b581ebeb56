from dataclasses import dataclass
from uuid import UUID

from django.db.models import Case, Prefetch, QuerySet, When
from django.shortcuts import get_object_or_404

from accounts.models import User
from common.errors import ApiError, ErrorCode
from entrances.models import AccessGrant
from households.invitations import MEMBER_LIMIT, count_members
from passes.models import Pass
from passes.selectors import filter_live_passes
from properties.models import Membership, MembershipStatus, Role


@dataclass(frozen=True)
class Household:
    unit_name: str
    member_limit: int
    member_count: int
    can_manage: bool
    members: list[Membership]


def list_user_memberships(user: User) -> QuerySet[Membership]:
    grants = Prefetch("grants", AccessGrant.objects.effective())
    memberships = user.memberships.active_or_pending().with_property().select_related("invited_by")
    return memberships.prefetch_related(grants).order_by("created_at")


def list_members(tenancy_id: UUID) -> QuerySet[Membership]:
    """Includes expired invitations, which the holder can resend."""
    live_passes = filter_live_passes(Pass.objects.order_by("created_at"))
    return (
        Membership.objects.not_removed()
        .filter(tenancy=tenancy_id)
        .select_related("user")
        .prefetch_related(Prefetch("passes", live_passes))
        .order_by(Case(When(role=Role.HOLDER, then=0), default=1), "created_at")
    )


def get_household(viewer: Membership) -> Household:
    return Household(
        unit_name=viewer.tenancy.unit.name,
        member_limit=MEMBER_LIMIT,
        member_count=count_members(viewer.tenancy),
        can_manage=viewer.role == Role.HOLDER,
        members=list(list_members(viewer.tenancy_id)),
    )


def require_holder(membership: Membership) -> None:
    if membership.role != Role.HOLDER:
        raise ApiError(403, ErrorCode.HOLDER_ONLY, "Only the holder manages the household.")


def get_managed_member(user: User, membership_id: UUID) -> Membership:
    """Returns a household member of a unit whose holder is `user`."""
    members = Membership.objects.not_removed().select_related("tenancy", "user")
    member = get_object_or_404(members, id=membership_id)
    viewer = get_object_or_404(
        user.memberships, tenancy=member.tenancy_id, status=MembershipStatus.ACTIVE
    )
    require_holder(viewer)
    if member == viewer:
        raise ApiError(409, ErrorCode.CANNOT_REMOVE_SELF, "The holder cannot target themselves.")
    if member.role == Role.STAFF:
        raise ApiError(403, ErrorCode.FORBIDDEN, "Only a manager manages staff.")
    return member
