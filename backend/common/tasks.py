from collections.abc import Callable
from dataclasses import asdict
from typing import Any

from celery import shared_task
from django.utils import translation

from common.jobs import enqueue_on_commit
from common.mail import Mail, deliver_mail


# SMTPException is a subclass of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=8)
def send_mail(recipient: str, language: str, mail_fields: dict[str, Any]) -> None:
    with translation.override(language):
        deliver_mail(recipient, Mail(**mail_fields))


def enqueue_mail(recipient: str, language: str, build_mail: Callable[[], Mail]) -> None:
    """Calls `build_mail` in `language` now, and sends the result in the background on commit."""
    with translation.override(language):
        enqueue_on_commit(send_mail, recipient, language, asdict(build_mail()))
