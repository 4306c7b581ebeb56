from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from calls import serializers as call_serializers
from calls.media_serializers import MediaSignalEventSerializer
from common.errors import ApiError, ErrorCode
from common.events import DataChangedEventSerializer
from common.views import ApiView
from entrances import serializers as entrance_serializers
from passes.events import GuestArrivedEventSerializer
from streams.serializers import HeartbeatEventSerializer, ReadyEventSerializer
from streams.subscriptions import AUTHENTICATION_CLASSES

STREAM_EVENT = PolymorphicProxySerializer(
    "StreamEvent",
    [
        ReadyEventSerializer,
        HeartbeatEventSerializer,
        DataChangedEventSerializer,
        call_serializers.CallRingingEventSerializer,
        call_serializers.CallCancelledEventSerializer,
        call_serializers.SnapshotUploadedEventSerializer,
        call_serializers.PanelCallUpdatedEventSerializer,
        MediaSignalEventSerializer,
        entrance_serializers.EntranceStatusEventSerializer,
        entrance_serializers.DoorOpenedEventSerializer,
        entrance_serializers.UnlockCommandEventSerializer,
        GuestArrivedEventSerializer,
    ],
    resource_type_field_name=None,
)


# Describes the stream in OpenAPI. config.asgi routes GET requests to EventStreamConsumer instead.
class EventStreamView(ApiView):
    authentication_classes = AUTHENTICATION_CLASSES

    @extend_schema(responses={(200, "text/event-stream"): STREAM_EVENT})
    def get(self, request: Request) -> Response:
        """Server-sent events, each with one JSON `data` line. Delivery is at most once."""
        raise ApiError(405, ErrorCode.METHOD_NOT_ALLOWED, "The stream needs GET, over ASGI.")
