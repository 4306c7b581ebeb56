"""Each count holds at two sizes, so no page runs a query per row."""

import pytest

from console.models import ChangeRecord
from console.tasks import send_invitations
from console.tests.helpers import confirm_roster, create_call, create_unlock, preview_roster
from privacy.models import DeletionRequest
from testing import factories

QUERY_COUNTS_BY_PATH = {
    "": 24,
    "entries/": 14,
    "units/": 8,
    "members/": 8,
    "members/add/": 7,
    "passes/": 7,
    "entrances/": 6,
    "panels/": 7,
    "gateways/": 7,
    "changes/": 6,
    "deletions/": 6,
    "managers/": 5,
}


def create_household(building, name):
    gateway = building.site_devices.create(kind="gateway", name=name)
    entrance = factories.create_entrance(building, name, gateway=gateway)
    building.site_devices.create(kind="panel", name=name, entrance=entrance)
    unit = factories.create_unit(building, name)
    membership = factories.create_membership(unit, entrances=[entrance])
    factories.create_pass(membership, [entrance])
    create_unlock(membership, entrance)
    create_call(unit, entrance)
    ChangeRecord.objects.create(property=building, summary=name, affected_user=membership.user)
    DeletionRequest.objects.create(user=membership.user).properties.add(building)


@pytest.mark.parametrize("unit_count", [1, 5])
@pytest.mark.parametrize("path", QUERY_COUNTS_BY_PATH)
def test_page_query_count(manager, building, django_assert_num_queries, path, unit_count):
    for index in range(unit_count):
        create_household(building, str(index))
    manager.get("/console/password/")

    with django_assert_num_queries(QUERY_COUNTS_BY_PATH[path]):
        manager.get(f"/console/{path}")


@pytest.mark.parametrize("row_count", [1, 300])
def test_import_has_a_fixed_query_count_and_enqueues_one_task(
    manager, door, django_assert_num_queries, monkeypatch, row_count
):
    enqueued_batches = []
    monkeypatch.setattr(send_invitations, "delay", enqueued_batches.append)
    rows = "".join(f"{index},{index}@example.com\n" for index in range(row_count))
    preview = preview_roster(manager, f"Unit,E-mail\n{rows}")

    with django_assert_num_queries(30):
        confirm_roster(manager, preview)

    assert list(map(len, enqueued_batches)) == [row_count]
