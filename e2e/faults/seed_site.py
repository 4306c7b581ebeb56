"""Creates the fault test's property, and writes the `SiteManifest` of site.ts."""

import json
from pathlib import Path

from djangorestframework_camel_case.util import camelize

from accounts.models import User
from accounts.services import create_session
from lintel_dev.factories import UnitSpec, create_property, describe_property

UNIT_COUNT = 10
ENTRANCE_NAMES = [f"Door {index}" for index in range(10)]


def build_unit(index: int) -> UnitSpec:
    """The second member lacks one grant, so that some unlocks are denied."""
    return {
        "name": str(100 + index),
        "members": [
            {"email": f"holder{index}@example.com", "name": "Holder"},
            {
                "email": f"member{index}@example.com",
                "name": "Member",
                "entrance_names": ENTRANCE_NAMES[1:],
            },
        ],
    }


def write_manifest(output_path: str) -> None:
    property = create_property(
        {
            "name": "Fault Court",
            "timezone": "UTC",
            "lat": 0,
            "lng": 0,
            "entrances": [
                {"name": name, "type": "door", "has_keypad": True} for name in ENTRANCE_NAMES
            ],
            "units": [build_unit(index) for index in range(UNIT_COUNT)],
        }
    )
    phones = [
        {"email": user.email, "token": create_session(user, "Test phone")}
        for user in User.objects.order_by("email")
        for _ in range(2)
    ]
    manifest = camelize({**describe_property(property), "phones": phones})
    Path(output_path).write_text(json.dumps(manifest, default=str))
