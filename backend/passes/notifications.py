"""What hosts and managers are told about passes."""

from django.conf import settings
from django.utils import timezone
from django.utils.translation import gettext as _

from common.errors import ErrorCode
from common.mail import Mail
from entrances.models import Entrance
from passes.formatting import format_instant
from passes.models import GuestArrival, KeypadAlert, Pass
from passes.selectors import find_host
from properties.models import Membership
from push.notifications import Notification, notify_users


def is_host_in_do_not_disturb(host: Membership, guest_pass: Pass) -> bool:
    return host.is_in_do_not_disturb(timezone.now(), guest_pass.property.get_zone())


def notify_pass_use(guest_pass: Pass, entrance: Entrance) -> None:
    def build_notification() -> Notification:
        return Notification(
            kind="pass_used",
            title=_("Pass used · %(label)s") % {"label": guest_pass.label},
            body=f"{entrance.name} · {guest_pass.property.name}",
            path=f"/passes/{guest_pass.id}",
            is_silent=is_silent,
        )

    if host := find_host(guest_pass):
        is_silent = is_host_in_do_not_disturb(host, guest_pass)
        notify_users([host.user_id], build_notification)


def describe_arrival(arrival: GuestArrival) -> str:
    guest_pass = arrival.guest_pass
    if arrival.reason == ErrorCode.PASS_NOT_STARTED:
        start = format_instant(guest_pass.valid_from, guest_pass.property)
        return _("Their pass starts %(time)s. You have 2 minutes to let them in.") % {"time": start}
    if arrival.reason == ErrorCode.PASS_EXPIRED:
        end = format_instant(guest_pass.valid_to, guest_pass.property)
        return _("Their pass ended %(time)s. You have 2 minutes to let them in.") % {"time": end}
    return _("It's outside their pass's hours. You have 2 minutes to let them in.")


def notify_arrival(arrival: GuestArrival) -> None:
    def build_notification() -> Notification:
        values = {"label": arrival.guest_pass.label, "entrance": arrival.entrance.name}
        return Notification(
            kind="guest_arrived",
            title=_("%(label)s is at %(entrance)s") % values,
            body=describe_arrival(arrival),
            path="/",
            is_silent=is_host_in_do_not_disturb(arrival.host, arrival.guest_pass),
            lifetime=arrival.expires_at - arrival.at,
            collapse_id=str(arrival.guest_pass_id),
        )

    notify_users([arrival.host.user_id], build_notification)


def build_keypad_alert_mail(alert: KeypadAlert, entrance: Entrance) -> Mail:
    values = {
        "property": alert.property.name,
        "count": alert.failure_count,
        "entrance": entrance.name,
        "time": format_instant(alert.ends_at, alert.property),
    }
    title = _("Keypads at %(property)s now ask for the unit") % values
    paragraphs = [
        _(
            "Wrong PINs reached the daily limit of %(count)s. The latest entry was at "
            "%(entrance)s. This can be typing mistakes, or someone guessing."
        ),
        _(
            "Until %(time)s, guests choose their host's unit after typing a PIN. Five more wrong "
            "PINs within 30 minutes pause the keypads for the rest of that half hour."
        ),
    ]
    return Mail(
        subject=title,
        heading=title,
        paragraphs=[paragraph % values for paragraph in paragraphs],
        action_label=_("Open the console"),
        action_url=f"{settings.PUBLIC_URL}/console/",
        footnote=_("Calls, QR passes and the app work as usual."),
    )
