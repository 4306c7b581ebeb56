"""Requests every route as the manager of another property. New routes are included."""

import re
from datetime import timedelta
from types import SimpleNamespace

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.urls import URLResolver, reverse
from django.utils import timezone

from console import urls
from console.models import ChangeRecord
from console.tests.helpers import create_call, create_unlock, read_text, sign_in_manager
from entrances.models import SiteDevice
from passes.models import KeypadAlert
from privacy.models import DeletionRequest
from testing import factories


def list_patterns(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_patterns(pattern.url_patterns)
        elif pattern.name and pattern.name not in [name for *_, name in urls.PUBLIC_ROUTES]:
            yield pattern


PATTERNS = list(list_patterns(urls.urlpatterns))
OBJECT_ROUTES = [pattern.name for pattern in PATTERNS if pattern.pattern.regex.groups]
PAGE_ROUTES = [pattern.name for pattern in PATTERNS if not pattern.pattern.regex.groups]
AUTOCOMPLETE_QUERY = {"app_label": "properties", "model_name": "tenancy", "field_name": "unit"}


@pytest.fixture
def foreign(holder):
    """A property in which every name contains "secret". `holder` also lives there."""
    property = factories.create_property("Secret Towers")
    manager = sign_in_manager(property, "secret-manager@example.com")
    co_manager = sign_in_manager(property, "secret-co-manager@example.com").user
    unit = factories.create_unit(property, "Secret unit")
    gateway = SiteDevice.objects.create(property=property, kind="gateway", name="Secret gateway")
    entrance = factories.create_entrance(property, "Secret door", gateway=gateway)
    panel = property.site_devices.create(kind="panel", name="Secret panel", entrance=entrance)
    user = factories.create_user("secret@example.com")
    membership = factories.create_membership(unit, user, status="invited", entrances=[entrance])
    factories.create_membership(unit, holder.user, "household", entrances=[entrance])
    guest_pass = factories.create_pass(membership, [entrance], label="Secret guest")
    create_unlock(membership, entrance)
    call = create_call(unit, entrance, snapshot=ContentFile(b"secret", "snapshot.jpg"))
    ChangeRecord.objects.create(property=property, summary="Secret change", object_id=unit.id)
    DeletionRequest.objects.create(user=user).properties.add(property)
    ends_at = timezone.now() + timedelta(hours=1)
    KeypadAlert.objects.create(
        property=property, entrance=entrance, failure_count=9, ends_at=ends_at
    )
    ids_by_prefix = {
        "properties_property": property.id,
        "properties_unit": unit.id,
        "properties_membership": membership.id,
        "entrances_entrance": entrance.id,
        "console_panel": panel.id,
        "console_gateway": gateway.id,
        "passes_pass": guest_pass.id,
        "manager": co_manager.id,
        "snapshot": call.id,
    }

    def get_url(route):
        (object_id,) = [id for prefix, id in ids_by_prefix.items() if route.startswith(prefix)]
        return reverse(f"admin:{route}", args=[object_id])

    return SimpleNamespace(**locals())


def dump_database():
    models = [model for model in apps.get_models() if model._meta.app_label != "sessions"]
    return {model: list(model._base_manager.order_by("pk").values()) for model in models}


@pytest.mark.parametrize("route", OBJECT_ROUTES)
def test_object_page_opens_for_its_own_manager(foreign, route):
    assert foreign.manager.get(foreign.get_url(route)).status_code == 200


@pytest.mark.parametrize("route", OBJECT_ROUTES)
def test_foreign_object_is_404_and_stays_unchanged(manager, foreign, route):
    url, rows = foreign.get_url(route), dump_database()
    values = {"name": "Changed", "tenancy": foreign.membership.tenancy_id}

    responses = [manager.get(url), manager.post(url, values)]

    assert [response.status_code for response in responses] == [404, 404]
    assert dump_database() == rows


@pytest.mark.parametrize("route", PAGE_ROUTES)
def test_page_shows_nothing_of_a_foreign_property(manager, foreign, route):
    query = AUTOCOMPLETE_QUERY if route == "autocomplete" else {}

    response = manager.get(reverse(f"admin:{route}"), query, follow=True)

    assert response.status_code == 200
    assert "secret" not in read_text(response).lower()


@pytest.mark.parametrize("route", PAGE_ROUTES)
def test_foreign_property_parameter_is_404(manager, foreign, route):
    url, values = reverse(f"admin:{route}"), {"property": foreign.property.id}

    assert manager.get(url, values).status_code == 404
    assert manager.post(url, values).status_code == 404


def test_every_route_sends_a_resident_to_sign_in(browser, foreign, holder):
    browser.force_login(holder.user)
    page_urls = [reverse(f"admin:{route}") for route in PAGE_ROUTES]

    responses = [browser.get(url) for url in [*page_urls, *map(foreign.get_url, OBJECT_ROUTES)]]

    assert {response.url.partition("?")[0] for response in responses} == {"/console/login/"}


@pytest.mark.parametrize(
    "url",
    [
        "/console/units/?q=secret",
        "/console/members/?q=secret",
        "/console/passes/?q=secret",
        "/console/changes/?q=secret",
        "/console/changes/?object_id={foreign.unit.id}",
        "/console/entries/?entrance={foreign.entrance.id}",
        "/console/entries/export/?entrance={foreign.entrance.id}",
        "/console/members/add/?unit={foreign.unit.id}",
        "/console/panels/add/?entrance={foreign.entrance.id}",
        "/console/members/{holder.membership.id}/",
    ],
)
def test_search_filter_and_picker_find_nothing_foreign(manager, foreign, holder, url):
    response = manager.get(url.format(foreign=foreign, holder=holder))

    assert response.status_code == 200
    assert not re.search("Secret|secret@", read_text(response))


@pytest.mark.parametrize(
    ("path", "field", "target"),
    [
        ("entrances", "gateway", "gateway"),
        ("panels", "entrance", "entrance"),
        ("gateways", "entrances", "entrance"),
        ("members", "unit", "unit"),
        ("members", "entrances", "entrance"),
    ],
)
def test_form_refuses_a_foreign_choice(manager, foreign, path, field, target):
    response = manager.post(f"/console/{path}/add/", {field: getattr(foreign, target).id})

    assert response.context["form"].has_error(field, "invalid_choice")


@pytest.mark.parametrize(
    "url",
    [
        "/console/passes/?code__startswith=1",
        "/console/members/?user__password__startswith=a",
        "/console/members/?user__memberships__tenancy__unit__name=Secret",
        "/console/panels/?token_hash__startswith=a",
    ],
)
def test_list_refuses_lookups_on_hidden_fields(manager, url):
    assert manager.get(url).status_code == 400


def test_autocomplete_does_not_list_accounts(manager):
    query = {**AUTOCOMPLETE_QUERY, "model_name": "membership", "field_name": "user"}

    assert manager.get("/console/autocomplete/", query).status_code == 403


def test_link_to_another_managed_property_switches_to_it(manager, foreign):
    foreign.property.managers.add(manager.user)

    response = manager.get(foreign.get_url("properties_unit_change"))

    assert response.context["current_property"] == foreign.property


def test_form_saves_to_its_own_property_after_another_tab_switched(manager, building, foreign):
    foreign.property.managers.add(manager.user)
    manager.get("/console/", {"property": foreign.property.id})

    manager.post("/console/units/add/", {"name": "9Z", "property": building.id})

    assert building.units.filter(name="9Z").exists()
