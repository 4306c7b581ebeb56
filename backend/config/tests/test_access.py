"""Requests every route with each kind of client that does not own its objects."""

import re

import pytest
from django.urls import get_resolver

from config.tests.routes import ROUTES
from households.removal import remove_member
from testing.client import ContractClient
from testing.factories import create_entrance, pair_device, sign_in_member, sign_in_phone

PROTECTED_ROUTES = [route for route in ROUTES if route.scope != "public"]
PRIVATE_ID_NAMES = ["arrival", "call", "command", "membership", "pass", "session", "unit"]
# streams/tests covers this operation, which the ASGI application serves without Django's views.
STREAM_OPERATION = ("GET", "/events")


def normalize_path(path):
    return re.sub(r"<[^>]+>", "<>", path.partition("?")[0])


def list_served_operations():
    return {
        (method.upper(), normalize_path(f"/{pattern.pattern}"))
        for resolver in get_resolver().url_patterns
        if str(resolver.pattern).startswith("api/")
        for pattern in resolver.url_patterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(pattern.callback.view_class, method)
    }


def test_every_operation_has_an_entry():
    listed_operations = {(route.method, normalize_path(route.path)) for route in ROUTES}

    assert list_served_operations() == listed_operations | {STREAM_OPERATION}


@pytest.fixture
def removed_member(unit, door, holder):
    phone = sign_in_member(unit, "household", [door])
    remove_member(phone.membership, should_revoke_passes=False)
    return phone


@pytest.fixture
def foreign_clients(neighbor, outsider, removed_member):
    other_property = outsider.membership.tenancy.unit.property
    return {
        "phone": [neighbor, outsider, sign_in_phone(removed_member.user)],
        "panel": [pair_device(other_property, "panel", create_entrance(other_property))],
        "gateway": [pair_device(other_property, "gateway")],
    }


def test_missing_revoked_or_wrong_scope_token_is_401(ids, holder, panel, gateway, removed_member):
    clients = {
        "no token": ContractClient(),
        "removed member": removed_member,
        "phone": holder,
        "panel": panel,
        "gateway": gateway,
    }

    accepted_requests = [
        (str(route), name)
        for route in PROTECTED_ROUTES
        for name, client in clients.items()
        if name not in route.scope and route.send_request(client, ids).status_code != 401
    ]

    assert accepted_requests == []


@pytest.mark.parametrize("route", PROTECTED_ROUTES, ids=str)
def test_foreign_client_gets_nothing_of_the_unit(route, ids, foreign_clients):
    clients = [client for scope in route.scope.split(" or ") for client in foreign_clients[scope]]

    responses = [route.send_request(client, ids) for client in clients]

    assert {response.status_code for response in responses} == {route.foreign_status}
    bodies = "".join(response.text for response in responses)
    assert [name for name in PRIVATE_ID_NAMES if str(ids[name]) in bodies] == []
