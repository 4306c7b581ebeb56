from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import Prefetch, QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from calls.models import Call
from common.events import Audience, Resource, publish_data_change
from console.admin.base import EditableAdmin
from console.admin.filters import build_filter
from console.changes import record_change
from console.display import Status, get_member_status, render_cell
from console.navigation import Link, get_url
from console.pages import Confirmation, format_count, render_confirmation
from console.selectors import (
    build_can_ring_expression,
    build_is_occupied_expression,
    filter_unreachable_units,
)
from console.site import View, site
from entrances.models import UnlockEvent
from households.removal import move_out
from passes.models import Pass
from passes.selectors import filter_live_passes
from properties.models import Membership, Tenancy, Unit

OccupancyFilter = build_filter(
    "status",
    {
        "occupied": ("Occupied", lambda units: units.filter(build_is_occupied_expression())),
        "vacant": ("Vacant", lambda units: units.exclude(build_is_occupied_expression())),
        "unreachable": ("No phone rings", filter_unreachable_units),
    },
)


def get_current_tenancy(unit: Unit) -> Tenancy | None:
    """This and `list_unit_members` read the rows that UnitAdmin.get_queryset prefetches."""
    return next(iter(unit.tenancies.all()), None)


def list_unit_members(unit: Unit) -> list[Membership]:
    tenancy = get_current_tenancy(unit)
    return list(tenancy.memberships.all()) if tenancy else []


@admin.register(Unit, site=site)
class UnitAdmin(EditableAdmin[Unit]):
    list_description = "The apartments, homes and offices that visitors can call."
    empty_message = "Import a roster to add all your units and residents at once."
    list_display = ["render_name", "render_members", "render_status"]
    list_filter = [OccupancyFilter]
    search_fields = ["name"]
    search_help_text = "Search by unit"
    ordering = ["name"]
    fields = ["property", "name", "is_front_desk"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Unit]:
        members = Membership.objects.not_removed().select_related("user")
        return (
            super()
            .get_queryset(request)
            .annotate(can_ring=build_can_ring_expression())
            .prefetch_related(
                Prefetch("tenancies", Tenancy.objects.filter(ended_at=None)),
                Prefetch("tenancies__memberships", members.order_by("role", "created_at")),
            )
        )

    @admin.display(description="Unit", ordering="name")
    def render_name(self, unit: Unit) -> str:
        return render_cell(unit.name, "Front desk button" if unit.is_front_desk else "")

    @admin.display(description="People")
    def render_members(self, unit: Unit) -> str:
        return ", ".join(member.get_visible_name() for member in list_unit_members(unit))

    @admin.display(description="Calls")
    def render_status(self, unit: Any) -> str:
        if not list_unit_members(unit):
            return Status("Vacant").render_pill()
        status = (
            Status("Rings", "success") if unit.can_ring else Status("No phone rings", "warning")
        )
        return status.render_pill()

    def get_list_actions(self, request: HttpRequest) -> list[Link]:
        import_link = Link("Import a roster", get_url("roster"), "upload_file")
        return [import_link, *super().get_list_actions(request)]

    def get_object_views(self) -> dict[str, View]:
        return {**super().get_object_views(), "move_out": self.confirm_move_out}

    def get_object_context(self, request: HttpRequest, instance: Unit) -> dict[str, Any]:
        members = list_unit_members(instance)
        invite_url = f"{get_url('properties_membership_add')}?unit={instance.id}"
        actions = [Link("Invite someone", invite_url, "person_add")]
        if members:
            actions.append(Link("Move out", self.get_url("move_out", instance), "logout", "danger"))
        return {
            **super().get_object_context(request, instance),
            "page_actions": actions,
            "aside_template": "console/asides/unit.html",
            "members": [(member, get_member_status(member)) for member in members],
        }

    def save_model(self, request: HttpRequest, obj: Unit, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if tenancy := get_current_tenancy(obj):
            for resource in (Resource.MEMBERSHIPS, Resource.HOUSEHOLD, Resource.PASSES):
                publish_data_change(Audience.TENANCY, tenancy.id, resource)

    def find_deletion_blocker(self, instance: Unit) -> str:
        if Membership.objects.not_removed().filter(tenancy__unit=instance).exists():
            return "People still belong to it. Move them out first."
        tenancy_ids = list(Tenancy.objects.filter(unit=instance).values_list("id", flat=True))
        records = [
            Call.objects.filter(unit=instance),
            UnlockEvent.objects.filter(tenancy__in=tenancy_ids),
            Pass.objects.filter(tenancy__in=tenancy_ids),
        ]
        if any(rows.exists() for rows in records):
            return (
                "It has calls, entries or passes on record, and these are kept for "
                f"{instance.property.retention_days} days. Until then you can rename it."
            )
        return ""

    @transaction.atomic
    def confirm_move_out(self, request: HttpRequest, object_id: str) -> HttpResponse:
        unit = self.get_object(request, object_id)
        tenancy, unit_url = get_current_tenancy(unit), self.get_url("change", unit)
        if tenancy is None:
            messages.info(request, f"{unit} is already vacant.")
            return HttpResponseRedirect(unit_url)
        members = list_unit_members(unit)
        member_count_label = format_count(len(members), "person", "people")
        # The tenancy ID keeps a stale page from moving out the next household.
        if request.POST.get("tenancy") == str(tenancy.id):
            move_out(tenancy)
            record_change(
                request, f"Moved out {unit}", detail=member_count_label, object_id=unit.id
            )
            messages.success(request, f"{unit} is now vacant and ready for its next resident.")
            return HttpResponseRedirect(unit_url)
        pass_count_label = format_count(
            filter_live_passes(tenancy.passes.all()).count(), "pass", "passes"
        )
        confirmation = Confirmation(
            title=f"Move out {unit}?",
            message=f"This ends access at once for {member_count_label} and revokes "
            f"{pass_count_label}. The next residents won't see their history; your entry log "
            "keeps it. It can't be undone.",
            items=[member.user.email for member in members],
            button_label="Move out",
            cancel_url=unit_url,
            hidden_values={"tenancy": tenancy.id},
        )
        return render_confirmation(request, confirmation)
