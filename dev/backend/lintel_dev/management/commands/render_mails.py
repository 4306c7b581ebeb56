from argparse import ArgumentParser
from collections.abc import Callable
from pathlib import Path
from typing import Any

from django.core import mail as django_mail
from django.core.management.base import BaseCommand
from django.test import override_settings
from django.utils import timezone, translation

from accounts.models import User
from accounts.services import build_password_change_notice
from accounts.tasks import send_sign_in_code
from common.languages import Language
from common.mail import Mail, deliver_mail
from console import mails as console_mails
from households.mails import build_invitation_mail, build_removal_mail
from lintel_dev.seed import people
from passes.models import KeypadAlert
from passes.notifications import build_keypad_alert_mail
from privacy.deletion import build_confirmation, build_manager_notice
from properties.models import Membership


def list_mail_builders() -> dict[str, Callable[[], Mail]]:
    membership = Membership.objects.get(user__email="invited@example.com")
    property = membership.tenancy.unit.property
    manager = User.objects.get(email=people.MANAGER_EMAIL)
    entrances = list(property.entrances.filter(name__in=people.OFFLINE_ENTRANCE_NAMES))
    for entrance in entrances:
        entrance.online_until = entrance.created_at
    alert = KeypadAlert(property=property, failure_count=50, ends_at=timezone.now())
    return {
        "invitation": lambda: build_invitation_mail(membership),
        "removal": lambda: build_removal_mail(membership, ["Dog walker", "Mom and Dad"]),
        "password-changed": build_password_change_notice,
        "data-deleted": build_confirmation,
        "deletion-notice": lambda: build_manager_notice(membership.user, property),
        "password-reset": lambda: console_mails.build_password_reset_mail(manager),
        "manager-invitation": lambda: console_mails.build_manager_invitation_mail(
            manager, property
        ),
        "entrance-offline": lambda: console_mails.build_offline_mail(property, entrances),
        "entrance-recovered": lambda: console_mails.build_recovery_mail(property, entrances),
        "keypad-alert": lambda: build_keypad_alert_mail(alert, entrances[0]),
    }


def write_last_mail(path: Path) -> None:
    message = django_mail.outbox.pop()
    assert isinstance(message, django_mail.EmailMultiAlternatives)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(str(message.alternatives[0][0]))


class Command(BaseCommand):
    help = "Writes each mail, for the seeded data, to <output_directory>/<name>/<language>.html."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("output_directory", type=Path)

    @override_settings(EMAIL_BACKEND="django.core.mail.backends.locmem.EmailBackend")
    def handle(self, *args: Any, output_directory: Path, **options: Any) -> None:
        for language in Language.values:
            send_sign_in_code(people.MAYA["email"], language)
            write_last_mail(output_directory / "sign-in-code" / f"{language}.html")
            for name, build_mail in list_mail_builders().items():
                with translation.override(language):
                    deliver_mail(people.MAYA["email"], build_mail())
                write_last_mail(output_directory / name / f"{language}.html")
