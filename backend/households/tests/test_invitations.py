from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from households.invitations import count_members
from testing.client import get_error
from testing.concurrency import run_simultaneously
from testing.factories import create_entrance, create_membership, sign_in_phone

EMAIL = "alex@example.com"


def post_invitation(phone, email=EMAIL, **fields):
    body = {"membershipId": str(phone.membership.id), "email": email, **fields}
    return phone.post("/household/invites", body)


def add_members(unit, count, **fields):
    return [create_membership(unit, **{"role": "household", **fields}) for _ in range(count)]


@pytest.fixture
def invitation_id(holder):
    return post_invitation(holder).json()["id"]


@pytest.fixture
def invitee(invitation_id):
    return sign_in_phone(User.objects.get(email=EMAIL))


def test_invitation_is_mailed_with_link_in_chosen_language(holder, mailoutbox):
    post_invitation(holder, "Alex+home@Example.com", language="fr")

    [mail] = mailoutbox
    assert mail.to == ["alex+home@example.com"]
    assert "Sam vous invite" in mail.body
    assert "/invite/?email=alex%2Bhome%40example.com" in mail.body


def test_inviter_name_stays_text_in_mail(holder, mailoutbox):
    holder.patch("/me", {"displayName": "<b>Zoë</b>"})

    post_invitation(holder)

    assert "&lt;b&gt;Zoë&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_invitation_does_not_reveal_existing_name(holder, neighbor):
    neighbor.patch("/me", {"displayName": "Private Name"})

    assert post_invitation(holder, neighbor.user.email).json()["displayName"] == ""


def test_invitee_opens_nothing_before_accepting(invitee):
    assert [item["status"] for item in invitee.get("/memberships").json()] == ["invited"]
    assert invitee.get("/entrances").json() == []


def test_invitee_gets_exactly_holders_entrances(building, door, invitee, invitation_id):
    create_entrance(building, "Roof")

    membership = invitee.post(f"/memberships/{invitation_id}/accept").json()

    assert membership["entranceIds"] == [str(door.id)]


def test_declined_invitation_frees_its_slot(holder, invitee, invitation_id):
    invitee.post(f"/memberships/{invitation_id}/decline")

    assert count_members(holder.membership.tenancy) == 1


def test_invitation_expires_after_7_days(invitee, invitation_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7))

    response = invitee.post(f"/memberships/{invitation_id}/accept")

    assert get_error(response) == (409, "invite_expired")


def test_resend_renews_expired_invitation(holder, invitee, invitation_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))

    holder.post(f"/household/invites/{invitation_id}/resend")

    assert invitee.post(f"/memberships/{invitation_id}/accept").status_code == 200


def test_resend_of_expired_invitation_respects_limit(unit, holder, invitation_id, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=8))
    add_members(unit, 5)

    response = holder.post(f"/household/invites/{invitation_id}/resend")

    assert get_error(response) == (409, "household_full")


def test_seventh_member_is_refused_and_nothing_is_stored(unit, holder, mailoutbox):
    add_members(unit, 3)
    add_members(unit, 2, status="invited")

    response = post_invitation(holder)

    assert get_error(response) == (409, "household_full")
    assert response.json()["error"]["details"] == {"limit": 6}
    assert (mailoutbox, User.objects.filter(email=EMAIL).exists()) == ([], False)


def test_limit_holds_under_simultaneous_invitations(unit, holder):
    add_members(unit, 3)

    responses = run_simultaneously(
        [lambda index=index: post_invitation(holder, f"{index}@example.com") for index in range(6)]
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 4


def test_staff_do_not_count_toward_limit(unit, holder):
    add_members(unit, 6, role="staff")

    assert post_invitation(holder).status_code == 201


def test_member_cannot_invite(member):
    assert get_error(post_invitation(member)) == (403, "holder_only")


def test_inviting_a_member_is_refused(holder, member):
    assert get_error(post_invitation(holder, member.user.email)) == (409, "already_member")


def test_inviting_twice_is_refused(holder, invitation_id):
    assert get_error(post_invitation(holder)) == (409, "already_invited")


def test_cancelling_invitation_signs_nobody_out(holder, invitee, invitation_id):
    holder.delete(f"/household/{invitation_id}")

    assert invitee.get("/memberships").json() == []


def test_member_sees_household_read_only(holder, member):
    household = member.get("/household", {"membershipId": member.membership.id}).json()

    assert not household["canManage"]
    assert [(item["displayName"], item["isSelf"]) for item in household["members"]] == [
        ("Sam", False),
        ("Robin", True),
    ]
