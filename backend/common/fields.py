"""Serializer fields that several apps share."""

from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


class RemainingMillisecondsField(serializers.IntegerField):
    """The time left until a deadline, so that clients do not depend on their own clock."""

    def to_representation(self, value: datetime) -> int:  # type: ignore[override]
        return max(0, int((value - timezone.now()).total_seconds() * 1000))


class OptionalChoiceField(serializers.ChoiceField):
    """Represents the empty string, which models store for no choice, as null."""

    def __init__(self, choices: Any, **kwargs: Any) -> None:
        super().__init__(choices, allow_null=True, **kwargs)

    def to_representation(self, value: Any) -> Any:
        return value or None


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class TimeOfDayField(serializers.TimeField):
    """HH:MM, with no time zone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)
