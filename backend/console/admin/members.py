from typing import Any

from django.contrib import admin, messages
from django.db import transaction
from django.db.models import Case, Prefetch, Q, QuerySet, When
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils import timezone

from common.errors import ApiError
from common.jobs import enqueue_on_commit
from console.admin.base import EditableAdmin
from console.admin.filters import build_filter
from console.admin.member_forms import REFUSAL_MESSAGES, GrantForm, InvitationForm
from console.changes import record_change
from console.display import get_member_status, render_cell, render_link
from console.navigation import Link, get_url
from console.pages import Confirmation, format_count, render_confirmation, render_page
from console.scope import get_current_property
from console.selectors import build_has_phone_expression, list_invitations
from console.site import View, site
from console.tasks import send_invitations
from entrances.grants import replace_grants
from entrances.models import AccessGrant
from households.invitations import invite_member, renew_invitation
from households.removal import remove_member
from passes.selectors import filter_live_passes
from properties.models import Membership, MembershipStatus, Role

MemberFilter = build_filter(
    "show",
    {
        "active": ("Active", lambda members: members.filter(status=MembershipStatus.ACTIVE)),
        "invited": ("Invited", lambda members: members.filter(status=MembershipStatus.INVITED)),
        "expired": ("Expired", lambda rows: rows.filter(invite_expires_at__lte=timezone.now())),
        "staff": ("Staff", lambda members: members.filter(role=Role.STAFF)),
    },
)


def record_member_change(
    request: HttpRequest, membership: Membership, summary: str, detail: str = ""
) -> None:
    record_change(
        request,
        f"{summary} for {membership.tenancy.unit}",
        detail=detail,
        object_id=membership.id,
        affected_user=membership.user,
    )


