from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given, settings
from hypothesis import strategies as st

from calls.models import Call
from entrances.models import UnlockEvent
from passes.models import PassUse
from testing.client import get_error
from testing.factories import create_entrance, create_membership, create_pass
from testing.history import create_call, create_unlock_event


def list_entries(phone, **query):
    return phone.get("/history", query).json()["results"]


@pytest.fixture
def second_home(holder, outsider):
    """The holder's membership and an entrance at a second property."""
    unit = outsider.membership.tenancy.unit
    return create_membership(unit, holder.user, "household"), create_entrance(unit.property, "Gate")


def test_household_shares_history(holder, member, door):
    create_unlock_event(holder.membership, door)

    [entry] = list_entries(member)
    assert (entry["entranceName"], entry["actorName"], entry["result"]) == (door.name, "Sam", "ok")


def test_other_unit_sees_nothing(holder, neighbor, door):
    create_unlock_event(holder.membership, door)

    assert list_entries(neighbor) == []


@pytest.mark.parametrize(
    ("type", "expected_sources"),
    [("call", [None]), ("unlock", ["call", "app"]), ("pass", ["pass"]), ("pin", ["pin"])],
)
def test_type_filter(holder, door, type, expected_sources):
    create_call(holder.membership, door)
    for source in ("app", "call", "pass", "pin"):
        create_unlock_event(holder.membership, door, source=source)

    assert [entry["source"] for entry in list_entries(holder, type=type)] == expected_sources


def test_property_filter(holder, door, second_home):
    create_unlock_event(holder.membership, door)
    create_unlock_event(*second_home)

    entries = list_entries(holder, propertyId=door.property_id)

    assert [entry["entranceName"] for entry in entries] == [door.name]


def test_pass_filter_lists_its_uses(holder, door):
    guest_pass = create_pass(holder.membership, [door])
    event = create_unlock_event(holder.membership, door, source="pass")
    PassUse.objects.create(guest_pass=guest_pass, entrance=door, unlock_event=event)
    create_unlock_event(holder.membership, door)

    entries = list_entries(holder, passId=guest_pass.id)

    assert [entry["passLabel"] for entry in entries] == [guest_pass.label]


def test_pass_filter_pages_through_uses_of_one_instant(holder, door, monkeypatch):
    monkeypatch.setattr("history.selectors.PAGE_SIZE", 2)
    guest_pass, now = create_pass(holder.membership, [door]), timezone.now()
    events = [create_unlock_event(holder.membership, door, now, "pass") for _ in range(3)]
    for event in events:
        guest_pass.uses.create(entrance=door, unlock_event=event, at=now)

    first_page = holder.get("/history", {"passId": guest_pass.id}).json()
    last_entries = list_entries(holder, passId=guest_pass.id, cursor=first_page["nextCursor"])

    entry_ids = [entry["id"] for entry in first_page["results"] + last_entries]
    assert entry_ids == sorted((str(event.id) for event in events), reverse=True)


def test_deadlines_apply_without_job(holder, door):
    create_call(holder.membership, door, status="ringing")
    create_unlock_event(holder.membership, door, result="pending")

    assert [entry["result"] for entry in list_entries(holder)] == ["timeout", "missed"]


def test_ended_call_shows_who_answered_and_for_how_long(holder, door):
    now = timezone.now()
    answer = {
        "answered_by": holder.user,
        "answered_at": now,
        "ended_at": now + timedelta(seconds=12),
    }
    call = create_call(holder.membership, door, status="ended", **answer)

    entry = holder.get(f"/history/{call.id}").json()

    assert (entry["result"], entry["actorName"], entry["durationSeconds"]) == (
        "answered",
        "Sam",
        12,
    )


def test_invalid_cursor_is_refused(holder):
    assert get_error(holder.get("/history", {"cursor": "abc"})) == (400, "validation_error")


def test_page_has_50_entries(holder, door):
    for _ in range(51):
        create_unlock_event(holder.membership, door)

    page = holder.get("/history").json()

    assert (len(page["results"]), len(list_entries(holder, cursor=page["nextCursor"]))) == (50, 1)


@settings(max_examples=25)
@given(st.lists(st.tuples(st.integers(1, 3), st.booleans(), st.booleans()), max_size=12))
def test_paging_has_no_gap_or_repeat_while_events_arrive(
    holder, door, second_home, monkeypatch, rows
):
    monkeypatch.setattr("history.selectors.PAGE_SIZE", 3)
    Call.objects.all().delete()
    UnlockEvent.objects.all().delete()
    now, expected_keys = timezone.now(), []
    for age_seconds, is_call, is_second_home in rows:
        at = now - timedelta(seconds=age_seconds)
        create_row = create_call if is_call else create_unlock_event
        row = create_row(*(second_home if is_second_home else (holder.membership, door)), at)
        expected_keys.append((at, str(row.id)))

    pages = [holder.get("/history").json()]
    while pages[-1]["nextCursor"]:
        create_unlock_event(holder.membership, door)
        pages.append(holder.get("/history", {"cursor": pages[-1]["nextCursor"]}).json())

    ids = [entry["id"] for page in pages for entry in page["results"]]
    assert ids == [entry_id for _, entry_id in sorted(expected_keys, reverse=True)]
