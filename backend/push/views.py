from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from accounts.models import Platform
from common.languages import Language
from push.models import ApnsEnvironment
from push.services import register_device

TOKEN_PATTERN = r"^[!-~]+$"


class DeviceSerializer(serializers.Serializer[Any]):
    platform = serializers.ChoiceField(Platform.choices)
    push_token = serializers.RegexField(TOKEN_PATTERN, max_length=1024, allow_null=True)
    voip_token = serializers.RegexField(
        TOKEN_PATTERN, max_length=1024, allow_null=True, default=None
    )
    apns_environment = serializers.ChoiceField(
        ApnsEnvironment.choices, default=ApnsEnvironment.PRODUCTION
    )
    language = serializers.ChoiceField(Language.choices)


class DeviceView(PhoneView):
    @extend_schema(request=DeviceSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Registers this phone for calls. A member with no registered phone is never rung."""
        register_device(self.session, **self.parse_body(DeviceSerializer))
        return Response(status=204)
