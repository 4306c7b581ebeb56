import pytest
from django.utils import timezone


@pytest.fixture
def start_call(panel, unit, event_log, time_machine):
    """Returns a function that calls the unit at a frozen time and returns the panel's view."""
    time_machine.move_to(timezone.now(), tick=False)
    return lambda: panel.post("/panel/calls", {"unitId": str(unit.id)}).json()


@pytest.fixture
def call_path(start_call, holder, member):
    """The path of a call that rings for `holder` and `member`."""
    return f"/calls/{start_call()['id']}"


@pytest.fixture
def list_cancel_reasons(event_log):
    return lambda phone: [
        event["reason"] for event in event_log.list_events(phone, "call_cancelled")
    ]
