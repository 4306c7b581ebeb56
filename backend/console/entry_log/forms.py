from datetime import date, datetime, timedelta
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from console.entry_log.queries import EntryFilter
from history.models import HistoryResult, HistoryType
from history.selectors import Cursor
from properties.models import Property, Unit

# PostgreSQL refuses larger offsets.
MAX_UTC_OFFSET = timedelta(hours=15)

TYPE_CHOICES = [
    ("", "All types"),
    (HistoryType.CALL, "Calls"),
    (HistoryType.UNLOCK, "Unlocks"),
    (HistoryType.PASS, "QR passes"),
    (HistoryType.PIN, "PINs"),
]
TRANSIENT_RESULTS = [HistoryResult.PENDING, HistoryResult.RINGING]
RESULT_CHOICES = [
    ("", "All results"),
    *(choice for choice in HistoryResult.choices if choice[0] not in TRANSIENT_RESULTS),
]


def validate_offset(value: datetime) -> None:
    if abs(value.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
        raise forms.ValidationError("That link to older entries is not valid.")


def build_day_field(label: str) -> forms.DateField:
    return forms.DateField(
        label=label,
        required=False,
        widget=forms.DateInput({"type": "date"}),
        validators=[MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2999, 12, 31))],
    )


class EntryFilterForm(forms.Form):
    type = forms.ChoiceField(choices=TYPE_CHOICES, required=False)
    result = forms.ChoiceField(choices=RESULT_CHOICES, required=False)
    unit = forms.CharField(required=False, widget=forms.TextInput({"placeholder": "All units"}))
    first_day = build_day_field("From")
    last_day = build_day_field("To")
    before_time = forms.DateTimeField(
        required=False, widget=forms.HiddenInput, validators=[validate_offset]
    )
    before_id = forms.UUIDField(required=False, widget=forms.HiddenInput)

    def __init__(self, property: Property, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.property = property
        self.fields["entrance"] = forms.ModelChoiceField(
            property.entrances.order_by("created_at"), required=False, empty_label="All entrances"
        )
        self.order_fields(["type", "result", "entrance"])

    def clean_unit(self) -> Unit | None:
        name = self.cleaned_data["unit"]
        unit = self.property.units.filter(name__iexact=name).first() if name else None
        if name and unit is None:
            raise forms.ValidationError(f"There is no unit named {name}.")
        return unit

    def clean(self) -> None:
        first_day, last_day = self.cleaned_data.get("first_day"), self.cleaned_data.get("last_day")
        if first_day and last_day and last_day < first_day:
            self.add_error("last_day", "This is before the first day.")

    def build_filter(self) -> EntryFilter:
        values = {field.name: self.cleaned_data[field.name] for field in self.visible_fields()}
        return EntryFilter(self.property, **values)

    def build_cursor(self) -> Cursor | None:
        at, entry_id = self.cleaned_data["before_time"], self.cleaned_data["before_id"]
        return Cursor(at, entry_id) if at and entry_id else None
