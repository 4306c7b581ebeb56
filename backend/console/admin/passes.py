from django.contrib import admin, messages
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from console.admin.base import ListAdmin
from console.admin.filters import build_filter
from console.changes import record_change
from console.display import Status, format_time, render_cell, render_link
from console.navigation import get_url
from console.pages import Confirmation, render_confirmation
from console.scope import get_current_property
from console.site import View, site
from passes.models import Pass, PassKind, PassStatus
from passes.revocation import revoke_passes
from passes.selectors import filter_live_passes, list_passes_with_details

TONES_BY_STATUS = {
    PassStatus.ACTIVE: "success",
    PassStatus.SCHEDULED: "accent",
    PassStatus.REVOKED: "danger",
}

PassFilter = build_filter(
    "show",
    {
        "live": ("Active or scheduled", filter_live_passes),
        "pin": ("PINs", lambda passes: passes.filter(kind=PassKind.PIN)),
        "qr": ("QR passes", lambda passes: passes.filter(kind=PassKind.PASS)),
    },
)


@admin.register(Pass, site=site)
class PassAdmin(ListAdmin[Pass]):
    list_title = "Passes and PINs"
    list_description = "You can revoke any of them. Only the unit that made a code can see it."
    empty_message = "The passes and PINs that residents make in the app appear here."
    list_display = [
        "render_label",
        "render_unit",
        "render_validity",
        "render_uses",
        "render_status",
        "render_action",
    ]
    list_display_links = None
    list_filter = [PassFilter]
    search_fields = ["label", "tenancy__unit__name"]
    search_help_text = "Search by guest or unit"
    ordering = ["-created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Pass]:
        passes = list_passes_with_details().filter(property=get_current_property(request))
        return passes.defer("code", "guest_token")

    @admin.display(description="Guest")
    def render_label(self, guest_pass: Pass) -> str:
        entrances = ", ".join(entrance.name for entrance in guest_pass.entrances.all())
        icon = "dialpad" if guest_pass.kind == PassKind.PIN else "qr_code_2"
        detail = f"{guest_pass.get_kind_display()} · {entrances}"
        return render_cell(guest_pass.label or "Guest", detail, icon)

    @admin.display(description="Unit", ordering="tenancy__unit__name")
    def render_unit(self, guest_pass: Pass) -> str:
        creator = guest_pass.membership.user.get_short_name() if guest_pass.membership else ""
        return render_cell(guest_pass.tenancy.unit.name, creator)

    @admin.display(description="Valid until", ordering="valid_to")
    def render_validity(self, guest_pass: Pass) -> str:
        start = f"From {format_time(guest_pass.valid_from)}"
        return render_cell(format_time(guest_pass.valid_to), start)

    @admin.display(description="Uses")
    def render_uses(self, guest_pass: Pass) -> str:
        limit = f" of {guest_pass.max_uses}" if guest_pass.max_uses else ""
        return f"{guest_pass.use_count}{limit}"

    @admin.display(description="Status")
    def render_status(self, guest_pass: Pass) -> str:
        status = PassStatus(guest_pass.status)
        label = status.label.capitalize()
        return Status(label, TONES_BY_STATUS.get(status, "neutral")).render_pill()

    @admin.display(description="Action")
    def render_action(self, guest_pass: Pass) -> str:
        url = get_url("passes_pass_revoke", guest_pass.id)
        return render_link("Revoke", url) if guest_pass.is_live() else ""

    def get_object_views(self) -> dict[str, View]:
        return {"revoke": self.confirm_revocation}

    @transaction.atomic
    def confirm_revocation(self, request: HttpRequest, object_id: str) -> HttpResponse:
        guest_pass, list_url = self.get_object(request, object_id), self.get_url("changelist")
        kind, unit = guest_pass.get_kind_display(), guest_pass.tenancy.unit
        if request.method == "POST":
            revoke_passes(Pass.objects.filter(id=guest_pass.id))
            record_change(
                request,
                f"Revoked a {kind} of {unit}",
                object_id=guest_pass.id,
                affected_user=guest_pass.membership.user if guest_pass.membership else None,
            )
            messages.success(request, f"The {kind} for {guest_pass} is revoked.")
            return HttpResponseRedirect(list_url)
        message = f"It stops working at once, and {unit} sees it as revoked. This can't be undone."
        confirmation = Confirmation(
            f"Revoke the {kind} for {guest_pass}?", message, list_url, "Revoke"
        )
        return render_confirmation(request, confirmation)
