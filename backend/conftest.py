"""Fixtures that every app's tests share."""

from datetime import timedelta
from uuid import uuid4

import pytest
from django.apps import apps
from django.db import connection, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from common import events
from testing import factories
from testing.client import ContractClient
from testing.fakes import EventLog, FakeGateway, FakePushSender

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")

TABLES_FILLED_BY_MIGRATIONS = {"django_content_type", "auth_permission"}


@pytest.fixture(autouse=True)
def db(django_db_setup, django_db_blocker):
    """Tests commit as production does. Deleting the rows afterwards is faster than TRUNCATE."""
    with django_db_blocker.unblock():
        yield
        models = apps.get_models(include_auto_created=True)
        tables = {model._meta.db_table for model in models if model._meta.managed}
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute(
                ";".join(f"DELETE FROM {table}" for table in tables - TABLES_FILLED_BY_MIGRATIONS)
            )


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.REDIS_KEY_PREFIX = f"lintel-test-{uuid4().hex}"
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture
def event_log(monkeypatch):
    event_log = EventLog()
    monkeypatch.setattr(events, "send_to_group", event_log.record_message)
    yield event_log
    event_log.validate_events()


@pytest.fixture
def push_sender(monkeypatch, settings):
    sender = FakePushSender()
    settings.APNS_PRIVATE_KEY, settings.FCM_SERVICE_ACCOUNT = "configured", {"project_id": "test"}
    monkeypatch.setattr("push.delivery.get_sender", lambda platform: sender)
    return sender


@pytest.fixture
def short_unlock_timeout(monkeypatch):
    monkeypatch.setattr("entrances.unlocks.UNLOCK_TIMEOUT", timedelta(milliseconds=100))


@pytest.fixture
def building():
    return factories.create_property()


@pytest.fixture
def unit(building):
    return factories.create_unit(building)


@pytest.fixture
def gateway(building):
    return factories.pair_device(building, "gateway")


@pytest.fixture
def fake_gateway(gateway, event_log):
    return FakeGateway(gateway, event_log)


@pytest.fixture
def door(building, gateway):
    return factories.create_entrance(building, gateway=gateway.credential)


@pytest.fixture
def panel(building, door):
    return factories.pair_device(building, "panel", door)


@pytest.fixture
def holder(unit, door):
    return factories.sign_in_member(unit, "holder", [door], display_name="Sam")


@pytest.fixture
def member(unit, door, holder):
    return factories.sign_in_member(unit, "household", [door], display_name="Robin")


@pytest.fixture
def neighbor(building, door):
    """The holder of another unit of the same property."""
    return factories.sign_in_member(factories.create_unit(building, "5A"), "holder", [door])


@pytest.fixture
def outsider():
    """The holder of a unit of another property."""
    return factories.sign_in_member(factories.create_unit(factories.create_property("Elsewhere")))


@pytest.fixture
def anonymous():
    return ContractClient()
