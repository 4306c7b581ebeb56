from typing import Any

from django import forms
from django.conf import settings
from django.contrib import admin, messages
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from common.events import Audience, request_stream_recheck
from console.access import announce_entrance_change, mark_entrances_offline
from console.admin.base import EditableAdmin
from console.changes import record_change
from console.display import format_time, get_device_status, get_entrance_status, render_cell
from console.models import Gateway, Panel
from console.navigation import Link
from console.pages import Confirmation, render_confirmation, render_page
from console.site import View, site
from entrances.models import Entrance, SiteDevice, SiteDeviceKind
from entrances.pairing import create_pairing_code, revoke_site_device


class SiteDeviceAdmin(EditableAdmin[SiteDevice]):
    kind: SiteDeviceKind
    icon: str
    revocation_effect: str
    list_display = ["render_name", "render_entrances", "render_status"]
    ordering = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[SiteDevice]:
        devices = super().get_queryset(request).filter(kind=self.kind)
        return devices.select_related("entrance").prefetch_related("driven_entrances")

    @admin.display(description="Name", ordering="name")
    def render_name(self, device: SiteDevice) -> str:
        detail = f"Paired {format_time(device.paired_at)}" if device.paired_at else ""
        return render_cell(device.name, detail, self.icon)

    @admin.display(description="Entrances")
    def render_entrances(self, device: SiteDevice) -> str:
        entrances = [device.entrance] if device.entrance else device.driven_entrances.all()
        return ", ".join(sorted(entrance.name for entrance in entrances))

    @admin.display(description="Status")
    def render_status(self, device: SiteDevice) -> str:
        return get_device_status(device).render_pill()

    def get_object_views(self) -> dict[str, View]:
        views: dict[str, View] = {"pair": self.show_pairing, "revoke": self.confirm_revocation}
        return {**super().get_object_views(), **views}

    def get_object_context(self, request: HttpRequest, instance: SiteDevice) -> dict[str, Any]:
        pair_label = "Pair again" if instance.token_hash else "Pair"
        actions = [Link(pair_label, self.get_url("pair", instance), "link")]
        if instance.token_hash or instance.pairing_code_hash:
            actions.append(Link("Revoke", self.get_url("revoke", instance), "link_off", "danger"))
        entrances = instance.driven_entrances.order_by("created_at")
        return {
            **super().get_object_context(request, instance),
            "page_actions": actions,
            "status": get_device_status(instance),
            "aside_template": "console/asides/gateway.html" if entrances else "",
            "entrances": [(entrance, get_entrance_status(entrance)) for entrance in entrances],
        }

    def get_url_after_add(self, instance: SiteDevice) -> str:
        return self.get_url("pair", instance)

    def save_model(self, request: HttpRequest, obj: SiteDevice, form: Any, change: bool) -> None:
        obj.kind = self.kind
        super().save_model(request, obj, form, change)

    def describe_deletion(self, instance: SiteDevice) -> str:
        return f"{self.revocation_effect} The entry log stays as it is."

    def delete_model(self, request: HttpRequest, obj: SiteDevice) -> None:
        revoke_site_device(obj)
        announce_entrance_change(obj.property)
        obj.delete()

    def show_pairing(self, request: HttpRequest, object_id: str) -> HttpResponse:
        """Only the code's hash is stored, so the response to the POST is its one display."""
        device, code = self.get_object(request, object_id), ""
        if request.method == "POST":
            code = create_pairing_code(device)
            summary = f"Created a pairing code for {self.kind} {device}"
            record_change(request, summary, object_id=device.id)
        return render_page(
            request,
            "pairing",
            title=f"Pair {device}",
            device=device,
            code=code,
            public_url=settings.PUBLIC_URL,
            device_url=self.get_url("change", device),
            entrances=self.get_object_context(request, device)["entrances"],
        )

    @transaction.atomic
    def confirm_revocation(self, request: HttpRequest, object_id: str) -> HttpResponse:
        device = self.get_object(request, object_id)
        device_url = self.get_url("change", device)
        if request.method == "POST":
            revoke_site_device(device)
            record_change(request, f"Revoked {self.kind} {device}", object_id=device.id)
            messages.success(request, f"{device} is revoked.")
            return HttpResponseRedirect(device_url)
        message = f"{self.revocation_effect} You can pair it, or its replacement, later."
        confirmation = Confirmation(f"Revoke {device}?", message, device_url, "Revoke")
        return render_confirmation(request, confirmation)


@admin.register(Panel, site=site)
class PanelAdmin(SiteDeviceAdmin):
    kind = SiteDeviceKind.PANEL
    icon = "tablet_android"
    list_description = "The screens where visitors call residents, type a PIN or scan a pass."
    empty_message = "Any tablet with a browser and a camera can be an entrance's panel."
    revocation_effect = "It stops at once: no calls, PINs or passes."
    fields = ["property", "name", "entrance"]

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if db_field.name == "entrance":
            field.required, field.empty_label = True, "Choose an entrance"
        return field

    def save_model(self, request: HttpRequest, obj: SiteDevice, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        request_stream_recheck(Audience.CREDENTIAL, obj.id)


class GatewayForm(forms.ModelForm[SiteDevice]):
    entrances = forms.ModelMultipleChoiceField(
        Entrance.objects.none(),
        widget=forms.CheckboxSelectMultiple,
        required=False,
        help_text="An entrance has one gateway. Choosing it here takes it from any other.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field = self.fields["entrances"]
        assert isinstance(field, forms.ModelMultipleChoiceField)
        field.queryset = self.fields["property"].initial.entrances.order_by("created_at")
        field.initial = list(Entrance.objects.filter(gateway=self.instance.id))


@admin.register(Gateway, site=site)
class GatewayAdmin(SiteDeviceAdmin):
    kind = SiteDeviceKind.GATEWAY
    icon = "router"
    list_description = "The computers on the building's network that switch the door relays."
    empty_message = "A door opens only once a gateway drives its relay. One can drive them all."
    revocation_effect = "Its entrances go offline at once, and Lintel can't open them."
    form = GatewayForm
    fields = ["property", "name", "entrances"]

    def save_model(self, request: HttpRequest, obj: SiteDevice, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        selected_ids = {entrance.id for entrance in form.cleaned_data["entrances"]}
        previous_ids = set(obj.driven_entrances.values_list("id", flat=True))
        mark_entrances_offline(Entrance.objects.filter(id__in=selected_ids ^ previous_ids))
        obj.driven_entrances.set(form.cleaned_data["entrances"])
        announce_entrance_change(obj.property)
