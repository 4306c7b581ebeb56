import re
from typing import Any

from django import forms
from django.contrib.admin.widgets import AutocompleteSelect
from django.urls.converters import UUIDConverter

from common.errors import ErrorCode
from console.accounts import EmailForm
from console.site import site
from entrances.models import Entrance
from households.invitations import MEMBER_LIMIT
from properties.models import Membership, Property, Role, Tenancy, Unit

ROLE_CHOICES = [
    (Role.HOLDER, "Holder: the main resident, who can invite their own household"),
    (Role.HOUSEHOLD, "Household: shares the holder's calls, history and entrances"),
    (Role.STAFF, "Staff: works here, in a unit such as Front desk"),
]

REFUSAL_MESSAGES = {
    ErrorCode.HOUSEHOLD_FULL: f"This unit has {MEMBER_LIMIT} members, counting invitations.",
    ErrorCode.ALREADY_INVITED: "This person is already invited to this unit.",
    ErrorCode.ALREADY_MEMBER: "This person already belongs to this unit.",
}


def build_entrances_field(property: Property) -> "forms.ModelMultipleChoiceField[Entrance]":
    return forms.ModelMultipleChoiceField(
        property.entrances.order_by("created_at"),
        label="Entrances",
        widget=forms.CheckboxSelectMultiple,
        required=False,
        help_text="A household member opens only those that their holder may open too.",
    )


class UnitSelect(AutocompleteSelect):
    def format_value(self, value: Any) -> Any:
        """Django's widget queries the submitted value, which fails unless it is a UUID."""
        return [str(value)] if re.fullmatch(UUIDConverter.regex, str(value)) else []


class InvitationForm(EmailForm):
    name = forms.CharField(
        max_length=60, required=False, help_text="They can change it in the app."
    )
    role = forms.ChoiceField(choices=ROLE_CHOICES, initial=Role.HOLDER, widget=forms.RadioSelect)

    def __init__(self, property: Property, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        unit_widget = UnitSelect(Tenancy._meta.get_field("unit"), site)
        self.fields["unit"] = forms.ModelChoiceField(property.units.all(), widget=unit_widget)
        self.fields["entrances"] = build_entrances_field(property)
        self.initial["entrances"] = property.entrances.filter(is_default=True)
        self.order_fields(["unit"])

    def clean(self) -> None:
        unit, role = self.cleaned_data.get("unit"), self.cleaned_data.get("role")
        if unit is None:
            return
        holder = find_holder(unit)
        if role == Role.HOUSEHOLD and holder is None:
            self.add_error("role", f"{unit} has no holder yet. Invite its holder first.")
        if role == Role.HOLDER and holder and holder.user.email != self.cleaned_data.get("email"):
            message = f"{holder.user.email} is the holder of {unit}. Move them out first."
            self.add_error("role", message)


def find_holder(unit: Unit) -> Membership | None:
    return Membership.objects.not_removed().filter(tenancy__unit=unit, role=Role.HOLDER).first()


class GrantForm(forms.ModelForm[Membership]):
    class Meta:
        model = Membership
        fields: list[str] = []

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["entrances"] = build_entrances_field(self.instance.tenancy.unit.property)
        self.initial["entrances"] = [grant.entrance_id for grant in self.instance.grants.all()]
