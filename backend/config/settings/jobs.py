"""Celery settings."""

from typing import Any

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# When the control subscription is first to lose Redis, kombu closes its channel twice, and a worker
# with unacknowledged tasks exits.
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
# A request that enqueues a task must fail quickly while Redis is down.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 15}

# Pushes and the short 5-second jobs have their own queue, so that no mail delays or expires them.
CELERY_TASK_ROUTES = {
    "calls.tasks.send_ring_pushes": {"queue": "push"},
    "push.tasks.deliver_pushes": {"queue": "push"},
    "calls.tasks.finalize_overdue_calls": {"queue": "push"},
    "entrances.tasks.finalize_overdue_unlocks": {"queue": "push"},
    "entrances.tasks.announce_offline_entrances": {"queue": "push"},
}

_INTERVAL_SECONDS_BY_TASK = {
    "calls.tasks.finalize_overdue_calls": 5,
    "entrances.tasks.finalize_overdue_unlocks": 5,
    "entrances.tasks.announce_offline_entrances": 5,
    "console.tasks.send_entrance_alerts": 60,
    "privacy.tasks.complete_deletion_requests": 300,
    "console.tasks.clear_expired_sessions": 3600,
    "passes.tasks.purge_expired_pass_data": 3600,
    "privacy.tasks.purge_expired_history": 3600,
}

CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval}}
    for task, interval in _INTERVAL_SECONDS_BY_TASK.items()
}
