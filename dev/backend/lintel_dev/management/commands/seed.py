import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password
from django.core.management.base import BaseCommand
from django.core.serializers.json import DjangoJSONEncoder
from django.db import transaction
from djangorestframework_camel_case.util import camelize

from accounts.models import User
from lintel_dev.factories import create_property, describe_property, get_or_create_user
from lintel_dev.seed import people
from lintel_dev.seed.activity import ActivityWriter
from properties.models import Tenancy

HISTORY_DAY_COUNT_BY_UNIT = {"4B": 21, "12": 4, "7A": 5, "Front desk": 3, "1A": 2, "5A": 2}


@transaction.atomic
def create_seed_data() -> User:
    """Returns the manager, whose existence marks the database as seeded."""
    manager = get_or_create_user(people.MANAGER_EMAIL, "Jordan Blake")
    manager.is_staff = True
    manager.save()
    properties = [create_property(people.ALDER_COURT), create_property(people.JUNIPER_HILLS)]
    manager.managed_properties.set(properties)
    get_or_create_user(people.UNLINKED_EMAIL)
    logins = User.objects.filter(email__in=people.LOGIN_DESCRIPTIONS)
    logins.update(password=make_password(people.PASSWORD))

    for unit_name, day_count in HISTORY_DAY_COUNT_BY_UNIT.items():
        tenancy = Tenancy.objects.get(unit__property__in=properties, unit__name=unit_name)
        writer = ActivityWriter(tenancy)
        writer.write_history(day_count)
        if unit_name == "4B":
            writer.write_passes()
    return manager


class Command(BaseCommand):
    help = "Creates the sample properties once, and writes the manifest that the dev runner reads."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("manifest_path", type=Path)

    def handle(self, *args: Any, manifest_path: Path, **options: Any) -> None:
        manager = User.objects.filter(email=people.MANAGER_EMAIL).first() or create_seed_data()
        seeded_names = [people.ALDER_COURT["name"], people.JUNIPER_HILLS["name"]]
        properties = manager.managed_properties.filter(name__in=seeded_names).order_by("name")
        manifest = {
            "password": people.PASSWORD,
            "logins": [
                {"email": email, "description": description, "is_manager": email == manager.email}
                for email, description in people.LOGIN_DESCRIPTIONS.items()
            ],
            "offline_entrance_names": people.OFFLINE_ENTRANCE_NAMES,
            "properties": [describe_property(property) for property in properties],
        }
        manifest_path.write_text(json.dumps(camelize(manifest), cls=DjangoJSONEncoder, indent=2))
