"""The base classes that confine every list and object page to the manager's properties."""

from collections.abc import Sequence
from typing import TYPE_CHECKING, Any, ClassVar, TypeVar

from django import forms
from django.contrib import admin, messages
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, re_path
from django.urls.converters import UUIDConverter
from django.utils.text import capfirst

from common.models import UuidModel
from console.changes import record_change
from console.navigation import Link, get_url
from console.pages import Confirmation, render_confirmation
from console.scope import get_current_property, list_managed_properties, set_current_property
from console.site import View

# Unfold's subclass drops Django's type parameter.
if TYPE_CHECKING:
    from django.contrib.admin import ModelAdmin
else:
    from unfold.admin import ModelAdmin

ModelT = TypeVar("ModelT", bound=UuidModel)


class ListAdmin(ModelAdmin[ModelT]):
    """A read-only list of the current property's rows."""

    property_lookup = "property"
    list_title = ""
    list_description = ""
    empty_message = ""
    # The query parameters that the list accepts besides those of its filters.
    allowed_lookups: ClassVar[Sequence[str]] = ()

    change_list_template = "console/list.html"
    actions = None
    show_facets = admin.ShowFacets.NEVER
    list_per_page = 50
    show_full_result_count = False

    def get_queryset(self, request: HttpRequest) -> QuerySet[ModelT]:
        lookup = {self.property_lookup: get_current_property(request).id}
        return super().get_queryset(request).filter(**lookup)

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> ModelT:
        """Makes the object's property the current one. Raises Http404 unless it is managed."""
        owner_ids = self.model._default_manager.filter(id=object_id).values(self.property_lookup)
        properties = list_managed_properties(request).filter(id__in=owner_ids)
        set_current_property(request, get_object_or_404(properties))
        if instance := super().get_object(request, object_id):
            return instance
        raise Http404

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        """Django's default accepts any field, so `?code__startswith=` would reveal a PIN."""
        filters = [getattr(entry, "parameter_name", None) for entry in self.list_filter]
        return lookup in [*filters, *self.allowed_lookups]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[ModelT], search_term: str
    ) -> tuple[QuerySet[ModelT], bool]:
        """Django's autocomplete view passes on NUL characters, which PostgreSQL refuses."""
        return super().get_search_results(request, queryset, search_term.replace("\0", ""))

    def has_view_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return False

    def get_url(self, view_name: str, instance: ModelT | None = None) -> str:
        name = f"{self.opts.app_label}_{self.opts.model_name}_{view_name}"
        return get_url(name, instance.id) if instance else get_url(name)

    def get_list_views(self) -> dict[str, View]:
        return {"changelist": self.changelist_view}

    def get_object_views(self) -> dict[str, View]:
        return {}

    def get_urls(self) -> list[URLPattern]:
        prefix = f"{self.opts.app_label}_{self.opts.model_name}"
        wrap_admin_view = self.admin_site.admin_view

        def get_suffix(name: str) -> str:
            return "" if name in ("changelist", "change") else f"{name.replace('_', '-')}/"

        object_route = f"^(?P<object_id>{UUIDConverter.regex})/"
        return [
            *(
                path(get_suffix(name), wrap_admin_view(view), name=f"{prefix}_{name}")
                for name, view in self.get_list_views().items()
            ),
            *(
                re_path(
                    f"{object_route}{get_suffix(name)}$",
                    wrap_admin_view(view),
                    name=f"{prefix}_{name}",
                )
                for name, view in self.get_object_views().items()
            ),
        ]

    def get_list_actions(self, request: HttpRequest) -> list[Link]:
        return []

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        context = {
            "title": self.list_title or capfirst(str(self.opts.verbose_name_plural)),
            "description": self.list_description,
            "page_actions": self.get_list_actions(request),
        }
        return super().changelist_view(request, context)


