from io import BytesIO

import pytest
from openpyxl import load_workbook

from accounts.models import User
from console.navigation import get_url
from console.tests.helpers import confirm_roster, import_roster, preview_roster, read_text
from entrances.models import AccessGrant
from households.removal import move_out
from properties.models import Membership, Unit
from testing import factories

HEADER = "Unit,E-mail,Name,Role,Entrances\n"
ROSTER = f"""{HEADER}007,luis@example.com,Luis,,
007,Ana@Example.com,Ana,Holder,
12,solo@example.com,,,
14,,,,
Desk,desk@example.com,,staff,
"""
SEVEN_MEMBERS = "1,h@example.com,,holder\n" + "".join(
    f"1,{index}@example.com\n" for index in range(6)
)


def list_memberships():
    return set(Membership.objects.values_list("tenancy__unit__name", "user__email", "role"))


def test_import_creates_units_and_invitations(manager):
    import_roster(manager, ROSTER)

    assert set(Unit.objects.values_list("name", flat=True)) == {"007", "12", "14", "Desk"}
    assert list_memberships() == {
        ("007", "ana@example.com", "holder"),
        ("007", "luis@example.com", "household"),
        ("12", "solo@example.com", "holder"),
        ("Desk", "desk@example.com", "staff"),
    }


def test_imported_resident_accepts_and_gets_the_default_entrances(manager, door):
    import_roster(manager, ROSTER)
    membership = Membership.objects.get(user__email="ana@example.com")
    phone = factories.sign_in_phone(membership.user)

    phone.post(f"/memberships/{membership.id}/accept")

    assert [entrance["id"] for entrance in phone.get("/entrances").json()] == [str(door.id)]


def test_every_batch_of_invitations_is_mailed(manager, mailoutbox, monkeypatch):
    monkeypatch.setattr("console.tasks.INVITATION_BATCH_SIZE", 3)

    import_roster(manager, ROSTER)

    assert sorted(mail.to[0] for mail in mailoutbox) == sorted(row[1] for row in list_memberships())


def test_preview_saves_and_sends_nothing(manager, mailoutbox):
    preview = preview_roster(manager, ROSTER)

    assert preview.context["totals"]["Invitations"] == 4
    assert (Unit.objects.count(), mailoutbox) == (0, [])


def test_second_import_changes_and_sends_nothing(manager, door, mailoutbox):
    import_roster(manager, ROSTER)
    rows = [list(model.objects.order_by("id").values()) for model in (Membership, AccessGrant)]
    mailoutbox.clear()

    import_roster(manager, ROSTER)

    assert [
        list(model.objects.order_by("id").values()) for model in (Membership, AccessGrant)
    ] == rows
    assert mailoutbox == []


def test_existing_account_keeps_its_name_and_password(manager):
    user = factories.create_user("ana@example.com", password="unchanged", display_name="Annie")

    import_roster(manager, ROSTER)

    saved_user = User.objects.get(id=user.id)
    assert (saved_user.display_name, saved_user.password) == ("Annie", user.password)


def test_listed_entrances_replace_a_member_grant(manager, building, holder):
    factories.create_entrance(building, "Gate, north")
    factories.create_entrance(building, "Gym")

    import_roster(manager, f'{HEADER}4b,{holder.user.email},,,"gate, north; GYM"')

    assert {entry["name"] for entry in holder.get("/entrances").json()} == {"Gate, north", "Gym"}


