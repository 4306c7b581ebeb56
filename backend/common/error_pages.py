"""The pages that a browser gets in place of Django's default error pages."""

from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _

from common.pages import render_page

TEXTS_BY_STATUS = {
    400: (_("That didn't work"), _("Go back and try again.")),
    403: (_("You don't have access to this page"), _("Ask your property manager for access.")),
    404: (
        _("There's nothing here"),
        _("Check that the link is complete, or ask whoever sent it for a new one."),
    ),
    500: (_("Something went wrong"), _("The problem is on our side. Try again in a moment.")),
}


def render_error_page(request: HttpRequest, status: int) -> HttpResponse:
    """Reads neither the database nor Redis, either of which may have caused the error."""
    title, message = TEXTS_BY_STATUS[status]
    return render_page(request, "common/error.html", {"title": title, "message": message}, status)


def handle_forbidden(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error_page(request, 403)


def handle_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    context = {
        "title": _("This form has expired"),
        "message": _("Nothing was saved. Make sure that cookies are allowed, then try again."),
    }
    return render_page(request, "common/error.html", context, 403)
