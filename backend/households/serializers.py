from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.serializers import EmailField
from common.fields import TimeOfDayField
from common.languages import Language
from passes.models import PassKind
from properties.models import Membership, MembershipStatus, Role


class PropertySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    timezone = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class DndSettingSerializer(serializers.Serializer[Any]):
    """The schedule is in the property's time zone, and applies whether or not `enabled` is set."""

    membership_id = serializers.UUIDField(source="id")
    enabled = serializers.BooleanField(source="dnd_enabled")
    schedule_start = TimeOfDayField(source="dnd_schedule_start", allow_null=True)
    schedule_end = TimeOfDayField(source="dnd_schedule_end", allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start, end = attrs["dnd_schedule_start"], attrs["dnd_schedule_end"]
        if (start is None) != (end is None):
            raise serializers.ValidationError("Set both scheduleStart and scheduleEnd, or neither.")
        if start is not None and start == end:
            raise serializers.ValidationError({"schedule_end": "Must differ from scheduleStart."})
        return attrs


class MembershipSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    property_id = serializers.UUIDField(source="tenancy.unit.property_id")
    property = PropertySerializer(source="tenancy.unit.property")
    unit_id = serializers.UUIDField(source="tenancy.unit_id")
    unit_name = serializers.CharField(source="tenancy.unit.name")
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(MembershipStatus.choices)
    entrance_ids = serializers.SerializerMethodField()
    show_name_on_panel = serializers.BooleanField()
    invited_by_name = serializers.CharField(source="invited_by.get_short_name", allow_null=True)
    invite_expires_at = serializers.DateTimeField(allow_null=True)
    dnd = DndSettingSerializer(source="*")

    def get_entrance_ids(self, membership: Membership) -> list[UUID]:
        return [grant.entrance_id for grant in membership.grants.all()]


class MembershipSettingsSerializer(serializers.Serializer[Any]):
    show_name_on_panel = serializers.BooleanField()


class LivePassSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    kind = serializers.ChoiceField(PassKind.choices)


class HouseholdMemberSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The membership's ID.")
    user_id = serializers.UUIDField()
    display_name = serializers.SerializerMethodField(help_text="Empty until the invitee accepts.")
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(Role.choices)
    status = serializers.ChoiceField(MembershipStatus.choices)
    is_self = serializers.SerializerMethodField()
    invite_expires_at = serializers.DateTimeField(allow_null=True)
    live_passes = LivePassSerializer(source="passes", many=True)

    def get_display_name(self, member: Membership) -> str:
        return member.user.get_short_name() if member.status == MembershipStatus.ACTIVE else ""

    def get_is_self(self, member: Membership) -> bool:
        return bool(member.user == self.context["user"])


class HouseholdSerializer(serializers.Serializer[Any]):
    unit_name = serializers.CharField()
    member_limit = serializers.IntegerField()
    member_count = serializers.IntegerField(help_text="With pending invitations, without staff.")
    can_manage = serializers.BooleanField()
    members = HouseholdMemberSerializer(many=True)


class HouseholdQuerySerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField()


class InvitationSerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField(help_text="The holder's membership.")
    email = EmailField()
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="For a new account. Default: the holder's."
    )


class RemovalQuerySerializer(serializers.Serializer[Any]):
    revoke_passes = serializers.BooleanField(default=False)
