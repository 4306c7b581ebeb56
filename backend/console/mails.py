from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.utils.encoding import force_bytes
from django.utils.formats import date_format
from django.utils.http import urlsafe_base64_encode
from django.utils.translation import gettext as _

from accounts.models import User
from common.mail import Mail
from console.navigation import get_url
from entrances.models import Entrance
from properties.models import Property


def build_overview_url(property: Property) -> str:
    return f"{settings.PUBLIC_URL}{get_url('index')}?property={property.id}"


def build_password_url(user: User) -> str:
    encoded_id = urlsafe_base64_encode(force_bytes(user.id))
    token = default_token_generator.make_token(user)
    return settings.PUBLIC_URL + get_url("password_reset_confirm", encoded_id, token)


def build_password_reset_mail(user: User) -> Mail:
    title = _("Reset your Lintel password")
    return Mail(
        subject=title,
        heading=title,
        paragraphs=[_("This link works once, for 24 hours.")],
        action_label=_("Choose a password"),
        action_url=build_password_url(user),
        footnote=_("Didn't ask for it? Ignore this e-mail. Your password stays the same."),
    )


def build_manager_invitation_mail(user: User, property: Property) -> Mail:
    title = _("You now manage %(property)s on Lintel") % {"property": property.name}
    paragraphs = [_("In the console you manage its entrances and residents, and see who came in.")]
    if user.has_usable_password():
        label, url = _("Open the console"), build_overview_url(property)
    else:
        label, url = _("Choose a password"), build_password_url(user)
        paragraphs.append(_("This link works once, for 24 hours."))
    return Mail(
        subject=title, heading=title, paragraphs=paragraphs, action_label=label, action_url=url
    )


def describe_outage(entrance: Entrance) -> str:
    assert entrance.online_until is not None
    since = entrance.online_until.astimezone(entrance.property.get_zone())
    values = {"entrance": entrance.name, "time": date_format(since, "DATETIME_FORMAT")}
    return _("%(entrance)s, since %(time)s") % values


def build_offline_mail(property: Property, entrances: list[Entrance]) -> Mail:
    values = {"property": property.name, "entrances": ", ".join(map(str, entrances))}
    title = _("Offline at %(property)s: %(entrances)s") % values
    return Mail(
        subject=title,
        heading=title,
        paragraphs=[
            _(
                "The app, passes and PINs can't open an entrance while it is offline. "
                "Check the power and network of the gateway and the relay."
            )
        ],
        items=[describe_outage(entrance) for entrance in entrances],
        action_label=_("Open the console"),
        action_url=build_overview_url(property),
        footnote=_("We'll write again when the connection is back."),
    )


def build_recovery_mail(property: Property, entrances: list[Entrance]) -> Mail:
    values = {"property": property.name, "entrances": ", ".join(map(str, entrances))}
    title = _("Back online at %(property)s: %(entrances)s") % values
    return Mail(
        subject=title,
        heading=title,
        paragraphs=[_("The connection is back. There is nothing more to do.")],
        action_label=_("Open the console"),
        action_url=build_overview_url(property),
    )
