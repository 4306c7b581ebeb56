from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

Selector = Callable[[QuerySet[Any]], QuerySet[Any]]


def build_filter(name: str, options: dict[str, tuple[str, Selector]]) -> type[Any]:
    """`options` maps each value of the query parameter `name` to its label and selector."""

    class OptionFilter(admin.SimpleListFilter):
        title = parameter_name = name

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            return [(value, label) for value, (label, _) in options.items()]

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            option = options.get(self.value() or "")
            return option[1](queryset) if option else queryset

    return OptionFilter
