"""Endpoints for the user's own memberships."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from accounts.models import User
from common.events import Audience, Resource, publish_data_change
from households.invitations import accept_invitation
from households.removal import end_membership
from households.selectors import list_user_memberships
from households.serializers import (
    DndSettingSerializer,
    MembershipSerializer,
    MembershipSettingsSerializer,
)
from properties.models import Membership, MembershipStatus
from properties.selectors import get_active_membership


def update_settings(user: User, id: UUID, **changes: object) -> Membership:
    membership = get_active_membership(user, id)
    Membership.objects.filter(id=membership.id).update(**changes)
    publish_data_change(Audience.USER, user.id, Resource.MEMBERSHIPS)
    return get_object_or_404(list_user_memberships(user), id=id)


class MembershipListView(PhoneView):
    @extend_schema(responses=MembershipSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists active memberships and pending invitations."""
        return Response(MembershipSerializer(list_user_memberships(self.user), many=True).data)


class MembershipView(PhoneView):
    @extend_schema(request=MembershipSettingsSerializer, responses=MembershipSerializer)
    def patch(self, request: Request, id: UUID) -> Response:
        membership = update_settings(self.user, id, **self.parse_body(MembershipSettingsSerializer))
        return Response(MembershipSerializer(membership).data)


class DndView(PhoneView):
    @extend_schema(request=DndSettingSerializer, responses=DndSettingSerializer)
    def put(self, request: Request) -> Response:
        membership = update_settings(self.user, **self.parse_body(DndSettingSerializer))
        return Response(DndSettingSerializer(membership).data)


class InvitationAcceptView(PhoneView):
    @extend_schema(request=None, responses=MembershipSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        accept_invitation(get_object_or_404(self.user.memberships.not_removed(), id=id))
        membership = get_object_or_404(list_user_memberships(self.user), id=id)
        return Response(MembershipSerializer(membership).data)


class InvitationDeclineView(PhoneView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        invitations = self.user.memberships.filter(status=MembershipStatus.INVITED)
        end_membership(get_object_or_404(invitations, id=id))
        return Response(status=204)
