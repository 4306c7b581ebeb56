import pytest

from testing.client import get_error


def put_dnd(phone, start, end):
    body = {"enabled": False, "scheduleStart": start, "scheduleEnd": end}
    return phone.put("/dnd", {"membershipId": str(phone.membership.id), **body})


def test_schedule_is_stored_for_that_membership_only(holder, member):
    put_dnd(holder, "22:00", "07:00")

    schedules = [phone.get("/memberships").json()[0]["dnd"] for phone in (holder, member)]
    assert [schedule["scheduleStart"] for schedule in schedules] == ["22:00", None]


@pytest.mark.parametrize(
    ("start", "end"), [("22:00", "22:00"), ("22:00", None), ("25:00", "07:00")]
)
def test_invalid_schedule_is_refused(holder, start, end):
    assert get_error(put_dnd(holder, start, end)) == (400, "validation_error")


def test_opting_in_shows_name_on_panel(holder, panel):
    holder.patch(f"/memberships/{holder.membership.id}", {"showNameOnPanel": True})

    assert panel.get("/panel/directory").json()[0]["residentNames"] == ["Sam"]
