from typing import Any

from django import forms
from django.contrib import messages
from django.core import signing
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from console.changes import record_change
from console.pages import format_count, render_page
from console.roster.files import MAX_FILE_MEGABYTES, MAX_ROW_COUNT, RosterError
from console.roster.planning import Action
from console.roster.resource import ImportReport, import_roster
from console.roster.table import RosterTable, read_roster
from console.roster.template import build_csv_template, build_xlsx_template
from console.scope import get_current_property
from console.spreadsheets import CSV_CONTENT_TYPE

MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_PREVIEW_ROW_COUNT = 200
PREVIEW_LIFETIME_SECONDS = 24 * 3600
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
TOO_LARGE_MESSAGE = (
    f"This file is larger than {MAX_FILE_MEGABYTES} MB. Split it, or save it as .csv."
)


class UploadForm(forms.Form):
    file = forms.FileField(
        label="Roster file",
        help_text=f"Excel or CSV, up to {MAX_FILE_MEGABYTES} MB and {MAX_ROW_COUNT:,} rows.",
        widget=forms.FileInput(
            {
                "accept": ".xlsx,.csv,.tsv,.txt",
                "data-max-bytes": MAX_FILE_BYTES,
                "data-size-message": TOO_LARGE_MESSAGE,
            }
        ),
    )

    def clean_file(self) -> RosterTable:
        file = self.cleaned_data["file"]
        if file.size > MAX_FILE_BYTES:
            raise forms.ValidationError(TOO_LARGE_MESSAGE)
        try:
            return read_roster(file.read())
        except RosterError as error:
            raise forms.ValidationError(str(error)) from error


def get_signer(request: HttpRequest) -> signing.TimestampSigner:
    """The preview page carries its rows, signed for the property that it was made for."""
    return signing.TimestampSigner(salt=f"roster.{get_current_property(request).id}")


def render_upload(request: HttpRequest, form: UploadForm, **context: Any) -> HttpResponse:
    description = "Add units and invite residents from a spreadsheet. You see a preview first."
    return render_page(
        request, "roster", title="Import a roster", description=description, form=form, **context
    )


def render_errors(request: HttpRequest, report: ImportReport) -> HttpResponse:
    errors = report.errors[:MAX_PREVIEW_ROW_COUNT]
    return render_upload(request, UploadForm(), errors=errors, error_count=len(report.errors))


def describe_changes(report: ImportReport) -> str:
    counts = report.count_actions()
    counts_by_noun = {
        "new unit": report.new_unit_count,
        "invitation": counts[Action.INVITE],
        "access change": counts[Action.UPDATE_ACCESS],
    }
    return ", ".join(format_count(count, noun) for noun, count in counts_by_noun.items() if count)


def list_planned_changes(report: ImportReport) -> list[str]:
    return [f"{entry.action} {entry.role} {entry.is_former_member}" for entry in report.entries]


def refuse_stale_preview(request: HttpRequest) -> HttpResponse:
    messages.error(request, "That preview is out of date. Choose the file again.")
    return redirect("admin:roster")


def preview_roster(request: HttpRequest) -> HttpResponse:
    property = get_current_property(request)
    form = UploadForm(request.POST, request.FILES) if request.method == "POST" else UploadForm()
    if not form.is_valid():
        return render_upload(request, form)
    table: RosterTable = form.cleaned_data["file"]
    report = import_roster(property, table.rows, is_preview=True)
    if report.errors:
        return render_errors(request, report)
    counts = report.count_actions()
    entries = sorted(
        report.entries, key=lambda entry: (not entry.is_former_member, entry.action == Action.NONE)
    )
    return render_page(
        request,
        "roster_preview",
        title="Check the import",
        description="Nothing is saved or sent until you choose Import.",
        report=report,
        totals={
            "New units": report.new_unit_count,
            "Invitations": counts[Action.INVITE],
            "Access changes": counts[Action.UPDATE_ACCESS],
            "Unchanged rows": counts[Action.NONE],
        },
        entries=entries[:MAX_PREVIEW_ROW_COUNT],
        former_member_count=sum(entry.is_former_member for entry in entries),
        no_access_count=sum(
            entry.action == Action.INVITE and not entry.entrances for entry in entries
        ),
        ignored_headers=table.ignored_headers,
        signed_rows=get_signer(request).sign_object(
            [table.rows, list_planned_changes(report)], compress=True
        ),
    )


@transaction.atomic
def confirm_roster(request: HttpRequest) -> HttpResponse:
    try:
        rows, previewed_changes = get_signer(request).unsign_object(
            request.POST.get("roster", ""), max_age=PREVIEW_LIFETIME_SECONDS
        )
    except signing.BadSignature:
        return refuse_stale_preview(request)
    report = import_roster(get_current_property(request), rows, is_preview=False)
    if report.errors:
        return render_errors(request, report)
    if report.has_changes() and list_planned_changes(report) != previewed_changes:
        transaction.set_rollback(True)
        return refuse_stale_preview(request)
    if report.has_changes():
        changes = describe_changes(report)
        record_change(request, "Imported a roster", detail=changes)
        messages.success(request, f"Imported {changes}. E-mails go out in the background.")
    else:
        messages.info(request, "Everything in this roster is already in Lintel.")
    return redirect("admin:properties_unit_changelist")


def build_download(content: bytes, content_type: str, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return HttpResponse(content, content_type=content_type, headers=headers)


def download_csv_template(request: HttpRequest) -> HttpResponse:
    return build_download(build_csv_template(), CSV_CONTENT_TYPE, "lintel-roster.csv")


def download_xlsx_template(request: HttpRequest) -> HttpResponse:
    return build_download(build_xlsx_template(), XLSX_CONTENT_TYPE, "lintel-roster.xlsx")
