from urllib.parse import urlencode
from uuid import UUID

from django.http import HttpRequest, HttpResponse, StreamingHttpResponse
from django.http.response import HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils import timezone

from calls.models import Call
from calls.snapshots import build_snapshot_response
from console.changes import record_change
from console.entry_log.export import stream_csv
from console.entry_log.forms import EntryFilterForm
from console.entry_log.queries import get_entry_page
from console.entry_log.rows import build_entry_row
from console.navigation import Link, get_url
from console.pages import render_page
from console.scope import get_current_property, list_managed_properties
from console.spreadsheets import CSV_CONTENT_TYPE
from history.selectors import PAGE_SIZE


def show_entry_log(request: HttpRequest) -> HttpResponse:
    property = get_current_property(request)
    form = EntryFilterForm(property, request.GET)
    entries, next_cursor = (
        get_entry_page(form.build_filter(), PAGE_SIZE, form.build_cursor())
        if form.is_valid()
        else ([], None)
    )
    filters = {field.name: field.data for field in form.visible_fields() if field.data}
    query = urlencode({**filters, "property": property.id})
    export_link = Link("Export CSV", f"{get_url('entry_export')}?{query}", "download")
    return render_page(
        request,
        "entry_log",
        title="Entry log",
        description=f"Every call and entry of the last {property.retention_days} days.",
        page_actions=[export_link] if entries else [],
        form=form,
        rows=[build_entry_row(entry) for entry in entries],
        has_filters=bool(filters),
        query=query,
        next_cursor=next_cursor,
    )


def export_entry_log(request: HttpRequest) -> HttpResponseBase:
    form = EntryFilterForm(get_current_property(request), request.GET)
    if not form.is_valid():
        return show_entry_log(request)
    record_change(request, "Exported the entry log")
    disposition = f'attachment; filename="entry-log-{timezone.localdate()}.csv"'
    return StreamingHttpResponse(
        stream_csv(form.build_filter()),
        content_type=CSV_CONTENT_TYPE,
        headers={"Content-Disposition": disposition},
    )


def show_snapshot(request: HttpRequest, object_id: UUID) -> HttpResponse:
    calls = Call.objects.filter(property__in=list_managed_properties(request))
    return build_snapshot_response(get_object_or_404(calls, id=object_id))
