import html
import re
from io import BytesIO

from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from django.utils import timezone
from openpyxl import Workbook

from calls.models import Call
from entrances.models import UnlockEvent
from testing import factories

PASSWORD = "correct horse battery"


def sign_in_manager(property, email=None):
    user = factories.create_user(email, password=PASSWORD, is_staff=True)
    if property:
        property.managers.add(user)
    client = Client()
    client.force_login(user)
    client.user = user
    return client


def read_text(response):
    async def read_stream():
        return b"".join([chunk async for chunk in response.streaming_content])

    content = async_to_sync(read_stream)() if response.streaming else response.content
    return html.unescape(content.decode("utf-8-sig", errors="replace"))


def find_link(mail):
    return re.search(r"http://testserver(\S+)", mail.body)[1]


def list_changed_resources(event_log, group_name):
    return {event.get("resource") for name, _, event in event_log.entries if name == group_name}


def create_unlock(membership, entrance, **fields):
    defaults = {"source": "app", "result": "ok", "user": membership.user}
    return UnlockEvent.objects.create(
        property=entrance.property,
        entrance=entrance,
        tenancy=membership.tenancy,
        deadline=timezone.now(),
        **{**defaults, **fields},
    )


def create_call(unit, entrance, **fields):
    return Call.objects.create(
        property=unit.property,
        entrance=entrance,
        unit=unit,
        tenancy=unit.tenancies.filter(ended_at=None).first(),
        deadline=timezone.now(),
        **{"status": "missed", **fields},
    )


def build_workbook(rows, edit=None):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    if edit:
        edit(workbook)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_roster(client, content):
    content = content.encode() if isinstance(content, str) else content
    return client.post("/console/roster/", {"file": SimpleUploadedFile("roster", content)})


def confirm_roster(client, preview):
    return client.post("/console/roster/confirm/", {"roster": preview.context["signed_rows"]})


def import_roster(client, content):
    return confirm_roster(client, preview_roster(client, content))
