from passes.serializers import SECRET_FIELDS
from testing.factories import create_entrance, create_membership, create_pass


def get_secrets(phone, guest_pass):
    fields = phone.get(f"/passes/{guest_pass.id}").data
    return [fields[name] for name in SECRET_FIELDS if fields[name]]


def test_creator_sees_code(member, door):
    guest_pass = create_pass(member.membership, [door])

    assert guest_pass.code in get_secrets(member, guest_pass)


def test_holder_sees_members_code(holder, member, door):
    guest_pass = create_pass(member.membership, [door])

    assert guest_pass.code in get_secrets(holder, guest_pass)


def test_member_does_not_see_holders_code(holder, member, door):
    assert get_secrets(member, create_pass(holder.membership, [door])) == []


def test_holder_does_not_see_code_that_opens_more_than_their_grant(building, unit, holder):
    server_room = create_entrance(building, "Server room")
    staff = create_membership(unit, role="staff", entrances=[server_room])

    assert get_secrets(holder, create_pass(staff, [server_room])) == []
