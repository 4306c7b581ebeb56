from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """A broker failure is logged and does not fail a request that has committed."""
    transaction.on_commit(lambda: task.delay(*args), robust=True)
