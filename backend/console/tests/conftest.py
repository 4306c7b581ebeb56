import pytest
from django.test import Client

from console.tests.helpers import sign_in_manager


@pytest.fixture(autouse=True)
def record_events(event_log):
    """Keeps every test's events out of Redis and checks them against the schema."""


@pytest.fixture
def manager(building):
    return sign_in_manager(building, "manager@example.com")


@pytest.fixture
def browser():
    return Client()
