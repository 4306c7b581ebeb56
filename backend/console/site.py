from collections.abc import Callable
from functools import wraps
from typing import Any

from csp.decorators import csp_replace
from django.contrib import admin
from django.http import Http404, HttpRequest
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.utils import timezone
from unfold.sites import UnfoldAdminSite

from common.design import load_design_tokens
from console.navigation import build_navigation, find_active_link
from console.scope import (
    NoPropertyError,
    find_current_property,
    list_managed_properties,
    resolve_current_property,
)

View = Callable[..., Any]


def apply_console_policy(view: View) -> View:
    """Unfold's Alpine.js evaluates its attributes as code. Inline scripts stay forbidden."""
    decorated_view: View = csp_replace({"script-src": ["'self'", "'unsafe-eval'"]})(view)
    return decorated_view


class ConsoleSite(UnfoldAdminSite):
    """console/urls.py lists the routes, so Django's app index and Unfold's search do not exist."""

    def admin_view(self, view: View, cacheable: bool = False) -> Any:
        @wraps(view)
        def handle_request(request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
            # The override restores the time zone that set_current_property activates.
            with timezone.override(None):
                try:
                    resolve_current_property(request)
                    response = view(request, *args, **kwargs)
                except NoPropertyError:
                    return redirect("admin:index")
                except Http404:
                    context = {**self.each_context(request), "title": "Not found"}
                    response = TemplateResponse(request, "console/404.html", context, status=404)
                return response.render() if isinstance(response, TemplateResponse) else response

        return apply_console_policy(super().admin_view(handle_request, cacheable))

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        return []

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        navigation = build_navigation()
        is_manager = self.has_permission(request)
        return {
            **super().each_context(request),
            # Unfold would write its palette in a <style> element that has no nonce.
            "colors": None,
            "tokens": load_design_tokens(),
            "navigation": navigation,
            "active_link": find_active_link(navigation, request.path),
            "current_property": find_current_property(request),
            "managed_properties": list_managed_properties(request) if is_manager else [],
        }


site: admin.AdminSite = ConsoleSite()
