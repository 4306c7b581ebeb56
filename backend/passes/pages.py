"""What a guest opens from a link: the page, the image and the wallet passes."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils import timezone, translation
from django.views.decorators.http import require_safe

from common.error_handlers import OUTAGE_ERRORS, convert_exception
from common.errors import ApiError
from common.events import Audience, Resource, publish_data_change
from common.languages import Language
from common.pages import PRIVATE_PAGE_HEADERS, get_page_language, render_page
from common.rate_limits import enforce_rate_limit, get_client_address
from passes import formatting, links
from passes.images import create_qr_code, render_share_image
from passes.models import Pass, PassKind
from passes.selectors import list_passes_with_details
from passes.wallets import apple, google

PassHandler = Callable[[HttpRequest, Pass], HttpResponse]


def render_unavailable_page(request: HttpRequest, status: int) -> HttpResponse:
    context = {"languages": Language.choices, "is_temporary": status != 404}
    return render_page(request, "passes/unavailable.html", context, status)


def resolve_guest_token(handler: PassHandler) -> Callable[..., HttpResponse]:
    """Calls `handler` with the URL's pass, in the guest's language, and keeps the reply private."""

    @require_safe
    @wraps(handler)
    def handle_request(request: HttpRequest, token: str) -> HttpResponse:
        try:
            enforce_rate_limit("anonymous_client", get_client_address(request))
            guest_pass = list_passes_with_details().filter(guest_token=token).first()
        except (ApiError, *OUTAGE_ERRORS) as error:
            return render_unavailable_page(request, convert_exception(error).status)
        if guest_pass is None:
            return render_unavailable_page(request, 404)
        with translation.override(get_page_language(request)):
            response = handler(request, guest_pass)
        for name, value in PRIVATE_PAGE_HEADERS.items():
            response[name] = value
        return response

    return handle_request


def describe_live_pass(guest_pass: Pass) -> dict[str, Any]:
    now, property = timezone.now(), guest_pass.property
    opens_at = guest_pass.find_opening_time(now)
    context = {
        "is_open_now": opens_at == now,
        "opens_at": opens_at and formatting.format_instant(opens_at, property),
        "instruction": formatting.format_instruction(guest_pass),
        "image_url": links.build_qr_image_url(guest_pass),
        "apple_wallet_url": links.build_apple_wallet_url(guest_pass),
        "google_wallet_url": links.build_google_wallet_url(guest_pass),
    }
    if guest_pass.kind == PassKind.PIN:
        return {**context, "pin": formatting.format_pin(guest_pass)}
    return {**context, "qr_url": create_qr_code(guest_pass).svg_data_uri(border=4, omitsize=True)}


@resolve_guest_token
def show_guest_page(request: HttpRequest, guest_pass: Pass) -> HttpResponse:
    property = guest_pass.property
    context = {
        "languages": Language.choices,
        "guest_pass": guest_pass,
        "kind": formatting.format_kind(guest_pass),
        "unit": formatting.format_unit(guest_pass),
        "entrances": formatting.format_entrances(guest_pass),
        "start_day": formatting.format_day(guest_pass.valid_from, property),
        "start_time": formatting.format_clock_time(guest_pass.valid_from, property),
        "end_day": formatting.format_day(guest_pass.valid_to, property),
        "end_time": formatting.format_clock_time(guest_pass.valid_to, property),
        "weekly": formatting.format_weekly_window(guest_pass),
        "zone": formatting.format_zone(property),
        **(describe_live_pass(guest_pass) if guest_pass.is_live() else {}),
    }
    return render_page(request, "passes/guest.html", context)


@resolve_guest_token
def get_qr_image(request: HttpRequest, guest_pass: Pass) -> HttpResponse:
    if guest_pass.kind != PassKind.PASS or not guest_pass.is_live():
        return render_unavailable_page(request, 404)
    return HttpResponse(render_share_image(guest_pass), content_type="image/png")


def redirect_to_guest_page(guest_pass: Pass) -> HttpResponse:
    url = f"{links.build_guest_url(guest_pass)}?lang={translation.get_language()}"
    return HttpResponseRedirect(url)


def mark_wallet_saved(request: HttpRequest, guest_pass: Pass) -> None:
    """Neither wallet reports a save, so the download stands for it."""
    unsaved_row = Pass.objects.filter(id=guest_pass.id, wallet_saved=False)
    if request.method == "GET" and unsaved_row.update(wallet_saved=True):
        publish_data_change(Audience.TENANCY, guest_pass.tenancy_id, Resource.PASSES)


@resolve_guest_token
def get_apple_pass(request: HttpRequest, guest_pass: Pass) -> HttpResponse:
    if links.build_apple_wallet_url(guest_pass) is None:
        return redirect_to_guest_page(guest_pass)
    response = HttpResponse(apple.build_pkpass(guest_pass), content_type=apple.CONTENT_TYPE)
    mark_wallet_saved(request, guest_pass)
    return response


@resolve_guest_token
def redirect_to_google_wallet(request: HttpRequest, guest_pass: Pass) -> HttpResponse:
    if links.build_google_wallet_url(guest_pass) is None:
        return redirect_to_guest_page(guest_pass)
    response = HttpResponseRedirect(google.build_save_url(guest_pass))
    mark_wallet_saved(request, guest_pass)
    return response
