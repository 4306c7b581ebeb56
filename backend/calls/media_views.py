"""WebRTC signalling between a call's panel and its phones."""

from typing import cast
from uuid import UUID

from django.conf import settings
from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneAuthentication
from accounts.models import Session
from calls import media_serializers as serializers
from calls.media import list_ice_servers
from calls.models import LIVE_STATUSES, Call
from calls.selectors import get_panel_call, get_phone_call
from common.errors import ApiError, ErrorCode
from common.events import Audience, publish_event
from common.views import ApiView
from entrances.authentication import PanelAuthentication
from entrances.models import SiteDevice


class MediaView(ApiView):
    authentication_classes = [PhoneAuthentication, PanelAuthentication]
    rate_limit_name = "media"

    @property
    def credential(self) -> Session | SiteDevice:
        return cast(Session | SiteDevice, self.request.auth)

    def get_live_call(self, room: UUID) -> Call:
        if isinstance(self.credential, Session):
            phone_call = get_phone_call(self.credential, room)
            call, is_live = phone_call.call, phone_call.get_cancel_reason() is None
        else:
            call = get_panel_call(self.credential, room)
            is_live = call.status in LIVE_STATUSES
        if not is_live:
            raise ApiError(
                409, ErrorCode.CALL_NOT_ACTIVE, f"Call {room} has ended for this client."
            )
        return call


class JoinView(MediaView):
    @extend_schema(request=None, responses=serializers.MediaRoomSerializer)
    def post(self, request: Request, room: UUID) -> Response:
        self.get_live_call(room)
        configuration = {
            "ice_servers": list_ice_servers(self.credential.id),
            "ice_transport_policy": settings.ICE_TRANSPORT_POLICY,
        }
        return Response(serializers.MediaRoomSerializer(configuration).data)


class SignalView(MediaView):
    @extend_schema(request=serializers.NewSignalSerializer, responses={204: None})
    def post(self, request: Request, room: UUID) -> Response:
        """Forwards a signal to the other side as a `media_signal` event."""
        call = self.get_live_call(room)
        signal = self.parse_body(serializers.NewSignalSerializer)
        if isinstance(self.credential, Session):
            peer_id, receiver_id = self.credential.id, call.panel_id
        else:
            peer_id = receiver_id = validate_peer_id(call, signal.get("peer_id"))
        event = serializers.MediaSignalEventSerializer(
            {"signal": {**signal, "room": room, "peer_id": peer_id}}
        )
        publish_event(Audience.CREDENTIAL, receiver_id, event)
        return Response(status=204)


def validate_peer_id(call: Call, peer_id: UUID | None) -> UUID:
    if peer_id is None:
        raise ValidationError({"peer_id": ["A panel must name the phone."]}, "required")
    if not call.recipients.filter(membership__user__sessions=peer_id).exists():
        raise Http404
    return peer_id
