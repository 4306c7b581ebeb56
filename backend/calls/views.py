"""Call endpoints for phones."""

from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from accounts.models import Session
from calls import links, serializers, services
from calls.messages import send_reply
from calls.models import Call, CallStatus, CancelReason
from calls.ringing import start_test_ring
from calls.selectors import get_phone_call, list_active_phone_calls
from calls.snapshots import build_snapshot_response
from calls.state import PhoneCall
from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from common.views import IDEMPOTENCY_KEY_PARAMETER, PublicView
from entrances.grants import is_entrance_granted
from entrances.models import UnlockSource
from entrances.serializers import UnlockEventSerializer
from entrances.unlocks import announce_door_opened, unlock_for_user
from properties.selectors import get_active_membership


def can_unlock(phone_call: PhoneCall) -> bool:
    return is_entrance_granted(phone_call.recipient.membership_id, phone_call.call.entrance_id)


def find_unlock_denial(phone_call: PhoneCall) -> ErrorCode | None:
    call = phone_call.call
    if call.status != CallStatus.ANSWERED or call.answered_by_id != phone_call.session.user_id:
        return ErrorCode.CALL_NOT_ACTIVE
    return None if can_unlock(phone_call) else ErrorCode.NOT_GRANTED


def serialize_call(phone_call: PhoneCall) -> dict[str, Any]:
    context = {
        "can_unlock": can_unlock(phone_call),
        "cancel_reason": phone_call.get_cancel_reason(),
    }
    return serializers.CallSerializer(phone_call.call, context=context).data


def decline_call(session: Session, call_id: UUID) -> Response:
    phone_call = get_phone_call(session, call_id)
    services.stop_recipient(phone_call.call, phone_call.recipient, CancelReason.DECLINED)
    return Response(status=204)


class ActiveCallListView(PhoneView):
    @extend_schema(responses=serializers.CallSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the calls that this phone should ring for or has won."""
        return Response([serialize_call(call) for call in list_active_phone_calls(self.session)])


class CallView(PhoneView):
    @extend_schema(responses=serializers.CallSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(serialize_call(get_phone_call(self.session, id)))


class AcceptView(PhoneView):
    @extend_schema(request=None, responses=serializers.CallSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """The first phone wins and may repeat this. Others get 409 with `details.cancelReason`."""
        phone_call = get_phone_call(self.session, id)
        services.accept_call(phone_call)
        return Response(serialize_call(phone_call))


class DeclineView(PhoneView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        return decline_call(self.session, id)


class SignedDeclineView(PublicView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, token: str) -> Response:
        """The `declineUrl` of a ring push, for a phone whose app is not running."""
        call_id, session_id = links.parse_decline_token(token)
        return decline_call(get_object_or_404(Session, id=session_id), call_id)


class EndView(PhoneView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        phone_call = get_phone_call(self.session, id)
        if not phone_call.is_winner():
            raise ApiError(409, ErrorCode.CALL_NOT_ACTIVE, "This phone did not answer the call.")
        services.close_call(phone_call.call, CancelReason.ENDED)
        return Response(status=204)


class CallUnlockView(PhoneView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER], request=None, responses=UnlockEventSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Opens the call's entrance, for the member who answered, while the call is active."""
        phone_call = get_phone_call(self.session, id)
        event = unlock_for_user(
            entrance=phone_call.call.entrance,
            tenancy_id=phone_call.recipient.membership.tenancy_id,
            user_id=self.user.id,
            source=UnlockSource.CALL,
            denial_code=find_unlock_denial(phone_call),
            idempotency_key=self.get_idempotency_key(self.user.id),
        )
        announce_door_opened(event)
        return Response(UnlockEventSerializer(event).data)


class ReplyView(PhoneView):
    @extend_schema(request=serializers.NewReplySerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Shows a reply on the panel. A ringing call keeps ringing."""
        phone_call = get_phone_call(self.session, id)
        send_reply(phone_call, **self.parse_body(serializers.NewReplySerializer))
        return Response(status=204)


class SnapshotView(PublicView):
    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, token: str) -> HttpResponse:
        return build_snapshot_response(
            get_object_or_404(Call, id=links.parse_snapshot_token(token))
        )


class TestRingView(PhoneView):
    @extend_schema(
        request=serializers.NewTestRingSerializer, responses=serializers.TestRingSerializer
    )
    def post(self, request: Request) -> Response:
        """Rings this phone by push, unless the response names a blocker. No call is recorded."""
        membership_id = self.parse_body(serializers.NewTestRingSerializer)["membership_id"]
        membership = get_active_membership(self.user, membership_id)
        enforce_rate_limit("test_ring_session", self.session.id)
        call_id, blocker = start_test_ring(self.session, membership)
        result = {"call_id": call_id, "blocker": blocker}
        return Response(serializers.TestRingSerializer(result).data)
