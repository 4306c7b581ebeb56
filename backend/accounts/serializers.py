from typing import Any

from rest_framework import serializers

from accounts.models import Locale, Platform, Session, normalize_email
from common.languages import Language


class EmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class SignInCodeSerializer(serializers.Serializer[Any]):
    email = EmailField()
    language = serializers.ChoiceField(Language.choices, required=False)


class VerificationSerializer(serializers.Serializer[Any]):
    email = EmailField()
    code = serializers.RegexField(r"^[0-9]{6}$", required=False)
    password = serializers.CharField(max_length=128, trim_whitespace=False, required=False)
    device_name = serializers.CharField(max_length=80, allow_blank=True, default="")
    platform = serializers.ChoiceField(Platform.choices, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("code" in attrs) == ("password" in attrs):
            raise serializers.ValidationError("Provide exactly one of code and password.")
        return attrs


class UserSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField()
    locale = serializers.ChoiceField(Locale.choices)
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = serializers.DateTimeField()


class SignInSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class ProfileSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(max_length=60, required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)


class PasswordSerializer(serializers.Serializer[Any]):
    password = serializers.CharField(max_length=128, trim_whitespace=False)


class SessionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    platform = serializers.ChoiceField(Platform.choices, allow_blank=True)
    created_at = serializers.DateTimeField()
    last_seen_at = serializers.DateTimeField()
    is_current = serializers.SerializerMethodField()

    def get_is_current(self, session: Session) -> bool:
        return bool(session == self.context["session"])
