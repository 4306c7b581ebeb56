import sys
from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User, normalize_email


def prompt_for_password() -> str:
    if not sys.stdin.isatty():
        raise CommandError("stdin is not a terminal. Pass the password with --password-stdin.")
    password = getpass("Password: ")
    if password != getpass("Password again: "):
        raise CommandError("The passwords differ.")
    return password


class Command(BaseCommand):
    help = "Gives an account access to the console and sets its password. Creates it if needed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--name", default="", help="The display name.")
        parser.add_argument(
            "--password-stdin",
            action="store_true",
            help="Read the password from the first line of stdin.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        email = normalize_email(options["email"])
        user = User.objects.filter(email=email).first() or User(email=email)
        if not user.is_active:
            raise CommandError(f"The account {email} is being deleted.")
        if options["password_stdin"]:
            password = sys.stdin.readline().rstrip("\r\n")
        else:
            password = prompt_for_password()
        user.is_staff = True
        user.display_name = options["name"] or user.display_name
        user.set_password(password)
        try:
            user.full_clean()
            validate_password(password, user)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        user.save()
        self.stdout.write(f"{email} can now sign in at /console/.")
