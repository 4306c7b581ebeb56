from uuid import uuid4

import pytest
from django.db import OperationalError

from entrances.grants import replace_grants
from entrances.models import Entrance, UnlockEvent
from testing.client import get_error
from testing.concurrency import run_simultaneously
from testing.factories import create_entrance, create_membership, create_unit


def post_unlock(phone, entrance, key=None, **body):
    headers = {"Idempotency-Key": str(key or uuid4())}
    return phone.post(f"/entrances/{entrance.id}/unlock", body, headers=headers)


def get_outcome(response):
    return response.json()["result"], response.json()["messageKey"]


def test_unlock_is_ok_after_one_pulse(holder, door, fake_gateway):
    assert get_outcome(post_unlock(holder, door)) == ("ok", None)
    assert fake_gateway.pulsed_entrance_ids == [str(door.id)]


def test_unlock_without_grant_is_denied(holder, door, fake_gateway):
    replace_grants(holder.membership, [])

    assert get_outcome(post_unlock(holder, door)) == ("denied", "not_granted")
    assert fake_gateway.pulsed_entrance_ids == []


def test_member_cannot_open_more_than_holder(holder, member, door, fake_gateway):
    replace_grants(holder.membership, [])

    assert get_outcome(post_unlock(member, door)) == ("denied", "not_granted")


def test_staff_need_no_holder(building, holder, door, fake_gateway):
    replace_grants(holder.membership, [])
    create_membership(create_unit(building, "Front desk"), holder.user, "staff", entrances=[door])

    assert get_outcome(post_unlock(holder, door)) == ("ok", None)


def test_unlock_is_recorded_for_named_membership(building, holder, door, fake_gateway):
    second = create_membership(create_unit(building, "9Z"), holder.user, entrances=[door])

    post_unlock(holder, door, membershipId=str(second.id))

    assert UnlockEvent.objects.get().tenancy == second.tenancy


def test_unlock_of_offline_entrance_sends_no_command(holder, door, fake_gateway):
    Entrance.objects.update(online_until=None)

    assert get_outcome(post_unlock(holder, door)) == ("offline", "entrance_offline")
    assert fake_gateway.pulsed_entrance_ids == []


def test_unlock_times_out_when_gateway_is_silent(holder, door, short_unlock_timeout):
    assert get_outcome(post_unlock(holder, door)) == ("timeout", "entrance_timeout")


@pytest.mark.parametrize(
    ("outcome", "expected_result"),
    [("relay_error", "offline"), ("expired", "timeout"), ("unknown", "timeout")],
)
def test_relay_failure_is_never_ok(holder, door, fake_gateway, outcome, expected_result):
    fake_gateway.outcome = outcome

    assert post_unlock(holder, door).json()["result"] == expected_result


def test_simultaneous_requests_with_one_key_share_one_pulse(holder, door, fake_gateway):
    key = uuid4()

    responses = run_simultaneously([lambda: post_unlock(holder, door, key)] * 5)

    assert len({response.json()["id"] for response in responses}) == 1
    assert {response.json()["result"] for response in responses} == {"ok"}
    assert len(fake_gateway.pulsed_entrance_ids) == 1


def test_idempotency_key_is_scoped_to_user(holder, member, door, fake_gateway):
    key = uuid4()

    assert (
        post_unlock(holder, door, key).json()["id"] != post_unlock(member, door, key).json()["id"]
    )


def test_key_reused_for_another_entrance_is_409(building, holder, door, fake_gateway):
    key = uuid4()
    post_unlock(holder, door, key)

    response = post_unlock(holder, create_entrance(building, "Garage"), key)

    assert get_error(response) == (409, "idempotency_conflict")


def test_malformed_idempotency_key_changes_nothing(holder, door):
    assert get_error(post_unlock(holder, door, "not-a-uuid")) == (400, "validation_error")
    assert not UnlockEvent.objects.exists()


def test_entrance_list_has_only_granted_entrances(building, holder, door):
    create_entrance(building, "Roof")

    assert [entrance["name"] for entrance in holder.get("/entrances").json()] == [door.name]


def test_entrance_list_filters_by_property(holder, outsider):
    other_unit = outsider.membership.tenancy.unit
    gate = create_entrance(other_unit.property, "Main gate")
    create_membership(other_unit, holder.user, "staff", entrances=[gate])

    entrances = holder.get("/entrances", {"propertyId": gate.property_id}).json()

    assert [entrance["name"] for entrance in entrances] == ["Main gate"]


def test_simultaneous_grant_edits_do_not_merge(building, holder):
    entrances = [create_entrance(building, name) for name in ("Garage", "Gym", "Pool", "Roof")]

    run_simultaneously(
        [
            lambda entrance=entrance: replace_grants(holder.membership, [entrance.id])
            for entrance in entrances
        ]
    )

    assert holder.membership.grants.count() == 1


def test_unlock_times_out_without_database(holder, door, short_unlock_timeout, monkeypatch):
    def raise_database_error(_):
        raise OperationalError

    monkeypatch.setattr("entrances.unlocks.time_out_command", raise_database_error)

    assert get_outcome(post_unlock(holder, door)) == ("timeout", "entrance_timeout")
