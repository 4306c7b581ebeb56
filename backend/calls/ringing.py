"""Starts calls and test rings."""

from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from accounts.models import Session
from calls.announcements import announce_to_history
from calls.models import RING_DURATION, Call, CallRecipient, CallStatus, CancelReason
from calls.pushes import build_ring_push
from calls.serializers import CallRingingEventSerializer
from calls.services import enforce_deadline, hang_up_panel, list_live_calls
from calls.tasks import send_ring_pushes
from common.events import Audience, publish_event
from common.jobs import enqueue_on_commit
from entrances.grants import annotate_grant
from entrances.models import Entrance, SiteDevice
from properties.models import Membership, Unit
from push.delivery import is_push_configured
from push.models import Device
from push.notifications import enqueue_pushes


def start_call(panel: SiteDevice, entrance: Entrance, unit: Unit) -> Call:
    """Rings the unit. With nobody to ring, the call is missed at once."""
    for previous_call in list_live_calls().filter(panel=panel):
        enforce_deadline(previous_call)
        hang_up_panel(previous_call)

    now = timezone.now()
    tenancy = unit.tenancies.filter(ended_at=None).first()
    has_device = Exists(Device.objects.filter(session__user=OuterRef("user")))
    memberships = Membership.objects.active().filter(has_device, tenancy=tenancy)
    members = [
        member
        for member in annotate_grant(memberships, entrance)
        if not member.is_in_do_not_disturb(now, panel.property.get_zone())
    ]

    call = Call(
        property=panel.property,
        entrance=entrance,
        panel=panel,
        unit=unit,
        tenancy=tenancy,
        status=CallStatus.RINGING,
        started_at=now,
        deadline=now + RING_DURATION,
    )
    if not members:
        call.status, call.end_reason = CallStatus.MISSED, CancelReason.MISSED
        call.has_rung, call.ended_at, call.deadline = False, now, now
    with transaction.atomic():
        call.save(force_insert=True)
        CallRecipient.objects.bulk_create(
            CallRecipient(call=call, membership=member) for member in members
        )
    if members:
        enqueue_on_commit(send_ring_pushes, str(call.id))
    for member in members:
        context = {"can_unlock": member.is_granted, "cancel_reason": None}
        event = CallRingingEventSerializer({"call": call}, context=context)
        publish_event(Audience.USER, member.user_id, event)
    announce_to_history(call)
    return call


def start_test_ring(session: Session, membership: Membership) -> tuple[UUID, str | None]:
    """Rings this phone alone, by push. Returns the call ID and what blocked the ring."""
    call_id, now, unit = uuid4(), timezone.now(), membership.tenancy.unit
    if membership.is_in_do_not_disturb(now, unit.property.get_zone()):
        return call_id, "do_not_disturb"
    device = Device.objects.filter(session=session).first()
    if device is None:
        return call_id, "no_push_token"
    with translation.override(device.get_language()):
        entrance = Entrance(name=_("Test call"))
    unsaved_call = Call(
        id=call_id,
        property=unit.property,
        entrance=entrance,
        unit=unit,
        deadline=now + RING_DURATION,
    )
    push = build_ring_push(unsaved_call, device, is_test=True)
    if not push.token:
        return call_id, "no_push_token"
    if not is_push_configured(device.platform):
        return call_id, "push_not_configured"
    enqueue_pushes([push])
    return call_id, None