@pytest.mark.parametrize(
    ("rows", "row_number", "message"),
    [
        ("1,ana", 2, "not an e-mail address"),
        ("1,a@example.com; b@example.com", 2, "more than one e-mail"),
        (",a@example.com", 2, "unit is empty"),
        ("---", 2, "no letter or digit"),
        ("1,,Ana", 2, "e-mail is empty"),
        ("#REF!,a@example.com", 2, "spreadsheet error"),
        ("4.00E+02,a@example.com", 2, "made the unit the number"),
        (f"{'x' * 41},a@example.com", 2, "longer than 40"),
        ("1,a@example.com,,owner", 2, "not a role"),
        ("1,a@example.com,,,Roof", 2, "not one of your entrances"),
        ("1,a@example.com,,,,extra", 2, "no heading"),
        ("1,a@example.com,,household", 2, "has no holder"),
        ("1,a@example.com\n1,b@example.com", 2, "several people and no holder"),
        ("1,a@example.com,,holder\n1,b@example.com,,holder", 3, "already has a holder"),
        ("1,a@example.com\n\n1,A@example.com", 4, "Row 2 already has this person"),
        ("007,a@example.com\n7,b@example.com", 3, "same as unit 007"),
        (SEVEN_MEMBERS, 8, "more than 6 members"),
    ],
)
def test_bad_row_is_reported_by_number(manager, rows, row_number, message):
    error = preview_roster(manager, HEADER + rows).context["errors"][0]

    assert error.row_number == str(row_number)
    assert message in error.messages[0]


def test_current_members_count_toward_the_limit(manager, member):
    rows = "".join(f"4B,{number}@example.com,,household\n" for number in range(5))

    assert [
        error.row_number for error in preview_roster(manager, HEADER + rows).context["errors"]
    ] == ["6"]


def test_new_address_without_a_role_in_an_occupied_unit_is_ambiguous(manager, holder):
    assert "If they replace them" in read_text(preview_roster(manager, f"{HEADER}4B,a@example.com"))


def test_unit_that_lost_its_zeros_is_ambiguous(manager, building):
    factories.create_unit(building, "007")

    assert "Spreadsheets drop zeros" in read_text(preview_roster(manager, f"{HEADER}7,"))


def test_conflict_after_the_preview_saves_no_row(manager, building, mailoutbox):
    preview = preview_roster(manager, ROSTER)
    factories.create_membership(factories.create_unit(building, "007"))

    response = confirm_roster(manager, preview)

    assert "already has a holder" in read_text(response)
    assert (Unit.objects.count(), Membership.objects.count(), mailoutbox) == (1, 1, [])


def test_preview_cannot_be_confirmed_for_another_property(manager):
    preview = preview_roster(manager, ROSTER)
    other_property = factories.create_property("Elm House")
    other_property.managers.add(manager.user)
    manager.get("/console/", {"property": other_property.id})

    confirm_roster(manager, preview)

    assert not Unit.objects.exists()


def test_preview_warns_before_inviting_a_former_resident(manager, holder):
    move_out(holder.membership.tenancy)

    assert "old roster" in read_text(preview_roster(manager, f"{HEADER}4B,{holder.user.email}"))


def test_oversized_file_is_refused(manager):
    assert "larger than 2 MB" in read_text(preview_roster(manager, bytes(2 * 1024 * 1024 + 1)))


def test_filled_csv_template_imports(manager):
    import_roster(manager, manager.get("/console/roster/template.csv").content + b"1,a@example.com")

    assert list_memberships() == {("1", "a@example.com", "holder")}


def test_filled_workbook_template_imports(manager):
    workbook = load_workbook(BytesIO(manager.get("/console/roster/template.xlsx").content))
    workbook.active.append(["007", "a@example.com"])
    workbook.save(output := BytesIO())

    import_roster(manager, output.getvalue())

    assert list_memberships() == {("007", "a@example.com", "holder")}


def test_preview_from_before_a_move_out_is_refused(manager, holder):
    preview = preview_roster(manager, f"{HEADER}4B,{holder.user.email},,,\n")
    move_out(holder.membership.tenancy)

    confirm_roster(manager, preview)

    assert not Membership.objects.not_removed().exists()


def test_invitation_shows_typed_name_and_not_that_of_existing_account(manager):
    factories.create_user("ana@example.com", display_name="Private Name")
    import_roster(manager, f"{HEADER}1,ana@example.com,Ana R.,,\n")

    page = read_text(manager.get(get_url("properties_membership_changelist")))

    assert "Ana R." in page
    assert "Private Name" not in page
