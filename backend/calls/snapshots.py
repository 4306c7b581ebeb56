from io import BytesIO

from django.core.files.base import ContentFile
from django.http import Http404, HttpResponse
from PIL import JpegImagePlugin

from calls.announcements import announce_to_history, list_ringing_recipients
from calls.links import build_snapshot_url
from calls.models import Call
from calls.serializers import SnapshotUploadedEventSerializer
from common.errors import ApiError, ErrorCode
from common.events import Audience, publish_event

MAX_SNAPSHOT_PIXELS_PER_SIDE = 1920


def validate_snapshot(content: bytes) -> None:
    """Checks the dimensions in the header before it decodes any pixel."""
    try:
        image = JpegImagePlugin.JpegImageFile(BytesIO(content))
        if max(image.size) > MAX_SNAPSHOT_PIXELS_PER_SIDE:
            message = f"The image is {image.width}x{image.height} pixels, which exceeds the limit."
            raise ApiError(
                400, ErrorCode.INVALID_IMAGE, message, limit=MAX_SNAPSHOT_PIXELS_PER_SIDE
            )
        image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(400, ErrorCode.INVALID_IMAGE, "The body is not a JPEG image.") from error


def store_snapshot(call: Call, content: bytes) -> None:
    """Keeps a call's first snapshot and ignores later ones."""
    validate_snapshot(content)
    if call.snapshot:
        return
    call.snapshot.save(f"{call.id}.jpg", ContentFile(content), save=False)
    if not Call.objects.filter(id=call.id, snapshot="").update(snapshot=call.snapshot.name):
        call.snapshot.delete(save=False)
        return
    event = SnapshotUploadedEventSerializer(
        {"call_id": call.id, "snapshot_url": build_snapshot_url(call)}
    )
    for recipient in list_ringing_recipients(call):
        publish_event(Audience.USER, recipient.membership.user_id, event)
    announce_to_history(call)


def build_snapshot_response(call: Call) -> HttpResponse:
    """The file can be missing after a restore, or while the retention purge runs."""
    if not call.snapshot:
        raise Http404
    try:
        with call.snapshot.open() as file:
            return HttpResponse(file.read(), content_type="image/jpeg")
    except FileNotFoundError as error:
        raise Http404 from error
