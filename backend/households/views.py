"""Endpoints for a unit's household."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import PhoneView
from common.rate_limits import enforce_rate_limit
from entrances.grants import get_granted_entrance_ids
from households import serializers
from households.invitations import invite_member, renew_invitation
from households.removal import remove_member
from households.selectors import get_household, get_managed_member, require_holder
from properties.models import Role
from properties.selectors import get_active_membership


class HouseholdView(PhoneView):
    @extend_schema(
        parameters=[serializers.HouseholdQuerySerializer], responses=serializers.HouseholdSerializer
    )
    def get(self, request: Request) -> Response:
        membership_id = self.parse_query(serializers.HouseholdQuerySerializer)["membership_id"]
        household = get_household(get_active_membership(self.user, membership_id))
        context = {"user": self.user}
        return Response(serializers.HouseholdSerializer(household, context=context).data)


class InvitationListView(PhoneView):
    @extend_schema(
        request=serializers.InvitationSerializer,
        responses={201: serializers.HouseholdMemberSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(serializers.InvitationSerializer)
        holder = get_active_membership(self.user, body["membership_id"])
        require_holder(holder)
        enforce_rate_limit("invitation_user", self.user.id)
        member = invite_member(
            unit=holder.tenancy.unit,
            email=body["email"],
            role=Role.HOUSEHOLD,
            entrance_ids=get_granted_entrance_ids(holder),
            language=body.get("language", self.user.get_language()),
            inviter=holder,
        )
        serializer = serializers.HouseholdMemberSerializer(member, context={"user": self.user})
        return Response(serializer.data, status=201)


class InvitationResendView(PhoneView):
    @extend_schema(request=None, responses=serializers.HouseholdMemberSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        member = get_managed_member(self.user, id)
        enforce_rate_limit("invitation_user", self.user.id)
        renew_invitation(member)
        serializer = serializers.HouseholdMemberSerializer(member, context={"user": self.user})
        return Response(serializer.data)


class HouseholdMemberView(PhoneView):
    @extend_schema(parameters=[serializers.RemovalQuerySerializer], responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Removes a member and signs them out, or cancels an invitation."""
        query = self.parse_query(serializers.RemovalQuerySerializer)
        remove_member(get_managed_member(self.user, id), query["revoke_passes"])
        return Response(status=204)
