"""Endpoints for panels and gateways."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.views import PublicView
from entrances import commands, serializers
from entrances.authentication import GatewayView, PanelView
from entrances.directory import find_front_desk, search_directory
from entrances.pairing import pair_site_device
from entrances.status import record_heartbeat


class PairingView(PublicView):
    rate_limit_name = "pairing_client"

    @extend_schema(
        request=serializers.PairingCodeSerializer, responses=serializers.PairingSerializer
    )
    def post(self, request: Request) -> Response:
        token = pair_site_device(**self.parse_body(serializers.PairingCodeSerializer))
        return Response(serializers.PairingSerializer({"token": token}).data)


class PanelInfoView(PanelView):
    @extend_schema(responses=serializers.PanelInfoSerializer)
    def get(self, request: Request) -> Response:
        info = {
            "property": self.panel.property,
            "entrance": self.entrance,
            "front_desk": find_front_desk(self.panel.property_id),
        }
        return Response(serializers.PanelInfoSerializer(info).data)


class DirectoryView(PanelView):
    @extend_schema(
        parameters=[serializers.DirectoryQuerySerializer],
        responses=serializers.DirectoryUnitSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        search = self.parse_query(serializers.DirectoryQuerySerializer)["search"]
        units = search_directory(self.panel.property_id, search)
        return Response(serializers.DirectoryUnitSerializer(units, many=True).data)


class HeartbeatView(GatewayView):
    @extend_schema(
        request=serializers.HeartbeatSerializer, responses=serializers.GatewayInfoSerializer
    )
    def post(self, request: Request) -> Response:
        relays = self.parse_body(serializers.HeartbeatSerializer)["entrances"]
        reachable_ids = [relay["entrance_id"] for relay in relays if relay["reachable"]]
        entrances = record_heartbeat(self.gateway, reachable_ids)
        return Response(serializers.GatewayInfoSerializer({"entrances": entrances}).data)


class CommandListView(GatewayView):
    @extend_schema(responses=serializers.UnlockCommandSerializer(many=True))
    def get(self, request: Request) -> Response:
        events = commands.list_claimable_commands(self.gateway)
        return Response(serializers.UnlockCommandSerializer(events, many=True).data)


class CommandClaimView(GatewayView):
    @extend_schema(request=None, responses=serializers.CommandClaimSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Succeeds once. Pulse only within `remainingMs` of having sent this request."""
        event = commands.claim_command(self.gateway, id)
        return Response(serializers.CommandClaimSerializer(event).data)


class CommandReportView(GatewayView):
    @extend_schema(request=serializers.CommandReportSerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        body = self.parse_body(serializers.CommandReportSerializer)
        commands.report_outcome(self.gateway, id, body["outcome"], body.get("pulse_id"))
        return Response(status=204)
