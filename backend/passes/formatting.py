"""Describes a pass in the active language and in its property's time zone."""

import re
from datetime import datetime

from babel import dates, lists
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from passes.models import Pass, PassKind
from properties.models import Property


def format_day(at: datetime, property: Property) -> str:
    return dates.format_skeleton("MMMEd", at, property.get_zone(), locale=get_language())


def format_clock_time(at: datetime, property: Property) -> str:
    return dates.format_time(at, "short", property.get_zone(), locale=get_language())


def format_instant(at: datetime, property: Property) -> str:
    return f"{format_day(at, property)} · {format_clock_time(at, property)}"


def format_zone(property: Property) -> str:
    return dates.get_timezone_name(property.get_zone(), locale=get_language())


def format_kind(guest_pass: Pass) -> str:
    if guest_pass.is_delivery:
        return _("Delivery PIN")
    return _("Guest PIN") if guest_pass.kind == PassKind.PIN else _("Guest pass")


def format_pin(guest_pass: Pass) -> str:
    return f"{guest_pass.code[:3]} {guest_pass.code[3:]}"


def format_unit(guest_pass: Pass) -> str:
    """As in the app, a name that contains a word, such as "Suite 200", gets no prefix."""
    name = guest_pass.tenancy.unit.name
    return name if re.search(r"[^\W\d_]{3}", name) else _("Unit %(name)s") % {"name": name}


def format_entrances(guest_pass: Pass) -> str:
    names = [entrance.name for entrance in guest_pass.entrances.all()]
    return lists.format_list(names, locale=get_language())


def format_weekly_window(guest_pass: Pass) -> str:
    """Returns the empty string for a pass that is not weekly."""
    window = guest_pass.get_weekly_window()
    if window is None:
        return ""
    day_names = dates.get_day_names("abbreviated", locale=get_language())
    days = ", ".join(day_names[day - 1] for day in window.days)
    values = {
        "days": _("Every day") if len(window.days) == len(day_names) else days,
        "start": dates.format_time(window.start_time, "short", locale=get_language()),
        "end": dates.format_time(window.end_time, "short", locale=get_language()),
    }
    if window.end_time < window.start_time:
        return _("%(days)s · %(start)s to %(end)s the next day") % values
    return _("%(days)s · %(start)s to %(end)s") % values


def format_instruction(guest_pass: Pass) -> str:
    if guest_pass.kind == PassKind.PIN:
        return _("Type this PIN on the entrance panel.")
    return _("Show this code to the entrance panel's camera.")
