"""Call endpoints for panels."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from calls.messages import leave_message
from calls.ringing import start_call
from calls.selectors import get_panel_call
from calls.serializers import NewCallSerializer, NewVisitorMessageSerializer, PanelCallSerializer
from calls.services import hang_up_panel
from calls.snapshots import store_snapshot
from common.parsers import JpegParser
from common.rate_limits import enforce_rate_limit
from entrances.authentication import PanelView


class PanelCallListView(PanelView):
    @extend_schema(request=NewCallSerializer, responses={201: PanelCallSerializer})
    def post(self, request: Request) -> Response:
        """Calls a unit, and ends this panel's previous call."""
        unit_id = self.parse_body(NewCallSerializer)["unit_id"]
        unit = get_object_or_404(self.panel.property.units, id=unit_id)
        enforce_rate_limit("call_unit", unit.id)
        call = start_call(self.panel, self.entrance, unit)
        return Response(PanelCallSerializer(call).data, status=201)


class PanelCallView(PanelView):
    @extend_schema(responses=PanelCallSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(PanelCallSerializer(get_panel_call(self.panel, id)).data)


class PanelEndView(PanelView):
    @extend_schema(request=None, responses=PanelCallSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        call = get_panel_call(self.panel, id)
        hang_up_panel(call)
        return Response(PanelCallSerializer(call).data)


class SnapshotUploadView(PanelView):
    parser_classes = [JpegParser]

    @extend_schema(request={"image/jpeg": OpenApiTypes.BINARY}, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        """At most 512 KiB, and 1920 pixels a side."""
        call = get_panel_call(self.panel, id)
        # DRF represents an empty body as an empty dictionary.
        store_snapshot(call, request.data if isinstance(request.data, bytes) else b"")
        return Response(status=204)


class VisitorMessageView(PanelView):
    @extend_schema(request=NewVisitorMessageSerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        call = get_panel_call(self.panel, id)
        leave_message(call, **self.parse_body(NewVisitorMessageSerializer))
        return Response(status=204)
