import pytest

from console.tests.helpers import read_text
from privacy.deletion import complete_deletion, request_deletion
from properties.models import Membership
from testing import factories


def post_invitation(manager, unit, email="new@example.com", role="holder", **values):
    values = {"unit": unit.id, "email": email, "role": role, **values}
    return manager.post("/console/members/add/", values)


def get_status(membership):
    return Membership.objects.get(id=membership.id).status


def test_invitation_is_mailed_with_the_chosen_entrances(manager, unit, door, mailoutbox):
    post_invitation(manager, unit, entrances=[door.id])

    assert Membership.objects.get().grants.get().entrance == door
    assert mailoutbox[0].to == ["new@example.com"]


def test_invitation_form_preselects_the_default_entrances(manager, building, door):
    factories.create_entrance(building, "Roof", is_default=False)

    assert manager.get("/console/members/add/").context["form"]["entrances"].value() == [door.id]


def test_malformed_unit_is_a_form_error(manager):
    assert manager.post("/console/members/add/", {"unit": "x"}).context["form"].has_error("unit")


def test_unit_picker_ignores_a_nul_character(manager, unit):
    query = {"app_label": "properties", "model_name": "tenancy", "field_name": "unit"}

    response = manager.get("/console/autocomplete/", {**query, "term": "4\0b"})

    assert response.json()["results"] == [{"id": str(unit.id), "text": "4B"}]


def test_second_holder_is_refused(manager, unit, holder):
    assert "is the holder of 4B" in read_text(post_invitation(manager, unit))


def test_household_member_needs_a_holder(manager, unit):
    assert "has no holder yet" in read_text(post_invitation(manager, unit, role="household"))


def test_seventh_member_is_refused(manager, unit, holder):
    for _ in range(5):
        factories.create_membership(unit, role="household")

    assert "has 6 members" in read_text(post_invitation(manager, unit, role="household"))


def test_changed_grant_reaches_the_app(manager, building, holder):
    gym = factories.create_entrance(building, "Gym")

    manager.post(f"/console/members/{holder.membership.id}/", {"entrances": [gym.id]})

    assert [entrance["name"] for entrance in holder.get("/entrances").json()] == ["Gym"]


def test_member_form_cannot_change_the_account(manager, holder):
    account = (holder.user.email, holder.user.password)
    values = {"email": "x@example.com", "password": "x", "user": manager.user.id}

    manager.post(f"/console/members/{holder.membership.id}/", values)

    user = Membership.objects.get().user
    assert (user.email, user.password) == account


def test_resend_mails_the_invitation_and_extends_it(manager, unit, mailoutbox):
    invitation = factories.create_membership(unit, status="invited")

    manager.post(f"/console/members/{invitation.id}/resend/")

    assert len(mailoutbox) == 1
    assert Membership.objects.get().invite_expires_at > invitation.invite_expires_at


def test_bulk_resend_mails_only_this_property_invitations(manager, unit, holder, mailoutbox):
    invitation = factories.create_membership(unit, role="household", status="invited")
    foreign_unit = factories.create_unit(factories.create_property("Elsewhere"))
    factories.create_membership(foreign_unit, status="invited")

    manager.post("/console/members/resend-all/")

    assert [mail.to for mail in mailoutbox] == [[invitation.user.email]]


@pytest.mark.parametrize(("values", "is_revoked"), [({"revoke_passes": "on"}, True), ({}, False)])
def test_removal_revokes_passes_only_if_chosen(manager, member, values, is_revoked):
    guest_pass = factories.create_pass(member.membership)

    manager.post(f"/console/members/{member.membership.id}/remove/", values)

    guest_pass.refresh_from_db()
    assert (get_status(member.membership), bool(guest_pass.revoked_at)) == ("removed", is_revoked)


def test_removing_a_holder_leads_to_the_move_out_confirmation(manager, unit, holder):
    response = manager.post(f"/console/members/{holder.membership.id}/remove/")

    assert response.url == f"/console/units/{unit.id}/move-out/"
    assert get_status(holder.membership) == "active"


def test_move_out_page_names_who_and_what_it_ends(manager, unit, member):
    factories.create_pass(member.membership)

    text = read_text(manager.get(f"/console/units/{unit.id}/move-out/"))

    assert "2 people and revokes 1 pass" in text
    assert member.user.email in text


def test_move_out_ends_the_household_only(manager, unit, holder, member, neighbor):
    manager.post(f"/console/units/{unit.id}/move-out/", {"tenancy": holder.membership.tenancy_id})

    assert list(Membership.objects.active()) == [neighbor.membership]


def test_stale_move_out_page_spares_the_next_household(manager, unit, holder):
    url, values = f"/console/units/{unit.id}/move-out/", {"tenancy": holder.membership.tenancy_id}
    manager.post(url, values)
    next_holder = factories.create_membership(unit)

    manager.post(url, values)

    assert get_status(next_holder) == "active"


def test_pass_is_revoked(manager, holder):
    guest_pass = factories.create_pass(holder.membership)

    manager.post(f"/console/passes/{guest_pass.id}/revoke/")

    assert holder.get(f"/passes/{guest_pass.id}").json()["status"] == "revoked"


def test_pass_pages_never_contain_the_code(manager, holder):
    guest_pass = factories.create_pass(holder.membership)
    urls = ["/console/passes/", f"/console/passes/{guest_pass.id}/revoke/"]

    text = "".join(read_text(manager.get(url)) for url in urls)

    assert "Dog walker" in text
    assert guest_pass.code not in text
    assert guest_pass.guest_token not in text


def test_pending_deletion_request_is_listed(manager, holder):
    request_deletion(holder.user)

    assert holder.user.email in read_text(manager.get("/console/deletions/"))


def test_deleted_account_disappears_from_the_changes(manager, unit):
    post_invitation(manager, unit)

    complete_deletion(request_deletion(Membership.objects.get().user).id)

    manager.get("/console/")
    text = read_text(manager.get("/console/changes/"))
    assert "Sent an invitation for 4B" in text
    assert "new@example.com" not in text


@pytest.mark.parametrize("path", ["members", "units"])
def test_markup_in_a_name_stays_text(manager, unit, path):
    factories.create_membership(unit, factories.create_user(display_name="<b>Eve</b>"))

    assert b"&lt;b&gt;Eve" in manager.get(f"/console/{path}/").content
