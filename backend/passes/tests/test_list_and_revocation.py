import pytest
from django.utils.html import escape

from households.removal import move_out
from passes.tests.helpers import MARKUP_LABEL, get_pass, get_relative_time, issue_pass, revoke_pass
from testing import factories
from testing.client import get_error


def list_passes(client):
    return client.get("/passes", {"membershipId": client.membership.id}).json()


def test_list_has_every_live_pass_and_the_50_latest_past_ones(holder):
    for index in range(55):
        factories.create_pass(holder.membership, label="Live")
        factories.create_pass(
            holder.membership, label=str(index), valid_to=get_relative_time(days=-index)
        )

    labels = [guest_pass["label"] for guest_pass in list_passes(holder)]

    assert labels == ["Live"] * 55 + [str(index) for index in range(50)]


@pytest.mark.parametrize("pass_count", [1, 20])
def test_list_query_count_is_constant(holder, member, door, django_assert_num_queries, pass_count):
    for _ in range(pass_count):
        factories.create_pass(member.membership, [door]).uses.create(entrance=door)
        factories.create_pass(holder.membership, [door], revoked_at=get_relative_time())

    with django_assert_num_queries(7):
        list_passes(holder)


def test_new_tenant_sees_no_pass_of_earlier_household(holder, unit, door):
    issue_pass(holder, [door])
    move_out(holder.membership.tenancy)

    assert list_passes(factories.sign_in_member(unit)) == []


def test_pass_of_another_unit_is_404(holder, neighbor, door):
    guest_pass = issue_pass(holder, [door])

    assert get_error(neighbor.get(f"/passes/{guest_pass['id']}")) == (404, "not_found")
    assert get_error(revoke_pass(neighbor, guest_pass)) == (404, "not_found")


def test_holder_revokes_pass_of_member(holder, member, door):
    revoked_pass = revoke_pass(holder, issue_pass(member, [door])).json()

    assert (revoked_pass["status"], revoked_pass["canRevoke"]) == ("revoked", False)


def test_member_revokes_own_pass(member, door):
    assert revoke_pass(member, issue_pass(member, [door])).json()["status"] == "revoked"


def test_member_cannot_revoke_pass_of_holder(holder, member, door):
    guest_pass = issue_pass(holder, [door])

    assert get_error(revoke_pass(member, guest_pass)) == (403, "holder_only")
    assert get_pass(member, guest_pass)["canRevoke"] is False


def test_label_stays_text_in_removal_mail(holder, member, door, mailoutbox):
    issue_pass(member, [door], label=MARKUP_LABEL)

    holder.delete(f"/household/{member.membership.id}?revokePasses=true")

    assert MARKUP_LABEL in mailoutbox[0].body
    assert escape(MARKUP_LABEL) in mailoutbox[0].alternatives[0].content
