import pytest

from households.removal import move_out
from passes.models import Pass
from push.models import Device
from testing.client import get_error
from testing.factories import create_membership, create_pass, sign_in_member, sign_in_phone
from testing.history import create_unlock_event


@pytest.fixture
def call_id(panel, unit, holder, member):
    return panel.post("/panel/calls", {"unitId": str(unit.id)}).json()["id"]


def delete_membership(holder, member, should_revoke_passes=False):
    return holder.delete(f"/household/{member.membership.id}?revokePasses={should_revoke_passes}")


def test_removal_revokes_token_and_device(holder, member):
    delete_membership(holder, member)

    assert member.get("/me").status_code == 401
    assert not Device.objects.filter(session__user=member.user).exists()


@pytest.mark.parametrize("should_revoke", [True, False])
def test_holder_chooses_whether_passes_are_revoked(holder, member, should_revoke):
    create_pass(member.membership)

    delete_membership(holder, member, should_revoke)

    assert (Pass.objects.get().revoked_at is not None) is should_revoke


def test_removal_mail_lists_revoked_passes_as_text(holder, member, mailoutbox):
    create_pass(member.membership, label='<b>Zoë</b> "=1+1" 🎉')

    delete_membership(holder, member, should_revoke_passes=True)

    [mail] = mailoutbox
    assert mail.to == [member.user.email]
    assert '<b>Zoë</b> "=1+1" 🎉' in mail.body
    assert "&lt;b&gt;Zoë&lt;/b&gt; &quot;=1+1&quot; 🎉" in mail.alternatives[0].content


def test_household_lists_only_live_passes(holder, member):
    create_pass(member.membership, label="Live")
    create_pass(member.membership, label="Revoked", revoked_at=member.user.created_at)

    members = holder.get("/household", {"membershipId": holder.membership.id}).json()["members"]

    assert [item["label"] for item in members[1]["livePasses"]] == ["Live"]


def test_removal_stops_that_members_ringing_by_push(holder, member, call_id, push_sender):
    Device.objects.filter(session=member.credential).update(push_token="member")

    delete_membership(holder, member)

    assert [item["reason"] for item in push_sender.list_payloads("member")] == ["access_ended"]
    assert holder.get(f"/calls/{call_id}").json()["status"] == "ringing"


def test_removal_ends_members_active_call(panel, holder, member, call_id):
    member.post(f"/calls/{call_id}/accept")

    delete_membership(holder, member)

    assert panel.get(f"/panel/calls/{call_id}").json()["status"] == "ended"


def test_holder_cannot_remove_self(holder):
    assert get_error(delete_membership(holder, holder)) == (409, "cannot_remove_self")


def test_member_cannot_remove(holder, member):
    assert get_error(delete_membership(member, holder)) == (403, "holder_only")


def test_move_out_keeps_other_properties(holder, outsider):
    other = create_membership(outsider.membership.tenancy.unit, holder.user, "household")

    move_out(holder.membership.tenancy)

    assert [item["id"] for item in holder.get("/memberships").json()] == [str(other.id)]


def test_move_out_refuses_unlocks(holder, door):
    move_out(holder.membership.tenancy)

    assert get_error(holder.post(f"/entrances/{door.id}/unlock")) == (404, "not_found")


def test_move_out_revokes_passes(holder):
    create_pass(holder.membership)

    move_out(holder.membership.tenancy)

    assert Pass.objects.get().revoked_at is not None


def test_move_out_ends_ringing_call(panel, holder, call_id):
    move_out(holder.membership.tenancy)

    assert panel.get(f"/panel/calls/{call_id}").json()["status"] == "unanswered"


def test_next_tenant_sees_no_earlier_history(unit, holder, door):
    create_unlock_event(holder.membership, door)
    move_out(holder.membership.tenancy)

    assert sign_in_member(unit).get("/history").json()["results"] == []


def test_holder_who_declines_leaves_no_household_for_next_holder(unit, door):
    invitation = create_membership(unit, status="invited")
    household_member = sign_in_member(unit, "household")
    create_unlock_event(household_member.membership, door)

    sign_in_phone(invitation.user).post(f"/memberships/{invitation.id}/decline")

    assert household_member.get("/memberships").json() == []
    assert sign_in_member(unit).get("/history").json()["results"] == []
