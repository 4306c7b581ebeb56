from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from history.selectors import get_history_page, list_entries_with_details, list_tenancy_ids
from history.serializers import (
    HistoryEntrySerializer,
    HistoryPageSerializer,
    HistoryQuerySerializer,
)


class HistoryPageView(PhoneView):
    @extend_schema(
        operation_id="history_list",
        parameters=[HistoryQuerySerializer],
        responses=HistoryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Lists the calls, unlocks and pass uses of the user's households, in pages of 50."""
        entries, cursor = get_history_page(self.user, **self.parse_query(HistoryQuerySerializer))
        return Response(HistoryPageSerializer({"results": entries, "next_cursor": cursor}).data)


class HistoryEntryView(PhoneView):
    @extend_schema(responses=HistoryEntrySerializer)
    def get(self, request: Request, id: UUID) -> Response:
        entries = list_entries_with_details().filter(tenancy__in=list_tenancy_ids(self.user))
        return Response(HistoryEntrySerializer(get_object_or_404(entries, id=id)).data)
