from datetime import timedelta

import pytest
from django.utils import timezone

from console.models import ChangeRecord
from console.tests.helpers import (
    create_call,
    create_unlock,
    list_changed_resources,
    read_text,
    sign_in_manager,
)
from entrances.models import Entrance, SiteDevice
from passes.models import KeypadAlert
from properties.models import Unit
from push.models import Device
from testing import factories

PROPERTY = {
    "name": "Elm House",
    "timezone": "Europe/Paris",
    "lat": 48.8,
    "lng": 2.3,
    "language": "fr",
    "retention_days": 90,
}


def get_metrics(manager):
    return {metric.label: metric.value for metric in manager.get("/console/").context["metrics"]}


def test_manager_without_a_property_is_asked_to_add_one():
    response = sign_in_manager(None).get("/console/units/", follow=True)

    assert "Add your property" in read_text(response)


def test_new_property_shows_its_setup_steps():
    response = sign_in_manager(None).post("/console/properties/add/", PROPERTY, follow=True)

    assert response.context["current_property"].timezone == "Europe/Paris"
    assert "0 of 4 done" in read_text(response)


def test_finished_setup_is_hidden(manager, panel, holder):
    assert "Set up your property" not in read_text(manager.get("/console/"))


def test_unknown_address_shows_the_console_404_page(manager):
    assert "There is nothing at this address" in read_text(manager.get("/console/unknown/"))


def test_overview_counts_today_in_the_property_time_zone(manager, unit, door, holder, time_machine):
    time_machine.move_to(timezone.now().replace(hour=12), tick=False)
    create_call(unit, door)
    create_unlock(holder.membership, door)
    create_unlock(holder.membership, door, result="denied")
    # 02:00 UTC is the previous evening in New York.
    create_unlock(holder.membership, door, at=timezone.now().replace(hour=2))

    metrics = get_metrics(manager)

    assert (metrics["Calls today"], metrics["Entries today"]) == ("1", "1")


def test_overview_counts_occupied_units_that_no_push_reaches(manager, building, holder, neighbor):
    factories.create_unit(building, "Vacant")
    Device.objects.filter(session=holder.credential).update(push_token="token")

    assert get_metrics(manager)["No phone rings"] == "1 unit"


def test_overview_warns_of_an_active_keypad_alert(manager, building, door):
    ends_at = timezone.now() + timedelta(hours=1)
    KeypadAlert.objects.create(property=building, failure_count=17, ends_at=ends_at)

    assert "Someone may be guessing PINs" in read_text(manager.get("/console/"))


@pytest.mark.parametrize(("path", "name"), [("units", "4b"), ("entrances", "Lobby door")])
def test_duplicate_name_is_a_form_error(manager, unit, door, path, name):
    response = manager.post(f"/console/{path}/add/", {"name": name, "type": "door"})

    assert "already" in str(response.context["form"].errors)


def test_second_front_desk_is_a_form_error(manager, building):
    factories.create_unit(building, "Desk", is_front_desk=True)

    response = manager.post("/console/units/add/", {"name": "Office", "is_front_desk": "on"})

    assert "already has a front desk" in read_text(response)


def test_renaming_an_entrance_updates_phones(manager, building, door, event_log):
    manager.post(f"/console/entrances/{door.id}/", {"name": "Atrium", "type": "door"})

    assert "entrances" in list_changed_resources(event_log, f"property.{building.id}")


def test_renaming_a_unit_updates_phones(manager, unit, holder, event_log):
    manager.post(f"/console/units/{unit.id}/", {"name": "4C"})

    group_name = f"tenancy.{holder.membership.tenancy_id}"
    assert "memberships" in list_changed_resources(event_log, group_name)


def test_edit_is_recorded_with_its_manager_and_new_value(manager, unit):
    manager.post(f"/console/units/{unit.id}/", {"name": "4C"})

    record = ChangeRecord.objects.get(object_id=unit.id)
    assert (record.manager, record.detail) == (manager.user, "Name: 4C")


def test_new_entrance_can_be_granted_to_current_members(manager, holder):
    manager.post("/console/entrances/add/", {"name": "Gym", "type": "door", "grant_to_all": "on"})

    assert "Gym" in [entrance["name"] for entrance in holder.get("/entrances").json()]


def test_entrance_page_shows_the_id_for_the_gateway(manager, door):
    assert f"<code>{door.id}</code>" in read_text(manager.get(f"/console/entrances/{door.id}/"))


def test_entrance_with_history_is_not_deleted(manager, door, holder):
    create_unlock(holder.membership, door)

    response = manager.post(f"/console/entrances/{door.id}/delete/")

    assert "It has calls or entries" in read_text(response)
    assert Entrance.objects.filter(id=door.id).exists()


def test_vacant_unit_with_history_is_not_deleted(manager, unit, door):
    create_call(unit, door)

    response = manager.post(f"/console/units/{unit.id}/delete/")

    assert "It has calls, entries or passes" in read_text(response)
    assert Unit.objects.filter(id=unit.id).exists()


def test_occupied_unit_is_not_deleted(manager, unit, holder):
    assert "Move them out first" in read_text(manager.post(f"/console/units/{unit.id}/delete/"))


def test_unused_unit_and_entrance_are_deleted(manager, unit, door):
    manager.post(f"/console/units/{unit.id}/delete/")
    manager.post(f"/console/entrances/{door.id}/delete/")

    assert (Unit.objects.count(), Entrance.objects.count()) == (0, 0)


@pytest.mark.parametrize(("kind", "field"), [("panel", "entrance"), ("gateway", "entrances")])
def test_new_device_pairs_with_the_displayed_code(manager, door, anonymous, kind, field):
    pairing_url = manager.post(f"/console/{kind}s/add/", {"name": "New", field: door.id}).url
    code = manager.post(pairing_url).context["code"]

    response = anonymous.post("/site-devices/pair", {"code": code, "kind": kind})

    assert "token" in response.json()


def test_entrance_is_offline_until_its_new_gateway_reports(manager, door):
    manager.post("/console/gateways/add/", {"name": "New", "entrances": door.id})

    door.refresh_from_db()
    assert (door.gateway.name, door.is_online()) == ("New", False)


def test_revoked_panel_is_refused(manager, panel):
    manager.post(f"/console/panels/{panel.credential.id}/revoke/")

    assert panel.get("/panel").status_code == 401


def test_deleting_a_gateway_keeps_its_entrances_and_history(manager, gateway, door, holder):
    event = create_unlock(holder.membership, door, gateway=gateway.credential)

    manager.post(f"/console/gateways/{gateway.credential.id}/delete/")

    event.refresh_from_db()
    assert not SiteDevice.objects.exists()
    assert Entrance.objects.get().gateway is None
