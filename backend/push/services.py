from django.db import transaction
from django.db.models import Q

from accounts.models import Session, User
from push.models import Device


@transaction.atomic
def register_device(
    session: Session,
    platform: str,
    push_token: str | None,
    voip_token: str | None,
    apns_environment: str,
    language: str,
) -> None:
    """A token belongs to the last session that registered it."""
    # This update also locks the user's row, which orders a phone's simultaneous registrations.
    User.objects.filter(id=session.user_id).update(system_language=language)
    has_same_token = Q(push_token=push_token or None) | Q(voip_token=voip_token or None)
    Device.objects.filter(has_same_token).exclude(session=session).delete()
    fields = {
        "platform": platform,
        "push_token": push_token or "",
        "voip_token": voip_token or "",
        "apns_environment": apns_environment,
        "language": language,
    }
    Device.objects.update_or_create(session=session, defaults=fields)
