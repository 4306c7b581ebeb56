from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse

from console.site import site


@dataclass(frozen=True)
class Confirmation:
    """Without `button_label`, the page only explains why the action is not possible."""

    title: str
    message: str
    cancel_url: str
    button_label: str = ""
    items: Sequence[str] = ()
    is_destructive: bool = True
    checkbox_labels: dict[str, str] = field(default_factory=dict)
    hidden_values: dict[str, object] = field(default_factory=dict)


def render_page(request: HttpRequest, template_name: str, **context: Any) -> TemplateResponse:
    page_context = {**site.each_context(request), **context}
    return TemplateResponse(request, f"console/{template_name}.html", page_context)


def render_confirmation(request: HttpRequest, confirmation: Confirmation) -> HttpResponse:
    return render_page(request, "confirmation", title=confirmation.title, confirmation=confirmation)


def format_count(count: int, singular: str, plural: str = "") -> str:
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"
