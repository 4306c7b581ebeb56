from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation

from common.design import load_design_tokens
from common.languages import Language

# The URLs of public pages contain a token or an address.
PRIVATE_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


def get_page_language(request: HttpRequest) -> str:
    """Returns the `lang` query parameter, or else the browser's language."""
    language = request.GET.get("lang", "")
    return (
        language if language in Language.values else translation.get_language_from_request(request)
    )


def render_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], status: int = 200
) -> HttpResponse:
    """Renders a template that extends common/page.html, in the visitor's language."""
    language = get_page_language(request)
    page_context = {**context, "language": language, "tokens": load_design_tokens()}
    with translation.override(language):
        response = render(request, template_name, page_context, status=status)
    for name, value in PRIVATE_PAGE_HEADERS.items():
        response[name] = value
    return response
