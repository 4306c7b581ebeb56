from typing import Any
from zoneinfo import available_timezones

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from common.events import Audience, Resource, publish_data_change
from console.admin.base import EditableAdmin
from console.navigation import get_url
from console.scope import (
    get_current_property,
    get_manager,
    list_managed_properties,
    set_current_property,
)
from console.site import View, site
from properties.models import Property


def list_timezone_choices() -> list[tuple[str, str]]:
    """Puts the city first, because a select element matches typed text from the start."""
    choices = [("UTC", "UTC")]
    for name in available_timezones():
        region, _, city = name.rpartition("/")
        if region and not region.startswith(("Etc", "SystemV")):
            choices.append((name, f"{city} ({region})".replace("_", " ")))
    return [("", "Choose the nearest city"), *sorted(choices, key=lambda choice: choice[1])]


class PropertyForm(forms.ModelForm[Property]):
    timezone = forms.ChoiceField(
        label="Time zone",
        choices=list_timezone_choices,
        help_text="Passes, Do Not Disturb schedules and the entry log use this time.",
    )

    class Meta:
        model = Property
        fields = ["name", "timezone", "lat", "lng", "language", "retention_days"]
        help_texts = {
            "lat": "In most map apps, right-click or long-press the building to see both numbers.",
            "lng": "The app uses them to offer the nearest entrance when a resident arrives.",
            "retention_days": "Older calls, entries and snapshots are erased for good.",
        }


@admin.register(Property, site=site)
class PropertyAdmin(EditableAdmin[Property]):
    form = PropertyForm
    property_lookup = "id"
    list_display = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Property]:
        return list_managed_properties(request)

    def get_object_views(self) -> dict[str, View]:
        return {"change": self.change_view}

    def get_object_context(self, request: HttpRequest, instance: Property) -> dict[str, Any]:
        return {"title": "Property settings", "cancel_url": get_url("index")}

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        """The sidebar's switcher is the list of properties."""
        return HttpResponseRedirect(self.get_url("change", get_current_property(request)))

    def save_model(self, request: HttpRequest, obj: Property, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if not change:
            obj.managers.add(get_manager(request))
        set_current_property(request, obj)
        for resource in (Resource.MEMBERSHIPS, Resource.ENTRANCES):
            publish_data_change(Audience.PROPERTY, obj.id, resource)

    def get_url_after_add(self, instance: Property) -> str:
        return get_url("index")
