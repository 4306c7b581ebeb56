from datetime import timedelta

import pytest
from django.utils import timezone

from calls.links import build_decline_url, build_snapshot_url
from calls.ringing import start_call
from calls.snapshots import store_snapshot
from entrances.models import UnlockSource
from entrances.pairing import create_pairing_code
from entrances.unlocks import start_unlock
from passes.models import GuestArrival
from testing import factories
from testing.history import create_call
from testing.images import encode_image


@pytest.fixture
def ids(building, unit, door, panel, gateway, holder, member, event_log):
    """One object of each kind that a route can name, all of `holder`'s unit."""
    call = start_call(panel.credential, door, unit)
    store_snapshot(call, encode_image())
    missed_call = create_call(
        holder.membership, door, panel=panel.credential, ended_at=timezone.now()
    )
    command = start_unlock(
        entrance=door,
        tenancy_id=holder.membership.tenancy_id,
        user_id=holder.user.id,
        source=UnlockSource.APP,
        denial_code=None,
        idempotency_key="fixture",
    )
    guest_pass = factories.create_pass(holder.membership, [door])
    arrival = GuestArrival.objects.create(
        guest_pass=guest_pass,
        entrance=door,
        host=holder.membership,
        reason="pass_not_started",
        expires_at=timezone.now() + timedelta(minutes=2),
    )
    other_unit = factories.create_unit(building, "Studio")
    return {
        "arrival": arrival.id,
        "call": call.id,
        "command": command.id,
        "decline_token": build_decline_url(call, holder.credential.id).rpartition("/")[2],
        "door": door.id,
        "email": holder.user.email,
        "invitee": factories.create_membership(unit, role="household", status="invited").id,
        "member": member.membership.id,
        "membership": holder.membership.id,
        "missed_call": missed_call.id,
        "own_invitation": factories.create_membership(other_unit, holder.user, status="invited").id,
        "pairing_code": create_pairing_code(panel.credential),
        "pass": guest_pass.id,
        "pass_code": guest_pass.code,
        "property": building.id,
        "session": holder.credential.id,
        "snapshot_token": build_snapshot_url(call).rpartition("/")[2],
        "unit": unit.id,
        "valid_from": timezone.now().isoformat(),
        "valid_to": (timezone.now() + timedelta(hours=1)).isoformat(),
    }
