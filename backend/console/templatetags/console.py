from typing import Any

from django import template
from django.contrib.admin.views.main import ChangeList
from django.utils.html import format_html
from django.utils.safestring import SafeString

from console.display import format_time

register = template.Library()
register.filter(format_time)


@register.simple_tag(name="icon")
def render_icon(name: str, css_class: str = "") -> SafeString:
    return format_html('<span class="icon {}" aria-hidden="true">{}</span>', css_class, name)


@register.simple_tag
def list_filter_choices(changelist: ChangeList) -> list[Any]:
    return [choice for spec in changelist.filter_specs for choice in spec.choices(changelist)]


@register.simple_tag
def get_page_url(changelist: ChangeList, offset: int) -> str:
    """Returns an empty string past the first or last page."""
    number = changelist.page_num + offset
    is_valid = 1 <= number <= changelist.paginator.num_pages
    return changelist.get_query_string({"p": number}) if is_valid else ""
