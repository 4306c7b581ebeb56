from typing import Any
from uuid import UUID

from rest_framework import serializers

from common.errors import ErrorCode
from common.fields import OptionalChoiceField, TimeOfDayField
from entrances.serializers import FINAL_RESULT_CHOICES
from passes import links
from passes.models import Pass, PassKind, PassStatus
from passes.schedule import WeeklyWindow
from passes.selectors import can_see_code, is_managed_by

SECRET_FIELDS = ["code", "guest_url", "qr_image_url", "apple_wallet_url", "google_wallet_url"]


class PassQuerySerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField()


class WeeklyWindowSerializer(serializers.Serializer[Any]):
    days = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        help_text="The ISO weekdays on which the window starts. Monday is 1.",
    )
    start_time = TimeOfDayField()
    end_time = TimeOfDayField()

    def validate(self, attrs: dict[str, Any]) -> WeeklyWindow:
        if attrs["start_time"] == attrs["end_time"]:
            raise serializers.ValidationError({"end_time": "endTime must differ from startTime."})
        return WeeklyWindow(**attrs)


class NewDeliveryPassSerializer(serializers.Serializer[Any]):
    membership_id = serializers.UUIDField()
    label = serializers.CharField(max_length=40)  # type: ignore[assignment]
    entrance_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        required=False,
        help_text="The default is every keypad entrance of the grant.",
    )


class NewPassSerializer(NewDeliveryPassSerializer):
    kind = serializers.ChoiceField(PassKind.choices)
    entrance_ids = serializers.ListField(child=serializers.UUIDField(), min_length=1)
    valid_from = serializers.DateTimeField()
    valid_to = serializers.DateTimeField()
    max_uses = serializers.IntegerField(min_value=1, max_value=50, required=False, allow_null=True)
    weekly = WeeklyWindowSerializer(required=False, allow_null=True)


class PassSerializer(serializers.Serializer[Any]):
    # context["viewer"] is the requester's membership in the pass's unit, and
    # context["granted_entrance_ids"] is its grant.
    id = serializers.UUIDField()
    created_by = serializers.UUIDField(source="membership.user_id", allow_null=True)
    created_by_name = serializers.SerializerMethodField()
    property_id = serializers.UUIDField()
    property_name = serializers.CharField(source="property.name")
    timezone = serializers.CharField(source="property.timezone")
    unit_id = serializers.UUIDField(source="tenancy.unit_id")
    unit_name = serializers.CharField(source="tenancy.unit.name")
    label = serializers.CharField()  # type: ignore[assignment]
    kind = serializers.ChoiceField(PassKind.choices)
    code = serializers.CharField(
        allow_null=True,
        help_text="The six digits, or the text of the QR code. Like the URLs, it is null "
        "except for the creator and for a holder who may open all of the entrances.",
    )
    entrance_ids = serializers.SerializerMethodField()
    entrance_names = serializers.SerializerMethodField()
    valid_from = serializers.DateTimeField()
    valid_to = serializers.DateTimeField()
    max_uses = serializers.IntegerField(allow_null=True)
    uses = serializers.IntegerField(source="use_count")
    status = serializers.ChoiceField(PassStatus.choices)
    weekly = WeeklyWindowSerializer(source="get_weekly_window", allow_null=True)
    is_delivery = serializers.BooleanField()
    wallet_saved = serializers.BooleanField()
    can_revoke = serializers.SerializerMethodField()
    guest_url = serializers.SerializerMethodField()
    qr_image_url = serializers.SerializerMethodField()
    apple_wallet_url = serializers.SerializerMethodField()
    google_wallet_url = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def to_representation(self, instance: Pass) -> dict[str, Any]:
        fields = super().to_representation(instance)
        if can_see_code(instance, self.context["viewer"], self.context["granted_entrance_ids"]):
            return fields
        return {**fields, **dict.fromkeys(SECRET_FIELDS)}

    def get_created_by_name(self, guest_pass: Pass) -> str:
        return guest_pass.membership.user.get_short_name() if guest_pass.membership else ""

    def get_entrance_ids(self, guest_pass: Pass) -> list[UUID]:
        return [entrance.id for entrance in guest_pass.entrances.all()]

    def get_entrance_names(self, guest_pass: Pass) -> list[str]:
        return [entrance.name for entrance in guest_pass.entrances.all()]

    def get_can_revoke(self, guest_pass: Pass) -> bool:
        return guest_pass.is_live() and is_managed_by(guest_pass, self.context["viewer"])

    def get_guest_url(self, guest_pass: Pass) -> str | None:
        return links.build_guest_url(guest_pass)

    def get_qr_image_url(self, guest_pass: Pass) -> str | None:
        return links.build_qr_image_url(guest_pass)

    def get_apple_wallet_url(self, guest_pass: Pass) -> str | None:
        return links.build_apple_wallet_url(guest_pass)

    def get_google_wallet_url(self, guest_pass: Pass) -> str | None:
        return links.build_google_wallet_url(guest_pass)


class NewPanelEntrySerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(PassKind.choices)
    code = serializers.CharField(max_length=4296, help_text="A QR code holds 4,296 characters.")
    unit_id = serializers.UUIDField(required=False, help_text="Answers pin_unit_required.")


class PanelEntrySerializer(serializers.Serializer[Any]):
    result = serializers.ChoiceField(FINAL_RESULT_CHOICES)
    message_key = OptionalChoiceField(ErrorCode.choices)
    host_notified = serializers.BooleanField()
    opens_at = serializers.DateTimeField(allow_null=True)
    retry_after_seconds = serializers.IntegerField(allow_null=True)
