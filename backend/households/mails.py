from urllib.parse import urlencode

from django.conf import settings
from django.utils.formats import date_format
from django.utils.translation import gettext as _

from common.mail import Mail
from properties.models import Membership


def build_invitation_mail(membership: Membership) -> Mail:
    unit, inviter = membership.tenancy.unit, membership.invited_by
    assert membership.invite_expires_at is not None
    values = {
        "property": unit.property.name,
        "unit": unit.name,
        "inviter": inviter.get_short_name() if inviter else "",
        "email": membership.user.email,
        "date": date_format(
            membership.invite_expires_at.astimezone(unit.property.get_zone()).date()
        ),
    }
    if inviter:
        first_paragraph = _(
            "%(inviter)s invited you to join their household at %(property)s (%(unit)s)."
        )
    else:
        first_paragraph = _(
            "Your property manager invited you to use Lintel at %(property)s (%(unit)s)."
        )
    return Mail(
        subject=_("You're invited to %(property)s on Lintel") % values,
        heading=_("Welcome to %(property)s") % values,
        paragraphs=[
            first_paragraph % values,
            _("See who's at the door, let them in from anywhere, and send passes to your guests."),
        ],
        action_label=_("Open Lintel"),
        action_url=f"{settings.PUBLIC_URL}/invite/?{urlencode({'email': membership.user.email})}",
        footnote=_("Sign in with %(email)s. This invitation is valid until %(date)s.") % values,
    )


def build_removal_mail(membership: Membership, revoked_labels: list[str]) -> Mail:
    unit = membership.tenancy.unit
    values = {"property": unit.property.name, "unit": unit.name}
    paragraphs = [
        _("You no longer get calls or open entrances for %(property)s (%(unit)s).") % values,
        _("Your phones were signed out. If you use Lintel elsewhere, just sign in again."),
    ]
    if revoked_labels:
        paragraphs.append(_("These passes and PINs of yours no longer work:"))
    title = _("Your access to %(property)s has ended") % values
    return Mail(subject=title, heading=title, paragraphs=paragraphs, items=revoked_labels)