class EditableAdmin(ListAdmin[ModelT]):
    """Adds the pages that create, change and delete a row, and records each change."""

    change_form_template = "console/form.html"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return True

    def has_change_permission(self, request: HttpRequest, obj: ModelT | None = None) -> bool:
        return True

    def get_list_views(self) -> dict[str, View]:
        return {**super().get_list_views(), "add": self.add_view}

    def get_object_views(self) -> dict[str, View]:
        return {"change": self.change_view, "delete": self.delete_view}

    def get_list_actions(self, request: HttpRequest) -> list[Link]:
        return [Link(f"Add {self.opts.verbose_name}", self.get_url("add"), "add", "solid")]

    def get_object_context(self, request: HttpRequest, instance: ModelT) -> dict[str, Any]:
        return {"delete_url": self.get_url("delete", instance)}

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context.update(form=context["adminform"].form, cancel_url=self.get_url("changelist"))
        if edited_instance := context["original"]:
            # An invalid form has already written its values to the edited instance.
            instance = self.get_queryset(request).get(id=edited_instance.id)
            changes_url = f"{get_url('console_changerecord_changelist')}?object_id={instance.id}"
            context.update(title=str(instance), subtitle=None, changes_url=changes_url)
            context.update(self.get_object_context(request, instance))
        return super().render_change_form(request, context, *args, **kwargs)

    def formfield_for_dbfield(self, db_field: Any, request: Any, **kwargs: Any) -> Any:
        if db_field.name == "property":
            # As a disabled field, the property takes part in the unique constraints' validation.
            property = get_current_property(request)
            return db_field.formfield(disabled=True, initial=property, widget=forms.HiddenInput)
        if db_field.is_relation:
            choices = db_field.related_model.objects.filter(property=get_current_property(request))
            return db_field.formfield(queryset=choices.order_by("name"))
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def save_model(self, request: HttpRequest, obj: ModelT, form: Any, change: bool) -> None:
        """Writes only the edited fields, so a concurrent heartbeat or revocation is kept."""
        edited_fields = {field.name for field in self.opts.fields} & set(form.changed_data)
        obj.save(update_fields=edited_fields if change else None)

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> Any:
        return "" if add else "; ".join(describe_value(form, name) for name in form.changed_data)

    def log_addition(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        record_change(request, f"Added {self.opts.verbose_name} {obj}", object_id=obj.id)

    def log_change(self, request: HttpRequest, obj: ModelT, message: Any) -> Any:
        if message:
            summary = f"Changed {self.opts.verbose_name} {obj}"
            record_change(request, summary, detail=message, object_id=obj.id)

    def get_url_after_add(self, instance: ModelT) -> str:
        return self.get_url("changelist")

    def response_add(
        self, request: HttpRequest, obj: ModelT, post_url_continue: str | None = None
    ) -> HttpResponse:
        messages.success(request, f"Added {obj}.")
        should_add_another = "_addanother" in request.POST
        url = self.get_url("add") if should_add_another else self.get_url_after_add(obj)
        return HttpResponseRedirect(url)

    def response_change(self, request: HttpRequest, obj: ModelT) -> HttpResponse:
        messages.success(request, f"Saved {obj}.")
        return self.response_post_save_change(request, obj)

    def find_deletion_blocker(self, instance: ModelT) -> str:
        """Returns the reason that the row must stay, or an empty string."""
        return ""

    def describe_deletion(self, instance: ModelT) -> str:
        return "This can't be undone."

    @transaction.atomic
    def delete_view(
        self, request: HttpRequest, object_id: str, extra_context: Any = None
    ) -> HttpResponse:
        """Replaces Django's view, which loads and lists every related row."""
        instance = self.get_object(request, object_id)
        # The lock blocks new references to the row between the check and the deletion.
        get_object_or_404(self.model._default_manager.select_for_update(), id=object_id)
        name, cancel_url = f"{self.opts.verbose_name} {instance}", self.get_url("change", instance)
        if blocker := self.find_deletion_blocker(instance):
            confirmation = Confirmation(f"{capfirst(name)} can't be deleted", blocker, cancel_url)
            return render_confirmation(request, confirmation)
        if request.method == "POST":
            record_change(request, f"Deleted {name}", object_id=instance.id)
            self.delete_model(request, instance)
            messages.success(request, f"Deleted {name}.")
            return HttpResponseRedirect(self.get_url("changelist"))
        message = self.describe_deletion(instance)
        confirmation = Confirmation(f"Delete {name}?", message, cancel_url, "Delete")
        return render_confirmation(request, confirmation)


def describe_value(form: forms.Form, field_name: str) -> str:
    value = form.cleaned_data[field_name]
    if isinstance(value, QuerySet):
        value = ", ".join(map(str, value))
    elif isinstance(value, bool):
        value = "yes" if value else "no"
    return f"{form[field_name].label}: {'none' if value in (None, '') else value}"
