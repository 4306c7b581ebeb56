from django.contrib import admin

from console.admin.base import ListAdmin
from console.display import Status, format_time, render_cell
from console.models import ChangeRecord
from console.site import site
from privacy.models import DeletionRequest, DeletionStatus


@admin.register(ChangeRecord, site=site)
class ChangeRecordAdmin(ListAdmin[ChangeRecord]):
    list_description = "What each manager changed, and when. Nobody can edit this record."
    empty_message = "Changes that managers make in the console appear here."
    list_display = ["render_change", "render_person", "render_manager", "render_time"]
    list_display_links = None
    list_select_related = ["manager", "affected_user"]
    allowed_lookups = ["object_id"]
    search_fields = ["summary", "detail", "manager__email", "affected_user__email"]
    search_help_text = "Search changes and people"
    ordering = ["-at"]

    @admin.display(description="Change")
    def render_change(self, record: ChangeRecord) -> str:
        return render_cell(record.summary, record.detail)

    @admin.display(description="Person")
    def render_person(self, record: ChangeRecord) -> str:
        return record.affected_user.email if record.affected_user else ""

    @admin.display(description="Manager")
    def render_manager(self, record: ChangeRecord) -> str:
        return record.manager.email if record.manager else "Deleted account"

    @admin.display(description="When")
    def render_time(self, record: ChangeRecord) -> str:
        return format_time(record.at)


@admin.register(DeletionRequest, site=site)
class DeletionRequestAdmin(ListAdmin[DeletionRequest]):
    property_lookup = "properties"
    list_description = "Lintel ends their access at once, and erases their data within minutes."
    empty_message = "When someone deletes their account in the app, it is recorded here."
    list_display = ["render_person", "render_request_time", "render_status"]
    list_display_links = None
    list_select_related = ["user"]
    ordering = ["-requested_at"]

    @admin.display(description="Person")
    def render_person(self, deletion: DeletionRequest) -> str:
        return render_cell(deletion.user.email if deletion.user else "Erased account")

    @admin.display(description="Requested")
    def render_request_time(self, deletion: DeletionRequest) -> str:
        return format_time(deletion.requested_at)

    @admin.display(description="Status")
    def render_status(self, deletion: DeletionRequest) -> str:
        if deletion.status == DeletionStatus.DONE and deletion.completed_at:
            return Status(f"Erased {format_time(deletion.completed_at)}", "success").render_pill()
        return Status("Pending", "warning").render_pill()
