import threading
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from common.logs import request_start_time
from common.postgresql.base import DatabaseWrapper, get_checkout_timeout

POOL_SIZE = 5


@pytest.fixture
def database():
    """A wrapper with its own pool, whose connections the test may break."""
    options = connection.settings_dict["OPTIONS"]
    options = {**options, "application_name": "pool-test"}
    options["pool"] = {**options["pool"], "min_size": POOL_SIZE}
    wrapper = DatabaseWrapper({**connection.settings_dict, "OPTIONS": options}, alias="pool-test")
    yield wrapper
    wrapper.close()
    wrapper.close_pool()


def test_first_checkout_after_restart_succeeds(database):
    database.pool.open(wait=True)
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE application_name = 'pool-test' AND datname = current_database()"
        )
        assert cursor.rowcount == POOL_SIZE

    with database.get_new_connection({}) as pooled_connection:
        assert pooled_connection.execute("SELECT 1").fetchone() == (1,)


def test_pool_abandons_reconnect_instead_of_backing_off(database, tmp_path):
    has_abandoned = threading.Event()
    database.settings_dict["HOST"] = str(tmp_path)
    database.settings_dict["OPTIONS"]["pool"]["reconnect_failed"] = lambda _: has_abandoned.set()

    database.pool.open()

    assert has_abandoned.wait(timeout=10)


@pytest.mark.parametrize(("elapsed_seconds", "expected_timeout"), [(0, 3), (6, 2), (8, 0.25)])
def test_checkout_ends_before_client_timeout(time_machine, elapsed_seconds, expected_timeout):
    time_machine.move_to(timezone.now(), tick=False)
    token = request_start_time.set(timezone.now() - timedelta(seconds=elapsed_seconds))

    timeout = get_checkout_timeout()

    request_start_time.reset(token)
    assert timeout == expected_timeout
