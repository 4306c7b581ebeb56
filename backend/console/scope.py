"""Every console page shows one property, the current one, which the manager must manage."""

from contextlib import suppress

from django.db.models import QuerySet
from django.http import Http404, HttpRequest
from django.utils import timezone

from accounts.models import User
from properties.models import Property

PROPERTY_PARAMETER = "property"
SESSION_KEY = "console_property_id"


class NoPropertyError(Exception):
    """The page needs a current property, and the manager has none."""


def get_manager(request: HttpRequest) -> User:
    assert isinstance(request.user, User)
    return request.user


def list_managed_properties(request: HttpRequest) -> QuerySet[Property]:
    return get_manager(request).managed_properties.order_by("name", "id")


def set_current_property(request: HttpRequest, property: Property) -> None:
    vars(request)["current_property"] = property
    timezone.activate(property.get_zone())
    if request.session.get(SESSION_KEY) != str(property.id):
        request.session[SESSION_KEY] = str(property.id)


def resolve_current_property(request: HttpRequest) -> None:
    """Prefers the `property` parameter to the session, which another tab may have changed."""
    properties = {str(property.id): property for property in list_managed_properties(request)}
    requested_id = request.POST.get(PROPERTY_PARAMETER) or request.GET.get(PROPERTY_PARAMETER)
    if requested_id and requested_id not in properties:
        raise Http404
    if properties:
        property_id = requested_id or request.session.get(SESSION_KEY, "")
        first_property = next(iter(properties.values()))
        set_current_property(request, properties.get(property_id, first_property))


def get_current_property(request: HttpRequest) -> Property:
    property: Property | None = getattr(request, "current_property", None)
    if property is None:
        raise NoPropertyError
    return property


def find_current_property(request: HttpRequest) -> Property | None:
    with suppress(NoPropertyError):
        return get_current_property(request)
    return None
