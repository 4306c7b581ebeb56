"""The seeded properties and their test logins."""

from django.utils.text import slugify

from lintel_dev.factories import MemberSpec, PropertySpec, UnitSpec

PASSWORD = "lintel-dev-password"
UNLINKED_EMAIL = "unlinked@example.com"
MANAGER_EMAIL = "manager@example.com"
OFFLINE_ENTRANCE_NAMES = ["Parking Garage"]

LOGIN_DESCRIPTIONS = {
    "maya@example.com": "Holder of 4B at Alder Court and 12 at Juniper Hills",
    "daniel@example.com": "Household member of 4B",
    "desk@example.com": "Staff at the Alder Court front desk",
    "rosa@example.com": "Holder of 7A, a full household",
    "invited@example.com": "Has a pending invitation to 4B",
    UNLINKED_EMAIL: "No property linked",
    MANAGER_EMAIL: "Manager of both properties, in the console",
}

MAYA = MemberSpec(email="maya@example.com", name="Maya Chen", is_name_shown=True)


def build_member(name: str) -> MemberSpec:
    return MemberSpec(email=f"{slugify(name)}@example.com", name=name)


def build_units(holder_name_by_unit: dict[str, str | None]) -> list[UnitSpec]:
    return [
        UnitSpec(
            name=unit_name,
            members=[{**build_member(name), "is_name_shown": index % 3 != 2}] if name else [],
        )
        for index, (unit_name, name) in enumerate(holder_name_by_unit.items())
    ]


ALDER_COURT = PropertySpec(
    name="Alder Court",
    timezone="America/New_York",
    lat=40.6872,
    lng=-73.9739,
    entrances=[
        {"name": "Lobby", "type": "door"},
        {"name": "Courtyard Gate", "type": "gate"},
        {"name": "Elevator", "type": "elevator", "has_camera": False, "has_keypad": False},
        {"name": "Parking Garage", "type": "garage", "has_camera": False},
    ],
    units=[
        {
            "name": "4B",
            "members": [
                MAYA,
                {"email": "daniel@example.com", "name": "Daniel Okafor"},
                {"email": "invited@example.com", "name": "Lena Chen", "is_invited": True},
            ],
        },
        {
            "name": "7A",
            "members": [
                {"email": "rosa@example.com", "name": "Rosa Álvarez", "is_name_shown": True},
                *(
                    build_member(f"{name} Álvarez")
                    for name in ["Mateo", "Lucía", "Inés", "Tomás", "Carmen"]
                ),
            ],
        },
        {
            "name": "Front desk",
            "is_front_desk": True,
            "members": [
                {
                    "email": "desk@example.com",
                    "name": "Sam Rivera",
                    "role": "staff",
                    "entrance_names": ["Lobby", "Courtyard Gate"],
                }
            ],
        },
        *build_units(
            {
                "1A": "Priya Raman",
                "1B": "Jonas Weber",
                "2A": "Camille Roux",
                "2B": "Marcus Bell",
                "3A": "Hana Sato",
                "3B": None,
                "4A": "Omar Haddad",
                "5A": "Grace Whitfield",
                "5B": "Théo Marchand",
                "6A": "Nadia Petrova",
                "6B": None,
                "7B": "Eli Goldberg",
            }
        ),
    ],
)

JUNIPER_HILLS = PropertySpec(
    name="Juniper Hills",
    timezone="America/Los_Angeles",
    lat=38.4712,
    lng=-122.6651,
    entrances=[
        {"name": "Main Gate", "type": "gate"},
        {"name": "Clubhouse", "type": "door", "has_camera": False},
    ],
    units=[
        {"name": "12", "members": [MAYA]},
        *build_units({"3": "Walter Nguyen", "8": "Imani Brooks", "15": "Diego Fuentes"}),
    ],
)
