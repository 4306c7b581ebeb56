import sys
from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User, normalize_email
from properties.models import Property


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
        parser.add_argument("--property", help="The name of an existing property to manage.")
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
        properties = Property.objects.filter(name=options["property"])
        if options["property"] and (match_count := properties.count()) != 1:
            raise CommandError(f"--property must match 1 property, but matches {match_count}.")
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
        user.managed_properties.add(*properties)
        self.stdout.write(f"{email} can now sign in at /console/.")
