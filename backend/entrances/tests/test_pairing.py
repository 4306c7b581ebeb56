from datetime import timedelta

import pytest
from django.utils import timezone

from entrances.pairing import create_pairing_code, revoke_site_device
from testing.client import ContractClient, get_error


@pytest.fixture
def code(panel):
    return create_pairing_code(panel.credential)


def post_pairing_code(code, kind="panel"):
    return ContractClient().post("/site-devices/pair", {"code": code, "kind": kind})


def test_code_pairs_as_people_type_it(code, door):
    token = post_pairing_code(f" {code.lower().replace('-', ' ')} ").json()["token"]

    assert ContractClient(token).get("/panel").json()["entranceName"] == door.name


def test_code_works_once(code):
    post_pairing_code(code)

    assert get_error(post_pairing_code(code)) == (400, "invalid_pairing_code")


def test_code_expires_after_15_minutes(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert get_error(post_pairing_code(code)) == (400, "invalid_pairing_code")


def test_panel_code_does_not_pair_gateway(code):
    assert get_error(post_pairing_code(code, "gateway")) == (400, "invalid_pairing_code")


def test_pairing_revokes_previous_token(panel, code):
    post_pairing_code(code)

    assert panel.get("/panel").status_code == 401


def test_revoked_device_is_refused(panel):
    revoke_site_device(panel.credential)

    assert panel.get("/panel").status_code == 401
