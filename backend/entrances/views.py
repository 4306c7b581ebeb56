from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from common.errors import ErrorCode
from common.views import IDEMPOTENCY_KEY_PARAMETER
from entrances import serializers
from entrances.grants import find_granted_tenancy_id, get_tenancy_id, list_granted_entrances
from entrances.models import Entrance, UnlockSource
from entrances.unlocks import unlock_for_user


class EntranceListView(PhoneView):
    @extend_schema(
        parameters=[serializers.EntranceQuerySerializer],
        responses=serializers.EntranceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Lists the entrances that the user may open."""
        filters = self.parse_query(serializers.EntranceQuerySerializer)
        entrances = list_granted_entrances(self.user).filter(**filters)
        return Response(serializers.EntranceSerializer(entrances, many=True).data)


class UnlockView(PhoneView):
    @extend_schema(
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=serializers.UnlockSerializer,
        responses=serializers.UnlockEventSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Responds within 8 s. The result is `ok` only after the gateway reported the pulse."""
        membership_id = self.parse_body(serializers.UnlockSerializer).get("membership_id")
        entrance = get_object_or_404(Entrance, id=id)
        granted_tenancy_id = find_granted_tenancy_id(self.user, entrance, membership_id)
        tenancy_id = granted_tenancy_id or get_tenancy_id(
            self.user, entrance.property_id, membership_id
        )
        event = unlock_for_user(
            entrance=entrance,
            tenancy_id=tenancy_id,
            user_id=self.user.id,
            source=UnlockSource.APP,
            denial_code=None if granted_tenancy_id else ErrorCode.NOT_GRANTED,
            idempotency_key=self.get_idempotency_key(self.user.id),
        )
        return Response(serializers.UnlockEventSerializer(event).data)
