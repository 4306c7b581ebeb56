from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils.translation import get_language

from common.design import load_design_tokens


@dataclass(frozen=True)
class Mail:
    """The translated plain text of a mail. The HTML layout escapes all of it."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    items: Sequence[str] = ()
    code: str = ""
    action_label: str = ""
    action_url: str = ""
    footnote: str = ""


def deliver_mail(recipient: str, mail: Mail) -> None:
    """Sends over SMTP now, in the active language. Most callers use `enqueue_mail`."""
    context = {
        "mail": mail,
        "language": get_language(),
        "tokens": load_design_tokens(),
        "public_url": settings.PUBLIC_URL,
    }
    send_mail(
        subject=" ".join(mail.subject.split()),
        message=render_to_string("common/mail.txt", context),
        html_message=render_to_string("common/mail.html", context),
        from_email=None,
        recipient_list=[recipient],
    )
