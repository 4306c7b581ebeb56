"""Django's PostgreSQL backend, with a pool checkout that copes with an outage."""

from datetime import timedelta
from typing import Any

from django.db.backends.postgresql import base
from django.utils import timezone
from psycopg import OperationalError
from psycopg_pool import ConnectionPool

from common.logs import get_request_start_time

# A client gives up 9 s after it sent its request.
RESPONSE_TIMEOUT = timedelta(seconds=8)
MIN_CHECKOUT_TIMEOUT_SECONDS = 0.25
MAX_CHECKOUT_TIMEOUT_SECONDS = 3.0


def get_checkout_timeout() -> float:
    """Returns less for a request that has already waited, such as an unlock at its deadline."""
    remaining_time = get_request_start_time() + RESPONSE_TIMEOUT - timezone.now()
    timeout = min(remaining_time.total_seconds(), MAX_CHECKOUT_TIMEOUT_SECONDS)
    return max(timeout, MIN_CHECKOUT_TIMEOUT_SECONDS)


class DatabaseWrapper(base.DatabaseWrapper):
    # None for the connections that create and drop databases.
    pool: ConnectionPool | None

    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        pool = self.pool
        if pool is None:
            return super().get_new_connection(conn_params)
        pool.open()
        connection = pool.getconn(get_checkout_timeout())
        try:
            pool.check_connection(connection)
        except OperationalError:
            # A restart breaks every pooled connection. CONN_HEALTH_CHECKS would try them in turn,
            # with a backoff that makes the first requests after the restart time out.
            pool.putconn(connection)
            pool.drain()
            return pool.getconn(get_checkout_timeout())
        return connection
