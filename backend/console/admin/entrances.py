from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest

from calls.models import Call
from console.access import announce_entrance_change, grant_to_all_members, mark_entrances_offline
from console.admin.base import EditableAdmin
from console.display import ENTRANCE_ICONS, get_device_status, get_entrance_status, render_cell
from console.pages import format_count
from console.site import site
from entrances.models import Entrance, SiteDeviceKind, UnlockEvent
from passes.models import PassUse
from properties.models import MembershipStatus


class EntranceForm(forms.ModelForm[Entrance]):
    grant_to_all = forms.BooleanField(
        label="Give all current residents and staff access now",
        help_text="Otherwise, choose who gets it under Residents and staff.",
        required=False,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        gateway_field = self.fields["gateway"]
        assert isinstance(gateway_field, forms.ModelChoiceField)
        assert gateway_field.queryset is not None
        gateway_field.queryset = gateway_field.queryset.filter(kind=SiteDeviceKind.GATEWAY)
        gateway_field.empty_label = "None yet"
        gateway_field.help_text = "The gateway that drives this entrance's relay."
        self.fields["is_default"].label = "Give new residents access by default"
        self.fields["has_camera"].help_text = "For video calls and QR passes."
        self.fields["has_keypad"].help_text = "For PINs."
        self.fields["lat"].help_text = "Only for an entrance far from the property's own position."

    def clean(self) -> None:
        super().clean()
        if (self.cleaned_data.get("lat") is None) != (self.cleaned_data.get("lng") is None):
            self.add_error("lng", "Enter both latitude and longitude, or neither.")


@admin.register(Entrance, site=site)
class EntranceAdmin(EditableAdmin[Entrance]):
    form = EntranceForm
    list_description = "The gates, doors, garages and elevators that Lintel opens."
    empty_message = "Add each gate, door, garage or elevator before you invite residents."
    list_display = ["render_name", "render_access", "render_gateway", "render_status"]
    list_select_related = ["gateway"]
    ordering = ["created_at"]
    fields = [
        "property",
        "name",
        "type",
        "gateway",
        "has_camera",
        "has_keypad",
        "is_default",
        "grant_to_all",
        "lat",
        "lng",
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Entrance]:
        is_current = ~Q(grants__membership__status=MembershipStatus.REMOVED)
        member_count = Count("grants", filter=is_current)
        return super().get_queryset(request).annotate(member_count=member_count)

    @admin.display(description="Entrance", ordering="name")
    def render_name(self, entrance: Entrance) -> str:
        features = {
            entrance.get_type_display(): True,
            "Camera": entrance.has_camera,
            "Keypad": entrance.has_keypad,
        }
        detail = " · ".join(name for name, is_present in features.items() if is_present)
        return render_cell(entrance.name, detail, ENTRANCE_ICONS[entrance.type])

    @admin.display(description="Access")
    def render_access(self, entrance: Any) -> str:
        detail = "Default for new residents" if entrance.is_default else "Only when chosen"
        return render_cell(format_count(entrance.member_count, "person", "people"), detail)

    @admin.display(description="Gateway")
    def render_gateway(self, entrance: Entrance) -> str:
        return entrance.gateway.name if entrance.gateway else ""

    @admin.display(description="Status")
    def render_status(self, entrance: Entrance) -> str:
        return get_entrance_status(entrance).render_pill()

    def get_object_context(self, request: HttpRequest, instance: Entrance) -> dict[str, Any]:
        return {
            **super().get_object_context(request, instance),
            "status": get_entrance_status(instance),
            "aside_template": "console/asides/entrance.html",
            "panels": [(panel, get_device_status(panel)) for panel in instance.panels.all()],
        }

    def get_url_after_add(self, instance: Entrance) -> str:
        return self.get_url("change", instance)

    def save_model(self, request: HttpRequest, obj: Entrance, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if "gateway" in form.changed_data:
            mark_entrances_offline(Entrance.objects.filter(id=obj.id))
        if form.cleaned_data["grant_to_all"]:
            grant_to_all_members(obj)
        announce_entrance_change(obj.property)

    def find_deletion_blocker(self, instance: Entrance) -> str:
        records = [
            model.objects.filter(entrance=instance) for model in (Call, UnlockEvent, PassUse)
        ]
        if any(rows.exists() for rows in records):
            return (
                "It has calls or entries in the entry log, and these are kept for "
                f"{instance.property.retention_days} days. To take it out of service, "
                "clear its gateway and revoke its panel."
            )
        if instance.panels.exists():
            return "It has a panel. Delete the panel first, or move it to another entrance."
        return ""

    def describe_deletion(self, instance: Entrance) -> str:
        return "It disappears from everyone's app and from their passes. This can't be undone."

    def delete_model(self, request: HttpRequest, obj: Entrance) -> None:
        announce_entrance_change(obj.property)
        obj.delete()
