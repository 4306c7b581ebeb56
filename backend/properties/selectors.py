from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from properties.models import Membership, Unit


def get_active_membership(user: User, membership_id: UUID) -> Membership:
    """Raises Http404 for another user's membership and for one that is not active."""
    return get_object_or_404(user.memberships.active().with_property(), id=membership_id)


def lock_unit(unit_id: UUID) -> Unit:
    """Orders the changes to a unit's memberships, grants and passes until the transaction ends."""
    return Unit.objects.select_for_update(no_key=True).get(id=unit_id)
