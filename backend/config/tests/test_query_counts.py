"""Counts include the background tasks that a request starts, which tests run inline."""

import pytest
from django.db import connection

from config.tests.routes import ROUTES, fill_ids
from testing.factories import create_entrance, create_membership, create_unit
from testing.history import create_call, create_unlock_event

LIST_ROUTES = [route for route in ROUTES if route.method == "GET" and route.scope != "public"]


@pytest.fixture
def count_queries(ids, holder, panel, gateway, anonymous, short_unlock_timeout):
    holder.user.set_password("passphrase")
    holder.user.save()
    owners = {"public": anonymous, "panel": panel, "gateway": gateway}

    def send_and_count(route):
        client, statements = owners.get(route.scope, holder), []
        for path in route.setup_paths:
            client.post(fill_ids(path, ids))

        def record_statement(execute, sql, *args):
            statements.append(sql)
            return execute(sql, *args)

        with connection.execute_wrapper(record_statement):
            assert route.send_request(client, ids).status_code < 300
        return len(statements)

    return send_and_count


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_owner_request_has_pinned_query_count(route, count_queries):
    assert count_queries(route) == route.query_count


def test_query_counts_do_not_grow_with_rows(building, unit, holder, count_queries):
    for index in range(4):
        entrance = create_entrance(building, f"Door {index}")
        create_membership(create_unit(building, f"U{index}"), holder.user, entrances=[entrance])
        staff_membership = create_membership(unit, role="staff", show_name_on_panel=True)
        create_call(staff_membership, entrance, answered_by=staff_membership.user)
        create_unlock_event(staff_membership, entrance)

    counts = {str(route): count_queries(route) for route in LIST_ROUTES}

    assert counts == {str(route): route.query_count for route in LIST_ROUTES}
