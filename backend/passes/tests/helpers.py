from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

MARKUP_LABEL = '<b>Zoë</b> "=1+1" 🎉'


def get_relative_time(**duration):
    return timezone.now() + timedelta(**duration)


def build_key_header(key=None):
    return {"Idempotency-Key": str(key or uuid4())}


def post_pass(client, entrances, key=None, **fields):
    body = {
        "membershipId": client.membership.id,
        "label": "Dog walker",
        "kind": "pass",
        "entranceIds": [entrance.id for entrance in entrances],
        "validFrom": get_relative_time(),
        "validTo": get_relative_time(hours=1),
        **fields,
    }
    return client.post("/passes", body, headers=build_key_header(key))


def issue_pass(client, entrances, **fields):
    response = post_pass(client, entrances, **fields)
    assert response.status_code == 201, response.json()
    return response.json()


def get_pass(client, guest_pass):
    return client.get(f"/passes/{guest_pass['id']}").json()


def revoke_pass(client, guest_pass):
    return client.post(f"/passes/{guest_pass['id']}/revoke")


def present_pass(panel, guest_pass, key=None, **fields):
    body = {"kind": guest_pass["kind"], "code": guest_pass["code"], **fields}
    return panel.post("/panel/entries", body, headers=build_key_header(key)).json()


def get_entry_result(panel, guest_pass, **fields):
    """Returns "ok", or else the message key."""
    entry = present_pass(panel, guest_pass, **fields)
    return entry["messageKey"] or entry["result"]


def list_history(client):
    return client.get("/history").json()["results"]
