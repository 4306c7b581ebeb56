from typing import Any, cast
from uuid import UUID, uuid4

from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.views import APIView

from common.models import UuidModel
from common.rate_limits import enforce_rate_limit, get_client_address

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    UUID,
    OpenApiParameter.HEADER,
    description="A repeated request with the same key returns the first request's result.",
)


class IdempotencyKeySerializer(serializers.Serializer[Any]):
    idempotency_key = serializers.UUIDField()


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> Any:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class ApiView(APIView):
    """Denies every request unless a subclass names its authentication classes."""

    rate_limit_name = "credential"

    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit(self.rate_limit_name, cast(UuidModel, request.auth).id)

    def finalize_response(self, request: Request, response: Any, *args: Any, **kwargs: Any) -> Any:
        # A phone's HTTP disk cache would keep PINs and snapshots after sign-out.
        response["Cache-Control"] = "no-store"
        return super().finalize_response(request, response, *args, **kwargs)

    def parse_body(self, serializer_class: type[serializers.Serializer[Any]]) -> Any:
        return validate_input(serializer_class, self.request.data)

    def parse_query(self, serializer_class: type[serializers.Serializer[Any]]) -> Any:
        return validate_input(serializer_class, self.request.query_params.dict())

    def get_idempotency_key(self, owner_id: UUID) -> str:
        """Returns the request's key, scoped to `owner_id`, or a new one if it has none."""
        header = {"idempotency_key": self.request.headers.get("Idempotency-Key", uuid4())}
        return f"{owner_id}:{validate_input(IdempotencyKeySerializer, header)['idempotency_key']}"


class PublicView(ApiView):
    permission_classes = [AllowAny]
    rate_limit_name = "anonymous_client"

    def check_throttles(self, request: Request) -> None:
        enforce_rate_limit(self.rate_limit_name, get_client_address(request))
