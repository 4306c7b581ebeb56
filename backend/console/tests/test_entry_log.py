import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest
from django.utils import timezone

from console.spreadsheets import escape_cell
from console.tests.helpers import create_call, create_unlock, read_text
from testing import factories


def export_rows(manager, **filters):
    return list(
        csv.DictReader(StringIO(read_text(manager.get("/console/entries/export/", filters))))
    )


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({}, ["Missed", "Answered", "Denied", "Opened"]),
        ({"type": "call"}, ["Missed", "Answered"]),
        ({"type": "pin"}, ["Denied"]),
        ({"result": "ok"}, ["Opened"]),
        ({"result": "answered"}, ["Answered"]),
        ({"type": "call", "result": "ok"}, []),
        ({"unit": "4b"}, ["Answered", "Denied", "Opened"]),
        ({"unit": "Vacant"}, ["Missed"]),
    ],
)
def test_filters_select_entries(manager, building, unit, door, holder, filters, expected):
    create_unlock(holder.membership, door)
    create_unlock(holder.membership, door, source="pin", result="denied")
    create_call(unit, door, status="ended", answered_at=timezone.now())
    create_call(factories.create_unit(building, "Vacant"), door)

    rows = manager.get("/console/entries/", filters).context["rows"]

    assert [row.status.label for row in rows] == expected


def test_day_filter_and_export_use_the_property_time_zone(manager, door, holder):
    for hour in (4, 5):
        create_unlock(holder.membership, door, at=datetime(2026, 1, 11, hour, tzinfo=UTC))

    rows = export_rows(manager, first_day="2026-01-10", last_day="2026-01-10")

    assert [row["Time"] for row in rows] == ["2026-01-10T23:00:00-05:00"]


@pytest.mark.parametrize(
    "filters", [{"unit": "9Z"}, {"last_day": "9999-12-31"}, {"entrance": "x"}, {"type": "x"}]
)
def test_bad_filter_is_a_form_error(manager, filters):
    form = manager.get("/console/entries/export/", filters).context["form"]

    assert form.errors.keys() == filters.keys()


def test_older_page_continues_after_the_first(manager, door, holder):
    now = timezone.now()
    for age in range(51):
        create_unlock(holder.membership, door, at=now - timedelta(minutes=age))
    cursor = manager.get("/console/entries/").context["next_cursor"]

    query = {"before_time": cursor.at.isoformat(), "before_id": cursor.id}
    rows = manager.get("/console/entries/", query).context["rows"]

    assert [row.at for row in rows] == [now - timedelta(minutes=50)]


def test_export_has_every_simultaneous_entry_once(manager, unit, door, holder, monkeypatch):
    monkeypatch.setattr("console.entry_log.export.EXPORT_PAGE_SIZE", 2)
    now = timezone.now()
    for _ in range(3):
        create_unlock(holder.membership, door, at=now)
        create_call(unit, door, started_at=now)

    assert sorted(row["Type"] for row in export_rows(manager)) == ["App"] * 3 + ["Call"] * 3


def test_export_keeps_names_and_units_as_text(manager, building, door):
    user = factories.create_user(display_name="=1+1")
    create_unlock(factories.create_membership(factories.create_unit(building, "007"), user), door)

    (row,) = export_rows(manager)

    assert (row["Unit"], row["Person"]) == ("'007", "'=1+1")


@pytest.mark.parametrize("text", ["+1", "-1", "@A1", " =A1", "\tA", "1-2", "4E2", "1.10", "3 A"])
def test_cell_that_a_spreadsheet_would_convert_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@pytest.mark.parametrize("text", ["", "4B", "101", "Ana Muñoz"])
def test_ordinary_cell_is_unchanged(text):
    assert escape_cell(text) == text
