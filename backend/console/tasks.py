from contextlib import suppress

from celery import shared_task
from django.core.management import call_command
from django.utils import translation

from accounts.models import User
from common.errors import ApiError
from common.jobs import enqueue_on_commit
from common.mail import deliver_mail
from console.alerts import report_ended_outages, report_new_outages
from console.mails import build_manager_invitation_mail, build_password_reset_mail
from households.invitations import renew_invitation
from properties.models import Membership, Property

INVITATION_BATCH_SIZE = 100


@shared_task
def send_entrance_alerts() -> None:
    report_new_outages()
    report_ended_outages()


@shared_task
def clear_expired_sessions() -> None:
    call_command("clearsessions")


@shared_task
def send_invitations(membership_ids: list[str]) -> None:
    """Requeues itself after each batch, so that a sign-in code never waits for a whole roster."""
    batch = Membership.objects.filter(id__in=membership_ids[:INVITATION_BATCH_SIZE])
    for membership in batch.with_property().select_related("user", "invited_by"):
        # The invitation was accepted or cancelled meanwhile, or its household is now full.
        with suppress(ApiError):
            renew_invitation(membership)
    if remaining_ids := membership_ids[INVITATION_BATCH_SIZE:]:
        enqueue_on_commit(send_invitations, remaining_ids)


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_password_reset(email: str) -> None:
    """The request takes the same time for unknown addresses, and no token enters the broker."""
    if user := User.objects.filter(email=email, is_active=True, is_staff=True).first():
        with translation.override(user.get_language()):
            deliver_mail(user.email, build_password_reset_mail(user))


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=8)
def send_manager_invitation(user_id: str, property_id: str) -> None:
    if property := Property.objects.filter(id=property_id, managers__id=user_id).first():
        user = User.objects.get(id=user_id)
        with translation.override(user.get_language()):
            deliver_mail(user.email, build_manager_invitation_mail(user, property))
