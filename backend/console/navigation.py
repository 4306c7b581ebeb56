from dataclasses import dataclass
from typing import Any

from django.urls import reverse

# Each item is a label, a Material Symbols icon and a URL name.
SECTIONS = {
    "": [
        ("Overview", "space_dashboard", "index"),
        ("Entry log", "history", "entry_log"),
    ],
    "People": [
        ("Units", "apartment", "properties_unit_changelist"),
        ("Residents and staff", "group", "properties_membership_changelist"),
        ("Passes and PINs", "confirmation_number", "passes_pass_changelist"),
        ("Import a roster", "upload_file", "roster"),
    ],
    "Building": [
        ("Entrances", "door_front", "entrances_entrance_changelist"),
        ("Panels", "tablet_android", "console_panel_changelist"),
        ("Gateways", "router", "console_gateway_changelist"),
    ],
    "Administration": [
        ("Property settings", "settings", "properties_property_changelist"),
        ("Managers", "shield_person", "managers"),
        ("Changes", "edit_note", "console_changerecord_changelist"),
        ("Deletion requests", "person_remove", "privacy_deletionrequest_changelist"),
    ],
}


@dataclass(frozen=True)
class Link:
    label: str
    url: str
    icon: str = ""
    # "solid", "danger", or empty for a tinted button.
    variant: str = ""


def get_url(name: str, *args: Any) -> str:
    return reverse(f"admin:{name}", args=args)


def build_navigation() -> dict[str, list[Link]]:
    return {
        title: [Link(label, get_url(url_name), icon) for label, icon, url_name in items]
        for title, items in SECTIONS.items()
    }


def find_active_link(navigation: dict[str, list[Link]], path: str) -> Link | None:
    links = [link for links in navigation.values() for link in links if path.startswith(link.url)]
    return max(links, key=lambda link: len(link.url), default=None)