@admin.register(Membership, site=site)
class MembershipAdmin(EditableAdmin[Membership]):
    """Edits grants only. The account belongs to its user, who may also live elsewhere."""

    property_lookup = "tenancy__unit__property"
    list_title = "Residents and staff"
    list_description = "Everyone who answers calls and opens entrances with the app."
    empty_message = "Import a roster, or invite people one at a time."
    list_display = ["render_person", "render_unit", "role", "render_entrances", "render_status"]
    list_filter = [MemberFilter]
    search_fields = ["user__email", "visible_name__unaccent", "tenancy__unit__name"]
    search_help_text = "Search by name, e-mail or unit"
    ordering = ["tenancy__unit__name", "role", "created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Membership]:
        grants = AccessGrant.objects.select_related("entrance").order_by("entrance__created_at")
        is_active = Q(status=MembershipStatus.ACTIVE)
        visible_name = Case(When(is_active, then="user__display_name"), default="invited_name")
        return (
            super()
            .get_queryset(request)
            .exclude(status=MembershipStatus.REMOVED)
            .annotate(visible_name=visible_name)
            .select_related("user", "tenancy__unit")
            .prefetch_related(Prefetch("grants", grants))
        )

    @admin.display(description="Person", ordering="visible_name")
    def render_person(self, membership: Membership) -> str:
        return render_cell(membership.get_visible_name(), membership.user.email)

    @admin.display(description="Unit", ordering="tenancy__unit__name")
    def render_unit(self, membership: Membership) -> str:
        unit = membership.tenancy.unit
        return render_link(unit.name, get_url("properties_unit_change", unit.id))

    @admin.display(description="Entrances")
    def render_entrances(self, membership: Membership) -> str:
        return ", ".join(grant.entrance.name for grant in membership.grants.all()) or "None"

    @admin.display(description="Status", ordering="status")
    def render_status(self, membership: Membership) -> str:
        return get_member_status(membership).render_pill()

    def get_list_views(self) -> dict[str, View]:
        return {**super().get_list_views(), "resend_all": self.confirm_bulk_resend}

    def get_object_views(self) -> dict[str, View]:
        return {
            "change": self.change_view,
            "resend": self.confirm_resend,
            "remove": self.confirm_removal,
        }

    def get_list_actions(self, request: HttpRequest) -> list[Link]:
        actions = [Link("Invite someone", self.get_url("add"), "person_add", "solid")]
        if list_invitations(get_current_property(request)).exists():
            actions.insert(0, Link("Resend invitations", self.get_url("resend_all"), "send"))
        return actions

    def get_object_context(self, request: HttpRequest, instance: Membership) -> dict[str, Any]:
        remove_url = self.get_url("remove", instance)
        remove_label = "Move out" if instance.role == Role.HOLDER else "Remove"
        actions = [Link(remove_label, remove_url, "person_remove", "danger")]
        if instance.status == MembershipStatus.INVITED:
            actions = [
                Link("Resend invitation", self.get_url("resend", instance), "send"),
                Link("Cancel invitation", remove_url, "person_remove", "danger"),
            ]
        members_with_phone = Membership.objects.active().filter(build_has_phone_expression())
        return {
            "title": instance.get_visible_name(),
            "page_actions": actions,
            "status": get_member_status(instance),
            "aside_template": "console/asides/member.html",
            "has_phone": members_with_phone.filter(id=instance.id).exists(),
        }

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        return GrantForm

    def get_fields(self, request: HttpRequest, obj: Membership | None = None) -> Any:
        return ["entrances"]

    def save_model(self, request: HttpRequest, obj: Membership, form: Any, change: bool) -> None:
        replace_grants(obj, [entrance.id for entrance in form.cleaned_data["entrances"]])

    def log_change(self, request: HttpRequest, obj: Membership, message: Any) -> Any:
        if message:
            record_member_change(request, obj, "Changed access", message)

    def add_view(
        self, request: HttpRequest, form_url: str = "", extra_context: Any = None
    ) -> HttpResponse:
        property = get_current_property(request)
        initial = {"unit": request.GET.get("unit")}
        form = InvitationForm(property, request.POST or None, initial=initial)
        if form.is_valid():
            values = form.cleaned_data
            try:
                membership = invite_member(
                    unit=values["unit"],
                    email=values["email"],
                    role=values["role"],
                    entrance_ids=[entrance.id for entrance in values["entrances"]],
                    language=property.language,
                    display_name=values["name"],
                )
            except ApiError as error:
                form.add_error(None, REFUSAL_MESSAGES[error.code])
            else:
                detail = f"Role: {values['role']}"
                record_member_change(request, membership, "Sent an invitation", detail)
                messages.success(request, f"An invitation is on its way to {values['email']}.")
                return HttpResponseRedirect(get_url("properties_unit_change", values["unit"].id))
        return render_page(
            request,
            "form",
            title="Invite someone",
            description="They get an e-mail with a link to the app. It is valid for 30 days.",
            form=form,
            button_label="Send invitation",
            cancel_url=self.get_url("changelist"),
        )

    def confirm_resend(self, request: HttpRequest, object_id: str) -> HttpResponse:
        membership = self.get_object(request, object_id)
        email, member_url = membership.user.email, self.get_url("change", membership)
        if request.method == "POST":
            try:
                renew_invitation(membership)
            except ApiError as error:
                messages.error(request, REFUSAL_MESSAGES[error.code])
            else:
                record_member_change(request, membership, "Resent an invitation")
                messages.success(request, f"A new invitation is on its way to {email}.")
            return HttpResponseRedirect(member_url)
        message = f"{email} gets the e-mail again, and more time to accept."
        confirmation = Confirmation(
            "Resend the invitation?", message, member_url, "Resend", is_destructive=False
        )
        return render_confirmation(request, confirmation)

    def confirm_bulk_resend(self, request: HttpRequest) -> HttpResponse:
        invitations = list_invitations(get_current_property(request)).filter(invited_by=None)
        membership_ids = [str(id) for id in invitations.values_list("id", flat=True)]
        count_label = format_count(len(membership_ids), "invitation")
        list_url = self.get_url("changelist")
        if request.method == "POST":
            enqueue_on_commit(send_invitations, membership_ids)
            record_change(request, f"Resent {count_label}")
            messages.success(request, f"Sending {count_label} in the background.")
            return HttpResponseRedirect(list_url)
        message = (
            "Everyone that a manager invited and who hasn't accepted gets the e-mail again, "
            "and 30 more days. Holders resend their own household's invitations."
        )
        confirmation = Confirmation(
            f"Resend {count_label}?", message, list_url, "Resend", is_destructive=False
        )
        return render_confirmation(request, confirmation)

    @transaction.atomic
    def confirm_removal(self, request: HttpRequest, object_id: str) -> HttpResponse:
        membership = self.get_object(request, object_id)
        unit, email = membership.tenancy.unit, membership.user.email
        is_active = membership.status == MembershipStatus.ACTIVE
        if is_active and membership.role == Role.HOLDER:
            # A household ends with its holder, which the move-out page explains.
            return HttpResponseRedirect(get_url("properties_unit_move_out", unit.id))
        if request.method == "POST":
            remove_member(membership, should_revoke_passes="revoke_passes" in request.POST)
            summary = "Ended access" if is_active else "Cancelled an invitation"
            record_member_change(request, membership, summary)
            messages.success(request, f"{email} no longer belongs to {unit}.")
            return HttpResponseRedirect(get_url("properties_unit_change", unit.id))
        return render_confirmation(request, self.build_removal_confirmation(membership))

    def build_removal_confirmation(self, membership: Membership) -> Confirmation:
        unit, email = membership.tenancy.unit, membership.user.email
        cancel_url = self.get_url("change", membership)
        if membership.status == MembershipStatus.INVITED:
            message = f"{email} can no longer join {unit}."
            if membership.role == Role.HOLDER:
                message += " If it has a household, the whole unit is moved out."
            return Confirmation("Cancel the invitation?", message, cancel_url, "Cancel invitation")
        pass_count = filter_live_passes(membership.passes.all()).count()
        pass_label = f"Also revoke their {format_count(pass_count, 'pass', 'passes')}"
        return Confirmation(
            title=f"Remove {membership.get_visible_name()} from {unit}?",
            message=f"{email} stops getting calls and opening entrances at once. "
            "Their phones are signed out, and we tell them by e-mail.",
            button_label="Remove",
            cancel_url=cancel_url,
            checkbox_labels={"revoke_passes": pass_label} if pass_count else {},
        )
