from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from common.errors import ApiError, ErrorCode
from common.rate_limits import enforce_rate_limit
from common.views import IDEMPOTENCY_KEY_PARAMETER
from entrances.authentication import PanelView
from entrances.grants import get_granted_entrance_ids
from entrances.serializers import UnlockEventSerializer
from passes import serializers
from passes.arrivals import admit_guest, filter_open_arrivals, list_host_arrivals
from passes.creation import create_delivery_pass, create_pass
from passes.entries import submit_entry
from passes.events import GuestArrivalSerializer
from passes.models import Pass
from passes.revocation import revoke_passes
from passes.selectors import get_visible_pass, is_managed_by, list_unit_passes
from properties.models import Membership
from properties.selectors import get_active_membership


def build_context(viewer: Membership) -> dict[str, Any]:
    return {"viewer": viewer, "granted_entrance_ids": get_granted_entrance_ids(viewer)}


class PassView(PhoneView):
    def respond_with_pass(self, pass_id: UUID, status: int = 200) -> Response:
        guest_pass, viewer = get_visible_pass(self.user, pass_id)
        serializer = serializers.PassSerializer(guest_pass, context=build_context(viewer))
        return Response(serializer.data, status=status)

    def handle_creation(self, create: Callable[..., Pass], fields: dict[str, Any]) -> Response:
        membership = get_active_membership(self.user, fields.pop("membership_id"))
        guest_pass = create(membership, self.get_idempotency_key(self.user.id), **fields)
        return self.respond_with_pass(guest_pass.id, status=201)


class PassListView(PassView):
    @extend_schema(
        parameters=[serializers.PassQuerySerializer],
        responses=serializers.PassSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists the unit's live passes and its 50 latest past ones."""
        query = self.parse_query(serializers.PassQuerySerializer)
        viewer = get_active_membership(self.user, query["membership_id"])
        passes = list_unit_passes(viewer.tenancy_id)
        serializer = serializers.PassSerializer(passes, many=True, context=build_context(viewer))
        return Response(serializer.data)

    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=serializers.NewPassSerializer,
        responses={201: serializers.PassSerializer},
    )
    def post(self, request: Request) -> Response:
        return self.handle_creation(create_pass, self.parse_body(serializers.NewPassSerializer))


class DeliveryPassView(PassView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=serializers.NewDeliveryPassSerializer,
        responses={201: serializers.PassSerializer},
    )
    def post(self, request: Request) -> Response:
        """Creates a PIN for one visit today. It opens each entrance once within 10 minutes."""
        fields = self.parse_body(serializers.NewDeliveryPassSerializer)
        return self.handle_creation(create_delivery_pass, fields)


class PassDetailView(PassView):
    @extend_schema(responses=serializers.PassSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return self.respond_with_pass(id)


class RevokeView(PassView):
    @extend_schema(request=None, responses=serializers.PassSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """For the creator and the holder. An expired or revoked pass stays as it is."""
        if not is_managed_by(*get_visible_pass(self.user, id)):
            message = "Only the holder revokes another member's pass."
            raise ApiError(403, ErrorCode.HOLDER_ONLY, message)
        revoke_passes(Pass.objects.filter(id=id))
        return self.respond_with_pass(id)


class GuestArrivalListView(PhoneView):
    @extend_schema(responses=GuestArrivalSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the early or late guests whom the user can still admit."""
        arrivals = filter_open_arrivals(list_host_arrivals(self.user.id))
        return Response(GuestArrivalSerializer(arrivals, many=True).data)


class AdmitView(PhoneView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER], request=None, responses=UnlockEventSerializer
    )
    def post(self, request: Request, id: UUID) -> Response:
        """The host's own unlock of the entrance where the guest waits."""
        arrival = get_object_or_404(list_host_arrivals(self.user.id), id=id)
        event = admit_guest(arrival, self.get_idempotency_key(self.user.id))
        return Response(UnlockEventSerializer(event).data)


class PanelEntryView(PanelView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=serializers.NewPanelEntrySerializer,
        responses=serializers.PanelEntrySerializer,
    )
    def post(self, request: Request) -> Response:
        """Presents a QR code or a PIN at the panel's entrance. Responds within 8 s."""
        fields = self.parse_body(serializers.NewPanelEntrySerializer)
        # Each kind has its own limit, so that PIN guessing never blocks QR passes.
        enforce_rate_limit("entry_panel", f"{self.panel.id}:{fields['kind']}")
        outcome = submit_entry(self.entrance, self.get_idempotency_key(self.panel.id), **fields)
        return Response(serializers.PanelEntrySerializer(outcome).data)
