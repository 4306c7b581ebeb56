from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from common.jobs import enqueue_on_commit
from privacy.deletion import request_deletion
from privacy.models import DeletionStatus
from privacy.tasks import complete_deletion_requests


class DeletionRequestSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()
    requested_at = serializers.DateTimeField()
    status = serializers.ChoiceField(DeletionStatus.choices)


class DeletionRequestView(PhoneView):
    @extend_schema(request=None, responses={202: DeletionRequestSerializer})
    def post(self, request: Request) -> Response:
        """Ends all access at once, and a holder's household's too. It cannot be undone."""
        deletion_request = request_deletion(self.user)
        enqueue_on_commit(complete_deletion_requests)
        return Response(DeletionRequestSerializer(deletion_request).data, status=202)
