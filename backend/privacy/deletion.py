from functools import partial
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from accounts.models import User
from accounts.services import revoke_sessions
from common.errors import ApiError, ErrorCode
from common.mail import Mail
from common.tasks import enqueue_mail
from entrances.models import UnlockEvent
from households.removal import end_membership
from passes.models import Pass
from passes.revocation import revoke_passes
from privacy.models import DeletionRequest, DeletionStatus
from properties.models import Property


@transaction.atomic
def request_deletion(user: User) -> DeletionRequest:
    """Ends the user's sessions, memberships and passes now. A job erases the data."""
    other_managers = User.objects.filter(is_active=True).exclude(id=user.id)
    if Property.objects.filter(managers=user).exclude(managers__in=other_managers).exists():
        raise ApiError(409, ErrorCode.LAST_MANAGER, "The user is a property's only manager.")
    request = DeletionRequest.objects.get_or_create(user=user)[0]
    # Like every other writer, this locks units before passes. The order prevents a deadlock.
    memberships = list(user.memberships.not_removed().with_property().order_by("tenancy__unit"))
    request.properties.add(*{membership.tenancy.unit.property for membership in memberships})
    User.objects.filter(id=user.id).update(is_active=False)
    for membership in memberships:
        end_membership(membership)
    revoke_passes(Pass.objects.filter(membership__user=user))
    revoke_sessions(user.sessions.all())
    return request


def build_confirmation() -> Mail:
    title = _("Your Lintel data is deleted")
    paragraphs = [
        _("Your account, phones and passes are erased, as you asked."),
        _("Your past entries stay in the property's log without your name, until they expire."),
    ]
    return Mail(subject=title, heading=title, paragraphs=paragraphs)


def build_manager_notice(user: User, managed_property: Property) -> Mail:
    memberships = user.memberships.filter(tenancy__unit__property=managed_property)
    unit_names = memberships.values_list("tenancy__unit__name", flat=True).distinct()
    title = _("Someone at %(property)s deleted their account") % {"property": managed_property.name}
    paragraph = _(
        "Their access has ended. If they were the account holder, their household's has too. "
        "Check whether these units need a new invitation:"
    )
    return Mail(subject=title, heading=title, paragraphs=[paragraph], items=list(unit_names))


@transaction.atomic
def complete_deletion(request_id: UUID) -> None:
    """Mails the user and their managers, and erases the user.

    History keeps its rows, because their foreign keys to the user become null.
    """
    request = DeletionRequest.objects.select_for_update().get(id=request_id)
    if user := request.user:
        enqueue_mail(user.email, user.get_language(), build_confirmation)
        for managed_property in request.properties.all():
            for manager in managed_property.managers.filter(is_active=True):
                build_notice = partial(build_manager_notice, user, managed_property)
                enqueue_mail(manager.email, manager.get_language(), build_notice)
        # An idempotency key starts with its user's ID.
        Pass.objects.filter(membership__user=user).update(label="", idempotency_key=None)
        UnlockEvent.objects.filter(user=user).update(idempotency_key=None)
        user.delete()
        request.user, request.status, request.completed_at = (
            None,
            DeletionStatus.DONE,
            timezone.now(),
        )
        request.save()
