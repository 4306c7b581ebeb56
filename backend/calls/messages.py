"""Written messages: a resident's reply, and what a visitor leaves after an unanswered call."""

from functools import partial

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from calls.announcements import announce_to_history, announce_to_panel
from calls.models import Call, VisitorMessage, VisitorMessagePreset
from calls.pushes import build_history_path
from calls.services import list_calls
from calls.state import PhoneCall, can_leave_message
from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from properties.models import Membership
from push.notifications import Notification, notify_users


def send_reply(phone_call: PhoneCall, preset: str = "", text: str = "") -> None:
    call = phone_call.call
    if phone_call.get_cancel_reason():
        raise ApiError(
            409, ErrorCode.CALL_NOT_ACTIVE, f"Call {call.id} has ended for this session."
        )
    enforce_rate_limit("call_reply", call.id)
    call.replies.create(author_id=phone_call.session.user_id, preset=preset, text=text)
    # An accept may have happened since the call was loaded.
    announce_to_panel(list_calls().get(id=call.id))
    announce_to_history(call)


def build_message_notification(message: VisitorMessage, is_silent: bool) -> Notification:
    preset_texts: dict[str, str] = {
        VisitorMessagePreset.DELIVERY_LEFT: _("I left a delivery"),
        VisitorMessagePreset.WILL_RETURN: _("I'll come back later"),
        VisitorMessagePreset.PLEASE_CALL: _("Please call me"),
    }
    return Notification(
        kind="visitor_message",
        title=_("Visitor message · %(entrance)s") % {"entrance": message.call.entrance.name},
        body=message.text or preset_texts[message.preset],
        path=build_history_path(message.call),
        is_silent=is_silent,
    )


@transaction.atomic
def leave_message(call: Call, preset: str = "", text: str = "") -> None:
    call.refresh_from_db(from_queryset=list_calls().select_for_update(of=["self"]))
    if not can_leave_message(call):
        reason = f"Call {call.id} is live, was answered, is too old or already has a message."
        raise ApiError(409, ErrorCode.MESSAGE_NOT_ALLOWED, reason)
    enforce_rate_limit("visitor_message_unit", call.unit_id)
    message = VisitorMessage.objects.create(call=call, preset=preset, text=text)
    announce_to_history(call)
    for member in Membership.objects.active().filter(tenancy=call.tenancy_id):
        is_silent = member.is_in_do_not_disturb(timezone.now(), call.property.get_zone())
        notify_users([member.user_id], partial(build_message_notification, message, is_silent))
